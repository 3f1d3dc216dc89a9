import {useQuery} from '@tanstack/react-query';

import type {CommentResponse} from '../../api/generated';
import {getCommentOptions} from '../../api/generated/@tanstack/react-query.gen';

/** Loads a comment that may be beyond the loaded pages. Undefined until then, or if it is gone. */
export function useComment(commentId: string | null | undefined): CommentResponse | undefined {
  const query = useQuery({
    ...getCommentOptions({path: {commentId: commentId ?? ''}}),
    enabled: Boolean(commentId),
    staleTime: 0,
  });
  return query.isSuccess ? query.data : undefined;
}
