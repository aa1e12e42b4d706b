import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable, layout } from '@/components/main/shared';
import { costOf } from '@/domain/service/costs';
import { themed } from '@/hooks/usePalette';
import { useFormats } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { YearHeading } from '@/types/service.types';
import { dotted } from '@/utils/describe';
import { GUTTER } from '@/utils/metrics';

export function YearRow({ heading, onPress }: { heading: YearHeading; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { year, services } = heading;
  const summary = dotted(t('history.count', { count: services.length }), formats.totals(costOf(services)));
  return (
    <View style={styles.ground}>
      <Tappable
        testID="year-row"
        aria-label={dotted(year, summary, t('history.jump'))}
        onPress={onPress}
        style={[layout.spread, styles.row]}
      >
        <View style={styles.year}>
          <AppText variant="heading">{year}</AppText>
          <Icon name="chevron-down" />
        </View>
        <AppText variant="detail" tone="muted" style={layout.shrink}>
          {summary}
        </AppText>
      </Tappable>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    ground: { backgroundColor: palette.page },
    row: { alignContent: 'center', paddingHorizontal: GUTTER },
    year: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  }),
);
