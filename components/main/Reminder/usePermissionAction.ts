import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import { askToNotify, openNotificationSettings } from '@/store/notifications/permission';

/** The step that would let notifications through, if there is one. */
export function usePermissionAction(): { label: string; onPress: () => unknown } | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.notifications.permission);
  if (permission === 'undetermined')
    return { label: t('notification.allow'), onPress: () => dispatch(askToNotify()) };
  if (permission !== 'denied') return undefined;
  return { label: t('notification.openSettings'), onPress: () => dispatch(openNotificationSettings()) };
}
