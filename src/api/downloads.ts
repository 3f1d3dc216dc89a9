import type {ExportRequest, Services} from '../services/types';
import {getSession} from '../stores/sessionStore';
import {sanitizeFileName} from '../utils/fileNames';
import {ApiError} from './errors';
import {type ContentResponse, getContentUrl, type PeriodDays} from './generated';
import {client} from './generated/client.gen';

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

/** The generated client would hold the whole CSV file in memory, so this route is not in it. */
export function exportSales(
  exportFile: ExportFile,
  days: PeriodDays,
  fileName: string,
): Promise<void> {
  return runExport(exportFile, {
    url: `${client.getConfig().baseURL}/seller/analytics/export?days=${days}`,
    headers: {Authorization: `Bearer ${getSession()?.token}`},
    fileName,
  });
}
