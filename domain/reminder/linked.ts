import type { Bike } from '@/types/bike.types';
import type { Day } from '@/types/common.types';
import type { Diary, Records } from '@/types/diary.types';
import type { Completion, Reminder } from '@/types/reminder.types';
import type { RuleContext } from '@/types/rule.types';
import type { ServiceSession, ServiceType } from '@/types/service.types';
import { plusMonths } from '../days';
import { dropRows, findById, putRow, rowsOfBike } from '../diary';
import { totalAt } from '../odometer/totals';
import { historyOf, itemsOf, servicesByType } from '../service/history';
import { closeReminder, nextDuePoint } from './repeat';

export interface SavedService {
  session: ServiceSession;
  /** All of a new service's types, or those that an edit added. */
  addedTypes: readonly ServiceType[];
  keptReminderIds: readonly string[];
}

/** A service, stored or still being typed. */
export interface Job extends Completion {
  types: readonly ServiceType[];
}

type Reminders = readonly Reminder[];

/** Whether `job` is past history for `reminder`, and not the job that it waits for. */
function isBackFill(records: Records, bike: Bike, reminder: Reminder, job: Job, today: Day): boolean {
  const { date, odo } = job;
  const newest = reminder.linkedType && servicesByType(historyOf(records, bike))(reminder.linkedType)[0];
  if (newest && newest.date > date) return true;
  if (newest?.date === date && odo !== undefined && newest.total > totalAt(bike, { date, odo })) return true;
  if (date < (findById(records.reminders, reminder.previousId)?.doneOn ?? date)) return true;
  // The first receipt in an empty history is the newest of its type, even when it is from 2014.
  const reach = plusMonths(date, Math.max(12, reminder.repeatMonths ?? 0));
  return reach < today && reach < (reminder.dueDate ?? today);
}

/** The open reminders that saving `job` offers to reset. */
export function remindersResetBy(records: Records, bike: Bike, job: Job, today: Day): Reminder[] {
  return rowsOfBike(records.reminders, bike.id).filter(
    (reminder) =>
      !reminder.done &&
      reminder.kind === 'custom' &&
      job.types.some((type) => type === reminder.linkedType) &&
      !isBackFill(records, bike, reminder, job, today),
  );
}

function successorOf(reminders: Reminders, { id }: Reminder): Reminder | undefined {
  return reminders.find(({ previousId }) => previousId === id);
}

function reopen(reminders: Reminders, closed: Reminder): Reminders {
  const successor = successorOf(reminders, closed);
  if (successor?.done) {
    // A later job has closed the next round too, so that round takes this one's place in the chain.
    const { dueDate, dueOdo, dueOdoClock, previousId } = closed;
    const rest = dropRows(reminders, ({ id }) => id === closed.id);
    return putRow(rest, { ...successor, dueDate, dueOdo, dueOdoClock, previousId });
  }
  const { done, doneOn, doneOdo, closedBy, ...open } = closed;
  const rest = dropRows(reminders, (row) => row === successor);
  return putRow(rest, { ...open, paused: (successor ?? closed).paused });
}

/** Moves the next round along with a corrected service, except where the rider has set it by hand. */
function recount(reminders: Reminders, closed: Reminder, bike: Bike, job: Job, now: string): Reminders {
  const corrected = putRow(reminders, { ...closed, doneOn: job.date, doneOdo: job.odo });
  const successor = successorOf(reminders, closed);
  if (!successor || !closed.doneOn) return corrected;
  const was = nextDuePoint(closed, bike, { date: closed.doneOn, odo: closed.doneOdo });
  const { dueDate, dueOdo, dueOdoClock } = nextDuePoint(closed, bike, job);
  return putRow(corrected, {
    ...successor,
    ...(successor.dueDate === was.dueDate && dueDate !== was.dueDate && { dueDate, armedAt: now }),
    ...(successor.dueOdo === was.dueOdo && { dueOdo, dueOdoClock }),
  });
}

function withReminders(diary: Diary, reminders: Reminders): Diary {
  return reminders === diary.reminders ? diary : { ...diary, reminders };
}

const closedByService = ({ reminders }: Records, { id }: ServiceSession): Reminders =>
  reminders.filter(({ done, closedBy }) => done && closedBy === id);

/** Brings the reminders in line with a service that `diary` already holds. */
export function resetLinkedReminders(diary: Diary, saved: SavedService, context: RuleContext): Diary {
  const { session, addedTypes, keptReminderIds } = saved;
  const bike = findById(diary.bikes, session.bikeId);
  if (!bike || rowsOfBike(diary.reminders, bike.id).length === 0) return diary;
  const { id: closedBy, date, odo } = session;
  const job = { date, odo, types: itemsOf(diary, session.id).map(({ type }) => type) };
  let { reminders } = diary;

  for (const reminder of remindersResetBy(diary, bike, { ...job, types: addedTypes }, context.today)) {
    if (!keptReminderIds.includes(reminder.id))
      ({ reminders } = closeReminder(reminders, reminder, bike, { date, odo, closedBy }, context));
  }
  for (const closed of closedByService(diary, session)) {
    const lostItsType = !job.types.some((type) => type === closed.linkedType);
    const wasBackdated =
      date < (closed.doneOn ?? date) && isBackFill(diary, bike, closed, job, context.today);
    if (lostItsType || wasBackdated) reminders = reopen(reminders, closed);
    else if (closed.doneOn !== date || closed.doneOdo !== odo)
      reminders = recount(reminders, closed, bike, job, context.now);
  }
  return withReminders(diary, reminders);
}

/** Reopens the reminders that a service had closed, once it has left its bike. */
export function releaseLinkedReminders(diary: Diary, gone: ServiceSession): Diary {
  return withReminders(diary, closedByService(diary, gone).reduce(reopen, diary.reminders));
}
