import type {ImageResizer} from '../../src/services/types';
import {readBlob} from './blobs';

export const imageResizer: ImageResizer = {
  async resizeImage(uri, maxDimension, quality) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale),
    );
    const context = canvas.getContext('2d')!;
    // JPEG has no transparency, and the default background is black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();

    const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
    return {uri: URL.createObjectURL(blob), byteSize: blob.size};
  },
};
