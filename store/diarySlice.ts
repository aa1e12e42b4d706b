import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_DIARY } from '@/domain/diary';
import type { Diary } from '@/types/diary.types';
import type { LockReason } from '@/types/storage.types';

export interface DiaryState {
  status: 'loading' | 'open' | LockReason;
  current: Diary;
}

const initialState: DiaryState = { status: 'loading', current: EMPTY_DIARY };

// Immer walks every row of a new value unless its top is already frozen.
const holding = (_state: unknown, { payload }: PayloadAction<Diary>): DiaryState =>
  Object.freeze({ status: 'open', current: payload });

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    /** The diary as storage holds it, at start or after another window's save. */
    diaryOpened: holding,
    /** The diary that this window has just stored. */
    diarySaved: holding,
    diaryLocked: (_state, { payload }: PayloadAction<LockReason>): DiaryState => ({
      status: payload,
      current: EMPTY_DIARY,
    }),
  },
});

export const { diaryOpened, diarySaved, diaryLocked } = diarySlice.actions;
