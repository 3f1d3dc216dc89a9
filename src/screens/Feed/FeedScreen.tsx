import type {FlashListRef} from '@shopify/flash-list';
import {useQuery} from '@tanstack/react-query';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {getTrendingOptions} from '../../api/generated/@tanstack/react-query.gen';
import {EmptyHobby} from '../../components/hobby/EmptyHobby';
import {TabScreen} from '../../components/layout/TabScreen';
import {PostList} from '../../components/post/PostList';
import {CreatorRow} from '../../components/trending/CreatorRow';
import {HashtagSection} from '../../components/trending/HashtagSection';
import {Button} from '../../components/ui/Button';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useActiveTabPress} from '../../hooks/useActiveTabPress';
import type {TabScreenProps} from '../../navigation/types';
import {EmptyFeed} from './EmptyFeed';
import {FeedTiles} from './FeedTiles';
import {ProfilePrompt} from './ProfilePrompt';
import {type FeedSelection, useFeed} from './useFeed';

// Each row follows the post at this index of "For you", or the last post of a shorter feed.
const HASHTAG_ROW_INDEX = 1;
const CREATOR_ROW_INDEX = 4;

export function FeedScreen({route}: TabScreenProps<'Feed'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const listRef = useRef<FlashListRef<PostResponse>>(null);
  const [selectedTile, setSelectedTile] = useState<FeedSelection>('forYou');
  const hobby = useAccount().hobbies.find(({id}) => id === selectedTile);
  // The selected hobby may have been removed since.
  const selection = selectedTile === 'following' || hobby ? selectedTile : 'forYou';
  const feed = useFeed(selection);
  const hashtagTrends = useQuery(getTrendingOptions()).data?.hashtags ?? [];

  function showNewestPosts() {
    listRef.current?.scrollToOffset({offset: 0, animated: true});
    feed.refresh();
  }
  useActiveTabPress(showNewestPosts);

  // The composer has put this post at the top of "For you".
  const publishedPostId = route.params?.publishedPostId;
  useEffect(() => {
    setSelectedTile('forYou');
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [publishedPostId]);

  function renderDiscoveryRows(index: number) {
    const lastIndex = feed.items.length - 1;
    return (
      <>
        {index === Math.min(HASHTAG_ROW_INDEX, lastIndex) && (
          <HashtagSection trends={hashtagTrends} rowCount={1} />
        )}
        {index === Math.min(CREATOR_ROW_INDEX, lastIndex) && <CreatorRow />}
      </>
    );
  }

  return (
    <TabScreen
      title={t('common.appName')}
      offlineMessage={feed.items.length > 0 ? t('feed.offline') : undefined}
      overlay={
        feed.hasNewPosts && (
          <Button
            isCompact
            icon={ArrowUp}
            label={t('feed.newPosts')}
            onPress={showNewestPosts}
            style={tw`mt-2`}
          />
        )
      }>
      {scrollProps => (
        <PostList
          {...scrollProps}
          ref={listRef}
          source={feed}
          renderAfterPost={selection === 'forYou' ? renderDiscoveryRows : undefined}
          ListHeaderComponent={
            <View style={tw`gap-3 py-3`}>
              <FeedTiles selection={selection} onSelect={setSelectedTile} />
              {selection === 'forYou' && <ProfilePrompt />}
            </View>
          }
          emptyState={hobby ? <EmptyHobby hobby={hobby} /> : <EmptyFeed />}
          endMessage={t('feed.end')}
        />
      )}
    </TabScreen>
  );
}
