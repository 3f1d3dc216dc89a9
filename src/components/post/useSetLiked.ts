import {likePost, type PostResponse, unlikePost} from '../../api/generated';
import {useOptimisticUpdate} from '../../hooks/useOptimisticUpdate';

export function useSetLiked(post: PostResponse): (isLiked: boolean) => void {
  const applyUpdate = useOptimisticUpdate<PostResponse>(`like:${post.id}`);

  return isLiked => {
    if (isLiked === post.isLiked) {
      return;
    }
    applyUpdate({
      id: post.id,
      previousFields: {isLiked: post.isLiked, likeCount: post.likeCount},
      expectedFields: {isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1)},
      sendRequest: () => (isLiked ? likePost : unlikePost)({path: {postId: post.id}}),
    });
  };
}
