import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {MediaStatus} from '../../api/generated';
import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useMediaAccess} from '../../hooks/useMediaAccess';
import {showToast} from '../../stores/toastStore';

export interface MediaListItem {
  /** Unique within the list. */
  fileName: string;
  altText: string;
  /** Of media that is already on the server. */
  status?: MediaStatus;
  video?: {durationSeconds: number} | null;
}

interface MediaListOptions<Item> {
  items: Item[];
  setItems: (items: Item[]) => void;
  importPhoto: (uri: string) => Promise<Item>;
  /** Shown when the member picks more than the list can take. */
  limitMessage: string;
}

export type MediaList<Item extends MediaListItem> = ReturnType<typeof useMediaList<Item>>;

/** Edits a form's ordered media: adds photos, and moves, describes and removes items. */
export function useMediaList<Item extends MediaListItem>({
  items,
  setItems,
  importPhoto,
  limitMessage,
}: MediaListOptions<Item>) {
  const {t} = useTranslation();
  const {pickPhotos} = useMediaAccess();
  const {mutate: runImport, isPending: isImporting} = useMutation({
    mutationFn: (importMedia: () => Promise<void>) => importMedia(),
  });

  const hasVideo = items.some(item => item.video);
  const remainingPhotoCount = hasVideo ? 0 : MAX_PHOTO_COUNT - items.length;

  async function importPhotos(uris: string[]) {
    const nextItems = [...items];
    let failureCount = 0;
    // One at a time, because a decoded camera photo takes tens of megabytes.
    for (const uri of uris.slice(0, remainingPhotoCount)) {
      try {
        nextItems.push(await importPhoto(uri));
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

  return {
    items,
    hasVideo,
    canAddPhotos: remainingPhotoCount > 0,
    isImporting,
    runImport,
    choosePhotos: () =>
      remainingPhotoCount > 0
        ? runImport(() => pickPhotos(remainingPhotoCount).then(importPhotos))
        : showToast(limitMessage),
    addPhoto: (uri: string) => runImport(() => importPhotos([uri])),
    removeItem: (item: Item) => setItems(items.filter(other => other !== item)),
    moveItem: (item: Item, targetIndex: number) => {
      const others = items.filter(other => other !== item);
      setItems([...others.slice(0, targetIndex), item, ...others.slice(targetIndex)]);
    },
    setAltText: (item: Item, altText: string) =>
      setItems(items.map(other => (other === item ? {...item, altText} : other))),
  };
}
