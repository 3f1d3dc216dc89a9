import axios from 'axios';

import type {ExportRequest, LocalDocument} from '../../src/services/types';
import {chooseFiles} from './mediaPicker';

export async function pickDocument(): Promise<LocalDocument | undefined> {
  const [file] = await chooseFiles('', false);
  return file && {uri: URL.createObjectURL(file), name: file.name, byteSize: file.size};
}

export async function exportFile({url, fileName, onProgress}: ExportRequest): Promise<void> {
  const {data: blob} = await axios.get<Blob>(url, {
    responseType: 'blob',
    onDownloadProgress: event => onProgress?.(event.progress ?? 0),
  });
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {href, download: fileName}).click();
  URL.revokeObjectURL(href);
}
