import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {t} from 'i18next';

import {getErrorMessage} from '../../api/errors';
import type {ThreadResponse} from '../../api/generated';
import {getThreadQueryKey} from '../../api/generated/@tanstack/react-query.gen';
import {MAX_THREAD_BODY_GRAPHEMES, MAX_THREAD_TITLE_GRAPHEMES} from '../../config/limits';
import {useExitSignal} from '../../hooks/useExitSignal';
import type {ThreadContent} from '../../stores/threadDraftStore';
import {showToast} from '../../stores/toastStore';
import {submitWith} from '../../utils/forms';
import {
  omitValidFields,
  validateAltTexts,
  validateRequiredText,
  validateTextLength,
} from '../../utils/validation';
import {reloadThreadLists} from './threadCache';

function validateThread({title, body, photos}: ThreadContent) {
  return omitValidFields({
    title: validateRequiredText(title, MAX_THREAD_TITLE_GRAPHEMES, t('threads.titleRequired')),
    body: validateTextLength(body, MAX_THREAD_BODY_GRAPHEMES),
    photos: validateAltTexts(photos),
  });
}

export function useThreadForm(
  {title, body, photos}: ThreadContent,
  saveThread: (values: ThreadContent) => Promise<{data: ThreadResponse}>,
) {
  const queryClient = useQueryClient();
  const exitSignal = useExitSignal();
  const saveMutation = useMutation({
    mutationFn: saveThread,
    meta: {hasInlineError: true},
    onError: error => {
      if (!exitSignal.aborted) {
        showToast(getErrorMessage(error));
      }
    },
    onSuccess: ({data: thread}) => {
      queryClient.setQueryData(getThreadQueryKey({path: {threadId: thread.id}}), thread);
      reloadThreadLists(queryClient, thread.channelId);
    },
  });
  const form = useFormik<ThreadContent>({
    initialValues: {title, body, photos},
    validate: validateThread,
    onSubmit: submitWith(saveMutation),
  });

  return {form, savedThread: saveMutation.data?.data};
}
