import {I18nManager, type TextInputProps} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {TEXT_STYLES} from '../../theme/typography';

/** The themed props of a borderless text input. Its container shows the focus. */
export function useTextInputAppearance() {
  const {colors, isDark} = useTheme();
  // A line height misaligns the text of a single-line input on iOS.
  const {fontFamily, fontSize} = TEXT_STYLES.input;

  return {
    keyboardAppearance: isDark ? 'dark' : 'light',
    placeholderTextColor: colors.muted,
    style: {
      fontFamily,
      fontSize,
      color: colors.text,
      textAlign: I18nManager.isRTL ? 'right' : undefined,
      padding: 0,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  } satisfies TextInputProps;
}
