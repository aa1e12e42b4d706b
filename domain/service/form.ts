import type { Notation } from '@/types/common.types';
import {
  SERVICE_TYPES,
  type DetailField,
  type ServiceForm,
  type ServiceItem,
  type ServiceSession,
  type ServiceType,
} from '@/types/service.types';
import { numberForInput } from '../numbers';
import { readingFormOf } from '../odometer/entry';

export function detailFieldOf(type: ServiceType): DetailField {
  return `${type}Detail`;
}

/** One value for each type's detail field. */
export function mapDetailFields<Value>(valueOf: (type: ServiceType) => Value): Record<DetailField, Value> {
  const fields = SERVICE_TYPES.map((type) => [detailFieldOf(type), valueOf(type)]);
  return Object.fromEntries(fields) as Record<DetailField, Value>;
}

export function typesAddedTo(items: readonly ServiceItem[], types: readonly ServiceType[]): ServiceType[] {
  return types.filter((type) => !items.some((item) => item.type === type));
}

/** A restored service may hold a type twice; joining the texts keeps both. */
export function textOfType(
  items: readonly ServiceItem[],
  type: ServiceType,
  field: 'label' | 'detail',
): string {
  return items.flatMap((item) => (item.type === type && item[field]) || []).join(', ');
}

/** The form for a stored service, or for a new one of which only a part is known. */
export function serviceFormOf(
  session: Pick<ServiceSession, 'date' | 'currency'> & Partial<ServiceSession>,
  items: readonly ServiceItem[],
  notation: Notation,
): ServiceForm {
  return {
    ...readingFormOf(session, notation),
    ...mapDetailFields((type) => textOfType(items, type, 'detail')),
    types: SERVICE_TYPES.filter((type) => items.some((item) => item.type === type)),
    otherLabel: textOfType(items, 'other', 'label'),
    cost: numberForInput(session.cost, notation),
    currency: session.currency,
    workshop: session.workshop ?? '',
    notes: session.notes ?? '',
    keptReminderIds: [],
  };
}
