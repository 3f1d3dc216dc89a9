import {useTranslation} from 'react-i18next';

import type {ChannelResponse} from '../../api/generated';
import {HobbyField} from '../../components/hobby/HobbyField';
import {FormScreen} from '../../components/layout/FormScreen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {TextField} from '../../components/ui/TextField';
import {MAX_CHANNEL_DESCRIPTION_GRAPHEMES, MAX_CHANNEL_NAME_GRAPHEMES} from '../../config/limits';
import type {RootScreenProps} from '../../navigation/types';
import {getHobbyFieldProps, getTextFieldProps} from '../../utils/forms';
import {useChannelForm} from './useChannelForm';
import {useChannelQuery} from './useChannelQuery';

export function NewChannelScreen() {
  return <ChannelForm />;
}

export function EditChannelScreen({route}: RootScreenProps<'EditChannel'>) {
  const {t} = useTranslation();
  const query = useChannelQuery(route.params.channelId);
  return query.data ? (
    <ChannelForm channel={query.data} />
  ) : (
    <LoadingScreen title={t('channels.edit')} query={query} />
  );
}

function ChannelForm({channel}: {channel?: ChannelResponse}) {
  const {t} = useTranslation();
  const form = useChannelForm(channel);

  return (
    <FormScreen
      title={t(channel ? 'channels.edit' : 'channels.new')}
      submitLabel={t(channel ? 'common.save' : 'channels.create')}
      form={form}>
      <TextField
        {...getTextFieldProps(form, 'name')}
        label={t('channels.nameLabel')}
        placeholder={t('channels.namePlaceholder')}
        maxGraphemes={MAX_CHANNEL_NAME_GRAPHEMES}
      />
      <TextField
        {...getTextFieldProps(form, 'description')}
        label={t('channels.descriptionLabel')}
        placeholder={t('channels.descriptionPlaceholder')}
        hint={t('channels.descriptionHint')}
        maxGraphemes={MAX_CHANNEL_DESCRIPTION_GRAPHEMES}
        multiline
      />
      <HobbyField {...getHobbyFieldProps(form)} />
    </FormScreen>
  );
}
