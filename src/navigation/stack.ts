import {createStackNavigator, type StackNavigationOptions} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';

import type {RootStackParamList} from './types';

export const Stack = createStackNavigator<RootStackParamList>();

export function useStackScreenOptions(
  animation: StackNavigationOptions['animation'],
): StackNavigationOptions {
  return {
    headerShown: false,
    cardStyle: {flex: 1},
    animation: useReducedMotion() ? 'none' : animation,
  };
}
