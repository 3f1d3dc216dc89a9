import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Icon} from './Icon';
import {Text} from './Text';
import {Thumbnail} from './Thumbnail';
import {Touchable, type TouchableProps} from './Touchable';

interface LinkBannerProps extends Pick<TouchableProps, 'onPress' | 'style'> {
  thumbnailUrls: string[];
  title: string;
  detail: string;
}

/** A tinted strip that leads to related content. */
export function LinkBanner({thumbnailUrls, title, detail, style, onPress}: LinkBannerProps) {
  const {tw} = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[tw`flex-row items-center gap-3 bg-accentTint px-3 py-2`, style]}>
      <View style={tw`flex-row gap-1`}>
        {thumbnailUrls.map(url => (
          <Thumbnail key={url} url={url} size={40} />
        ))}
      </View>
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="accent" />
    </Touchable>
  );
}
