import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, View} from 'react-native';

import {Icon} from '../../components/ui/Icon';
import {IconButton} from '../../components/ui/IconButton';
import {OverlayLabel} from '../../components/ui/OverlayLabel';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {DraftPhotoImage} from './DraftPhotoImage';
import {PhotoSheet} from './PhotoSheet';
import type {DraftPhotos} from './useDraftPhotos';

interface PhotoStripProps {
  draftPhotos: DraftPhotos;
  disabled: boolean;
}

export function PhotoStrip({draftPhotos, disabled}: PhotoStripProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [sheet, setSheet] = useState({fileName: '', isVisible: false});
  const {photos, removePhoto} = draftPhotos;

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow gap-2.5 px-4`}>
        {photos.map((photo, index) => (
          <View key={photo.fileName}>
            <Touchable
              aria-label={t('composer.editPhoto', {position: index + 1})}
              disabled={disabled}
              onPress={() => setSheet({fileName: photo.fileName, isVisible: true})}>
              <DraftPhotoImage
                fileName={photo.fileName}
                style={tw`h-46 w-37 rounded-2xl bg-fill`}
              />
              {index === 0 && photos.length > 1 && (
                <OverlayLabel text={t('composer.cover')} style={tw`start-2 top-2.5`} />
              )}
              <OverlayLabel
                text={t(
                  photo.altText.trim() ? 'composer.hasDescription' : 'composer.addDescription',
                )}
                style={tw`bottom-2 start-2`}
              />
            </Touchable>
            <IconButton
              icon={X}
              variant="overlay"
              label={t('composer.removePhoto', {position: index + 1})}
              disabled={disabled}
              onPress={() => removePhoto(photo)}
              style={tw`absolute end-0 top-0`}
            />
          </View>
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <AddPhotosTile draftPhotos={draftPhotos} disabled={disabled} />
        )}
      </ScrollView>
      <PhotoSheet
        {...sheet}
        draftPhotos={draftPhotos}
        onClose={() => setSheet({...sheet, isVisible: false})}
      />
    </>
  );
}

function AddPhotosTile({draftPhotos, disabled}: PhotoStripProps) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();

  return (
    <Touchable
      disabled={disabled}
      onPress={draftPhotos.addPhotos}
      style={tw`min-h-46 min-w-37 grow items-center justify-center gap-1 rounded-2xl border border-border bg-card p-3`}>
      <View style={tw`mb-1 size-13 items-center justify-center rounded-full bg-accentTint`}>
        {draftPhotos.isImporting ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon icon={ImagePlus} size={24} color="accent" />
        )}
      </View>
      <Text variant="bodyStrong">{t('composer.addPhotos')}</Text>
      {draftPhotos.photos.length === 0 && (
        <Text variant="secondary" color="muted">
          {t('composer.addPhotosHint', {limit: MAX_PHOTO_COUNT})}
        </Text>
      )}
    </Touchable>
  );
}
