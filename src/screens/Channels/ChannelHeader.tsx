import {View} from 'react-native';

import type {ChannelResponse} from '../../api/generated';
import {JoinButton} from '../../components/channel/JoinButton';
import {HobbyIcon} from '../../components/hobby/HobbyIcon';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {joinDetails} from '../../utils/details';
import {formatMemberCount} from '../../utils/numbers';

export function ChannelHeader({channel}: {channel: ChannelResponse}) {
  const {tw} = useTheme();
  const isNarrow = useIsNarrowScreen();
  const navigation = useStackNavigation();

  return (
    <View style={tw`gap-3 px-4 pb-3`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <HobbyIcon hobby={channel.hobby} size={56} />
        <View style={tw`flex-1`}>
          <Text role="heading" variant="name" style={!isNarrow && tw`text-xl`}>
            {channel.name}
          </Text>
          <Touchable
            hitSlop={13}
            onPress={() => navigation.push('ChannelMembers', {channelId: channel.id})}>
            <Text variant="secondary" color="muted">
              {joinDetails(channel.hobby.name, formatMemberCount(channel.memberCount))}
            </Text>
          </Touchable>
        </View>
        <JoinButton channel={channel} />
      </View>
      {channel.description !== '' && <Text color="muted">{channel.description}</Text>}
    </View>
  );
}

export function ChannelHeaderSkeleton() {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-4 px-4 py-3`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <SkeletonBlock style={tw`size-14 rounded-xl bg-border`} />
        <SkeletonBlock style={tw`h-5 w-44 bg-border`} />
      </View>
      <SkeletonBlock style={tw`h-3 bg-border`} />
    </Skeleton>
  );
}
