import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { TOUCH } from '@/utils/metrics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
}

/** Anything that can be tapped: large enough for a gloved thumb, and dimmed while pressed. */
export function Tappable({ style, onPress, ...pressable }: TappableProps): ReactElement {
  // The press keeps its identity, so a reused row need not draw its Pressable again.
  const press = useLatestCallback(() => onPress());
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={press}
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
  target: { minHeight: TOUCH, minWidth: TOUCH, userSelect: 'none' },
  pressed: { opacity: 0.6 },
  off: { opacity: 0.4 },
});
