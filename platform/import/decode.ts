import { TextDecoder, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** A file's text: UTF-8, else UTF-16 by its byte order mark, else Windows-1252, which Excel saves unmarked. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}
