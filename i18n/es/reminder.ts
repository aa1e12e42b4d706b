import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {
  reminderProblem: {
    needsTrigger: 'Indica una fecha, un kilometraje o ambos.',
  },
};
