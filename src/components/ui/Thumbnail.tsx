import {Image} from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Icon} from './Icon';

export function Thumbnail({url, size}: {url: string | null | undefined; size: number}) {
  const {tw} = useTheme();
  const style = [tw`items-center justify-center rounded-xl bg-fill`, {width: size, height: size}];

  return url ? (
    <Image aria-hidden source={url} recyclingKey={url} style={style} />
  ) : (
    <View style={style}>
      <Icon icon={ImageIcon} color="muted" />
    </View>
  );
}
