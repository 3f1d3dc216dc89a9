import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CatalogResponse} from '../../api/generated';
import {HobbyChips, HobbyChipsSkeleton} from '../../components/hobby/HobbyChips';
import {QueryView} from '../../components/states/QueryView';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {SearchField} from '../../components/ui/SearchField';
import {Tile} from '../../components/ui/Tile';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useHobbyCatalogQuery} from '../../hooks/useHobbyCatalogQuery';
import {listAllHobbies, searchHobbies} from '../../utils/hobbySearch';
import type {HobbySelection} from './useHobbySelection';

export function HobbyBrowser({selection}: {selection: HobbySelection}) {
  return (
    <QueryView query={useHobbyCatalogQuery()} skeleton={<HobbyChipsSkeleton />}>
      {catalog => <CatalogTabs catalog={catalog} selection={selection} />}
    </QueryView>
  );
}

function CatalogTabs({catalog, selection}: {catalog: CatalogResponse; selection: HobbySelection}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const account = useAccount();
  const [searchText, setSearchText] = useState('');
  const [tabIndex, setTabIndex] = useState(0);

  const savedHobbiesTab = {name: t('hobbies.selectedTab'), emoji: '⭐', hobbies: account.hobbies};
  const tabs = [savedHobbiesTab, ...catalog.categories].filter(tab => tab.hobbies.length > 0);
  const allHobbies = listAllHobbies(catalog);
  const isSearching = searchText.trim() !== '';

  return (
    <View style={tw`gap-3`}>
      <View style={tw`px-4`}>
        <SearchField
          label={t('hobbies.searchLabel', {total: allHobbies.length})}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {!isSearching && (
        <HorizontalScroll role="tablist">
          {tabs.map((tab, index) => (
            <Tile
              key={tab.name}
              emoji={tab.emoji}
              label={tab.name}
              isSelected={index === tabIndex}
              onPress={() => setTabIndex(index)}
              style={tw`min-w-15 grow`}
            />
          ))}
        </HorizontalScroll>
      )}
      <View style={tw`px-4`}>
        <HobbyChips
          role="checkbox"
          hobbies={
            isSearching ? searchHobbies(allHobbies, searchText) : (tabs[tabIndex]?.hobbies ?? [])
          }
          selectedIds={selection.selectedIds}
          onPress={selection.toggleHobby}
        />
      </View>
    </View>
  );
}
