import type { ReactElement } from 'react';

export function ReminderFormScreen(): ReactElement | null {
  return null;
}
