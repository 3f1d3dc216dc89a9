import type {UseQueryResult} from '@tanstack/react-query';
import Hash from 'lucide-react-native/icons/hash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {HashtagResponse} from '../../api/generated';
import {ChannelRow} from '../../components/channel/ChannelRow';
import {ProductCard} from '../../components/product/ProductCard';
import {ProductGridSkeleton} from '../../components/product/ProductGrid';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Chip} from '../../components/ui/Chip';
import {Emoji} from '../../components/ui/Emoji';
import {Icon} from '../../components/ui/Icon';
import {RowCard} from '../../components/ui/RowCard';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {UserRow} from '../../components/user/UserRow';
import {useTheme} from '../../context/ThemeContext';
import {
  useChannelSearchQuery,
  useHashtagSearchQuery,
  useProductSearchQuery,
  useRelatedHobbiesQuery,
  useUserSearchQuery,
} from '../../hooks/useSearchQueries';
import {useStackNavigation} from '../../hooks/useStackNavigation';

interface ResultsProps {
  text: string;
  onOpen: () => void;
}

interface ResultListProps<Item> {
  query: UseQueryResult<{items: Item[]}, unknown>;
  text: string;
  renderItem: (item: Item) => ReactElement;
}

function ResultList<Item>({query, text, renderItem}: ResultListProps<Item>) {
  return (
    <QueryView query={query} skeleton={<RowListSkeleton />}>
      {({items}) => (items.length === 0 ? <NoResults text={text} /> : items.map(renderItem))}
    </QueryView>
  );
}

export function UserResults({text, onOpen}: ResultsProps) {
  return (
    <ResultList
      query={useUserSearchQuery(text)}
      text={text}
      renderItem={user => <UserRow key={user.id} user={user} onOpen={onOpen} />}
    />
  );
}

export function HashtagResults({text, onOpen}: ResultsProps) {
  return (
    <ResultList
      query={useHashtagSearchQuery(text)}
      text={text}
      renderItem={hashtag => (
        <HashtagResultRow key={hashtag.name} hashtag={hashtag} onOpen={onOpen} />
      )}
    />
  );
}

export function ChannelResults({text, onOpen}: ResultsProps) {
  return (
    <ResultList
      query={useChannelSearchQuery(text)}
      text={text}
      renderItem={channel => <ChannelRow key={channel.id} channel={channel} onOpen={onOpen} />}
    />
  );
}

export function ProductResults({text, onOpen}: ResultsProps) {
  const {tw} = useTheme();
  return (
    <QueryView query={useProductSearchQuery(text)} skeleton={<ProductGridSkeleton />}>
      {({items}) =>
        items.length === 0 ? (
          <NoResults text={text} />
        ) : (
          <View style={tw`flex-row flex-wrap px-2.5`}>
            {items.map(product => (
              <ProductCard
                key={product.id}
                product={product}
                onOpen={onOpen}
                style={tw`w-1/2 px-1.5 pb-3`}
              />
            ))}
          </View>
        )
      }
    </QueryView>
  );
}

function HashtagResultRow({
  hashtag: {name, postCount},
  onOpen,
}: {
  hashtag: HashtagResponse;
  onOpen: () => void;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  function openHashtag() {
    onOpen();
    navigation.push('Hashtag', {name});
  }

  return (
    <Touchable onPress={openHashtag}>
      <RowCard>
        <View style={tw`size-11 items-center justify-center rounded-full bg-accentTint`}>
          <Icon icon={Hash} color="accent" />
        </View>
        <View style={tw`flex-1`}>
          <Text variant="bodyStrong" numberOfLines={1}>
            #{name}
          </Text>
          <Text variant="secondary" color="muted">
            {t('post.count', {count: postCount})}
          </Text>
        </View>
      </RowCard>
    </Touchable>
  );
}

function NoResults({text}: {text: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const hobbies = useRelatedHobbiesQuery(text).data?.items ?? [];

  return (
    <EmptyState
      emoji="🧐"
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
      action={
        <View style={tw`flex-row flex-wrap justify-center gap-2`}>
          {hobbies.map(hobby => (
            <Chip
              key={hobby.id}
              label={hobby.name}
              leading={<Emoji symbol={hobby.emoji} size={15} />}
              onPress={() => navigation.push('Hobby', {hobbyId: hobby.id})}
            />
          ))}
        </View>
      }
    />
  );
}
