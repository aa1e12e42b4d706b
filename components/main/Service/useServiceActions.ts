import { deleteReplacement } from '@/domain/odometer/replacements';
import { deleteService } from '@/domain/service/rules';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChange } from '@/hooks/useChange';
import { useTranslation } from '@/hooks/useTranslation';

export type ServiceActions = Record<'open' | 'edit' | 'editReplacement', (id: string) => void> &
  Record<'remove' | 'removeReplacement', (id: string) => Promise<boolean>>;

/** What can be done to a row of a bike's history. A delete asks nothing, since it offers Undo. */
export function useServiceActions(bikeId: string): ServiceActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const change = useChange();
  return {
    open: (sessionId) => navigation.navigate('ServiceRecord', { bikeId, sessionId }),
    edit: (sessionId) => navigation.navigate('ServiceForm', { bikeId, sessionId }),
    remove: (id) => change(() => deleteService(bikeId, id), { done: t('service.deleted') }),
    editReplacement: (replacementId) => navigation.navigate('Replacement', { bikeId, replacementId }),
    removeReplacement: (id) =>
      change(() => deleteReplacement(bikeId, id), { done: t('odometer.replacementDeleted') }),
  };
}
