import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from '@/utils/metrics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped: large enough for a gloved thumb, and dimmed while pressed. */
export function Tappable({ style, onPress, ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.off,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.6 },
  off: { opacity: 0.4 },
});
