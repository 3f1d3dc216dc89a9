import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme/colors';

const DIRECTIONAL_ICONS = new Set([ChevronLeft, ChevronRight, LogOut, Reply, Send, Undo2]);
const MIRRORED_STYLE = {transform: [{scaleX: -1}]};

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({icon: Glyph, size = 20, color = 'text', isFilled = false}: IconProps) {
  const {colors, isRtl} = useTheme();
  return (
    <View aria-hidden style={isRtl && DIRECTIONAL_ICONS.has(Glyph) && MIRRORED_STYLE}>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
