export const settings = {
  settings: {
    language: 'Language',
    system: 'System',
    currency: 'Default currency',
    currencyHint: 'For new records. Saved ones keep theirs.',
    fuelUnit: 'Fuel unit',
    backup: 'Backup',
    backupHint: 'To your own Google Drive',
    upgrade: 'Full version',
    upgradeHint: 'One purchase, no subscription',
    unlocked: 'Unlocked',
    privacy: 'Privacy',
    privacyData:
      'Your diary stays on this phone. There is no account and no server of ours, and no data is collected or shared with anyone. The app goes online only for the store’s billing and, if you connect it, your own Google Drive.',
    privacyBackup:
      'The phone’s own cloud backup does not get the diary; a direct phone-to-phone transfer may. Uninstalling the app without a backup loses the diary.',
  },
  fuelUnit: {
    litresPer100Km: 'L/100 km',
    kmPerLitre: 'km/L',
    mpgUk: 'mpg (UK)',
    mpgUs: 'mpg (US)',
  },
};
