// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

import * as z from 'zod';

/**
 * SignInCodeRequest
 */
export const zSignInCodeRequest = z.object({
    email: z.string().max(320)
});

/**
 * SignInChallengeResponse
 */
export const zSignInChallengeResponse = z.object({
    challengeId: z.uuid()
});

/**
 * VerifyCodeRequest
 */
export const zVerifyCodeRequest = z.object({
    challengeId: z.uuid(),
    code: z.string().length(6).regex(/^[0-9]+$/),
    deviceName: z.string()
});

/**
 * UpdateProfileRequest
 */
export const zUpdateProfileRequest = z.object({
    displayName: z.string(),
    handle: z.string().min(3).max(24).regex(/^[A-Za-z0-9_]+$/),
    bio: z.string()
});

/**
 * SetAvatarRequest
 */
export const zSetAvatarRequest = z.object({
    key: z.string().regex(/^[0-9a-f]{32}$/)
});

/**
 * HobbySelectionRequest
 */
export const zHobbySelectionRequest = z.object({
    hobbyIds: z.array(z.int().gte(1).lte(2147483647)).min(1).max(30)
});

/**
 * FeedQuery
 */
export const zFeedQuery = z.object({
    cursor: z.string().max(300).nullish().default(null),
    limit: z.int().gte(1).lte(50).optional().default(20),
    hobbyId: z.int().gte(1).lte(2147483647).nullish().default(null)
});

/**
 * UploadUrlRequest
 */
export const zUploadUrlRequest = z.object({
    contentType: z.enum([
        'image/jpeg',
        'image/png',
        'image/webp',
        'image/gif',
        'image/heic',
        'image/avif'
    ]),
    byteSize: z.int().gte(1)
});

/**
 * UploadUrlResponse
 */
export const zUploadUrlResponse = z.object({
    key: z.string(),
    uploadUrl: z.string()
});

/**
 * LikeStateResponse
 */
export const zLikeStateResponse = z.object({
    likeCount: z.int(),
    isLiked: z.boolean()
});

/**
 * ErrorCode
 */
export const zErrorCode = z.enum([
    'account_suspended',
    'code_expired',
    'code_incorrect',
    'handle_taken',
    'internal_error',
    'invalid_request',
    'media_too_large',
    'not_found',
    'rate_limited',
    'request_too_large',
    'unauthorized',
    'unsupported_media',
    'upload_not_found'
]);

/**
 * ErrorResponse
 */
export const zErrorResponse = z.object({
    code: zErrorCode,
    message: z.string(),
    fields: z.record(z.string(), z.string()).nullish().default(null)
});

/**
 * CategoryId
 */
export const zCategoryId = z.enum([
    'crafts',
    'arts',
    'collecting',
    'living',
    'play'
]);

/**
 * HobbyResponse
 */
export const zHobbyResponse = z.object({
    id: z.int(),
    categoryId: zCategoryId,
    name: z.string(),
    slug: z.string(),
    emoji: z.string()
});

/**
 * MediaFailureCode
 */
export const zMediaFailureCode = z.enum([
    'media_too_large',
    'unsupported_media',
    'upload_not_found'
]);

/**
 * MediaStatus
 */
export const zMediaStatus = z.enum([
    'unattached',
    'processing',
    'ready',
    'held',
    'failed',
    'deleted'
]);

/**
 * PendingAvatarResponse
 */
export const zPendingAvatarResponse = z.object({
    status: zMediaStatus,
    failureCode: zMediaFailureCode.nullable()
});

/**
 * UserRole
 */
export const zUserRole = z.enum(['member', 'moderator']);

/**
 * AccountResponse
 */
export const zAccountResponse = z.object({
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    email: z.string(),
    bio: z.string(),
    role: zUserRole,
    hasEditedProfile: z.boolean(),
    pendingAvatar: zPendingAvatarResponse.nullable(),
    hobbies: z.array(zHobbyResponse)
});

/**
 * SessionResponse
 */
export const zSessionResponse = z.object({
    token: z.string(),
    account: zAccountResponse
});

/**
 * ImageResponse
 */
export const zImageResponse = z.object({
    width: z.int(),
    height: z.int(),
    thumbhash: z.string(),
    smallUrl: z.string(),
    mediumUrl: z.string(),
    largeUrl: z.string()
});

/**
 * MediaType
 */
export const zMediaType = z.enum(['image']);

/**
 * MediaItemResponse
 */
export const zMediaItemResponse = z.object({
    key: z.string(),
    type: zMediaType,
    altText: z.string(),
    image: zImageResponse.nullable(),
    failureCode: zMediaFailureCode.nullable()
});

/**
 * PostStatus
 */
export const zPostStatus = z.enum([
    'processing',
    'published',
    'hidden',
    'failed',
    'removed'
]);

/**
 * UserSummaryResponse
 */
export const zUserSummaryResponse = z.object({
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable()
});

/**
 * PostResponse
 */
export const zPostResponse = z.object({
    id: z.uuid(),
    author: zUserSummaryResponse,
    hobby: zHobbyResponse,
    caption: z.string(),
    hashtags: z.array(z.string()),
    media: z.array(zMediaItemResponse),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    status: zPostStatus,
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * PostPageResponse
 */
export const zPostPageResponse = z.object({
    items: z.array(zPostResponse),
    nextCursor: z.string().nullable()
});

/**
 * CategoryResponse
 */
export const zCategoryResponse = z.object({
    id: zCategoryId,
    name: z.string(),
    emoji: z.string(),
    hobbies: z.array(zHobbyResponse)
});

/**
 * CatalogResponse
 */
export const zCatalogResponse = z.object({
    categories: z.array(zCategoryResponse)
});

/**
 * AttachmentRequest
 */
export const zAttachmentRequest = z.object({
    key: z.string().regex(/^[0-9a-f]{32}$/),
    altText: z.string().optional().default('')
});

/**
 * CreatePostRequest
 */
export const zCreatePostRequest = z.object({
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    hobbyId: z.int().gte(1).lte(2147483647),
    caption: z.string().optional().default(''),
    media: z.array(zAttachmentRequest).max(10).optional().default([])
});

/**
 * OK
 */
export const zRequestSignInCodeResponse = zSignInChallengeResponse;

/**
 * OK
 */
export const zVerifySignInCodeResponse = zSessionResponse;

/**
 * No Content
 */
export const zDeleteSessionResponse = z.void();

/**
 * OK
 */
export const zGetAccountResponse = zAccountResponse;

/**
 * OK
 */
export const zUpdateProfileResponse = zAccountResponse;

/**
 * OK
 */
export const zDeleteAvatarResponse = zAccountResponse;

/**
 * OK
 */
export const zSetAvatarResponse = zAccountResponse;

/**
 * OK
 */
export const zSetHobbiesResponse = zAccountResponse;

/**
 * OK
 */
export const zGetFeedResponse = zPostPageResponse;

/**
 * No Content
 */
export const zCheckLivenessResponse = z.void();

/**
 * OK
 */
export const zGetHobbyCatalogResponse = zCatalogResponse;

/**
 * OK
 */
export const zCreateUploadUrlResponse = zUploadUrlResponse;

/**
 * OK
 */
export const zCreatePostResponse = zPostResponse;

/**
 * No Content
 */
export const zDeletePostResponse = z.void();

/**
 * OK
 */
export const zGetPostResponse = zPostResponse;

/**
 * OK
 */
export const zUnlikePostResponse = zLikeStateResponse;

/**
 * OK
 */
export const zLikePostResponse = zLikeStateResponse;
