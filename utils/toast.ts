import Toast from 'react-native-toast-message';

export interface ToastContent {
  text: string;
  isError?: boolean;
  onUndo?: () => void;
}

export function showToast(content: ToastContent): void {
  const lingers = content.onUndo !== undefined || content.isError;
  Toast.show({ type: 'diary', props: content, visibilityTime: lingers ? 8000 : 3000 });
}

export function hideToast(): void {
  Toast.hide();
}
