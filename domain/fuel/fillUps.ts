import { weakMapMemoize } from 'reselect';
import type { Bike } from '@/types/bike.types';
import type { Records } from '@/types/diary.types';
import type { FillUp, FuelEntry } from '@/types/fuel.types';
import { rowsOfBike } from '../diary';
import { totalAt } from '../odometer/totals';
import { sortNewestFirst } from '../service/history';

/** Exact, since litres have three decimals at most. */
export function millilitresOf({ litres }: FuelEntry): number {
  return Math.round(Number(litres) * 1000);
}

/** Gives each full tank the interval since the full tank before it, partial fills included. */
function closeIntervals(oldestFirst: readonly FillUp[]): void {
  let opening: FillUp | undefined;
  let millilitres = 0;
  for (const fillUp of oldestFirst) {
    if (fillUp.entry.missedPrevious) opening = undefined;
    millilitres += millilitresOf(fillUp.entry);
    if (!fillUp.entry.fullTank) continue;

    const distance = opening ? fillUp.total - opening.total : 0;
    if (distance > 0 && millilitres > 0) fillUp.interval = { millilitres, distance };
    opening = fillUp;
    millilitres = 0;
  }
}

const placeFillUps = weakMapMemoize(
  (entries: readonly FuelEntry[], replacements: Bike['replacements']): readonly FillUp[] => {
    const clocks = { replacements };
    const fillUps = sortNewestFirst(
      entries.map((entry): FillUp => {
        const { id, date, createdAt } = entry;
        return { id, date, total: totalAt(clocks, entry), createdAt, entry, interval: undefined };
      }),
    );
    closeIntervals(fillUps.slice().reverse());
    return fillUps;
  },
);

/** A bike's fill-ups, newest first. */
export function fillUpsOf(records: Pick<Records, 'fuelEntries'>, bike: Bike): readonly FillUp[] {
  return placeFillUps(rowsOfBike(records.fuelEntries, bike.id), bike.replacements);
}
