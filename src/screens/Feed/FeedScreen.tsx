import type {FlashListRef} from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {TabScreen} from '../../components/layout/TabScreen';
import {PostCard} from '../../components/post/PostCard';
import {PostListSkeleton} from '../../components/post/PostListSkeleton';
import {PaginatedList} from '../../components/states/PaginatedList';
import {Button} from '../../components/ui/Button';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useActiveTabPress} from '../../hooks/useActiveTabPress';
import type {TabScreenProps} from '../../navigation/types';
import {EmptyFeed} from './EmptyFeed';
import {FeedTiles} from './FeedTiles';
import {ProfilePrompt} from './ProfilePrompt';
import {useFeed} from './useFeed';

export function FeedScreen({route}: TabScreenProps<'Feed'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const listRef = useRef<FlashListRef<PostResponse>>(null);
  const [selectedHobbyId, setSelectedHobbyId] = useState<number>();
  const hobby = useAccount().hobbies.find(({id}) => id === selectedHobbyId);
  const feed = useFeed(hobby?.id);

  function showNewestPosts() {
    listRef.current?.scrollToOffset({offset: 0, animated: true});
    feed.refresh();
  }
  useActiveTabPress(showNewestPosts);

  // The composer has put this post at the top of "For you".
  const publishedPostId = route.params?.publishedPostId;
  useEffect(() => {
    setSelectedHobbyId(undefined);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [publishedPostId]);

  return (
    <TabScreen
      title={t('common.appName')}
      offlineMessage={t('feed.offline')}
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
        <PaginatedList
          {...scrollProps}
          ref={listRef}
          source={feed}
          renderItem={post => <PostCard post={post} />}
          ListHeaderComponent={
            <View style={tw`gap-3 py-3`}>
              <FeedTiles selectedHobbyId={hobby?.id} onSelect={setSelectedHobbyId} />
              <ProfilePrompt />
            </View>
          }
          skeleton={<PostListSkeleton />}
          emptyState={<EmptyFeed hobby={hobby} />}
          endMessage={t('feed.end')}
        />
      )}
    </TabScreen>
  );
}
