import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {createThread} from '../../api/generated';
import {FormScreen} from '../../components/layout/FormScreen';
import {usePhotoSubmission} from '../../components/media/formPhotos';
import {PhotoField, usePhotoList} from '../../components/media/PhotoField';
import {useAccount} from '../../hooks/useAccount';
import {useEditorExit} from '../../hooks/useEditorExit';
import type {RootScreenProps} from '../../navigation/types';
import {getThreadDraft, setThreadDraft} from '../../stores/threadDraftStore';
import {getFieldError} from '../../utils/forms';
import {ThreadFields} from './ThreadFields';
import {useThreadForm} from './useThreadForm';

export function NewThreadScreen({navigation, route}: RootScreenProps<'NewThread'>) {
  const {t} = useTranslation();
  const userId = useAccount().id;
  const {channelId} = route.params;
  const uploadPhotos = usePhotoSubmission();
  const {form, savedThread} = useThreadForm(getThreadDraft(userId, channelId), async values =>
    createThread({
      path: route.params,
      body: {title: values.title, body: values.body, ...(await uploadPhotos(values))},
    }),
  );
  const photoList = usePhotoList(form.values.photos, photos =>
    form.setFieldValue('photos', photos),
  );

  const {title, body} = form.values;
  useEffect(
    () => setThreadDraft(userId, channelId, {title, body}),
    [userId, channelId, title, body],
  );

  useEditorExit({
    hasChanges: title !== '' || body !== '' || photoList.items.length > 0,
    onExit: () => setThreadDraft(userId, channelId, undefined),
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
