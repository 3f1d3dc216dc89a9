import {useTranslation} from 'react-i18next';

import {type CodeSubmission, deleteAccount, requestDeletionCode} from '../../api/generated';
import {signOutLocally} from '../../api/signOut';
import {CodeScreen} from '../../components/auth/CodeScreen';
import {deleteDraft, deleteThreadDrafts} from '../../components/media/draftFiles';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import type {RootScreenProps} from '../../navigation/types';
import {deleteChatDrafts} from '../../stores/chatDraftStore';
import {clearRecentSearches} from '../../stores/recentSearchStore';
import {showToast} from '../../stores/toastStore';

export function ConfirmDeletionScreen({route}: RootScreenProps<'ConfirmDeletion'>) {
  const {t} = useTranslation();
  const {fileStore} = useServices();
  const {id: userId, email} = useAccount();
  const {challengeId, posts} = route.params;

  async function confirmDeletion(submission: CodeSubmission) {
    await deleteAccount({body: {...submission, shouldDeletePosts: posts === 'delete'}});
    deleteDraft(fileStore, userId);
    deleteChatDrafts(userId);
    deleteThreadDrafts(fileStore, userId);
    clearRecentSearches(userId);
    await signOutLocally();
    showToast(t('deletion.done'));
  }

  return (
    <CodeScreen
      email={email}
      initialChallengeId={challengeId}
      submitLabel={t('deletion.submit')}
      isDestructive
      requestCode={() => requestDeletionCode()}
      submitCode={confirmDeletion}
    />
  );
}
