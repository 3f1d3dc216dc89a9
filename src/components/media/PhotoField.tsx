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
import {MediaStrip} from './MediaStrip';
import {type MediaList, useMediaList} from './useMediaList';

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

interface PhotoFieldProps {
  photoList: MediaList<FormPhoto>;
  hint: string;
  error: string | undefined;
  disabled: boolean;
}

export function PhotoField({photoList, hint, error, disabled}: PhotoFieldProps) {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`-mx-4`}>
        <MediaStrip
          mediaList={photoList}
          Preview={PhotoPreview}
          hint={hint}
          disabled={disabled || photoList.isImporting}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

function PhotoPreview({item, style}: PreviewProps<FormPhoto>) {
  return <Image aria-hidden source={item.uri || null} style={style} />;
}
