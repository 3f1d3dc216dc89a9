import {Image} from 'expo-image';
import type {LucideIcon} from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Icon} from './Icon';

interface ThumbnailProps {
  url: string | null | undefined;
  size: number;
  /** Shown without a `url`. */
  icon?: LucideIcon;
}

export function Thumbnail({url, size, icon = ImageIcon}: ThumbnailProps) {
  const {tw} = useTheme();
  const style = [tw`items-center justify-center rounded-xl bg-fill`, {width: size, height: size}];

  return url ? (
    <Image aria-hidden source={url} recyclingKey={url} style={style} />
  ) : (
    <View style={style}>
      <Icon icon={icon} color="muted" />
    </View>
  );
}
