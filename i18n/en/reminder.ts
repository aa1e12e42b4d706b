export const reminder = {
  notification: { channel: 'Reminders and backups' },
  reminderProblem: {
    needsTrigger: 'Give a due date, a due odometer or both.',
  },
};
