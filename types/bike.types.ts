import type { Day, DecimalText, Stamped, Timestamp } from './common.types';
import type { OdoReplacement, Reading, ReadingForm } from './odometer.types';

export const INSPECTION_COUNTRIES = ['ES', 'DE', 'FR', 'IT', 'GB', 'NONE'] as const;
export type InspectionCountry = (typeof INSPECTION_COUNTRIES)[number];

export const ODO_UNITS = ['km', 'mi'] as const;
export type OdoUnit = (typeof ODO_UNITS)[number];

export const BIKE_COLOURS = ['blue', 'red', 'green', 'orange', 'teal', 'pink', 'brown', 'slate'] as const;
export type BikeColour = (typeof BIKE_COLOURS)[number];

export interface Bike extends Stamped {
  id: string;
  name: string;
  make?: string;
  model?: string;
  year?: number;
  firstRegistration?: Day;
  inspectionCountry: InspectionCountry;
  odoUnit: OdoUnit;
  /** The last reading entered on its own, outside a service or a fill-up. */
  reading: Reading | null;
  /** Oldest first. */
  replacements?: OdoReplacement[];
  colour?: BikeColour;
  plate?: string;
  vin?: string;
  pinnedNotes?: string;
  archivedAt?: Timestamp;
}

/** A backup also carries the derived current odometer. */
export type BackedUpBike = Omit<Bike, 'reading'> & { reading?: Reading | null; currentOdo: DecimalText };

export interface BikeForm extends Omit<ReadingForm, 'date'> {
  name: string;
  make: string;
  model: string;
  year: string;
  firstRegistration: string;
  inspectionCountry: InspectionCountry;
  odoUnit: OdoUnit;
  colour: BikeColour;
  plate: string;
  vin: string;
  pinnedNotes: string;
}
