import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SwipeContext, type SwipeAction, type SwipePhase } from './swipeContext';
import { SwipePart } from './SwipePart';

export interface SwipeActionsProps {
  /** The record's id: a list reuses a row for another record as it scrolls. */
  id: string;
  onEdit: () => unknown;
  onDelete: () => unknown;
  children: ReactNode;
}

const openRows = new Set<SwipeableMethods>();

function closeOthers(row: SwipeableMethods | null): void {
  for (const other of openRows) if (other !== row) other.close();
  openRows.clear();
  if (row) openRows.add(row);
}

const renderEdit = (): ReactElement => <SwipePart part="edit" />;
const renderDelete = (): ReactElement => <SwipePart part="delete" />;

export function SwipeActions({ id, onEdit, onDelete, children }: SwipeActionsProps): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const [phase, setPhase] = useState<SwipePhase>('closed');

  useEffect(() => {
    if (row.current && openRows.delete(row.current)) row.current.close();
  }, [id]);

  const act = (action: SwipeAction): void => {
    closeOthers(null);
    (action === 'edit' ? onEdit : onDelete)();
  };

  // The record passes by context, so that reusing the row does not rebuild the swipeable's gestures.
  return (
    <SwipeContext value={{ content: children, phase, act }}>
      <View>
        <Swipeable
          ref={row}
          containerStyle={styles.swipeable}
          overshootLeft={false}
          overshootRight={false}
          onSwipeableOpenStartDrag={() => {
            closeOthers(row.current);
            setPhase('moved');
          }}
          onSwipeableOpen={(direction) => setPhase(direction === SwipeDirection.RIGHT ? 'editOpen' : 'moved')}
          onSwipeableCloseStartDrag={() => setPhase('moved')}
          onSwipeableWillClose={() => setPhase((last) => (last === 'editOpen' ? 'moved' : last))}
          onSwipeableClose={() => setPhase('closed')}
          renderLeftActions={renderEdit}
          renderRightActions={renderDelete}
        >
          <SwipePart part="content" />
        </Swipeable>
        {/* The swipeable's unseen Delete layer would take the taps meant for an Edit beneath it. */}
        {phase === 'editOpen' && <SwipePart part="edit" isOnTop />}
      </View>
    </SwipeContext>
  );
}

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
});
