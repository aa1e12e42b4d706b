import { guessColumns } from '@/domain/import/columns';
import { previewOf } from '@/domain/import/preview';
import { MAX_FILE_BYTES } from '@/domain/import/sheet';
import type { Bike } from '@/types/bike.types';
import type { FileFault, ImportChoices, ImportPreview, Sheet } from '@/types/import.types';
import { runSliced, type Pace } from '@/utils/csv/pace';
import { readSheet } from '@/utils/csv/readSheet';
import { selectCurrency, selectDiary, selectToday } from '../selectors';
import type { AppThunk } from '../state';

/** Parsing's share of the time that it takes to open a file. */
const PARSING = 0.2;

export interface OpenFile {
  name: string;
  sheet: Sheet;
  choices: ImportChoices;
  preview: ImportPreview;
}

export interface RefusedFile {
  name?: string;
  fault: FileFault;
}

/** The same file under other choices. */
export function previewFile(
  bike: Bike,
  file: Omit<OpenFile, 'preview'>,
  pace: Pace,
): AppThunk<Promise<OpenFile>> {
  return async (_dispatch, getState) => {
    const target = { records: selectDiary(getState()), bike, today: selectToday(getState()) };
    return { ...file, preview: await runSliced(previewOf(file.sheet, file.choices, target), pace) };
  };
}

/** Lets the rider pick a file, and previews it. Resolves to nothing when the picker is closed. */
export function openFile(bike: Bike, pace: Pace): AppThunk<Promise<OpenFile | RefusedFile | undefined>> {
  return async (dispatch, getState, { pickTextFile }) => {
    const picked = await pickTextFile(MAX_FILE_BYTES).catch(() => 'unreadable' as const);
    if (!picked) return undefined;
    if (picked === 'unreadable') return { fault: picked };
    const { name, text } = picked;
    if (text === undefined) return { name, fault: 'oversized' };

    const today = selectToday(getState());
    const sheet = await readSheet(text, today, (done) => pace(done * PARSING));
    if (typeof sheet === 'string') return { name, fault: sheet };
    const choices = { columns: guessColumns(sheet, today), currency: selectCurrency(getState()) };
    return dispatch(
      previewFile(bike, { name, sheet, choices }, (done) => pace(PARSING + done * (1 - PARSING))),
    );
  };
}
