import type { ImportServices } from '@/types/import.types';

export function createMemoryImportServices(): ImportServices {
  return {};
}
