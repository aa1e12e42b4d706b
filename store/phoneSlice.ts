import { createAction, type Reducer } from '@reduxjs/toolkit';
import { dayOf } from '@/domain/days';
import type { Day } from '@/types/common.types';
import type { Services } from '@/types/services.types';
import type { PhoneLocale } from '@/types/settings.types';

export interface PhoneState {
  today: Day;
  locale: PhoneLocale;
}

/** The day or the phone's language has changed. */
export const phoneChanged = createAction<PhoneState>('phone/changed');

/** The app has come to the front, at start or later, and holds the stored diary. */
export const appShown = createAction('phone/appShown');

export function readPhone(services: Services): PhoneState {
  return { today: dayOf(services.now()), locale: services.phoneLocale() };
}

export function phoneReducer(initial: PhoneState): Reducer<PhoneState> {
  return (state = initial, action) => (phoneChanged.match(action) ? action.payload : state);
}
