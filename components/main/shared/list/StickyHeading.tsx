import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { themed } from '@/hooks/usePalette';
import { topOfRow, type Geometry } from './geometry';

export interface StickyHeadingHandle {
  follow: (geometry: Geometry) => void;
}

interface StickyHeadingProps {
  headings: readonly number[];
  renderAt: (index: number) => ReactNode;
  ref: Ref<StickyHeadingHandle>;
}

/**
 * The heading last scrolled past, which stays in view until the next one pushes it out.
 * FlashList's own knows only whole items, and the first headings are inside one.
 */
export function StickyHeading({ headings, renderAt, ref }: StickyHeadingProps): ReactElement | null {
  const styles = useStyles();
  const [stuck, setStuck] = useState<number>();
  const [push] = useState(() => new Animated.Value(0));
  const height = useRef(0);

  useImperativeHandle(ref, () => ({
    follow(geometry) {
      const scrolled = geometry.list.getAbsoluteLastScrollOffset();
      let passed: number | undefined;
      let nextTop = Infinity;
      for (const index of headings) {
        const top = topOfRow(geometry, index) - scrolled;
        if (top >= 1) {
          nextTop = top;
          break;
        }
        passed = index;
      }
      push.setValue(Math.min(0, nextTop - height.current));
      setStuck(passed);
    },
  }));

  if (stuck === undefined || !headings.includes(stuck)) return null;
  return (
    <Animated.View
      testID="sticky-heading"
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
      style={[styles.stuck, { transform: [{ translateY: push }] }]}
    >
      {renderAt(stuck)}
    </Animated.View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    stuck: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: palette.page },
  }),
);
