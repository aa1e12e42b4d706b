import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

// In React Native Web, `StyleSheet` is also the function that turns styles into classes and inline values.
const resolve = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

/** An element's styling. `base` names its classes in `public/index.html`, which any of `style` overrides. */
export function domStyle(
  base: string,
  style: StyleProp<TextStyle>,
): { className: string; style?: CSSProperties } {
  const [classes, inline] = resolve(style);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}
