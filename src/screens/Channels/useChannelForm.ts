import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {t} from 'i18next';

import {reloadQueries, updateCachedItem} from '../../api/cacheUpdates';
import {type ChannelResponse, createChannel, updateChannel} from '../../api/generated';
import {
  listHobbyChannelsQueryKey,
  listJoinedChannelsQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import {MAX_CHANNEL_DESCRIPTION_GRAPHEMES, MAX_CHANNEL_NAME_GRAPHEMES} from '../../config/limits';
import {useDefaultHobbyId} from '../../hooks/useAccount';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {requireValue, showSaveError, submitWith} from '../../utils/forms';
import {
  omitValidFields,
  validateHobby,
  validateRequiredText,
  validateTextLength,
} from '../../utils/validation';

interface ChannelValues {
  name: string;
  description: string;
  hobbyId: number | null;
}

function validateChannel({name, description, hobbyId}: ChannelValues) {
  return omitValidFields({
    name: validateRequiredText(name, MAX_CHANNEL_NAME_GRAPHEMES, t('channels.nameRequired')),
    description: validateTextLength(description, MAX_CHANNEL_DESCRIPTION_GRAPHEMES),
    hobbyId: validateHobby(hobbyId),
  });
}

/** Edits `channel`, or creates a channel if it is undefined. */
export function useChannelForm(channel: ChannelResponse | undefined) {
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const defaultHobbyId = useDefaultHobbyId();

  const saveMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: async (values: ChannelValues) => {
      const body = {...values, hobbyId: requireValue(values.hobbyId)};
      const request = channel
        ? updateChannel({path: {channelId: channel.id}, body})
        : createChannel({body});
      return (await request).data;
    },
    onSuccess: savedChannel => {
      updateCachedItem(queryClient, savedChannel.id, savedChannel);
      reloadQueries(queryClient, [
        listJoinedChannelsQueryKey(),
        listHobbyChannelsQueryKey({query: {hobbyId: savedChannel.hobby.id}}),
      ]);
    },
    onError: (error): void => showSaveError(form, error),
  });
  const form = useFormik<ChannelValues>({
    initialValues: {
      name: channel?.name ?? '',
      description: channel?.description ?? '',
      hobbyId: channel?.hobby.id ?? defaultHobbyId,
    },
    validate: validateChannel,
    onSubmit: submitWith(saveMutation),
  });

  const createdId = channel ? undefined : saveMutation.data?.id;
  useEditorExit({
    hasChanges: form.dirty,
    isSaved: saveMutation.isSuccess,
    openResult: createdId ? () => navigation.replace('Channel', {channelId: createdId}) : undefined,
  });

  return form;
}
