// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

import * as z from 'zod';

/**
 * ConversationReadEvent
 */
export const zConversationReadEvent = z.object({
    conversationId: z.uuid(),
    userId: z.uuid(),
    sequence: z.int()
});

/**
 * ConversationUpdatedEvent
 */
export const zConversationUpdatedEvent = z.object({
    conversationId: z.uuid()
});

/**
 * EmptyResponse
 */
export const zEmptyResponse = z.record(z.string(), z.unknown());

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
 * MarkConversationReadRequest
 */
export const zMarkConversationReadRequest = z.object({
    conversationId: z.uuid(),
    sequence: z.int().gte(0).lte(2147483647)
});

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
 * MessageType
 */
export const zMessageType = z.enum([
    'content',
    'deleted',
    'group_created',
    'group_renamed',
    'member_added',
    'member_removed',
    'member_left'
]);

/**
 * NotificationCategory
 *
 * What a member can mute.
 */
export const zNotificationCategory = z.enum([
    'messages',
    'comments',
    'mentions',
    'likes',
    'follows',
    'projects',
    'orders',
    'reviews',
    'tokens',
    'library'
]);

/**
 * NotificationType
 */
export const zNotificationType = z.enum([
    'like',
    'comment',
    'reply',
    'thread_reply',
    'mention',
    'follow',
    'order',
    'review',
    'review_reply',
    'transfer',
    'content_update',
    'moderation',
    'project_update',
    'project_listing'
]);

/**
 * OrderAction
 *
 * What can happen to an order. orders/transitions.py says when, and with which result.
 */
export const zOrderAction = z.enum([
    'place',
    'pay',
    'cancel',
    'expire',
    'ship',
    'confirm_delivery',
    'auto_deliver',
    'cancel_late',
    'refund',
    'auto_refund',
    'return_payment',
    'correct_tracking',
    'unlock',
    'open_dispute',
    'answer_dispute',
    'withdraw_dispute',
    'reject_dispute',
    'reopen_dispute',
    'uphold_dispute',
    'cancel_for_deletion',
    'refund_for_deletion'
]);

/**
 * OrderActivityResponse
 */
export const zOrderActivityResponse = z.object({
    id: z.uuid(),
    number: z.string(),
    action: zOrderAction
});

/**
 * SendMessageRequest
 */
export const zSendMessageRequest = z.object({
    conversationId: z.uuid(),
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    text: z.string().optional().default(''),
    imageKey: z.string().regex(/^[0-9a-f]{32}$/).nullish().default(null),
    postId: z.uuid().nullish().default(null),
    productId: z.uuid().nullish().default(null)
});

/**
 * TypingEvent
 */
export const zTypingEvent = z.object({
    conversationId: z.uuid(),
    userId: z.uuid()
});

/**
 * TypingRequest
 */
export const zTypingRequest = z.object({
    conversationId: z.uuid()
});

/**
 * ClientEvents
 */
export const zClientEvents = z.object({
    'conversation:read': zMarkConversationReadRequest,
    'message:send': zSendMessageRequest,
    typing: zTypingRequest
});

/**
 * UserSummaryResponse
 */
export const zUserSummaryResponse = z.object({
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isDeleted: z.boolean().optional().default(false)
});

/**
 * ActivityItemResponse
 */
