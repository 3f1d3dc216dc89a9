import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ChannelResponse} from '../../api/generated';
import {HobbyIcon} from '../../components/hobby/HobbyIcon';
import {CountBadge} from '../../components/ui/CountBadge';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatListTime} from '../../utils/dates';

export function JoinedChannelRow({channel}: {channel: ChannelResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {latestThread, newThreadCount} = channel;

  return (
    <Touchable
      onPress={() => navigation.push('Channel', {channelId: channel.id})}
      style={tw`flex-row items-center gap-3 p-3`}>
      <HobbyIcon hobby={channel.hobby} size={48} />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {channel.name}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {latestThread?.title ?? t('threads.emptyTitle')}
        </Text>
      </View>
      <CountBadge
        variant="accent"
        count={newThreadCount}
        label={t('channels.newThreadCount', {count: newThreadCount})}
      />
      {newThreadCount === 0 && latestThread && (
        <Text variant="caption" color="muted">
          {formatListTime(latestThread.createdAt)}
        </Text>
      )}
    </Touchable>
  );
}
