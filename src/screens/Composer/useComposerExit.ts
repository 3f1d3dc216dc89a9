import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {deleteDraft} from '../../components/media/draftFiles';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import type {RootScreenProps} from '../../navigation/types';
import {closeDialog, showConfirmation} from '../../stores/dialogStore';
import {showToast} from '../../stores/toastStore';
import type {PublishState} from './usePublishing';

/**
 * Shows the published post in the feed, or in the project that the composer was opened from. Any
 * other exit asks what to do with the draft.
 */
export function useComposerExit(
  state: PublishState,
  hasDraft: boolean,
  originProjectId: string | undefined,
): void {
  const {t} = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Composer'>['navigation']>();
  const {fileStore} = useServices();
  const userId = useAccount().id;

  usePreventRemove(hasDraft && state.stage !== 'published', ({data}) => {
    // The server may already have the post, so this stage cannot be cancelled.
    if (state.stage === 'finishing') {
      showToast(t('composer.finishing'));
      return;
    }
    const leaveComposer = () => navigation.dispatch(data.action);
    const discardDraft = () => {
      deleteDraft(fileStore, userId);
      leaveComposer();
    };
    showConfirmation({
      title: t('composer.leaveTitle'),
      message: t(
        state.stage === 'uploading'
          ? 'composer.leaveWhileUploadingMessage'
          : 'composer.leaveMessage',
      ),
      actions: [
        {label: t('composer.keepDraft'), onPress: leaveComposer},
        {label: t('composer.discardDraft'), isDestructive: true, onPress: discardDraft},
      ],
    });
  });

  useEffect(() => {
    if (state.stage === 'finishing') {
      closeDialog();
    } else if (
      state.stage === 'published' &&
      originProjectId &&
      state.post.project?.id === originProjectId
    ) {
      navigation.popTo('Project', {projectId: originProjectId});
    } else if (state.stage === 'published') {
      navigation.popTo('Tabs', {screen: 'Feed', params: {publishedPostId: state.post.id}});
    }
  }, [state, navigation, originProjectId]);
}
