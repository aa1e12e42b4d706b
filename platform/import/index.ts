import { getDocumentAsync } from 'expo-document-picker';
import type { ImportServices } from '@/types/import.types';
import { decodeText } from './decode';
import { bytesWithin } from './pickedBytes';

export function createImportServices(): ImportServices {
  return {
    async pickTextFile(maxBytes) {
      // Any type, since phones disagree on that of a CSV file. With `base64` a browser reads the file at once.
      const { assets } = await getDocumentAsync({ type: '*/*', base64: false, copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return undefined;
      const bytes = await bytesWithin(asset, maxBytes);
      return { name: asset.name, text: bytes && decodeText(bytes) };
    },
  };
}
