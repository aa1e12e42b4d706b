// The forms' rules, filled in as a rider would and with every question answered "save anyway".
import { bikeFormOf, saveBike } from '@/domain/bike/form';
import { findById } from '@/domain/diary';
import { serviceFormOf } from '@/domain/service/form';
import { saveService } from '@/domain/service/rules';
import { TODAY } from './diaries';

export const ANYWAY = ['belowEarlier', 'aboveLater', 'bigJump', 'futureDate', 'duplicate', 'relabelUnit'];

export const enterBike = (id, fields) => (diary, context) => {
  const form = bikeFormOf(diary, findById(diary.bikes, id), context.notation);
  return saveBike(id, { ...form, ...fields }, ANYWAY)(diary, context);
};

export const enterService = (bikeId, id, fields) => (diary, context) => {
  const form = serviceFormOf({ date: TODAY, currency: 'EUR' }, [], context.notation);
  return saveService(bikeId, id, { ...form, types: ['oil'], ...fields }, ANYWAY)(diary, context);
};
