import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {showMenu} from '../../stores/dialogStore';
import {formatAge} from '../../utils/dates';
import {HobbyLink} from '../hobby/HobbyLink';
import {Avatar} from '../ui/Avatar';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {usePostMenuActions} from './usePostMenuActions';

export function PostHeader({post, onRemoved}: {post: PostResponse; onRemoved?: () => void}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const menuActions = usePostMenuActions(post, onRemoved);

  return (
    <View style={tw`flex-row items-center ps-3`}>
      <Touchable
        onPress={() => navigation.push('Profile', {userId: post.author.id})}
        style={tw`me-1.5 flex-1 flex-row items-center gap-2.5`}>
        <Avatar user={post.author} size={44} />
        <View style={tw`flex-1`}>
          <Text variant="name" numberOfLines={1}>
            {post.author.displayName}
          </Text>
          <View style={tw`flex-row items-baseline`}>
            <Text variant="handle" color="muted" numberOfLines={1} style={tw`shrink`}>
              @{post.author.handle}
            </Text>
            <Text
              variant="secondary"
              color="muted"
              style={tw`shrink-0`}>{` · ${formatAge(post.createdAt)}`}</Text>
          </View>
        </View>
      </Touchable>
      <View style={tw`max-w-1/3`}>
        <HobbyLink hobby={post.hobby} />
      </View>
      <IconButton
        icon={EllipsisVertical}
        variant="muted"
        label={t('post.options')}
        onPress={() => showMenu(menuActions)}
      />
    </View>
  );
}
