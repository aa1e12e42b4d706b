import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SwipeContext, SwipePart } from './SwipePart';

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
  const [isSwiped, setSwiped] = useState(false);

  useEffect(() => {
    if (row.current && openRows.delete(row.current)) row.current.close();
  }, [id]);

  const act = (action: 'edit' | 'delete'): void => {
    closeOthers(null);
    (action === 'edit' ? onEdit : onDelete)();
  };

  // The record passes by context, so that reusing the row does not rebuild the swipeable's gestures.
  return (
    <SwipeContext value={{ content: children, isSwiped, act }}>
      <Swipeable
        ref={row}
        containerStyle={styles.swipeable}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => {
          closeOthers(row.current);
          setSwiped(true);
        }}
        onSwipeableClose={() => setSwiped(false)}
        renderLeftActions={renderEdit}
        renderRightActions={renderDelete}
      >
        <SwipePart part="content" />
      </Swipeable>
    </SwipeContext>
  );
}

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
});
