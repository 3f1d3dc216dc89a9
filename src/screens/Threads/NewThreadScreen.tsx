import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {createThread} from '../../api/generated';
import {FormScreen} from '../../components/layout/FormScreen';
import {usePhotoSubmission} from '../../components/media/formPhotos';
import {PhotoField, usePhotoList} from '../../components/media/PhotoField';
import {useAccount} from '../../hooks/useAccount';
import {useEditorExit} from '../../hooks/useEditorExit';
import type {RootScreenProps} from '../../navigation/types';
import {findThreadDraft, saveThreadDraft} from '../../stores/threadDraftStore';
import {getFieldError} from '../../utils/forms';
import {ThreadFields} from './ThreadFields';
import {useThreadForm} from './useThreadForm';

const EMPTY_TEXT = {title: '', body: ''};

export function NewThreadScreen({navigation, route}: RootScreenProps<'NewThread'>) {
  const {t} = useTranslation();
  const userId = useAccount().id;
  const {channelId} = route.params;
  const uploadPhotos = usePhotoSubmission();
  const {form, savedThread} = useThreadForm(
    findThreadDraft(userId, channelId) ?? EMPTY_TEXT,
    async values => {
      const {title, body, idempotencyKey} = saveThreadDraft({
        userId,
        channelId,
        title: values.title,
        body: values.body,
      });
      const {media} = await uploadPhotos(values);
      return createThread({path: {channelId}, body: {title, body, idempotencyKey, media}});
    },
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
    deleteDraft: () => saveThreadDraft({userId, channelId, ...EMPTY_TEXT}),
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
