import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  settings: {
    language: 'Idioma',
    system: 'Sistema',
    currency: 'Moneda predeterminada',
    currencyHint: 'Para registros nuevos. Los guardados conservan la suya.',
    fuelUnit: 'Unidad de consumo',
    backup: 'Copia de seguridad',
    backupHint: 'En tu propio Google Drive',
    upgrade: 'Versión completa',
    upgradeHint: 'Un solo pago, sin suscripción',
    unlocked: 'Desbloqueada',
    privacy: 'Privacidad',
    privacyData:
      'Tu diario se queda en este teléfono. No hay cuenta ni servidor nuestro, y no se recogen ni se comparten datos con nadie. La app solo se conecta para el pago en la tienda y, si lo vinculas, con tu propio Google Drive.',
    privacyBackup:
      'La copia en la nube del propio teléfono no incluye el diario; un traspaso directo entre teléfonos puede incluirlo. Si desinstalas la app sin copia de seguridad, pierdes el diario.',
  },
  fuelUnit: {
    litresPer100Km: 'L/100 km',
    kmPerLitre: 'km/L',
    mpgUk: 'mpg (RU)',
    mpgUs: 'mpg (EE. UU.)',
  },
};
