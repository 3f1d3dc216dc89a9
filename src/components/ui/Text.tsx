import {I18nManager, Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {TEXT_STYLES, type TextVariant} from '../../theme/typography';

// A right-to-left phone mirrors `left`. Without it, iOS aligns each text by its own script.
const DEFAULT_ALIGNMENT = I18nManager.isRTL && ({textAlign: 'left'} as const);

// A truncated line clips its overflow, and Arabic dots reach below the line height.
const DESCENDER_PADDING = {paddingBottom: 4, marginBottom: -4};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({variant = 'body', color = 'text', style, ...textProps}: TextProps) {
  const {colors, isRtl} = useTheme();
  return (
    <NativeText
      style={[
        TEXT_STYLES[variant],
        DEFAULT_ALIGNMENT,
        isRtl && textProps.numberOfLines === 1 && DESCENDER_PADDING,
        {color: colors[color]},
        style,
      ]}
      {...textProps}
    />
  );
}
