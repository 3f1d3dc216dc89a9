import {ApiError} from '../../api/errors';
import {type AccountResponse, getAccount, setAvatar} from '../../api/generated';
import {uploadMedia} from '../../api/uploads';
import type {FileUploader, LocalFile} from '../../services/types';
import {pollUntil} from '../../utils/polling';

const PROCESSING_TIMEOUT_MS = 15_000;

/** Uploads `photo` as the member's avatar and returns the account once it has been processed. */
export async function saveAvatar(
  fileUploader: FileUploader,
  photo: LocalFile,
): Promise<AccountResponse> {
  const firstResponse = await setAvatar({
    body: {key: await uploadMedia(fileUploader, 'image', photo)},
  });
  // The avatar has been saved, so a failed poll is not an error.
  const {data: account} = await pollUntil(
    () => getAccount(),
    ({data}) => data.pendingAvatar?.status !== 'processing',
    PROCESSING_TIMEOUT_MS,
  ).catch(() => firstResponse);

  const failureCode = account.pendingAvatar?.failureCode;
  if (failureCode) {
    throw new ApiError(failureCode, `Avatar processing failed with ${failureCode}`);
  }
  return account;
}
