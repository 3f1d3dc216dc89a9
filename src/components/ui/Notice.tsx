import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Icon} from './Icon';
import {Text} from './Text';

interface NoticeProps {
  tone: 'accent' | 'success' | 'warning' | 'danger';
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ReactNode;
}

export function Notice({tone, icon, title, message, action}: NoticeProps) {
  const {tw} = useTheme();
  useAnnouncement(tone === 'danger' ? `${title}. ${message}` : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={tw`flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl p-3 bg-${tone}Tint`}>
      <Icon icon={icon} color={tone} />
      <View style={tw`grow basis-36`}>
        <Text variant="bodyStrong" color={tone}>
          {title}
        </Text>
        <Text variant="secondary">{message}</Text>
      </View>
      {action}
    </View>
  );
}
