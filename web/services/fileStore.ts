import type {FileStore} from '../../src/services/types';
import {readBlob} from './blobs';

/** Keeps files in the origin private file system. */
export const fileStore: FileStore = {
  async saveFile(temporaryUri, fileName) {
    const directory = await navigator.storage.getDirectory();
    const fileHandle = await directory.getFileHandle(fileName, {create: true});
    const stream = await fileHandle.createWritable();
    await stream.write(await readBlob(temporaryUri));
    await stream.close();
    URL.revokeObjectURL(temporaryUri);
  },
  async getFileUri(fileName) {
    const directory = await navigator.storage.getDirectory();
    const fileHandle = await directory.getFileHandle(fileName);
    return URL.createObjectURL(await fileHandle.getFile());
  },
  async deleteFile(fileName) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(fileName);
  },
};
