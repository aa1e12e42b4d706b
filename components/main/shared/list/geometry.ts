import type { FlashListRef } from '@shopify/flash-list';

/** Enough to fill a phone's screen below a list's header. */
export const TOP_RECORDS = 5;

/** One of a list's first records, by its index among the rows. `start` is that of its heading, if it has one. */
export interface TopBlock {
  start: number;
  record: number;
}

/** The rows in `blocks` make up the FlashList's first item, and each later row is an item of its own. */
export interface Geometry {
  list: Measurements;
  blocks: readonly TopBlock[];
  /** Of the header, then of each block. The header's is infinite until measured, so no row counts as passed. */
  partHeights: readonly number[];
}

type Measurements = Pick<
  FlashListRef<unknown>,
  'computeVisibleIndices' | 'getAbsoluteLastScrollOffset' | 'getLayout' | 'getWindowSize'
>;

const sum = (heights: readonly number[]): number => heights.reduce((total, height) => total + height, 0);

export function topBlocksOf(rowCount: number, headings: readonly number[]): TopBlock[] {
  const blocks: TopBlock[] = [];
  let start = 0;
  while (start < rowCount && blocks.length < TOP_RECORDS) {
    const record = headings.includes(start) ? start + 1 : start;
    blocks.push({ start, record });
    start = record + 1;
  }
  return blocks;
}

export function rowsInTop(blocks: readonly TopBlock[]): number {
  return (blocks.at(-1)?.record ?? -1) + 1;
}

export function itemOfRow(blocks: readonly TopBlock[], index: number): number {
  return Math.max(0, index - rowsInTop(blocks) + 1);
}

/** How far down the list a row begins. FlashList's figures for items below the screen can be far out. */
export function topOfRow({ list, blocks, partHeights }: Geometry, index: number): number {
  const item = itemOfRow(blocks, index);
  if (item > 0)
    return item > list.computeVisibleIndices().endIndex ? Infinity : (list.getLayout(item)?.y ?? 0);
  const partsAbove = blocks.findIndex(({ record }) => index <= record) + 1;
  return sum(partHeights.slice(0, partsAbove));
}

/** Whether the screen reaches below the first item, or below the rows in it. */
export function showsMoreThanTop({ list, partHeights }: Geometry): boolean {
  const height = Math.min(list.getLayout(0)?.height ?? 0, sum(partHeights));
  return height === 0 || height < list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
}
