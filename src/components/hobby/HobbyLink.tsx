import type {HobbyResponse} from '../../api/generated';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Touchable} from '../ui/Touchable';
import {HobbyBadge} from './HobbyBadge';

const HIT_SLOP = {top: 10, bottom: 10};

export function HobbyLink({hobby}: {hobby: HobbyResponse}) {
  const navigation = useStackNavigation();
  return (
    <Touchable
      role="link"
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('Hobby', {hobbyId: hobby.id})}>
      <HobbyBadge hobby={hobby} />
    </Touchable>
  );
}
