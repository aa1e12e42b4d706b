import type { ReactElement } from 'react';
import type { BikeTabProps } from '@/types/navigation.types';

export function FuelTab(_props: BikeTabProps): ReactElement | null {
  return null;
}
