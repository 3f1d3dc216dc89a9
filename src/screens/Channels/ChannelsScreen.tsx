import type {FlashListRef} from '@shopify/flash-list';
import {useQuery} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ChannelResponse} from '../../api/generated';
import {
  listJoinedChannelsInfiniteOptions,
  listSuggestedChannelsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {TabScreen} from '../../components/layout/TabScreen';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {Emoji} from '../../components/ui/Emoji';
import {GroupedRow} from '../../components/ui/GroupedRow';
import {RowCard} from '../../components/ui/RowCard';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useActiveTabPress} from '../../hooks/useActiveTabPress';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {JoinedChannelRow} from './JoinedChannelRow';
import {SuggestedChannels} from './SuggestedChannels';

export function ChannelsScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const listRef = useRef<FlashListRef<ChannelResponse>>(null);
  const channels = usePaginatedQuery(listJoinedChannelsInfiniteOptions());
  const suggestionsQuery = useQuery(listSuggestedChannelsOptions());
  useRefetchOnFocus(channels.query);

  function refresh() {
    suggestionsQuery.refetch();
    return channels.refresh();
  }

  useActiveTabPress(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: true});
    refresh();
  });

  return (
    <TabScreen title={t('channels.title')}>
      {scrollProps => (
        <PaginatedList
          {...scrollProps}
          ref={listRef}
          source={{...channels, refresh}}
          ListHeaderComponent={
            <SectionHeader
              title={t('channels.yours')}
              action={
                <Button
                  isCompact
                  variant="plain"
                  label={t('channels.new')}
                  onPress={() => navigation.navigate('NewChannel')}
                />
              }
            />
          }
          renderItem={(channel, index) => (
            <GroupedRow index={index} rowCount={channels.items.length}>
              <JoinedChannelRow channel={channel} />
            </GroupedRow>
          )}
          skeleton={<RowListSkeleton />}
          emptyState={<NoChannelsCard />}
          endContent={<SuggestedChannels query={suggestionsQuery} />}
        />
      )}
    </TabScreen>
  );
}

function NoChannelsCard() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <RowCard style={tw`mb-3 p-4`}>
      <Emoji symbol="💬" size={32} />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong">{t('channels.emptyTitle')}</Text>
        <Text variant="secondary" color="muted">
          {t('channels.emptyMessage')}
        </Text>
      </View>
    </RowCard>
  );
}
