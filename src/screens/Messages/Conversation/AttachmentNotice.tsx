import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {Icon} from '../../../components/ui/Icon';
import {Text} from '../../../components/ui/Text';
import {useTheme} from '../../../context/ThemeContext';

interface AttachmentNoticeProps {
  icon: LucideIcon;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Replaces a photo or card that cannot be shown. */
export function AttachmentNotice({icon, message, style}: AttachmentNoticeProps) {
  const {tw} = useTheme();
  return (
    <View style={[tw`items-center justify-center gap-1.5 rounded-xl bg-fill p-4`, style]}>
      <Icon icon={icon} color="muted" />
      <Text variant="secondary" color="muted" style={tw`text-center`}>
        {message}
      </Text>
    </View>
  );
}
