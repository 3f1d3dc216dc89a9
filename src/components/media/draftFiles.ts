import {nanoid} from 'nanoid/non-secure';

import {ApiError} from '../../api/errors';
import {preparePhoto} from '../../api/uploads';
import {MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS} from '../../config/limits';
import type {FileStore, LocalVideo, Services} from '../../services/types';
import {type DraftMediaItem, getDraft, resetDraft} from '../../stores/draftStore';
import {removeThreadDrafts} from '../../stores/threadDraftStore';

/** Moves a file out of the system's cache, which can be cleared at any time. Returns its name. */
async function storeFile(fileStore: FileStore, uri: string, extension: string): Promise<string> {
  const fileName = `${nanoid()}.${extension}`;
  await fileStore.saveFile(uri, fileName);
  return fileName;
}

export async function importPhoto(
  {imageResizer, fileStore}: Services,
  uri: string,
): Promise<DraftMediaItem> {
  const photo = await preparePhoto(imageResizer, uri);
  return {
    fileName: await storeFile(fileStore, photo.uri, 'jpg'),
    byteSize: photo.byteSize,
    altText: '',
    video: null,
  };
}

export async function importVideo(
  {createVideoPoster, fileStore}: Services,
  {uri, byteSize, durationSeconds}: LocalVideo,
): Promise<DraftMediaItem> {
  if (Math.floor(durationSeconds) > MAX_VIDEO_SECONDS) {
    throw new ApiError(
      'video_too_long',
      `durationSeconds=${durationSeconds} exceeds ${MAX_VIDEO_SECONDS}`,
    );
  }
  if (byteSize > MAX_VIDEO_BYTES) {
    throw new ApiError('video_too_large', `byteSize=${byteSize} exceeds ${MAX_VIDEO_BYTES}`);
  }
  const posterUri = await createVideoPoster(uri).catch(error => {
    throw new ApiError('unsupported_media', `Poster creation failed: ${error}`);
  });
  return {
    fileName: await storeFile(fileStore, uri, 'mp4'),
    byteSize,
    altText: '',
    video: {posterFileName: await storeFile(fileStore, posterUri, 'jpg'), durationSeconds},
  };
}

/** Never rejects: a file that cannot be deleted only wastes storage. */
export async function deleteMediaFiles(
  fileStore: FileStore,
  media: DraftMediaItem[],
): Promise<void> {
  const fileNames = media.flatMap(({fileName, video}) =>
    video ? [fileName, video.posterFileName] : [fileName],
  );
  await Promise.allSettled(fileNames.map(fileName => fileStore.deleteFile(fileName)));
}

export function deleteDraft(fileStore: FileStore, userId: string): void {
  deleteMediaFiles(fileStore, getDraft(userId).content.media);
  resetDraft(userId);
}

/** Deletes the member's thread draft for `channelId`, or for every channel. */
export function deleteThreadDrafts(fileStore: FileStore, userId: string, channelId?: string): void {
  deleteMediaFiles(
    fileStore,
    removeThreadDrafts(userId, channelId).flatMap(draft => draft.photos),
  );
}
