import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {CollapsingBarsProvider} from '../context/CollapsingBarsContext';
import {ChannelsScreen} from '../screens/Channels/ChannelsScreen';
import {FeedScreen} from '../screens/Feed/FeedScreen';
import {MarketplaceScreen} from '../screens/Marketplace/MarketplaceScreen';
import {TrendingScreen} from '../screens/Trending/TrendingScreen';
import {useUnfinishedPurchases} from '../screens/Wallet/purchases';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';
import {useRealtimeUpdates} from './useRealtimeUpdates';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useRealtimeUpdates();
  useUnfinishedPurchases();

  return (
    <CollapsingBarsProvider>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Trending" component={TrendingScreen} />
        <Tab.Screen name="Channels" component={ChannelsScreen} />
        <Tab.Screen name="Marketplace" component={MarketplaceScreen} />
      </Tab.Navigator>
    </CollapsingBarsProvider>
  );
}
