import {useQueryClient} from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {findListedItem} from '../../api/cacheUpdates';
import type {
  ConversationSummaryResponse,
  PostResponse,
  UserSummaryResponse,
} from '../../api/generated';
import {
  getPostOptions,
  listFolloweesInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {ReconnectingBanner} from '../../components/states/ReconnectingBanner';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {GroupedRow} from '../../components/ui/GroupedRow';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {SearchField} from '../../components/ui/SearchField';
import {TextField} from '../../components/ui/TextField';
import {MAX_MESSAGE_GRAPHEMES, MAX_SEARCH_LENGTH} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useSharePublicPage} from '../../hooks/usePublicPages';
import {useDebouncedSearchText, useUserSearchQuery} from '../../hooks/useSearchQueries';
import type {RootScreenProps} from '../../navigation/types';
import {validateTextLength} from '../../utils/validation';
import {ShareTargetRow} from './ShareTargetRow';
import {useConversations} from './useConversations';
import {createConversationTarget, createUserTarget, useSharing} from './useSharing';

/** Sending moves a conversation to the top. Here that would put another row under the next tap. */
function useStableOrder(items: ConversationSummaryResponse[]): ConversationSummaryResponse[] {
  const [seenIds] = useState(() => new Set<string>());
  items.forEach(({id}) => seenIds.add(id));
  return [...seenIds].flatMap(seenId => items.filter(({id}) => id === seenId));
}

/** Followed members, or the matches of `searchText`, who have no row among `conversations`. */
function useOtherRecipients(
  searchText: string,
  conversations: ConversationSummaryResponse[],
): UserSummaryResponse[] {
  const userId = useAccount().id;
  const followees = usePaginatedQuery(listFolloweesInfiniteOptions({path: {userId}})).items;
  const matches = useUserSearchQuery(searchText).data?.items ?? [];
  const listedIds = conversations.map(
    ({isGroup, previewMembers}) => !isGroup && previewMembers[0]?.id,
  );

  return (searchText ? matches : followees).filter(
    ({id}) => id !== userId && !listedIds.includes(id),
  );
}

export function ShareScreen({route}: RootScreenProps<'Share'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const queryClient = useQueryClient();
  const sharePublicPage = useSharePublicPage();
  const [note, setNote] = useState('');
  const [text, setText] = useState('');
  const searchText = useDebouncedSearchText(text);
  const conversations = useConversations(searchText);
  const orderedConversations = useStableOrder(conversations.items);
  const otherRecipients = useOtherRecipients(searchText, conversations.items);
  const {type, id} = route.params;
  const sharing = useSharing({
    ...(type === 'products' ? {productId: id} : {postId: id}),
    text: note,
  });

  function shareLink() {
    const post =
      queryClient.getQueryData(getPostOptions({path: {postId: id}}).queryKey) ??
      findListedItem<PostResponse>(queryClient, id);
    sharePublicPage(`${type}/${id}`, type === 'posts' ? post?.author.id : undefined);
  }

  return (
    <Screen
      title={t('post.share')}
      offlineMessage={t('messages.offline')}
      bottomBar={
        <TextField
          isLabelInline
          isRounded
          label={t('messages.noteLabel')}
          error={validateTextLength(note, MAX_MESSAGE_GRAPHEMES)}
          value={note}
          onChangeText={setNote}
        />
      }>
      <ReconnectingBanner />
      <View style={tw`gap-3 px-4 pt-3`}>
        <SearchField
          label={t('messages.shareSearchLabel')}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <ListGroup>
          <ListRow icon={Share} label={t('messages.shareLink')} onPress={shareLink} />
        </ListGroup>
      </View>
      <PaginatedList
        source={{...conversations, items: orderedConversations}}
        keyboardDismissMode="on-drag"
        renderItem={(conversation, index) => (
          <GroupedRow index={index} rowCount={conversations.items.length}>
            <ShareTargetRow target={createConversationTarget(conversation)} sharing={sharing} />
          </GroupedRow>
        )}
        skeleton={<RowListSkeleton />}
        emptyState={
          otherRecipients.length === 0 && (
            <EmptyState
              emoji="🔍"
              title={t(searchText ? 'search.noResultsTitle' : 'search.startTitle')}
              message={t(searchText ? 'messages.noMembersMessage' : 'messages.noFolloweesMessage')}
            />
          )
        }
        endContent={otherRecipients.map((user, index) => (
          <GroupedRow key={user.id} index={index} rowCount={otherRecipients.length}>
            <ShareTargetRow target={createUserTarget(user)} sharing={sharing} />
          </GroupedRow>
        ))}
      />
    </Screen>
  );
}
