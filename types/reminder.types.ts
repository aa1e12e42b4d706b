import type { Day, DecimalText, Tenths, Timestamp } from './common.types';
import type { Reading } from './odometer.types';
import type { ServiceType } from './service.types';

export const REMINDER_KINDS = ['custom', 'inspection'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDER_STATES = ['upcoming', 'dueSoon', 'overdue', 'done'] as const;
export type ReminderState = (typeof REMINDER_STATES)[number];

export type OpenState = Exclude<ReminderState, 'done'>;
export type DueState = Exclude<OpenState, 'upcoming'>;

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
  /** When the due date was set or resumed. Inside the last 30 days, the next 09:00 catches up. */
  armedAt?: Timestamp;
  /** When a reading last crossed one of the odometer's thresholds, and which one. */
  notifiedAt?: Timestamp;
  notifiedState?: DueState;
  /** The day of the pass from which an inspection's due date was counted. */
  lastInspection?: Day;
  doneOn?: Day;
  doneOdo?: DecimalText;
  /** The service that closed this reminder, and whose correction or removal it follows. */
  closedBy?: string;
  /** The reminder that this one repeats. */
  previousId?: string;
}

export type DuePoint = Pick<Reminder, 'dueDate' | 'dueOdo' | 'dueOdoClock'>;

/** When a job was done. The reading may be unknown. */
export interface Completion {
  date: Day;
  odo?: DecimalText;
}

/** How far away one of a reminder's triggers is. `left` is negative once it has passed. */
export type Countdown = { state: OpenState } & (
  { by: 'date'; left: number; dueDate: Day } | { by: 'distance'; left: Tenths }
);

/** A reminder as it stands today, at the bike's current odometer. */
export interface Standing {
  id: string;
  reminder: Reminder;
  state: ReminderState;
  /** The trigger that comes first leads. None for a done reminder, or a distance with no reading yet. */
  countdowns: Countdown[];
  /** With `dueOdo` as the clock that is now fitted will show it. */
  due: DuePoint;
}

export type SuggestedField = 'title' | 'dueDate' | 'dueOdo';

export interface ReminderForm extends Record<SuggestedField, string> {
  kind: ReminderKind;
  linkedType: ServiceType | 'none';
  repeatMonths: string;
  repeatDistance: string;
  lastInspection: string;
  /** What the form last filled in by itself. It never overwrites anything else. */
  suggested: Record<SuggestedField, string>;
}

export type ReminderProblemCode = 'needsTrigger' | 'needsCountry' | 'notYetPassed';
