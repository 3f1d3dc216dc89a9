import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Directory, File, Paths} from 'expo-file-system';
import {nanoid} from 'nanoid/non-secure';
import Share from 'react-native-share';

import type {ExportRequest, LocalDocument} from '../types';
import {convertPathToUri} from './filePaths';

// On Android, react-native-share can share only from the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const PROGRESS_INTERVAL_MS = 200;

export async function pickDocument(): Promise<LocalDocument | undefined> {
  const {result: file} = await File.pickFileAsync({});
  if (!file) {
    return undefined;
  }
  // An Android content URI does not contain the file's name, but a copy of the file gets it.
  const directory = new Directory(Paths.cache, nanoid());
  directory.create();
  await file.copy(directory);
  const [copy] = directory.list();
  return copy && {uri: copy.uri, name: copy.name, byteSize: copy.size ?? 0};
}

/** Resolves to the response's status. */
function downloadToPath({url, onProgress}: ExportRequest, path: string): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only if there is a `begin` callback.
      begin: () => onProgress?.(0),
      progress: ({bytesWritten, contentLength}) => onProgress?.(bytesWritten / contentLength),
      // iOS calls this after an interruption, and leaves the promise unsettled.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(result => resolve(result.statusCode), reject);
  });
}

export async function exportFile(request: ExportRequest): Promise<void> {
  const path = `${EXPORT_DIRECTORY}/${request.fileName}`;
  await mkdir(EXPORT_DIRECTORY);
  const status = await downloadToPath(request, path);
  if (status !== 200) {
    throw new Error(`Expected download status 200, got ${status}`);
  }
  await Share.open({url: convertPathToUri(path), failOnCancel: false});
}

export async function deleteExportedFiles(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}
