import axios from 'axios';

import type {FileUploader} from '../../src/services/types';
import {readBlob} from './blobs';

export const fileUploader: FileUploader = {
  async uploadFile({fileUri, uploadUrl, contentType, onProgress, signal}) {
    await axios.put(uploadUrl, await readBlob(fileUri), {
      headers: {'Content-Type': contentType},
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
      signal,
    });
  },
};
