import type { Timestamp } from './common.types';
import type { Records } from './diary.types';
import type { Preferences } from './settings.types';

/** A backup file that has been checked whole. */
export interface Backup {
  exportedAt: Timestamp;
  records: Records;
  preferences: Partial<Preferences>;
}

export interface BackupFault {
  code: 'oversized' | 'notJson' | 'notABackup' | 'newerVersion' | 'badValue' | 'duplicateId' | 'orphan';
  /** Where in the file, such as `serviceSessions.12.odo`. */
  place?: string;
}
