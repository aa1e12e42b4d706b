import { getLocales } from 'expo-localization';
import type { PhoneLocale } from '@/types/settings.types';
import { localeOf } from './localeOf';

export function phoneLocale(): PhoneLocale {
  const locales = getLocales();
  return localeOf(
    locales.map(({ languageTag }) => languageTag),
    locales[0].currencyCode,
  );
}
