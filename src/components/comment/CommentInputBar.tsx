import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import {type RefObject, useImperativeHandle} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import type {CommentResponse} from '../../api/generated';
import {MAX_COMMENT_GRAPHEMES} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useIsOnline} from '../../hooks/useIsOnline';
import {validateTextLength} from '../../utils/validation';
import {HighlightedTextInput} from '../post/HighlightedTextInput';
import {Avatar} from '../ui/Avatar';
import {BarNotice} from '../ui/BarNotice';
import {FieldError} from '../ui/FieldError';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {MentionSuggestions} from '../user/MentionSuggestions';
import type {CommentSubject} from './commentSubject';
import {useCommentInput} from './useCommentInput';

export interface CommentInputHandle {
  focusInput: () => void;
  startReply: (comment: CommentResponse) => void;
  startEdit: (comment: CommentResponse) => void;
}

export type CommentInputRef = RefObject<CommentInputHandle | null>;

interface CommentInputBarProps {
  ref: CommentInputRef;
  subject: CommentSubject;
  onCreated: (comment: CommentResponse) => void;
}

/** The text is state of this component, so typing re-renders no comment. */
export function CommentInputBar({ref, subject, onCreated}: CommentInputBarProps) {
  const input = useCommentInput(subject, onCreated);
  useImperativeHandle(ref, () => input);

  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const account = useAccount();
  const isOnline = useIsOnline();
  const error = validateTextLength(input.text, MAX_COMMENT_GRAPHEMES);
  const replyNotice =
    input.replyTarget?.author &&
    t('comments.replyingTo', {name: input.replyTarget.author.displayName});
  const notice = input.isEditing ? t(`comments.${subject.type}.editing`) : replyNotice;

  // Text that was typed before the lock stays in the field, so that it can be copied.
  if (subject.isLocked && input.text === '') {
    return <BarNotice icon={Lock} message={t('threads.lockedNotice')} />;
  }
  return (
    <View style={tw`gap-2`}>
      <MentionSuggestions text={input.text} onChange={input.changeText} />
      {notice ? (
        <View style={tw`-my-2 flex-row items-center`}>
          <Text variant="secondary" color="muted" numberOfLines={1} style={tw`flex-1`}>
            {notice}
          </Text>
          <IconButton
            icon={X}
            variant="muted"
            label={t('common.cancel')}
            onPress={input.cancelReplyOrEdit}
          />
        </View>
      ) : null}
      <FieldError message={error} />
      <View style={tw`flex-row items-end gap-2.5`}>
        <View style={tw`mb-1`}>
          <Avatar user={account} size={36} />
        </View>
        <View style={tw`flex-1 rounded-[22px] border border-border bg-card px-4`}>
          <HighlightedTextInput
            ref={input.inputRef}
            aria-label={t(`comments.${subject.type}.inputLabel`)}
            placeholder={t(`comments.${subject.type}.placeholder`)}
            readOnly={input.isSending}
            value={input.text}
            onChangeText={input.changeText}
            style={tw`max-h-36 pb-2.5 pt-2.5`}
          />
        </View>
        {input.isSending ? (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={colors.accent}
            style={tw`size-11`}
          />
        ) : (
          <IconButton
            icon={ArrowUp}
            variant="accent"
            label={t('comments.send')}
            disabled={!isOnline || input.text.trim() === '' || error !== undefined}
            onPress={input.sendComment}
          />
        )}
      </View>
    </View>
  );
}
