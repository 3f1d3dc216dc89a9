import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../context/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '../../theme/dimensions';
import {OfflineBanner} from '../states/OfflineBanner';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {BottomBar} from './BottomBar';
import {HeaderBar} from './HeaderBar';

interface ScreenProps extends PropsWithChildren {
  title?: string;
  /** Replaces the centered title, and fills the space between the header's buttons. */
  headerContent?: ReactNode;
  /** Replaces the back button. */
  headerStart?: ReactNode;
  headerEnd?: ReactNode;
  /** Replaces the header's bar with round buttons above the content. */
  isHeaderFloating?: boolean;
  bottomBar?: ReactNode;
  /** Says what is unavailable while offline. */
  offlineMessage?: string;
}

/** The frame of a stack screen: safe areas, header, offline banner and bottom bar. */
export function Screen({
  title,
  headerContent,
  headerStart,
  headerEnd,
  isHeaderFloating = false,
  bottomBar,
  offlineMessage,
  children,
}: ScreenProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sideClasses = headerContent ? 'min-w-11' : 'min-w-11 grow basis-0';

  return (
    <View style={tw`flex-1 bg-background`}>
      <View style={[tw`bg-surface`, {height: insets.top}]} />
      {!isHeaderFloating && (
        <HeaderBar>
          <View style={tw`flex-row ${sideClasses}`}>
            {headerStart ?? (
              <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
            )}
          </View>
          {headerContent}
          {title !== undefined && (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={tw`shrink`}>
              {title}
            </Text>
          )}
          <View style={tw`flex-row justify-end ${sideClasses}`}>{headerEnd}</View>
        </HeaderBar>
      )}
      <OfflineBanner message={offlineMessage} />
      <View style={tw`content-column flex-1`}>
        {children}
        {isHeaderFloating && (
          <>
            <IconButton
              icon={ChevronLeft}
              variant="filled"
              label={t('common.back')}
              onPress={navigation.goBack}
              style={tw`absolute start-3 top-1.5`}
            />
            <View style={tw`absolute end-3 top-1.5 flex-row`}>{headerEnd}</View>
          </>
        )}
      </View>
      {bottomBar ? <BottomBar>{bottomBar}</BottomBar> : <View style={{height: insets.bottom}} />}
    </View>
  );
}
