import type { Diary } from '@/types/diary.types';
import type { Confirmed, Rule } from '@/types/rule.types';
import {
  SERVICE_TYPES,
  type ServiceForm,
  type ServiceItem,
  type ServiceSession,
  type ServiceType,
} from '@/types/service.types';
import { dropRows, findById, putRow, rowsOfBike, withBike } from '../diary';
import { toTenths } from '../distance';
import { optional, problem, readFields, readLine, readNotes } from '../fields';
import { readNumber } from '../numbers';
import { admitReading, readingFields } from '../odometer/entry';
import { odoQuestions } from '../odometer/questions';
import { odoRecordsOf } from '../odometer/totals';
import { accept, ask, onActiveBike, refuse } from '../outcomes';
import { releaseLinkedReminders, resetLinkedReminders } from '../reminder/linked';
import { detailFieldOf, mapDetailFields, typesAddedTo } from './form';
import { itemsOf } from './history';

function findSession(diary: Diary, bikeId: string, id?: string): ServiceSession | undefined {
  return findById(rowsOfBike(diary.serviceSessions, bikeId), id);
}

function hasTwin(diary: Diary, session: ServiceSession, types: readonly ServiceType[]): boolean {
  return rowsOfBike(diary.serviceSessions, session.bikeId).some((other) => {
    if (other.date !== session.date || toTenths(other.odo) !== toTenths(session.odo)) return false;
    const otherTypes = new Set(itemsOf(diary, other.id).map(({ type }) => type));
    return otherTypes.size === types.length && types.every((type) => otherTypes.has(type));
  });
}

/** Puts a session's items where its old ones stood, so that storage rewrites one part only. */
function putItems(all: readonly ServiceItem[], sessionId: string, items: ServiceItem[]): ServiceItem[] {
  const first = all.findIndex((item) => item.sessionId === sessionId);
  const next = all.filter((item) => item.sessionId !== sessionId);
  next.splice(first < 0 ? next.length : first, 0, ...items);
  return next;
}

/** Logs a service, or edits the service `id`. */
export function saveService(
  bikeId: string,
  id: string | undefined,
  form: ServiceForm,
  confirmed: Confirmed,
): Rule {
  return onActiveBike(bikeId, (bike, diary, context) => {
    const existing = findSession(diary, bikeId, id);
    if (id && !existing) return refuse('missing');

    const types = SERVICE_TYPES.filter((type) => form.types.includes(type));
    const readIfChosen = (type: ServiceType, text: string) =>
      optional(readLine(types.includes(type) ? text : ''));
    const read = readFields({
      types: types.length > 0 ? { value: types } : problem('noServiceType'),
      otherLabel: readIfChosen('other', form.otherLabel),
      ...readingFields(form, context),
      cost: optional(readNumber(form.cost, 'cost', context.notation)),
      ...mapDetailFields((type) => readIfChosen(type, form[detailFieldOf(type)])),
      workshop: optional(readLine(form.workshop)),
      notes: optional(readNotes(form.notes)),
    });
    if (read.kind === 'invalid') return read;

    const { date, odo, cost, workshop, notes, otherLabel } = read.values;
    const admitted = admitReading(
      diary,
      bike,
      { reading: { date, odo }, form, existing, confirmed },
      context,
    );
    if (admitted.kind !== 'admitted') return admitted;

    const session: ServiceSession = {
      id: existing?.id ?? context.newId(),
      bikeId,
      date,
      odo,
      cost,
      currency: form.currency,
      workshop,
      notes,
      createdAt: existing?.createdAt ?? context.now,
      updatedAt: context.now,
    };
    const question = ask(
      [!existing && hasTwin(diary, session, types) && { kind: 'duplicate', date }],
      confirmed,
    );
    if (question) return question;

    const oldItems = existing ? itemsOf(diary, existing.id) : [];
    const items = types.map((type) => ({
      id: oldItems.find((item) => item.type === type)?.id ?? context.newId(),
      sessionId: session.id,
      type,
      label: type === 'other' ? otherLabel : undefined,
      detail: read.values[detailFieldOf(type)],
    }));
    const next: Diary = {
      ...withBike(diary, admitted.bike),
      serviceSessions: putRow(diary.serviceSessions, session),
      serviceItems: putItems(diary.serviceItems, session.id, items),
    };
    const saved = {
      session,
      addedTypes: typesAddedTo(oldItems, types),
      keptReminderIds: form.keptReminderIds,
    };
    return accept(resetLinkedReminders(next, saved, context), session.id);
  });
}

export function deleteService(bikeId: string, id: string): Rule {
  return onActiveBike(bikeId, (_bike, diary) => {
    const session = findSession(diary, bikeId, id);
    if (!session) return refuse('missing');
    const next: Diary = {
      ...diary,
      serviceSessions: dropRows(diary.serviceSessions, (row) => row === session),
      serviceItems: dropRows(diary.serviceItems, ({ sessionId }) => sessionId === id),
    };
    return accept(releaseLinkedReminders(next, session));
  });
}

/** Moves a service that was logged on the wrong bike. Its digits stay as typed. */
export function moveService(bikeId: string, id: string, targetId: string, confirmed: Confirmed): Rule {
  return onActiveBike(bikeId, (source, diary, context) =>
    onActiveBike(targetId, (target) => {
      const session = findSession(diary, bikeId, id);
      if (!session) return refuse('missing');
      if (target === source) return accept(diary, id);
      const [from, to] = [source.odoUnit, target.odoUnit];
      const questions = odoQuestions(target, odoRecordsOf(diary, target), session);
      const question = ask([from !== to && { kind: 'relabelUnit', from, to }, ...questions], confirmed);
      if (question) return question;

      const moved = { ...session, bikeId: targetId, updatedAt: context.now };
      const next: Diary = { ...diary, serviceSessions: putRow(diary.serviceSessions, moved) };
      return accept(releaseLinkedReminders(next, session), id);
    })(diary, context),
  );
}