export const zActivityItemResponse = z.object({
    id: z.uuid(),
    type: zNotificationType,
    category: zNotificationCategory.nullable(),
    actor: zUserSummaryResponse,
    otherActorCount: z.int(),
    postId: z.uuid().nullable(),
    threadId: z.uuid().nullable(),
    commentId: z.uuid().nullable(),
    productId: z.uuid().nullable(),
    tokenCount: z.int().nullable(),
    order: zOrderActivityResponse.nullable(),
    excerpt: z.string(),
    thumbnailUrl: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * MessageResponse
 */
export const zMessageResponse = z.object({
    id: z.uuid(),
    conversationId: z.uuid(),
    sequence: z.int(),
    type: zMessageType,
    isHidden: z.boolean(),
    sender: zUserSummaryResponse,
    text: z.string(),
    imageStatus: zMediaStatus.nullable(),
    image: zImageResponse.nullable(),
    postId: z.uuid().nullable(),
    productId: z.uuid().nullable(),
    targetName: z.string().nullable(),
    idempotencyKey: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * ClientEventResults
 */
export const zClientEventResults = z.object({
    'conversation:read': z.null(),
    'message:send': zMessageResponse,
    typing: z.null()
});

/**
 * PushPayload
 *
 * One of the fields is set.
 */
export const zPushPayload = z.object({
    activity: zActivityItemResponse.nullish().default(null),
    messageId: z.uuid().nullish().default(null)
});

/**
 * ServerEvents
 */
export const zServerEvents = z.object({
    'account:updated': zEmptyResponse,
    'activity:new': zActivityItemResponse,
    'cart:updated': zEmptyResponse,
    'conversation:read': zConversationReadEvent,
    'conversation:updated': zConversationUpdatedEvent,
    'message:new': zMessageResponse,
    'message:updated': zMessageResponse,
    'shop:updated': zEmptyResponse,
    typing: zTypingEvent,
    'wallet:updated': zEmptyResponse
});

/**
 * EmailRequest
 */
export const zEmailRequest = z.object({
    email: z.string().max(320)
});

/**
 * ChallengeResponse
 */
export const zChallengeResponse = z.object({
    challengeId: z.uuid()
});

/**
 * VerifyCodeRequest
 */
export const zVerifyCodeRequest = z.object({
    challengeId: z.uuid(),
    code: z.string().length(6).regex(/^[0-9]+$/),
    deviceName: z.string(),
    region: z.string().max(2).optional().default('')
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
 * SetCurrencyRequest
 */
export const zSetCurrencyRequest = z.object({
    currency: z.string()
});

/**
 * MutedNotificationsRequest
 */
export const zMutedNotificationsRequest = z.object({
    categories: z.array(zNotificationCategory).max(10)
});

/**
 * PublicPagesRequest
 */
export const zPublicPagesRequest = z.object({
    hasPublicPages: z.boolean()
});

/**
 * CodeSubmission
 */
export const zCodeSubmission = z.object({
    challengeId: z.uuid(),
    code: z.string().length(6).regex(/^[0-9]+$/)
});

/**
 * AddressRulesQuery
 */
export const zAddressRulesQuery = z.object({
    countryCode: z.string()
});

/**
 * AddressRequest
 */
export const zAddressRequest = z.object({
    countryCode: z.string(),
    name: z.string(),
    streetAddress: z.string(),
    cityArea: z.string(),
    city: z.string(),
    countryArea: z.string(),
    postalCode: z.string()
});

/**
 * AddressResponse
 */
export const zAddressResponse = z.object({
    id: z.uuid(),
    countryCode: z.string(),
    name: z.string(),
    streetAddress: z.string(),
    cityArea: z.string(),
    city: z.string(),
    countryArea: z.string(),
    postalCode: z.string(),
    label: z.string()
});

/**
 * AddressListResponse
 */
export const zAddressListResponse = z.object({
    items: z.array(zAddressResponse)
});

/**
 * ProductViewQuery
 */
export const zProductViewQuery = z.object({
    postId: z.uuid().nullish().default(null)
});

/**
 * SignedUrlResponse
 */
export const zSignedUrlResponse = z.object({
    url: z.string()
});

/**
 * CartItemRequest
 */
export const zCartItemRequest = z.object({
    qty: z.int().gte(1).lte(9999)
});

/**
 * PageQuery
 */
export const zPageQuery = z.object({
    cursor: z.string().max(300).nullish().default(null),
    limit: z.int().gte(1).lte(50).optional().default(20)
});

/**
 * HobbyChannelsQuery
 */
export const zHobbyChannelsQuery = z.object({
    hobbyId: z.int().gte(1).lte(2147483647)
});

/**
 * ChannelRequest
 */
export const zChannelRequest = z.object({
    hobbyId: z.int().gte(1).lte(2147483647),
    name: z.string(),
    description: z.string()
});

/**
 * CreateCommentRequest
 */
export const zCreateCommentRequest = z.object({
    body: z.string(),
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    parentId: z.uuid().nullish().default(null)
});

/**
 * UpdateCommentRequest
 */
export const zUpdateCommentRequest = z.object({
    body: z.string()
});

/**
 * CollectionsQuery
 */
export const zCollectionsQuery = z.object({
    cursor: z.string().max(300).nullish().default(null),
    limit: z.int().gte(1).lte(50).optional().default(20),
    postId: z.uuid().nullish().default(null)
});

/**
 * CollectionResponse
 */
export const zCollectionResponse = z.object({
    id: z.uuid(),
    title: z.string(),
    description: z.string(),
    postCount: z.int(),
    coverUrls: z.array(z.string()),
    containsPost: z.boolean()
});

/**
 * CollectionPageResponse
 */
export const zCollectionPageResponse = z.object({
    items: z.array(zCollectionResponse),
    nextCursor: z.string().nullable()
});

/**
 * CollectionRequest
 */
export const zCollectionRequest = z.object({
    title: z.string(),
    description: z.string().optional().default('')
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
 * LessonProgressRequest
 */
export const zLessonProgressRequest = z.object({
    positionSec: z.int().gte(0).lte(7200),
    isCompleted: z.boolean()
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
        'image/avif',
        'video/mp4',
        'video/quicktime',
        'video/webm',
        'application/octet-stream'
    ]),
    byteSize: z.int().gte(1),
    isLesson: z.boolean().optional().default(false)
});

/**
 * UploadUrlResponse
 */
export const zUploadUrlResponse = z.object({
    key: z.string(),
    uploadUrl: z.string()
});

/**
 * MediaCopyRequest
 */
export const zMediaCopyRequest = z.object({
    key: z.string().regex(/^[0-9a-f]{32}$/)
});

/**
 * MediaCopyResponse
 */
export const zMediaCopyResponse = z.object({
    key: z.string()
});

/**
 * ConversationsQuery
 */
export const zConversationsQuery = z.object({
    cursor: z.string().max(300).nullish().default(null),
    limit: z.int().gte(1).lte(50).optional().default(20),
    text: z.string().optional().default('')
});

/**
 * UnreadCountResponse
 */
export const zUnreadCountResponse = z.object({
    unreadCount: z.int()
});

/**
 * CreateGroupRequest
 */
export const zCreateGroupRequest = z.object({
    memberIds: z.array(z.uuid()).min(1).max(49),
    name: z.string(),
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/)
});

/**
 * RenameGroupRequest
 */
export const zRenameGroupRequest = z.object({
    name: z.string()
});

/**
 * MuteRequest
 */
export const zMuteRequest = z.object({
    isMuted: z.boolean()
});

/**
 * AddMembersRequest
 */
export const zAddMembersRequest = z.object({
    memberIds: z.array(z.uuid()).min(1).max(49)
});

/**
 * MessagePageResponse
 */
export const zMessagePageResponse = z.object({
    items: z.array(zMessageResponse),
    nextCursor: z.string().nullable()
});

/**
 * AppealRequest
 */
export const zAppealRequest = z.object({
    text: z.string()
});

/**
 * QueueCountsResponse
 */
export const zQueueCountsResponse = z.object({
    reports: z.int(),
    appeals: z.int(),
    disputes: z.int()
});

/**
 * LogQuery
 */
export const zLogQuery = z.object({
    cursor: z.string().max(300).nullish().default(null),
    limit: z.int().gte(1).lte(50).optional().default(20),
    ownerId: z.uuid().nullish().default(null)
});

/**
 * ActivityPageResponse
 */
export const zActivityPageResponse = z.object({
    items: z.array(zActivityItemResponse),
    nextCursor: z.string().nullable()
});

/**
 * MarkReadRequest
 */
export const zMarkReadRequest = z.object({
    until: z.iso.datetime({ offset: true })
});

/**
 * PushRegistrationResponse
 */
export const zPushRegistrationResponse = z.object({
    pushToken: z.string()
});

/**
 * CheckoutQuery
 */
export const zCheckoutQuery = z.object({
    shopId: z.uuid(),
    addressId: z.uuid().nullish().default(null)
});

/**
 * OrderActionRequest
 */
export const zOrderActionRequest = z.object({
    action: z.enum([
        'cancel',
        'cancel_late',
        'confirm_delivery',
        'refund'
    ])
});

/**
 * TrackingRequest
 */
export const zTrackingRequest = z.object({
    carrier: z.string(),
    trackingNo: z.string()
});

/**
 * DisputeAnswerRequest
 */
export const zDisputeAnswerRequest = z.object({
    sellerAnswer: z.string()
});

/**
 * UpdatePostRequest
 *
 * An omitted link stays as it is, and null removes it.
 */
export const zUpdatePostRequest = z.object({
    projectId: z.uuid().nullish().default(null),
    productId: z.uuid().nullish().default(null),
    hobbyId: z.int().gte(1).lte(2147483647),
    caption: z.string(),
    altTexts: z.array(z.string()).max(10)
});

/**
 * LikeStateResponse
 */
export const zLikeStateResponse = z.object({
    likeCount: z.int(),
    isLiked: z.boolean()
});

/**
 * BookmarkStateResponse
 */
export const zBookmarkStateResponse = z.object({
    isBookmarked: z.boolean()
});

/**
 * HashtagPostsQuery
 */
export const zHashtagPostsQuery = z.object({
    cursor: z.string().max(300).nullish().default(null),
    limit: z.int().gte(1).lte(50).optional().default(20),
    hashtag: z.string()
});

/**
 * DeleteAccountRequest
 */
export const zDeleteAccountRequest = z.object({
    challengeId: z.uuid(),
    code: z.string().length(6).regex(/^[0-9]+$/),
    shouldDeletePosts: z.boolean()
});

/**
 * ImportFileRequest
 */
export const zImportFileRequest = z.object({
    key: z.string().regex(/^[0-9a-f]{32}$/)
});

/**
 * ImportRequest
 */
export const zImportRequest = z.object({
    key: z.string().regex(/^[0-9a-f]{32}$/),
    hobbyId: z.int().gte(1).lte(2147483647)
});

/**
 * ProductStatusRequest
 */
export const zProductStatusRequest = z.object({
    status: z.enum(['active', 'archived'])
});

/**
 * StockChangeRequest
 */
export const zStockChangeRequest = z.object({
    expectedStock: z.int(),
    stock: z.int().gte(0).lte(9999)
});

/**
 * FollowStateResponse
 */
export const zFollowStateResponse = z.object({
    isFollowed: z.boolean(),
    followerCount: z.int()
});

/**
 * CreateReviewRequest
 */
export const zCreateReviewRequest = z.object({
    productId: z.uuid(),
    rating: z.int().gte(1).lte(5),
    body: z.string()
});

/**
 * ReviewReplyRequest
 */
export const zReviewReplyRequest = z.object({
    sellerReply: z.string()
});

/**
 * RatingSummaryResponse
 */
export const zRatingSummaryResponse = z.object({
    ratingCounts: z.array(z.int())
});

/**
 * SearchQuery
 */
export const zSearchQuery = z.object({
    text: z.string()
});

/**
 * ShopRequest
 */
export const zShopRequest = z.object({
    name: z.string(),
    description: z.string(),
    currency: z.string(),
    countryCode: z.string(),
    timeZone: z.string(),
    processingDays: z.int().gte(1).lte(60),
    returnPolicy: z.string()
});

/**
 * PauseShopRequest
 */
export const zPauseShopRequest = z.object({
    isPaused: z.boolean()
});

/**
 * PayoutAccountRequest
 */
export const zPayoutAccountRequest = z.object({
    holderName: z.string(),
    accountNumber: z.string(),
    bankCode: z.string()
});

/**
 * UpdateThreadRequest
 */
export const zUpdateThreadRequest = z.object({
    title: z.string(),
    body: z.string()
});

/**
 * ModerateThreadRequest
 *
 * A field that is absent or null keeps its value.
 */
export const zModerateThreadRequest = z.object({
    pinned: z.boolean().nullish().default(null),
    locked: z.boolean().nullish().default(null)
});

/**
 * ReceiptRequest
 */
export const zReceiptRequest = z.object({
    store: z.enum(['app_store', 'google_play']),
    packId: z.string(),
    transactionId: z.string().max(1000).regex(/^[A-Za-z0-9][A-Za-z0-9._-]*$/)
});

/**
 * ReceiptResponse
 */
export const zReceiptResponse = z.object({
    tokenCount: z.int()
});

/**
 * PackOrderRequest
 */
export const zPackOrderRequest = z.object({
    packId: z.string()
});

/**
 * PackOrderResponse
 */
export const zPackOrderResponse = z.object({
    paymentUrl: z.string()
});

/**
 * TokenTransferRequest
 */
export const zTokenTransferRequest = z.object({
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    recipientId: z.uuid(),
    tokenCount: z.int().gte(5).lte(100000),
    note: z.string()
});

/**
 * AppStoreNotificationRequest
 */
export const zAppStoreNotificationRequest = z.object({
    signedPayload: z.string()
});

/**
 * ErrorCode
 */
export const zErrorCode = z.enum([
    'account_suspended',
    'already_reviewed',
    'already_unlocked',
    'blocked',
    'case_changed',
    'checkout_changed',
    'code_expired',
    'code_incorrect',
    'content_in_use',
    'content_required',
    'currency_changed',
    'currency_fixed',
    'email_taken',
    'forbidden',
    'group_full',
    'handle_taken',
    'import_header_missing',
    'import_malformed',
    'import_not_utf8',
    'import_too_large',
    'insufficient_tokens',
    'internal_error',
    'invalid_order_status',
    'invalid_receipt',
    'invalid_request',
    'limit_reached',
    'link_unavailable',
    'media_too_large',
    'membership_required',
    'name_taken',
    'not_found',
    'photo_required',
    'pin_limit_reached',
    'purchase_pending',
    'purchase_refunded',
    'rate_limited',
    'request_too_large',
    'shop_closed',
    'sold_out',
    'stock_changed',
    'store_unavailable',
    'text_not_allowed',
    'thread_locked',
    'too_many_unpaid_orders',
    'unauthorized',
    'unpaid_order_exists',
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
 * HobbyListResponse
 */
export const zHobbyListResponse = z.object({
    items: z.array(zHobbyResponse)
});

/**
 * Language
 */
export const zLanguage = z.enum([
    'en',
    'es',
    'de',
    'ar'
]);

/**
 * SetLocaleRequest
 */
export const zSetLocaleRequest = z.object({
    locale: zLanguage
});

/**
 * MediaFailureCode
 */
export const zMediaFailureCode = z.enum([
    'internal_error',
    'media_too_large',
    'not_approved',
    'unsupported_media',
    'upload_not_found',
    'video_too_long'
]);

/**
 * ModerationState
 */
export const zModerationState = z.enum([
    'visible',
    'held',
    'hidden'
]);

/**
 * CommentResponse
 */
export const zCommentResponse = z.object({
    id: z.uuid(),
    postId: z.uuid().nullable(),
    threadId: z.uuid().nullable(),
    parentId: z.uuid().nullable(),
    author: zUserSummaryResponse.nullable(),
    body: z.string(),
    mentions: z.record(z.string(), z.uuid()),
    replyCount: z.int(),
    isEdited: z.boolean(),
    moderationState: zModerationState,
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * CommentPageResponse
 */
export const zCommentPageResponse = z.object({
    items: z.array(zCommentResponse),
    nextCursor: z.string().nullable()
});

/**
 * ReviewResponse
 */
export const zReviewResponse = z.object({
    id: z.uuid(),
    productId: z.uuid(),
    productTitle: z.string(),
    author: zUserSummaryResponse,
    rating: z.int(),
    body: z.string(),
    verified: z.boolean(),
    sellerReply: z.string().nullable(),
    moderationState: zModerationState,
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * ReviewPageResponse
 */
export const zReviewPageResponse = z.object({
    items: z.array(zReviewResponse),
    nextCursor: z.string().nullable()
});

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
 * UserStatus
 */
export const zUserStatus = z.enum([
    'active',
    'suspended',
    'deleted',
    'anonymous'
]);

/**
 * AccountResponse
 */
export const zAccountResponse = z.object({
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isDeleted: z.boolean().optional().default(false),
    email: z.string(),
    bio: z.string(),
    role: zUserRole,
    status: zUserStatus,
    moderationState: zModerationState,
    supportEmail: z.string(),
    locale: zLanguage,
    mutedNotifications: z.array(zNotificationCategory),
    currency: z.string(),
    hasEditedProfile: z.boolean(),
    hasPublicPages: z.boolean(),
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
 * DeviceResponse
 */
export const zDeviceResponse = z.object({
    id: z.uuid(),
    name: z.string(),
    isCurrent: z.boolean(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * DeviceListResponse
 */
export const zDeviceListResponse = z.object({
    items: z.array(zDeviceResponse)
});

/**
 * AddressFieldResponse
 */
export const zAddressFieldResponse = z.object({
    name: z.enum([
        'name',
        'streetAddress',
        'cityArea',
        'city',
        'countryArea',
        'postalCode'
    ]),
    localType: z.string(),
    isRequired: z.boolean()
});

/**
 * AreaChoiceResponse
 */
export const zAreaChoiceResponse = z.object({
    value: z.string(),
    label: z.string()
});

/**
 * AddressRulesResponse
 */
export const zAddressRulesResponse = z.object({
    fields: z.array(zAddressFieldResponse),
    countryAreas: z.array(zAreaChoiceResponse),
    postalCodeExample: z.string().nullable()
});

/**
 * PeriodDays
 */
export const zPeriodDays = z.union([
    z.literal(7),
    z.literal(30),
    z.literal(90)
]);

/**
 * AnalyticsQuery
 */
export const zAnalyticsQuery = z.object({
    days: zPeriodDays
});

/**
 * DailySalesResponse
 */
export const zDailySalesResponse = z.object({
    revenueMinor: z.int(),
    revenueTokens: z.int(),
    orderCount: z.int(),
    postOrderCount: z.int(),
    date: z.iso.date()
});

/**
 * PeriodTotalsResponse
 */
export const zPeriodTotalsResponse = z.object({
    revenueMinor: z.int(),
    revenueTokens: z.int(),
    orderCount: z.int(),
    postOrderCount: z.int(),
    viewerCount: z.int(),
    conversion: z.number().nullable()
});

/**
 * TopProductResponse
 */
export const zTopProductResponse = z.object({
    productId: z.uuid(),
    title: z.string(),
    thumbnailUrl: z.string().nullable(),
    qty: z.int(),
    revenueMinor: z.int(),
    currency: z.string()
});

/**
 * AnalyticsResponse
 */
export const zAnalyticsResponse = z.object({
    currency: z.string(),
    days: z.array(zDailySalesResponse),
    totals: zPeriodTotalsResponse,
    previousTotals: zPeriodTotalsResponse,
    topProducts: z.array(zTopProductResponse)
});

/**
 * ProductStatus
 */
export const zProductStatus = z.enum([
    'draft',
    'active',
    'sold_out',
    'archived'
]);

/**
 * ProductType
 */
export const zProductType = z.enum([
    'physical',
    'digital',
    'course'
]);

/**
 * ProductCardResponse
 */
export const zProductCardResponse = z.object({
    id: z.uuid(),
    shopId: z.uuid(),
    shopName: z.string(),
    type: zProductType,
    title: z.string(),
    priceMinor: z.int(),
    currency: z.string(),
    stock: z.int().nullable(),
    contentCount: z.int(),
    status: zProductStatus,
    moderationState: zModerationState,
    wasListed: z.boolean(),
    cover: zImageResponse.nullable(),
    ratingCounts: z.array(z.int())
});

/**
 * ProductPageResponse
 */
export const zProductPageResponse = z.object({
    items: z.array(zProductCardResponse),
    nextCursor: z.string().nullable()
});

/**
 * ProductListResponse
 */
export const zProductListResponse = z.object({
    items: z.array(zProductCardResponse)
});

/**
 * CartItemResponse
 */
export const zCartItemResponse = z.object({
    product: zProductCardResponse,
    qty: z.int(),
    requestedQty: z.int()
});

/**
 * ShopSummaryResponse
 */
export const zShopSummaryResponse = z.object({
    id: z.uuid(),
    name: z.string(),
    owner: zUserSummaryResponse,
    currency: z.string(),
    isOpen: z.boolean()
});

/**
 * CartGroupResponse
 */
export const zCartGroupResponse = z.object({
    shop: zShopSummaryResponse,
    items: z.array(zCartItemResponse),
    subtotalMinor: z.int(),
    currency: z.string()
});

/**
 * CartResponse
 */
export const zCartResponse = z.object({
    groups: z.array(zCartGroupResponse)
});

/**
 * LatestThreadResponse
 */
export const zLatestThreadResponse = z.object({
    title: z.string(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * ChannelResponse
 */
export const zChannelResponse = z.object({
    id: z.uuid(),
    name: z.string(),
    description: z.string(),
    hobby: zHobbyResponse,
    ownerId: z.uuid().nullable(),
    memberCount: z.int(),
    coverUrl: z.string().nullable(),
    isJoined: z.boolean(),
    newThreadCount: z.int(),
    latestThread: zLatestThreadResponse.nullable()
});

/**
 * ChannelPageResponse
 */
export const zChannelPageResponse = z.object({
    items: z.array(zChannelResponse),
    nextCursor: z.string().nullable()
});

/**
 * ChannelListResponse
 */
export const zChannelListResponse = z.object({
    items: z.array(zChannelResponse)
});

/**
 * ChannelMemberResponse
 */
export const zChannelMemberResponse = z.object({
    isFollowed: z.boolean(),
    followerCount: z.int(),
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isDeleted: z.boolean().optional().default(false),
    bio: z.string(),
    role: z.enum(['owner', 'member'])
});

/**
 * ChannelMemberPageResponse
 */
export const zChannelMemberPageResponse = z.object({
    items: z.array(zChannelMemberResponse),
    nextCursor: z.string().nullable()
});

/**
 * MediaType
 */
export const zMediaType = z.enum([
    'image',
    'video',
    'lesson',
    'file'
]);

/**
 * PostStatus
 *
 * The status of a post or thread.
 */
export const zPostStatus = z.enum([
    'processing',
    'published',
    'hidden',
    'failed',
    'removed'
]);

/**
 * ProductLinkResponse
 */
export const zProductLinkResponse = z.object({
    id: z.uuid(),
    type: zProductType,
    title: z.string(),
    priceMinor: z.int(),
    currency: z.string(),
    stock: z.int().nullable(),
    thumbnailUrl: z.string().nullable()
});

/**
 * ProjectLinkResponse
 */
export const zProjectLinkResponse = z.object({
    id: z.uuid(),
    title: z.string()
});

/**
 * VideoResponse
 */
export const zVideoResponse = z.object({
    url: z.string(),
    durationSec: z.int()
});

/**
 * MediaItemResponse
 */
export const zMediaItemResponse = z.object({
    key: z.string(),
    type: zMediaType,
    status: zMediaStatus,
    altText: z.string(),
    image: zImageResponse.nullable(),
    video: zVideoResponse.nullable(),
    failureCode: zMediaFailureCode.nullable()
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
    mentions: z.record(z.string(), z.uuid()),
    media: z.array(zMediaItemResponse),
    project: zProjectLinkResponse.nullable(),
    product: zProductLinkResponse.nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    isBookmarked: z.boolean(),
    isEdited: z.boolean(),
    status: zPostStatus,
    moderationState: zModerationState,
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
 * ThreadResponse
 */
export const zThreadResponse = z.object({
    id: z.uuid(),
    channelId: z.uuid(),
    channelName: z.string(),
    author: zUserSummaryResponse,
    title: z.string(),
    body: z.string(),
    mentions: z.record(z.string(), z.uuid()),
    media: z.array(zMediaItemResponse),
    pinned: z.boolean(),
    locked: z.boolean(),
    replyCount: z.int(),
    isEdited: z.boolean(),
    status: zPostStatus,
    moderationState: zModerationState,
    canModerate: z.boolean(),
    canRemove: z.boolean(),
    lastActivityAt: z.iso.datetime({ offset: true }),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * ThreadPageResponse
 */
export const zThreadPageResponse = z.object({
    items: z.array(zThreadResponse),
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
 * LegalDocumentName
 */
export const zLegalDocumentName = z.enum([
    'terms',
    'privacy',
    'rules'
]);

/**
 * LegalDocumentQuery
 */
export const zLegalDocumentQuery = z.object({
    name: zLegalDocumentName
});

/**
 * LegalSectionResponse
 */
export const zLegalSectionResponse = z.object({
    heading: z.string(),
    body: z.string()
});

/**
 * LegalDocumentResponse
 */
export const zLegalDocumentResponse = z.object({
    title: z.string(),
    sections: z.array(zLegalSectionResponse)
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
    projectId: z.uuid().nullish().default(null),
    productId: z.uuid().nullish().default(null),
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    hobbyId: z.int().gte(1).lte(2147483647),
    caption: z.string().optional().default(''),
    media: z.array(zAttachmentRequest).max(10).optional().default([])
});

/**
 * CreateProductRequest
 */
export const zCreateProductRequest = z.object({
    hobbyId: z.int().gte(1).lte(2147483647),
    title: z.string(),
    description: z.string(),
    media: z.array(zAttachmentRequest).max(10),
    projectId: z.uuid().nullish().default(null),
    shouldPublish: z.boolean().optional().default(false),
    priceMinor: z.int().gte(1).lte(2000000000),
    currency: z.string(),
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    stock: z.int().gte(0).lte(9999)
});

/**
 * UpdateProductRequest
 */
export const zUpdateProductRequest = z.object({
    hobbyId: z.int().gte(1).lte(2147483647),
    title: z.string(),
    description: z.string(),
    media: z.array(zAttachmentRequest).max(10),
    projectId: z.uuid().nullish().default(null),
    shouldPublish: z.boolean().optional().default(false),
    priceMinor: z.int().gte(1).lte(2000000000),
    currency: z.string(),
    stockChange: zStockChangeRequest.nullish().default(null)
});

/**
 * CreateThreadRequest
 */
export const zCreateThreadRequest = z.object({
    title: z.string(),
    body: z.string(),
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    media: z.array(zAttachmentRequest).max(10).optional().default([])
});

/**
 * ContentRequest
 */
export const zContentRequest = z.object({
    id: z.uuid().nullish().default(null),
    title: z.string(),
    isPreview: z.boolean(),
    mediaKey: z.string().regex(/^[0-9a-f]{32}$/).nullish().default(null)
});

/**
 * CreateTokenProductRequest
 */
export const zCreateTokenProductRequest = z.object({
    hobbyId: z.int().gte(1).lte(2147483647),
    title: z.string(),
    description: z.string(),
    media: z.array(zAttachmentRequest).max(10),
    projectId: z.uuid().nullish().default(null),
    shouldPublish: z.boolean().optional().default(false),
    tokenPrice: z.int().gte(0).lte(100000),
    contents: z.array(zContentRequest).max(50),
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    type: z.enum(['digital', 'course'])
});

/**
 * TokenProductDetails
 */
export const zTokenProductDetails = z.object({
    hobbyId: z.int().gte(1).lte(2147483647),
    title: z.string(),
    description: z.string(),
    media: z.array(zAttachmentRequest).max(10),
    projectId: z.uuid().nullish().default(null),
    shouldPublish: z.boolean().optional().default(false),
    tokenPrice: z.int().gte(0).lte(100000),
    contents: z.array(zContentRequest).max(50)
});

/**
 * ShippingZone
 */
export const zShippingZone = z.enum(['domestic', 'international']);

/**
 * ShippingOptionRequest
 */
export const zShippingOptionRequest = z.object({
    name: z.string(),
    zone: zShippingZone,
    currency: z.string(),
    firstItemMinor: z.int().gte(0).lte(2000000000),
    additionalItemMinor: z.int().gte(0).lte(2000000000)
});

/**
 * ShippingOptionResponse
 */
export const zShippingOptionResponse = z.object({
    id: z.uuid(),
    name: z.string(),
    zone: zShippingZone,
    firstItemMinor: z.int(),
    additionalItemMinor: z.int()
});

/**
 * ShopResponse
 */
export const zShopResponse = z.object({
    id: z.uuid(),
    name: z.string(),
    owner: zUserSummaryResponse,
    currency: z.string(),
    isOpen: z.boolean(),
    description: z.string(),
    countryCode: z.string(),
    countryName: z.string(),
    processingDays: z.int(),
    returnPolicy: z.string(),
    shippingOptions: z.array(zShippingOptionResponse),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * ProductResponse
 */
export const zProductResponse = z.object({
    id: z.uuid(),
    shopId: z.uuid(),
    shopName: z.string(),
    type: zProductType,
    title: z.string(),
    priceMinor: z.int(),
    currency: z.string(),
    stock: z.int().nullable(),
    contentCount: z.int(),
    status: zProductStatus,
    moderationState: zModerationState,
    wasListed: z.boolean(),
    cover: zImageResponse.nullable(),
    ratingCounts: z.array(z.int()),
    description: z.string(),
    projectId: z.uuid().nullable(),
    hobby: zHobbyResponse,
    shop: zShopResponse,
    media: z.array(zMediaItemResponse),
    isBookmarked: z.boolean(),
    isForSale: z.boolean(),
    isUnlocked: z.boolean()
});

/**
 * UnlockItemRequest
 */
export const zUnlockItemRequest = z.object({
    productId: z.uuid(),
    tokenPrice: z.int().gte(0).lte(100000)
});

/**
 * UnlockRequest
 *
 * Products of one shop, at the prices that the buyer saw. If a price has changed, the order is refused.
 */
export const zUnlockRequest = z.object({
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    items: z.array(zUnlockItemRequest).min(1).max(100)
});

/**
 * DisputeReason
 */
export const zDisputeReason = z.enum([
    'not_received',
    'damaged',
    'not_as_described',
    'other'
]);

/**
 * DisputeRequest
 */
export const zDisputeRequest = z.object({
    reason: zDisputeReason,
    description: z.string()
});

/**
 * DisputeResponse
 */
export const zDisputeResponse = z.object({
    reason: zDisputeReason,
    description: z.string(),
    sellerAnswer: z.string()
});

/**
 * DisputeStatus
 */
export const zDisputeStatus = z.enum([
    'open',
    'withdrawn',
    'rejected',
    'refunded'
]);

/**
 * OrderEventResponse
 */
export const zOrderEventResponse = z.object({
    action: zOrderAction,
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * OrderItemResponse
 */
export const zOrderItemResponse = z.object({
    productId: z.uuid(),
    title: z.string(),
    qty: z.int(),
    unitMinor: z.int(),
    thumbnailUrl: z.string().nullable(),
    reviewRating: z.int().nullable()
});

/**
 * OrderRole
 */
export const zOrderRole = z.enum(['buyer', 'seller']);

/**
 * OrderStatus
 */
export const zOrderStatus = z.enum([
    'pending_payment',
    'paid',
    'shipped',
    'delivered',
    'cancelled',
    'refunded'
]);

/**
 * SellerOrdersQuery
 */
export const zSellerOrdersQuery = z.object({
    cursor: z.string().max(300).nullish().default(null),
    limit: z.int().gte(1).lte(50).optional().default(20),
    status: zOrderStatus.nullish().default(null)
});

/**
 * PayMethod
 */
export const zPayMethod = z.enum(['gateway', 'tokens']);

/**
 * OrderResponse
 */
export const zOrderResponse = z.object({
    id: z.uuid(),
    number: z.string(),
    status: zOrderStatus,
    role: zOrderRole,
    counterpart: zUserSummaryResponse,
    shopId: z.uuid(),
    shopName: z.string(),
    items: z.array(zOrderItemResponse),
    totalMinor: z.int(),
    currency: z.string(),
    payMethod: zPayMethod,
    shipByDate: z.iso.date().nullable(),
    isLate: z.boolean(),
    disputeStatus: zDisputeStatus.nullable(),
    createdAt: z.iso.datetime({ offset: true }),
    subtotalMinor: z.int(),
    shippingMinor: z.int(),
    feeMinor: z.int().nullable(),
    shippingOptionName: z.string().nullable(),
    shippingAddress: z.string().nullable(),
    carrier: z.string().nullable(),
    trackingNo: z.string().nullable(),
    dueAt: z.iso.datetime({ offset: true }).nullable(),
    events: z.array(zOrderEventResponse),
    availableActions: z.array(zOrderAction),
    paymentUrl: z.string().nullable(),
    isRefundSent: z.boolean(),
    dispute: zDisputeResponse.nullable()
});

/**
 * LibraryItemResponse
 */
export const zLibraryItemResponse = z.object({
    id: z.uuid(),
    shopId: z.uuid(),
    shopName: z.string(),
    type: zProductType,
    title: z.string(),
    priceMinor: z.int(),
    currency: z.string(),
    stock: z.int().nullable(),
    contentCount: z.int(),
    status: zProductStatus,
    moderationState: zModerationState,
    wasListed: z.boolean(),
    cover: zImageResponse.nullable(),
    ratingCounts: z.array(z.int()),
    completedCount: z.int()
});

/**
 * LibraryPageResponse
 */
export const zLibraryPageResponse = z.object({
    items: z.array(zLibraryItemResponse),
    nextCursor: z.string().nullable()
});

/**
 * ContentResponse
 */
export const zContentResponse = z.object({
    id: z.uuid(),
    title: z.string(),
    isPreview: z.boolean(),
    byteSize: z.int().nullable(),
    durationSec: z.int().nullable(),
    positionSec: z.int(),
    isCompleted: z.boolean(),
    pendingStatus: zMediaStatus.nullable(),
    pendingFailureCode: zMediaFailureCode.nullable()
});

/**
 * ProductContentsResponse
 */
export const zProductContentsResponse = z.object({
    product: zProductCardResponse,
    contents: z.array(zContentResponse),
    hasAccess: z.boolean(),
    hasBuyers: z.boolean(),
    orderId: z.uuid().nullable(),
    isReviewed: z.boolean(),
    lastPlayedId: z.uuid().nullable()
});

/**
 * ConversationSummaryResponse
 */
export const zConversationSummaryResponse = z.object({
    id: z.uuid(),
    isGroup: z.boolean(),
    title: z.string(),
    previewMembers: z.array(zUserSummaryResponse),
    isMuted: z.boolean(),
    unreadCount: z.int(),
    lastMessage: zMessageResponse.nullable()
});

/**
 * ConversationPageResponse
 */
export const zConversationPageResponse = z.object({
    items: z.array(zConversationSummaryResponse),
    nextCursor: z.string().nullable()
});

/**
 * ConversationMemberResponse
 */
export const zConversationMemberResponse = z.object({
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isDeleted: z.boolean().optional().default(false),
    readSequence: z.int().nullable()
});

/**
 * ConversationResponse
 */
export const zConversationResponse = z.object({
    id: z.uuid(),
    isGroup: z.boolean(),
    title: z.string(),
    previewMembers: z.array(zUserSummaryResponse),
    isMuted: z.boolean(),
    ownerId: z.uuid().nullable(),
    members: z.array(zConversationMemberResponse),
    canSend: z.boolean()
});

/**
 * ReportReason
 */
export const zReportReason = z.enum([
    'spam',
    'harassment',
    'nsfw',
    'fraud',
    'other'
]);

/**
 * CreateReportRequest
 */
export const zCreateReportRequest = z.object({
    targetType: z.enum([
        'post',
        'comment',
        'thread',
        'user',
        'product',
        'review',
        'message',
        'project'
    ]),
    targetId: z.uuid(),
    reason: zReportReason,
    note: z.string().optional().default('')
});

/**
 * AppealStatus
 */
export const zAppealStatus = z.enum([
    'open',
    'granted',
    'rejected'
]);

/**
 * ModerationActionType
 */
export const zModerationActionType = z.enum([
    'dismiss',
    'reopen',
    'hide',
    'restore',
    'suspend',
    'unsuspend',
    'reject_appeal',
    'refund'
]);

/**
 * ModerationActionRequest
 */
export const zModerationActionRequest = z.object({
    type: zModerationActionType,
    reason: zReportReason.nullish().default(null),
    note: z.string().optional().default('')
});

/**
 * TargetType
 */
export const zTargetType = z.enum([
    'post',
    'comment',
    'thread',
    'user',
    'product',
    'review',
    'message',
    'project',
    'media',
    'order'
]);

/**
 * NoticeResponse
 */
export const zNoticeResponse = z.object({
    id: z.uuid(),
    type: zModerationActionType,
    reason: zReportReason.nullable(),
    note: z.string(),
    isReversed: z.boolean(),
    appealStatus: zAppealStatus.nullable(),
    appealText: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    targetType: zTargetType,
    excerpt: z.string(),
    canAppeal: z.boolean()
});

/**
 * NoticePageResponse
 */
export const zNoticePageResponse = z.object({
    items: z.array(zNoticeResponse),
    nextCursor: z.string().nullable()
});

/**
 * CaseQueue
 */
export const zCaseQueue = z.enum([
    'reports',
    'appeals',
    'disputes'
]);

/**
 * CaseQueueQuery
 */
export const zCaseQueueQuery = z.object({
    cursor: z.string().max(300).nullish().default(null),
    limit: z.int().gte(1).lte(50).optional().default(20),
    queue: zCaseQueue
});

/**
 * ActionResponse
 */
export const zActionResponse = z.object({
    id: z.uuid(),
    type: zModerationActionType,
    reason: zReportReason.nullable(),
    note: z.string(),
    isReversed: z.boolean(),
    appealStatus: zAppealStatus.nullable(),
    appealText: z.string(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * CaseDisputeResponse
 */
export const zCaseDisputeResponse = z.object({
    reason: zDisputeReason,
    description: z.string(),
    sellerAnswer: z.string(),
    totalMinor: z.int(),
    currency: z.string(),
    isRefunded: z.boolean()
});

/**
 * ReportSource
 */
export const zReportSource = z.enum([
    'member',
    'text_filter',
    'image_classifier',
    'store_refund',
    'profile_edit'
]);

/**
 * ReportStatus
 */
export const zReportStatus = z.enum([
    'open',
    'dismissed',
    'actioned'
]);

/**
 * ReportResponse
 */
export const zReportResponse = z.object({
    id: z.uuid(),
    source: zReportSource,
    reporter: zUserSummaryResponse.nullable(),
    reason: zReportReason,
    note: z.string(),
    status: zReportStatus,
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * SnapshotResponse
 */
export const zSnapshotResponse = z.object({
    title: z.string(),
    text: z.string(),
    media: z.array(zMediaItemResponse)
});

/**
 * CaseDetailsResponse
 */
export const zCaseDetailsResponse = z.object({
    id: z.uuid(),
    targetType: zTargetType,
    state: zModerationState,
    queue: zCaseQueue.nullable(),
    queuedAt: z.iso.datetime({ offset: true }),
    owner: zUserSummaryResponse,
    ownerStatus: zUserStatus,
    ownerJoinedAt: z.iso.datetime({ offset: true }),
    penaltyCount: z.int(),
    snapshot: zSnapshotResponse,
    openReportCount: z.int(),
    reports: z.array(zReportResponse),
    appealedActions: z.array(zActionResponse),
    dispute: zCaseDisputeResponse.nullable(),
    availableActions: z.array(zModerationActionType),
    currentContent: zSnapshotResponse.nullable(),
    previousMessages: z.array(zMessageResponse),
    order: zOrderResponse.nullable()
});

/**
 * CaseResponse
 */
export const zCaseResponse = z.object({
    id: z.uuid(),
    targetType: zTargetType,
    state: zModerationState,
    queue: zCaseQueue.nullable(),
    queuedAt: z.iso.datetime({ offset: true }),
    owner: zUserSummaryResponse,
    ownerStatus: zUserStatus,
    ownerJoinedAt: z.iso.datetime({ offset: true }),
    penaltyCount: z.int(),
    snapshot: zSnapshotResponse,
    openReportCount: z.int(),
    reports: z.array(zReportResponse),
    appealedActions: z.array(zActionResponse),
    dispute: zCaseDisputeResponse.nullable(),
    availableActions: z.array(zModerationActionType)
});

/**
 * CasePageResponse
 */
export const zCasePageResponse = z.object({
    items: z.array(zCaseResponse),
    nextCursor: z.string().nullable()
});

/**
 * LogEntryResponse
 */
export const zLogEntryResponse = z.object({
    id: z.uuid(),
    type: zModerationActionType,
    reason: zReportReason.nullable(),
    note: z.string(),
    isReversed: z.boolean(),
    appealStatus: zAppealStatus.nullable(),
    appealText: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    caseId: z.uuid(),
    targetType: zTargetType,
    owner: zUserSummaryResponse,
    moderator: zUserSummaryResponse
});

/**
 * LogPageResponse
 */
export const zLogPageResponse = z.object({
    items: z.array(zLogEntryResponse),
    nextCursor: z.string().nullable()
});

/**
 * ShippingQuoteResponse
 */
export const zShippingQuoteResponse = z.object({
    id: z.uuid(),
    name: z.string(),
    shippingMinor: z.int(),
    totalMinor: z.int()
});

/**
 * CheckoutResponse
 */
export const zCheckoutResponse = z.object({
    shop: zShopResponse,
    items: z.array(zCartItemResponse),
    subtotalMinor: z.int(),
    address: zAddressResponse.nullable(),
    shippingQuotes: z.array(zShippingQuoteResponse),
    unpaidOrderId: z.uuid().nullable(),
    reservationHours: z.int()
});

/**
 * ConfirmedItemRequest
 */
export const zConfirmedItemRequest = z.object({
    productId: z.uuid(),
    qty: z.int().gte(1).lte(9999),
    unitMinor: z.int()
});

/**
 * CreateOrderRequest
 *
 * What the buyer saw and confirmed. If it differs from the current checkout, the order is refused.
 */
export const zCreateOrderRequest = z.object({
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/),
    shopId: z.uuid(),
    addressId: z.uuid(),
    shippingOptionId: z.uuid(),
    items: z.array(zConfirmedItemRequest).min(1).max(100),
    totalMinor: z.int(),
    currency: z.string()
});

/**
 * OrderSummaryResponse
 */
export const zOrderSummaryResponse = z.object({
    id: z.uuid(),
    number: z.string(),
    status: zOrderStatus,
    role: zOrderRole,
    counterpart: zUserSummaryResponse,
    shopId: z.uuid(),
    shopName: z.string(),
    items: z.array(zOrderItemResponse),
    totalMinor: z.int(),
    currency: z.string(),
    payMethod: zPayMethod,
    shipByDate: z.iso.date().nullable(),
    isLate: z.boolean(),
    disputeStatus: zDisputeStatus.nullable(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * OrderPageResponse
 */
export const zOrderPageResponse = z.object({
    items: z.array(zOrderSummaryResponse),
    nextCursor: z.string().nullable()
});

/**
 * TransferStatus
 */
export const zTransferStatus = z.enum([
    'queued',
    'submitted',
    'sent',
    'failed'
]);

/**
 * PayoutResponse
 */
export const zPayoutResponse = z.object({
    currency: z.string(),
    amountMinor: z.int(),
    salesMinor: z.int(),
    tokenCount: z.int(),
    id: z.uuid(),
    status: zTransferStatus,
    accountLastDigits: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * PayoutPageResponse
 */
export const zPayoutPageResponse = z.object({
    items: z.array(zPayoutResponse),
    nextCursor: z.string().nullable()
});

/**
 * PayoutSkipReason
 */
export const zPayoutSkipReason = z.enum([
    'account_not_verified',
    'below_minimum',
    'negative_balance',
    'no_exchange_rate',
    'on_hold'
]);

/**
 * NextPayoutResponse
 */
export const zNextPayoutResponse = z.object({
    currency: z.string(),
    amountMinor: z.int(),
    salesMinor: z.int(),
    tokenCount: z.int(),
    dueOn: z.iso.date(),
    minimumMinor: z.int(),
    postponedTokenCount: z.int(),
    undeliveredMinor: z.int(),
    withheldMinor: z.int(),
    skipReason: zPayoutSkipReason.nullable(),
    lastSkipReason: zPayoutSkipReason.nullable()
});

/**
 * UserCardResponse
 */
export const zUserCardResponse = z.object({
    isFollowed: z.boolean(),
    followerCount: z.int(),
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isDeleted: z.boolean().optional().default(false),
    bio: z.string()
});

/**
 * UserPageResponse
 */
export const zUserPageResponse = z.object({
    items: z.array(zUserCardResponse),
    nextCursor: z.string().nullable()
});

/**
 * UserListResponse
 */
export const zUserListResponse = z.object({
    items: z.array(zUserCardResponse)
});

/**
 * ExportStatus
 */
export const zExportStatus = z.enum([
    'preparing',
    'ready',
    'failed'
]);

/**
 * DataExportResponse
 */
export const zDataExportResponse = z.object({
    status: zExportStatus,
    byteSize: z.int().nullable(),
    requestedAt: z.iso.datetime({ offset: true }),
    dueAt: z.iso.datetime({ offset: true })
});

/**
 * ExportStateResponse
 */
export const zExportStateResponse = z.object({
    export: zDataExportResponse.nullable()
});

/**
 * FinalEarningsResponse
 */
export const zFinalEarningsResponse = z.object({
    amountMinor: z.int(),
    currency: z.string(),
    isPayable: z.boolean()
});

/**
 * DeletionPreviewResponse
 */
export const zDeletionPreviewResponse = z.object({
    consequences: z.array(z.string()),
    unshippedOrderCount: z.int(),
    libraryItemCount: z.int(),
    lostTokenCount: z.int(),
    earnings: zFinalEarningsResponse.nullable()
});

/**
 * ImportRowStatus
 */
export const zImportRowStatus = z.enum([
    'new',
    'duplicate',
    'extra_cells',
    'total',
    'missing_title',
    'title_too_long',
    'description_too_long',
    'invalid_price',
    'other_currency',
    'invalid_quantity'
]);

/**
 * ImportRowResponse
 */
export const zImportRowResponse = z.object({
    rowNumber: z.int(),
    status: zImportRowStatus,
    title: z.string(),
    invalidValue: z.string(),
    priceMinor: z.int(),
    stock: z.int()
});

/**
 * ImportSummaryResponse
 */
export const zImportSummaryResponse = z.object({
    currency: z.string(),
    newCount: z.int(),
    duplicateCount: z.int(),
    invalidCount: z.int(),
    rows: z.array(zImportRowResponse)
});

/**
 * ProductSort
 */
export const zProductSort = z.enum([
    'newest',
    'top_rated',
    'lowest_price',
    'highest_price'
]);

/**
 * MarketplaceQuery
 */
export const zMarketplaceQuery = z.object({
    cursor: z.string().max(300).nullish().default(null),
    limit: z.int().gte(1).lte(50).optional().default(20),
    hobbyId: z.int().gte(1).lte(2147483647).nullish().default(null),
    ownHobbies: z.boolean().optional().default(false),
    type: zProductType.nullish().default(null),
    sort: zProductSort.optional().default('newest')
});

/**
 * SellerProductResponse
 */
export const zSellerProductResponse = z.object({
    id: z.uuid(),
    shopId: z.uuid(),
    shopName: z.string(),
    type: zProductType,
    title: z.string(),
    priceMinor: z.int(),
    currency: z.string(),
    stock: z.int().nullable(),
    contentCount: z.int(),
    status: zProductStatus,
    moderationState: zModerationState,
    wasListed: z.boolean(),
    cover: zImageResponse.nullable(),
    ratingCounts: z.array(z.int()),
    isProcessed: z.boolean(),
    isForSale: z.boolean(),
    mediaStatuses: z.array(zMediaStatus)
});

/**
 * SellerProductPageResponse
 */
export const zSellerProductPageResponse = z.object({
    items: z.array(zSellerProductResponse),
    nextCursor: z.string().nullable()
});

/**
 * CommunityPostResponse
 */
export const zCommunityPostResponse = z.object({
    id: z.uuid(),
    author: zUserSummaryResponse,
    hobby: zHobbyResponse,
    caption: z.string(),
    hashtags: z.array(z.string()),
    mentions: z.record(z.string(), z.uuid()),
    media: z.array(zMediaItemResponse),
    project: zProjectLinkResponse.nullable(),
    product: zProductLinkResponse.nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    isBookmarked: z.boolean(),
    isEdited: z.boolean(),
    status: zPostStatus,
    moderationState: zModerationState,
    createdAt: z.iso.datetime({ offset: true }),
    isVerifiedBuyer: z.boolean()
});

/**
 * CommunityPostPageResponse
 */
export const zCommunityPostPageResponse = z.object({
    items: z.array(zCommunityPostResponse),
    nextCursor: z.string().nullable()
});

/**
 * MaterialRequest
 */
export const zMaterialRequest = z.object({
    name: z.string(),
    productId: z.uuid().nullish().default(null)
});

/**
 * ProjectStatus
 */
export const zProjectStatus = z.enum([
    'planned',
    'in_progress',
    'finished'
]);

/**
 * CreateProjectRequest
 */
export const zCreateProjectRequest = z.object({
    title: z.string(),
    hobbyId: z.int().gte(1).lte(2147483647),
    status: zProjectStatus,
    materials: z.array(zMaterialRequest).max(30),
    idempotencyKey: z.string().regex(/^[A-Za-z0-9_-]{16,64}$/)
});

/**
 * ProjectRequest
 */
export const zProjectRequest = z.object({
    title: z.string(),
    hobbyId: z.int().gte(1).lte(2147483647),
    status: zProjectStatus,
    materials: z.array(zMaterialRequest).max(30)
});

/**
 * MaterialResponse
 */
export const zMaterialResponse = z.object({
    name: z.string(),
    productId: z.uuid().nullable(),
    product: zProductLinkResponse.nullable()
});

/**
 * ProjectResponse
 */
export const zProjectResponse = z.object({
    isFollowed: z.boolean(),
    followerCount: z.int(),
    id: z.uuid(),
    title: z.string(),
    status: zProjectStatus,
    moderationState: zModerationState,
    hobby: zHobbyResponse,
    postCount: z.int(),
    firstPostAt: z.iso.datetime({ offset: true }).nullable(),
    lastPostAt: z.iso.datetime({ offset: true }).nullable(),
    thumbnailUrls: z.array(z.string()),
    owner: zUserSummaryResponse,
    materials: z.array(zMaterialResponse),
    product: zProductLinkResponse.nullable()
});

/**
 * ProjectSummaryResponse
 */
export const zProjectSummaryResponse = z.object({
    id: z.uuid(),
    title: z.string(),
    status: zProjectStatus,
    moderationState: zModerationState,
    hobby: zHobbyResponse,
    postCount: z.int(),
    firstPostAt: z.iso.datetime({ offset: true }).nullable(),
    lastPostAt: z.iso.datetime({ offset: true }).nullable(),
    thumbnailUrls: z.array(z.string())
});

/**
 * ProjectPageResponse
 */
export const zProjectPageResponse = z.object({
    items: z.array(zProjectSummaryResponse),
    nextCursor: z.string().nullable()
});

/**
 * CountryResponse
 */
export const zCountryResponse = z.object({
    code: z.string(),
    name: z.string(),
    currencies: z.array(z.string()),
    timeZones: z.array(z.string())
});

/**
 * CountryListResponse
 */
export const zCountryListResponse = z.object({
    countries: z.array(zCountryResponse)
});

/**
 * CurrencyResponse
 */
export const zCurrencyResponse = z.object({
    code: z.string(),
    name: z.string(),
    isChargeable: z.boolean(),
    microsPerEuro: z.int().nullable()
});

/**
 * CurrencyListResponse
 */
export const zCurrencyListResponse = z.object({
    currencies: z.array(zCurrencyResponse)
});

/**
 * ShopLinkResponse
 */
export const zShopLinkResponse = z.object({
    id: z.uuid(),
    name: z.string()
});

/**
 * ProfileResponse
 */
export const zProfileResponse = z.object({
    isFollowed: z.boolean(),
    followerCount: z.int(),
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isDeleted: z.boolean().optional().default(false),
    bio: z.string(),
    shop: zShopLinkResponse.nullable(),
    postCount: z.int(),
    followingCount: z.int(),
    hobbies: z.array(zHobbyResponse)
});

/**
 * HashtagResponse
 */
export const zHashtagResponse = z.object({
    name: z.string(),
    postCount: z.int()
});

/**
 * HashtagListResponse
 */
export const zHashtagListResponse = z.object({
    items: z.array(zHashtagResponse)
});

/**
 * PayoutStatus
 */
export const zPayoutStatus = z.enum([
    'none',
    'pending',
    'verified',
    'rejected'
]);

/**
 * SellerShopResponse
 */
export const zSellerShopResponse = z.object({
    id: z.uuid(),
    name: z.string(),
    owner: zUserSummaryResponse,
    currency: z.string(),
    isOpen: z.boolean(),
    description: z.string(),
    countryCode: z.string(),
    countryName: z.string(),
    processingDays: z.int(),
    returnPolicy: z.string(),
    shippingOptions: z.array(zShippingOptionResponse),
    createdAt: z.iso.datetime({ offset: true }),
    timeZone: z.string(),
    isPaused: z.boolean(),
    isCurrencyFixed: z.boolean(),
    needsShippingOption: z.boolean(),
    payoutStatus: zPayoutStatus,
    payoutAccountLastDigits: z.string().nullable(),
    unshippedOrderCount: z.int(),
    saleFeePercent: z.int()
});

/**
 * OptionalSellerShopResponse
 */
export const zOptionalSellerShopResponse = z.object({
    shop: zSellerShopResponse.nullable()
});

/**
 * TokenPackResponse
 */
export const zTokenPackResponse = z.object({
    id: z.string(),
    tokenCount: z.int(),
    priceMinor: z.int().nullable()
});

/**
 * WalletResponse
 */
export const zWalletResponse = z.object({
    balance: z.int(),
    payableBalance: z.int(),
    packs: z.array(zTokenPackResponse),
    packCurrency: z.string().nullable(),
    creatorSharePercent: z.int(),
    payoutCentsPerToken: z.int()
});

/**
 * BalanceType
 */
export const zBalanceType = z.enum(['purchased', 'earned']);

/**
 * TokenReason
 */
export const zTokenReason = z.enum([
    'purchase',
    'spend',
    'earn',
    'payout',
    'refund'
]);

/**
 * TokenRefType
 */
export const zTokenRefType = z.enum([
    'store_purchase',
    'order',
    'transfer',
    'payout'
]);

/**
 * TokenEntryResponse
 */
export const zTokenEntryResponse = z.object({
    id: z.uuid(),
    delta: z.int(),
    balanceType: zBalanceType,
    reason: zTokenReason,
    refType: zTokenRefType,
    refId: z.uuid(),
    title: z.string(),
    note: z.string(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * TokenEntryPageResponse
 */
export const zTokenEntryPageResponse = z.object({
    items: z.array(zTokenEntryResponse),
    nextCursor: z.string().nullable()
});

/**
 * HashtagTrendResponse
 */
export const zHashtagTrendResponse = z.object({
    growthRatio: z.number().nullable(),
    postCount: z.int(),
    name: z.string()
});

/**
 * HobbyTrendResponse
 */
export const zHobbyTrendResponse = z.object({
    growthRatio: z.number().nullable(),
    postCount: z.int(),
    hobby: zHobbyResponse,
    coverUrl: z.string().nullable()
});

/**
 * TrendingResponse
 */
export const zTrendingResponse = z.object({
    hobbies: z.array(zHobbyTrendResponse),
    hashtags: z.array(zHashtagTrendResponse)
});

/**
 * OK
 */
export const zRequestSignInCodeResponse = zChallengeResponse;

/**
 * OK
 */
export const zVerifySignInCodeResponse = zSessionResponse;

/**
 * No Content
 */
export const zDeleteSessionResponse = z.void();

/**
 * No Content
 */
export const zDeleteOtherDevicesResponse = z.void();

/**
 * OK
 */
export const zListDevicesResponse = zDeviceListResponse;

/**
 * No Content
 */
export const zDeleteDeviceResponse = z.void();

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
export const zSetCurrencyResponse = zAccountResponse;

/**
 * OK
 */
export const zSetLocaleResponse = zAccountResponse;

/**
 * OK
 */
export const zSetMutedNotificationsResponse = zAccountResponse;

/**
 * OK
 */
export const zSetPublicPagesResponse = zAccountResponse;

/**
 * OK
 */
export const zRequestEmailChangeCodeResponse = zChallengeResponse;

/**
 * OK
 */
export const zChangeEmailResponse = zAccountResponse;

/**
 * OK
 */
export const zGetAddressRulesResponse = zAddressRulesResponse;

/**
 * OK
 */
export const zListAddressesResponse = zAddressListResponse;

/**
 * OK
 */
export const zCreateAddressResponse = zAddressResponse;

/**
 * No Content
 */
export const zDeleteAddressResponse = z.void();

/**
 * OK
 */
export const zUpdateAddressResponse = zAddressResponse;

/**
 * No Content
 */
export const zRecordProductViewResponse = z.void();

/**
 * OK
 */
export const zGetAnalyticsResponse = zAnalyticsResponse;

/**
 * OK
 */
export const zGetSalesExportUrlResponse = zSignedUrlResponse;

/**
 * OK
 */
export const zGetCartResponse = zCartResponse;

/**
 * OK
 */
export const zDeleteCartItemResponse = zCartResponse;

/**
 * OK
 */
export const zSetCartItemResponse = zCartResponse;

/**
 * OK
 */
export const zListJoinedChannelsResponse = zChannelPageResponse;

/**
 * OK
 */
export const zListSuggestedChannelsResponse = zChannelListResponse;

/**
 * OK
 */
export const zListHobbyChannelsResponse = zChannelListResponse;

/**
 * OK
 */
export const zCreateChannelResponse = zChannelResponse;

/**
 * OK
 */
export const zGetChannelResponse = zChannelResponse;

/**
 * OK
 */
export const zUpdateChannelResponse = zChannelResponse;

/**
 * No Content
 */
export const zLeaveChannelResponse = z.void();

/**
 * No Content
 */
export const zJoinChannelResponse = z.void();

/**
 * No Content
 */
export const zMarkChannelReadResponse = z.void();

/**
 * OK
 */
export const zListChannelMembersResponse = zChannelMemberPageResponse;

/**
 * OK
 */
export const zListCommentsResponse = zCommentPageResponse;

/**
 * OK
 */
export const zCreateCommentResponse = zCommentResponse;

/**
 * No Content
 */
export const zDeleteCommentResponse = z.void();

/**
 * OK
 */
export const zGetCommentResponse = zCommentResponse;

/**
 * OK
 */
export const zUpdateCommentResponse = zCommentResponse;

/**
 * OK
 */
export const zListRepliesResponse = zCommentPageResponse;

/**
 * OK
 */
export const zListCollectionsResponse = zCollectionPageResponse;

/**
 * OK
 */
export const zCreateCollectionResponse = zCollectionResponse;

/**
 * No Content
 */
export const zDeleteCollectionResponse = z.void();

/**
 * OK
 */
export const zGetCollectionResponse = zCollectionResponse;

/**
 * OK
 */
export const zUpdateCollectionResponse = zCollectionResponse;

/**
 * OK
 */
export const zListCollectionPostsResponse = zPostPageResponse;

/**
 * No Content
 */
export const zRemoveCollectionPostResponse = z.void();

/**
 * No Content
 */
export const zAddCollectionPostResponse = z.void();

/**
 * OK
 */
export const zGetFeedResponse = zPostPageResponse;

/**
 * OK
 */
export const zGetFollowingFeedResponse = zPostPageResponse;

/**
 * No Content
 */
export const zCheckLivenessResponse = z.void();

/**
 * No Content
 */
export const zCheckReadinessResponse = z.void();

/**
 * OK
 */
export const zGetHobbyCatalogResponse = zCatalogResponse;

/**
 * OK
 */
export const zGetLegalDocumentResponse = zLegalDocumentResponse;

/**
 * OK
 */
export const zCreateTokenProductResponse = zProductResponse;

/**
 * OK
 */
export const zUpdateTokenProductResponse = zProductResponse;

/**
 * OK
 */
export const zUnlockProductsResponse = zOrderResponse;

/**
 * OK
 */
export const zListLibraryResponse = zLibraryPageResponse;

/**
 * OK
 */
export const zGetProductContentsResponse = zProductContentsResponse;

/**
 * OK
 */
export const zGetContentUrlResponse = zSignedUrlResponse;

/**
 * No Content
 */
export const zSaveLessonProgressResponse = z.void();

/**
 * OK
 */
export const zCreateUploadUrlResponse = zUploadUrlResponse;

/**
 * OK
 */
export const zCopyPhotoResponse = zMediaCopyResponse;

/**
 * OK
 */
export const zListConversationsResponse = zConversationPageResponse;

/**
 * OK
 */
export const zCreateGroupResponse = zConversationResponse;

/**
 * OK
 */
export const zGetUnreadMessageCountResponse = zUnreadCountResponse;

/**
 * OK
 */
export const zOpenDirectConversationResponse = zConversationResponse;

/**
 * OK
 */
export const zGetConversationResponse = zConversationResponse;

/**
 * OK
 */
export const zRenameGroupResponse = zConversationResponse;

/**
 * OK
 */
export const zMuteConversationResponse = zConversationResponse;

/**
 * OK
 */
export const zAddGroupMembersResponse = zConversationResponse;

/**
 * No Content
 */
export const zRemoveGroupMemberResponse = z.void();

/**
 * OK
 */
export const zListMessagesResponse = zMessagePageResponse;

/**
 * OK
 */
export const zDeleteMessageResponse = zMessageResponse;

/**
 * OK
 */
export const zGetMessageResponse = zMessageResponse;

/**
 * No Content
 */
export const zCreateReportResponse = z.void();

/**
 * OK
 */
export const zListModerationNoticesResponse = zNoticePageResponse;

/**
 * OK
 */
export const zCreateAppealResponse = zNoticeResponse;

/**
 * OK
 */
export const zListCasesResponse = zCasePageResponse;

/**
 * OK
 */
export const zGetQueueCountsResponse = zQueueCountsResponse;

/**
 * OK
 */
export const zGetCaseResponse = zCaseDetailsResponse;

/**
 * No Content
 */
export const zPerformCaseActionResponse = z.void();

/**
 * OK
 */
export const zListModerationLogResponse = zLogPageResponse;

/**
 * OK
 */
export const zListActivityResponse = zActivityPageResponse;

/**
 * OK
 */
export const zGetUnreadActivityCountResponse = zUnreadCountResponse;

/**
 * OK
 */
export const zMarkActivityReadResponse = zUnreadCountResponse;

/**
 * OK
 */
export const zRegisterPushDeviceResponse = zPushRegistrationResponse;

/**
 * OK
 */
export const zGetCheckoutResponse = zCheckoutResponse;

/**
 * OK
 */
export const zListOrdersResponse = zOrderPageResponse;

/**
 * OK
 */
export const zCreateOrderResponse = zOrderResponse;

/**
 * OK
 */
export const zListSellerOrdersResponse = zOrderPageResponse;

/**
 * OK
 */
export const zGetOrderResponse = zOrderResponse;

/**
 * OK
 */
export const zPerformOrderActionResponse = zOrderResponse;

/**
 * OK
 */
export const zSetOrderTrackingResponse = zOrderResponse;

/**
 * OK
 */
export const zWithdrawDisputeResponse = zOrderResponse;

/**
 * OK
 */
export const zOpenDisputeResponse = zOrderResponse;

/**
 * OK
 */
export const zAnswerDisputeResponse = zOrderResponse;

/**
 * OK
 */
export const zReceiveGatewayNotificationResponse = zEmptyResponse;

/**
 * OK
 */
export const zListPayoutsResponse = zPayoutPageResponse;

/**
 * OK
 */
export const zGetNextPayoutResponse = zNextPayoutResponse;

/**
 * OK
 */
export const zListHashtagPostsResponse = zPostPageResponse;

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
export const zUpdatePostResponse = zPostResponse;

/**
 * OK
 */
export const zUnlikePostResponse = zLikeStateResponse;

/**
 * OK
 */
export const zLikePostResponse = zLikeStateResponse;

/**
 * OK
 */
export const zListLikersResponse = zUserPageResponse;

/**
 * OK
 */
export const zUnbookmarkPostResponse = zBookmarkStateResponse;

/**
 * OK
 */
export const zBookmarkPostResponse = zBookmarkStateResponse;

/**
 * OK
 */
export const zListBookmarkedPostsResponse = zPostPageResponse;

/**
 * OK
 */
export const zListUserPostsResponse = zPostPageResponse;

/**
 * OK
 */
export const zGetDataExportResponse = zExportStateResponse;

/**
 * OK
 */
export const zRequestDataExportResponse = zExportStateResponse;

/**
 * OK
 */
export const zGetDataExportUrlResponse = zSignedUrlResponse;

/**
 * OK
 */
export const zGetDeletionPreviewResponse = zDeletionPreviewResponse;

/**
 * No Content
 */
export const zDeleteAccountResponse = z.void();

/**
 * OK
 */
export const zRequestDeletionCodeResponse = zChallengeResponse;

/**
 * OK
 */
export const zPreviewImportResponse = zImportSummaryResponse;

/**
 * OK
 */
export const zImportProductsResponse = zImportSummaryResponse;

/**
 * OK
 */
export const zListProductsResponse = zProductPageResponse;

/**
 * OK
 */
export const zGetProductResponse = zProductResponse;

/**
 * OK
 */
export const zListShopProductsResponse = zProductPageResponse;

/**
 * OK
 */
export const zUnbookmarkProductResponse = zBookmarkStateResponse;

/**
 * OK
 */
export const zBookmarkProductResponse = zBookmarkStateResponse;

/**
 * OK
 */
export const zListBookmarkedProductsResponse = zProductPageResponse;

/**
 * OK
 */
export const zListOwnProductsResponse = zSellerProductPageResponse;

/**
 * OK
 */
export const zCreateProductResponse = zProductResponse;

/**
 * No Content
 */
export const zDeleteProductResponse = z.void();

/**
 * OK
 */
export const zUpdateProductResponse = zProductResponse;

/**
 * OK
 */
export const zSetProductStatusResponse = zProductResponse;

/**
 * OK
 */
export const zSetProductStockResponse = zProductResponse;

/**
 * OK
 */
export const zListLinkableProductsResponse = zProductListResponse;

/**
 * OK
 */
export const zListCommunityPostsResponse = zCommunityPostPageResponse;

/**
 * OK
 */
export const zCreateProjectResponse = zProjectResponse;

/**
 * OK
 */
export const zListUserProjectsResponse = zProjectPageResponse;

/**
 * No Content
 */
export const zDeleteProjectResponse = z.void();

/**
 * OK
 */
export const zGetProjectResponse = zProjectResponse;

/**
 * OK
 */
export const zUpdateProjectResponse = zProjectResponse;

/**
 * OK
 */
export const zListProjectPostsResponse = zPostPageResponse;

/**
 * OK
 */
export const zUnfollowProjectResponse = zFollowStateResponse;

/**
 * OK
 */
export const zFollowProjectResponse = zFollowStateResponse;

/**
 * OK
 */
export const zListCountriesResponse = zCountryListResponse;

/**
 * OK
 */
export const zListCurrenciesResponse = zCurrencyListResponse;

/**
 * OK
 */
export const zGetProfileResponse = zProfileResponse;

/**
 * OK
 */
export const zListFollowersResponse = zUserPageResponse;

/**
 * OK
 */
export const zListFolloweesResponse = zUserPageResponse;

/**
 * OK
 */
export const zUnfollowUserResponse = zFollowStateResponse;

/**
 * OK
 */
export const zFollowUserResponse = zFollowStateResponse;

/**
 * No Content
 */
export const zUnblockUserResponse = z.void();

/**
 * No Content
 */
export const zBlockUserResponse = z.void();

/**
 * OK
 */
export const zListBlockedUsersResponse = zUserPageResponse;

/**
 * OK
 */
export const zCreateReviewResponse = zReviewResponse;

/**
 * OK
 */
export const zReplyToReviewResponse = zReviewResponse;

/**
 * OK
 */
export const zListProductReviewsResponse = zReviewPageResponse;

/**
 * OK
 */
export const zListShopReviewsResponse = zReviewPageResponse;

/**
 * OK
 */
export const zGetShopRatingResponse = zRatingSummaryResponse;

/**
 * OK
 */
export const zSearchUsersResponse = zUserListResponse;

/**
 * OK
 */
export const zSearchHashtagsResponse = zHashtagListResponse;

/**
 * OK
 */
export const zSearchChannelsResponse = zChannelListResponse;

/**
 * OK
 */
export const zSearchProductsResponse = zProductListResponse;

/**
 * OK
 */
export const zListRelatedHobbiesResponse = zHobbyListResponse;

/**
 * OK
 */
export const zGetShopResponse = zShopResponse;

/**
 * OK
 */
export const zGetOwnShopResponse = zOptionalSellerShopResponse;

/**
 * OK
 */
export const zSaveShopResponse = zSellerShopResponse;

/**
 * OK
 */
export const zPauseShopResponse = zSellerShopResponse;

/**
 * OK
 */
export const zSetPayoutAccountResponse = zSellerShopResponse;

/**
 * OK
 */
export const zCreateShippingOptionResponse = zSellerShopResponse;

/**
 * OK
 */
export const zDeleteShippingOptionResponse = zSellerShopResponse;

/**
 * OK
 */
export const zUpdateShippingOptionResponse = zSellerShopResponse;

/**
 * OK
 */
export const zListThreadsResponse = zThreadPageResponse;

/**
 * OK
 */
export const zCreateThreadResponse = zThreadResponse;

/**
 * No Content
 */
export const zDeleteThreadResponse = z.void();

/**
 * OK
 */
export const zGetThreadResponse = zThreadResponse;

/**
 * OK
 */
export const zUpdateThreadResponse = zThreadResponse;

/**
 * OK
 */
export const zModerateThreadResponse = zThreadResponse;

/**
 * OK
 */
export const zListThreadCommentsResponse = zCommentPageResponse;

/**
 * OK
 */
export const zCreateThreadCommentResponse = zCommentResponse;

/**
 * OK
 */
export const zGetWalletResponse = zWalletResponse;

/**
 * OK
 */
export const zListTokenEntriesResponse = zTokenEntryPageResponse;

/**
 * OK
 */
export const zSubmitReceiptResponse = zReceiptResponse;

/**
 * OK
 */
export const zCreatePackOrderResponse = zPackOrderResponse;

/**
 * No Content
 */
export const zSendTokensResponse = z.void();

/**
 * OK
 */
export const zReceiveAppStoreNotificationResponse = zEmptyResponse;

/**
 * OK
 */
export const zGetTrendingResponse = zTrendingResponse;

/**
 * OK
 */
export const zListSuggestedCreatorsResponse = zUserListResponse;
