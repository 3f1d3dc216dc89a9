import {View} from 'react-native';

import type {ChannelResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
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
  const isNarrow = useIsNarrowScreen();
  const navigation = useStackNavigation();

  function openChannel() {
    onOpen();
    navigation.push('Channel', {channelId: channel.id});
  }

  return (
    <RowCard>
      <Touchable onPress={openChannel} style={tw`flex-1 flex-row items-center gap-3`}>
        {!isNarrow && <HobbyIcon hobby={channel.hobby} size={44} />}
        <View style={tw`flex-1`}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {channel.name}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {joinDetails(
              channel.hobby.name !== channel.name && channel.hobby.name,
              formatMemberCount(channel.memberCount),
            )}
          </Text>
        </View>
      </Touchable>
      <JoinButton channel={channel} />
    </RowCard>
  );
}
