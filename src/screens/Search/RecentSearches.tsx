import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {useTheme} from '../../context/ThemeContext';

interface RecentSearchesProps {
  searches: string[];
  onSelect: (text: string) => void;
  onClear: () => void;
}

export function RecentSearches({searches, onSelect, onClear}: RecentSearchesProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <View style={tw`mb-4`}>
      <SectionHeader
        title={t('search.recent')}
        action={
          <Button isCompact variant="plain" label={t('search.clearRecent')} onPress={onClear} />
        }
      />
      <View style={tw`px-4`}>
        <ListGroup>
          {searches.map(text => (
            <ListRow
              key={text}
              icon={Clock}
              label={text}
              hasChevron={false}
              onPress={() => onSelect(text)}
            />
          ))}
        </ListGroup>
      </View>
    </View>
  );
}
