import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/main/shared';
import { isLocked } from '@/domain/reminder/standing';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDialog } from '@/hooks/useDialog';
import { useDiary } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { Bike } from '@/types/bike.types';
import { REMINDER_KINDS, type ReminderKind } from '@/types/reminder.types';

interface KindFieldProps {
  bike: Bike;
  value: ReminderKind;
  error?: string;
  onChange: (kind: ReminderKind) => void;
}

/** Choosing an inspection first leads to whatever it still needs: the paid tier, or the bike's country. */
export function KindField({ bike, onChange, ...field }: KindFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const diary = useDiary();

  const choose = async (kind: ReminderKind): Promise<void> => {
    if (isLocked({ kind }, diary)) return navigation.navigate('Upgrade');
    if (kind === 'custom' || bike.inspectionCountry !== 'NONE') return onChange(kind);
    const wantsToEdit = await showDialog({
      title: t('bike.country'),
      message: t('problem.needsCountry'),
      choices: [{ value: true, label: t('bike.editTitle'), look: 'filled' }],
    });
    if (wantsToEdit) navigation.navigate('BikeForm', { bikeId: bike.id });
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
