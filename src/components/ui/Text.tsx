import {I18nManager, Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {TEXT_STYLES, type TextVariant} from '../../theme/typography';

// A right-to-left phone mirrors `left`. Without it, iOS aligns each text by its own script.
const DEFAULT_ALIGNMENT = I18nManager.isRTL && ({textAlign: 'left'} as const);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({variant = 'body', color = 'text', style, ...textProps}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      style={[TEXT_STYLES[variant], DEFAULT_ALIGNMENT, {color: colors[color]}, style]}
      {...textProps}
    />
  );
}
