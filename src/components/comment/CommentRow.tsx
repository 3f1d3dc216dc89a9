import {useMutation, useQueryClient} from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type CommentResponse, deleteComment, type UserSummaryResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useBlockAction} from '../../hooks/useBlockAction';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {showDeletionConfirmation, showMenu} from '../../stores/dialogStore';
import {createReportAction} from '../../stores/reportStore';
import {formatAge} from '../../utils/dates';
import {joinDetails} from '../../utils/details';
import {getShortName} from '../../utils/names';
import {ModerationPill} from '../moderation/ModerationNotice';
import {LinkedSpans} from '../post/LinkedSpans';
import {Avatar} from '../ui/Avatar';
import {IconButton} from '../ui/IconButton';
import {Pill} from '../ui/Pill';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {removeCachedComment} from './commentCache';
import type {CommentInputRef} from './CommentInputBar';
import type {CommentSubject} from './commentSubject';

export interface CommentRowProps {
  comment: CommentResponse;
  subject: CommentSubject;
  inputRef: CommentInputRef;
}

export function CommentRow({comment, subject, inputRef}: CommentRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {author} = comment;

  if (author === null) {
    return (
      <View style={tw`mb-3 flex-row items-center gap-3`}>
        <View style={tw`size-8 rounded-full bg-border`} />
        <Text color="muted">
          {t(
            comment.moderationState === 'visible'
              ? `comments.${subject.type}.deletedPlaceholder`
              : 'comments.hiddenPlaceholder',
          )}
        </Text>
      </View>
    );
  }

  const openProfile = author.isDeleted
    ? undefined
    : () => navigation.push('Profile', {userId: author.id});
  return (
    <View role="group" style={tw`mb-3 flex-row items-start`}>
      <Touchable aria-label={author.displayName} hitSlop={8} onPress={openProfile}>
        <Avatar user={author} size={comment.parentId ? 28 : 32} />
      </Touchable>
      <View style={tw`ms-3 flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center gap-1.5`}>
          <Text variant="bodyStrong" numberOfLines={1} onPress={openProfile} style={tw`shrink`}>
            {getShortName(author)}
          </Text>
          {author.id === subject.authorId && <Pill tone="accent" label={t('comments.author')} />}
          <ModerationPill state={comment.moderationState} />
        </View>
        <Text>
          <LinkedSpans text={comment.body} mentions={comment.mentions} />
        </Text>
        <View style={tw`flex-row flex-wrap gap-x-3`}>
          <Text variant="secondary" color="muted">
            {joinDetails(formatAge(comment.createdAt), comment.isEdited && t('post.edited'))}
          </Text>
          {!subject.isLocked && comment.moderationState === 'visible' && (
            <Touchable
              aria-label={t('comments.replyTo', {name: author.displayName})}
              hitSlop={13}
              onPress={() => inputRef.current?.startReply(comment)}>
              <Text variant="secondaryStrong" color="muted">
                {t('comments.reply')}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      <CommentMenuButton comment={comment} author={author} subject={subject} inputRef={inputRef} />
    </View>
  );
}

function CommentMenuButton({
  comment,
  author,
  subject,
  inputRef,
}: CommentRowProps & {author: UserSummaryResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const userId = useAccount().id;
  const queryClient = useQueryClient();
  const createBlockAction = useBlockAction();
  const deleteMutation = useMutation({
    mutationFn: () => deleteComment({path: {commentId: comment.id}}),
    onSuccess: () => removeCachedComment(queryClient, comment),
  });

  function confirmDeletion() {
    showDeletionConfirmation(
      t(`comments.${subject.type}.deleteTitle`),
      t('post.deleteMessage'),
      deleteMutation.mutate,
    );
  }

  function openMenu() {
    const editAction = {
      icon: Pencil,
      label: t(`comments.${subject.type}.edit`),
      onPress: () => inputRef.current?.startEdit(comment),
    };
    const deleteAction = {
      icon: Trash,
      label: t(`comments.${subject.type}.delete`),
      isDestructive: true,
      onPress: confirmDeletion,
    };
    const readerActions = [
      createReportAction('comment', comment.id),
      ...(author.isDeleted ? [] : [createBlockAction(author)]),
    ];
    if (author.id === userId) {
      showMenu(subject.isLocked ? [deleteAction] : [editAction, deleteAction]);
    } else {
      showMenu(subject.canRemove ? [deleteAction, ...readerActions] : readerActions);
    }
  }

  return (
    <IconButton
      icon={Ellipsis}
      variant="muted"
      label={t(`comments.${subject.type}.options`)}
      onPress={openMenu}
      style={tw`-mt-3 me-1`}
    />
  );
}
