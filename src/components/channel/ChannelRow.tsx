import {View} from 'react-native';

import type {ChannelResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {joinDetails} from '../../utils/details';
import {formatMemberCount} from '../../utils/numbers';
import {HobbyIcon} from '../hobby/HobbyIcon';
import {RowCard} from '../ui/RowCard';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {JoinButton} from './JoinButton';

export function ChannelRow({channel, onOpen}: {channel: ChannelResponse; onOpen: () => void}) {
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  function openChannel() {
    onOpen();
    navigation.push('Channel', {channelId: channel.id});
  }

  return (
    <RowCard>
      <Touchable onPress={openChannel} style={tw`flex-1 flex-row items-center gap-3`}>
        <HobbyIcon hobby={channel.hobby} size={44} />
        <View style={tw`flex-1`}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {channel.name}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {joinDetails(channel.hobby.name, formatMemberCount(channel.memberCount))}
          </Text>
        </View>
      </Touchable>
      <JoinButton channel={channel} />
    </RowCard>
  );
}
