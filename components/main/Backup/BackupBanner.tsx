import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/store/selectors';
import { TroubleBanner } from './TroubleBanner';

/** Heads the Garage, so it loads and draws nothing more until a backup has failed or waits for the rider. */
export function BackupBanner(): ReactElement | null {
  const { isPro, autoBackup, backedUpHash, lastBackupError } = useAppSelector(selectSettings);
  const waitsForRider = autoBackup && backedUpHash === undefined;
  return isPro && (lastBackupError || waitsForRider) ? <TroubleBanner fault={lastBackupError} /> : null;
}
