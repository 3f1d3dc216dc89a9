import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {normalizeSearchText} from '../../utils/searchText';
import {Emoji} from './Emoji';
import {Icon} from './Icon';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MIN_SEARCHABLE_COUNT = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  emoji?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  isVisible: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one of `options`. A long list has a search field. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  selectedValue,
  isVisible,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const normalizedText = normalizeSearchText(searchText);
  const matches = normalizedText
    ? options.filter(({label}) => normalizeSearchText(label).includes(normalizedText))
    : options;

  function renderOption({value, label, emoji}: Option<Value>) {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onSelect(value);
          onClose();
        }}
        style={tw`min-h-12 flex-row items-center gap-3 px-4 py-2`}>
        {emoji !== undefined && <Emoji symbol={emoji} size={18} />}
        <Text
          variant={isSelected ? 'button' : 'input'}
          color={isSelected ? 'accent' : 'text'}
          style={tw`shrink`}>
          {label}
        </Text>
        <View style={tw`grow items-end`}>{isSelected && <Icon icon={Check} color="accent" />}</View>
      </Touchable>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      closeLabel={t('common.cancel')}
      onClose={onClose}
      onHidden={() => setSearchText('')}>
      {isSearchable && (
        <View style={tw`px-4 pb-2 pt-1`}>
          <SearchField label={t('search.title')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={({value}) => String(value)}
        renderItem={({item}) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="muted" style={tw`p-8 text-center`}>
            {t('search.noResultsTitle')}
          </Text>
        }
        style={isSearchable && tw`h-96`}
        contentContainerStyle={tw`pb-3`}
      />
    </Sheet>
  );
}
