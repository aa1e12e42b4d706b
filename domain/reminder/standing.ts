import { weakMapMemoize } from 'reselect';
import type { Bike, OdoUnit } from '@/types/bike.types';
import type { Day, DecimalText, Tenths } from '@/types/common.types';
import type { Diary, Records } from '@/types/diary.types';
import type { OdoRecord } from '@/types/odometer.types';
import type { Countdown, DuePoint, Reminder, ReminderState, Standing } from '@/types/reminder.types';
import { daysBetween } from '../days';
import { rowsOfBike } from '../diary';
import { fromTenths, kmAsTenths, toTenths } from '../distance';
import { clockOffset, currentReadingOf } from '../odometer/totals';

export const DUE_SOON_DAYS = 30;
const DUE_SOON_KM = 500;

export const URGENCY: Record<ReminderState, number> = { done: 0, upcoming: 1, dueSoon: 2, overdue: 3 };

/** The bike's total distance, over all its clocks, at which `dueOdo` is reached. */
function dueTotalOf({ dueOdoClock }: DuePoint, dueOdo: DecimalText, bike: Bike): Tenths {
  return toTenths(dueOdo) + (dueOdoClock ? clockOffset(bike, dueOdoClock) : 0);
}

/** `dueOdo` as the fitted clock will show it, or as typed if that clock started beyond it. */
export function dueOdoToShow(due: DuePoint, bike: Bike, current?: OdoRecord): DecimalText | undefined {
  const { dueOdo } = due;
  if (dueOdo === undefined || !current) return dueOdo;
  const shown = dueTotalOf(due, dueOdo, bike) - clockOffset(bike, current);
  return shown < 0 || shown === toTenths(dueOdo) ? dueOdo : fromTenths(shown);
}

export function dateCountdown({ dueDate }: Reminder, today: Day): Countdown | undefined {
  if (!dueDate) return undefined;
  const left = daysBetween(today, dueDate);
  const state = left < 0 ? 'overdue' : left <= DUE_SOON_DAYS ? 'dueSoon' : 'upcoming';
  return { by: 'date', left, dueDate, state };
}

export function distanceCountdown(
  reminder: Reminder,
  bike: Bike,
  current?: OdoRecord,
): Countdown | undefined {
  if (reminder.dueOdo === undefined || !current) return undefined;
  const left = dueTotalOf(reminder, reminder.dueOdo, bike) - current.total;
  const state =
    left <= 0 ? 'overdue' : left <= kmAsTenths(DUE_SOON_KM, bike.odoUnit) ? 'dueSoon' : 'upcoming';
  return { by: 'distance', left, state };
}

/** Puts days and distance on one scale, on which 30 days weigh as much as 500 km. */
function nearness(countdown: Countdown | undefined, unit: OdoUnit): number {
  if (!countdown) return Number.MAX_SAFE_INTEGER;
  return countdown.left / (countdown.by === 'date' ? DUE_SOON_DAYS : kmAsTenths(DUE_SOON_KM, unit));
}

function standingOf(reminder: Reminder, bike: Bike, current: OdoRecord | undefined, today: Day): Standing {
  const { id, dueDate, done } = reminder;
  const due = { dueDate, dueOdo: dueOdoToShow(reminder, bike, current) };
  if (done) return { id, reminder, due, state: 'done', countdowns: [] };
  const countdowns = [dateCountdown(reminder, today), distanceCountdown(reminder, bike, current)]
    .filter((countdown) => countdown !== undefined)
    .sort(
      (one, other) =>
        URGENCY[other.state] - URGENCY[one.state] ||
        nearness(one, bike.odoUnit) - nearness(other, bike.odoUnit),
    );
  return { id, reminder, due, state: countdowns[0]?.state ?? 'upcoming', countdowns };
}

const rank = weakMapMemoize(
  (
    reminders: readonly Reminder[],
    bike: Bike,
    current: OdoRecord | undefined,
    today: Day,
  ): readonly Standing[] =>
    reminders
      .map((reminder) => standingOf(reminder, bike, current, today))
      .sort((one, other) => {
        if (one.state !== other.state) return URGENCY[other.state] - URGENCY[one.state];
        if (one.state !== 'done')
          return nearness(one.countdowns[0], bike.odoUnit) - nearness(other.countdowns[0], bike.odoUnit);
        const [oneDay, otherDay] = [one.reminder.doneOn ?? '', other.reminder.doneOn ?? ''];
        return oneDay === otherDay ? 0 : oneDay < otherDay ? 1 : -1;
      }),
);

const NO_STANDINGS: readonly Standing[] = [];

/** A bike's reminders: overdue first, then the nearest, and at the end the done ones, newest first. */
export function standingsOf(records: Records, bike: Bike, today: Day): readonly Standing[] {
  const reminders = rowsOfBike(records.reminders, bike.id);
  return reminders.length > 0 ? rank(reminders, bike, currentReadingOf(records, bike), today) : NO_STANDINGS;
}

/** An inspection reminder stays visible without the paid tier, but can only be deleted. */
export function isLocked({ kind }: Pick<Reminder, 'kind'>, { settings }: Diary): boolean {
  return kind === 'inspection' && !settings.isPro;
}

export function mayNotify(reminder: Reminder, bike: Bike, diary: Diary): boolean {
  return !reminder.done && !reminder.paused && !bike.archivedAt && !isLocked(reminder, diary);
}
