import type { exporting as english } from '../en/exporting';

export const exporting: typeof english = {
  exporting: {
    format: 'Format',
    formats: {
      pdf: 'PDF',
      csv: 'CSV',
    },
    formatHint: {
      pdf: 'Ein A4-Dokument für Käufer oder Werkstatt.',
      csv: 'Eine Tabelle mit allen Kosten, Notizen und Tankfüllungen.',
    },
    from: 'Von',
    to: 'Bis',
    rangeHint: 'Beide Tage zählen mit. Ohne Datum wird die ganze Historie exportiert.',
    endsBeforeStart: 'Das liegt vor dem ersten Tag.',
    parts: {
      costs: 'Mit Kosten',
      notes: 'Mit Notizen',
      fuel: 'Mit Tankfüllungen',
    },
    withWorkshopNotes: 'Auch die Werkstattnotizen zum Motorrad.',
    share: 'Teilen',
    preparing: 'Die Datei wird erstellt…',
    inBrowser: {
      pdf: 'Der Druckdialog des Browsers öffnet sich. Dort kannst du das Dokument speichern.',
      csv: 'Der Browser lädt die Datei herunter.',
    },
    failed:
      'Die Datei ließ sich nicht erstellen oder teilen. Gib Speicher frei oder wähle einen kürzeren Zeitraum, und versuche es erneut.',
    fileWord: 'Historie',
    pdf: {
      title: 'Wartungshistorie',
      period: 'Zeitraum',
      whole: 'Gesamte Historie',
      since: 'Ab {{from}}',
      until: 'Bis {{to}}',
      between: '{{from}} bis {{to}}',
      readOn: '{{odo}} am {{date}}',
      totalDistance: 'Gesamtlaufleistung',
      lastDoneInPeriod: 'Zuletzt gemacht in diesem Zeitraum',
      job: 'Arbeit',
      details: 'Details',
      noServices: 'Für diesen Zeitraum sind keine Wartungen eingetragen.',
      totals: 'Wartungskosten',
      year: 'Jahr',
      total: 'Gesamt',
      fuel: 'Kraftstoff',
      withoutCost: 'Wartungen ohne Kostenangabe: {{number}}',
      averageConsumption: 'Durchschnittsverbrauch',
      source: 'Aus den eigenen Aufzeichnungen des Halters in {{app}}, exportiert am {{date}}.',
    },
  },
};
