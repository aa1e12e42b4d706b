import { weakMapMemoize } from 'reselect';
import type { Tenths } from '@/types/common.types';
import { SERVICE_TYPES, type ServiceEntry, type ServiceType } from '@/types/service.types';
import { fold } from '../text';

export interface LastDone {
  type: ServiceType;
  entry: ServiceEntry;
  count: number;
}

/** The newest service of each type that the bike has had. The jobs done most often come first. */
export const lastDoneIn = weakMapMemoize((services: readonly ServiceEntry[]): readonly LastDone[] => {
  const byType = new Map<ServiceType, LastDone>();
  for (const entry of services) {
    for (const { type } of entry.items) {
      const known = byType.get(type);
      if (known) known.count++;
      else byType.set(type, { type, entry, count: 1 });
    }
  }
  return SERVICE_TYPES.flatMap((type) => byType.get(type) ?? []).sort(
    (one, other) => other.count - one.count,
  );
});

/** For each service of `type`, by id, the distance since the same job was done before. */
export function distancesSincePrevious(
  services: readonly ServiceEntry[],
  type: ServiceType,
): Map<string, Tenths> {
  const distances = new Map<string, Tenths>();
  // "Other" covers unrelated jobs, so each label is its own chain.
  const laterByLabel = new Map<string, ServiceEntry>();
  for (const entry of services) {
    const item = entry.items.find((each) => each.type === type);
    if (!item) continue;
    const label = item.label ? fold(item.label) : '';
    const later = laterByLabel.get(label);
    if (later && later.total >= entry.total) distances.set(later.id, later.total - entry.total);
    laterByLabel.set(label, entry);
  }
  return distances;
}
