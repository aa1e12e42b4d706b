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

/**
 * Only what the rider changed, so that an old draft never brings back values that have moved on since.
 * The date stays with it: a job typed last night is still last night's.
 */
function typedOver<Values extends object>(blank: Values, values: Values): object | undefined {
  const changed = (Object.keys(values) as (keyof Values)[]).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(blank[name]),
  );
  if (changed.length === 0) return undefined;
  const typed = Object.fromEntries(changed.map((name) => [name, values[name]]));
  return 'date' in values ? { ...typed, date: values.date } : typed;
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
    if (!isClosed.current) dispatch(keepDraft(key, typedOver(state.blank, state.values)));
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
