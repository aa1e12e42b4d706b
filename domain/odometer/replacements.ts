import type { Bike } from '@/types/bike.types';
import type { Day, DecimalText, Notation } from '@/types/common.types';
import type { OdoReplacement, ReplacementForm } from '@/types/odometer.types';
import type { Confirmed, Parsed, Rule, RuleContext } from '@/types/rule.types';
import { dateForInput, readDate } from '../dates';
import { findById, putRow, withBike } from '../diary';
import { readFields } from '../fields';
import { numberForInput, readNumber } from '../numbers';
import { accept, ask, onActiveBike, refuse } from '../outcomes';
import { odoQuestions } from './questions';
import { odoRecordsOf } from './totals';

export function replacementFormOf(
  { date, oldOdo, newOdo }: Partial<Pick<OdoReplacement, 'date' | 'oldOdo' | 'newOdo'>>,
  notation: Notation,
): ReplacementForm {
  return {
    replacedOn: dateForInput(date, notation),
    oldOdo: numberForInput(oldOdo, notation),
    newOdo: numberForInput(newOdo, notation),
  };
}

export function replacementFields(
  form: ReplacementForm,
  { notation, today }: RuleContext,
): { replacedOn: Parsed<Day>; oldOdo: Parsed<DecimalText>; newOdo: Parsed<DecimalText> } {
  return {
    replacedOn: readDate(form.replacedOn, notation, today),
    oldOdo: readNumber(form.oldOdo, 'odometer', notation),
    newOdo: readNumber(form.newOdo, 'odometer', notation),
  };
}

export function withReplacement(bike: Bike, replacement: OdoReplacement): Bike {
  const replacements = putRow(bike.replacements ?? [], replacement);
  return { ...bike, replacements: replacements.sort((one, other) => one.date.localeCompare(other.date)) };
}

/** Records a replaced odometer, or corrects the record `id`. */
export function saveReplacement(
  bikeId: string,
  id: string | undefined,
  form: ReplacementForm,
  confirmed: Confirmed,
): Rule {
  return onActiveBike(bikeId, (bike, diary, context) => {
    const existing = findById(bike.replacements ?? [], id);
    if (id && !existing) return refuse('missing');
    const read = readFields(replacementFields(form, context));
    if (read.kind === 'invalid') return read;

    const { replacedOn: date, oldOdo, newOdo } = read.values;
    const replacement: OdoReplacement = {
      id: existing?.id ?? context.newId(),
      date,
      oldOdo,
      newOdo,
      sameDayOdo: existing?.date === date ? existing.sameDayOdo : undefined,
      createdAt: existing?.createdAt ?? context.now,
    };
    const next = withReplacement({ ...bike, updatedAt: context.now }, replacement);
    const earlier = odoRecordsOf(diary, next).filter((record) => record.date < date);
    const questions = odoQuestions(next, earlier, { date, odo: oldOdo });
    return (
      ask([date > context.today && { kind: 'futureDate', date }, ...questions], confirmed) ??
      accept(withBike(diary, next), replacement.id)
    );
  });
}

export function deleteReplacement(bikeId: string, id: string): Rule {
  return onActiveBike(bikeId, (bike, diary, { now }) => {
    if (!findById(bike.replacements ?? [], id)) return refuse('missing');
    const kept = bike.replacements?.filter((replacement) => replacement.id !== id);
    return accept(
      withBike(diary, { ...bike, replacements: kept?.length ? kept : undefined, updatedAt: now }),
    );
  });
}
