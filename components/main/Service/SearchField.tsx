import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, IconAction, layout } from '@/components/main/shared';
import { themed, usePalette } from '@/hooks/usePalette';
import { useTranslation } from '@/hooks/useTranslation';
import { pauseIdleWork } from '@/utils/idle';
import { FACES, GUTTER, TOUCH } from '@/utils/metrics';

interface SearchFieldProps {
  value: string;
  onChange: (query: string) => void;
  onFocus: () => void;
}

export function SearchField({ value, onChange, onFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.field]}>
      <Icon name="magnify" size={22} tone="muted" />
      <TextInput
        aria-label={t('history.search')}
        placeholder={t('history.search')}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        value={value}
        onChangeText={onChange}
        onKeyPress={pauseIdleWork}
        onFocus={onFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && <IconAction icon="close" label={t('history.clear')} onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    field: {
      marginHorizontal: GUTTER,
      paddingLeft: 14,
      borderRadius: TOUCH / 2,
      borderWidth: 1,
      borderColor: palette.outline,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH,
      fontFamily: FACES.regular,
      fontSize: 16,
      color: palette.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  }),
);
