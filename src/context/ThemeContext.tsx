import {createContext, type PropsWithChildren, useContext} from 'react';
import {StatusBar, useColorScheme} from 'react-native';

import {useSettingsStore} from '../stores/settingsStore';
import {darkTheme, lightTheme, type Theme} from '../theme/themes';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({children}: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const preference = useSettingsStore(state => state.themePreference);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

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
