import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Icon} from './Icon';

export function IconCircle({icon, tone}: {icon: LucideIcon; tone?: 'accent' | 'success'}) {
  const {tw} = useTheme();
  return (
    <View
      style={tw`size-10 items-center justify-center rounded-full bg-${tone ? `${tone}Tint` : 'fill'}`}>
      <Icon icon={icon} size={18} color={tone ?? 'text'} />
    </View>
  );
}
