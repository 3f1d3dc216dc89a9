import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import type {PickResult} from '../services/types';
import {showConfirmation} from '../stores/dialogStore';

/** Opens the pickers and asks for the camera. If access is denied, it explains how to allow it. */
export function useMediaAccess() {
  const {t} = useTranslation();
  const {mediaPicker, permissions, openAppSettings} = useServices();

  function showGuidance(subject: 'photos' | 'camera' | 'microphone') {
    showConfirmation({
      title: t(`permissions.${subject}.title`),
      message: t(`permissions.${subject}.message`),
      actions: openAppSettings
        ? [{label: t('permissions.openSettings'), onPress: openAppSettings}]
        : [],
    });
  }

  function getPickedItems<Item>(result: PickResult<Item>): Item[] {
    if (result.status === 'picked') {
      return result.items;
    }
    showGuidance('photos');
    return [];
  }

  async function requestPermission(name: 'camera' | 'microphone'): Promise<boolean> {
    const isGranted = (await permissions.requestPermission(name)) === 'granted';
    if (!isGranted) {
      showGuidance(name);
    }
    return isGranted;
  }

  return {
    pickPhotos: (selectionLimit: number) =>
      mediaPicker.pickPhotos(selectionLimit).then(getPickedItems),
    pickVideo: () => mediaPicker.pickVideo().then(getPickedItems),
    requestPermission,
  };
}
