import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {showConfirmation} from '../stores/dialogStore';

/** Returns a function that opens the photo picker. If access is denied, it explains how to allow it. */
export function usePickPhotos(): (selectionLimit: number) => Promise<string[]> {
  const {t} = useTranslation();
  const {mediaPicker, openAppSettings} = useServices();

  return async selectionLimit => {
    const result = await mediaPicker.pickPhotos(selectionLimit);
    if (result.status === 'picked') {
      return result.uris;
    }
    showConfirmation({
      title: t('common.photoPermissionTitle'),
      message: t('common.photoPermissionMessage'),
      actions: openAppSettings ? [{label: t('common.openSettings'), onPress: openAppSettings}] : [],
    });
    return [];
  };
}
