import type { exporting as english } from '../en/exporting';

export const exporting: typeof english = {
  exporting: {
    format: 'Format',
    formats: {
      pdf: 'PDF',
      csv: 'CSV',
    },
    formatHint: {
      pdf: 'Un document A4 à remettre à un acheteur ou à un atelier.',
      csv: 'Un tableau pour tableur, avec tous les coûts, notes et pleins.',
    },
    from: 'Du',
    to: 'Au',
    rangeHint: 'Les deux jours sont inclus. Laissez les dates vides pour tout l’historique.',
    endsBeforeStart: 'Cette date précède le premier jour.',
    parts: {
      costs: 'Inclure les coûts',
      notes: 'Inclure les notes',
      fuel: 'Inclure le carburant',
    },
    withWorkshopNotes: 'Y compris les notes d’atelier de la moto.',
    share: 'Partager',
    preparing: 'Préparation du fichier…',
    inBrowser: {
      pdf: 'La fenêtre d’impression du navigateur s’ouvre et permet d’enregistrer le document.',
      csv: 'Le navigateur télécharge le fichier.',
    },
    failed:
      'Le fichier n’a pas pu être créé ou partagé. Libérez de l’espace ou choisissez une période plus courte, puis réessayez.',
    fileWord: 'historique',
    pdf: {
      title: 'Historique d’entretien',
      period: 'Période',
      whole: 'Historique complet',
      since: 'À partir du {{from}}',
      until: 'Jusqu’au {{to}}',
      between: 'Du {{from}} au {{to}}',
      readOn: '{{odo}} le {{date}}',
      totalDistance: 'Distance totale',
      lastDoneInPeriod: 'Dernière fois sur cette période',
      job: 'Travail',
      details: 'Détails',
      noServices: 'Aucun entretien n’est noté sur cette période.',
      totals: 'Coûts d’entretien',
      year: 'Année',
      total: 'Total',
      fuel: 'Carburant',
      withoutCost: 'Entretiens sans coût noté\u00a0: {{number}}',
      averageConsumption: 'Consommation moyenne',
      source: 'D’après les relevés du propriétaire dans {{app}}, exportés le {{date}}.',
    },
  },
};
