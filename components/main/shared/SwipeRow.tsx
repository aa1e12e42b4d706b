import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { GAP, GUTTER } from '@/utils/metrics';
import { SwipeActions, type SwipeActionsProps } from './SwipeActions';

interface SwipeRowProps extends SwipeActionsProps {
  /** An archived bike's rows do not swipe. */
  isReadOnly?: boolean;
}

/** A row of a `RecordList`: swipe right to edit, left to delete. Both must also be reachable by tapping. */
export function SwipeRow({ isReadOnly, children, ...actions }: SwipeRowProps): ReactElement {
  // A swipeable costs several times its row, so the row paints first.
  const isPainted = useAfterPaint();
  return (
    <View style={styles.row}>
      {isPainted && !isReadOnly ? <SwipeActions {...actions}>{children}</SwipeActions> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});
