import {deleteDraft} from '../../components/media/draftFiles';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import {type DraftStage, useEditorExit} from '../../hooks/useEditorExit';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {PublishState} from './usePublishing';

interface ComposerState {
  state: PublishState;
  hasDraft: boolean;
  isImporting: boolean;
  originProjectId: string | undefined;
}

function getDraftStage({stage}: PublishState): DraftStage {
  return stage === 'uploading' || stage === 'finishing' ? stage : 'editing';
}

/**
 * Shows the published post in the feed, or in the project that the composer was opened from. Any
 * other exit asks what to do with the draft.
 */
export function useComposerExit({
  state,
  hasDraft,
  isImporting,
  originProjectId,
}: ComposerState): void {
  const navigation = useStackNavigation();
  const {fileStore} = useServices();
  const userId = useAccount().id;
  const post = state.stage === 'published' ? state.post : undefined;

  useEditorExit({
    hasChanges: hasDraft,
    isSaved: post !== undefined,
    draftStage: isImporting ? 'importing' : getDraftStage(state),
    deleteDraft: () => deleteDraft(fileStore, userId),
    openResult:
      post &&
      (() =>
        originProjectId && post.project?.id === originProjectId
          ? navigation.popTo('Project', {projectId: originProjectId})
          : navigation.popTo('Tabs', {screen: 'Feed', params: {publishedPostId: post.id}})),
  });
}
