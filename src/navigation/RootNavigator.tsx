import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {revokeEndedSessions} from '../api/signOut';
import {ReportSheetHost} from '../components/moderation/ReportSheetHost';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {useIsOnline} from '../hooks/useIsOnline';
import {useSessionStore} from '../stores/sessionStore';
import {createSignedInLinking, signedOutLinking} from './linking';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function RootNavigator() {
  const {t} = useTranslation();
  const {colors, isDark, isRtl} = useTheme();
  const isSignedIn = useSessionStore(state => state.session !== null);
  const isOnline = useIsOnline();
  const {localNotifications, deleteExportedFiles} = useServices();
  const [signedInLinking] = useState(() => createSignedInLinking(localNotifications));
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (!isSignedIn) {
      deleteExportedFiles?.();
    }
  }, [isSignedIn, deleteExportedFiles]);

  useEffect(() => {
    if (isOnline) {
      revokeEndedSessions();
    }
  }, [isOnline]);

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
