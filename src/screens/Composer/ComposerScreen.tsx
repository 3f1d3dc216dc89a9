import ImageIcon from 'lucide-react-native/icons/image';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {FormScrollView} from '../../components/layout/FormScrollView';
import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/ui/Button';
import {FieldError} from '../../components/ui/FieldError';
import {IconButton} from '../../components/ui/IconButton';
import {Text} from '../../components/ui/Text';
import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {CaptionField} from './CaptionField';
import {HobbyField} from './HobbyField';
import {PhotoStrip} from './PhotoStrip';
import {PublishStatus} from './PublishStatus';
import {useComposerExit} from './useComposerExit';
import {hasContent, useDraftForm} from './useDraftForm';
import {useDraftPhotos} from './useDraftPhotos';
import {usePublishing} from './usePublishing';

export function ComposerScreen({navigation, route}: RootScreenProps<'Composer'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const {state, startPublishing} = usePublishing();
  const form = useDraftForm(route.params?.hobbyId, startPublishing);
  const {caption, hobbyId, photos} = form.values;
  const draftPhotos = useDraftPhotos(photos, value => form.setFieldValue('photos', value));
  const hasDraft = hasContent(form.values);
  useComposerExit(state, hasDraft);

  const isPublishing = state.stage !== 'editing' && state.stage !== 'failed';
  const isLocked = isPublishing || draftPhotos.isImporting;
  const canSubmit = hasDraft && isOnline && !isLocked && !form.errors.caption;

  function submitPost() {
    Keyboard.dismiss();
    form.handleSubmit();
  }

  return (
    <Screen
      title={t('composer.title')}
      headerStart={
        <Button isCompact variant="plain" label={t('common.cancel')} onPress={navigation.goBack} />
      }
      headerEnd={
        <Button
          isCompact
          label={t('composer.submit')}
          isBusy={isPublishing}
          disabled={!canSubmit}
          onPress={submitPost}
          style={tw`me-3`}
        />
      }
      offlineMessage={t('composer.offline')}
      bottomBar={
        <View style={tw`gap-2`}>
          <PublishStatus
            state={state}
            photoCount={photos.length}
            canRetry={canSubmit}
            onRetry={submitPost}
          />
          <View style={tw`-m-1 flex-row items-center justify-between`}>
            <IconButton
              icon={ImageIcon}
              variant="filled"
              label={t('composer.openLibrary')}
              disabled={isLocked}
              onPress={draftPhotos.addPhotos}
            />
            {hasDraft && (
              <Text variant="secondary" color="muted" style={tw`me-1`}>
                {t('composer.draftSaved')}
              </Text>
            )}
          </View>
        </View>
      }>
      <FormScrollView contentContainerStyle={tw`gap-3 py-3`}>
        <PhotoStrip draftPhotos={draftPhotos} disabled={isLocked} />
        <View style={tw`gap-3 px-4`}>
          <FieldError message={form.getFieldMeta('photos').error} />
          <CaptionField
            caption={caption}
            footnote={t('composer.photoCount', {total: photos.length, limit: MAX_PHOTO_COUNT})}
            error={form.errors.caption}
            disabled={isPublishing}
            onChange={form.handleChange('caption')}
          />
          <HobbyField
            hobbyId={hobbyId}
            error={form.submitCount > 0 ? form.errors.hobbyId : undefined}
            disabled={isPublishing}
            onChange={value => form.setFieldValue('hobbyId', value)}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}
