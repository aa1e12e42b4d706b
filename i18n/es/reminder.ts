import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {
  notification: { channel: 'Avisos y copias de seguridad' },
  reminderProblem: {
    needsTrigger: 'Indica una fecha, un kilometraje o ambos.',
  },
};
