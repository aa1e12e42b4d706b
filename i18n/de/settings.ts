import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  settings: {
    language: 'Sprache',
    system: 'System',
    currency: 'Standardwährung',
    currencyHint: 'Für neue Einträge. Gespeicherte behalten ihre.',
    fuelUnit: 'Verbrauchseinheit',
    backup: 'Sicherung',
    backupHint: 'In dein eigenes Google Drive',
    upgrade: 'Vollversion',
    upgradeHint: 'Einmal kaufen, kein Abo',
    unlocked: 'Freigeschaltet',
    privacy: 'Datenschutz',
    privacyData:
      'Dein Tagebuch bleibt auf diesem Handy. Es gibt kein Konto und keinen Server von uns; Daten werden weder erhoben noch weitergegeben. Online geht die App nur für den Kauf im Store und, wenn du es verbindest, für dein eigenes Google Drive.',
    privacyBackup:
      'Die Cloud-Sicherung des Handys enthält das Tagebuch nicht; eine direkte Übertragung von Handy zu Handy kann es enthalten. Wenn du die App ohne Sicherung deinstallierst, ist das Tagebuch verloren.',
  },
  fuelUnit: {
    litresPer100Km: 'L/100 km',
    kmPerLitre: 'km/L',
    mpgUk: 'mpg (UK)',
    mpgUs: 'mpg (US)',
  },
};
