import Tag from 'lucide-react-native/icons/tag';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useHobbyCatalogQuery} from '../../hooks/useHobbyCatalogQuery';
import {useSheet} from '../../hooks/useSheet';
import {listAllHobbies, searchHobbies} from '../../utils/hobbySearch';
import {FieldError} from '../ui/FieldError';
import {ListGroup, ListRow} from '../ui/ListRow';
import {SearchSheet} from '../ui/SearchSheet';
import {Text} from '../ui/Text';
import {HobbyBadge} from './HobbyBadge';
import {HobbyChips} from './HobbyChips';

const MAX_VISIBLE_HOBBIES = 40;

interface HobbyFieldProps extends PropsWithChildren {
  hobbyId: number | null;
  error?: string;
  disabled: boolean;
  onChange: (hobbyId: number) => void;
}

/**
 * Offers the member's own hobbies first, and the whole catalog through search. `children` are
 * further rows of the same card.
 */
export function HobbyField({hobbyId, error, disabled, onChange, children}: HobbyFieldProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const ownHobbies = useAccount().hobbies;
  const {data: catalog} = useHobbyCatalogQuery();
  const [openSheet, sheetState] = useSheet();
  const otherHobbies = (catalog ? listAllHobbies(catalog) : []).filter(
    hobby => !ownHobbies.some(({id}) => id === hobby.id),
  );
  const allHobbies = [...ownHobbies, ...otherHobbies];
  const selectedHobby = allHobbies.find(hobby => hobby.id === hobbyId);

  function selectHobby(selectedId: number) {
    onChange(selectedId);
    sheetState.onClose();
  }

  return (
    <View style={tw`gap-1.5`}>
      <ListGroup style={Boolean(error) && tw`border-danger`}>
        <>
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
            onPress={openSheet}
          />
          <SearchSheet
            {...sheetState}
            title={t('composer.chooseHobby')}
            searchLabel={t('hobbies.searchLabel', {total: allHobbies.length})}>
            {searchText => (
              <View style={tw`px-3 pt-2`}>
                <HobbyChips
                  role="radio"
                  hobbies={searchHobbies(allHobbies, searchText).slice(0, MAX_VISIBLE_HOBBIES)}
                  selectedIds={selectedHobby ? [selectedHobby.id] : []}
                  onPress={selectHobby}
                />
              </View>
            )}
          </SearchSheet>
        </>
        {children}
      </ListGroup>
      <FieldError message={error} />
    </View>
  );
}
