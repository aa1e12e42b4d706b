import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import type { SavedRecord } from '@/types/navigation.types';
import { LIST_END } from '@/utils/metrics';
import { GestureRoot } from './gestureRoot';
import { layout } from './layout';

const HIGHLIGHT_MS = 4000;

/** The first frame holds one screenful, so it takes no longer for a longer list. */
const FIRST_ROWS = 5;

/** Points of rows kept ready beyond the screen. Each one is drawn again with every keystroke of a search. */
const DRAW_AHEAD = 150;

export interface RecordListHandle {
  scrollToRow: (index: number) => void;
}

interface RecordListProps<Row> extends Pick<
  FlashListProps<Row>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'getItemType' | 'stickyHeaderIndices'
> {
  rows: readonly Row[];
  renderRow: (row: Row, isHighlighted: boolean) => ReactElement;
  /** The list scrolls to this record, and highlights it for a moment. */
  saved?: SavedRecord;
  ref?: Ref<RecordListHandle>;
}

/** A long list of `SwipeRow`s, with room at its end for the floating button. */
export function RecordList<Row extends { id: string }>(props: RecordListProps<Row>): ReactElement {
  const { rows, renderRow, saved, stickyHeaderIndices, ref, ...options } = props;
  const list = useRef<FlashListRef<Row>>(null);
  const [faded, setFaded] = useState<SavedRecord>();
  const [isLoaded, setLoaded] = useState(false);
  const isPainted = useAfterPaint();
  const highlightedId = saved === faded ? undefined : saved?.id;

  useImperativeHandle(ref, () => ({
    scrollToRow: (index) => void list.current?.scrollToIndex({ index, animated: false }),
  }));

  const bringIntoView = useEffectEvent((id: string): void => {
    const index = rows.findIndex((row) => row.id === id);
    // The newest record stands right beneath the list's header, which is worth seeing too.
    if (index <= 1) list.current?.scrollToOffset({ offset: 0, skipFirstItemOffset: true, animated: false });
    else void list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  });

  useEffect(() => {
    if (!saved || !isLoaded || !isPainted) return undefined;
    bringIntoView(saved.id);
    const timer = setTimeout(() => setFaded(saved), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [saved, isLoaded, isPainted]);

  // The gesture root stands here and not around the app, so that the Garage starts without it.
  return (
    <GestureRoot style={layout.fill}>
      <FlashList
        ref={list}
        data={isPainted ? rows : rows.slice(0, FIRST_ROWS)}
        stickyHeaderIndices={isPainted ? stickyHeaderIndices : undefined}
        keyExtractor={idOf}
        renderItem={({ item }) => renderRow(item, item.id === highlightedId)}
        onLoad={() => setLoaded(true)}
        maintainVisibleContentPosition={KEEP_OFFSET}
        drawDistance={DRAW_AHEAD}
        overrideProps={FIRST_DRAW}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...options}
      />
    </GestureRoot>
  );
}

const idOf = (row: { id: string }): string => row.id;

// Following a row through a change of filter would scroll the search field away.
const KEEP_OFFSET = { disabled: true };

// The default of two rows a pass lays the first screen out four times over.
const FIRST_DRAW = { initialDrawBatchSize: FIRST_ROWS };

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_END },
});
