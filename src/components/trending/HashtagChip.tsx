import type {HashtagTrendResponse} from '../../api/generated';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatCompactCount} from '../../utils/numbers';
import {Chip} from '../ui/Chip';

export function HashtagChip({trend: {name, postCount}}: {trend: HashtagTrendResponse}) {
  const navigation = useStackNavigation();
  return (
    <Chip
      label={`#${name}`}
      detail={formatCompactCount(postCount)}
      onPress={() => navigation.push('Hashtag', {name})}
    />
  );
}
