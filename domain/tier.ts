import type { Diary } from '@/types/diary.types';

/** The free tier holds one active bike; archived ones do not count. */
export function hasRoomForBike({ bikes, settings }: Diary): boolean {
  return settings.isPro || bikes.every((bike) => bike.archivedAt);
}
