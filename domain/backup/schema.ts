import * as v from 'valibot';
import { BIKE_COLOURS, INSPECTION_COUNTRIES, ODO_UNITS } from '@/types/bike.types';
import { FUEL_UNITS } from '@/types/fuel.types';
import { SERVICE_TYPES } from '@/types/service.types';
import { LANGUAGE_CHOICES } from '@/types/settings.types';
import { reminderSchema } from '../reminder/schema';
import { currency, day, decimal, id, line, maybe, notes, reading, timestamp, year } from './values';

const stamps = { createdAt: timestamp, updatedAt: timestamp };
const odo = decimal('odometer');
const logged = {
  id,
  bikeId: id,
  date: day,
  odo,
  cost: maybe(decimal('cost')),
  currency,
  notes: maybe(notes),
};

const replacement = v.object({
  id,
  date: day,
  oldOdo: odo,
  newOdo: odo,
  sameDayOdo: maybe(odo),
  createdAt: timestamp,
});

const bike = v.object({
  id,
  name: v.pipe(line, v.nonEmpty()),
  make: maybe(line),
  model: maybe(line),
  year: maybe(year),
  firstRegistration: maybe(day),
  inspectionCountry: v.picklist(INSPECTION_COUNTRIES),
  odoUnit: v.picklist(ODO_UNITS),
  currentOdo: odo,
  reading: v.nullish(reading),
  replacements: maybe(v.array(replacement)),
  colour: maybe(v.picklist(BIKE_COLOURS)),
  plate: maybe(line),
  vin: maybe(line),
  pinnedNotes: maybe(notes),
  archivedAt: maybe(timestamp),
  ...stamps,
});

/** A backup's arrays in the current format. Unknown fields are left behind, and with them any tier or token. */
export const documentsSchema = v.object({
  bikes: v.array(bike),
  serviceSessions: v.array(v.object({ ...logged, workshop: maybe(line), ...stamps })),
  serviceItems: v.array(
    v.object({ id, sessionId: id, type: v.picklist(SERVICE_TYPES), label: maybe(line), detail: maybe(line) }),
  ),
  fuelEntries: v.array(
    v.object({
      ...logged,
      litres: decimal('litres'),
      fullTank: v.boolean(),
      missedPrevious: maybe(v.boolean()),
      createdAt: maybe(timestamp),
    }),
  ),
  reminders: v.array(reminderSchema),
  settings: v.array(
    v.object({
      language: maybe(v.picklist(LANGUAGE_CHOICES)),
      currency: maybe(currency),
      fuelUnit: maybe(v.picklist(FUEL_UNITS)),
    }),
  ),
});
