import { MD3DarkTheme, MD3LightTheme, configureFonts, type MD3Theme } from 'react-native-paper';
import { weakMapMemoize } from 'reselect';
import { FACES } from './metrics';
import { PALETTES, type Scheme } from './palette';

/** Paper's theme in our colours, so that none of its purple shows. */
export const paperLookFor = weakMapMemoize((scheme: Scheme): MD3Theme => {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  const { raised } = palette;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FACES.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.accentText,
      onPrimary: palette.page,
      primaryContainer: palette.accentTint,
      background: palette.page,
      surface: raised,
      surfaceVariant: palette.border,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.dangerText,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
});
