import type { OdoUnit } from '@/types/bike.types';
import type { DecimalText, Tenths } from '@/types/common.types';

export const KM_PER_UNIT: Record<OdoUnit, number> = { km: 1, mi: 1.609344 };

/** Exact, since a reading has one decimal at most. */
export function toTenths(odo: DecimalText): Tenths {
  return Math.round(Number(odo) * 10);
}

export function fromTenths(tenths: Tenths): DecimalText {
  return String(tenths / 10);
}

/** A distance in kilometres, in the bike's unit: 500 km is 310.7 mi. */
export function kmAsTenths(km: number, unit: OdoUnit): Tenths {
  return Math.round((km / KM_PER_UNIT[unit]) * 10);
}
