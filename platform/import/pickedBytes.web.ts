import type { DocumentPickerAsset } from 'expo-document-picker';

export async function bytesWithin(
  { file, uri }: DocumentPickerAsset,
  maxBytes: number,
): Promise<Uint8Array | undefined> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The picker gave no file.');
  return file.size > maxBytes ? undefined : new Uint8Array(await file.arrayBuffer());
}
