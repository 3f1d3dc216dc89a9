import {useIsFocused, useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';

import {closeDialog, showConfirmation} from '../stores/dialogStore';
import {showToast} from '../stores/toastStore';

/** At 'finishing' the editor cannot be left, because the server may already have the draft. */
export type PublishStage = 'uploading' | 'finishing';

interface EditorState {
  hasChanges: boolean;
  isSaved: boolean;
  publishStage?: PublishStage;
  /** Replaces the editor with what it has created, instead of going back. */
  openResult?: () => void;
  /** For an editor that stores a draft, which the member can then also keep. */
  deleteDraft?: () => void;
}

/** Closes an editing screen once it has saved, and asks before any back action discards changes. */
export function useEditorExit({
  hasChanges,
  isSaved,
  publishStage,
  openResult,
  deleteDraft,
}: EditorState): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  usePreventRemove(hasChanges && !isSaved, ({data}) => {
    if (publishStage === 'finishing') {
      showToast(t('composer.finishing'));
      return;
    }
    const leaveEditor = () => navigation.dispatch(data.action);
    const discardAction = {
      label: t('common.discard'),
      isDestructive: true,
      onPress: () => {
        deleteDraft?.();
        leaveEditor();
      },
    };
    showConfirmation(
      deleteDraft
        ? {
            title: t('composer.leaveTitle'),
            message: t(
              publishStage === 'uploading'
                ? 'composer.leaveWhileUploadingMessage'
                : 'common.keepDraftMessage',
            ),
            actions: [{label: t('composer.keepDraft'), onPress: leaveEditor}, discardAction],
          }
        : {
            title: t('common.discardChangesTitle'),
            message: t('common.discardChangesMessage'),
            actions: [discardAction],
          },
    );
  });

  // The actions of an open exit confirmation would still leave the editor.
  useEffect(() => {
    if (publishStage === 'finishing' && isFocused) {
      closeDialog();
    }
  }, [publishStage, isFocused]);

  const closeEditor = useEffectEvent(() => {
    deleteDraft?.();
    // A notification can open a screen above the editor, which these actions would remove instead.
    if (isFocused) {
      (openResult ?? navigation.goBack)();
    }
  });
  useEffect(() => {
    if (isSaved) {
      closeEditor();
    }
  }, [isSaved, isFocused]);
}
