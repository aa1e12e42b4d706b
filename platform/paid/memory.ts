import type { PaidServices } from '@/types/paid.types';
import type { KeyValueStore } from '@/types/storage.types';
import { createMemoryDrive } from './drive/memory';
import { createMemoryNetwork } from './memoryNetwork';
import { createMemorySecrets } from './memorySecrets';
import { md5 } from './scriptMd5';
import { createStandInBilling } from './standInBilling';

export function createMemoryPaidServices(storage: KeyValueStore): PaidServices {
  return {
    billing: createStandInBilling(storage),
    secrets: createMemorySecrets(),
    drive: createMemoryDrive(),
    driveAccount: { isSetUp: () => true, signIn: async () => true, signOut: async () => undefined },
    network: createMemoryNetwork(),
    md5,
    wantBackgroundSlots: async () => undefined,
  };
}
