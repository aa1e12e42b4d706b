import type { ReactElement } from 'react';

export function BackupBanner(): ReactElement | null {
  return null;
}
