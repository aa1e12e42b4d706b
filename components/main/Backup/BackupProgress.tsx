import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/main/shared';
import { themed } from '@/hooks/usePalette';
import type { BackupWork } from '@/store/paid/slice';

// A small backup goes in one piece, and an empty bar would look stuck.
const LEAST_PERCENT = 8;

export function BackupProgress({ stage, share }: BackupWork): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`backup.stage.${stage}`);
  const percent = Math.round(share * 100);
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${Math.max(percent, LEAST_PERCENT)}%` }]} />
      </View>
      <AppText aria-live="polite" variant="detail" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    progress: { gap: 6 },
    track: { borderRadius: 3, overflow: 'hidden', backgroundColor: palette.accentTint },
    bar: { height: 6, backgroundColor: palette.accent },
  }),
);
