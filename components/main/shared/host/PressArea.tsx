import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressAreaProps } from './types';

/** Takes a tap, and dims while pressed. */
export function PressArea({ style, ...pressable }: PressAreaProps): ReactElement {
  return <Pressable {...pressable} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
