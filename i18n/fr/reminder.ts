import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {
  notification: { channel: 'Rappels et sauvegardes' },
  reminderProblem: {
    needsTrigger: 'Indiquez une date, un kilométrage ou les deux.',
  },
};
