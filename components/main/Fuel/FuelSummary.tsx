import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, FieldNote } from '@/components/main/shared';
import { UNUSUAL_PERCENT } from '@/domain/fuel/consumption';
import { useFormats } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { OdoUnit } from '@/types/bike.types';
import type { FuelYear } from '@/types/fuel.types';
import type { ConsumptionScale } from '@/utils/describeFuel';
import { GAP, GUTTER } from '@/utils/metrics';
import { ConsumptionChart } from './ConsumptionChart';
import { UnusualNote } from './UnusualNote';

interface FuelSummaryProps {
  year?: FuelYear;
  scale: ConsumptionScale;
  odoUnit: OdoUnit;
}

export function FuelSummary({ year, scale, odoUnit }: FuelSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const basis = year
    ? t('fuel.basis', { distance: formats.distance(year.average.distance, odoUnit) })
    : t('fuel.notEnoughHint');
  return (
    <Card testID="fuel-summary" style={styles.card}>
      <AppText role="heading" variant="label" tone="muted">
        {t('fuel.average')}
      </AppText>
      <AppText variant="title">{year ? scale.describe(year.average) : t('fuel.notEnough')}</AppText>
      <FieldNote hint={basis} />
      {year && <ConsumptionChart year={year} scale={scale} />}
      {year && year.unusualCount > 0 && (
        <UnusualNote text={t('fuel.unusualCount', { count: year.unusualCount, percent: UNUSUAL_PERCENT })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 4, marginBottom: GAP, paddingVertical: GAP },
});
