import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import icons from '@/assets/fonts/DiaryIcons.ttf';
import bold from '@/assets/fonts/Inter-Bold.ttf';
import regular from '@/assets/fonts/Inter-Regular.ttf';
import semiBold from '@/assets/fonts/Inter-SemiBold.ttf';

/** Resolves when text can be drawn. A browser redraws as each font arrives, so it need not wait. */
export async function loadFonts(): Promise<void> {
  const fonts = {
    'Inter-Regular': regular,
    'Inter-SemiBold': semiBold,
    'Inter-Bold': bold,
    DiaryIcons: icons,
  };
  // The diary is still usable in the system's face.
  const loading = loadAsync(fonts).catch(() => undefined);
  if (Platform.OS !== 'web') await loading;
}
