import type { Sliced } from '@/types/import.types';

const SLICE_LENGTH = 250;

/** Visits every row, and pauses between slices with a progress that runs from `from` to `to`. */
export function* inSlices<Row>(
  rows: readonly Row[],
  [from, to]: readonly [number, number],
  visit: (row: Row, index: number) => void,
): Sliced<void> {
  for (let index = 0; index < rows.length; index++) {
    if (index > 0 && index % SLICE_LENGTH === 0) yield from + ((to - from) * index) / rows.length;
    visit(rows[index] as Row, index);
  }
}
