import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';

export const TranslationContext = createContext<{ t: TFunction } | undefined>(undefined);

/** The app's one translator. react-i18next's own hook copies the whole i18next instance for each component. */
export function useTranslation(): { t: TFunction } {
  const translation = useContext(TranslationContext);
  if (!translation) throw new Error('Text needs a TranslationContext above it.');
  return translation;
}
