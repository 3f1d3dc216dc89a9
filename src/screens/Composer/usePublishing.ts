import {type QueryClient, useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

import type {PostResponse} from '../../api/generated';
import {getFeedInfiniteQueryKey} from '../../api/generated/@tanstack/react-query.gen';
import type {PaginatedData} from '../../api/pagination';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import {deleteDraft} from './draftFiles';
import {publishDraft, type PublishProgress} from './publishDraft';

export type PublishState =
  | {stage: 'editing'}
  | PublishProgress
  | {stage: 'failed'; error: unknown}
  | {stage: 'published'; post: PostResponse};

/** Shows `post` first in "For you" until the next refresh, whatever its rank. */
function prependToFeed(queryClient: QueryClient, post: PostResponse): void {
  const queryKey = getFeedInfiniteQueryKey();
  queryClient.invalidateQueries({queryKey, refetchType: 'none'});
  queryClient.setQueryData<PaginatedData<PostResponse>>(
    queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? {...page, items: [post, ...page.items]} : page,
        ),
      },
  );
}

export function usePublishing(): {state: PublishState; startPublishing: () => void} {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useAccount().id;
  const [state, setState] = useState<PublishState>({stage: 'editing'});
  const abortControllerRef = useRef<AbortController>(null);

  const {mutate} = useMutation({
    meta: {hasInlineError: true},
    mutationFn: () => {
      abortControllerRef.current = new AbortController();
      return publishDraft({
        userId,
        services,
        signal: abortControllerRef.current.signal,
        onProgress: setState,
      });
    },
    onSuccess: post => {
      deleteDraft(services.fileStore, userId);
      prependToFeed(queryClient, post);
      setState({stage: 'published', post});
    },
    onError: error => setState({stage: 'failed', error}),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {state, startPublishing: () => mutate()};
}
