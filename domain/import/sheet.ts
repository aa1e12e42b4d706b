import type { Day } from '@/types/common.types';
import type { FileFault, Sheet, SheetRow } from '@/types/import.types';
import { fold } from '../text';
import { columnsNamedBy, dialectOf } from './columns';
import { isDate } from './dateCells';

export const MAX_FILE_BYTES = 10 * 2 ** 20;

/** The table starts within this many rows with text. */
const HEAD_ROWS = 30;

/** More than any history has, and few enough to choose from. */
const MAX_COLUMNS = 100;

/** Why a file is no CSV text. Excel, Numbers and LibreOffice save ZIP archives; old Excel has its own start. */
export function faultOfText(text: string): FileFault | undefined {
  if (text.startsWith('PK\u0003\u0004') || text.startsWith('ÐÏ\u0011à')) return 'workbook';
  if (text.startsWith('%PDF') || /\0.?\0/.test(text.slice(0, 100))) return 'notText';
  return text.trim() === '' ? 'empty' : undefined;
}

function filledCount({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

interface TableStart {
  header?: SheetRow;
  /** The index of the first row after the header. */
  start: number;
  /** Grows with every sign of a table, so it tells the right delimiter from a wrong one. */
  score: number;
}

/** Finds the header among a file's first rows: by its words, or else as the row above the first record. */
export function findTable(rows: readonly SheetRow[], today: Day): TableStart {
  const head = rows.slice(0, HEAD_ROWS).map((row) => {
    const cells = row.cells.slice(0, MAX_COLUMNS);
    const isDated = filledCount(row) > 1 && cells.some((cell) => isDate(cell, today));
    return { row, isDated, named: isDated ? 0 : Object.keys(columnsNamedBy(cells)).length };
  });
  const dated = head.filter(({ isDated }) => isDated).map(({ row }) => row);
  const widest = Math.max(...dated.map(filledCount));
  // "Printed on; 1 May 2026" above the table has a date too, but fewer cells.
  const firstRecord = head.findIndex(
    ({ row, isDated }) => isDated && filledCount(row) >= Math.min(3, widest),
  );
  const above = firstRecord < 0 ? head : head.slice(0, firstRecord);
  const mostNamed = Math.max(0, ...head.map(({ named }) => named));
  // A longer title with a date in it looks like a record, so a header that leaves no doubt may come after it.
  const candidates = mostNamed >= 3 && above.every(({ named }) => named < 3) ? head : above;
  const best = Math.max(0, ...candidates.map(({ named }) => named));

  const headerIndex =
    best >= 2 ? head.findIndex(({ named }) => named === best) : firstRecord < 0 ? 0 : firstRecord - 1;
  const candidate = head[headerIndex];
  const header =
    candidate && !candidate.isDated && filledCount(candidate.row) > 1 ? candidate.row : undefined;
  const aligned = dated.filter(({ cells }) => cells.length === header?.cells.length);
  return {
    header,
    start: header
      ? headerIndex + 1
      : Math.max(
          0,
          head.findIndex(({ isDated }) => isDated),
        ),
    score: (header ? 1 + best : 0) + dated.length + aligned.length,
  };
}

/** Sorts a file's rows with text into titles, header and records. */
export function sheetOf(all: readonly SheetRow[], today: Day): Sheet | FileFault {
  const { header, start, score } = findTable(all, today);
  if (score === 0) return all.length === 0 ? 'empty' : 'noTable';

  const named = header?.cells ?? [];
  // A printed list repeats its header on every page.
  const repeatsHeader = ({ cells }: SheetRow): boolean =>
    cells.every((cell, index) => fold(cell) === fold(named[index] ?? ''));
  const rows = all.slice(start).filter((row) => !repeatsHeader(row));
  if (rows.length === 0) return 'empty';

  // Rows may all end in a delimiter that the header lacks.
  const narrowest = rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const isPadded = rows.every(({ cells }) => !cells[named.length]);
  const width = header
    ? Math.max(named.length, isPadded ? narrowest : 0)
    : Math.max(...rows.slice(0, HEAD_ROWS).map(({ cells }) => cells.length));
  const headers = Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, index) =>
    (named[index] ?? '').replace(/\s+/g, ' '),
  );
  const titles = all.slice(0, header ? start - 1 : start).map(({ cells }) => cells.filter(Boolean).join(' '));
  return { headers, titles, rows, dialect: dialectOf(headers) };
}

/** An unquoted delimiter, as in `89,90`, has pushed the row's cells out of their columns. */
export function hasExtraCells({ cells }: SheetRow, { headers }: Sheet): boolean {
  return (
    cells.length > headers.length && (headers.length < MAX_COLUMNS || cells.slice(MAX_COLUMNS).some(Boolean))
  );
}
