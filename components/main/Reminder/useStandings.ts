import { standingsOf } from '@/domain/reminder/standing';
import { useAppSelector } from '@/hooks/useStore';
import { selectDiary, selectToday } from '@/store/selectors';
import type { Bike } from '@/types/bike.types';
import type { Standing } from '@/types/reminder.types';

/** A bike's reminders, the most urgent first. */
export function useStandings(bike: Bike): readonly Standing[] {
  return useAppSelector((state) => standingsOf(selectDiary(state), bike, selectToday(state)));
}
