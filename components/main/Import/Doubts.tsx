import type { ReactElement } from 'react';
import { Card, Chip, FieldGroup } from '@/components/main/shared';
import { useFormats } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { ImportChoices, ImportPreview } from '@/types/import.types';

interface DoubtsProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (choices: Partial<ImportChoices>) => unknown;
}

/** Asks what the file itself leaves open. No answer is ticked beforehand, so none is taken by accident. */
export function Doubts({ preview: { dateDoubt, costDoubt }, choices, onChange }: DoubtsProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      {dateDoubt && (
        <Card tint={choices.dateOrder ? 'plain' : 'accent'}>
          <FieldGroup role="radiogroup" label={t('importing.whichDate', { cell: dateDoubt.cell })}>
            {dateDoubt.readings.map(({ order, day }) => (
              <Chip
                key={order}
                role="radio"
                label={[t(`importing.order.${order}`), day && formats.date(day)].filter(Boolean).join(': ')}
                selected={choices.dateOrder === order}
                onPress={() => onChange({ dateOrder: order })}
              />
            ))}
          </FieldGroup>
        </Card>
      )}
      {costDoubt && (
        <Card tint={choices.loneMark ? 'plain' : 'accent'}>
          <FieldGroup role="radiogroup" label={t('importing.whichCost', { cell: costDoubt })}>
            {(['thousands', 'decimals'] as const).map((loneMark) => (
              <Chip
                key={loneMark}
                role="radio"
                label={t(`importing.loneMark.${loneMark}`, {
                  whole: costDoubt.replace(/\D/, ''),
                  fraction: formats.number(Number(costDoubt.replace(',', '.'))),
                })}
                selected={choices.loneMark === loneMark}
                onPress={() => onChange({ loneMark })}
              />
            ))}
          </FieldGroup>
        </Card>
      )}
    </>
  );
}
