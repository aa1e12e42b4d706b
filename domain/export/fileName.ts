import { fold } from '../text';

/** `street-triple-history-2026-06-15.pdf`: plain letters and digits, which every mail app and disk accepts. */
export function exportFileName(words: readonly string[], extension: string): string {
  const plain = fold(words.join(' ')).match(/[a-z0-9]+/g) ?? [];
  return `${plain.join('-')}.${extension}`;
}
