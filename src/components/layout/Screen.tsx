import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../context/ThemeContext';
import {OfflineBanner} from '../states/OfflineBanner';
import {IconButton} from '../ui/IconButton';
import {BottomBar} from './BottomBar';
import {FloatingHeader} from './FloatingHeader';
import {HeaderBar, HeaderTitle} from './HeaderBar';

interface ScreenProps extends PropsWithChildren {
  title?: string;
  /** Replaces the centered title, and fills the space between the header's buttons. */
  headerContent?: ReactNode;
  /** Replaces the back button. */
  headerStart?: ReactNode;
  headerEnd?: ReactNode;
  /** Lays the header over the content. Until it has a `title`, only its round buttons show. */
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
  const sideClasses = headerContent ? 'min-w-11' : `min-w-11 grow ${headerStart ? '' : 'basis-0'}`;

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
          {title !== undefined && <HeaderTitle title={title} />}
          <View style={tw`flex-row justify-end ${sideClasses}`}>{headerEnd}</View>
        </HeaderBar>
      )}
      <OfflineBanner message={offlineMessage} />
      <View style={tw`content-column flex-1`}>
        {children}
        {isHeaderFloating && <FloatingHeader title={title}>{headerEnd}</FloatingHeader>}
      </View>
      {bottomBar ? <BottomBar>{bottomBar}</BottomBar> : <View style={{height: insets.bottom}} />}
    </View>
  );
}
