import { weakMapMemoize } from 'reselect';
import type { Tenths } from '@/types/common.types';
import { SERVICE_TYPES, type HistoryEntry, type ServiceEntry, type ServiceType } from '@/types/service.types';
import { fold } from '../text';
import { servicesByType } from './history';

export interface LastDone {
  type: ServiceType;
  entry: ServiceEntry;
  count: number;
}

/** The newest service of each type that the bike has had. The jobs done most often come first. */
export const lastDoneIn = weakMapMemoize((history: readonly HistoryEntry[]): readonly LastDone[] =>
  SERVICE_TYPES.flatMap((type) => {
    const services = servicesByType(history)(type);
    return services[0] ? [{ type, entry: services[0], count: services.length }] : [];
  }).sort((one, other) => other.count - one.count),
);

/** For each service of `type`, by id, the distance since the same job was done before. */
export function distancesSincePrevious(
  history: readonly HistoryEntry[],
  type: ServiceType,
): Map<string, Tenths> {
  const distances = new Map<string, Tenths>();
  // "Other" covers unrelated jobs, so each label is its own chain.
  const laterByLabel = new Map<string, ServiceEntry>();
  for (const entry of servicesByType(history)(type)) {
    const label = type === 'other' ? fold(entry.items.find((item) => item.type === type)?.label ?? '') : '';
    const later = laterByLabel.get(label);
    if (later && later.total >= entry.total) distances.set(later.id, later.total - entry.total);
    laterByLabel.set(label, entry);
  }
  return distances;
}
