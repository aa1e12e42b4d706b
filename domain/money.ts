import { Decimal } from 'decimal.js';
import type { DecimalText } from '@/types/common.types';
import type { Money } from '@/types/service.types';

/** Exact totals, one for each currency that has a known cost. Currencies are never converted. */
export function totalsByCurrency(rows: readonly { cost?: DecimalText; currency: string }[]): Money[] {
  const sums = new Map<string, Decimal>();
  for (const { cost, currency } of rows) {
    if (cost !== undefined) sums.set(currency, sums.get(currency)?.plus(cost) ?? new Decimal(cost));
  }
  return [...sums]
    .map(([currency, sum]) => ({ currency, amount: sum.toFixed(2) }))
    .sort((one, other) => (one.currency < other.currency ? -1 : 1));
}
