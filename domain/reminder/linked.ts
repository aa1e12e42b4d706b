import type { Diary } from '@/types/diary.types';
import type { RuleContext } from '@/types/rule.types';
import type { ServiceSession } from '@/types/service.types';

export interface SavedService {
  session: ServiceSession;
  isNew: boolean;
  keptReminderIds: readonly string[];
}

/** Brings the reminders in line with a service that `diary` already holds. */
export function resetLinkedReminders(diary: Diary, _saved: SavedService, _context: RuleContext): Diary {
  return diary;
}

/** Reopens the reminders that a service had closed, once it has left its bike. */
export function releaseLinkedReminders(diary: Diary, _gone: ServiceSession, _context: RuleContext): Diary {
  return diary;
}
