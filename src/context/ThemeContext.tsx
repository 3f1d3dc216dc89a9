import i18next from 'i18next';
import {createContext, type PropsWithChildren, useContext, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';

import {useSettingsStore} from '../stores/settingsStore';
import {darkTheme, lightTheme, type Theme} from '../theme/themes';
import {useServices} from './ServicesContext';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({children}: PropsWithChildren) {
  const {setSystemColorScheme} = useServices();
  const systemScheme = useColorScheme();
  const preference = useSettingsStore(state => state.themePreference);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const {language} = useTranslation().i18n;
  // A new value for each language also re-renders the components that only format dates or numbers.
  const theme = useMemo(
    () => ({...(isDark ? darkTheme : lightTheme), isRtl: i18next.dir(language) === 'rtl'}),
    [isDark, language],
  );

  // System interface, such as the pickers and text menus, follows the choice too.
  useEffect(() => setSystemColorScheme?.(preference), [preference, setSystemColorScheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
