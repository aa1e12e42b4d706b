import type { ReactElement } from 'react';

export function FuelFormScreen(): ReactElement | null {
  return null;
}
