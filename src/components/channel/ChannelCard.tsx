import {Image} from 'expo-image';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import type {ChannelResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatMemberCount} from '../../utils/numbers';
import {HobbyIcon} from '../hobby/HobbyIcon';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {JoinButton} from './JoinButton';

const COVER_HEIGHT = 92;

interface ChannelCardProps {
  channel: ChannelResponse;
  style: StyleProp<ViewStyle>;
}

export function ChannelCard({channel, style}: ChannelCardProps) {
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  return (
    <Card style={style}>
      <Touchable
        onPress={() => navigation.push('Channel', {channelId: channel.id})}
        style={tw`grow`}>
        {channel.coverUrl ? (
          <Image
            aria-hidden
            source={channel.coverUrl}
            transition={150}
            style={[tw`bg-fill`, {height: COVER_HEIGHT}]}
          />
        ) : (
          <HobbyIcon hobby={channel.hobby} size={COVER_HEIGHT} style={tw`w-full rounded-none`} />
        )}
        <View style={tw`pe-0.5 ps-2.5 pt-2.5`}>
          <Text variant="bodyStrong" numberOfLines={2} style={tw`text-sm`}>
            {channel.name}
          </Text>
          <Text variant="secondary" color="muted">
            {formatMemberCount(channel.memberCount)}
          </Text>
        </View>
      </Touchable>
      <View style={tw`px-2.5 pb-1.5 pt-1`}>
        <JoinButton channel={channel} />
      </View>
    </Card>
  );
}
