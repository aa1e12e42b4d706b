import { weakMapMemoize } from 'reselect';
import { SERVICE_TYPES, type HistoryEntry, type ServiceType } from '@/types/service.types';
import { fold } from '../text';
import { servicesByType } from './history';

export interface HistoryFilter {
  query: string;
  type?: ServiceType;
}

/** Folded and without hyphens, so that `10w40` finds `10W-40`. */
const searchable = (text: string): string => fold(text).replaceAll('-', '');

/** Each entry's own words, folded. Kept per history, so that only the first keystroke pays for it. */
export const searchTextsOf = weakMapMemoize((history: readonly HistoryEntry[]): readonly string[] =>
  history.map((entry) => {
    if (entry.kind !== 'service') return '';
    let text = `${entry.session.notes ?? ''}\n${entry.session.workshop ?? ''}`;
    for (const { label, detail } of entry.items)
      if (label || detail) text += `\n${label ?? ''}\n${detail ?? ''}`;
    return searchable(text);
  }),
);

/** The services of the chosen type in which every word of the query occurs. */
export function filterHistory(
  history: readonly HistoryEntry[],
  { query, type }: HistoryFilter,
  nameOf: (type: ServiceType) => string,
): readonly HistoryEntry[] {
  const words = searchable(query)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => {
      // German is also typed with `oe` for `ö`. At a word's end, as in `blue`, the `e` is meant.
      const plain = word.replace(/([aou])e(?=.)/g, '$1');
      const isIn = (text = ''): boolean => text.includes(word) || (plain !== word && text.includes(plain));
      return { isIn, types: SERVICE_TYPES.filter((each) => isIn(searchable(nameOf(each)))) };
    });
  const entries = type ? servicesByType(history)(type) : history;
  if (words.length === 0) return entries;

  const texts = searchTextsOf(entries);
  return entries.filter(
    (entry, index) =>
      entry.kind === 'service' &&
      words.every(
        ({ isIn, types }) => isIn(texts[index]) || entry.items.some((item) => types.includes(item.type)),
      ),
  );
}
