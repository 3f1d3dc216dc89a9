import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {Sheet} from '../../components/ui/Sheet';
import {TextField} from '../../components/ui/TextField';
import {MAX_ALT_TEXT_GRAPHEMES} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {validateTextLength} from '../../utils/validation';
import {DraftPhotoImage} from './DraftPhotoImage';
import type {DraftPhotos} from './useDraftPhotos';

interface PhotoSheetProps {
  draftPhotos: DraftPhotos;
  fileName: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits the order and the alt text of one photo. */
export function PhotoSheet({draftPhotos, fileName, isVisible, onClose}: PhotoSheetProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {photos, movePhoto, setAltText} = draftPhotos;
  const index = photos.findIndex(photo => photo.fileName === fileName);
  const photo = photos[index];

  if (!photo) {
    return null;
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={t('composer.photoTitle', {position: index + 1, total: photos.length})}
      onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-4 px-4 pb-4 pt-2`}>
        <View style={tw`flex-row items-center gap-3`}>
          <DraftPhotoImage fileName={fileName} style={tw`h-40 flex-1 rounded-xl bg-fill`} />
          {photos.length > 1 && (
            <View style={tw`flex-1 gap-2`}>
              <Button
                variant="secondary"
                label={t('composer.moveEarlier')}
                disabled={index === 0}
                onPress={() => movePhoto(photo, index - 1)}
              />
              <Button
                variant="secondary"
                label={t('composer.moveLater')}
                disabled={index === photos.length - 1}
                onPress={() => movePhoto(photo, index + 1)}
              />
              <Button
                variant="secondary"
                label={t('composer.makeCover')}
                disabled={index === 0}
                onPress={() => movePhoto(photo, 0)}
              />
            </View>
          )}
        </View>
        <TextField
          label={t('composer.altTextLabel')}
          hint={t('composer.altTextHint')}
          multiline
          value={photo.altText}
          maxGraphemes={MAX_ALT_TEXT_GRAPHEMES}
          error={validateTextLength(photo.altText, MAX_ALT_TEXT_GRAPHEMES)}
          onChangeText={altText => setAltText(photo, altText)}
        />
      </ScrollView>
    </Sheet>
  );
}
