import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../components/states/EmptyState';
import {Button} from '../../components/ui/Button';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {clearRecentSearches, useRecentSearchStore} from '../../stores/recentSearchStore';

export function RecentSearches({onSelect}: {onSelect: (text: string) => void}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const userId = useAccount().id;
  const searches = useRecentSearchStore(state => state.searchesByUserId[userId]) ?? [];

  if (searches.length === 0) {
    return (
      <EmptyState emoji="🔍" title={t('search.startTitle')} message={t('search.startMessage')} />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('search.recent')}
        action={
          <Button
            isCompact
            variant="plain"
            label={t('search.clearRecent')}
            onPress={() => clearRecentSearches(userId)}
          />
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
    </>
  );
}
