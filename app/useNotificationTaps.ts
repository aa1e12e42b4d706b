import type { Services } from '@/types/services.types';

export function useNotificationTaps(_services: Services): void {}
