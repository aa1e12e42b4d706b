import type { Bike } from '@/types/bike.types';
import type { Day } from '@/types/common.types';
import type { Records } from '@/types/diary.types';
import type { ImportChoices, ImportPreview, ReadRow, Sheet, Sliced, UnreadRow } from '@/types/import.types';
import { findConflicts } from './conflicts';
import { freshRows } from './duplicates';
import { readRow, type RowContext } from './rowReader';
import { inSlices } from './slices';
import { judgeStyle } from './style';

export interface ImportTarget {
  records: Records;
  bike: Bike;
  today: Day;
}

/** Works out what importing a sheet would add, skip and leave out. */
export function* previewOf(
  sheet: Sheet,
  choices: ImportChoices,
  { records, bike, today }: ImportTarget,
): Sliced<ImportPreview> {
  const style = yield* judgeStyle(sheet, choices, today);
  const context: RowContext = { sheet, choices, style, unit: bike.odoUnit, today, knownWork: new Map() };
  const rows: ReadRow[] = [];
  const unread: UnreadRow[] = [];
  let usesChosenCurrency = false;
  yield* inSlices(sheet.rows, [0.3, 0.9], (row) => {
    const result = readRow(row, context);
    if ('problem' in result) return void unread.push({ row, problem: result.problem });
    rows.push({ line: row.line, record: result.record });
    usesChosenCurrency ||= result.usesChosenCurrency;
  });

  const fresh = freshRows(rows, records, bike);
  return {
    unit: bike.odoUnit,
    rows,
    fresh,
    unread,
    conflicts: yield* findConflicts(fresh, records, bike, [0.9, 1]),
    futureCount: fresh.filter(({ record }) => record.date > today).length,
    dateDoubt: style.dateDoubt,
    costDoubt: style.costDoubt,
    usesChosenCurrency,
  };
}

/** What the rider must settle before the preview means anything. */
export function openPoint(
  { dateDoubt, costDoubt }: ImportPreview,
  { columns, dateOrder, loneMark }: ImportChoices,
): 'columns' | 'answer' | undefined {
  if (columns.date === undefined || columns.odo === undefined) return 'columns';
  return (dateDoubt && !dateOrder) || (costDoubt && !loneMark) ? 'answer' : undefined;
}
