import type { Timestamp } from './common.types';

/** This phone's own backup state, which no backup carries. */
export interface BackupStatus {
  driveConnected: boolean;
  autoBackup: boolean;
  lastBackupAt?: Timestamp;
  lastBackupError?: string;
}
