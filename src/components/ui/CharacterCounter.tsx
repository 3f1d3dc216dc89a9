import {useTranslation} from 'react-i18next';

import {measureTextLength} from '../../utils/graphemes';
import {Text} from './Text';

export function CharacterCounter({text, limit}: {text: string; limit: number}) {
  const {t} = useTranslation();
  const length = measureTextLength(text);
  const isOverLimit = length > limit;

  return (
    <Text
      variant={isOverLimit ? 'secondaryStrong' : 'secondary'}
      color={isOverLimit ? 'danger' : 'muted'}>
      {t('common.characterCount', {length, limit})}
    </Text>
  );
}
