import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

import {createThread} from '../../api/generated';
import {usePhotoSubmission} from '../../components/media/formPhotos';
import {saveThreadDraft, type ThreadContent} from '../../stores/threadDraftStore';

/** Leaving the screen cancels the uploads. While `isFinishing`, the server may already have the thread. */
export function useThreadPublishing(userId: string, channelId: string) {
  const uploadPhotos = usePhotoSubmission();
  const [isFinishing, setIsFinishing] = useState(false);
  const abortControllerRef = useRef<AbortController>(null);

  useFocusEffect(useCallback(() => () => abortControllerRef.current?.abort(), []));

  async function publishThread(content: ThreadContent) {
    const {title, body, idempotencyKey} = saveThreadDraft({userId, channelId, ...content});
    abortControllerRef.current = new AbortController();
    const {media} = await uploadPhotos(content, abortControllerRef.current.signal);
    setIsFinishing(true);
    return createThread({path: {channelId}, body: {title, body, idempotencyKey, media}}).finally(
      () => setIsFinishing(false),
    );
  }

  return {publishThread, isFinishing};
}
