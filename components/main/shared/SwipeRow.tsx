import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '@/utils/metrics';
import { SwipeActions, type SwipeActionsProps } from './SwipeActions';

/** Swipes need Reanimated, so a list turns them on once its first rows have painted. */
export const SwipesReadyContext = createContext(false);

interface SwipeRowProps extends Omit<SwipeActionsProps, 'children'> {
  /** An archived bike's rows do not swipe. */
  isReadOnly?: boolean;
  children: ReactNode;
}

/** A row of a `RecordList`: swipe right to edit, left to delete. Both must also be reachable by tapping. */
export function SwipeRow({ isReadOnly, children, ...actions }: SwipeRowProps): ReactElement {
  const isReady = useContext(SwipesReadyContext);
  return (
    <View style={styles.row}>
      {isReady && !isReadOnly ? <SwipeActions {...actions}>{children}</SwipeActions> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});
