import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PaidServices } from '@/types/paid.types';
import { createBilling } from './billing';
import { secrets } from './secrets';

export function createPaidServices(): PaidServices {
  return { billing: createBilling(AsyncStorage), secrets };
}
