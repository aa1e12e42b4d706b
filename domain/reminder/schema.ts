import * as v from 'valibot';
import { REMINDER_KINDS, REMINDER_STATES, type Reminder } from '@/types/reminder.types';
import { SERVICE_TYPES } from '@/types/service.types';
import { day, decimal, id, line, maybe, reading, timestamp } from '../backup/values';

/** A reminder in a backup, whose derived `state` stands in for the stored `done`. */
export const reminderSchema = v.pipe(
  v.object({
    id,
    bikeId: id,
    kind: v.picklist(REMINDER_KINDS),
    title: line,
    linkedType: maybe(v.picklist(SERVICE_TYPES)),
    dueDate: maybe(day),
    dueOdo: maybe(decimal('odometer')),
    dueOdoClock: maybe(reading),
    repeatMonths: maybe(v.pipe(v.number(), v.integer(), v.minValue(1))),
    repeatDistance: maybe(decimal('odometer')),
    state: v.picklist(REMINDER_STATES),
    paused: maybe(v.boolean()),
    notifiedAt: maybe(timestamp),
  }),
  v.transform(({ state, ...reminder }): Reminder =>
    state === 'done' ? { ...reminder, done: true } : reminder,
  ),
);
