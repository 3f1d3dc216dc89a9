import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {listRepliesInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {sortOldestFirst} from './commentCache';
import {CommentRow, type CommentRowProps} from './CommentRow';
import {useComment} from './useComment';

interface RepliesProps extends CommentRowProps {
  /** A reply to show even if its page has not been loaded. */
  focusedReplyId: string | undefined;
}

interface CommentWithRepliesProps extends RepliesProps {
  isExpanded: boolean;
  onExpand: () => void;
}

/** A top-level comment, with its replies collapsed behind their count. */
export function CommentWithReplies({
  isExpanded,
  onExpand,
  focusedReplyId,
  ...rowProps
}: CommentWithRepliesProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {comment} = rowProps;

  return (
    <View style={tw`pb-1 ps-4`}>
      <CommentRow {...rowProps} />
      {comment.replyCount > 0 && (
        <View style={tw`ms-11`}>
          {isExpanded ? (
            <Replies focusedReplyId={focusedReplyId} {...rowProps} />
          ) : (
            <RepliesLink
              label={t('comments.viewReplies', {count: comment.replyCount})}
              onPress={onExpand}
            />
          )}
        </View>
      )}
    </View>
  );
}

function Replies({comment, focusedReplyId, ...rowProps}: RepliesProps) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const {query, items} = usePaginatedQuery({
    ...listRepliesInfiniteOptions({path: {commentId: comment.id}}),
    staleTime: 0,
  });
  const focusedReply = useComment(focusedReplyId);
  const isFocusedReplyMissing =
    focusedReply?.parentId === comment.id && !items.some(({id}) => id === focusedReplyId);
  const replies = sortOldestFirst(isFocusedReplyMissing ? [...items, focusedReply] : items);

  function renderFooter() {
    if (query.isLoading || query.isFetchingNextPage) {
      return (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={colors.muted}
          style={tw`h-11 self-start`}
        />
      );
    }
    if (query.data && !query.hasNextPage) {
      return null;
    }
    if (query.isPaused) {
      return (
        <Text variant="secondary" color="muted" style={tw`mb-3`}>
          {t('common.loadMoreOffline')}
        </Text>
      );
    }
    return (
      <RepliesLink
        label={t(query.isError ? 'comments.retryReplies' : 'comments.viewMoreReplies')}
        onPress={() => query.fetchNextPage()}
      />
    );
  }

  return (
    <>
      {replies.map(reply => (
        <CommentRow key={reply.id} comment={reply} {...rowProps} />
      ))}
      {renderFooter()}
    </>
  );
}

function RepliesLink({label, onPress}: {label: string; onPress: () => void}) {
  const {tw} = useTheme();
  return (
    <Touchable onPress={onPress} style={tw`-mt-2 min-h-11 flex-row items-center gap-2 self-start`}>
      <View style={tw`h-px w-6 bg-muted`} />
      <Text variant="secondaryStrong" color="muted">
        {label}
      </Text>
    </Touchable>
  );
}
