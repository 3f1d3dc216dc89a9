import type {ExportRequest, Services} from '../services/types';
import {sanitizeFileName} from '../utils/fileNames';
import {ApiError} from './errors';
import {
  type ContentResponse,
  getContentUrl,
  getDataExportUrl,
  getSalesExportUrl,
  type PeriodDays,
} from './generated';
import {getServerUrl} from './httpClient';

type ExportFile = Services['exportFile'];

async function runExport(exportFile: ExportFile, request: ExportRequest): Promise<void> {
  try {
    await exportFile({...request, fileName: sanitizeFileName(request.fileName)});
  } catch (error) {
    throw new ApiError('download_failed', `Export failed: ${error}`);
  }
}

export async function exportContent(
  exportFile: ExportFile,
  {id: contentId, title}: ContentResponse,
  onProgress: ExportRequest['onProgress'],
): Promise<void> {
  const {url} = (await getContentUrl({path: {contentId}})).data;
  await runExport(exportFile, {url, fileName: title, onProgress});
}

export async function exportSales(
  exportFile: ExportFile,
  days: PeriodDays,
  fileName: string,
): Promise<void> {
  const {url} = (await getSalesExportUrl({query: {days}})).data;
  await runExport(exportFile, {url, fileName});
}

export async function exportOwnData(
  exportFile: ExportFile,
  onProgress: ExportRequest['onProgress'],
): Promise<void> {
  const {url} = (await getDataExportUrl()).data;
  await runExport(exportFile, {url, fileName: 'bobbin-data.zip', onProgress});
}

export function exportImportTemplate(exportFile: ExportFile): Promise<void> {
  return runExport(exportFile, {
    url: getServerUrl('/import-template.csv'),
    fileName: 'bobbin-products.csv',
  });
}
