import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '../../theme/dimensions';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {classes: 'bg-accent', color: 'onAccent'},
  secondary: {classes: 'bg-fill', color: 'text'},
  outlined: {classes: 'border border-border bg-card', color: 'text'},
  tinted: {classes: 'border border-accent bg-accentTint', color: 'accent'},
  destructive: {classes: 'bg-dangerTint', color: 'danger'},
  plain: {classes: '', color: 'accent'},
} as const;

interface ButtonProps extends Pick<TouchableProps, 'aria-label' | 'disabled' | 'style'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** A pill for headers and rows. Its touch target is still 44 points high. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const {tw, colors} = useTheme();
  const {classes, color} = VARIANTS[variant];
  const shapeClasses = isCompact ? 'min-h-9 rounded-full' : 'min-h-[50px] rounded-xl py-2';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[tw`min-h-11 justify-center`, style]}
      {...touchableProps}>
      <View style={tw`justify-center px-4 ${shapeClasses} ${classes}`}>
        <View style={tw.style('flex-row items-center justify-center gap-2', isBusy && 'opacity-0')}>
          {icon && <Icon icon={icon} size={18} color={color} />}
          <Text
            variant={isCompact ? 'bodyStrong' : 'button'}
            color={color}
            maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
            style={tw`shrink text-center`}>
            {label}
          </Text>
        </View>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors[color]} style={tw`absolute inset-0`} />
        )}
      </View>
    </Touchable>
  );
}
