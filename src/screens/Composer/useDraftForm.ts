import {type FormikErrors, useFormik} from 'formik';
import {t} from 'i18next';
import {useEffect, useState} from 'react';

import {MAX_ALT_TEXT_GRAPHEMES, MAX_CAPTION_GRAPHEMES} from '../../config/limits';
import {useAccount} from '../../hooks/useAccount';
import {type DraftContent, getDraft, saveDraftContent} from '../../stores/draftStore';
import {omitValidFields, validateTextLength} from '../../utils/validation';

export function hasContent({caption, photos}: DraftContent): boolean {
  return caption.trim() !== '' || photos.length > 0;
}

function validateDraft({caption, hobbyId, photos}: DraftContent): FormikErrors<DraftContent> {
  const invalidIndex = photos.findIndex(photo =>
    validateTextLength(photo.altText, MAX_ALT_TEXT_GRAPHEMES),
  );
  return omitValidFields({
    caption: validateTextLength(caption, MAX_CAPTION_GRAPHEMES),
    hobbyId: hobbyId === null ? t('composer.hobbyRequired') : undefined,
    photos:
      invalidIndex >= 0 ? t('composer.altTextTooLong', {position: invalidIndex + 1}) : undefined,
  });
}

/** A form that starts from the member's stored draft and saves every change back to it. */
export function useDraftForm(suggestedHobbyId: number | undefined, onSubmit: () => void) {
  const userId = useAccount().id;
  const [initialValues] = useState<DraftContent>(() => {
    const {content} = getDraft(userId);
    return hasContent(content) ? content : {...content, hobbyId: suggestedHobbyId ?? null};
  });
  const form = useFormik({initialValues, validate: validateDraft, onSubmit});

  useEffect(() => saveDraftContent(userId, form.values), [userId, form.values]);

  return form;
}
