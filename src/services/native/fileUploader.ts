import {File} from 'expo-file-system';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import type {FileUploader} from '../types';

// react-native-fs can upload too, but on Android its uploads cannot be cancelled and have no timeout.
export const fileUploader: FileUploader = {
  async uploadFile({fileUri, uploadUrl, contentType, onProgress, signal}) {
    // A locked phone suspends the app and its upload.
    await activateKeepAwakeAsync(fileUri);
    const {status} = await new File(fileUri)
      .upload(uploadUrl, {
        httpMethod: 'PUT',
        headers: {'Content-Type': contentType},
        // An iOS background session would wait for a lost connection instead of failing.
        sessionType: 'foreground',
        onProgress: ({bytesSent, totalBytes}) => onProgress?.(bytesSent / totalBytes),
        signal,
      })
      .finally(() => deactivateKeepAwake(fileUri));
    if (status !== 200) {
      throw new Error(`Expected upload status 200, got ${status}`);
    }
  },
};
