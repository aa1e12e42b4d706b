import type { ReactElement } from 'react';

export function BackupScreen(): ReactElement | null {
  return null;
}
