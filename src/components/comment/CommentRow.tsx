import {useMutation, useQueryClient} from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  type CommentResponse,
  deleteComment,
  type PostResponse,
  type UserSummaryResponse,
} from '../../api/generated';
import {LinkedSpans} from '../../components/post/LinkedSpans';
import {Avatar} from '../../components/ui/Avatar';
import {IconButton} from '../../components/ui/IconButton';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useBlockUser} from '../../hooks/useBlockUser';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {showConfirmation, showMenu} from '../../stores/dialogStore';
import {formatAge} from '../../utils/dates';
import {removeCachedComment} from './commentCache';
import type {CommentInputRef} from './CommentInputBar';

export interface CommentRowProps {
  comment: CommentResponse;
  post: PostResponse;
  inputRef: CommentInputRef;
}

export function CommentRow({comment, post, inputRef}: CommentRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {author} = comment;

  if (author === null) {
    return (
      <View style={tw`mb-3 flex-row items-center gap-3`}>
        <View style={tw`size-8 rounded-full bg-border`} />
        <Text color="muted">{t('comments.deletedPlaceholder')}</Text>
      </View>
    );
  }

  const openProfile = () => navigation.push('Profile', {userId: author.id});
  return (
    <View role="listitem" style={tw`mb-3 flex-row items-start`}>
      <Touchable aria-label={author.displayName} hitSlop={8} onPress={openProfile}>
        <Avatar user={author} size={comment.parentId ? 28 : 32} />
      </Touchable>
      <View style={tw`ms-3 flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center gap-1.5`}>
          <Text variant="bodyStrong" numberOfLines={1} onPress={openProfile} style={tw`shrink`}>
            {author.handle}
          </Text>
          {author.id === post.author.id && (
            <View style={tw`rounded-full bg-accentTint px-2 py-0.5`}>
              <Text variant="label" color="accent">
                {t('comments.author')}
              </Text>
            </View>
          )}
        </View>
        <Text>
          <LinkedSpans text={comment.body} mentions={comment.mentions} />
        </Text>
        <View style={tw`flex-row flex-wrap gap-x-3`}>
          <Text variant="secondary" color="muted">
            {formatAge(comment.createdAt)}
            {comment.isEdited && ` · ${t('post.edited')}`}
          </Text>
          <Touchable
            aria-label={t('comments.replyTo', {name: author.displayName})}
            hitSlop={13}
            onPress={() => inputRef.current?.startReply(comment)}>
            <Text variant="secondaryStrong" color="muted">
              {t('comments.reply')}
            </Text>
          </Touchable>
        </View>
      </View>
      <CommentMenuButton comment={comment} author={author} post={post} inputRef={inputRef} />
    </View>
  );
}

function CommentMenuButton({
  comment,
  author,
  post,
  inputRef,
}: CommentRowProps & {author: UserSummaryResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const userId = useAccount().id;
  const queryClient = useQueryClient();
  const confirmBlock = useBlockUser();
  const deleteMutation = useMutation({
    mutationFn: () => deleteComment({path: {commentId: comment.id}}),
    onSuccess: () => removeCachedComment(queryClient, comment),
  });

  function confirmDeletion() {
    showConfirmation({
      title: t('comments.deleteTitle'),
      message: t('post.deleteMessage'),
      actions: [{label: t('common.delete'), isDestructive: true, onPress: deleteMutation.mutate}],
    });
  }

  function openMenu() {
    const editAction = {
      icon: Pencil,
      label: t('comments.edit'),
      onPress: () => inputRef.current?.startEdit(comment),
    };
    const deleteAction = {
      icon: Trash,
      label: t('comments.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    };
    const blockAction = {
      icon: Ban,
      label: t('profile.blockHandle', {handle: author.handle}),
      isDestructive: true,
      onPress: () => confirmBlock(author),
    };
    if (author.id === userId) {
      showMenu([editAction, deleteAction]);
    } else {
      showMenu(post.author.id === userId ? [deleteAction, blockAction] : [blockAction]);
    }
  }

  return (
    <IconButton
      icon={Ellipsis}
      variant="muted"
      label={t('comments.options')}
      onPress={openMenu}
      style={tw`-mt-3 me-1`}
    />
  );
}
