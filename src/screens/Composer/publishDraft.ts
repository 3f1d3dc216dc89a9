import {ApiError, type ApiErrorCode, getErrorCode} from '../../api/errors';
import {
  type AttachmentRequest,
  createPost,
  deletePost,
  getPost,
  type MediaFailureCode,
  type PostResponse,
} from '../../api/generated';
import {uploadPhoto} from '../../api/uploads';
import type {Services} from '../../services/types';
import {getDraft, resetSubmission, updateSubmission} from '../../stores/draftStore';
import {pollUntil} from '../../utils/polling';

// After this time the composer closes, and the post's card shows "Processing".
const PROCESSING_TIMEOUT_MS = 20_000;
// The uploads of an earlier attempt have expired, or the member has deleted its post.
const OUTDATED_SUBMISSION_CODES: ApiErrorCode[] = ['upload_not_found', 'not_found'];

export type PublishProgress =
  {stage: 'uploading'; photoIndex: number; photoFraction: number} | {stage: 'finishing'};

export interface PublishOptions {
  userId: string;
  services: Pick<Services, 'fileStore' | 'fileUploader'>;
  signal: AbortSignal;
  onProgress: (progress: PublishProgress) => void;
}

export class PhotoRejectedError extends ApiError {
  constructor(
    code: MediaFailureCode,
    readonly photoIndex: number,
  ) {
    super(code, `Processing failed with ${code} for photoIndex=${photoIndex}`);
  }
}

/** Publishes the member's stored draft. After a failure, calling it again continues from there. */
export async function publishDraft(options: PublishOptions): Promise<PostResponse> {
  const {id: postId} = await submitCurrentDraft(options);
  const {data: post} = await pollUntil(
    () => getPost({path: {postId}}),
    ({data}) => data.status !== 'processing',
    PROCESSING_TIMEOUT_MS,
  );

  const failedIndex = post.media.findIndex(item => item.failureCode !== null);
  const failureCode = post.media[failedIndex]?.failureCode;
  if (failureCode) {
    await deletePost({path: {postId}});
    resetSubmission(options.userId);
    throw new PhotoRejectedError(failureCode, failedIndex);
  }
  return post;
}

/** Starts a new submission if what an earlier attempt left on the server is no longer usable. */
async function submitCurrentDraft(options: PublishOptions): Promise<PostResponse> {
  const {content, submission} = getDraft(options.userId);
  const isEditedSinceSent =
    submission.sentContent !== null && submission.sentContent !== JSON.stringify(content);

  try {
    const post = await submitDraft(options);
    if (!isEditedSinceSent) {
      return post;
    }
    // If the response to the earlier attempt was lost, `post` has the outdated content.
    await deletePost({path: {postId: post.id}});
  } catch (error) {
    if (!OUTDATED_SUBMISSION_CODES.includes(getErrorCode(error))) {
      throw error;
    }
  }
  resetSubmission(options.userId);
  return submitDraft(options);
}

async function submitDraft(options: PublishOptions): Promise<PostResponse> {
  const {userId, signal, onProgress} = options;
  const {content, submission} = getDraft(userId);
  const {caption, hobbyId} = content;
  if (hobbyId === null) {
    throw new Error('Expected a validated draft, got hobbyId=null');
  }

  const media = await uploadPhotos(options);
  onProgress({stage: 'finishing'});
  updateSubmission(userId, {sentContent: submission.sentContent ?? JSON.stringify(content)});
  const {data: post} = await createPost({
    body: {idempotencyKey: submission.idempotencyKey, hobbyId, caption, media},
    signal,
  });
  return post;
}

async function uploadPhotos({
  userId,
  services,
  signal,
  onProgress,
}: PublishOptions): Promise<AttachmentRequest[]> {
  const attachments: AttachmentRequest[] = [];
  for (const [photoIndex, photo] of getDraft(userId).content.photos.entries()) {
    const {mediaKeyByFileName} = getDraft(userId).submission;
    let key = mediaKeyByFileName[photo.fileName];
    if (key === undefined) {
      const reportProgress = (photoFraction: number) =>
        onProgress({stage: 'uploading', photoIndex, photoFraction});
      reportProgress(0);
      const file = {
        uri: await services.fileStore.getFileUri(photo.fileName),
        byteSize: photo.byteSize,
      };
      key = await uploadPhoto(services.fileUploader, file, {signal, onProgress: reportProgress});
      updateSubmission(userId, {
        mediaKeyByFileName: {...mediaKeyByFileName, [photo.fileName]: key},
      });
    }
    attachments.push({key, altText: photo.altText});
  }
  return attachments;
}
