import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {listHobbyChannelsOptions} from '../../api/generated/@tanstack/react-query.gen';
import {ChannelCard} from '../../components/channel/ChannelCard';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {useTheme} from '../../context/ThemeContext';

/** The row is optional, so it has no loading or error state. */
export function HobbyChannels({hobbyId}: {hobbyId: number}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const channels = useQuery(listHobbyChannelsOptions({query: {hobbyId}})).data?.items ?? [];

  return channels.length === 0 ? null : (
    <View style={tw`mb-3`}>
      <SectionHeader title={t('channels.title')} />
      <HorizontalScroll>
        {channels.map(channel => (
          <ChannelCard key={channel.id} channel={channel} style={tw`w-42`} />
        ))}
      </HorizontalScroll>
    </View>
  );
}
