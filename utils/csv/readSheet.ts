import { parse, type ParseResult, type Parser } from 'papaparse';
import { faultOfText, findTable, sheetOf } from '@/domain/import/sheet';
import type { Day } from '@/types/common.types';
import type { FileFault, Sheet, SheetRow } from '@/types/import.types';
import type { Pace } from './pace';

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const CHUNK_LENGTH = 50_000;

/** Collects the rows with text from the parser's results, and counts the file's lines. */
function rowCollector(): { rows: SheetRow[]; collect: (result: ParseResult<string[]>) => void } {
  const rows: SheetRow[] = [];
  let line = 1;
  const collect = ({ data, errors, meta }: ParseResult<string[]>): void => {
    const broken = new Set(errors.map(({ row }) => row));
    data.forEach((raw, index) => {
      const text = raw.join('');
      const lastLine = line + text.split(meta.linebreak).length - 1;
      if (text.trim() !== '') {
        const brokenUntil = broken.has(index) ? lastLine - Number(text.endsWith(meta.linebreak)) : undefined;
        rows.push({ line, cells: raw.map((cell) => cell.trim()), brokenUntil });
      }
      line = lastLine + 1;
    });
  };
  return { rows, collect };
}

/** Papa Parse guesses from even row lengths, which a title or decimal commas upset. A table's look decides. */
function formatOf(text: string, today: Day): { delimiter: string; newline: '\r' | '\n' } {
  const head = text.slice(0, CHUNK_LENGTH);
  // Cells are trimmed, so `\n` also serves Windows files and those with mixed line ends.
  const newline = parse(head, { preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
  const scores = DELIMITERS.map((delimiter) => {
    const { rows, collect } = rowCollector();
    collect(parse<string[]>(head, { delimiter, newline, preview: 200 }));
    return findTable(rows, today).score;
  });
  return { delimiter: DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',', newline };
}

/** Parses a CSV file's text, a chunk at a time. */
export async function readSheet(text: string, today: Day, pace: Pace): Promise<Sheet | FileFault> {
  const fault = faultOfText(text);
  if (fault) return fault;
  const { rows, collect } = rowCollector();
  await new Promise<void>((resolve, reject) => {
    parse<string[]>(text, {
      ...formatOf(text, today),
      chunkSize: CHUNK_LENGTH,
      chunk: (result: ParseResult<string[]>, parser: Parser) => {
        collect(result);
        if (text.length <= CHUNK_LENGTH) return;
        parser.pause();
        pace(result.meta.cursor / text.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    });
  });
  return sheetOf(rows, today);
}
