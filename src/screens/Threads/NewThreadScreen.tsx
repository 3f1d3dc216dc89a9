import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '../../components/layout/FormScreen';
import {deleteThreadDrafts} from '../../components/media/draftFiles';
import {DraftPreview} from '../../components/media/DraftPreview';
import {PhotoField} from '../../components/media/PhotoField';
import {useDraftMediaList} from '../../components/media/useDraftMediaList';
import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import {useEditorExit} from '../../hooks/useEditorExit';
import type {RootScreenProps} from '../../navigation/types';
import {findThreadDraft, hasThreadContent, saveThreadDraft} from '../../stores/threadDraftStore';
import {getFieldError} from '../../utils/forms';
import {ThreadFields} from './ThreadFields';
import {useThreadForm} from './useThreadForm';
import {useThreadPublishing} from './useThreadPublishing';

export function NewThreadScreen({navigation, route}: RootScreenProps<'NewThread'>) {
  const {t} = useTranslation();
  const {fileStore} = useServices();
  const userId = useAccount().id;
  const {channelId} = route.params;
  const {publishThread, publishStage} = useThreadPublishing(userId, channelId);

  const {form, savedThread} = useThreadForm(
    findThreadDraft(userId, channelId) ?? {title: '', body: '', photos: []},
    publishThread,
  );
  const photoList = useDraftMediaList(
    form.values.photos,
    photos => form.setFieldValue('photos', photos),
    t('composer.photoLimitReached', {limit: MAX_PHOTO_COUNT}),
  );

  useEffect(() => {
    saveThreadDraft({userId, channelId, ...form.values});
  }, [userId, channelId, form.values]);

  useEditorExit({
    hasChanges: hasThreadContent(form.values),
    deleteDraft: () => deleteThreadDrafts(fileStore, userId, channelId),
    draftStage: photoList.isImporting ? 'importing' : publishStage,
    isSaved: savedThread !== undefined,
    openResult: savedThread && (() => navigation.replace('Thread', {threadId: savedThread.id})),
  });

  return (
    <FormScreen
      title={t('threads.new')}
      submitLabel={t('threads.submit')}
      offlineMessage={t('composer.offline')}
      form={form}
      disabled={photoList.isImporting}>
      <ThreadFields form={form} />
      <PhotoField
        mediaList={photoList}
        Preview={DraftPreview}
        hint={t('threads.photosHint')}
        error={getFieldError(form, 'photos')}
        disabled={form.isSubmitting}
      />
    </FormScreen>
  );
}
