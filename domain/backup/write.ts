import type { BackedUpBike } from '@/types/bike.types';
import type { Diary } from '@/types/diary.types';
import type { RuleContext } from '@/types/rule.types';
import { FORMAT_VERSION } from '../migrations';
import { currentReadingOf } from '../odometer/totals';
import { remindersForBackup } from '../reminder/backup';

/** The text of a backup file: the records and preferences, and nothing of this phone's tier or Drive. */
export function writeBackup(diary: Diary, { now, today }: Pick<RuleContext, 'now' | 'today'>): string {
  const { language, currency, fuelUnit } = diary.settings;
  return JSON.stringify({
    schemaVersion: FORMAT_VERSION,
    exportedAt: now,
    bikes: diary.bikes.map((bike): BackedUpBike => ({
      ...bike,
      currentOdo: currentReadingOf(diary, bike)?.odo ?? '0',
    })),
    serviceSessions: diary.serviceSessions,
    serviceItems: diary.serviceItems,
    fuelEntries: diary.fuelEntries,
    reminders: remindersForBackup(diary, today),
    settings: [{ language, currency, fuelUnit }],
  });
}
