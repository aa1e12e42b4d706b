import type { TFunction } from 'i18next';
import type { Records } from '@/types/diary.types';
import { dotted } from '@/utils/describe';
import type { Formats } from '@/utils/formats';

const COUNTED = ['bikes', 'serviceSessions', 'fuelEntries', 'reminders'] as const;

/** "2 bikes · 14 services · 9 fill-ups · 1 reminder". */
export function describeContents(records: Records, t: TFunction, formats: Formats): string {
  return dotted(
    ...COUNTED.map((kind) => {
      const count = records[kind].length;
      return t(`backup.count.${kind}`, { count, number: formats.number(count) });
    }),
  );
}
