import {launchImageLibrary} from 'react-native-image-picker';

import type {MediaPicker} from '../types';

export const mediaPicker: MediaPicker = {
  async pickPhotos(selectionLimit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({mediaType: 'photo', selectionLimit});
    if (errorCode === 'permission') {
      return {status: 'permissionDenied'};
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode=${errorCode}: ${errorMessage}`);
    }
    return {status: 'picked', uris: assets.flatMap(asset => asset.uri ?? [])};
  },
};
