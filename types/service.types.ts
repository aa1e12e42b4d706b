import type { Day, DecimalText, Stamped, Tenths } from './common.types';
import type { OdoReplacement, ReadingForm } from './odometer.types';

export const SERVICE_TYPES = [
  'oil',
  'oilFilter',
  'brakes',
  'tyres',
  'chain',
  'battery',
  'coolant',
  'sparkPlugs',
  'airFilter',
  'other',
] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export interface ServiceSession extends Stamped {
  id: string;
  bikeId: string;
  date: Day;
  odo: DecimalText;
  /** Absent means unknown; `0` means free. */
  cost?: DecimalText;
  currency: string;
  workshop?: string;
  notes?: string;
}

export interface ServiceItem {
  id: string;
  sessionId: string;
  type: ServiceType;
  /** What the job was, for the type `other`. */
  label?: string;
  detail?: string;
}

export type DetailField = `${ServiceType}Detail`;

export interface ServiceForm extends ReadingForm, Record<DetailField, string> {
  types: ServiceType[];
  otherLabel: string;
  cost: string;
  currency: string;
  workshop: string;
  notes: string;
  /** Linked reminders that the rider unticked, which this service leaves alone. */
  keptReminderIds: string[];
}

interface Placed {
  id: string;
  date: Day;
  total: Tenths;
  createdAt: string;
}

export interface ServiceEntry extends Placed {
  kind: 'service';
  session: ServiceSession;
  items: readonly ServiceItem[];
}

export interface ReplacementEntry extends Placed {
  kind: 'replacement';
  replacement: OdoReplacement;
}

export type HistoryEntry = ServiceEntry | ReplacementEntry;

/** What each type is called in the rider's language. */
export type ServiceNames = Readonly<Record<ServiceType, string>>;

export interface YearHeading {
  kind: 'year';
  id: string;
  year: string;
  /** That year's part of the list. */
  entries: readonly HistoryEntry[];
}

export type HistoryRow = HistoryEntry | YearHeading;

export interface Money {
  amount: DecimalText;
  currency: string;
}
