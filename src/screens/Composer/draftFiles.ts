import {nanoid} from 'nanoid/non-secure';

import {preparePhoto} from '../../api/uploads';
import type {FileStore, Services} from '../../services/types';
import {type DraftPhoto, getDraft, resetDraft} from '../../stores/draftStore';

/** Copies a picked photo out of the system's cache, which can be cleared at any time. */
export async function importPhoto(services: Services, uri: string): Promise<DraftPhoto> {
  const photo = await preparePhoto(services.imageResizer, uri);
  const fileName = `${nanoid()}.jpg`;
  await services.fileStore.saveFile(photo.uri, fileName);
  return {fileName, byteSize: photo.byteSize, altText: ''};
}

/** Never rejects: a file that cannot be deleted only wastes storage. */
export async function deletePhotoFiles(fileStore: FileStore, photos: DraftPhoto[]): Promise<void> {
  await Promise.allSettled(photos.map(photo => fileStore.deleteFile(photo.fileName)));
}

export function deleteDraft(fileStore: FileStore, userId: string): void {
  deletePhotoFiles(fileStore, getDraft(userId).content.photos);
  resetDraft(userId);
}
