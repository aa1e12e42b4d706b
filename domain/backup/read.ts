import * as v from 'valibot';
import type { Backup, BackupFault } from '@/types/backup.types';
import type { BackedUpBike, Bike } from '@/types/bike.types';
import { RECORD_KINDS, type Documents, type Records } from '@/types/diary.types';
import { rowsOfBike } from '../diary';
import { MAX_BACKUP_LENGTH } from '../limits';
import { FORMAT_VERSION, migrate } from '../migrations';
import { documentsSchema } from './schema';
import { timestamp } from './values';

export type ReadBackup = { backup: Backup; fault?: undefined } | { backup?: undefined; fault: BackupFault };

const versionSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const stampSchema = v.object({ exportedAt: timestamp });

/** Checks a backup file whole, and gives all of it or the first fault. */
export function readBackup(text: string): ReadBackup {
  if (text.length > MAX_BACKUP_LENGTH) return { fault: { code: 'oversized' } };
  let file: unknown;
  try {
    file = JSON.parse(text.trim());
  } catch {
    return { fault: { code: 'notJson' } };
  }
  if (!v.is(versionSchema, file)) return { fault: { code: 'notABackup' } };
  if (file.schemaVersion > FORMAT_VERSION) return { fault: { code: 'newerVersion' } };
  const stamp = v.safeParse(stampSchema, file);
  if (!stamp.success) return { fault: { code: 'badValue', place: 'exportedAt' } };

  const migrated = migrate(file as unknown as Documents, file.schemaVersion);
  const parsed = v.safeParse(documentsSchema, migrated, { abortEarly: true });
  if (!parsed.success)
    return { fault: { code: 'badValue', place: v.getDotPath(parsed.issues[0]) ?? undefined } };

  const { settings, bikes, ...rows } = parsed.output;
  const records: Records = { ...rows, bikes: bikes.map((bike) => storedBike(bike, rows)) };
  const fault = findDuplicate(records) ?? findOrphan(records);
  return fault ? { fault } : { backup: { ...stamp.output, records, preferences: settings[0] ?? {} } };
}

/** In a file without `reading`, the bike's `currentOdo` is its reading, as of its latest record. */
function storedBike({ currentOdo, reading, ...bike }: BackedUpBike, rows: Omit<Records, 'bikes'>): Bike {
  if (reading !== undefined) return { ...bike, reading };
  const date = [
    ...rowsOfBike(rows.serviceSessions, bike.id),
    ...rowsOfBike(rows.fuelEntries, bike.id),
  ].reduce((latest, row) => (row.date > latest ? row.date : latest), bike.updatedAt.slice(0, 10));
  return { ...bike, reading: { date, odo: currentOdo } };
}

function findDuplicate(records: Records): BackupFault | undefined {
  for (const kind of RECORD_KINDS) {
    const seen = new Set<string>();
    const index = records[kind].findIndex(({ id }) => seen.size === seen.add(id).size);
    if (index >= 0) return { code: 'duplicateId', place: `${kind}.${index}` };
  }
  return undefined;
}

function findOrphan(records: Records): BackupFault | undefined {
  const bikeIds = new Set(records.bikes.map(({ id }) => id));
  const sessionIds = new Set(records.serviceSessions.map(({ id }) => id));
  for (const kind of ['serviceSessions', 'serviceItems', 'fuelEntries', 'reminders'] as const) {
    const index = records[kind].findIndex((row) =>
      'bikeId' in row ? !bikeIds.has(row.bikeId) : !sessionIds.has(row.sessionId),
    );
    if (index >= 0) return { code: 'orphan', place: `${kind}.${index}` };
  }
  return undefined;
}
