import type { ImportServices, PickedFile } from '@/types/import.types';

/** A picker that hands over `files` one by one, and is then closed without a choice. */
export function createMemoryImportServices(files: Required<PickedFile>[] = []): ImportServices {
  return {
    async pickTextFile(maxBytes) {
      const file = files.shift();
      return file && new TextEncoder().encode(file.text).length > maxBytes ? { name: file.name } : file;
    },
  };
}
