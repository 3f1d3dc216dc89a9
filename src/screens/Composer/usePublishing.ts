import {type QueryClient, useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {prependCachedItem} from '../../api/cacheUpdates';
import type {PostResponse} from '../../api/generated';
import {getFeedInfiniteQueryKey} from '../../api/generated/@tanstack/react-query.gen';
import {deleteDraft} from '../../components/media/draftFiles';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import {useExitSignal} from '../../hooks/useExitSignal';
import {getDraft} from '../../stores/draftStore';
import {publishDraft, type PublishProgress} from './publishDraft';

export type PublishState =
  | {stage: 'editing'}
  | PublishProgress
  | {stage: 'failed'; error: unknown}
  | {stage: 'published'; post: PostResponse};

/** Shows `post` first in "For you" until the next refresh. Every other list reloads when it opens. */
function addPostToCache(queryClient: QueryClient, post: PostResponse): void {
  queryClient.invalidateQueries({refetchType: 'none'});
  prependCachedItem(queryClient, getFeedInfiniteQueryKey(), post);
}

export function usePublishing(): {state: PublishState; startPublishing: () => void} {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useAccount().id;
  const [state, setState] = useState<PublishState>({stage: 'editing'});
  const [canReplaceEarlierPost] = useState(() => getDraft(userId).submission.stage !== 'sent');
  const signal = useExitSignal();

  const {mutate} = useMutation({
    meta: {hasInlineError: true},
    mutationFn: () =>
      publishDraft({userId, services, canReplaceEarlierPost, signal, onProgress: setState}),
    onSuccess: post => {
      deleteDraft(services.fileStore, userId);
      addPostToCache(queryClient, post);
      setState({stage: 'published', post});
    },
    onError: error => setState({stage: 'failed', error}),
  });

  return {state, startPublishing: () => mutate()};
}
