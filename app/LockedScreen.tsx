import type { ReactElement } from 'react';
import { ActionButton } from '@/components/main/shared';
import { useDialog } from '@/hooks/useDialog';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import { comeToFront, startFresh } from '@/store/lifecycle';
import type { LockReason } from '@/types/storage.types';
import { showToast } from '@/utils/toast';
import { TroubleScreen } from './TroubleScreen';

interface LockedScreenProps {
  reason: LockReason;
  /** Says whether the new, empty diary should open on the Backup screen. */
  onWantsRestore: (wantsRestore: boolean) => void;
}

/** Shown in place of a diary that cannot be opened, which must never look like an empty garage. */
export function LockedScreen({ reason, onWantsRestore }: LockedScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();

  const setAside = async (action: 'restore' | 'fresh'): Promise<void> => {
    const isSure = await showDialog({
      title: t(`locked.${action}`),
      message: t('locked.setAside'),
      choices: [{ value: true, label: t('locked.confirm'), look: 'danger' }],
    });
    if (!isSure) return;
    onWantsRestore(action === 'restore');
    await dispatch(startFresh()).catch(() => showToast({ text: t('notSaved.writeFailed'), isError: true }));
  };

  return (
    <TroubleScreen title={t(`locked.${reason}.title`)} text={t(`locked.${reason}.text`)}>
      <ActionButton label={t('common.retry')} onPress={() => dispatch(comeToFront())} />
      <ActionButton look="outlined" label={t('locked.restore')} onPress={() => setAside('restore')} />
      <ActionButton look="plain" label={t('locked.fresh')} onPress={() => setAside('fresh')} />
    </TroubleScreen>
  );
}
