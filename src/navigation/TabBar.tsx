import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Flame from 'lucide-react-native/icons/flame';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Icon} from '../components/ui/Icon';
import {IconButton} from '../components/ui/IconButton';
import {Text} from '../components/ui/Text';
import {Touchable} from '../components/ui/Touchable';
import {useCollapseProgress} from '../context/CollapsingBarsContext';
import {useTheme} from '../context/ThemeContext';
import {MAX_BAR_FONT_SCALE, TAB_BAR_HEIGHT} from '../theme/dimensions';
import type {TabParamList} from './types';

const TABS = {
  Feed: {icon: House, labelKey: 'feed.title'},
  Trending: {icon: Flame, labelKey: 'trending.title'},
  Channels: {icon: MessagesSquare, labelKey: 'channels.title'},
  Marketplace: {icon: Store, labelKey: 'marketplace.title'},
} as const satisfies Record<keyof TabParamList, object>;

/** The tabs on both sides of the compose button. The bar slides away with the scroll. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const collapseProgress = useCollapseProgress();
  const height = TAB_BAR_HEIGHT + insets.bottom;
  const collapseStyle = useAnimatedStyle(() => ({
    transform: [{translateY: collapseProgress.get() * height}],
  }));

  const tabs = state.routes.map((route, index) => {
    const {icon, labelKey} = TABS[route.name as keyof TabParamList];
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'muted';

    function selectTab() {
      navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
      navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        style={tw`min-w-17 flex-1 items-center justify-center gap-0.5`}>
        <Icon icon={icon} size={24} color={color} />
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <Animated.View
      style={[
        tw`absolute inset-x-0 bottom-0 border-t border-border bg-surface`,
        {height, paddingBottom: insets.bottom},
        collapseStyle,
      ]}>
      <View role="tablist" style={tw`content-column flex-1 flex-row px-0.5`}>
        {tabs.slice(0, middleIndex)}
        <View style={tw`flex-1`} />
        {tabs.slice(middleIndex)}
      </View>
      <View style={[tw`absolute justify-center self-center`, {height: TAB_BAR_HEIGHT}]}>
        <IconButton
          icon={Plus}
          variant="accent"
          label={t('composer.title')}
          onPress={() => navigation.navigate('Composer')}
        />
      </View>
    </Animated.View>
  );
}
