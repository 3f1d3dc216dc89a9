import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {TEXT_STYLES, type TextVariant} from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({variant = 'body', color = 'text', style, ...textProps}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText style={[TEXT_STYLES[variant], {color: colors[color]}, style]} {...textProps} />
  );
}
