import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '@/components/main/shared';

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
