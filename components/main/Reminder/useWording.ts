import { useFormats, useToday } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { Bike } from '@/types/bike.types';
import type { Wording } from '@/utils/describeReminder';

export function useWording({ odoUnit: unit }: Bike): Wording {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return { t, formats, unit, today };
}
