import {Screen} from '../../components/layout/Screen';
import {MediaGallery} from '../../components/media/MediaGallery';
import {PostListSkeleton} from '../../components/post/PostListSkeleton';
import {NotFoundState, QueryView} from '../../components/states/QueryView';
import {usePostQuery} from '../../hooks/useListedItemQuery';
import type {RootScreenProps} from '../../navigation/types';

export function MediaViewerScreen({navigation, route}: RootScreenProps<'MediaViewer'>) {
  const {postId, index} = route.params;
  const postQuery = usePostQuery(postId);
  const media = postQuery.data?.media ?? [];

  if (!media[index]) {
    return (
      <Screen>
        <QueryView query={postQuery} skeleton={<PostListSkeleton />}>
          {() => <NotFoundState />}
        </QueryView>
      </Screen>
    );
  }
  return <MediaGallery media={media} initialIndex={index} onClose={navigation.goBack} />;
}
