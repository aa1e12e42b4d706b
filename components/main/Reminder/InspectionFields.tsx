import type { ReactElement } from 'react';
import { DateField, Notice, TextField } from '@/components/main/shared';
import { INSPECTION_RULES } from '@/domain/inspection/schedule';
import { readLastInspection } from '@/domain/reminder/form';
import type { ReminderFieldsProps } from './CustomFields';
import { useWording } from './useWording';

export function InspectionFields({ bike, form, steer }: ReminderFieldsProps): ReactElement {
  const { t, formats, today } = useWording(bike);
  const { values, field } = form;
  const rule = INSPECTION_RULES[bike.inspectionCountry];
  const lastPass = readLastInspection(values.lastInspection, formats.notation, today).value;
  const start = lastPass ?? bike.firstRegistration;

  const basis =
    rule && start
      ? t(
          lastPass
            ? rule.endsDayBefore
              ? 'inspection.afterPassLessDay'
              : 'inspection.afterPass'
            : 'inspection.first',
          {
            name: rule.name,
            country: t(`bike.countries.${bike.inspectionCountry}`),
            years: t('inspection.years', { count: lastPass ? rule.thenEveryYears : rule.firstAfterYears }),
            date: formats.date(start),
          },
        )
      : undefined;

  return (
    <>
      <TextField label={t('reminder.title')} {...field('title', 'lastInspection')} />
      <DateField
        label={t('inspection.last')}
        hint={t('inspection.lastHint')}
        {...field('lastInspection', 'dueDate')}
        onChange={(lastInspection) => steer({ lastInspection })}
      />
      <DateField label={t('reminder.dueDate')} {...field('dueDate')} />
      {rule && <Notice text={basis ? `${basis} ${t('inspection.editable')}` : t('inspection.byHand')} />}
    </>
  );
}
