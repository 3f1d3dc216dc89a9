import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {CollapsingBarsProvider} from '../context/CollapsingBarsContext';
import {useActivityUpdates} from '../screens/Activity/useActivityUpdates';
import {FeedScreen} from '../screens/Feed/FeedScreen';
import {TrendingScreen} from '../screens/Trending/TrendingScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useActivityUpdates();

  return (
    <CollapsingBarsProvider>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Trending" component={TrendingScreen} />
      </Tab.Navigator>
    </CollapsingBarsProvider>
  );
}
