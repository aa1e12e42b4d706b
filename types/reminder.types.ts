import type { Day, DecimalText, Timestamp } from './common.types';
import type { Reading } from './odometer.types';
import type { ServiceType } from './service.types';

export const REMINDER_KINDS = ['custom', 'inspection'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDER_STATES = ['upcoming', 'dueSoon', 'overdue', 'done'] as const;
export type ReminderState = (typeof REMINDER_STATES)[number];

export interface Reminder {
  id: string;
  bikeId: string;
  kind: ReminderKind;
  title: string;
  linkedType?: ServiceType;
  dueDate?: Day;
  dueOdo?: DecimalText;
  /** A reading from the same clock as `dueOdo`. Absent means the bike's first clock. */
  dueOdoClock?: Reading;
  repeatMonths?: number;
  repeatDistance?: DecimalText;
  /** Only this state is stored; the others follow from the date and the odometer. */
  done?: boolean;
  /** Set by archiving the bike: the reminder shows, but does not notify. */
  paused?: boolean;
  notifiedAt?: Timestamp;
}

export type ReminderProblemCode = 'needsTrigger';
