import {useQuery} from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';

import {isRetryable} from '../../../api/errors';
import {
  getConversationOptions,
  listMessagesInfiniteOptions,
} from '../../../api/generated/@tanstack/react-query.gen';
import {KeyboardSpacer} from '../../../components/layout/KeyboardSpacer';
import {Screen} from '../../../components/layout/Screen';
import {getAvailableData, QueryView} from '../../../components/states/QueryView';
import {ReconnectingBanner} from '../../../components/states/ReconnectingBanner';
import {BarNotice} from '../../../components/ui/BarNotice';
import {usePaginatedQuery} from '../../../hooks/usePaginatedQuery';
import type {RootScreenProps} from '../../../navigation/types';
import {ConversationHeader} from './ConversationHeader';
import {ConversationMenuButton} from './ConversationMenuButton';
import {MessageInputBar} from './MessageInputBar';
import {MessageList} from './MessageList';
import {MessageListSkeleton} from './MessageListSkeleton';

const RETRY_INTERVAL_MS = 5000;

export function ConversationScreen({navigation, route}: RootScreenProps<'Conversation'>) {
  const {t} = useTranslation();
  const {conversationId, productId} = route.params;
  const path = {conversationId};
  const conversationQuery = useQuery({...getConversationOptions({path}), staleTime: 0});
  const history = usePaginatedQuery({
    ...listMessagesInfiniteOptions({path}),
    // A failed refetch leaves a gap that the loaded messages would hide.
    refetchInterval: ({state}) => state.data && isRetryable(state.error) && RETRY_INTERVAL_MS,
  });
  const availableConversation = getAvailableData(conversationQuery);

  return (
    <Screen
      offlineMessage={t('messages.offline')}
      {...(availableConversation
        ? {
            headerContent: <ConversationHeader conversation={availableConversation} />,
            headerEnd: <ConversationMenuButton conversation={availableConversation} />,
            bottomBar: availableConversation.canSend ? (
              <MessageInputBar
                conversationId={conversationId}
                productId={productId}
                onDetachProduct={() => navigation.setParams({productId: undefined})}
              />
            ) : (
              <BarNotice icon={Ban} message={t('messages.cannotSend')} />
            ),
          }
        : {title: t('messages.conversation')})}>
      <ReconnectingBanner />
      <QueryView query={conversationQuery} skeleton={<MessageListSkeleton />}>
        {conversation => (
          <QueryView query={history.query} skeleton={<MessageListSkeleton />}>
            {() => <MessageList conversation={conversation} history={history} />}
          </QueryView>
        )}
      </QueryView>
      <KeyboardSpacer />
    </Screen>
  );
}
