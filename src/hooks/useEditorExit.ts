import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';

import {closeDialog, showConfirmation} from '../stores/dialogStore';
import {showToast} from '../stores/toastStore';

interface EditorState {
  hasChanges: boolean;
  isSaved: boolean;
  /** Shown instead of leaving, during work that cannot be cancelled. */
  busyMessage?: string | false;
  /** Replaces the editor with what it has created, instead of going back. */
  openResult?: () => void;
  /** For an editor that stores a draft, which the member can then also keep. */
  deleteDraft?: () => void;
}

/** Closes an editing screen once it has saved, and asks before any back action discards changes. */
export function useEditorExit({
  hasChanges,
  isSaved,
  busyMessage,
  openResult,
  deleteDraft,
}: EditorState): void {
  const navigation = useNavigation();

  usePreventRemove((hasChanges || Boolean(busyMessage)) && !isSaved, ({data}) => {
    if (busyMessage) {
      showToast(busyMessage);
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
            message: t('common.keepDraftMessage'),
            actions: [{label: t('composer.keepDraft'), onPress: leaveEditor}, discardAction],
          }
        : {
            title: t('common.discardChangesTitle'),
            message: t('common.discardChangesMessage'),
            actions: [discardAction],
          },
    );
  });

  // An open question would still offer to leave.
  useEffect(() => {
    if (busyMessage) {
      closeDialog();
    }
  }, [busyMessage]);

  const closeEditor = useEffectEvent(() => {
    deleteDraft?.();
    (openResult ?? navigation.goBack)();
  });
  useEffect(() => {
    if (isSaved) {
      closeEditor();
    }
  }, [isSaved]);
}
