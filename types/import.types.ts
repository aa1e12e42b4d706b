import type { OdoUnit } from './bike.types';
import type { DateOrder, Day } from './common.types';
import type { CsvColumn, CsvDialect, HistoryLine } from './csv.types';
import type { OdoQuestion, Problem } from './rule.types';

export interface PickedFile {
  name: string;
  /** Absent for a file over the size limit, which is never read. */
  text?: string;
}

export interface ImportServices {
  /** Resolves to nothing when the rider closes the picker, and rejects when the file cannot be read. */
  pickTextFile: (maxBytes: number) => Promise<PickedFile | undefined>;
}

export type FileFault = 'oversized' | 'workbook' | 'notText' | 'empty' | 'noTable' | 'unreadable';

export interface SheetRow {
  /** The line of the file on which the row starts. */
  line: number;
  cells: string[];
  /** Set where a stray quotation mark makes the row run on: the last line that it takes in. */
  brokenUntil?: number;
}

export interface Sheet {
  /** One for each column; empty where the file names none. */
  headers: string[];
  /** The lines above the table, which hold no records. */
  titles: string[];
  rows: SheetRow[];
  /** Set for the app's own export. */
  dialect?: CsvDialect;
}

/** The columns that the rider can assign in the preview. */
export const CHOSEN_COLUMNS = ['date', 'odo', 'work', 'cost', 'currency', 'workshop', 'notes'] as const;
export type ChosenColumn = (typeof CHOSEN_COLUMNS)[number];

/** Where in a row each value stands. */
export type Columns = Partial<Record<CsvColumn, number>>;

/** What the mark in a cost such as `1.200` means. */
export type LoneMark = 'thousands' | 'decimals';

export interface ImportChoices {
  columns: Columns;
  /** For costs that name none. */
  currency: string;
  dateOrder?: DateOrder;
  loneMark?: LoneMark;
}

/** A cell that stands for a column whose dates can be read in several orders. */
export interface DateDoubt {
  cell: string;
  readings: { order: DateOrder; day?: Day }[];
}

export type RowProblem =
  | { code: 'brokenQuotes'; until: number }
  | { code: 'extraCells' }
  | {
      code: 'empty' | 'otherUnit' | 'dateAsNumber' | 'currency' | 'twoCurrencies' | 'word' | 'noPlace';
      column: number;
    }
  | { code: 'field'; column?: number; problem: Problem };

export interface UnreadRow {
  row: SheetRow;
  problem: RowProblem;
}

export interface ReadRow {
  line: number;
  record: HistoryLine;
}

export interface ReadingConflict {
  line: number;
  question: OdoQuestion;
}

/** What an import would do with the rider's present choices. */
export interface ImportPreview {
  unit: OdoUnit;
  rows: ReadRow[];
  /** Those of `rows` that the history does not hold yet. */
  fresh: ReadRow[];
  unread: UnreadRow[];
  conflicts: ReadingConflict[];
  futureCount: number;
  dateDoubt?: DateDoubt;
  /** A cost whose mark nothing else in the file explains. */
  costDoubt?: string;
  usesChosenCurrency: boolean;
}

/** Long work, which pauses now and then with the share of it that is done. */
export type Sliced<Result> = Generator<number, Result, void>;
