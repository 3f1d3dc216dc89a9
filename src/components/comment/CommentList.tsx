import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import type {CommentResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import type {PaginatedQuery} from '../../hooks/usePaginatedQuery';
import {PaginatedList, type PaginatedListProps} from '../states/PaginatedList';
import {RowListSkeleton} from '../states/RowListSkeleton';
import {Text} from '../ui/Text';
import type {CommentInputRef} from './CommentInputBar';
import type {CommentSubject} from './commentSubject';
import {CommentWithReplies} from './CommentWithReplies';
import {useComment} from './useComment';

// When the list scrolls to the first comment, this much of the header stays visible above it.
const VISIBLE_HEADER_HEIGHT = 164;

export interface CommentFocus {
  inputRef: CommentInputRef;
  /** The last comment that the member sent from this screen. */
  createdComment: CommentResponse | undefined;
  /** A comment that is shown first, with its parent and replies. */
  linkedCommentId: string | undefined;
  startsAtComments: boolean;
}

interface CommentListProps
  extends CommentFocus, Pick<PaginatedListProps<CommentResponse>, 'onScroll'> {
  subject: CommentSubject;
  /** Disabled until the subject is published. */
  comments: PaginatedQuery<CommentResponse>;
  header: ReactElement;
}

export function CommentList({
  subject,
  comments,
  header,
  inputRef,
  createdComment,
  linkedCommentId,
  startsAtComments,
  onScroll,
}: CommentListProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const linkedComment = useComment(linkedCommentId);
  const linkedParent = useComment(linkedComment?.parentId ?? linkedComment?.id);
  const items = linkedParent
    ? [linkedParent, ...comments.items.filter(({id}) => id !== linkedParent.id)]
    : comments.items;
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);

  const scrollToComment = useEffectEvent((commentId: string | undefined) => {
    const index = items.findIndex(({id}) => id === commentId);
    if (index > 0) {
      listRef.current?.scrollToIndex({index, viewPosition: 0.5, animated: true});
    } else {
      listRef.current?.scrollToOffset({
        offset: headerHeight - VISIBLE_HEADER_HEIGHT,
        animated: true,
      });
    }
  });
  const canScroll = comments.items.length > 0 && headerHeight > 0;
  useEffect(() => {
    const shouldScroll = createdComment ? createdComment.parentId === null : startsAtComments;
    if (shouldScroll && canScroll) {
      scrollToComment(createdComment?.id);
    }
  }, [canScroll, createdComment, startsAtComments]);

  useEffect(() => {
    const parentId = createdComment?.parentId;
    if (parentId) {
      setExpandedIds(ids => [...ids, parentId]);
    }
  }, [createdComment]);

  return (
    <PaginatedList
      ref={listRef}
      source={{...comments, items}}
      contentContainerStyle={tw.style('pt-3', {paddingBottom: keyboardHeight})}
      onScroll={onScroll}
      ListHeaderComponent={
        <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      renderItem={comment => (
        <CommentWithReplies
          key={comment.id}
          comment={comment}
          subject={subject}
          inputRef={inputRef}
          focusedReplyId={createdComment?.parentId ? createdComment.id : linkedCommentId}
          isExpanded={comment.id === linkedParent?.id || expandedIds.includes(comment.id)}
          onExpand={() => setExpandedIds([...expandedIds, comment.id])}
        />
      )}
      skeleton={comments.query.isEnabled && <RowListSkeleton rowCount={3} />}
      emptyState={
        !subject.isLocked && (
          <Text color="muted" style={tw`px-4 pb-8`}>
            {t(`comments.${subject.type}.empty`)}
          </Text>
        )
      }
    />
  );
}
