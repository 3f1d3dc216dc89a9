import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {CollapsingBarsProvider} from '../context/CollapsingBarsContext';
import {FeedScreen} from '../screens/Feed/FeedScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <CollapsingBarsProvider>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tab.Screen name="Feed" component={FeedScreen} />
      </Tab.Navigator>
    </CollapsingBarsProvider>
  );
}
