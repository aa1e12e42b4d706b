import type { common as english } from '../en/common';

export const common: typeof english = {
  common: {
    appName: 'Moto Diary',
    save: 'Speichern',
    cancel: 'Abbrechen',
    done: 'Fertig',
    back: 'Zurück',
    more: 'Mehr',
    edit: 'Bearbeiten',
    delete: 'Löschen',
    undo: 'Rückgängig',
    undone: 'Rückgängig gemacht',
    dismiss: 'Ausblenden',
    retry: 'Erneut versuchen',
  },
  tab: {
    Garage: 'Garage',
    Settings: 'Einstellungen',
    Services: 'Wartungen',
    Fuel: 'Tanken',
    Reminders: 'Erinnerungen',
  },
  age: {
    today: 'heute',
    yesterday: 'gestern',
    days_one: 'vor {{count}} Tag',
    days_other: 'vor {{count}} Tagen',
    months_one: 'vor {{count}} Monat',
    months_other: 'vor {{count}} Monaten',
    years_one: 'vor {{count}} Jahr',
    years_other: 'vor {{count}} Jahren',
    inDays_one: 'in {{count}} Tag',
    inDays_other: 'in {{count}} Tagen',
  },
  locked: {
    damaged: {
      title: 'Dein Tagebuch lässt sich nicht öffnen',
      text: 'Die Daten auf diesem Handy sind beschädigt. Sie bleiben, wie sie sind, und werden nicht überschrieben.',
    },
    newer: {
      title: 'Aktualisiere die App, um dein Tagebuch zu öffnen',
      text: 'Es wurde mit einer neueren Version gespeichert. Deine Daten sind unverändert.',
    },
    unreadable: {
      title: 'Der Speicher antwortet nicht',
      text: 'Deine Daten sind unverändert. Versuche es erneut, oder gib Speicher frei und starte die App neu.',
    },
    restore: 'Aus Sicherung wiederherstellen',
    fresh: 'Neu anfangen',
    setAside:
      'Die App macht mit einem leeren Tagebuch weiter. Die alten Daten bleiben beiseitegelegt auf diesem Handy und werden nicht mehr angezeigt.',
    confirm: 'Alte Daten beiseitelegen',
  },
  crash: {
    title: 'Diese Ansicht ist abgestürzt',
    text: 'Alles, was du gespeichert hast, ist noch da.',
    back: 'Zurück zur Garage',
  },
};
