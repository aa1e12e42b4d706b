import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressNote } from '@/components/main/shared';

export function ReadingProgress({ done }: { done: number }): ReactElement {
  const { t } = useTranslation();
  return <ProgressNote label={t('importing.reading', { percent: Math.round(done * 100) })} share={done} />;
}
