import type {MediaPicker} from '../../src/services/types';

export const mediaPicker: MediaPicker = {
  async pickPhotos(selectionLimit) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = selectionLimit > 1;
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    return {
      status: 'picked',
      uris: [...(input.files ?? [])].map(file => URL.createObjectURL(file)),
    };
  },
};
