import { archiveBike, countRecordsOf, deleteBike, unarchiveBike } from '@/domain/bike/garage';
import { hasRoomForBike } from '@/domain/tier';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChange } from '@/hooks/useChange';
import { useDialog } from '@/hooks/useDialog';
import { useDiary } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { Bike } from '@/types/bike.types';

type BikeActions = Record<'archive' | 'unarchive' | 'remove', (bike: Bike) => Promise<void>>;

export function useBikeActions(): BikeActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const diary = useDiary();
  const change = useChange();
  const showDialog = useDialog();

  return {
    archive: async ({ id, name }) => {
      if (await change(() => archiveBike(id), { done: t('bike.archived', { name }) })) navigation.popToTop();
    },
    unarchive: async ({ id, name }) => {
      if (hasRoomForBike(diary))
        await change(() => unarchiveBike(id), { done: t('bike.unarchived', { name }) });
      else navigation.navigate('Upgrade');
    },
    remove: async ({ id, name }) => {
      const count = countRecordsOf(diary, id);
      const isSure = await showDialog({
        title: t('bike.deleteTitle', { name }),
        message: count > 0 ? t('bike.deleteMessage', { count }) : t('bike.deleteEmpty'),
        choices: [{ value: true, label: t('common.delete'), look: 'danger' }],
      });
      if (isSure) await change(() => deleteBike(id), { done: t('bike.deleted', { name }) });
    },
  };
}
