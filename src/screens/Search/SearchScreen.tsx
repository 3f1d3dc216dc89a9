import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FormScrollView} from '../../components/layout/FormScrollView';
import {Screen} from '../../components/layout/Screen';
import {SearchField} from '../../components/ui/SearchField';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {MAX_SEARCH_LENGTH} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useDebouncedSearchText} from '../../hooks/useSearchQueries';
import type {RootScreenProps} from '../../navigation/types';
import {addRecentSearch} from '../../stores/recentSearchStore';
import {ChannelResults, HashtagResults, ProductResults, UserResults} from './SearchResults';
import {SearchSuggestions} from './SearchSuggestions';

const SEGMENTS = ['users', 'hashtags', 'channels', 'products'] as const;
const RESULTS_BY_SEGMENT = {
  users: UserResults,
  hashtags: HashtagResults,
  channels: ChannelResults,
  products: ProductResults,
};

export function SearchScreen({route}: RootScreenProps<'Search'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const userId = useAccount().id;
  const [text, setText] = useState('');
  const [segment, setSegment] = useState(
    SEGMENTS.find(value => value === route.params?.segment) ?? 'users',
  );
  const searchText = useDebouncedSearchText(text);
  const isSearching = text.trim() !== '';
  const Results = RESULTS_BY_SEGMENT[segment];

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText.startsWith('#')) {
      setSegment('hashtags');
    } else if (nextText.startsWith('@')) {
      setSegment('users');
    }
  }

  function recordSearch() {
    if (isSearching) {
      addRecentSearch(userId, text.trim());
    }
  }

  return (
    <Screen title={t('search.title')} offlineMessage={t('search.offline')}>
      <View style={tw`gap-3 px-4 py-3`}>
        <SearchField
          label={t('search.fieldLabel')}
          autoFocus
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={recordSearch}
        />
        <SegmentedControl
          label={t('search.segmentsLabel')}
          options={SEGMENTS.map(value => ({value, label: t(`search.segments.${value}`)}))}
          selectedValue={segment}
          onSelect={setSegment}
        />
      </View>
      <FormScrollView contentContainerStyle={tw`pb-4`}>
        {isSearching ? (
          <Results text={searchText} onOpen={recordSearch} />
        ) : (
          <SearchSuggestions onSelect={changeText} />
        )}
      </FormScrollView>
    </Screen>
  );
}
