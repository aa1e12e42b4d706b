import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** A picked file's bytes, or nothing if it is too large to read. */
export async function bytesWithin(
  { uri }: DocumentPickerAsset,
  maxBytes: number,
): Promise<Uint8Array | undefined> {
  // The picker hands over a copy in the app's cache, which should not outlive the import.
  const copy = new File(uri);
  try {
    return copy.size > maxBytes ? undefined : await copy.bytes();
  } finally {
    if (copy.exists) copy.delete();
  }
}
