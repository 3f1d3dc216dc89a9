import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {UserSummaryResponse} from '../../api/generated';
import {listFolloweesInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {GroupedRow} from '../../components/ui/GroupedRow';
import {SearchField} from '../../components/ui/SearchField';
import {MAX_SEARCH_LENGTH} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useDebouncedSearchText, useUserSearchQuery} from '../../hooks/useSearchQueries';

interface MemberSearchListProps {
  /** Between the search field and the list. */
  header?: ReactNode;
  renderUser: (user: UserSummaryResponse) => ReactElement;
}

/** Lists the members whom the member follows, and finds anyone else by search. */
export function MemberSearchList({header, renderUser}: MemberSearchListProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const userId = useAccount().id;
  const [text, setText] = useState('');
  const searchText = useDebouncedSearchText(text);
  const searchQuery = useUserSearchQuery(searchText);
  const followees = usePaginatedQuery(listFolloweesInfiniteOptions({path: {userId}}));
  const matches = searchQuery.data?.items.filter(({id}) => id !== userId) ?? [];

  function renderRow(user: UserSummaryResponse, index: number, users: UserSummaryResponse[]) {
    return (
      <GroupedRow key={user.id} index={index} rowCount={users.length}>
        {renderUser(user)}
      </GroupedRow>
    );
  }

  return (
    <>
      <View style={tw`gap-3 px-4 pt-3`}>
        <SearchField
          label={t('messages.memberSearchLabel')}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {header}
      </View>
      {searchText === '' ? (
        <PaginatedList
          source={followees}
          keyboardDismissMode="on-drag"
          renderItem={(user, index) => renderRow(user, index, followees.items)}
          skeleton={<RowListSkeleton />}
          emptyState={
            <EmptyState
              emoji="🔍"
              title={t('search.startTitle')}
              message={t('messages.noFolloweesMessage')}
            />
          }
        />
      ) : (
        <FormScrollView contentContainerStyle={tw`pt-3`}>
          <QueryView query={searchQuery} skeleton={<RowListSkeleton />}>
            {() =>
              matches.length > 0 ? (
                matches.map(renderRow)
              ) : (
                <EmptyState
                  emoji="🧐"
                  title={t('search.noResultsTitle')}
                  message={t('messages.noMembersMessage')}
                />
              )
            }
          </QueryView>
        </FormScrollView>
      )}
    </>
  );
}
