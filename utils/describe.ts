import type { TFunction } from 'i18next';
import { daysBetween, fullMonthsBetween } from '@/domain/days';
import type { Bike } from '@/types/bike.types';
import type { Day } from '@/types/common.types';
import type { Problem } from '@/types/rule.types';
import { SERVICE_TYPES, type ServiceItem, type ServiceNames } from '@/types/service.types';

/** Joins the parts that are there with a middle dot. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Honda CB500F · 2019", or an empty text for a bike with a name alone. */
export function describeBike({ make, model, year }: Bike): string {
  return dotted([make, model].filter(Boolean).join(' '), year?.toString());
}

export function describeItem(item: Pick<ServiceItem, 'type' | 'label'>, names: ServiceNames): string {
  return (item.type === 'other' && item.label) || names[item.type];
}

export function inChipOrder(items: readonly ServiceItem[]): ServiceItem[] {
  return [...items].sort((one, other) => SERVICE_TYPES.indexOf(one.type) - SERVICE_TYPES.indexOf(other.type));
}

/** "Oil, Brakes, Fork seals". */
export function describeWork(items: readonly ServiceItem[], names: ServiceNames): string {
  const jobs = inChipOrder(items).map((item) => describeItem(item, names));
  return jobs.join(', ') || names.other;
}

/** "today", "12 days ago", "5 months ago", "3 years ago", or "in 4 days". */
export function describeAge(day: Day, today: Day, t: TFunction): string {
  const days = daysBetween(day, today);
  if (days < 0) return t('age.inDays', { count: -days });
  if (days <= 1) return t(days === 0 ? 'age.today' : 'age.yesterday');
  const months = fullMonthsBetween(day, today);
  if (months < 2) return t('age.days', { count: days });
  return months < 24
    ? t('age.months', { count: months })
    : t('age.years', { count: Math.floor(months / 12) });
}

export function describeProblem({ code, values }: Problem, t: TFunction): string {
  return t(`problem.${code}`, { ...values });
}
