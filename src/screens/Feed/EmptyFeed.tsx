import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/states/EmptyState';
import {CreatorRow} from '../../components/trending/CreatorRow';
import {Button} from '../../components/ui/Button';

export function EmptyFeed() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <EmptyState
        emoji="🧵"
        title={t('feed.emptyTitle')}
        message={t('feed.emptyMessage')}
        action={
          <Button
            label={t('feed.emptyAction')}
            onPress={() => navigation.navigate('Tabs', {screen: 'Trending'})}
          />
        }
      />
      <CreatorRow />
    </>
  );
}
