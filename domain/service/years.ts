import { weakMapMemoize } from 'reselect';
import type { HistoryEntry, HistoryRow } from '@/types/service.types';
import { yearOf } from '../days';

export interface HeadedRows {
  rows: HistoryRow[];
  headingIndices: number[];
}

/** Where the entries from before `year` begin. Found by halving, since this runs with every keystroke. */
function endOfYear(entries: readonly HistoryEntry[], year: string): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (entries[middle]!.date < year) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Entries that stand newest first, with a heading before each year. */
export const withYearHeadings = weakMapMemoize((entries: readonly HistoryEntry[]): HeadedRows => {
  const parts: (HistoryRow | HistoryRow[])[] = [];
  const headingIndices: number[] = [];
  let start = 0;
  for (let first = entries[start]; first; first = entries[start]) {
    const year = yearOf(first.date);
    const ofYear = entries.slice(start, endOfYear(entries, year));
    headingIndices.push(start + headingIndices.length);
    parts.push({ kind: 'year', id: `year-${year}`, year, entries: ofYear }, ofYear);
    start += ofYear.length;
  }
  return { rows: ([] as HistoryRow[]).concat(...parts), headingIndices };
});
