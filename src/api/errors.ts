import {isAxiosError} from 'axios';
import {t} from 'i18next';

import type {ErrorCode, MediaFailureCode} from './generated';
import {zErrorResponse} from './generated/zod.gen';

export type ApiErrorCode =
  | ErrorCode
  | MediaFailureCode
  | 'download_failed'
  | 'network_error'
  | 'upload_failed'
  | 'video_too_large';

/** Replaces AxiosError, which carries the bearer token and would be persisted with its query. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The server's cause for each invalid request field. */
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) {
    return new ApiError('network_error', String(error));
  }
  const body = zErrorResponse.safeParse(error.response.data).data;
  return new ApiError(
    body?.code ?? 'internal_error',
    body?.message ?? error.message,
    body?.fields ?? {},
  );
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function getErrorFields(error: unknown): Record<string, string> {
  return error instanceof ApiError ? error.fields : {};
}

export function isRetryable(error: unknown): boolean {
  return error !== null && ['network_error', 'internal_error'].includes(getErrorCode(error));
}

export function isAccessDenied(error: unknown): boolean {
  return ['account_suspended', 'forbidden'].includes(getErrorCode(error));
}

/** Returns the text that a member sees for `error`. */
export function getErrorMessage(error: unknown): string {
  return t(`errors.${getErrorCode(error)}`, {
    causes: Object.values(getErrorFields(error)).join(', '),
  });
}
