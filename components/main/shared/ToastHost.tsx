import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { HEADER_HEIGHT } from '@/utils/metrics';
import type { ToastContent } from '@/utils/toast';
import { ToastBar } from './ToastBar';

const config: ToastConfig = {
  diary: ({ isVisible, props }) => isVisible && <ToastBar {...(props as ToastContent)} />,
};

/** Toasts sit beneath the header, where Undo cannot be hit in place of Back or "Add bike". */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} type="diary" topOffset={top + HEADER_HEIGHT + 4} swipeable={false} />;
}
