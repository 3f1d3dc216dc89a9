import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import type {TabParamList} from '../navigation/types';

/** Calls `onPress` when the member taps the tab that is already showing. */
export function useActiveTabPress(onPress: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) {
      onPress();
    }
  });

  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);
}
