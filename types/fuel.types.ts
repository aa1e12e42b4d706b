import type { Day, DecimalText, Timestamp } from './common.types';

export const FUEL_UNITS = ['litresPer100Km', 'kmPerLitre', 'mpgUk', 'mpgUs'] as const;
export type FuelUnit = (typeof FUEL_UNITS)[number];

export interface FuelEntry {
  id: string;
  bikeId: string;
  date: Day;
  odo: DecimalText;
  litres: DecimalText;
  cost?: DecimalText;
  currency: string;
  fullTank: boolean;
  /** A fill-up before this one was not logged, so its interval says nothing about consumption. */
  missedPrevious?: boolean;
  notes?: string;
  createdAt?: Timestamp;
}
