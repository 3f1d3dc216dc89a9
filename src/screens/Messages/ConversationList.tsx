import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {GroupedRow} from '../../components/ui/GroupedRow';
import {SearchField} from '../../components/ui/SearchField';
import {MAX_SEARCH_LENGTH} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useDebouncedSearchText} from '../../hooks/useSearchQueries';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {ConversationRow} from './ConversationRow';
import {useConversations} from './useConversations';

export function ConversationList() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const [text, setText] = useState('');
  const searchText = useDebouncedSearchText(text);
  const conversations = useConversations(searchText);

  return (
    <>
      <View style={tw`px-4 pt-3`}>
        <SearchField
          label={t('messages.searchLabel')}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <PaginatedList
        source={conversations}
        keyboardDismissMode="on-drag"
        renderItem={(conversation, index) => (
          <GroupedRow index={index} rowCount={conversations.items.length}>
            <ConversationRow conversation={conversation} />
          </GroupedRow>
        )}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            emoji={searchText ? '🧐' : '💌'}
            title={t(searchText ? 'messages.noMatchesTitle' : 'messages.emptyTitle')}
            message={t(searchText ? 'messages.noMatchesMessage' : 'messages.emptyMessage')}
            action={
              <Button
                label={t('messages.start')}
                onPress={() => navigation.navigate('NewMessage')}
              />
            }
          />
        }
      />
    </>
  );
}
