import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Text} from './Text';
import {Thumbnail} from './Thumbnail';
import {Touchable} from './Touchable';

interface ThumbnailRowProps {
  thumbnailUrl: string | null | undefined;
  /** Shown if there is no thumbnail. */
  icon?: LucideIcon;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ThumbnailRow({
  thumbnailUrl,
  icon,
  title,
  detail = '',
  trailing,
  onPress,
}: ThumbnailRowProps) {
  const {tw} = useTheme();
  const content = (
    <View style={tw`flex-row items-center gap-3 p-3`}>
      <Thumbnail url={thumbnailUrl} icon={icon} size={44} />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {detail !== '' && (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
