import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Icon} from './Icon';
import {Text} from './Text';

export type PillTone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

/** A short status beside other content. */
export function Pill({label, tone, icon}: {label: string; tone: PillTone; icon?: LucideIcon}) {
  const {tw} = useTheme();
  const background = tone === 'muted' ? 'fill' : `${tone}Tint`;

  return (
    <View style={tw`flex-row items-center gap-1 rounded-full px-2 py-[3px] bg-${background}`}>
      {icon && <Icon icon={icon} size={12} color={tone} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}
