import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme/colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({icon: Glyph, size = 20, color = 'text', isFilled = false}: IconProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
