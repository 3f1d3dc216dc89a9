import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {MAX_SEARCH_LENGTH} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import type {SheetState} from '../../hooks/useSheet';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface SearchSheetProps extends SheetState {
  title: string;
  searchLabel: string;
  children: (searchText: string) => ReactNode;
}

/** A sheet of choices under a search field. `children` are mounted only while it is open. */
export function SearchSheet({searchLabel, children, ...sheetProps}: SearchSheetProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [searchText, setSearchText] = useState('');

  return (
    <Sheet {...sheetProps} closeLabel={t('common.cancel')} onHidden={() => setSearchText('')}>
      <View style={tw`px-4 pb-2 pt-1`}>
        <SearchField
          label={searchLabel}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={tw`h-80`}
        contentContainerStyle={tw`px-1 pb-3`}>
        {children(searchText.trim())}
      </ScrollView>
    </Sheet>
  );
}

export function SheetMessage({message}: {message: string}) {
  const {tw} = useTheme();
  return (
    <Text color="muted" style={tw`px-8 py-6 text-center`}>
      {message}
    </Text>
  );
}
