import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, SERVICE_ICONS, Strip, layout } from '@/components/main/shared';
import { currentReadingOf } from '@/domain/odometer/totals';
import { servicesOf } from '@/domain/service/history';
import { lastDoneIn } from '@/domain/service/lastDone';
import { useDiary, useFormats, useToday } from '@/hooks/useStore';
import type { Bike } from '@/types/bike.types';
import type { ServiceType } from '@/types/service.types';
import { describeAge, dotted } from '@/utils/describe';
import { GAP } from '@/utils/metrics';

interface LastDoneTilesProps {
  bike: Bike;
  selected?: ServiceType;
  onSelect: (type: ServiceType | undefined) => void;
}

/** When each job was last done. A tile also filters the history to its job. */
export function LastDoneTiles({ bike, selected, onSelect }: LastDoneTilesProps): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const diary = useDiary();
  const lastDone = lastDoneIn(servicesOf(diary, bike));
  const currentTotal = currentReadingOf(diary, bike)?.total ?? 0;
  if (lastDone.length === 0) return null;

  return (
    <Strip title={t('history.lastDone')}>
      {lastDone.map(({ type, entry }) => {
        const isSelected = type === selected;
        const name = t(`serviceType.${type}`);
        const distance = formats.distance(currentTotal - entry.total, bike.odoUnit);
        const since = dotted(t('history.distanceAgo', { distance }), describeAge(entry.date, today, t));
        const when = dotted(formats.date(entry.date), formats.distance(entry.session.odo, bike.odoUnit));
        return (
          <Card
            key={type}
            testID="last-done-tile"
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${t('history.lastDone')}: ${dotted(name, since, when)}`}
            accessibilityHint={t('history.filterHint')}
            tint={isSelected ? 'accent' : 'plain'}
            onPress={() => onSelect(isSelected ? undefined : type)}
            style={styles.tile}
          >
            <View style={layout.row}>
              <Icon name={isSelected ? 'check' : SERVICE_ICONS[type]} size={18} />
              <AppText variant="label">{name}</AppText>
            </View>
            <AppText variant="detail">{since}</AppText>
            <AppText variant="detail" tone="muted">
              {when}
            </AppText>
          </Card>
        );
      })}
    </Strip>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: GAP, paddingVertical: 10, gap: 2 },
});
