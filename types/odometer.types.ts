import type { Day, DecimalText, Tenths, Timestamp } from './common.types';

export interface Reading {
  date: Day;
  odo: DecimalText;
}

export interface OdoReplacement {
  id: string;
  date: Day;
  /** The old clock's last reading. */
  oldOdo: DecimalText;
  /** The new clock's first reading. */
  newOdo: DecimalText;
  /** A reading of the replacement's own day that the rider said is on the new clock. */
  sameDayOdo?: DecimalText;
  createdAt: Timestamp;
}

/** A reading of any kind, placed on the bike's total distance. */
export interface OdoRecord extends Reading {
  source: 'service' | 'fuel' | 'reading' | 'replacement';
  id: string;
  total: Tenths;
}

export interface ReplacementForm {
  replacedOn: string;
  oldOdo: string;
  newOdo: string;
}

/** The fields of every form that takes a reading. The replacement's count only when `replaced` is on. */
export interface ReadingForm extends ReplacementForm {
  date: string;
  odo: string;
  replaced: boolean;
}
