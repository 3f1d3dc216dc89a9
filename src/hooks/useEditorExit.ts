import {useIsFocused, useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';

import {closeDialog, showConfirmation} from '../stores/dialogStore';
import {showToast} from '../stores/toastStore';

/** At 'finishing' the editor cannot be left, because the server may already have the draft. */
export type DraftStage = 'editing' | 'importing' | 'uploading' | 'finishing';

const MESSAGE_KEY_BY_STAGE = {
  editing: 'common.keepDraftMessage',
  importing: 'composer.leaveWhileImportingMessage',
  uploading: 'composer.leaveWhileUploadingMessage',
} as const;

interface EditorState {
  hasChanges: boolean;
  isSaved: boolean;
  /** Replaces the editor with what it has created, instead of going back. */
  openResult?: () => void;
  /** For an editor that stores a draft, which the member can then also keep. */
  deleteDraft?: () => void;
  draftStage?: DraftStage;
}

/** Closes an editing screen once it has saved, and asks before any back action discards changes. */
export function useEditorExit({
  hasChanges,
  isSaved,
  openResult,
  deleteDraft,
  draftStage = 'editing',
}: EditorState): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  usePreventRemove((hasChanges || draftStage === 'importing') && !isSaved, ({data}) => {
    if (draftStage === 'finishing') {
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
            message: t(MESSAGE_KEY_BY_STAGE[draftStage]),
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
    if (draftStage === 'finishing' && isFocused) {
      closeDialog();
    }
  }, [draftStage, isFocused]);

  const deleteSavedDraft = useEffectEvent(() => deleteDraft?.());
  useEffect(() => {
    if (isSaved) {
      deleteSavedDraft();
    }
  }, [isSaved]);

  // A notification can open a screen above the editor, which `closeEditor` would remove instead.
  const closeEditor = useEffectEvent(() => (openResult ?? navigation.goBack)());
  useEffect(() => {
    if (isSaved && isFocused) {
      closeEditor();
    }
  }, [isSaved, isFocused]);
}
