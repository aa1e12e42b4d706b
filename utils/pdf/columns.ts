import { toTenths } from '@/domain/distance';
import type { DecimalText, Tenths } from '@/types/common.types';
import type { Reading } from '@/types/odometer.types';
import { aside, type Column } from './blocks';
import type { Report } from './report';

/** The date and the reading as typed. After a replaced odometer, the total distance stands beneath. */
export function readingColumns<Row extends { total: Tenths }>(
  { bike, t, formats }: Report,
  readingOf: (row: Row) => Reading,
): Column<Row>[] {
  const distance = (value: DecimalText | Tenths): string => formats.distance(value, bike.odoUnit);
  const totalWord = t('exporting.pdf.total');
  return [
    { heading: t('form.date'), width: 16, cell: (row) => formats.date(readingOf(row).date) },
    {
      heading: t('odometer.label'),
      width: 19,
      isFigure: true,
      cell: (row) => {
        const { odo } = readingOf(row);
        const differs = row.total !== toTenths(odo);
        return [distance(odo), aside(differs && `${totalWord} ${distance(row.total)}`)];
      },
    },
  ];
}

export function costColumn<Row>(
  { parts, t, formats }: Report,
  priceOf: (row: Row) => { cost?: DecimalText; currency: string } | undefined,
): Column<Row> | false {
  const cell = (row: Row): string | undefined => {
    const price = priceOf(row);
    return price?.cost && formats.money({ amount: price.cost, currency: price.currency });
  };
  return parts.costs && { heading: t('form.cost'), width: 16, isFigure: true, cell };
}
