import type { TFunction } from 'i18next';
import type { Question } from '@/types/rule.types';
import type { Formats } from './formats';

export function describeQuestion(
  question: Question,
  t: TFunction,
  formats: Formats,
): { title: string; message: string } {
  const title = t(`question.${question.kind}.title`);
  if (question.kind === 'relabelUnit') {
    return { title, message: t('question.relabelUnit.message', { from: question.from, to: question.to }) };
  }
  if (!('conflict' in question)) {
    return { title, message: t(`question.${question.kind}.message`, { date: formats.date(question.date) }) };
  }
  const { kind, odo, unit, conflict } = question;
  const record = t(`question.record.${conflict.source}`, {
    date: formats.date(conflict.date),
    odo: formats.distance(conflict.odo, unit),
  });
  const message = t(`question.${kind}.message`, { odo: formats.distance(odo, unit), record });
  return {
    title,
    message: question.replacesConflict ? `${message} ${t('question.replacesReading')}` : message,
  };
}
