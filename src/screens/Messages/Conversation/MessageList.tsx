import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, View} from 'react-native';

import type {ConversationResponse, MessageResponse} from '../../../api/generated';
import {emitTransientEvent} from '../../../api/socket';
import {EmptyState} from '../../../components/states/EmptyState';
import {ListFooter} from '../../../components/states/PaginatedList';
import {Button} from '../../../components/ui/Button';
import {useTheme} from '../../../context/ThemeContext';
import {useAccount} from '../../../hooks/useAccount';
import {useIsScreenVisible} from '../../../hooks/useIsScreenVisible';
import {useIsSocketReady} from '../../../hooks/useIsSocketReady';
import {useLoadNextPage} from '../../../hooks/useLoadNextPage';
import type {PaginatedQuery} from '../../../hooks/usePaginatedQuery';
import {MessageItem} from './MessageItem';
import {getRowKey, type MessageRow} from './messageRows';
import {useMessageRows} from './useMessageRows';

// Within this distance of the newest message, the list follows new messages and marks them as read.
const FOLLOW_DISTANCE = 80;
const POSITION_CONFIG = {minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE};

interface MessageListProps {
  conversation: ConversationResponse;
  history: PaginatedQuery<MessageResponse>;
}

/** Returns whether a loaded message is unread. While `isReading`, such messages are marked as read. */
function useReadPosition({conversation, history}: MessageListProps, isReading: boolean): boolean {
  const userId = useAccount().id;
  const isSocketReady = useIsSocketReady();
  const readSequence = conversation.members.find(({id}) => id === userId)?.readSequence ?? 0;
  const sequence = history.items.find(({sender}) => sender.id !== userId)?.sequence ?? 0;
  const hasUnreadMessage = sequence > readSequence;
  // Until a refetch has succeeded, earlier messages may be missing.
  const canMarkRead =
    isReading && isSocketReady && !history.query.isRefetching && !history.query.isRefetchError;

  useEffect(() => {
    if (hasUnreadMessage && canMarkRead) {
      emitTransientEvent('conversation:read', {conversationId: conversation.id, sequence});
    }
  }, [canMarkRead, conversation.id, hasUnreadMessage, sequence]);

  return hasUnreadMessage;
}

/** An inverted list: offset 0 is the newest message, at the bottom of the screen. */
export function MessageList({conversation, history}: MessageListProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const rows = useMessageRows(conversation, history.items);
  const loadNextPage = useLoadNextPage(history.query);
  const isScreenVisible = useIsScreenVisible();
  const [isAtNewest, setIsAtNewest] = useState(true);
  const hasUnreadMessage = useReadPosition({conversation, history}, isScreenVisible && isAtNewest);

  const scrollToNewest = () => listRef.current?.scrollToOffset({offset: 0});
  const sendingKey = rows.find(({mark}) => mark === 'sending')?.message.idempotencyKey;
  useEffect(() => {
    if (sendingKey) {
      scrollToNewest();
    }
  }, [sendingKey]);

  if (rows.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          emoji="👋"
          title={t('messages.noMessagesTitle')}
          message={t('messages.noMessagesMessage', {name: conversation.title})}
        />
      </ScrollView>
    );
  }
  return (
    <View style={tw`flex-1`}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({item}) => <MessageItem {...item} isGroup={conversation.isGroup} />}
        initialNumToRender={20}
        maintainVisibleContentPosition={POSITION_CONFIG}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({nativeEvent}) => setIsAtNewest(nativeEvent.contentOffset.y < FOLLOW_DISTANCE)}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={<ListFooter query={history.query} />}
        contentContainerStyle={tw`px-4 py-3`}
      />
      {hasUnreadMessage && !isAtNewest && (
        <View style={tw`absolute bottom-2 self-center`}>
          <Button
            isCompact
            icon={ArrowDown}
            label={t('messages.newMessages')}
            onPress={scrollToNewest}
          />
        </View>
      )}
    </View>
  );
}
