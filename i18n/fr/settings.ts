import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  settings: {
    language: 'Langue',
    system: 'Système',
    currency: 'Devise par défaut',
    currencyHint: 'Pour les nouvelles entrées. Les autres gardent la leur.',
    fuelUnit: 'Unité de consommation',
    backup: 'Sauvegarde',
    backupHint: 'Sur votre propre Google Drive',
    upgrade: 'Version complète',
    upgradeHint: 'Un seul achat, sans abonnement',
    unlocked: 'Débloquée',
    privacy: 'Confidentialité',
    privacyData:
      'Votre carnet reste sur ce téléphone. Il n’y a ni compte ni serveur chez nous, et aucune donnée n’est collectée ni partagée. L’app ne se connecte que pour l’achat sur la boutique et, si vous le reliez, à votre propre Google Drive.',
    privacyBackup:
      'La sauvegarde cloud du téléphone ne contient pas le carnet ; un transfert direct entre téléphones peut l’inclure. Désinstaller l’app sans sauvegarde fait perdre le carnet.',
  },
  fuelUnit: {
    litresPer100Km: 'L/100 km',
    kmPerLitre: 'km/L',
    mpgUk: 'mpg (R.-U.)',
    mpgUs: 'mpg (É.-U.)',
  },
};
