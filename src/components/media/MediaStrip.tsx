import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useSubjectSheet} from '../../hooks/useSheet';
import {formatDuration} from '../../utils/dates';
import {HorizontalScroll} from '../ui/HorizontalScroll';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {OverlayLabel} from '../ui/OverlayLabel';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {MediaSheet, type PreviewProps} from './MediaSheet';
import type {MediaList, MediaListItem} from './useMediaList';

export interface MediaStripProps<Item extends MediaListItem> {
  mediaList: MediaList<Item>;
  Preview: ComponentType<PreviewProps<Item>>;
  /** Shown until the first photo is added. */
  hint: string;
  disabled: boolean;
}

export function MediaStrip<Item extends MediaListItem>({
  mediaList,
  Preview,
  hint,
  disabled,
}: MediaStripProps<Item>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {subject: selectedFileName, openSheet, sheetState} = useSubjectSheet<string>();
  const {items, removeItem} = mediaList;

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
              onPress={() => openSheet(item.fileName)}>
              <Preview item={item} style={tw`h-46 w-37 rounded-2xl bg-fill`} />
              {item.video && (
                <OverlayLabel
                  text={formatDuration(item.video.durationSeconds)}
                  style={tw`start-2 top-2.5`}
                />
              )}
              {(item.status === 'processing' ||
                item.status === 'held' ||
                item.status === 'failed') && (
                <OverlayLabel
                  text={t(`composer.mediaStatus.${item.status}`)}
                  style={tw`top-20 self-center`}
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
        {mediaList.canAddPhotos && (
          <AddPhotosTile mediaList={mediaList} hint={hint} disabled={disabled} />
        )}
      </HorizontalScroll>
      <MediaSheet
        {...sheetState}
        fileName={selectedFileName}
        mediaList={mediaList}
        Preview={Preview}
      />
    </>
  );
}

function AddPhotosTile<Item extends MediaListItem>({
  mediaList,
  hint,
  disabled,
}: Omit<MediaStripProps<Item>, 'Preview'>) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();

  return (
    <Touchable
      disabled={disabled}
      onPress={mediaList.choosePhotos}
      style={tw`min-h-46 min-w-37 grow items-center justify-center gap-1 rounded-2xl border border-border bg-card p-3`}>
      <View style={tw`mb-1 size-13 items-center justify-center rounded-full bg-accentTint`}>
        {mediaList.isImporting ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon icon={ImagePlus} size={24} color="accent" />
        )}
      </View>
      <Text variant="bodyStrong">{t('composer.addPhotos')}</Text>
      {mediaList.items.length === 0 && (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      )}
    </Touchable>
  );
}
