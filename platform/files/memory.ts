import type { FileServices, FileSharing } from '@/types/files.types';

export interface MemoryFileServices extends FileServices {
  /** `shared` lists what was handed over, oldest first. A PDF is kept as its HTML. */
  files: FileSharing & { shared: { fileName: string; text: string }[] };
}

export function createMemoryFileServices(): MemoryFileServices {
  const shared: MemoryFileServices['files']['shared'] = [];
  const keep = async (fileName: string, text: string): Promise<void> => void shared.push({ fileName, text });
  return { files: { shared, shareCsv: keep, sharePdf: keep } };
}
