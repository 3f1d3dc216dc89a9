import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useServices} from '../../context/ServicesContext';
import {usePickPhotos} from '../../hooks/usePickPhotos';
import type {DraftPhoto} from '../../stores/draftStore';
import {showToast} from '../../stores/toastStore';
import {deletePhotoFiles, importPhoto} from './draftFiles';

export interface DraftPhotos {
  photos: DraftPhoto[];
  isImporting: boolean;
  addPhotos: () => void;
  removePhoto: (photo: DraftPhoto) => void;
  movePhoto: (photo: DraftPhoto, targetIndex: number) => void;
  setAltText: (photo: DraftPhoto, altText: string) => void;
}

export function useDraftPhotos(
  photos: DraftPhoto[],
  setPhotos: (photos: DraftPhoto[]) => void,
): DraftPhotos {
  const {t} = useTranslation();
  const services = useServices();
  const pickPhotos = usePickPhotos();
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const limitMessage = t('composer.photoLimitReached', {limit: MAX_PHOTO_COUNT});

  async function pickAndImportPhotos() {
    const uris = await pickPhotos(remainingCount);
    const nextPhotos = [...photos];
    let failureCount = 0;
    // One at a time, because a decoded camera photo takes tens of megabytes.
    for (const uri of uris.slice(0, remainingCount)) {
      try {
        nextPhotos.push(await importPhoto(services, uri));
        setPhotos([...nextPhotos]);
      } catch {
        failureCount += 1;
      }
    }
    if (failureCount > 0) {
      showToast(t('composer.unreadablePhotos', {count: failureCount}));
    } else if (uris.length > remainingCount) {
      showToast(limitMessage);
    }
  }
  const importing = useMutation({mutationFn: pickAndImportPhotos});

  return {
    photos,
    isImporting: importing.isPending,
    addPhotos: () => (remainingCount > 0 ? importing.mutate() : showToast(limitMessage)),
    removePhoto: photo => {
      setPhotos(photos.filter(other => other !== photo));
      deletePhotoFiles(services.fileStore, [photo]);
    },
    movePhoto: (photo, targetIndex) => {
      const others = photos.filter(other => other !== photo);
      setPhotos([...others.slice(0, targetIndex), photo, ...others.slice(targetIndex)]);
    },
    setAltText: (photo, altText) =>
      setPhotos(photos.map(other => (other === photo ? {...photo, altText} : other))),
  };
}
