import type { Bike } from '@/types/bike.types';
import type { Diary } from '@/types/diary.types';
import type { Objection, RuleContext } from '@/types/rule.types';
import type { DateRange } from '../dateRange';
import { readDate } from '../dates';
import { findById } from '../diary';
import { optional, readFields } from '../fields';
import { refuse } from '../outcomes';

type TypedRange = Record<keyof DateRange, string>;
type DateContext = Pick<RuleContext, 'notation' | 'today'>;

export type ExportObjection = Objection | { kind: 'endsBeforeStart' };

/** An empty date leaves that end of the range open. */
export function readRange(
  form: TypedRange,
  { notation, today }: DateContext,
): { kind: 'range'; range: DateRange } | ExportObjection {
  const read = readFields({
    from: optional(readDate(form.from, notation, today)),
    to: optional(readDate(form.to, notation, today)),
  });
  if (read.kind === 'invalid') return read;
  const { from, to } = read.values;
  return from && to && to < from ? { kind: 'endsBeforeStart' } : { kind: 'range', range: { from, to } };
}

/** Exporting needs the paid tier, and is open to archived bikes. */
export function admitExport(
  diary: Diary,
  bikeId: string,
  form: TypedRange,
  context: DateContext,
): { kind: 'admitted'; bike: Bike; range: DateRange } | ExportObjection {
  if (!diary.settings.isPro) return refuse('paidOnly');
  const bike = findById(diary.bikes, bikeId);
  if (!bike) return refuse('missing');
  const read = readRange(form, context);
  return read.kind === 'range' ? { kind: 'admitted', bike, range: read.range } : read;
}
