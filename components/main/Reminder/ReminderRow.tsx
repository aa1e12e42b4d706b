import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Card, IconAction, SwipeRow, Tappable, layout } from '@/components/main/shared';
import { useTranslation } from '@/hooks/useTranslation';
import type { Bike } from '@/types/bike.types';
import type { Standing } from '@/types/reminder.types';
import { GAP, GUTTER } from '@/utils/metrics';
import { ReminderFacts } from './ReminderFacts';
import { STATE_LOOKS } from './stateLooks';
import type { ReminderActions } from './useReminderActions';

interface ReminderRowProps {
  bike: Bike;
  standing: Standing;
  isHighlighted: boolean;
  actions: ReminderActions;
}

export function ReminderRow({ bike, standing, isHighlighted, actions }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, reminder, state } = standing;
  const { tint } = STATE_LOOKS[state];
  const isEditable = !bike.archivedAt && state !== 'done';
  const facts = <ReminderFacts bike={bike} standing={standing} />;
  const remove = (
    <IconAction
      icon="delete-outline"
      tone="muted"
      label={t('reminder.deleteNamed', { title: reminder.title })}
      onPress={() => actions.remove(reminder)}
    />
  );

  return (
    <SwipeRow
      id={id}
      isReadOnly={!isEditable}
      onEdit={() => actions.edit(reminder)}
      onDelete={() => actions.remove(reminder)}
    >
      <Card
        testID="reminder-row"
        tint={isHighlighted && tint === 'plain' ? 'accent' : tint}
        style={styles.card}
      >
        {isEditable ? (
          <>
            <Tappable
              accessibilityHint={t('reminder.editTitle')}
              onPress={() => actions.edit(reminder)}
              style={[styles.facts, styles.aboveActions]}
            >
              {facts}
            </Tappable>
            <View style={[layout.spread, styles.actions]}>
              <ActionButton
                look="plain"
                icon="check"
                label={t('reminder.markDone')}
                accessibilityHint={reminder.title}
                onPress={() => actions.markDone(reminder)}
              />
              {remove}
            </View>
          </>
        ) : (
          <View style={[layout.row, styles.closed]}>
            <View style={[layout.fill, styles.facts]}>{facts}</View>
            {!bike.archivedAt && remove}
          </View>
        )}
      </Card>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  facts: { gap: 3, paddingHorizontal: GUTTER, paddingVertical: GAP },
  aboveActions: { paddingBottom: 0 },
  actions: { paddingHorizontal: 4 },
  closed: { gap: 0, paddingRight: 4 },
});
