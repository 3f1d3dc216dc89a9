import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useServices} from '../../context/ServicesContext';
import {useMediaAccess} from '../../hooks/useMediaAccess';
import type {CameraMode, LocalVideo} from '../../services/types';
import type {DraftMediaItem} from '../../stores/draftStore';
import {showToast} from '../../stores/toastStore';
import {deleteMediaFiles, importPhoto, importVideo} from './draftFiles';

export type DraftMedia = ReturnType<typeof useDraftMedia>;

/** Edits a draft's media: up to ten photos, or one video. */
export function useDraftMedia(
  items: DraftMediaItem[],
  setItems: (items: DraftMediaItem[]) => void,
) {
  const {t} = useTranslation();
  const services = useServices();
  const access = useMediaAccess();
  const [cameraMode, setCameraMode] = useState<CameraMode | null>(null);
  const {mutate: runImport, isPending: isImporting} = useMutation({
    mutationFn: (importMedia: () => Promise<void>) => importMedia(),
  });

  const hasVideo = items.some(item => item.video);
  const remainingPhotoCount = hasVideo ? 0 : MAX_PHOTO_COUNT - items.length;
  const limitMessage = t('composer.mediaLimitReached', {limit: MAX_PHOTO_COUNT});

  /** Returns whether the draft can take more of `mode`, and tells the member if not. */
  function checkCapacity(mode: CameraMode): boolean {
    const hasCapacity = mode === 'photo' ? remainingPhotoCount > 0 : items.length === 0;
    if (!hasCapacity) {
      showToast(limitMessage);
    }
    return hasCapacity;
  }

  async function addPhotos(uris: string[]) {
    const nextItems = [...items];
    let failureCount = 0;
    // One at a time, because a decoded camera photo takes tens of megabytes.
    for (const uri of uris.slice(0, remainingPhotoCount)) {
      try {
        nextItems.push(await importPhoto(services, uri));
        setItems([...nextItems]);
      } catch {
        failureCount += 1;
      }
    }
    if (failureCount > 0) {
      showToast(t('composer.unreadablePhotos', {count: failureCount}));
    } else if (uris.length > remainingPhotoCount) {
      showToast(limitMessage);
    }
  }

  async function addFirstVideo([video]: LocalVideo[]) {
    if (video) {
      setItems([await importVideo(services, video)]);
    }
  }

  async function openCamera(mode: CameraMode) {
    const canCapture = checkCapacity(mode) && (await access.requestPermission('camera'));
    if (canCapture && (mode === 'photo' || (await access.requestPermission('microphone')))) {
      setCameraMode(mode);
    }
  }

  return {
    items,
    hasVideo,
    canAddPhotos: remainingPhotoCount > 0,
    isImporting,
    cameraMode,
    openCamera,
    closeCamera: () => setCameraMode(null),
    choosePhotos: () =>
      checkCapacity('photo') &&
      runImport(() => access.pickPhotos(remainingPhotoCount).then(addPhotos)),
    chooseVideo: () =>
      checkCapacity('video') && runImport(() => access.pickVideo().then(addFirstVideo)),
    addCapturedPhoto: (uri: string) => runImport(() => addPhotos([uri])),
    addCapturedVideo: (video: LocalVideo) => runImport(() => addFirstVideo([video])),
    removeItem: (item: DraftMediaItem) => {
      setItems(items.filter(other => other !== item));
      deleteMediaFiles(services.fileStore, [item]);
    },
    moveItem: (item: DraftMediaItem, targetIndex: number) => {
      const others = items.filter(other => other !== item);
      setItems([...others.slice(0, targetIndex), item, ...others.slice(targetIndex)]);
    },
    setAltText: (item: DraftMediaItem, altText: string) =>
      setItems(items.map(other => (other === item ? {...item, altText} : other))),
  };
}
