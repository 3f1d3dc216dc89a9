import type {LocalVideo, MediaPicker} from '../../src/services/types';
import {loadVideoElement} from './videos';

export async function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept, multiple});
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return [...(input.files ?? [])];
}

async function describeVideo(file: File): Promise<LocalVideo> {
  const uri = URL.createObjectURL(file);
  const {duration} = await loadVideoElement(uri);
  // A streamed recording has no duration in its header. The server measures it.
  return {uri, byteSize: file.size, durationSeconds: Number.isFinite(duration) ? duration : 0};
}

export const mediaPicker: MediaPicker = {
  async pickPhotos(selectionLimit) {
    const files = await chooseFiles('image/*', selectionLimit > 1);
    return {status: 'picked', items: files.map(file => URL.createObjectURL(file))};
  },
  async pickVideo() {
    const files = await chooseFiles('video/*', false);
    return {status: 'picked', items: await Promise.all(files.map(describeVideo))};
  },
};
