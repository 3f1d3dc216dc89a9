import {useMutation, useQueryClient} from '@tanstack/react-query';
import {nanoid} from 'nanoid/non-secure';
import {useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';

import {updateCachedItem} from '../../api/cacheUpdates';
import {type CommentResponse, updateComment} from '../../api/generated';
import {useEditorExit} from '../../hooks/useEditorExit';
import {addCachedComment} from './commentCache';
import {type CommentSubject, submitComment} from './commentSubject';

interface CommentDraft {
  text: string;
  replyTarget: CommentResponse | null;
  idempotencyKey: string;
}

/** Every change makes a new key, so only an unchanged retry returns the first result. */
function createDraft(text = '', replyTarget: CommentResponse | null = null): CommentDraft {
  return {text, replyTarget, idempotencyKey: nanoid()};
}

function getReplyPrefix(comment: CommentResponse | null): string {
  return comment?.author && !comment.author.isDeleted ? `@${comment.author.handle} ` : '';
}

/** The state of the comment field. Editing a comment sets the unsent draft aside without losing it. */
export function useCommentInput(
  subject: CommentSubject,
  onCreated: (comment: CommentResponse) => void,
) {
  const queryClient = useQueryClient();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState(() => createDraft());
  const [editedComment, setEditedComment] = useState<CommentResponse | null>(null);

  const typedText = draft.text.replace(getReplyPrefix(draft.replyTarget), '');
  useEditorExit({hasChanges: typedText.trim() !== '' || editedComment !== null, isSaved: false});

  const focusInput = () => inputRef.current?.focus();

  const createMutation = useMutation({
    mutationFn: ({text, replyTarget, idempotencyKey}: CommentDraft) =>
      submitComment(subject, {body: text, parentId: replyTarget?.id, idempotencyKey}),
    onSuccess: ({data: comment}) => {
      addCachedComment(queryClient, subject, comment);
      onCreated(comment);
      setDraft(createDraft());
    },
  });

  const editMutation = useMutation({
    mutationFn: ({id, body}: CommentResponse) =>
      updateComment({path: {commentId: id}, body: {body}}),
    onSuccess: ({data: comment}) => {
      updateCachedItem(queryClient, comment.id, comment);
      setEditedComment(null);
    },
  });

  return {
    inputRef,
    text: editedComment?.body ?? draft.text,
    isEditing: editedComment !== null,
    replyTarget: draft.replyTarget,
    isSending: createMutation.isPending || editMutation.isPending,
    focusInput,
    changeText: (text: string) =>
      editedComment
        ? setEditedComment({...editedComment, body: text})
        : setDraft(createDraft(text, draft.replyTarget)),
    startReply: (comment: CommentResponse) => {
      setEditedComment(null);
      setDraft(createDraft(getReplyPrefix(comment) + typedText, comment));
      focusInput();
    },
    startEdit: (comment: CommentResponse) => {
      setEditedComment(comment);
      focusInput();
    },
    cancelReplyOrEdit: () =>
      editedComment ? setEditedComment(null) : setDraft(createDraft(typedText)),
    sendComment: () => {
      Keyboard.dismiss();
      return editedComment ? editMutation.mutate(editedComment) : createMutation.mutate(draft);
    },
  };
}
