import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {
  notification: { channel: 'Erinnerungen und Sicherungen' },
  reminderProblem: {
    needsTrigger: 'Gib ein Datum, einen Tachostand oder beides an.',
  },
};
