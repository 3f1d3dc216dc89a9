import {nanoid} from 'nanoid/non-secure';
import {useRef} from 'react';

import {type AttachmentRequest, copyPhoto, type MediaItemResponse} from '../../api/generated';
import {uploadMedia} from '../../api/uploads';
import {useServices} from '../../context/ServicesContext';
import type {Services} from '../../services/types';
import type {DraftMediaItem} from '../../stores/draftStore';
import type {MediaListItem} from './useMediaList';

/**
 * A photo in a form: a temporary file with its `byteSize`, saved media with its `key`, or a copy of
 * the media with `sourceKey`.
 */
export type FormPhoto = MediaListItem & {uri: string} & (
    {byteSize: number} | {key: string} | {sourceKey: string}
  );

export function convertToFormPhoto({key, altText, image, status}: MediaItemResponse): FormPhoto {
  return {key, fileName: key, altText, status, uri: image?.smallUrl ?? ''};
}

export function convertToCopiedPhoto({key, altText, image}: MediaItemResponse): FormPhoto {
  return {sourceKey: key, fileName: key, altText, uri: image?.smallUrl ?? ''};
}

async function savePhoto(
  {fileStore, fileUploader}: Services,
  photo: FormPhoto | DraftMediaItem,
  signal: AbortSignal | undefined,
): Promise<string> {
  if ('sourceKey' in photo) {
    return (await copyPhoto({body: {key: photo.sourceKey}})).data.key;
  }
  if ('key' in photo) {
    return photo.key;
  }
  const uri = 'uri' in photo ? photo.uri : await fileStore.getFileUri(photo.fileName);
  return uploadMedia(fileUploader, 'image', {uri, byteSize: photo.byteSize}, {signal});
}

interface Submission {
  values: object;
  idempotencyKey: string;
  keyByFileName: Map<string, string>;
}

/**
 * Returns a function that uploads the new photos of a form's `values`. Called again with the same
 * object, it repeats no finished upload and returns the same idempotency key.
 */
export function usePhotoSubmission() {
  const services = useServices();
  const submissionRef = useRef<Submission>(null);

  return async (values: {photos: (FormPhoto | DraftMediaItem)[]}, signal?: AbortSignal) => {
    if (submissionRef.current?.values !== values) {
      submissionRef.current = {values, idempotencyKey: nanoid(), keyByFileName: new Map()};
    }
    const {idempotencyKey, keyByFileName} = submissionRef.current;

    const media: AttachmentRequest[] = [];
    for (const photo of values.photos) {
      const key = keyByFileName.get(photo.fileName) ?? (await savePhoto(services, photo, signal));
      keyByFileName.set(photo.fileName, key);
      media.push({key, altText: photo.altText});
    }
    return {idempotencyKey, media};
  };
}
