import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDraftMediaList} from '../../components/media/useDraftMediaList';
import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useMediaAccess} from '../../hooks/useMediaAccess';
import type {CameraMode, LocalVideo} from '../../services/types';
import type {DraftMediaItem} from '../../stores/draftStore';
import {showToast} from '../../stores/toastStore';

export type DraftMedia = ReturnType<typeof useDraftMedia>;

/** Edits a draft's media: up to ten photos, or one video. */
export function useDraftMedia(
  items: DraftMediaItem[],
  setItems: (items: DraftMediaItem[]) => void,
) {
  const {t} = useTranslation();
  const access = useMediaAccess();
  const [cameraMode, setCameraMode] = useState<CameraMode | null>(null);
  const limitMessage = t('composer.mediaLimitReached', {limit: MAX_PHOTO_COUNT});
  const mediaList = useDraftMediaList(items, setItems, limitMessage);

  /** Returns whether the draft can take more of `mode`, and tells the member if not. */
  function checkCapacity(mode: CameraMode): boolean {
    const hasCapacity = mode === 'photo' ? mediaList.canAddPhotos : items.length === 0;
    if (!hasCapacity) {
      showToast(limitMessage);
    }
    return hasCapacity;
  }

  async function addFirstVideo([video]: LocalVideo[]) {
    if (video) {
      await mediaList.setVideo(video);
    }
  }

  async function openCamera(mode: CameraMode) {
    const canCapture = checkCapacity(mode) && (await access.requestPermission('camera'));
    if (canCapture && (mode === 'photo' || (await access.requestPermission('microphone')))) {
      setCameraMode(mode);
    }
  }

  return {
    ...mediaList,
    cameraMode,
    openCamera,
    closeCamera: () => setCameraMode(null),
    chooseVideo: () =>
      checkCapacity('video') && mediaList.runImport(() => access.pickVideo().then(addFirstVideo)),
    addVideo: (video: LocalVideo) => mediaList.runImport(() => addFirstVideo([video])),
  };
}
