import type { Bike } from '@/types/bike.types';
import type { Day } from '@/types/common.types';
import type { OdoRecord, Reading } from '@/types/odometer.types';
import type { OdoQuestion } from '@/types/rule.types';
import { daysBetween } from '../days';
import { kmAsTenths } from '../distance';
import { furthestOf, totalAt } from './totals';

const JUMP_KM = 5000;
const JUMP_KM_PER_DAY = 1000;

/**
 * What looks wrong about a reading among the bike's `others`.
 * A new entry passes `today`: on that day it is also held against the readings of the same day.
 */
export function odoQuestions(
  bike: Bike,
  others: readonly OdoRecord[],
  reading: Reading,
  today?: Day,
): OdoQuestion[] {
  const { date, odo } = reading;
  const total = totalAt(bike, reading);
  const isLatest = date === today;

  const higherBefore = furthestOf(
    others.filter((other) => other.total > total && (isLatest || other.date < date)),
  );
  const lowerAfter = others
    .filter((other) => other.date > date && other.total < total)
    .reduce<OdoRecord | undefined>(
      (low, other) => (low && low.total <= other.total ? low : other),
      undefined,
    );
  const previous = furthestOf(others.filter((other) => other.date <= date && other.total <= total));
  const believableKm = previous && Math.max(JUMP_KM, JUMP_KM_PER_DAY * daysBetween(previous.date, date));
  const jumped = believableKm && total - previous.total > kmAsTenths(believableKm, bike.odoUnit);

  const conflicts = [
    ['belowEarlier', higherBefore],
    ['aboveLater', lowerAfter],
    // A reading above a later record is already in question; one question about it is enough.
    ['bigJump', jumped && !lowerAfter ? previous : undefined],
  ] as const;
  return conflicts.flatMap(([kind, conflict]) =>
    conflict ? [{ kind, date, odo, unit: bike.odoUnit, conflict }] : [],
  );
}
