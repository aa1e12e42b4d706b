import currencyOfCountry from 'country-to-currency';
import { getLocales } from 'expo-localization';
import type { PhoneLocale } from '@/types/settings.types';

export function phoneLocale(): PhoneLocale {
  const locales = getLocales();
  const [{ currencyCode, regionCode }] = locales;
  return {
    // A tag's extensions could name a calendar or digits that the forms do not read.
    tags: locales.map(({ languageTag }) => languageTag.replace(/-u-.*/, '')),
    // A browser gives a region at most.
    currency: currencyCode ?? currencyOfCountry[regionCode as keyof typeof currencyOfCountry] ?? 'EUR',
  };
}
