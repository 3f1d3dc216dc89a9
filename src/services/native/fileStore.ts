import {DocumentDirectoryPath, mkdir, moveFile, unlink} from '@dr.pogodin/react-native-fs';

import type {FileStore} from '../types';
import {convertPathToUri, convertUriToPath} from './filePaths';

const STORE_DIRECTORY = `${DocumentDirectoryPath}/drafts`;

export const fileStore: FileStore = {
  async saveFile(temporaryUri, fileName) {
    await mkdir(STORE_DIRECTORY);
    await moveFile(convertUriToPath(temporaryUri), `${STORE_DIRECTORY}/${fileName}`);
  },
  async getFileUri(fileName) {
    return convertPathToUri(`${STORE_DIRECTORY}/${fileName}`);
  },
  deleteFile(fileName) {
    return unlink(`${STORE_DIRECTORY}/${fileName}`);
  },
};
