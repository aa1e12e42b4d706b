import { Decimal } from 'decimal.js';
import type { Tenths } from '@/types/common.types';
import type { Money, ServiceEntry } from '@/types/service.types';
import { yearOf } from '../days';
import { groupBy } from '../diary';
import { totalsByCurrency } from '../money';

export interface CostSummary {
  totals: Money[];
  /** From the first service to the current odometer. */
  distance: Tenths;
  /** Per 1,000 of the bike's unit; empty while the bike has covered no distance. */
  perThousand: Money[];
  years: { year: string; count: number; totals: Money[] }[];
  withoutCost: number;
}

export function costOf(services: readonly ServiceEntry[]): Money[] {
  return totalsByCurrency(services.map(({ session }) => session));
}

export function summariseCosts(services: readonly ServiceEntry[], currentTotal: Tenths): CostSummary {
  const years = [...groupBy(services, ({ date }) => yearOf(date))].map(([year, entries]) => ({
    year,
    count: entries.length,
    totals: costOf(entries),
  }));
  const totals = costOf(services);
  const distance = currentTotal - services.reduce((low, { total }) => Math.min(low, total), currentTotal);
  const perThousand = (distance > 0 ? totals : []).map(({ amount, currency }) => ({
    currency,
    amount: new Decimal(amount).times(10_000).dividedBy(distance).toFixed(2),
  }));
  const withoutCost = services.filter(({ session }) => session.cost === undefined).length;
  return { totals, distance, perThousand, years, withoutCost };
}
