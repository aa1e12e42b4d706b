import type { Bike } from '@/types/bike.types';
import type { HistoryLine } from '@/types/csv.types';
import type { Records } from '@/types/diary.types';
import type { ReadRow } from '@/types/import.types';
import { historyLinesOf } from '../csv/historyLines';
import { groupBy } from '../diary';
import { fold } from '../text';

/** What happened, when and at which reading. */
function eventKey(line: HistoryLine): string {
  const what =
    line.kind === 'service'
      ? line.jobs.map(({ type, label = '' }) => `${type} ${fold(label).trim()}`).join()
      : Number(line.kind === 'fuel' ? line.litres : line.oldOdo);
  return `${line.kind} ${line.date} ${Number(line.odo)} ${what}`;
}

function costOf(line: HistoryLine): string | undefined {
  return line.kind === 'replacement' ? undefined : line.cost;
}

function paidKey(line: HistoryLine): string {
  return `${Number(costOf(line))} ${eventKey(line)}`;
}

function fullKey(line: HistoryLine): string {
  const texts = line.kind === 'service' ? [line.workshop, ...line.jobs.map(({ detail }) => detail)] : [];
  return [paidKey(line), line.kind !== 'replacement' && line.notes, ...texts].join('\n');
}

/**
 * The rows that the bike's history lacks. Each stored record answers for one row, so twins in a file both count.
 * Exact matches pair off first; then records whose texts were edited, and those that were logged without a cost.
 */
export function freshRows(rows: readonly ReadRow[], records: Records, bike: Bike): ReadRow[] {
  const days = new Set(rows.map(({ record }) => record.date));
  let stored = historyLinesOf(records, bike).filter(({ date }) => days.has(date));
  let fresh = [...rows];
  for (const keyOf of [fullKey, paidKey, eventKey]) {
    if (keyOf === eventKey) stored = stored.filter((line) => costOf(line) === undefined);
    if (stored.length === 0) break;
    const waiting = groupBy(stored, keyOf);
    fresh = fresh.filter(({ record }) => !waiting.get(keyOf(record))?.pop());
    stored = [...waiting.values()].flat();
  }
  return fresh;
}
