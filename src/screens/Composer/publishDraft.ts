import {ApiError, type ApiErrorCode, getErrorCode} from '../../api/errors';
import {
  type AttachmentRequest,
  createPost,
  deletePost,
  getPost,
  type MediaFailureCode,
  type PostResponse,
} from '../../api/generated';
import {uploadMedia} from '../../api/uploads';
import type {Services} from '../../services/types';
import {getDraft, resetSubmission, updateSubmission} from '../../stores/draftStore';
import {requireValue} from '../../utils/forms';
import {pollUntil} from '../../utils/polling';

// After this time the composer closes, and the post's card shows "Processing".
const PROCESSING_TIMEOUT_MS = 15_000;
// The uploads of an earlier attempt have expired, or the member has deleted its post.
const OUTDATED_SUBMISSION_CODES: ApiErrorCode[] = ['upload_not_found', 'not_found'];

export type PublishProgress =
  {stage: 'uploading'; mediaIndex: number; fileFraction: number} | {stage: 'finishing'};

interface PublishOptions {
  userId: string;
  services: Pick<Services, 'fileStore' | 'fileUploader'>;
  /** Whether a post that an earlier attempt created may be deleted: the member has not seen it. */
  canReplaceEarlierPost: boolean;
  signal: AbortSignal;
  onProgress: (progress: PublishProgress) => void;
}

export class MediaRejectedError extends ApiError {
  constructor(
    code: MediaFailureCode,
    readonly mediaIndex: number,
  ) {
    super(code, `Processing failed with ${code} for mediaIndex=${mediaIndex}`);
  }
}

/** Publishes the member's stored draft. After a failure, calling it again continues from there. */
export async function publishDraft(options: PublishOptions): Promise<PostResponse> {
  const createdPost = await submitCurrentDraft(options);
  const path = {postId: createdPost.id};
  updateSubmission(options.userId, {stage: 'created'});

  // The post exists, so a failed poll is not a failure to publish. Its card continues to poll.
  const post = await pollUntil(
    async () => (await getPost({path})).data,
    ({status}) => status !== 'processing',
    PROCESSING_TIMEOUT_MS,
  ).catch(() => createdPost);

  const failedIndex = post.media.findIndex(item => item.failureCode !== null);
  const failureCode = post.media[failedIndex]?.failureCode;
  if (failureCode) {
    resetSubmission(options.userId);
    await deletePost({path});
    throw new MediaRejectedError(failureCode, failedIndex);
  }
  return post;
}

/** Starts a new submission if what an earlier attempt left on the server is no longer usable. */
async function submitCurrentDraft(options: PublishOptions): Promise<PostResponse> {
  const wasSent = getDraft(options.userId).submission.stage === 'sent';
  try {
    const post = await submitDraft(options);
    if (!wasSent || matchesDraft(post, options.userId)) {
      return post;
    }
    // The earlier attempt succeeded but its response was lost, and the draft has been edited since.
    if (options.canReplaceEarlierPost) {
      await deletePost({path: {postId: post.id}});
    }
  } catch (error) {
    if (!OUTDATED_SUBMISSION_CODES.includes(getErrorCode(error))) {
      throw error;
    }
  }
  resetSubmission(options.userId);
  return submitDraft(options);
}

/** Compares without whitespace and control characters, which the server normalizes. */
function matchesDraft(post: PostResponse, userId: string): boolean {
  const {content, submission} = getDraft(userId);
  const joinValues = (values: unknown[]) => values.join().replace(/[\s\p{Cc}\p{Cf}]/gu, '');
  return (
    joinValues([
      post.hobby.id,
      post.project?.id,
      post.product?.id,
      post.caption,
      post.media.map(item => [item.key, item.altText]),
    ]) ===
    joinValues([
      content.hobbyId,
      content.projectId,
      content.productId,
      content.caption,
      content.media.map(item => [submission.mediaKeyByFileName[item.fileName], item.altText]),
    ])
  );
}

async function submitDraft(options: PublishOptions): Promise<PostResponse> {
  const {userId, signal, onProgress} = options;
  const {content, submission} = getDraft(userId);
  const {caption, projectId, productId} = content;
  const hobbyId = requireValue(content.hobbyId);

  const media = await uploadDraftMedia(options);
  onProgress({stage: 'finishing'});
  updateSubmission(userId, {stage: 'sent'});
  const {data: post} = await createPost({
    body: {
      idempotencyKey: submission.idempotencyKey,
      hobbyId,
      projectId,
      productId,
      caption,
      media,
    },
    signal,
  });
  return post;
}

async function uploadDraftMedia({
  userId,
  services,
  signal,
  onProgress,
}: PublishOptions): Promise<AttachmentRequest[]> {
  const attachments: AttachmentRequest[] = [];
  for (const [mediaIndex, item] of getDraft(userId).content.media.entries()) {
    const {mediaKeyByFileName} = getDraft(userId).submission;
    let key = mediaKeyByFileName[item.fileName];
    if (key === undefined) {
      const reportProgress = (fileFraction: number) =>
        onProgress({stage: 'uploading', mediaIndex, fileFraction});
      reportProgress(0);
      const file = {
        uri: await services.fileStore.getFileUri(item.fileName),
        byteSize: item.byteSize,
      };
      key = await uploadMedia(services.fileUploader, item.video ? 'video' : 'image', file, {
        signal,
        onProgress: reportProgress,
      });
      updateSubmission(userId, {mediaKeyByFileName: {...mediaKeyByFileName, [item.fileName]: key}});
    }
    attachments.push({key, altText: item.altText});
  }
  return attachments;
}
