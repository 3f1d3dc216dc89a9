import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {showMenu} from '../../stores/dialogStore';
import {formatAge} from '../../utils/dates';
import {HobbyBadge} from '../hobby/HobbyBadge';
import {Avatar} from '../ui/Avatar';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {usePostMenuActions} from './usePostMenuActions';

export function PostHeader({post}: {post: PostResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const menuActions = usePostMenuActions(post);

  return (
    <View style={tw.style('flex-row items-center ps-3', menuActions.length === 0 && 'pe-3')}>
      <Avatar user={post.author} size={44} />
      <View style={tw`mx-2.5 flex-1`}>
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
      <View style={tw`max-w-2/5`}>
        <HobbyBadge hobby={post.hobby} />
      </View>
      {menuActions.length > 0 && (
        <IconButton
          icon={EllipsisVertical}
          variant="muted"
          label={t('post.options')}
          onPress={() => showMenu(menuActions)}
        />
      )}
    </View>
  );
}
