import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {createThread} from '../../api/generated';
import {FormScreen} from '../../components/layout/FormScreen';
import {type FormPhoto, usePhotoSubmission} from '../../components/media/formPhotos';
import {PhotoField, usePhotoList} from '../../components/media/PhotoField';
import {useAccount} from '../../hooks/useAccount';
import {useEditorExit} from '../../hooks/useEditorExit';
import type {RootScreenProps} from '../../navigation/types';
import {deleteThreadDraft, findThreadDraft, saveThreadDraft} from '../../stores/threadDraftStore';
import {getFieldError} from '../../utils/forms';
import {ThreadFields} from './ThreadFields';
import {type ThreadValues, useThreadForm} from './useThreadForm';

export function NewThreadScreen({navigation, route}: RootScreenProps<'NewThread'>) {
  const {t} = useTranslation();
  const userId = useAccount().id;
  const {channelId} = route.params;
  const uploadPhotos = usePhotoSubmission();
  const submittedPhotosRef = useRef<FormPhoto[]>(null);

  async function publishThread(values: ThreadValues) {
    const {title, body, photos} = values;
    // The draft has no photos, so a retry with different ones must renew its idempotency key.
    if (submittedPhotosRef.current && submittedPhotosRef.current !== photos) {
      deleteThreadDraft(userId, channelId);
    }
    submittedPhotosRef.current = photos;
    const {idempotencyKey} = saveThreadDraft({userId, channelId, title, body});
    const {media} = await uploadPhotos(values);
    return createThread({path: {channelId}, body: {title, body, idempotencyKey, media}});
  }

  const {form, savedThread} = useThreadForm(
    findThreadDraft(userId, channelId) ?? {title: '', body: ''},
    publishThread,
  );
  const photoList = usePhotoList(form.values.photos, photos =>
    form.setFieldValue('photos', photos),
  );

  const {title, body} = form.values;
  useEffect(() => {
    saveThreadDraft({userId, channelId, title, body});
  }, [userId, channelId, title, body]);

  useEditorExit({
    hasChanges: title !== '' || body !== '' || photoList.items.length > 0,
    deleteDraft: () => deleteThreadDraft(userId, channelId),
    isPublishing: form.isSubmitting,
    isSaved: savedThread !== undefined,
    openResult: savedThread && (() => navigation.replace('Thread', {threadId: savedThread.id})),
  });

  return (
    <FormScreen
      title={t('threads.new')}
      submitLabel={t('threads.submit')}
      form={form}
      disabled={photoList.isImporting}>
      <ThreadFields form={form} />
      <PhotoField
        photoList={photoList}
        hint={t('threads.photosHint')}
        error={getFieldError(form, 'photos')}
        disabled={form.isSubmitting}
      />
    </FormScreen>
  );
}
