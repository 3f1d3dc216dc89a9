import {Image, type ImageProps} from 'expo-image';
import type {LucideIcon} from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Icon} from './Icon';

interface ThumbnailProps extends Pick<ImageProps, 'cachePolicy'> {
  url: string | null | undefined;
  size: number;
  /** Shown without a `url`. */
  icon?: LucideIcon;
}

export function Thumbnail({url, size, icon = ImageIcon, cachePolicy}: ThumbnailProps) {
  const {tw} = useTheme();
  const style = [tw`items-center justify-center rounded-xl bg-fill`, {width: size, height: size}];

  return url ? (
    <Image aria-hidden source={url} recyclingKey={url} cachePolicy={cachePolicy} style={style} />
  ) : (
    <View style={style}>
      <Icon icon={icon} color="muted" />
    </View>
  );
}
