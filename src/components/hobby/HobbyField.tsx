import Tag from 'lucide-react-native/icons/tag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useHobbyCatalogQuery} from '../../hooks/useHobbyCatalogQuery';
import {listAllHobbies, searchHobbies} from '../../utils/hobbySearch';
import {Card} from '../ui/Card';
import {FieldError} from '../ui/FieldError';
import {ListRow} from '../ui/ListRow';
import {SearchField} from '../ui/SearchField';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {HobbyBadge} from './HobbyBadge';
import {HobbyChips} from './HobbyChips';

const MAX_VISIBLE_HOBBIES = 40;

interface HobbyFieldProps {
  hobbyId: number | null;
  error?: string;
  disabled: boolean;
  onChange: (hobbyId: number) => void;
}

/** Offers the member's own hobbies first, and the whole catalog through search. */
export function HobbyField({hobbyId, error, disabled, onChange}: HobbyFieldProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const ownHobbies = useAccount().hobbies;
  const {data: catalog} = useHobbyCatalogQuery();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [searchText, setSearchText] = useState('');

  const otherHobbies = (catalog ? listAllHobbies(catalog) : []).filter(
    hobby => !ownHobbies.some(({id}) => id === hobby.id),
  );
  const allHobbies = [...ownHobbies, ...otherHobbies];
  const selectedHobby = allHobbies.find(hobby => hobby.id === hobbyId);

  function selectHobby(selectedId: number) {
    onChange(selectedId);
    setIsSheetVisible(false);
  }

  return (
    <View style={tw`gap-1.5`}>
      <Card style={Boolean(error) && tw`border-danger`}>
        <ListRow
          icon={Tag}
          label={t('composer.hobby')}
          value={
            selectedHobby ? (
              <HobbyBadge hobby={selectedHobby} />
            ) : (
              <Text color="muted">{t('composer.chooseHobby')}</Text>
            )
          }
          disabled={disabled}
          onPress={() => setIsSheetVisible(true)}
        />
        <Sheet
          isVisible={isSheetVisible}
          title={t('composer.chooseHobby')}
          onClose={() => setIsSheetVisible(false)}
          onHidden={() => setSearchText('')}>
          <View style={tw`px-4 pt-1`}>
            <SearchField
              label={t('hobbies.searchLabel', {total: allHobbies.length})}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={tw`h-80`}
            contentContainerStyle={tw`p-4`}>
            <HobbyChips
              role="radio"
              hobbies={searchHobbies(allHobbies, searchText).slice(0, MAX_VISIBLE_HOBBIES)}
              selectedIds={selectedHobby ? [selectedHobby.id] : []}
              onPress={selectHobby}
            />
          </ScrollView>
        </Sheet>
      </Card>
      <FieldError message={error} />
    </View>
  );
}
