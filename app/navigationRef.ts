import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from '@/types/navigation.types';

/** Navigation from outside a screen, as on a notification's tap. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
