import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, RefreshControl, View} from 'react-native';
import Animated from 'react-native-reanimated';

import type {Identifiable} from '../../api/pagination';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLoadNextPage} from '../../hooks/useLoadNextPage';
import type {PaginatedQuery} from '../../hooks/usePaginatedQuery';
import {Button} from '../ui/Button';
import {Text} from '../ui/Text';
import {GridCell} from './GridCell';
import {QueryView} from './QueryView';

// createAnimatedComponent drops the type parameter of a generic component.
const AnimatedFlashList = Animated.createAnimatedComponent(FlashList) as typeof FlashList;

const PREFETCH_DISTANCE_IN_SCREENS = 2;

export interface PaginatedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'renderItem'
> {
  ref?: Ref<FlashListRef<Item>>;
  source: PaginatedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Shown below the last item of the last page. */
  endMessage?: string;
  /** Follows the list once all its pages have loaded, even if it is empty. */
  endContent?: ReactNode;
}

/** A virtualized list with infinite scroll, pull to refresh and every state of its query. */
export function PaginatedList<Item extends Identifiable>({
  source,
  renderItem,
  skeleton,
  emptyState,
  endMessage,
  endContent,
  ...listProps
}: PaginatedListProps<Item>) {
  const {tw, colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const {query, items, refresh} = source;
  const loadNextPage = useLoadNextPage(query);

  function handleRefresh() {
    setIsRefreshing(true);
    refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <AnimatedFlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => renderItem(item, index)}
      CellRendererComponent={listProps.numColumns ? GridCell : undefined}
      onEndReached={loadNextPage}
      onEndReachedThreshold={PREFETCH_DISTANCE_IN_SCREENS}
      // A refresh must reveal the new first item instead of keeping the previous one in view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`pt-3`}
      scrollEventThrottle={16}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={handleRefresh}
          progressViewOffset={listProps.progressViewOffset}
          progressBackgroundColor={colors.card}
          colors={[colors.accent]}
          tintColor={colors.muted}
        />
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={
        <>
          {items.length > 0 && <ListFooter query={query} endMessage={endMessage} />}
          {query.data && !query.hasNextPage && endContent}
        </>
      }
      {...listProps}
    />
  );
}

interface ListFooterProps {
  query: PaginatedQuery<unknown>['query'];
  endMessage?: string;
}

export function ListFooter({query, endMessage}: ListFooterProps) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const isOnline = useIsOnline();

  if (!query.hasNextPage) {
    return endMessage ? <FooterMessage message={endMessage} /> : null;
  }
  if (!isOnline) {
    return <FooterMessage message={t('common.loadMoreOffline')} />;
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <FooterMessage message={t('common.loadMoreFailed')}>
        <Button
          isCompact
          variant="tinted"
          label={t('common.retry')}
          onPress={query.fetchNextPage}
        />
      </FooterMessage>
    );
  }
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.muted}
      style={tw`p-6`}
    />
  );
}

function FooterMessage({message, children}: {message: string; children?: ReactNode}) {
  const {tw} = useTheme();
  return (
    <View style={tw`items-center gap-1 p-6`}>
      <Text variant="secondary" color="muted" style={tw`text-center`}>
        {message}
      </Text>
      {children}
    </View>
  );
}
