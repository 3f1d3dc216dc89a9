import {t} from 'i18next';
import {useEffect, useRef, useState} from 'react';

import type {ContentRequest, ContentResponse} from '../../api/generated';
import {uploadMedia} from '../../api/uploads';
import {MAX_CONTENT_TITLE_GRAPHEMES} from '../../config/tokenLimits';
import {useServices} from '../../context/ServicesContext';
import type {LocalFile} from '../../services/types';
import {validateRequiredText} from '../../utils/validation';

export type ContentType = 'file' | 'lesson';

/** A file or lesson in the product editor. */
export interface FormContent {
  rowKey: string;
  title: string;
  isPreview: boolean;
  /** Undefined for a new one. */
  saved?: ContentResponse;
  /** A version that is uploaded when the form is submitted. */
  newVersion?: LocalFile & {durationSec: number | null};
}

export function convertToFormContent(saved: ContentResponse): FormContent {
  return {rowKey: saved.id, title: saved.title, isPreview: saved.isPreview, saved};
}

export function validateContentTitle(type: ContentType, title: string): string | undefined {
  if (type === 'file' && !/\.\w+$/.test(title.trim())) {
    return t('contentEditor.extensionRequired');
  }
  return validateRequiredText(title, MAX_CONTENT_TITLE_GRAPHEMES, t('contentEditor.titleRequired'));
}

/** Uploads new versions, each once across attempts. Leaving the screen cancels the upload. */
export function useContentUploads() {
  const {fileUploader} = useServices();
  const [progress, setProgress] = useState<{title: string; fraction: number} | null>(null);
  const [mediaKeyByFile] = useState(() => new Map<LocalFile, string>());
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function uploadVersion(type: ContentType, file: LocalFile, title: string): Promise<string> {
    const onProgress = (fraction: number) => setProgress({title, fraction});
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    const mediaKey =
      mediaKeyByFile.get(file) ??
      (await uploadMedia(fileUploader, type, file, {onProgress, signal}).finally(() =>
        setProgress(null),
      ));
    mediaKeyByFile.set(file, mediaKey);
    return mediaKey;
  }

  async function uploadContents(
    type: ContentType,
    contents: FormContent[],
  ): Promise<ContentRequest[]> {
    const requests = [];
    for (const {title, isPreview, saved, newVersion} of contents) {
      const mediaKey = newVersion && (await uploadVersion(type, newVersion, title));
      requests.push({id: saved?.id, title, isPreview, mediaKey});
    }
    return requests;
  }

  return {progress, uploadContents, discardUploads: () => mediaKeyByFile.clear()};
}
