import type { ReactElement } from 'react';
import { AppText, Card } from '@/components/main/shared';
import { useTranslation } from '@/hooks/useTranslation';

export function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="label">{t('importing.exampleTitle')}</AppText>
      <AppText variant="detail" selectable>
        {t('importing.example')}
      </AppText>
      <AppText variant="detail" tone="muted">
        {t('importing.exampleHint')}
      </AppText>
    </Card>
  );
}
