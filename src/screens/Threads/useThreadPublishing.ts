import {useState} from 'react';

import {createThread} from '../../api/generated';
import {usePhotoSubmission} from '../../components/media/formPhotos';
import type {DraftStage} from '../../hooks/useEditorExit';
import {useExitSignal} from '../../hooks/useExitSignal';
import {saveThreadDraft, type ThreadContent} from '../../stores/threadDraftStore';

/** Leaving the screen cancels the uploads. */
export function useThreadPublishing(userId: string, channelId: string) {
  const uploadPhotos = usePhotoSubmission();
  const signal = useExitSignal();
  const [publishStage, setPublishStage] = useState<DraftStage>('editing');

  async function publishThread(content: ThreadContent) {
    const {title, body, idempotencyKey} = saveThreadDraft({userId, channelId, ...content});
    try {
      setPublishStage('uploading');
      const {media} = await uploadPhotos(content, signal);
      setPublishStage('finishing');
      return await createThread({
        path: {channelId},
        body: {title, body, idempotencyKey, media},
        signal,
      });
    } finally {
      setPublishStage('editing');
    }
  }

  return {publishThread, publishStage};
}
