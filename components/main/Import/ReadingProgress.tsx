import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, layout } from '@/components/main/shared';
import { themed } from '@/hooks/usePalette';

export function ReadingProgress({ done }: { done: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(done * 100);
  const label = t('importing.reading', { percent });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.stack}
    >
      <AppText>{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    track: { borderRadius: 3, overflow: 'hidden', backgroundColor: palette.border },
    fill: { height: 6, backgroundColor: palette.accentFill },
  }),
);
