import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';

import {showConfirmation} from '../stores/dialogStore';
import {showToast} from '../stores/toastStore';

interface EditorState {
  hasChanges: boolean;
  isSaved: boolean;
  /** Refuses to leave, because a request that cannot be cancelled is publishing the draft. */
  isPublishing?: boolean;
  /** Replaces the editor with what it has created, instead of going back. */
  openResult?: () => void;
  /** For an editor that stores a draft, which the member can then also keep. */
  deleteDraft?: () => void;
}

/** Closes an editing screen once it has saved, and asks before any back action discards changes. */
export function useEditorExit({
  hasChanges,
  isSaved,
  isPublishing,
  openResult,
  deleteDraft,
}: EditorState): void {
  const navigation = useNavigation();

  usePreventRemove(hasChanges && !isSaved, ({data}) => {
    if (isPublishing) {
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
