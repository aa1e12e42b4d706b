import { findById } from '@/domain/diary';
import type { Diary } from '@/types/diary.types';
import { diaryLocked, diaryOpened } from './diarySlice';
import { appShown, phoneChanged, readPhone } from './phoneSlice';
import type { AppThunk } from './state';

/** The owner in the draft key of a bike that is not saved yet. */
export const NEW_BIKE = 'new';

/** Gives Redux what storage holds. To be dispatched inside `repository.exclusively`. */
export function catchUpWithStorage(): AppThunk<Promise<Diary | undefined>> {
  return async (dispatch, getState, { repository }) => {
    const opened = await repository.open();
    const { status, current } = getState().diary;
    if (opened.kind === 'open') {
      if (status !== 'open' || opened.diary !== current) dispatch(diaryOpened(opened.diary));
      return opened.diary;
    }
    // One failed read must not take an open diary, and the form above it, off the screen.
    if (status !== 'open' || opened.reason !== 'unreadable') dispatch(diaryLocked(opened.reason));
    return undefined;
  };
}

export function openDiary(): AppThunk<Promise<Diary | undefined>> {
  return (dispatch, _getState, { repository }) =>
    repository.exclusively(() => dispatch(catchUpWithStorage()));
}

export function startApp(): AppThunk {
  return async (dispatch, _getState, { drafts }) => {
    const [diary] = await Promise.all([dispatch(openDiary()), drafts.load()]);
    if (!diary) return;
    for (const key of drafts.keys()) {
      const [owner] = key.split('/');
      if (owner !== NEW_BIKE && !findById(diary.bikes, owner)) drafts.discard(key);
    }
  };
}

export function checkPhone(): AppThunk<void> {
  return (dispatch, getState, services) => {
    const phone = readPhone(services);
    if (JSON.stringify(phone) !== JSON.stringify(getState().phone)) dispatch(phoneChanged(phone));
  };
}

/** Runs once the first screen has painted, and on every return to the app. */
export function comeToFront(): AppThunk {
  return async (dispatch) => {
    dispatch(checkPhone());
    if (await dispatch(openDiary())) dispatch(appShown());
  };
}

/** Leaves data that cannot be opened on the phone, and starts an empty diary beside it. */
export function startFresh(): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    await repository.exclusively(async () => {
      // Another window may have mended it since the screen appeared.
      if (!(await dispatch(catchUpWithStorage()))) await repository.setAside();
    });
    await dispatch(comeToFront());
  };
}
