import {Image} from 'expo-image';
import {nanoid} from 'nanoid/non-secure';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {preparePhoto} from '../../api/uploads';
import {MAX_PHOTO_COUNT} from '../../config/limits';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {FieldError} from '../ui/FieldError';
import type {FormPhoto} from './formPhotos';
import type {PreviewProps} from './MediaSheet';
import {MediaStrip, type MediaStripProps} from './MediaStrip';
import {type MediaListItem, useMediaList} from './useMediaList';

/** The form owns the list, because it must not submit while `isImporting`. */
export function usePhotoList(items: FormPhoto[], setItems: (items: FormPhoto[]) => void) {
  const {t} = useTranslation();
  const {imageResizer} = useServices();

  return useMediaList<FormPhoto>({
    items,
    setItems,
    importPhoto: async uri => ({
      ...(await preparePhoto(imageResizer, uri)),
      fileName: nanoid(),
      altText: '',
    }),
    limitMessage: t('composer.photoLimitReached', {limit: MAX_PHOTO_COUNT}),
  });
}

interface PhotoFieldProps<Item extends MediaListItem> extends MediaStripProps<Item> {
  error: string | undefined;
}

export function PhotoField<Item extends MediaListItem>({
  error,
  disabled,
  ...stripProps
}: PhotoFieldProps<Item>) {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`-mx-4`}>
        <MediaStrip {...stripProps} disabled={disabled || stripProps.mediaList.isImporting} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function PhotoPreview({item, style}: PreviewProps<FormPhoto>) {
  return <Image aria-hidden source={item.uri || null} style={style} />;
}
