import { useTranslation } from 'react-i18next';
import { useFormats, useToday } from '@/hooks/useStore';
import type { Bike } from '@/types/bike.types';
import type { Wording } from '@/utils/describeReminder';

export function useWording({ odoUnit: unit }: Bike): Wording {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return { t, formats, unit, today };
}
