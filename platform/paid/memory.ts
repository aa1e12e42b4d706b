import type { PaidServices } from '@/types/paid.types';
import type { KeyValueStore } from '@/types/storage.types';

export function createMemoryPaidServices(_storage: KeyValueStore): PaidServices {
  return {};
}
