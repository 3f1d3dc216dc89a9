import {type StyleProp, View, type ViewStyle} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {formatBadgeCount} from '../../utils/numbers';
import {Text} from './Text';

const VARIANTS = {
  alert: {classes: 'h-4.5 min-w-4.5 bg-badge px-1', color: 'onScrim'},
  accent: {classes: 'h-5 min-w-5 bg-accent px-1.5', color: 'onAccent'},
  muted: {classes: 'h-5 min-w-5 bg-fill px-1.5', color: 'muted'},
} as const;

interface CountBadgeProps {
  count: number;
  /** What screen readers say instead of the number. Omit it if the parent's label has the count. */
  label?: string;
  variant: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({count, label, variant, style}: CountBadgeProps) {
  const {tw} = useTheme();
  const {classes, color} = VARIANTS[variant];

  return count === 0 ? null : (
    <View
      aria-label={label}
      aria-hidden={label === undefined}
      style={[tw`pointer-events-none items-center justify-center rounded-full ${classes}`, style]}>
      <Text variant="label" color={color} allowFontScaling={false}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
