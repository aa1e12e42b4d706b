import type { Bike } from '@/types/bike.types';
import type { FuelEntry } from '@/types/fuel.types';
import type { ImportPreview, ReadRow } from '@/types/import.types';
import type { Confirmed, Rule, RuleContext } from '@/types/rule.types';
import type { ServiceItem, ServiceSession } from '@/types/service.types';
import { withBike } from '../diary';
import { withReplacement } from '../odometer/replacements';
import { accept, ask, onActiveBike } from '../outcomes';
import { freshRows } from './duplicates';

export function withReplacementsOf(
  bike: Bike,
  rows: readonly ReadRow[],
  { now, newId }: Pick<RuleContext, 'now' | 'newId'>,
): Bike {
  const added = rows.flatMap(({ record }) => {
    if (record.kind !== 'replacement') return [];
    const { date, oldOdo, odo: newOdo, sameDayOdo } = record;
    return [{ id: newId(), date, oldOdo, newOdo, sameDayOdo, createdAt: now }];
  });
  if (added.length === 0) return bike;
  return added.reduce(withReplacement, { ...bike, updatedAt: now });
}

/** Keeps the array's identity when nothing is added, so that storage skips the document. */
function appended<Row>(rows: readonly Row[], added: readonly Row[]): readonly Row[] {
  return added.length > 0 ? rows.concat(added) : rows;
}

/** Adds a file's rows to a bike in one change. They are the past, so no reminder moves. */
export function importHistory(
  bikeId: string,
  { rows, unit }: Pick<ImportPreview, 'rows' | 'unit'>,
  confirmed: Confirmed,
): Rule {
  return onActiveBike(bikeId, (bike, diary, context) => {
    // The diary may have changed since the preview: by a second tap, or in another window.
    const question = ask(
      [unit !== bike.odoUnit && { kind: 'relabelUnit', from: unit, to: bike.odoUnit }],
      confirmed,
    );
    if (question) return question;
    const fresh = freshRows(rows, diary, bike);
    if (fresh.length === 0) return accept(diary);

    const { now, newId } = context;
    const sessions: ServiceSession[] = [];
    const items: ServiceItem[] = [];
    const fillUps: FuelEntry[] = [];
    for (const { record } of fresh) {
      if (record.kind === 'fuel') {
        const { kind, ...fields } = record;
        fillUps.push({ id: newId(), bikeId, ...fields, createdAt: now });
      } else if (record.kind === 'service') {
        const { kind, jobs, ...fields } = record;
        const sessionId = newId();
        sessions.push({ id: sessionId, bikeId, ...fields, createdAt: now, updatedAt: now });
        for (const job of jobs) items.push({ id: newId(), sessionId, ...job });
      }
    }
    return accept({
      ...withBike(diary, withReplacementsOf(bike, fresh, context)),
      serviceSessions: appended(diary.serviceSessions, sessions),
      serviceItems: appended(diary.serviceItems, items),
      fuelEntries: appended(diary.fuelEntries, fillUps),
    });
  });
}
