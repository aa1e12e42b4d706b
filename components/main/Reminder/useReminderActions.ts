import { deleteReminder } from '@/domain/reminder/rules';
import { isLocked } from '@/domain/reminder/standing';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChange } from '@/hooks/useChange';
import { useDiary } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { Reminder } from '@/types/reminder.types';

export type ReminderActions = Record<'edit' | 'markDone' | 'remove', (reminder: Reminder) => unknown>;

/** What can be done to a reminder. A delete asks nothing, since it offers Undo. */
export function useReminderActions(): ReminderActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const change = useChange();
  const diary = useDiary();

  const open = (screen: 'ReminderForm' | 'ReminderDone', reminder: Reminder): void => {
    if (isLocked(reminder, diary)) navigation.navigate('Upgrade');
    else navigation.navigate(screen, { bikeId: reminder.bikeId, reminderId: reminder.id });
  };
  return {
    edit: (reminder) => open('ReminderForm', reminder),
    markDone: (reminder) => open('ReminderDone', reminder),
    remove: ({ bikeId, id }) => change(() => deleteReminder(bikeId, id), { done: t('reminder.deleted') }),
  };
}
