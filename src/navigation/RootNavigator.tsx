import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {useSessionStore} from '../stores/sessionStore';
import {createSignedInLinking, signedOutLinking} from './linking';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function RootNavigator() {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const isSignedIn = useSessionStore(state => state.session !== null);
  const {localNotifications} = useServices();
  const [signedInLinking] = useState(() => createSignedInLinking(localNotifications));
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={isSignedIn ? signedInLinking : signedOutLinking}
      documentTitle={{formatter: () => t('common.appName')}}
      theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.background}}}>
      {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
