import type { PhoneLocale } from '@/types/settings.types';
import { localeOf } from './localeOf';

/** Read directly: expo-localization first builds formatters for every language, a tenth of the start time. */
export function phoneLocale(): PhoneLocale {
  return localeOf(navigator.languages);
}
