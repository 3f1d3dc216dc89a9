import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {getThread, type ThreadResponse, updateThread} from '../../api/generated';
import {FormScreen} from '../../components/layout/FormScreen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {useEditorExit} from '../../hooks/useEditorExit';
import type {RootScreenProps} from '../../navigation/types';
import {FORM_QUERY_OPTIONS} from '../../utils/forms';
import {ThreadFields} from './ThreadFields';
import {useThreadForm} from './useThreadForm';

export function EditThreadScreen({route}: RootScreenProps<'EditThread'>) {
  const {t} = useTranslation();
  const query = useQuery({
    queryKey: ['editedThread', route.params],
    queryFn: async () => (await getThread({path: route.params})).data,
    ...FORM_QUERY_OPTIONS,
  });

  return query.data ? (
    <EditThreadForm thread={query.data} />
  ) : (
    <LoadingScreen title={t('threads.edit')} query={query} />
  );
}

function EditThreadForm({thread}: {thread: ThreadResponse}) {
  const {t} = useTranslation();
  const {form, savedThread} = useThreadForm({...thread, photos: []}, ({title, body}) =>
    updateThread({path: {threadId: thread.id}, body: {title, body}}),
  );
  useEditorExit({hasChanges: form.dirty, isSaved: savedThread !== undefined});

  return (
    <FormScreen title={t('threads.edit')} submitLabel={t('common.save')} form={form}>
      <ThreadFields form={form} />
    </FormScreen>
  );
}
