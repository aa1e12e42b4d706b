import type { OdoUnit } from './bike.types';
import type { Day, DecimalText, Notation, Timestamp } from './common.types';
import type { Diary } from './diary.types';
import type { OdoRecord } from './odometer.types';
import type { ReminderProblemCode } from './reminder.types';

export type ProblemCode =
  | 'required'
  | 'notANumber'
  | 'negative'
  | 'zero'
  | 'tooManyDecimals'
  | 'ambiguousOdo'
  | 'ambiguousCost'
  | 'tooLarge'
  | 'notWholeNumber'
  | 'tooLong'
  | 'notADate'
  | 'noSuchDay'
  | 'dateOutOfRange'
  | 'noServiceType'
  | 'replacedLater'
  | ReminderProblemCode;

/** Why a field's text cannot be taken. `values` fill the message. */
export interface Problem {
  code: ProblemCode;
  values?: Record<string, string | number>;
}

export type Parsed<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

export type FieldProblems = Partial<Record<string, Problem>>;

export interface OdoQuestion {
  kind: 'belowEarlier' | 'aboveLater' | 'bigJump';
  date: Day;
  odo: DecimalText;
  unit: OdoUnit;
  conflict: OdoRecord;
  /** Saving anyway corrects the conflicting reading, where otherwise both would stand. */
  replacesConflict?: boolean;
}

export type Question =
  | OdoQuestion
  | { kind: 'futureDate' | 'duplicate'; date: Day }
  | { kind: 'relabelUnit'; from: OdoUnit; to: OdoUnit };

/** The questions to which the rider has already said "save anyway". */
export type Confirmed = readonly Question['kind'][];

export type Refusal = 'bikeLimit' | 'paidOnly' | 'archived' | 'missing' | 'undoOutdated';

export interface Accepted {
  kind: 'accepted';
  diary: Diary;
  /** The record that was added or changed. */
  id?: string;
}

export type Objection =
  | { kind: 'invalid'; problems: FieldProblems }
  | { kind: 'question'; question: Question }
  | { kind: 'refused'; reason: Refusal };

export type Outcome = Accepted | Objection;

/** All that a rule may know of the world outside the diary. */
export interface RuleContext {
  today: Day;
  now: Timestamp;
  notation: Notation;
  newId: () => string;
}

export type Rule = (diary: Diary, context: RuleContext) => Outcome;
