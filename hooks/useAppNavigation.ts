import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { BikeTabRoutes, StackRoutes } from '@/types/navigation.types';

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

/** Leaves a form for a tab of its bike, which scrolls to the record `savedId`. */
export function useShowSaved(): (bikeId: string, tab: keyof BikeTabRoutes, savedId?: string) => void {
  const navigation = useAppNavigation();
  return (bikeId, tab, savedId) =>
    navigation.popTo('Bike', {
      bikeId,
      screen: tab,
      params: { saved: savedId ? { id: savedId } : undefined },
    });
}
