import type { ImportServices } from '@/types/import.types';

export function createImportServices(): ImportServices {
  return {};
}
