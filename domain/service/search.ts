import { weakMapMemoize } from 'reselect';
import { SERVICE_TYPES, type HistoryEntry, type ServiceType } from '@/types/service.types';
import { fold } from '../text';

export type TypeNames = Record<ServiceType, string>;

export interface HistoryFilter {
  query: string;
  type?: ServiceType;
}

/** Each entry's own words, folded. Kept per history, so that only the first keystroke pays for it. */
export const searchTextsOf = weakMapMemoize((history: readonly HistoryEntry[]): readonly string[] =>
  history.map((entry) => {
    if (entry.kind !== 'service') return '';
    let text = `${entry.session.notes ?? ''}\n${entry.session.workshop ?? ''}`;
    for (const { label, detail } of entry.items)
      if (label || detail) text += `\n${label ?? ''}\n${detail ?? ''}`;
    return fold(text);
  }),
);

/** The services of the chosen type in which every word of the query occurs. */
export function filterHistory(
  history: readonly HistoryEntry[],
  { query, type }: HistoryFilter,
  typeNames: TypeNames,
): readonly HistoryEntry[] {
  const words = fold(query)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => ({ word, types: SERVICE_TYPES.filter((each) => fold(typeNames[each]).includes(word)) }));
  if (words.length === 0 && !type) return history;

  const texts = words.length > 0 ? searchTextsOf(history) : [];
  return history.filter((entry, index) => {
    if (entry.kind !== 'service') return false;
    if (type && !entry.items.some((item) => item.type === type)) return false;
    return words.every(
      ({ word, types }) =>
        texts[index]?.includes(word) || entry.items.some((item) => types.includes(item.type)),
    );
  });
}
