import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect} from 'react';

import {showConfirmation} from '../stores/dialogStore';

interface EditorState {
  hasChanges: boolean;
  isSaved: boolean;
}

/** Closes an editing screen once it has saved, and asks before any back action discards changes. */
export function useEditorExit({hasChanges, isSaved}: EditorState): void {
  const navigation = useNavigation();

  usePreventRemove(hasChanges && !isSaved, ({data}) =>
    showConfirmation({
      title: t('common.discardChangesTitle'),
      message: t('common.discardChangesMessage'),
      actions: [
        {
          label: t('common.discard'),
          isDestructive: true,
          onPress: () => navigation.dispatch(data.action),
        },
      ],
    }),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
}
