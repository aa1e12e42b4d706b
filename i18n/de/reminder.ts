import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {
  reminderProblem: {
    needsTrigger: 'Gib ein Datum, einen Tachostand oder beides an.',
  },
};
