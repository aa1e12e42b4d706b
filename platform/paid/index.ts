import type { PaidServices } from '@/types/paid.types';

export function createPaidServices(): PaidServices {
  return {};
}
