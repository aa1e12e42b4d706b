import type { Bike } from './bike.types';
import type { FuelEntry } from './fuel.types';
import type { Reminder } from './reminder.types';
import type { ServiceItem, ServiceSession } from './service.types';
import type { Settings } from './settings.types';

export const RECORD_KINDS = ['bikes', 'serviceSessions', 'serviceItems', 'fuelEntries', 'reminders'] as const;

/** Rows are never changed in place: an untouched row or array keeps its identity, and caches rely on it. */
export interface Records {
  /** In the rider's own order. */
  bikes: readonly Bike[];
  serviceSessions: readonly ServiceSession[];
  serviceItems: readonly ServiceItem[];
  fuelEntries: readonly FuelEntry[];
  reminders: readonly Reminder[];
}

export interface Diary extends Records {
  settings: Settings;
}

/** The arrays of a stored diary or a backup, in any format version. */
export type Documents = Record<string, readonly unknown[]>;
