import type { TFunction } from 'i18next';
import type { OdoUnit } from '@/types/bike.types';
import type { OdoReplacement, Reading } from '@/types/odometer.types';
import type { Formats } from './formats';

export function describeLastReading(
  last: Reading | undefined,
  unit: OdoUnit,
  t: TFunction,
  formats: Formats,
): string | undefined {
  return last && t('odometer.last', { odo: formats.distance(last.odo, unit), date: formats.date(last.date) });
}

export function describeClocks(
  { oldOdo, newOdo }: OdoReplacement,
  unit: OdoUnit,
  t: TFunction,
  formats: Formats,
): string {
  return t('odometer.fromTo', { from: formats.distance(oldOdo, unit), to: formats.distance(newOdo, unit) });
}
