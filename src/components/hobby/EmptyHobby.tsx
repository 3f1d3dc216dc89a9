import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {HobbyResponse} from '../../api/generated';
import {EmptyState} from '../states/EmptyState';
import {Button} from '../ui/Button';

export function EmptyHobby({hobby}: {hobby: HobbyResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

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
