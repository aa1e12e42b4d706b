import type { FileServices } from '@/types/files.types';

export function createMemoryFileServices(): FileServices {
  return {};
}
