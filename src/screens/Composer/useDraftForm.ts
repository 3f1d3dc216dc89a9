import {type FormikErrors, useFormik} from 'formik';
import {useEffect, useState} from 'react';

import {deleteDraft} from '../../components/media/draftFiles';
import {MAX_CAPTION_GRAPHEMES} from '../../config/limits';
import {useServices} from '../../context/ServicesContext';
import {useAccount, useDefaultHobbyId} from '../../hooks/useAccount';
import type {RootStackParamList} from '../../navigation/types';
import {type DraftContent, getDraft, saveDraftContent} from '../../stores/draftStore';
import {
  omitValidFields,
  validateAltTexts,
  validateHobby,
  validateTextLength,
} from '../../utils/validation';

export function hasContent({caption, media}: DraftContent): boolean {
  return caption.trim() !== '' || media.length > 0;
}

function validateDraft({caption, hobbyId, media}: DraftContent): FormikErrors<DraftContent> {
  return omitValidFields({
    caption: validateTextLength(caption, MAX_CAPTION_GRAPHEMES),
    hobbyId: validateHobby(hobbyId),
    media: validateAltTexts(media),
  });
}

/** A form that starts from the member's stored draft and saves every change back to it. */
export function useDraftForm(suggestions: RootStackParamList['Composer'], onSubmit: () => void) {
  const userId = useAccount().id;
  const defaultHobbyId = useDefaultHobbyId();
  const {fileStore} = useServices();
  const [initialValues] = useState<DraftContent>(() => {
    // The app was closed between creating this draft's post and deleting the draft.
    if (getDraft(userId).submission.stage === 'created') {
      deleteDraft(fileStore, userId);
    }
    const {content} = getDraft(userId);
    const {hobbyId = defaultHobbyId, projectId = null} = suggestions ?? {};
    return hasContent(content)
      ? {...content, hobbyId: content.hobbyId ?? hobbyId, projectId: content.projectId ?? projectId}
      : {...content, hobbyId, projectId, productId: null};
  });
  const form = useFormik({
    initialValues,
    validate: validateDraft,
    onSubmit: values => {
      // In the web app, another tab may have replaced the stored draft.
      saveDraftContent(userId, values);
      onSubmit();
    },
  });

  useEffect(() => saveDraftContent(userId, form.values), [userId, form.values]);

  return form;
}
