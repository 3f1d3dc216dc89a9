import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {Icon} from '../../components/ui/Icon';
import {IconButton} from '../../components/ui/IconButton';
import {OverlayLabel} from '../../components/ui/OverlayLabel';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {formatDuration} from '../../utils/dates';
import {DraftPreview} from './DraftPreview';
import {MediaSheet} from './MediaSheet';
import type {DraftMedia} from './useDraftMedia';

interface MediaStripProps {
  draftMedia: DraftMedia;
  disabled: boolean;
}

export function MediaStrip({draftMedia, disabled}: MediaStripProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [sheet, setSheet] = useState({fileName: '', isVisible: false});
  const {items, removeItem} = draftMedia;

  return (
    <>
      <HorizontalScroll>
        {items.map((item, index) => (
          <View key={item.fileName}>
            <Touchable
              aria-label={
                item.video
                  ? t('composer.editVideo')
                  : t('composer.editPhoto', {position: index + 1})
              }
              disabled={disabled}
              onPress={() => setSheet({fileName: item.fileName, isVisible: true})}>
              <DraftPreview item={item} style={tw`h-46 w-37 rounded-2xl bg-fill`} />
              {item.video && (
                <OverlayLabel
                  text={formatDuration(item.video.durationSeconds)}
                  style={tw`start-2 top-2.5`}
                />
              )}
              {index === 0 && items.length > 1 && (
                <OverlayLabel text={t('composer.cover')} style={tw`start-2 top-2.5`} />
              )}
              <OverlayLabel
                text={t(
                  item.altText.trim() ? 'composer.hasDescription' : 'composer.addDescription',
                )}
                style={tw`bottom-2 start-2`}
              />
            </Touchable>
            <IconButton
              icon={X}
              variant="overlay"
              label={
                item.video
                  ? t('composer.removeVideo')
                  : t('composer.removePhoto', {position: index + 1})
              }
              disabled={disabled}
              onPress={() => removeItem(item)}
              style={tw`absolute end-0 top-0`}
            />
          </View>
        ))}
        {draftMedia.canAddPhotos && <AddPhotosTile draftMedia={draftMedia} disabled={disabled} />}
      </HorizontalScroll>
      <MediaSheet
        {...sheet}
        draftMedia={draftMedia}
        onClose={() => setSheet({...sheet, isVisible: false})}
      />
    </>
  );
}

function AddPhotosTile({draftMedia, disabled}: MediaStripProps) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();

  return (
    <Touchable
      disabled={disabled}
      onPress={draftMedia.choosePhotos}
      style={tw`min-h-46 min-w-37 grow items-center justify-center gap-1 rounded-2xl border border-border bg-card p-3`}>
      <View style={tw`mb-1 size-13 items-center justify-center rounded-full bg-accentTint`}>
        {draftMedia.isImporting ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon icon={ImagePlus} size={24} color="accent" />
        )}
      </View>
      <Text variant="bodyStrong">{t('composer.addPhotos')}</Text>
      {draftMedia.items.length === 0 && (
        <Text variant="secondary" color="muted">
          {t('composer.addPhotosHint', {limit: MAX_PHOTO_COUNT})}
        </Text>
      )}
    </Touchable>
  );
}
