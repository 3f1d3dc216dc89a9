import {type ReactNode, useState} from 'react';

import type {PostResponse} from '../../api/generated';
import {PaginatedList, type PaginatedListProps} from '../states/PaginatedList';
import {PostCard} from './PostCard';
import {PostListSkeleton} from './PostListSkeleton';

const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 66};

interface PostListProps extends Omit<PaginatedListProps<PostResponse>, 'renderItem' | 'skeleton'> {
  renderAfterPost?: (index: number) => ReactNode;
}

/** Post cards, of which the first mostly visible video plays. */
export function PostList({renderAfterPost, ...listProps}: PostListProps) {
  // FlashList reports a change of indexes only, so IDs would be outdated after a refresh.
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const playingIndex = visibleIndexes.find(index => listProps.source.items[index]?.media[0]?.video);

  return (
    <PaginatedList
      {...listProps}
      skeleton={<PostListSkeleton />}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({viewableItems}) =>
        setVisibleIndexes(viewableItems.flatMap(({index}) => index ?? []))
      }
      renderItem={(post, index) => (
        <>
          <PostCard post={post} canPlayVideo={index === playingIndex} />
          {renderAfterPost?.(index)}
        </>
      )}
    />
  );
}
