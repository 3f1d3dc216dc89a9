import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  plain: {classes: '', color: 'text', iconSize: 24},
  muted: {classes: '', color: 'muted', iconSize: 20},
  filled: {classes: 'size-9 bg-fill', color: 'text', iconSize: 20},
  accent: {classes: 'size-11 bg-accent', color: 'onAccent', iconSize: 24},
  overlay: {classes: 'size-7 bg-scrim', color: 'onScrim', iconSize: 16},
  largeOverlay: {classes: 'size-11 bg-scrim', color: 'onScrim', iconSize: 24},
} as const;

interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'style'> {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Fills the icon with the accent color. */
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isActive = false,
  disabled,
  style,
}: IconButtonProps) {
  const {tw} = useTheme();
  const {classes, color, iconSize} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[tw`size-11 items-center justify-center`, style]}>
      <View style={tw`items-center justify-center rounded-full ${classes}`}>
        <Icon icon={icon} size={iconSize} color={isActive ? 'accent' : color} isFilled={isActive} />
      </View>
    </Touchable>
  );
}
