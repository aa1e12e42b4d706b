import type { TFunction } from 'i18next';
import { fullMonthsBetween } from '@/domain/days';
import type { OdoUnit } from '@/types/bike.types';
import type { Day } from '@/types/common.types';
import type { Countdown, DuePoint, Reminder, Standing } from '@/types/reminder.types';
import type { Formats } from './formats';

export interface Wording {
  t: TFunction;
  formats: Formats;
  unit: OdoUnit;
  today: Day;
}

/** Beyond this, a count of days is harder to picture than one of months. */
const MOST_DAYS = 120;

/** "in 320 km", "12 days overdue", "due today". */
export function describeCountdown(countdown: Countdown, { t, formats, unit, today }: Wording): string {
  const { left } = countdown;
  const side = left < 0 ? 'past' : 'ahead';
  if (countdown.by === 'distance') {
    const distance = formats.distance(Math.abs(left), unit);
    return left === 0 ? t('reminder.dueNow') : t(`reminder.${side}.distance`, { distance });
  }
  if (left === 0) return t('reminder.dueToday');
  return Math.abs(left) <= MOST_DAYS
    ? t(`reminder.${side}.days`, { count: Math.abs(left) })
    : t(`reminder.${side}.months`, { count: Math.abs(fullMonthsBetween(today, countdown.dueDate)) });
}

function either(parts: (string | undefined)[], t: TFunction): string {
  const [one = '', other] = parts.filter(Boolean);
  return other ? t('reminder.either', { one, other }) : one;
}

/** "10 Aug 2026 or 11,200 km". */
export function describeDuePoint({ dueDate, dueOdo }: DuePoint, { t, formats, unit }: Wording): string {
  return either([dueDate && formats.date(dueDate), dueOdo && formats.distance(dueOdo, unit)], t);
}

/** "Repeats: 6 months or 5,000 km", or an empty text for a reminder that does not repeat. */
export function describeRepeat(
  { repeatMonths, repeatDistance }: Reminder,
  { t, formats, unit }: Wording,
): string {
  const interval = either(
    [
      repeatMonths === undefined ? undefined : t('reminder.months', { count: repeatMonths }),
      repeatDistance && formats.distance(repeatDistance, unit),
    ],
    t,
  );
  return interval && t('reminder.interval', { interval });
}

/** How far away a reminder's first trigger is, or where it lies while the bike has no reading. */
export function describeStanding({ countdowns: [first], due }: Standing, wording: Wording): string {
  return first ? describeCountdown(first, wording) : describeDuePoint(due, wording);
}
