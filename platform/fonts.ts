import { loadAsync } from 'expo-font';
import { FONT_FILES } from './fontFiles';

/** Resolves when text can be drawn. If a font fails, the diary is still usable in the system's face. */
export async function loadFonts(): Promise<void> {
  await loadAsync(FONT_FILES).catch(() => undefined);
}
