import type { ReactElement } from 'react';

export function UpgradeScreen(): ReactElement | null {
  return null;
}
