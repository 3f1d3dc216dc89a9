import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';

import {showConfirmation} from '../stores/dialogStore';

interface EditorState {
  hasChanges: boolean;
  isSaved: boolean;
  /** Replaces the editor with what it has created, instead of going back. */
  openResult?: () => void;
  /** Called when the member saves or discards the changes. */
  onExit?: () => void;
}

/** Closes an editing screen once it has saved, and asks before any back action discards changes. */
export function useEditorExit({hasChanges, isSaved, openResult, onExit}: EditorState): void {
  const navigation = useNavigation();

  usePreventRemove(hasChanges && !isSaved, ({data}) =>
    showConfirmation({
      title: t('common.discardChangesTitle'),
      message: t('common.discardChangesMessage'),
      actions: [
        {
          label: t('common.discard'),
          isDestructive: true,
          onPress: () => {
            onExit?.();
            navigation.dispatch(data.action);
          },
        },
      ],
    }),
  );

  const closeEditor = useEffectEvent(() => {
    onExit?.();
    (openResult ?? navigation.goBack)();
  });
  useEffect(() => {
    if (isSaved) {
      closeEditor();
    }
  }, [isSaved]);
}
