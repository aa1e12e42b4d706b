export const common = {
  common: {
    appName: 'Moto Diary',
    save: 'Save',
    cancel: 'Cancel',
    done: 'Done',
    back: 'Back',
    more: 'More',
    edit: 'Edit',
    delete: 'Delete',
    undo: 'Undo',
    undone: 'Undone',
    dismiss: 'Dismiss',
    retry: 'Try again',
  },
  tab: {
    Garage: 'Garage',
    Settings: 'Settings',
    Services: 'Services',
    Fuel: 'Fuel',
    Reminders: 'Reminders',
  },
  age: {
    today: 'today',
    yesterday: 'yesterday',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
    months_one: '{{count}} month ago',
    months_other: '{{count}} months ago',
    years_one: '{{count}} year ago',
    years_other: '{{count}} years ago',
    inDays_one: 'in {{count}} day',
    inDays_other: 'in {{count}} days',
  },
  locked: {
    damaged: {
      title: 'Your diary cannot be opened',
      text: 'The data on this phone is damaged. It has been left as it is, and nothing is saved over it.',
    },
    newer: {
      title: 'Update the app to open your diary',
      text: 'It was saved by a newer version. Your data is untouched.',
    },
    unreadable: {
      title: 'The phone’s storage did not answer',
      text: 'Your data is untouched. Try again, or free some space and restart the app.',
    },
    restore: 'Restore from a backup',
    fresh: 'Start fresh',
    setAside:
      'The app goes on with an empty diary. The old data stays on this phone, set aside, and is no longer shown.',
    confirm: 'Set the old data aside',
  },
  crash: {
    title: 'This screen stopped working',
    text: 'Everything that you saved is still there.',
    back: 'Back to the garage',
  },
};
