import {View} from 'react-native';

import type {UserSummaryResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatAge} from '../../utils/dates';
import {Avatar} from '../ui/Avatar';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

/** Who wrote a post or thread, and when. It fills the remaining width of its row. */
export function AuthorLine({author, createdAt}: {author: UserSummaryResponse; createdAt: string}) {
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  return (
    <Touchable
      accessible={!author.isDeleted}
      onPress={author.isDeleted ? undefined : () => navigation.push('Profile', {userId: author.id})}
      style={tw`me-1.5 flex-1 flex-row items-center gap-2.5`}>
      <Avatar user={author} size={44} />
      <View style={tw`flex-1`}>
        <Text variant="name" numberOfLines={1}>
          {author.displayName}
        </Text>
        <View style={tw`flex-row items-baseline gap-1`}>
          {!author.isDeleted && (
            <>
              <Text variant="handle" color="muted" numberOfLines={1} style={tw`shrink`}>
                @{author.handle}
              </Text>
              <Text aria-hidden variant="secondary" color="muted">
                ·
              </Text>
            </>
          )}
          <Text variant="secondary" color="muted" style={tw`shrink-0`}>
            {formatAge(createdAt)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
