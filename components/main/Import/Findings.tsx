import type { ReactElement } from 'react';
import { Notice } from '@/components/main/shared';
import { useFormats } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { ImportPreview, Sheet } from '@/types/import.types';
import { describeUnread, excerptOf } from '@/utils/csv/describeRows';
import { describeQuestion } from '@/utils/describeQuestion';
import { LineList } from './LineList';

/** All that will not go into the history as the rider might expect. */
export function Findings({ sheet, preview }: { sheet: Sheet; preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { unit, rows, fresh, unread, conflicts, futureCount } = preview;
  const knownCount = rows.length - fresh.length;
  return (
    <>
      {unread.some(({ problem }) => problem.code === 'otherUnit') && (
        <Notice tone="danger" text={t(`importing.otherUnit.${unit}`)} />
      )}
      <LineList
        tint="danger"
        title={t('importing.unread', { count: unread.length })}
        hint={t('importing.unreadHint')}
        entries={unread}
        describe={(entry) => ({
          line: entry.row.line,
          text: describeUnread(entry, sheet, t),
          source: excerptOf(entry.row.cells.filter(Boolean).join(' · ')),
        })}
      />
      <LineList
        tint="warning"
        title={t('importing.conflicts', { count: conflicts.length })}
        hint={t('importing.conflictsHint')}
        entries={conflicts}
        describe={({ line, question }) => ({ line, text: describeQuestion(question, t, formats).message })}
      />
      {futureCount > 0 && <Notice tone="warning" text={t('importing.future', { count: futureCount })} />}
      {knownCount > 0 && <Notice text={t('importing.known', { count: knownCount })} />}
    </>
  );
}
