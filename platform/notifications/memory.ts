import type { NotificationServices } from '@/types/notification.types';

export function createMemoryNotificationServices(): NotificationServices {
  return {};
}
