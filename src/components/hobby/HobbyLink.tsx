import type {HobbyResponse} from '../../api/generated';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Touchable} from '../ui/Touchable';
import {HobbyBadge} from './HobbyBadge';
import {HobbyIcon} from './HobbyIcon';

const HIT_SLOP = {top: 10, bottom: 10, left: 6, right: 6};

export function HobbyLink({hobby, isEmojiOnly}: {hobby: HobbyResponse; isEmojiOnly?: boolean}) {
  const navigation = useStackNavigation();
  return (
    <Touchable
      role="link"
      aria-label={hobby.name}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('Hobby', {hobbyId: hobby.id})}>
      {isEmojiOnly ? <HobbyIcon hobby={hobby} size={32} /> : <HobbyBadge hobby={hobby} />}
    </Touchable>
  );
}
