import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {HobbyResponse} from '../../api/generated';
import {EmptyState} from '../../components/states/EmptyState';
import {Button} from '../../components/ui/Button';

export function EmptyFeed({hobby}: {hobby: HobbyResponse | undefined}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (hobby) {
    return (
      <EmptyState
        emoji={hobby.emoji}
        title={t('feed.emptyHobbyTitle', {hobby: hobby.name})}
        message={t('feed.emptyHobbyMessage')}
        action={
          <Button
            label={t('feed.emptyHobbyAction')}
            onPress={() => navigation.navigate('Composer', {hobbyId: hobby.id})}
          />
        }
      />
    );
  }
  return (
    <EmptyState
      emoji="🧵"
      title={t('feed.emptyTitle')}
      message={t('feed.emptyMessage')}
      action={
        <Button label={t('feed.emptyAction')} onPress={() => navigation.navigate('EditHobbies')} />
      }
    />
  );
}
