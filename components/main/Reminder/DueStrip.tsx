import type { ReactElement } from 'react';
import type { Bike } from '@/types/bike.types';

export function DueStrip(_props: { bike: Bike }): ReactElement | null {
  return null;
}
