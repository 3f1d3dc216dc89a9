import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useThrottledCallback} from 'use-debounce';

import {getOperationKey} from '../../api/cacheUpdates';
import {
  type LessonProgressRequest,
  type ProductContentsResponse,
  saveLessonProgress,
} from '../../api/generated';
import {getProductContentsQueryKey} from '../../api/generated/@tanstack/react-query.gen';

const SAVE_INTERVAL_MS = 5000;

function applyProgress(
  course: ProductContentsResponse,
  contentId: string,
  progress: LessonProgressRequest,
): ProductContentsResponse {
  const contents = course.contents.map(lesson =>
    lesson.id === contentId
      ? {
          ...lesson,
          positionSec: progress.positionSec,
          isCompleted: lesson.isCompleted || progress.isCompleted,
        }
      : lesson,
  );
  return {...course, contents, lastPlayedId: contentId};
}

/** Returns a throttled function that saves the position. The last one is saved when the member leaves. */
export function useLessonProgress(productId: string, contentId: string) {
  const queryClient = useQueryClient();
  const {mutate} = useMutation({
    // A failure is not shown, because the next save replaces it. Offline, saves wait in order.
    meta: {hasInlineError: true},
    networkMode: 'online',
    scope: {id: 'lessonProgress'},
    mutationFn: (body: LessonProgressRequest) => saveLessonProgress({path: {contentId}, body}),
    onMutate: progress =>
      queryClient.setQueryData<ProductContentsResponse>(
        getProductContentsQueryKey({path: {productId}}),
        course => course && applyProgress(course, contentId, progress),
      ),
    onSuccess: (_response, {isCompleted}) =>
      isCompleted && queryClient.invalidateQueries({queryKey: getOperationKey('listLibrary')}),
  });
  return useThrottledCallback(mutate, SAVE_INTERVAL_MS, {
    leading: false,
    flushOnExit: true,
  });
}
