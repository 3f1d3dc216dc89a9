import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ReportSheetHost} from '../components/moderation/ReportSheetHost';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {useSessionStore} from '../stores/sessionStore';
import {createSignedInLinking, signedOutLinking} from './linking';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function RootNavigator() {
  const {t} = useTranslation();
  const {colors, isDark, isRtl} = useTheme();
  const isSignedIn = useSessionStore(state => state.session !== null);
  const {localNotifications, deleteExportedFiles} = useServices();
  const [signedInLinking] = useState(() => createSignedInLinking(localNotifications));
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (!isSignedIn) {
      deleteExportedFiles?.();
    }
  }, [isSignedIn, deleteExportedFiles]);

  return (
    <NavigationContainer
      direction={isRtl ? 'rtl' : 'ltr'}
      linking={isSignedIn ? signedInLinking : signedOutLinking}
      documentTitle={{formatter: () => t('common.appName')}}
      theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.background}}}>
      {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
      {isSignedIn && <ReportSheetHost />}
    </NavigationContainer>
  );
}
