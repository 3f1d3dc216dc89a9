import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {CommentResponse, ThreadResponse} from '../../api/generated';
import {listThreadCommentsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {sortOldestFirst} from '../../components/comment/commentCache';
import {CommentInputBar, type CommentInputHandle} from '../../components/comment/CommentInputBar';
import {CommentList} from '../../components/comment/CommentList';
import type {CommentSubject} from '../../components/comment/commentSubject';
import {Screen} from '../../components/layout/Screen';
import {getAvailableData, QueryView} from '../../components/states/QueryView';
import {SummarySkeleton} from '../../components/states/SummarySkeleton';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import type {RootScreenProps} from '../../navigation/types';
import {OpeningPost} from './OpeningPost';
import {ThreadMenuButton} from './ThreadMenuButton';
import {useThreadQuery} from './useThreadQuery';

function getCommentSubject({id, author, canRemove, locked}: ThreadResponse): CommentSubject {
  return {type: 'thread', id, authorId: author.id, canRemove, isLocked: locked};
}

export function ThreadScreen({route}: RootScreenProps<'Thread'>) {
  const {t} = useTranslation();
  const {threadId, commentId} = route.params;
  const threadQuery = useThreadQuery(threadId);
  const availableThread = getAvailableData(threadQuery);
  const isPublished = availableThread?.status === 'published';
  const replies = usePaginatedQuery({
    ...listThreadCommentsInfiniteOptions({path: {threadId}}),
    enabled: isPublished,
    staleTime: 0,
  });
  const inputRef = useRef<CommentInputHandle>(null);
  const [createdComment, setCreatedComment] = useState<CommentResponse>();

  async function refresh() {
    await Promise.all([threadQuery.refetch(), isPublished && replies.refresh()]);
  }

  return (
    <Screen
      title={t('threads.thread')}
      offlineMessage={t('threads.offline')}
      headerEnd={availableThread && <ThreadMenuButton thread={availableThread} />}
      bottomBar={
        isPublished && (
          <CommentInputBar
            ref={inputRef}
            subject={getCommentSubject(availableThread)}
            onCreated={setCreatedComment}
          />
        )
      }>
      <QueryView query={threadQuery} skeleton={<SummarySkeleton />}>
        {thread => (
          <CommentList
            subject={getCommentSubject(thread)}
            comments={{...replies, items: sortOldestFirst(replies.items), refresh}}
            inputRef={inputRef}
            createdComment={createdComment}
            linkedCommentId={commentId}
            startsAtComments={commentId !== undefined}
            header={
              <>
                <OpeningPost thread={thread} />
                {isPublished && (
                  <SectionHeader title={t('threads.replyCount', {count: thread.replyCount})} />
                )}
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
