import currencyOfCountry from 'country-to-currency';
import type { PhoneLocale } from '@/types/settings.types';

/** Without a currency of the phone's own, that of the first language's region stands in. */
export function localeOf(tags: readonly string[], currency?: string | null): PhoneLocale {
  const region = /-([A-Z]{2})\b/.exec(tags[0] ?? '')?.[1] as keyof typeof currencyOfCountry;
  return {
    // What follows the region could name a calendar or digits that the forms do not read.
    tags: tags.map((tag) => tag.replace(/(-u-|@).*/, '')),
    currency: currency ?? currencyOfCountry[region] ?? 'EUR',
  };
}
