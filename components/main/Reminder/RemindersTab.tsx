import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyNote, FloatingAction, RecordList, layout } from '@/components/main/shared';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBike } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { BikeTabProps } from '@/types/navigation.types';
import { ReminderNotices } from './ReminderNotices';
import { ReminderRow } from './ReminderRow';
import { useReminderActions } from './useReminderActions';
import { useStandings } from './useStandings';

export function RemindersTab({ bikeId, saved }: BikeTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bike = useBike(bikeId);
  const standings = useStandings(bike);
  const actions = useReminderActions();

  return (
    <View style={layout.fill}>
      <RecordList
        rows={standings}
        saved={saved}
        renderRow={(standing, isHighlighted) => (
          <ReminderRow bike={bike} standing={standing} isHighlighted={isHighlighted} actions={actions} />
        )}
        header={<ReminderNotices bike={bike} />}
        empty={
          <EmptyNote
            icon="bell-outline"
            title={t('reminder.empty')}
            text={bike.archivedAt ? undefined : t('reminder.emptyHint')}
          />
        }
      />
      {!bike.archivedAt && (
        <FloatingAction
          label={t('reminder.add')}
          onPress={() => navigation.navigate('ReminderForm', { bikeId })}
        />
      )}
    </View>
  );
}
