import type { FileServices } from '@/types/files.types';

export function createFileServices(): FileServices {
  return {};
}
