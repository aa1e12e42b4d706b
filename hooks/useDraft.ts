import { useEffect, useRef, useState } from 'react';
import { keepDraft, readDraft } from '@/store/drafts';
import { useAppDispatch } from './useStore';

export interface Draft<Values> {
  values: Values;
  /** The form opened with text left from an earlier visit. */
  wasRestored: boolean;
  change: (changes: Partial<Values>) => void;
  /** Drops what was typed, and starts again from `blank` or from the form's first values. */
  restart: (blank?: Values) => void;
  /** Forgets the stored draft and leaves the fields as they are, for a form that is closing. */
  close: () => void;
}

/** Form values that survive a kill or a stray Back. A form left as it opened stores nothing. */
export function useDraft<Values extends object>(key: string, initial: () => Values): Draft<Values> {
  const dispatch = useAppDispatch();
  const [state, setState] = useState(() => {
    const kept = dispatch(readDraft(key)) as Partial<Values> | undefined;
    const blank = initial();
    return { blank, values: { ...blank, ...kept }, wasRestored: kept !== undefined };
  });
  const isClosed = useRef(false);

  useEffect(() => {
    const isBlank = JSON.stringify(state.values) === JSON.stringify(state.blank);
    if (!isClosed.current) dispatch(keepDraft(key, isBlank ? undefined : state.values));
  }, [dispatch, key, state]);

  return {
    values: state.values,
    wasRestored: state.wasRestored,
    change: (changes) => setState((last) => ({ ...last, values: { ...last.values, ...changes } })),
    restart: (blank) =>
      setState((last) => ({ blank: blank ?? last.blank, values: blank ?? last.blank, wasRestored: false })),
    close: () => {
      isClosed.current = true;
      dispatch(keepDraft(key));
    },
  };
}
