import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, Card, layout, type CardTint } from '@/components/main/shared';
import { useTranslation } from '@/hooks/useTranslation';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 100;

interface LineListProps<Entry> {
  tint: CardTint;
  title: string;
  hint: string;
  entries: readonly Entry[];
  describe: (entry: Entry) => { line: number; text: string; source?: string };
}

/** Remarks on lines of the file. There can be thousands, so they unfold in steps. */
export function LineList<Entry>({
  tint,
  title,
  hint,
  entries,
  describe,
}: LineListProps<Entry>): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (entries.length === 0) return null;
  return (
    <Card tint={tint} style={layout.stack}>
      <View>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        <AppText variant="detail">{hint}</AppText>
      </View>
      {entries.slice(0, shown).map((entry) => {
        const { line, text, source } = describe(entry);
        return (
          <View key={line}>
            <AppText>{t('importing.line', { line, text })}</AppText>
            {source && (
              <AppText variant="detail" tone="muted">
                {source}
              </AppText>
            )}
          </View>
        );
      })}
      {entries.length > shown && (
        <ActionButton
          look="outlined"
          label={t('importing.showMore')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Card>
  );
}
