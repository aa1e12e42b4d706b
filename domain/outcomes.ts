import type { Bike } from '@/types/bike.types';
import type { Diary } from '@/types/diary.types';
import type {
  Accepted,
  Confirmed,
  Objection,
  Outcome,
  Question,
  Refusal,
  Rule,
  RuleContext,
} from '@/types/rule.types';
import { findById } from './diary';

export function accept(diary: Diary, id?: string): Accepted {
  return { kind: 'accepted', diary, id };
}

export function refuse(reason: Refusal): Objection {
  return { kind: 'refused', reason };
}

/** The first of `questions` that the rider has not answered yet. */
export function ask(
  questions: readonly (Question | false | undefined)[],
  confirmed: Confirmed,
): Objection | undefined {
  const question = questions.find((asked) => asked && !confirmed.includes(asked.kind));
  return question ? { kind: 'question', question } : undefined;
}

/** A rule that changes a bike or its records, and so is refused for an archived or deleted bike. */
export function onActiveBike(
  bikeId: string,
  change: (bike: Bike, diary: Diary, context: RuleContext) => Outcome,
): Rule {
  return (diary, context) => {
    const bike = findById(diary.bikes, bikeId);
    if (!bike) return refuse('missing');
    return bike.archivedAt ? refuse('archived') : change(bike, diary, context);
  };
}
