export const reminder = {
  reminderProblem: {
    needsTrigger: 'Give a due date, a due odometer or both.',
  },
};
