import {type Asset, type ImageLibraryOptions, launchImageLibrary} from 'react-native-image-picker';

import type {MediaPicker, PickResult} from '../types';

async function pickAssets<Item>(
  options: ImageLibraryOptions,
  convertAsset: (uri: string, asset: Asset) => Item,
): Promise<PickResult<Item>> {
  const {assets = [], errorCode, errorMessage} = await launchImageLibrary(options);
  if (errorCode === 'permission') {
    return {status: 'permissionDenied'};
  }
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode=${errorCode}: ${errorMessage}`);
  }
  return {
    status: 'picked',
    items: assets.flatMap(asset => (asset.uri ? [convertAsset(asset.uri, asset)] : [])),
  };
}

export const mediaPicker: MediaPicker = {
  pickPhotos: selectionLimit => pickAssets({mediaType: 'photo', selectionLimit}, uri => uri),
  pickVideo: () =>
    pickAssets(
      {mediaType: 'video', selectionLimit: 1, assetRepresentationMode: 'current'},
      (uri, asset) => ({
        uri,
        byteSize: asset.fileSize ?? 0,
        durationSeconds: asset.duration ?? 0,
      }),
    ),
};
