import {View} from 'react-native';

import type {UserCardResponse, UserSummaryResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Avatar} from '../ui/Avatar';
import {Pill} from '../ui/Pill';
import {RowCard} from '../ui/RowCard';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {FollowButton} from './FollowButton';

interface UserRowProps {
  user: UserCardResponse;
  roleLabel?: string;
  onOpen?: () => void;
}

export function UserRow({user, roleLabel, onOpen}: UserRowProps) {
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  function openProfile() {
    onOpen?.();
    navigation.push('Profile', {userId: user.id});
  }

  return (
    <RowCard>
      <Touchable onPress={openProfile} style={tw`flex-1 flex-row`}>
        <UserIdentity user={user} roleLabel={roleLabel} />
      </Touchable>
      <FollowButton user={user} isCompact />
    </RowCard>
  );
}

export function UserIdentity({user, roleLabel}: {user: UserSummaryResponse; roleLabel?: string}) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-1 flex-row items-center gap-3`}>
      <Avatar user={user} size={44} />
      <View style={tw`flex-1`}>
        <Text variant="name" numberOfLines={2}>
          {user.displayName}
        </Text>
        <View style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
          <Text variant="handle" color="muted" numberOfLines={1} style={tw`shrink`}>
            @{user.handle}
          </Text>
          {roleLabel !== undefined && <Pill tone="accent" label={roleLabel} />}
        </View>
      </View>
    </View>
  );
}
