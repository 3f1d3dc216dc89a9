import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Icon} from './Icon';
import {Text} from './Text';

/** Says in a bottom bar why its usual action is unavailable. */
export function BarNotice({icon, message}: {icon: LucideIcon; message: string}) {
  const {tw} = useTheme();
  return (
    <View role="status" style={tw`min-h-11 flex-row items-center justify-center gap-2`}>
      <Icon icon={icon} size={16} color="muted" />
      <Text color="muted" style={tw`shrink`}>
        {message}
      </Text>
    </View>
  );
}
