import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Closes the screen, once it is in front, when what it shows has been deleted, moved or undone. */
export function useLeaveWhen(isGone: boolean): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isGone && isFocused) navigation.goBack();
  }, [isGone, isFocused, navigation]);
}
