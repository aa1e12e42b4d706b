import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, layout } from '@/components/main/shared';

/** Unusual consumption, said in words. */
export function UnusualNote({ text }: { text: string }): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name="trending-up" tone="warning" />
      <AppText variant="label" tone="warning" style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}
