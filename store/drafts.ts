import type { AppThunk } from './state';

export function readDraft(key: string): AppThunk<unknown> {
  return (_dispatch, _getState, { drafts }) => drafts.read(key);
}

/** Keeps a form's values across a kill, or forgets them when given none. */
export function keepDraft(key: string, values?: object): AppThunk<void> {
  return (_dispatch, _getState, { drafts }) => (values ? drafts.write(key, values) : drafts.discard(key));
}
