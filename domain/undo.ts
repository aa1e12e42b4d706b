import type { Diary } from '@/types/diary.types';
import type { Rule } from '@/types/rule.types';
import { sameRecords } from './diary';
import { accept, refuse } from './outcomes';

/** Brings back the records from before a change, unless a later change would go with it. */
export function undoChange(before: Diary, after: Diary): Rule {
  // Settings stay as they are: a purchase or a refund in between is not the rider's to undo.
  return (diary) =>
    sameRecords(diary, after) ? accept({ ...before, settings: diary.settings }) : refuse('undoOutdated');
}
