import type {FileUploader, ImageResizer, LocalFile, UploadRequest} from '../services/types';
import {ApiError} from './errors';
import {createUploadUrl} from './generated';

const MAX_PHOTO_DIMENSION = 1920;
const PHOTO_QUALITY = 0.88;
const PHOTO_CONTENT_TYPE = 'image/jpeg';

/** Returns the photo at `uri` as a JPEG of the size that is uploaded. */
export async function preparePhoto(imageResizer: ImageResizer, uri: string): Promise<LocalFile> {
  try {
    return await imageResizer.resizeImage(uri, MAX_PHOTO_DIMENSION, PHOTO_QUALITY);
  } catch (error) {
    throw new ApiError('unsupported_media', `Resizing failed: ${error}`);
  }
}

/** Uploads a result of `preparePhoto` and returns its media key. */
export async function uploadPhoto(
  fileUploader: FileUploader,
  photo: LocalFile,
  options: Pick<UploadRequest, 'onProgress' | 'signal'> = {},
): Promise<string> {
  const contentType = PHOTO_CONTENT_TYPE;
  const {data} = await createUploadUrl({
    body: {contentType, byteSize: photo.byteSize},
    signal: options.signal,
  });
  try {
    await fileUploader.uploadFile({
      ...options,
      fileUri: photo.uri,
      uploadUrl: data.uploadUrl,
      contentType,
    });
  } catch (error) {
    throw new ApiError('upload_failed', `Upload of key=${data.key} failed: ${error}`);
  }
  return data.key;
}
