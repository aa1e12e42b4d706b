import { FlashList, type FlashListRef } from '@shopify/flash-list';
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
const FIRST_ITEMS = 6;

/** Points of rows kept ready beyond the screen. Each one is drawn again with every keystroke of a search. */
const DRAW_AHEAD = 100;

export interface RecordListHandle {
  scrollToRow: (index: number) => void;
}

interface ListedRow {
  id: string;
  /** Rows of one kind take each other's place as the list scrolls. */
  kind?: string;
}

interface RecordListProps<Row> {
  rows: readonly Row[];
  renderRow: (row: Row, isHighlighted: boolean) => ReactElement;
  header: ReactElement;
  empty: ReactElement;
  /** The rows that stay at the top until the next one arrives. */
  stickyRows?: readonly number[];
  /** The list scrolls to this record, and highlights it for a moment. */
  saved?: SavedRecord;
  ref?: Ref<RecordListHandle>;
}

// FlashList leaves its own header out of its sums, and would draw as many rows again below the screen.
const HEADER = { id: 'header', kind: 'header' };
const EMPTY = { id: 'empty', kind: 'empty' };

/** A long list of `SwipeRow`s, with room at its end for the floating button. */
export function RecordList<Row extends ListedRow>(props: RecordListProps<Row>): ReactElement {
  const { rows, renderRow, header, empty, stickyRows, saved, ref } = props;
  const list = useRef<FlashListRef<ListedRow>>(null);
  const [faded, setFaded] = useState<SavedRecord>();
  const [isLoaded, setLoaded] = useState(false);
  const isPainted = useAfterPaint();
  const highlightedId = saved === faded ? undefined : saved?.id;
  const items = ([HEADER] as ListedRow[]).concat(rows.length > 0 ? rows : EMPTY);

  const scrollToRow = (index: number, viewPosition?: number): void =>
    void list.current?.scrollToIndex({ index: index + 1, viewPosition, animated: false });
  useImperativeHandle(ref, () => ({ scrollToRow }));

  const bringIntoView = useEffectEvent((id: string): void => {
    const index = rows.findIndex((row) => row.id === id);
    // The newest record stands right beneath the header, which is worth seeing too.
    if (index <= 1) list.current?.scrollToOffset({ offset: 0, animated: false });
    else scrollToRow(index, 0.4);
  });

  useEffect(() => {
    if (!saved || !isLoaded || !isPainted) return undefined;
    bringIntoView(saved.id);
    const timer = setTimeout(() => setFaded(saved), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [saved, isLoaded, isPainted]);

  const renderItem = ({ item }: { item: ListedRow }): ReactElement => {
    if (item === HEADER) return header;
    return item === EMPTY ? empty : renderRow(item as Row, item.id === highlightedId);
  };

  // The gesture root stands here and not around the app, so that the Garage starts without it.
  return (
    <GestureRoot style={layout.fill}>
      <FlashList
        ref={list}
        data={isPainted ? items : items.slice(0, FIRST_ITEMS)}
        stickyHeaderIndices={isPainted ? stickyRows?.map((index) => index + 1) : undefined}
        keyExtractor={idOf}
        getItemType={kindOf}
        renderItem={renderItem}
        onLoad={() => setLoaded(true)}
        maintainVisibleContentPosition={KEEP_OFFSET}
        drawDistance={DRAW_AHEAD}
        overrideProps={FIRST_DRAW}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </GestureRoot>
  );
}

const idOf = (item: ListedRow): string => item.id;
const kindOf = (item: ListedRow): string => item.kind ?? 'record';

// Following a row through a change of filter would scroll the search field away.
const KEEP_OFFSET = { disabled: true };

// The default of two rows a pass lays the first screen out four times over.
const FIRST_DRAW = { initialDrawBatchSize: FIRST_ITEMS };

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_END },
});
