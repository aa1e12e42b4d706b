import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, FieldNote, Icon, Tappable, layout } from '@/components/main/shared';
import { readDate } from '@/domain/dates';
import { readNumber } from '@/domain/numbers';
import { remindersResetBy } from '@/domain/reminder/linked';
import { nextDuePoint } from '@/domain/reminder/repeat';
import { typesAddedTo } from '@/domain/service/form';
import { itemsOf } from '@/domain/service/history';
import type { Form } from '@/hooks/useForm';
import { useDiary } from '@/hooks/useStore';
import type { Bike } from '@/types/bike.types';
import type { Reminder } from '@/types/reminder.types';
import type { ServiceForm } from '@/types/service.types';
import { describeDuePoint, describeRepeat } from '@/utils/describeReminder';
import { GAP } from '@/utils/metrics';
import { useWording } from './useWording';

interface LinkedRemindersProps {
  bike: Bike;
  form: Form<ServiceForm>;
  /** The service that is being edited. Only the types added to it reset anything. */
  sessionId?: string;
}

/** The reminders that saving the service will reset, each of which the rider can untick. */
export function LinkedReminders({ bike, form, sessionId }: LinkedRemindersProps): ReactElement | null {
  const diary = useDiary();
  const wording = useWording(bike);
  const { t, formats, today } = wording;
  const { values } = form;
  const kept = values.keptReminderIds;
  const job = {
    types: typesAddedTo(sessionId ? itemsOf(diary, sessionId) : [], values.types),
    date: readDate(values.date, formats.notation, today).value ?? today,
    odo: readNumber(values.odo, 'odometer', formats.notation).value,
  };
  const offered = remindersResetBy(diary, bike, job, today);
  if (offered.length === 0) return null;

  const outcomeFor = (reminder: Reminder): string => {
    if (kept.includes(reminder.id)) return t('reminder.staysOpen');
    if (reminder.repeatDistance && job.odo === undefined) return describeRepeat(reminder, wording);
    const due = describeDuePoint(nextDuePoint(reminder, bike, job), wording);
    return due ? t('reminder.next', { due }) : t('reminder.noRepeat');
  };

  return (
    <Card role="group" aria-label={t('reminder.resetTitle')} style={styles.card}>
      <AppText variant="label" tone="muted">
        {t('reminder.resetTitle')}
      </AppText>
      {offered.map((reminder) => {
        const { id, title } = reminder;
        const isTicked = !kept.includes(id);
        const outcome = outcomeFor(reminder);
        return (
          <Tappable
            key={id}
            role="checkbox"
            aria-checked={isTicked}
            aria-label={`${title}. ${outcome}`}
            onPress={() =>
              form.change({ keptReminderIds: isTicked ? [...kept, id] : kept.filter((each) => each !== id) })
            }
            style={[layout.row, styles.line]}
          >
            <Icon name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} />
            <View style={layout.fill}>
              <AppText>{title}</AppText>
              <FieldNote hint={outcome} />
            </View>
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: GAP, paddingBottom: 8 },
  line: { gap: GAP },
});
