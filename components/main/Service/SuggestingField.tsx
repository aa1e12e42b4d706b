import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, TextField, layout } from '@/components/main/shared';
import { suggest, type PastTexts } from '@/domain/service/suggestions';

/** A text field that offers what this rider has typed into it before. */
export function SuggestingField({
  past,
  ...field
}: ComponentProps<typeof TextField> & { past: PastTexts }): ReactElement {
  const suggestions = suggest(past, field.value);
  return (
    <View style={styles.field}>
      <TextField {...field} />
      {suggestions.length > 0 && (
        <View style={layout.wrap}>
          {suggestions.map((text) => (
            <Chip key={text} role="button" icon="history" label={text} onPress={() => field.onChange(text)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
