import {ApiError} from '../../api/errors';
import {type AccountResponse, getAccount, setAvatar} from '../../api/generated';
import {uploadPhoto} from '../../api/uploads';
import type {FileUploader, LocalFile} from '../../services/types';
import {pollUntil} from '../../utils/polling';

const PROCESSING_TIMEOUT_MS = 15_000;

/** Uploads `photo` as the member's avatar and returns the account once it has been processed. */
export async function saveAvatar(
  fileUploader: FileUploader,
  photo: LocalFile,
): Promise<AccountResponse> {
  await setAvatar({body: {key: await uploadPhoto(fileUploader, photo)}});
  const {data: account} = await pollUntil(
    () => getAccount(),
    ({data}) => data.pendingAvatar?.status !== 'processing',
    PROCESSING_TIMEOUT_MS,
  );

  const failureCode = account.pendingAvatar?.failureCode;
  if (failureCode) {
    throw new ApiError(failureCode, `Avatar processing failed with ${failureCode}`);
  }
  return account;
}
