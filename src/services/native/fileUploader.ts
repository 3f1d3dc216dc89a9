import {stopUpload, uploadFiles} from '@dr.pogodin/react-native-fs';
import {HttpStatusCode} from 'axios';

import type {FileUploader} from '../types';
import {convertUriToPath} from './filePaths';

export const fileUploader: FileUploader = {
  async uploadFile({fileUri, uploadUrl, contentType, onProgress, signal}) {
    const upload = uploadFiles({
      toUrl: uploadUrl,
      method: 'PUT',
      binaryStreamOnly: true,
      // Android sends the header; iOS replaces it with `filetype`.
      headers: {'Content-Type': contentType},
      files: [{filename: 'upload', filepath: convertUriToPath(fileUri), filetype: contentType}],
      progress: ({jobId, totalBytesSent, totalBytesExpectedToSend}) => {
        // Every listener receives the events of every running upload.
        if (jobId === upload.jobId) {
          onProgress?.(totalBytesSent / totalBytesExpectedToSend);
        }
      },
    });
    signal?.addEventListener('abort', () => stopUpload(upload.jobId));

    const {statusCode} = await upload.promise;
    if (statusCode !== HttpStatusCode.Ok) {
      throw new Error(`Expected upload status 200, got ${statusCode}`);
    }
  },
};
