import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type {ImageResizer} from '../types';

const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(uri, maxDimension, quality) {
    const image = await NativeImageResizer.createResizedImage(
      uri,
      maxDimension,
      maxDimension,
      'JPEG',
      Math.round(quality * 100),
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {onlyScaleDown: true},
    );
    return {uri: image.uri, byteSize: image.size};
  },
};
