import type { IconName } from '@/types/icon.types';
import type { ServiceType } from '@/types/service.types';

export const SERVICE_ICONS: Record<ServiceType, IconName> = {
  oil: 'oil',
  oilFilter: 'filter-outline',
  brakes: 'disc',
  tyres: 'tire',
  chain: 'link-variant',
  battery: 'car-battery',
  coolant: 'coolant-temperature',
  sparkPlugs: 'flash',
  airFilter: 'air-filter',
  other: 'tools',
};
