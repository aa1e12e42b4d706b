import type { NotificationServices } from '@/types/notification.types';

export function createNotificationServices(): NotificationServices {
  return {};
}
