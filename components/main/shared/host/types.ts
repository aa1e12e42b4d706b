import type { ReactNode, Ref } from 'react';
import type { StyleProp, TextProps, View, ViewProps, ViewStyle } from 'react-native';

// Each lists only what the app uses, so that the browser's twin can be held to all of it.

export interface PlainTextProps extends Pick<
  TextProps,
  | 'id'
  | 'aria-hidden'
  | 'style'
  | 'numberOfLines'
  | 'selectable'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
> {
  role?: 'heading' | 'status';
  'aria-live'?: 'polite';
  children?: ReactNode;
}

export interface PressAreaProps extends Pick<
  ViewProps,
  'testID' | 'role' | 'aria-label' | 'aria-checked' | 'aria-selected' | 'accessibilityHint'
> {
  ref?: Ref<View>;
  disabled?: boolean;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
