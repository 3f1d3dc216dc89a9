import {createContext, type PropsWithChildren, useContext, useEffect} from 'react';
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

  // System interface, such as the pickers and text menus, follows the choice too.
  useEffect(() => setSystemColorScheme?.(preference), [preference, setSystemColorScheme]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
