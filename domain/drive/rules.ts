import type { Backup } from '@/types/backup.types';
import type { BackupStatus, DriveFault } from '@/types/drive.types';
import type { Rule } from '@/types/rule.types';
import { restoredDiary } from '../backup/restore';
import { refuse } from '../outcomes';
import { changeSettings } from '../settings';

const NO_FAILURE = { lastBackupError: undefined, lastBackupErrorAt: undefined, backupStartedAt: undefined };

function paidOnly(rule: Rule): Rule {
  return (diary, context) => (diary.settings.isPro ? rule(diary, context) : refuse('paidOnly'));
}

function stamped(change: (now: string) => Partial<BackupStatus>): Rule {
  return (diary, context) => changeSettings(change(context.now))(diary, context);
}

/** Any sign-in may be to another account, whose backups the daily one must not push out unasked. */
export function markConnected(): Rule {
  return paidOnly(changeSettings({ ...NO_FAILURE, driveConnected: true, backedUpHash: undefined }));
}

export function markDisconnected(): Rule {
  return changeSettings({
    ...NO_FAILURE,
    driveConnected: false,
    autoBackup: false,
    lastBackupAt: undefined,
    lastBackupFileId: undefined,
  });
}

export function switchAutoBackup(autoBackup: boolean): Rule {
  return (diary, context) => {
    if (autoBackup) return paidOnly(changeSettings({ autoBackup }))(diary, context);
    // A backup that waits for a connection would still go out.
    const isWaiting = diary.settings.lastBackupError === 'offline';
    return changeSettings({ autoBackup, ...(isWaiting && NO_FAILURE) })(diary, context);
  };
}

export function markStarted(): Rule {
  return stamped((now) => ({ backupStartedAt: now }));
}

export function markBackedUp(backedUpHash: string, lastBackupFileId: string): Rule {
  return stamped((now) => ({ ...NO_FAILURE, lastBackupAt: now, backedUpHash, lastBackupFileId }));
}

export function markFailed(fault: DriveFault): Rule {
  return stamped((now) => ({ lastBackupError: fault, lastBackupErrorAt: now, backupStartedAt: undefined }));
}

export function clearFailure(): Rule {
  return changeSettings(NO_FAILURE);
}

/** `backedUpHash` is that of the restored diary, which Drive already holds. */
export function restoreFrom(backup: Backup, backedUpHash: string): Rule {
  return paidOnly((diary, context) =>
    changeSettings({ backedUpHash })(restoredDiary(diary, backup), context),
  );
}
