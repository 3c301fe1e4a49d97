import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RootRoutes } from './routes.ts';

export const RootStack = createNativeStackNavigator<RootRoutes>();

export type ScreenProps<RouteName extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  RouteName
>;

export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
