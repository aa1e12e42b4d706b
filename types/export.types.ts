export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const PDF_PARTS = ['costs', 'notes', 'fuel'] as const;

/** What a seller may leave out of the PDF. The CSV always holds everything. */
export type PdfParts = Record<(typeof PDF_PARTS)[number], boolean>;

export interface ExportForm extends PdfParts {
  format: ExportFormat;
  from: string;
  to: string;
}
