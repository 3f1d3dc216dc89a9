import {type ReactNode, useState} from 'react';
import {useWindowDimensions, View, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useCollapseBarsOnScroll, useCollapseProgress} from '../../context/CollapsingBarsContext';
import {useTheme} from '../../context/ThemeContext';
import {HEADER_HEIGHT, MAX_BAR_FONT_SCALE, TAB_BAR_HEIGHT} from '../../theme/dimensions';
import type {TextVariant} from '../../theme/typography';
import {OfflineBanner} from '../states/OfflineBanner';
import {Text} from '../ui/Text';
import {HeaderBar} from './HeaderBar';
import {TabHeaderActions} from './TabHeaderActions';

const MIN_LARGE_TITLE_WIDTH = 370;
const MAX_SHORT_TITLE_LENGTH = 8;

/** Props for the tab's list, which scrolls beneath both bars. */
interface TabScrollProps {
  onScroll: ReturnType<typeof useCollapseBarsOnScroll>;
  contentContainerStyle: ViewStyle;
  progressViewOffset: number;
}

interface TabScreenProps {
  title: string;
  offlineMessage?: string;
  /** Floats below the header and moves with it. */
  overlay?: ReactNode;
  children: (scrollProps: TabScrollProps) => ReactNode;
}

function getTitleVariant(title: string, isNarrow: boolean): TextVariant {
  if (title.length <= MAX_SHORT_TITLE_LENGTH) {
    return isNarrow ? 'profileName' : 'title';
  }
  return isNarrow ? 'name' : 'profileName';
}

/** The frame of a tab: a header that slides away with the scroll. */
export function TabScreen({title, offlineMessage, overlay, children}: TabScreenProps) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH;
  const collapseProgress = useCollapseProgress();
  const onScroll = useCollapseBarsOnScroll();
  const [headerHeight, setHeaderHeight] = useState(HEADER_HEIGHT);
  const collapseStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -collapseProgress.get() * HEADER_HEIGHT}],
  }));

  return (
    <View style={[tw`flex-1 bg-surface`, {paddingTop: insets.top}]}>
      <View style={tw`flex-1 overflow-hidden bg-background`}>
        <Animated.View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          style={[tw`absolute inset-x-0 top-0 z-10`, collapseStyle]}>
          <HeaderBar>
            <Text
              role="heading"
              variant={getTitleVariant(title, isNarrow)}
              adjustsFontSizeToFit
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={tw`ms-3 flex-1`}>
              {title}
            </Text>
            <View style={isNarrow && tw`-mx-2`}>
              <TabHeaderActions />
            </View>
          </HeaderBar>
          <OfflineBanner message={offlineMessage} />
        </Animated.View>
        <View style={tw`content-column flex-1`}>
          {children({
            onScroll,
            contentContainerStyle: {
              paddingTop: headerHeight,
              paddingBottom: TAB_BAR_HEIGHT + insets.bottom,
            },
            progressViewOffset: headerHeight,
          })}
        </View>
        <Animated.View style={[tw`absolute self-center`, {top: headerHeight}, collapseStyle]}>
          {overlay}
        </Animated.View>
      </View>
    </View>
  );
}
