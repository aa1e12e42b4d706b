import type { exporting as english } from '../en/exporting';

export const exporting: typeof english = {
  exporting: {
    format: 'Formato',
    formats: {
      pdf: 'PDF',
      csv: 'CSV',
    },
    formatHint: {
      pdf: 'Un documento A4 para entregar a un comprador o a un taller.',
      csv: 'Una tabla para una hoja de cálculo, con todos los costes, notas y repostajes.',
    },
    from: 'Desde',
    to: 'Hasta',
    rangeHint: 'Se incluyen ambos días. Deja las fechas vacías para exportar todo el historial.',
    endsBeforeStart: 'Es anterior al primer día.',
    parts: {
      costs: 'Incluir costes',
      notes: 'Incluir notas',
      fuel: 'Incluir repostajes',
    },
    withWorkshopNotes: 'También las notas de taller de la moto.',
    share: 'Compartir',
    preparing: 'Preparando el archivo…',
    inBrowser: {
      pdf: 'Se abre el diálogo de impresión del navegador, donde puedes guardar el documento.',
      csv: 'El navegador descarga el archivo.',
    },
    failed:
      'No se ha podido crear o compartir el archivo. Libera espacio o elige un periodo más corto e inténtalo de nuevo.',
    fileWord: 'historial',
    pdf: {
      title: 'Historial de mantenimiento',
      period: 'Periodo',
      whole: 'Historial completo',
      since: 'Desde el {{from}}',
      until: 'Hasta el {{to}}',
      between: 'Del {{from}} al {{to}}',
      readOn: '{{odo}} el {{date}}',
      totalDistance: 'Distancia total',
      lastDoneInPeriod: 'Última vez en este periodo',
      job: 'Trabajo',
      details: 'Detalles',
      noServices: 'No hay mantenimientos anotados en este periodo.',
      totals: 'Costes de mantenimiento',
      year: 'Año',
      total: 'Total',
      fuel: 'Combustible',
      withoutCost: 'Mantenimientos sin coste anotado: {{number}}',
      averageConsumption: 'Consumo medio',
      source: 'Según las anotaciones del propietario en {{app}}, exportadas el {{date}}.',
    },
  },
};
