import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {showMenu} from '../../stores/dialogStore';
import {HobbyLink} from '../hobby/HobbyLink';
import {IconButton} from '../ui/IconButton';
import {AuthorLine} from '../user/AuthorLine';
import {usePostMenuActions} from './usePostMenuActions';

export function PostHeader({post, onRemoved}: {post: PostResponse; onRemoved?: () => void}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isNarrow = useIsNarrowScreen();
  const menuActions = usePostMenuActions(post, onRemoved);

  return (
    <View style={tw`flex-row items-center ps-3`}>
      <AuthorLine author={post.author} createdAt={post.createdAt} />
      <View style={tw`max-w-1/3`}>
        <HobbyLink hobby={post.hobby} isEmojiOnly={isNarrow} />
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
