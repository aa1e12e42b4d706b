import type { Day } from '@/types/common.types';
import type { Records } from '@/types/diary.types';
import type { Reminder, ReminderState } from '@/types/reminder.types';

/** The reminders as a backup lists them, each with its state on `today`. */
export function remindersForBackup(
  records: Records,
  _today: Day,
): (Omit<Reminder, 'done'> & { state: ReminderState })[] {
  return records.reminders.map(({ done, ...reminder }) => ({
    ...reminder,
    state: done ? 'done' : 'upcoming',
  }));
}
