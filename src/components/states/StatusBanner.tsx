import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

export function StatusBanner({icon, message}: {icon: LucideIcon; message: string}) {
  const {tw} = useTheme();
  useAnnouncement(message);
  return (
    <View
      role="status"
      aria-live="polite"
      style={tw`flex-row items-center justify-center gap-2 bg-warningTint px-4 py-2`}>
      <Icon icon={icon} size={16} color="warning" />
      <Text variant="secondaryStrong" color="warning" style={tw`shrink`}>
        {message}
      </Text>
    </View>
  );
}
