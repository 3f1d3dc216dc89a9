import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {FormScrollView} from '../../components/layout/FormScrollView';
import {Screen} from '../../components/layout/Screen';
import {CameraModal} from '../../components/media/CameraModal';
import {DraftPreview} from '../../components/media/DraftPreview';
import {MediaStrip} from '../../components/media/MediaStrip';
import {Button} from '../../components/ui/Button';
import {FieldError} from '../../components/ui/FieldError';
import {Text} from '../../components/ui/Text';
import {MentionSuggestions} from '../../components/user/MentionSuggestions';
import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {getFieldError} from '../../utils/forms';
import {CaptionField} from './CaptionField';
import {MediaToolbar} from './MediaToolbar';
import {PostLinkFields} from './PostLinkFields';
import {PublishStatus} from './PublishStatus';
import {useComposerExit} from './useComposerExit';
import {hasContent, useDraftForm} from './useDraftForm';
import {useDraftMedia} from './useDraftMedia';
import {usePublishing} from './usePublishing';

export function ComposerScreen({navigation, route}: RootScreenProps<'Composer'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const {state, startPublishing} = usePublishing();
  const form = useDraftForm(route.params, startPublishing);
  const {caption, media} = form.values;
  const draftMedia = useDraftMedia(media, value => form.setFieldValue('media', value));
  const hasDraft = hasContent(form.values);
  useComposerExit({
    state,
    hasDraft,
    isImporting: draftMedia.isImporting,
    originProjectId: route.params?.projectId,
  });

  const isPublishing = state.stage !== 'editing' && state.stage !== 'failed';
  const isLocked = isPublishing || draftMedia.isImporting;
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
          {!isPublishing && (
            <MentionSuggestions text={caption} onChange={form.handleChange('caption')} />
          )}
          <PublishStatus
            state={state}
            mediaCount={media.length}
            hasVideo={draftMedia.hasVideo}
            canRetry={canSubmit}
            onRetry={submitPost}
          />
          <View style={tw`-m-1 flex-row items-center`}>
            <MediaToolbar draftMedia={draftMedia} disabled={isLocked} />
            <View style={tw`flex-1`} />
            {hasDraft && (
              <Text variant="secondary" color="muted" style={tw`me-1`}>
                {t('composer.draftSaved')}
              </Text>
            )}
          </View>
        </View>
      }>
      <FormScrollView contentContainerStyle={tw`gap-3 py-3`}>
        <MediaStrip
          mediaList={draftMedia}
          Preview={DraftPreview}
          hint={t('composer.addPhotosHint', {limit: MAX_PHOTO_COUNT})}
          disabled={isLocked}
        />
        <View style={tw`gap-3 px-4`}>
          <FieldError message={form.getFieldMeta('media').error} />
          <CaptionField
            caption={caption}
            footnote={
              draftMedia.hasVideo
                ? t('composer.videoTitle')
                : t('composer.photoCount', {total: media.length, limit: MAX_PHOTO_COUNT})
            }
            error={form.errors.caption}
            disabled={isPublishing}
            onChange={form.handleChange('caption')}
          />
          <PostLinkFields
            values={form.values}
            hobbyError={getFieldError(form, 'hobbyId')}
            disabled={isPublishing}
            onChange={changes => form.setValues(values => ({...values, ...changes}))}
          />
        </View>
      </FormScrollView>
      {draftMedia.cameraMode && (
        <CameraModal
          mode={draftMedia.cameraMode}
          onPhoto={draftMedia.addPhoto}
          onVideo={draftMedia.addVideo}
          onClose={draftMedia.closeCamera}
        />
      )}
    </Screen>
  );
}
