import type { PaidServices } from '@/types/paid.types';
import type { KeyValueStore } from '@/types/storage.types';
import { createMemorySecrets } from './memorySecrets';
import { createStandInBilling } from './standInBilling';

export function createMemoryPaidServices(storage: KeyValueStore): PaidServices {
  return { billing: createStandInBilling(storage), secrets: createMemorySecrets() };
}
