import type { ReactElement } from 'react';
import { ProgressNote } from '@/components/main/shared';
import { useTranslation } from '@/hooks/useTranslation';

export function ReadingProgress({ done }: { done: number }): ReactElement {
  const { t } = useTranslation();
  return <ProgressNote label={t('importing.reading', { percent: Math.round(done * 100) })} share={done} />;
}
