import {
  type Asset,
  type ImageLibraryOptions,
  type ImagePickerResponse,
  launchImageLibrary,
} from 'react-native-image-picker';

import type {MediaPicker, PickResult} from '../types';

let previousPick: Promise<unknown> = Promise.resolve();

/** The native module has one callback. A second launch while it still loads files crashes iOS. */
function launchPicker(options: ImageLibraryOptions): Promise<ImagePickerResponse> {
  const pick = previousPick.then(() => launchImageLibrary(options));
  previousPick = pick.catch(() => undefined);
  return pick;
}

async function pickAssets<Item>(
  options: ImageLibraryOptions,
  convertAsset: (uri: string, asset: Asset) => Item,
): Promise<PickResult<Item>> {
  const {assets = [], errorCode, errorMessage} = await launchPicker(options);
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
