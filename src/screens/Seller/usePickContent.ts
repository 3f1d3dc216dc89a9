import {t} from 'i18next';

import {MAX_CONTENT_BYTES, MAX_LESSON_SECONDS} from '../../config/tokenLimits';
import {useServices} from '../../context/ServicesContext';
import {useMediaAccess} from '../../hooks/useMediaAccess';
import {showToast} from '../../stores/toastStore';
import {formatByteSize} from '../../utils/numbers';
import type {ContentType, FormContent} from './formContents';

/** `title` is the name of a file. A lesson has none. */
type PickedContent = Required<Pick<FormContent, 'newVersion'>> & {title?: string};

export function describeContentLimits(type: ContentType): string {
  return t(`contentEditor.${type}.limits`, {
    size: formatByteSize(MAX_CONTENT_BYTES),
    minutes: MAX_LESSON_SECONDS / 60,
  });
}

/** Returns a function that opens the picker. It resolves to undefined unless the choice is usable. */
export function usePickContent(type: ContentType): () => Promise<PickedContent | undefined> {
  const {pickDocument} = useServices();
  const {pickVideo} = useMediaAccess();

  async function openPicker(): Promise<PickedContent | undefined> {
    if (type === 'lesson') {
      const [video] = await pickVideo();
      return video && {newVersion: {...video, durationSec: Math.round(video.durationSeconds)}};
    }
    const file = await pickDocument();
    return file && {title: file.name, newVersion: {...file, durationSec: null}};
  }

  function validateContentFile({
    byteSize,
    durationSec,
  }: PickedContent['newVersion']): string | undefined {
    if (byteSize === 0) {
      return t('contentEditor.emptyFile');
    }
    return byteSize > MAX_CONTENT_BYTES || (durationSec ?? 0) > MAX_LESSON_SECONDS
      ? describeContentLimits(type)
      : undefined;
  }

  return async () => {
    try {
      const picked = await openPicker();
      const errorMessage = picked && validateContentFile(picked.newVersion);
      if (!errorMessage) {
        return picked;
      }
      showToast(errorMessage);
    } catch {
      showToast(t('errors.unsupported_media'));
    }
    return undefined;
  };
}
