import type {FileUploader, ImageResizer, LocalFile, UploadRequest} from '../services/types';
import {ApiError} from './errors';
import {createUploadUrl, type MediaType} from './generated';

const MAX_PHOTO_DIMENSION = 1920;
const PHOTO_QUALITY = 0.88;
// The server detects a video's container from its content.
const CONTENT_TYPE_BY_MEDIA_TYPE = {
  image: 'image/jpeg',
  video: 'video/mp4',
  lesson: 'video/mp4',
  file: 'application/octet-stream',
} as const;

/** Returns the photo at `uri` as a JPEG of the size that is uploaded. */
export async function preparePhoto(imageResizer: ImageResizer, uri: string): Promise<LocalFile> {
  try {
    return await imageResizer.resizeImage(uri, MAX_PHOTO_DIMENSION, PHOTO_QUALITY);
  } catch (error) {
    throw new ApiError('unsupported_media', `Resizing failed: ${error}`);
  }
}

/** Uploads `file` and returns its media key. A photo must be a result of `preparePhoto`. */
export async function uploadMedia(
  fileUploader: FileUploader,
  mediaType: MediaType,
  file: LocalFile,
  options: Pick<UploadRequest, 'onProgress' | 'signal'> = {},
): Promise<string> {
  const contentType = CONTENT_TYPE_BY_MEDIA_TYPE[mediaType];
  const {data} = await createUploadUrl({
    body: {contentType, byteSize: file.byteSize, isLesson: mediaType === 'lesson'},
    signal: options.signal,
  });
  try {
    await fileUploader.uploadFile({
      ...options,
      fileUri: file.uri,
      uploadUrl: data.uploadUrl,
      contentType,
    });
  } catch (error) {
    throw new ApiError('upload_failed', `Upload of key=${data.key} failed: ${error}`);
  }
  return data.key;
}
