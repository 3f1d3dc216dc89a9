import {Image} from 'expo-image';
import {View} from 'react-native';

import type {UserSummaryResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {getInitial} from '../../utils/graphemes';
import {Text} from './Text';

const INITIAL_SIZE_RATIO = 0.45;

interface AvatarProps {
  user: Pick<UserSummaryResponse, 'displayName' | 'avatarUrl'>;
  size: number;
}

export function Avatar({user, size}: AvatarProps) {
  const {tw} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-full bg-accentTint`,
        {width: size, height: size},
      ]}>
      {user.avatarUrl ? (
        <Image source={user.avatarUrl} recyclingKey={user.avatarUrl} style={tw`size-full`} />
      ) : (
        <Text
          variant="name"
          color="accent"
          allowFontScaling={false}
          style={{fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size}}>
          {getInitial(user.displayName)}
        </Text>
      )}
    </View>
  );
}
