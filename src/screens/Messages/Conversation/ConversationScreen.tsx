import {useQuery} from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';

import {
  getConversationOptions,
  listMessagesInfiniteOptions,
} from '../../../api/generated/@tanstack/react-query.gen';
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

export function ConversationScreen({route}: RootScreenProps<'Conversation'>) {
  const {t} = useTranslation();
  const {conversationId} = route.params;
  const path = {conversationId};
  const conversationQuery = useQuery({...getConversationOptions({path}), staleTime: 0});
  const history = usePaginatedQuery(listMessagesInfiniteOptions({path}));
  const availableConversation = getAvailableData(conversationQuery);

  return (
    <Screen
      offlineMessage={t('messages.offline')}
      {...(availableConversation
        ? {
            headerContent: <ConversationHeader conversation={availableConversation} />,
            headerEnd: <ConversationMenuButton conversation={availableConversation} />,
            bottomBar: availableConversation.canSend ? (
              <MessageInputBar conversationId={conversationId} />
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
    </Screen>
  );
}
