import type {StyleProp, ViewStyle} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '../../theme/dimensions';
import {Emoji} from './Emoji';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TileProps {
  emoji: string;
  label: string;
  /** Undefined for a tile that opens a screen instead of selecting a tab. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Tile({emoji, label, isSelected, onPress, style}: TileProps) {
  const {tw} = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        tw`min-h-15 items-center justify-center gap-0.5 rounded-xl border px-1 py-1.5`,
        isSelected ? tw`border-accent bg-accentTint` : tw`border-border bg-card`,
        style,
      ]}>
      <Emoji symbol={emoji} size={22} />
      <Text
        variant="label"
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}
