import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PaidServices } from '@/types/paid.types';
import { wantBackgroundSlots } from './backgroundSlots';
import { createBilling } from './billing';
import { createDriveServices } from './drive';
import { readDriveSettings } from './drive/settings';
import { md5 } from './md5';
import { createNetwork } from './network';
import { secrets } from './secrets';

export function createPaidServices(): PaidServices {
  return {
    billing: createBilling(AsyncStorage),
    secrets,
    ...createDriveServices(readDriveSettings, secrets),
    network: createNetwork(),
    // Wrapped, so that the hash library loads with its first use.
    md5: (text) => md5(text),
    wantBackgroundSlots,
  };
}
