import type { ReactElement } from 'react';

export function ReminderDoneScreen(): ReactElement | null {
  return null;
}
