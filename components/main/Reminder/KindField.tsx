import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/main/shared';
import { setInspectionCountry } from '@/domain/bike/garage';
import { isLocked } from '@/domain/reminder/standing';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChange } from '@/hooks/useChange';
import { useDialog } from '@/hooks/useDialog';
import { useDiary } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import { INSPECTION_COUNTRIES, type Bike } from '@/types/bike.types';
import { REMINDER_KINDS, type ReminderKind } from '@/types/reminder.types';

interface KindFieldProps {
  bike: Bike;
  value: ReminderKind;
  error?: string;
  onChange: (kind: ReminderKind, bike: Bike) => void;
}

/** Choosing an inspection first leads to whatever it still needs: the paid tier, or the bike's country. */
export function KindField({ bike, onChange, ...field }: KindFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const change = useChange();
  const diary = useDiary();

  const choose = async (kind: ReminderKind): Promise<void> => {
    if (isLocked({ kind }, diary)) return navigation.navigate('Upgrade');
    if (kind === 'custom' || bike.inspectionCountry !== 'NONE') return onChange(kind, bike);
    const inspectionCountry = await showDialog({
      title: t('bike.country'),
      layout: 'menu',
      choices: INSPECTION_COUNTRIES.map(
        (value) => value !== 'NONE' && { value, label: t(`bike.countries.${value}`) },
      ),
    });
    if (inspectionCountry && (await change(() => setInspectionCountry(bike.id, inspectionCountry)))) {
      onChange(kind, { ...bike, inspectionCountry });
    }
  };

  return (
    <ChoiceField
      label={t('reminder.kind')}
      hint={diary.settings.isPro ? undefined : t('inspection.paid')}
      options={REMINDER_KINDS}
      labelOf={(kind) => t(`reminder.kinds.${kind}`)}
      onChange={choose}
      {...field}
    />
  );
}
