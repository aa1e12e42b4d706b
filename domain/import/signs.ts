import currencyOfCountry from 'country-to-currency';
import type { OdoUnit } from '@/types/bike.types';
import { fold } from '../text';

// "Mileage" and "cuentakilómetros" are said of either unit.
const MILES = /^(mi|mls|miles?|meilen(stand)?|millas?|milles?)\.?$/;
const KILOMETRES = /^(kms?|kmstand|kilomet(ers?|res?|ros?|erstand|raje|rage))\.?$/;

export function unitOf(sign: string): OdoUnit | undefined {
  const word = fold(sign);
  return MILES.test(word) ? 'mi' : KILOMETRES.test(word) ? 'km' : undefined;
}

/** The unit in a header. The last one named counts, as in "Kilometerstand (mi)". */
export function unitInHeader(header: string): OdoUnit | undefined {
  return fold(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .split(/[^a-z]+/)
    .map(unitOf)
    .filter(Boolean)
    .at(-1);
}

const CODES = new Set<string>([...Object.values(currencyOfCountry), 'DEM', 'FRF', 'ESP', 'ITL', 'ATS']);

/** Where several currencies share a sign, the first is the usual one. */
const SIGNS = new Map(
  Object.entries({
    '€ euro euros': 'EUR',
    '£ pound pounds pfund libras livres': 'GBP',
    '$ dollar dollars dolares': 'USD CAD AUD NZD MXN ARS CLP COP UYU SGD HKD',
    us$: 'USD',
    'a$ au$': 'AUD',
    'c$ ca$': 'CAD',
    nz$: 'NZD',
    r$: 'BRL',
    'fr sfr franken': 'CHF',
    kr: 'SEK NOK DKK ISK',
    '¥': 'JPY CNY',
    '₹': 'INR',
    zł: 'PLN',
    kc: 'CZK',
    dm: 'DEM',
  }).flatMap(([signs, codes]) => signs.split(' ').map((sign) => [sign, codes.split(' ')] as const)),
);

/** The currency of a sign, a name or a code. A shared sign such as `$` means `likely` if it can. */
export function currencyOf(sign: string, likely: string): string | undefined {
  const code = sign.toUpperCase();
  if (CODES.has(code)) return code;
  const codes = SIGNS.get(fold(sign).replace(/\.$/, ''));
  return codes?.includes(likely) ? likely : codes?.[0];
}

/** The currency in a header such as "Kosten (€)" or "cost_usd". */
export function currencyInHeader(header: string, likely: string): string | undefined {
  return header
    .replace(/[€£]/g, ' $& ')
    .split(/[\s()[\]_/,:-]+/)
    .filter((word) => !/^(all|top|try|pen|cup)$/i.test(word))
    .map((word) => currencyOf(word, likely))
    .find(Boolean);
}
