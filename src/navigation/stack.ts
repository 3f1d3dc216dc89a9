import {createStackNavigator, type StackNavigationOptions} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';
import {screensEnabled} from 'react-native-screens';

import type {RootStackParamList} from './types';

export const Stack = createStackNavigator<RootStackParamList>();

export function useStackScreenOptions(
  animation?: StackNavigationOptions['animation'],
): StackNavigationOptions {
  return {
    headerShown: false,
    cardStyle: {flex: 1, overflow: 'hidden'},
    // Without native screens, a detached screen has no size, and its list loses the scroll position.
    detachPreviousScreen: screensEnabled(),
    animation: useReducedMotion() ? 'none' : animation,
  };
}
