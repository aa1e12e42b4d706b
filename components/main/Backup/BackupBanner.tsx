import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/store/selectors';
import { FailureBanner } from './FailureBanner';

/** Heads the Garage, so it loads and draws nothing more until a backup has failed. */
export function BackupBanner(): ReactElement | null {
  const fault = useAppSelector(
    (state) => selectSettings(state).isPro && selectSettings(state).lastBackupError,
  );
  return fault ? <FailureBanner fault={fault} /> : null;
}
