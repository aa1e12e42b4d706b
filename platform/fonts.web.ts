import { FONT_FILES } from './fontFiles';

/** A browser redraws as each font arrives, so there is nothing to wait for. */
export async function loadFonts(): Promise<void> {
  for (const [family, address] of Object.entries(FONT_FILES)) {
    const face = new FontFace(family, `url(${address})`);
    document.fonts.add(face);
    face.load().catch(() => undefined);
  }
}
