import type { ReactElement } from 'react';

export function NotificationStatus(): ReactElement | null {
  return null;
}
