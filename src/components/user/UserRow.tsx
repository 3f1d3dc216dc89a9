import {View} from 'react-native';

import type {UserCardResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Avatar} from '../ui/Avatar';
import {RowCard} from '../ui/RowCard';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {FollowButton} from './FollowButton';

export function UserRow({user, onOpen}: {user: UserCardResponse; onOpen?: () => void}) {
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  function openProfile() {
    onOpen?.();
    navigation.push('Profile', {userId: user.id});
  }

  return (
    <RowCard>
      <Touchable onPress={openProfile} style={tw`flex-1 flex-row`}>
        <UserIdentity user={user} />
      </Touchable>
      <FollowButton user={user} isCompact />
    </RowCard>
  );
}

export function UserIdentity({user}: {user: UserCardResponse}) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-1 flex-row items-center gap-3`}>
      <Avatar user={user} size={44} />
      <View style={tw`flex-1`}>
        <Text variant="name" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="handle" color="muted" numberOfLines={1}>
          @{user.handle}
        </Text>
      </View>
    </View>
  );
}
