import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ChannelListResponse} from '../../api/generated';
import {ChannelCard} from '../../components/channel/ChannelCard';
import {CardGridSkeleton} from '../../components/states/CardGridSkeleton';
import {QueryView} from '../../components/states/QueryView';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';

export function SuggestedChannels({query}: {query: UseQueryResult<ChannelListResponse, unknown>}) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <>
      <SectionHeader title={t('channels.suggested')} />
      <QueryView query={query} skeleton={<CardGridSkeleton imageAspectRatio={1.9} />}>
        {({items}) =>
          items.length === 0 ? (
            <Text color="muted" style={tw`px-4 pb-4`}>
              {t('channels.noSuggestions')}
            </Text>
          ) : (
            <View style={tw`flex-row flex-wrap px-2.5`}>
              {items.map(channel => (
                <View key={channel.id} style={tw`w-1/2 px-1.5 pb-3`}>
                  <ChannelCard channel={channel} style={tw`grow`} />
                </View>
              ))}
            </View>
          )
        }
      </QueryView>
    </>
  );
}
