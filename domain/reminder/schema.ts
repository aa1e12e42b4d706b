import * as v from 'valibot';
import { REMINDER_KINDS, REMINDER_STATES, type Reminder } from '@/types/reminder.types';
import { SERVICE_TYPES } from '@/types/service.types';
import { day, decimal, id, line, maybe, reading, timestamp } from '../backup/values';
import { MAX_REPEAT_MONTHS } from './repeat';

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
    repeatMonths: maybe(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_REPEAT_MONTHS))),
    repeatDistance: maybe(decimal('odometer')),
    state: v.picklist(REMINDER_STATES),
    paused: maybe(v.boolean()),
    armedAt: maybe(timestamp),
    notifiedAt: maybe(timestamp),
    notifiedState: maybe(v.picklist(['dueSoon', 'overdue'])),
    lastInspection: maybe(day),
    doneOn: maybe(day),
    doneOdo: maybe(decimal('odometer')),
    closedBy: maybe(id),
    previousId: maybe(id),
  }),
  v.transform(({ state, ...reminder }): Reminder =>
    state === 'done' ? { ...reminder, done: true } : reminder,
  ),
);
