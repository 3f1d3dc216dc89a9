// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

/**
 * ActivityItemResponse
 */
export type ActivityItemResponse = {
    /**
     * Id
     */
    id: string;
    type: NotificationType;
    /**
     * Null if it cannot be muted.
     */
    category: NotificationCategory | null;
    actor: UserSummaryResponse;
    /**
     * Otheractorcount
     *
     * For likes, how many members besides `actor` like the post.
     */
    otherActorCount: number;
    /**
     * Postid
     */
    postId: string | null;
    /**
     * Threadid
     */
    threadId: string | null;
    /**
     * Commentid
     */
    commentId: string | null;
    /**
     * Productid
     *
     * The product that was reviewed or updated.
     */
    productId: string | null;
    /**
     * Tokencount
     *
     * What the recipient of a transfer has earned.
     */
    tokenCount: number | null;
    order: OrderActivityResponse | null;
    /**
     * Excerpt
     *
     * The start of the subject's text or title.
     */
    excerpt: string;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
    /**
     * Isread
     */
    isRead: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ClientEventResults
 */
export type ClientEventResults = {
    /**
     * Conversation:Read
     */
    'conversation:read': null;
    'message:send': MessageResponse;
    /**
     * Typing
     */
    typing: null;
};

/**
 * ClientEvents
 */
export type ClientEvents = {
    'conversation:read': MarkConversationReadRequest;
    'message:send': SendMessageRequest;
    typing: TypingRequest;
};

/**
 * ConversationReadEvent
 */
export type ConversationReadEvent = {
    /**
     * Conversationid
     */
    conversationId: string;
    /**
     * Userid
     */
    userId: string;
    /**
     * Sequence
     */
    sequence: number;
};

/**
 * ConversationUpdatedEvent
 */
export type ConversationUpdatedEvent = {
    /**
     * Conversationid
     */
    conversationId: string;
};

/**
 * EmptyResponse
 */
export type EmptyResponse = {
    [key: string]: unknown;
};

/**
 * ImageResponse
 */
export type ImageResponse = {
    /**
     * Width
     */
    width: number;
    /**
     * Height
     */
    height: number;
    /**
     * Thumbhash
     *
     * A base64 ThumbHash, shown while the image loads.
     */
    thumbhash: string;
    /**
     * Smallurl
     */
    smallUrl: string;
    /**
     * Mediumurl
     */
    mediumUrl: string;
    /**
     * Largeurl
     */
    largeUrl: string;
};

/**
 * MarkConversationReadRequest
 */
export type MarkConversationReadRequest = {
    /**
     * Conversationid
     */
    conversationId: string;
    /**
     * Sequence
     */
    sequence: number;
};

/**
 * MediaStatus
 */
export type MediaStatus = 'unattached' | 'processing' | 'ready' | 'held' | 'failed' | 'deleted';

/**
 * MessageResponse
 */
export type MessageResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Conversationid
     */
    conversationId: string;
    /**
     * Sequence
     *
     * Orders the messages of a conversation.
     */
    sequence: number;
    type: MessageType;
    /**
     * Ishidden
     *
     * By moderation. A hidden message has no text, image or card.
     */
    isHidden: boolean;
    sender: UserSummaryResponse;
    /**
     * Text
     *
     * For `group_renamed`, the new name.
     */
    text: string;
    imageStatus: MediaStatus | null;
    /**
     * Set when `imageStatus` is `ready`. The URLs expire.
     */
    image: ImageResponse | null;
    /**
     * Postid
     *
     * Each reader loads the post, and gets 404 if it is hidden from them.
     */
    postId: string | null;
    /**
     * Productid
     *
     * Each reader loads the product, as with `postId`.
     */
    productId: string | null;
    /**
     * Targetname
     *
     * The member who was added or removed.
     */
    targetName: string | null;
    /**
     * Idempotencykey
     */
    idempotencyKey: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * MessageType
 */
export type MessageType = 'content' | 'deleted' | 'group_created' | 'group_renamed' | 'member_added' | 'member_removed' | 'member_left';

/**
 * NotificationCategory
 *
 * What a member can mute.
 */
export type NotificationCategory = 'messages' | 'comments' | 'mentions' | 'likes' | 'follows' | 'projects' | 'orders' | 'reviews' | 'tokens' | 'library';

/**
 * NotificationType
 */
export type NotificationType = 'like' | 'comment' | 'reply' | 'thread_reply' | 'mention' | 'follow' | 'order' | 'review' | 'review_reply' | 'transfer' | 'content_update' | 'moderation' | 'project_update' | 'project_listing';

/**
 * OrderAction
 *
 * What can happen to an order. orders/transitions.py says when, and with which result.
 */
export type OrderAction = 'place' | 'pay' | 'cancel' | 'expire' | 'ship' | 'confirm_delivery' | 'auto_deliver' | 'cancel_late' | 'refund' | 'auto_refund' | 'return_payment' | 'correct_tracking' | 'unlock' | 'open_dispute' | 'answer_dispute' | 'withdraw_dispute' | 'reject_dispute' | 'reopen_dispute' | 'uphold_dispute' | 'cancel_for_deletion' | 'refund_for_deletion';

/**
 * OrderActivityResponse
 */
export type OrderActivityResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: string;
    action: OrderAction;
};

/**
 * PushPayload
 *
 * One of the fields is set.
 */
export type PushPayload = {
    activity?: ActivityItemResponse | null;
    /**
     * Messageid
     *
     * The text stays private: the app loads the message.
     */
    messageId?: string | null;
};

/**
 * SendMessageRequest
 */
export type SendMessageRequest = {
    /**
     * Conversationid
     */
    conversationId: string;
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
    /**
     * Text
     */
    text?: string;
    /**
     * Imagekey
     */
    imageKey?: string | null;
    /**
     * Postid
     */
    postId?: string | null;
    /**
     * Productid
     */
    productId?: string | null;
};

/**
 * ServerEvents
 */
export type ServerEvents = {
    'account:updated': EmptyResponse;
    'activity:new': ActivityItemResponse;
    'cart:updated': EmptyResponse;
    'conversation:read': ConversationReadEvent;
    'conversation:updated': ConversationUpdatedEvent;
    'message:new': MessageResponse;
    'message:updated': MessageResponse;
    'shop:updated': EmptyResponse;
    typing: TypingEvent;
    'wallet:updated': EmptyResponse;
};

/**
 * TypingEvent
 */
export type TypingEvent = {
    /**
     * Conversationid
     */
    conversationId: string;
    /**
     * Userid
     */
    userId: string;
};

/**
 * TypingRequest
 */
export type TypingRequest = {
    /**
     * Conversationid
     */
    conversationId: string;
};

/**
 * UserSummaryResponse
 */
export type UserSummaryResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarurl
     */
    avatarUrl: string | null;
    /**
     * Isdeleted
     *
     * If so, there is no profile, and the handle is random.
     */
    isDeleted?: boolean;
};

/**
 * EmailRequest
 */
export type EmailRequest = {
    /**
     * Email
     */
    email: string;
};

/**
 * ChallengeResponse
 */
export type ChallengeResponse = {
    /**
     * Challengeid
     */
    challengeId: string;
};

/**
 * ErrorResponse
 */
export type ErrorResponse = {
    code: ErrorCode;
    /**
     * Message
     *
     * For developers. Clients choose their own text by `code`.
     */
    message: string;
    /**
     * Fields
     *
     * The cause for each invalid request field.
     */
    fields?: {
        [key: string]: string;
    } | null;
};

/**
 * VerifyCodeRequest
 */
export type VerifyCodeRequest = {
    /**
     * Challengeid
     */
    challengeId: string;
    /**
     * Code
     */
    code: string;
    /**
     * Devicename
     */
    deviceName: string;
    /**
     * Region
     *
     * The device's country, which selects a new member's currency.
     */
    region?: string;
};

/**
 * SessionResponse
 */
export type SessionResponse = {
    /**
     * Token
     */
    token: string;
    account: AccountResponse;
};

/**
 * DeviceListResponse
 */
export type DeviceListResponse = {
    /**
     * Items
     */
    items: Array<DeviceResponse>;
};

/**
 * AccountResponse
 */
export type AccountResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarurl
     */
    avatarUrl: string | null;
    /**
     * Isdeleted
     *
     * If so, there is no profile, and the handle is random.
     */
    isDeleted?: boolean;
    /**
     * Email
     */
    email: string;
    /**
     * Bio
     */
    bio: string;
    role: UserRole;
    status: UserStatus;
    /**
     * Unless it is `visible`, others see only the handle.
     */
    moderationState: ModerationState;
    /**
     * Supportemail
     */
    supportEmail: string;
    locale: Language;
    /**
     * Mutednotifications
     */
    mutedNotifications: Array<NotificationCategory>;
    /**
     * Currency
     *
     * The currency of approximate prices.
     */
    currency: string;
    /**
     * Haseditedprofile
     */
    hasEditedProfile: boolean;
    /**
     * Haspublicpages
     */
    hasPublicPages: boolean;
    /**
     * A new avatar that has not passed processing.
     */
    pendingAvatar: PendingAvatarResponse | null;
    /**
     * Hobbies
     */
    hobbies: Array<HobbyResponse>;
};

/**
 * UpdateProfileRequest
 */
export type UpdateProfileRequest = {
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Bio
     */
    bio: string;
};

/**
 * SetAvatarRequest
 */
export type SetAvatarRequest = {
    /**
     * Key
     */
    key: string;
};

/**
 * HobbySelectionRequest
 */
export type HobbySelectionRequest = {
    /**
     * Hobbyids
     */
    hobbyIds: Array<number>;
};

/**
 * SetCurrencyRequest
 */
export type SetCurrencyRequest = {
    /**
     * Currency
     */
    currency: string;
};

/**
 * SetLocaleRequest
 */
export type SetLocaleRequest = {
    locale: Language;
};

/**
 * MutedNotificationsRequest
 */
export type MutedNotificationsRequest = {
    /**
     * Categories
     */
    categories: Array<NotificationCategory>;
};

/**
 * PublicPagesRequest
 */
export type PublicPagesRequest = {
    /**
     * Haspublicpages
     */
    hasPublicPages: boolean;
};

/**
 * CodeSubmission
 */
export type CodeSubmission = {
    /**
     * Challengeid
     */
    challengeId: string;
    /**
     * Code
     */
    code: string;
};

/**
 * AddressRulesQuery
 */
export type AddressRulesQuery = {
    /**
     * Countrycode
     */
    countryCode: string;
};

/**
 * AddressRulesResponse
 */
export type AddressRulesResponse = {
    /**
     * Fields
     */
    fields: Array<AddressFieldResponse>;
    /**
     * Countryareas
     *
     * Empty if `countryArea` is free text.
     */
    countryAreas: Array<AreaChoiceResponse>;
    /**
     * Postalcodeexample
     */
    postalCodeExample: string | null;
};

/**
 * AddressListResponse
 */
export type AddressListResponse = {
    /**
     * Items
     */
    items: Array<AddressResponse>;
};

/**
 * AddressRequest
 */
export type AddressRequest = {
    /**
     * Countrycode
     */
    countryCode: string;
    /**
     * Name
     */
    name: string;
    /**
     * Streetaddress
     */
    streetAddress: string;
    /**
     * Cityarea
     */
    cityArea: string;
    /**
     * City
     */
    city: string;
    /**
     * Countryarea
     */
    countryArea: string;
    /**
     * Postalcode
     */
    postalCode: string;
};

/**
 * AddressResponse
 */
export type AddressResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Countrycode
     */
    countryCode: string;
    /**
     * Name
     */
    name: string;
    /**
     * Streetaddress
     */
    streetAddress: string;
    /**
     * Cityarea
     */
    cityArea: string;
    /**
     * City
     */
    city: string;
    /**
     * Countryarea
     */
    countryArea: string;
    /**
     * Postalcode
     */
    postalCode: string;
    /**
     * Label
     *
     * The lines of a parcel's label.
     */
    label: string;
};

/**
 * ProductViewQuery
 */
export type ProductViewQuery = {
    /**
     * Postid
     *
     * The post whose link was followed.
     */
    postId?: string | null;
};

/**
 * AnalyticsQuery
 */
export type AnalyticsQuery = {
    /**
     * The period ends with the current date in the shop's time zone.
     */
    days: PeriodDays;
};

/**
 * AnalyticsResponse
 */
export type AnalyticsResponse = {
    /**
     * Currency
     */
    currency: string;
    /**
     * Days
     */
    days: Array<DailySalesResponse>;
    totals: PeriodTotalsResponse;
    previousTotals: PeriodTotalsResponse;
    /**
     * Topproducts
     *
     * The best by revenue in money, and those in tokens.
     */
    topProducts: Array<TopProductResponse>;
};

/**
 * SignedUrlResponse
 */
export type SignedUrlResponse = {
    /**
     * Url
     */
    url: string;
};

/**
 * CartResponse
 */
export type CartResponse = {
    /**
     * Groups
     *
     * One for each shop and currency. Each is ordered by itself.
     */
    groups: Array<CartGroupResponse>;
};

/**
 * CartItemRequest
 */
export type CartItemRequest = {
    /**
     * Qty
     *
     * It is capped by the stock.
     */
    qty: number;
};

/**
 * PageQuery
 */
export type PageQuery = {
    /**
     * Cursor
     */
    cursor?: string | null;
    /**
     * Limit
     */
    limit?: number;
};

/**
 * ChannelPageResponse
 */
export type ChannelPageResponse = {
    /**
     * Items
     */
    items: Array<ChannelResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ChannelListResponse
 */
export type ChannelListResponse = {
    /**
     * Items
     */
    items: Array<ChannelResponse>;
};

/**
 * HobbyChannelsQuery
 */
export type HobbyChannelsQuery = {
    /**
     * Hobbyid
     */
    hobbyId: number;
};

/**
 * ChannelRequest
 */
export type ChannelRequest = {
    /**
     * Hobbyid
     */
    hobbyId: number;
    /**
     * Name
     */
    name: string;
    /**
     * Description
     */
    description: string;
};

/**
 * ChannelResponse
 */
export type ChannelResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Description
     */
    description: string;
    hobby: HobbyResponse;
    /**
     * Ownerid
     */
    ownerId: string | null;
    /**
     * Membercount
     */
    memberCount: number;
    /**
     * Coverurl
     *
     * A photo from one of the latest threads.
     */
    coverUrl: string | null;
    /**
     * Isjoined
     */
    isJoined: boolean;
    /**
     * Newthreadcount
     *
     * Counting stops at 100.
     */
    newThreadCount: number;
    latestThread: LatestThreadResponse | null;
};

/**
 * ChannelMemberPageResponse
 */
export type ChannelMemberPageResponse = {
    /**
     * Items
     */
    items: Array<ChannelMemberResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CommentPageResponse
 */
export type CommentPageResponse = {
    /**
     * Items
     */
    items: Array<CommentResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CreateCommentRequest
 */
export type CreateCommentRequest = {
    /**
     * Body
     */
    body: string;
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
    /**
     * Parentid
     *
     * A reply to a reply joins that reply's list.
     */
    parentId?: string | null;
};

/**
 * CommentResponse
 */
export type CommentResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Postid
     */
    postId: string | null;
    /**
     * Threadid
     */
    threadId: string | null;
    /**
     * Parentid
     */
    parentId: string | null;
    /**
     * Null for a deleted or hidden comment that still has replies.
     */
    author: UserSummaryResponse | null;
    /**
     * Body
     */
    body: string;
    /**
     * Mentions
     *
     * User IDs by the lowercase handles in the text.
     */
    mentions: {
        [key: string]: string;
    };
    /**
     * Replycount
     */
    replyCount: number;
    /**
     * Isedited
     */
    isEdited: boolean;
    moderationState: ModerationState;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * UpdateCommentRequest
 */
export type UpdateCommentRequest = {
    /**
     * Body
     */
    body: string;
};

/**
 * CollectionsQuery
 */
export type CollectionsQuery = {
    /**
     * Cursor
     */
    cursor?: string | null;
    /**
     * Limit
     */
    limit?: number;
    /**
     * Postid
     *
     * The post that `containsPost` refers to.
     */
    postId?: string | null;
};

/**
 * CollectionPageResponse
 */
export type CollectionPageResponse = {
    /**
     * Items
     */
    items: Array<CollectionResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CollectionResponse
 */
export type CollectionResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string;
    /**
     * Postcount
     */
    postCount: number;
    /**
     * Coverurls
     */
    coverUrls: Array<string>;
    /**
     * Containspost
     */
    containsPost: boolean;
};

/**
 * PostPageResponse
 */
export type PostPageResponse = {
    /**
     * Items
     */
    items: Array<PostResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CollectionRequest
 */
export type CollectionRequest = {
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description?: string;
};

/**
 * FeedQuery
 */
export type FeedQuery = {
    /**
     * Cursor
     */
    cursor?: string | null;
    /**
     * Limit
     */
    limit?: number;
    /**
     * Hobbyid
     *
     * Limits the feed to one hobby.
     */
    hobbyId?: number | null;
};

/**
 * CatalogResponse
 */
export type CatalogResponse = {
    /**
     * Categories
     */
    categories: Array<CategoryResponse>;
};

/**
 * LegalDocumentQuery
 */
export type LegalDocumentQuery = {
    name: LegalDocumentName;
};

/**
 * LegalDocumentResponse
 */
export type LegalDocumentResponse = {
    /**
     * Title
     */
    title: string;
    /**
     * Sections
     */
    sections: Array<LegalSectionResponse>;
};

/**
 * CreateTokenProductRequest
 */
export type CreateTokenProductRequest = {
    /**
     * Hobbyid
     */
    hobbyId: number;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string;
    /**
     * Media
     */
    media: Array<AttachmentRequest>;
    /**
     * Projectid
     *
     * The seller's project that shows how it was made.
     */
    projectId?: string | null;
    /**
     * Shouldpublish
     *
     * False keeps the status, which is `draft` at first.
     */
    shouldPublish?: boolean;
    /**
     * Tokenprice
     */
    tokenPrice: number;
    /**
     * Contents
     */
    contents: Array<ContentRequest>;
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
    /**
     * Type
     */
    type: 'digital' | 'course';
};

/**
 * ProductResponse
 */
export type ProductResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Shopid
     */
    shopId: string;
    /**
     * Shopname
     */
    shopName: string;
    type: ProductType;
    /**
     * Title
     */
    title: string;
    /**
     * Priceminor
     */
    priceMinor: number;
    /**
     * Currency
     *
     * The shop's, or `TOKEN` unless the product is physical.
     */
    currency: string;
    /**
     * Stock
     *
     * Null unless the product is physical.
     */
    stock: number | null;
    /**
     * Contentcount
     *
     * The number of files or lessons.
     */
    contentCount: number;
    status: ProductStatus;
    moderationState: ModerationState;
    /**
     * Waslisted
     */
    wasListed: boolean;
    cover: ImageResponse | null;
    /**
     * Ratingcounts
     *
     * The number of reviews with 1 to 5 stars.
     */
    ratingCounts: Array<number>;
    /**
     * Description
     */
    description: string;
    /**
     * Projectid
     */
    projectId: string | null;
    hobby: HobbyResponse;
    shop: ShopResponse;
    /**
     * Media
     *
     * Only the seller gets photos that have not passed processing.
     */
    media: Array<MediaItemResponse>;
    /**
     * Isbookmarked
     */
    isBookmarked: boolean;
    /**
     * Isforsale
     */
    isForSale: boolean;
    /**
     * Isunlocked
     */
    isUnlocked: boolean;
};

/**
 * TokenProductDetails
 */
export type TokenProductDetails = {
    /**
     * Hobbyid
     */
    hobbyId: number;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string;
    /**
     * Media
     */
    media: Array<AttachmentRequest>;
    /**
     * Projectid
     *
     * The seller's project that shows how it was made.
     */
    projectId?: string | null;
    /**
     * Shouldpublish
     *
     * False keeps the status, which is `draft` at first.
     */
    shouldPublish?: boolean;
    /**
     * Tokenprice
     */
    tokenPrice: number;
    /**
     * Contents
     */
    contents: Array<ContentRequest>;
};

/**
 * UnlockRequest
 *
 * Products of one shop, at the prices that the buyer saw. If a price has changed, the order is refused.
 */
export type UnlockRequest = {
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
    /**
     * Items
     */
    items: Array<UnlockItemRequest>;
};

/**
 * OrderResponse
 */
export type OrderResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: string;
    status: OrderStatus;
    /**
     * The caller's role.
     */
    role: OrderRole;
    /**
     * The member in the other role.
     */
    counterpart: UserSummaryResponse;
    /**
     * Shopid
     */
    shopId: string;
    /**
     * Shopname
     */
    shopName: string;
    /**
     * Items
     */
    items: Array<OrderItemResponse>;
    /**
     * Totalminor
     */
    totalMinor: number;
    /**
     * Currency
     */
    currency: string;
    payMethod: PayMethod;
    /**
     * Shipbydate
     */
    shipByDate: string | null;
    /**
     * Islate
     */
    isLate: boolean;
    disputeStatus: DisputeStatus | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Subtotalminor
     */
    subtotalMinor: number;
    /**
     * Shippingminor
     */
    shippingMinor: number;
    /**
     * Feeminor
     *
     * Null for the buyer.
     */
    feeMinor: number | null;
    /**
     * Shippingoptionname
     */
    shippingOptionName: string | null;
    /**
     * Shippingaddress
     *
     * The parcel's label. The seller gets it once the order is paid.
     */
    shippingAddress: string | null;
    /**
     * Carrier
     */
    carrier: string | null;
    /**
     * Trackingno
     */
    trackingNo: string | null;
    /**
     * Dueat
     *
     * When the order expires, is refunded or counts as delivered.
     */
    dueAt: string | null;
    /**
     * Events
     */
    events: Array<OrderEventResponse>;
    /**
     * Availableactions
     */
    availableActions: Array<OrderAction>;
    /**
     * Paymenturl
     *
     * Set for the buyer of an unpaid order.
     */
    paymentUrl: string | null;
    /**
     * Isrefundsent
     */
    isRefundSent: boolean;
    dispute: DisputeResponse | null;
};

/**
 * LibraryPageResponse
 */
export type LibraryPageResponse = {
    /**
     * Items
     */
    items: Array<LibraryItemResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ProductContentsResponse
 */
export type ProductContentsResponse = {
    product: ProductCardResponse;
    /**
     * Contents
     */
    contents: Array<ContentResponse>;
    /**
     * Hasaccess
     *
     * The caller has unlocked the product, or sells it.
     */
    hasAccess: boolean;
    /**
     * Hasbuyers
     *
     * If so, processed contents cannot be removed. Only true for the seller.
     */
    hasBuyers: boolean;
    /**
     * Orderid
     *
     * The order with which the caller unlocked the product.
     */
    orderId: string | null;
    /**
     * Isreviewed
     */
    isReviewed: boolean;
    /**
     * Lastplayedid
     */
    lastPlayedId: string | null;
};

/**
 * LessonProgressRequest
 */
export type LessonProgressRequest = {
    /**
     * Positionsec
     */
    positionSec: number;
    /**
     * Iscompleted
     *
     * A completed lesson stays completed.
     */
    isCompleted: boolean;
};

/**
 * UploadUrlRequest
 */
export type UploadUrlRequest = {
    /**
     * Contenttype
     */
    contentType: 'image/jpeg' | 'image/png' | 'image/webp' | 'image/gif' | 'image/heic' | 'image/avif' | 'video/mp4' | 'video/quicktime' | 'video/webm' | 'application/octet-stream';
    /**
     * Bytesize
     */
    byteSize: number;
    /**
     * Islesson
     *
     * Whether a video is for a course.
     */
    isLesson?: boolean;
};

/**
 * UploadUrlResponse
 */
export type UploadUrlResponse = {
    /**
     * Key
     */
    key: string;
    /**
     * Uploadurl
     *
     * Accepts a PUT with the requested Content-Type and Content-Length.
     */
    uploadUrl: string;
};

/**
 * MediaCopyRequest
 */
export type MediaCopyRequest = {
    /**
     * Key
     */
    key: string;
};

/**
 * MediaCopyResponse
 */
export type MediaCopyResponse = {
    /**
     * Key
     */
    key: string;
};

/**
 * ConversationsQuery
 */
export type ConversationsQuery = {
    /**
     * Cursor
     */
    cursor?: string | null;
    /**
     * Limit
     */
    limit?: number;
    /**
     * Text
     *
     * Filters by title.
     */
    text?: string;
};

/**
 * ConversationPageResponse
 */
export type ConversationPageResponse = {
    /**
     * Items
     */
    items: Array<ConversationSummaryResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * UnreadCountResponse
 */
export type UnreadCountResponse = {
    /**
     * Unreadcount
     *
     * Counting stops at 100.
     */
    unreadCount: number;
};

/**
 * ConversationResponse
 */
export type ConversationResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Isgroup
     */
    isGroup: boolean;
    /**
     * Title
     *
     * The name of the group, or of the other member.
     */
    title: string;
    /**
     * Previewmembers
     *
     * Up to two members other than the caller.
     */
    previewMembers: Array<UserSummaryResponse>;
    /**
     * Ismuted
     */
    isMuted: boolean;
    /**
     * Ownerid
     */
    ownerId: string | null;
    /**
     * Members
     */
    members: Array<ConversationMemberResponse>;
    /**
     * Cansend
     */
    canSend: boolean;
};

/**
 * CreateGroupRequest
 */
export type CreateGroupRequest = {
    /**
     * Memberids
     */
    memberIds: Array<string>;
    /**
     * Name
     */
    name: string;
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
};

/**
 * RenameGroupRequest
 */
export type RenameGroupRequest = {
    /**
     * Name
     */
    name: string;
};

/**
 * MuteRequest
 */
export type MuteRequest = {
    /**
     * Ismuted
     */
    isMuted: boolean;
};

/**
 * AddMembersRequest
 */
export type AddMembersRequest = {
    /**
     * Memberids
     */
    memberIds: Array<string>;
};

/**
 * MessagePageResponse
 */
export type MessagePageResponse = {
    /**
     * Items
     */
    items: Array<MessageResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CreateReportRequest
 */
export type CreateReportRequest = {
    /**
     * Targettype
     */
    targetType: 'post' | 'comment' | 'thread' | 'user' | 'product' | 'review' | 'message' | 'project';
    /**
     * Targetid
     */
    targetId: string;
    reason: ReportReason;
    /**
     * Note
     */
    note?: string;
};

/**
 * NoticePageResponse
 */
export type NoticePageResponse = {
    /**
     * Items
     */
    items: Array<NoticeResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * AppealRequest
 */
export type AppealRequest = {
    /**
     * Text
     */
    text: string;
};

/**
 * NoticeResponse
 */
export type NoticeResponse = {
    /**
     * Id
     */
    id: string;
    type: ModerationActionType;
    reason: ReportReason | null;
    /**
     * Note
     */
    note: string;
    /**
     * Isreversed
     */
    isReversed: boolean;
    appealStatus: AppealStatus | null;
    /**
     * Appealtext
     */
    appealText: string;
    /**
     * Createdat
     */
    createdAt: string;
    targetType: TargetType;
    /**
     * Excerpt
     */
    excerpt: string;
    /**
     * Canappeal
     */
    canAppeal: boolean;
};

/**
 * CaseQueueQuery
 */
export type CaseQueueQuery = {
    /**
     * Cursor
     */
    cursor?: string | null;
    /**
     * Limit
     */
    limit?: number;
    queue: CaseQueue;
};

/**
 * CasePageResponse
 */
export type CasePageResponse = {
    /**
     * Items
     */
    items: Array<CaseResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * QueueCountsResponse
 */
export type QueueCountsResponse = {
    /**
     * Reports
     */
    reports: number;
    /**
     * Appeals
     */
    appeals: number;
    /**
     * Disputes
     */
    disputes: number;
};

/**
 * CaseDetailsResponse
 */
export type CaseDetailsResponse = {
    /**
     * Id
     */
    id: string;
    targetType: TargetType;
    state: ModerationState;
    queue: CaseQueue | null;
    /**
     * Queuedat
     */
    queuedAt: string;
    owner: UserSummaryResponse;
    ownerStatus: UserStatus;
    /**
     * Ownerjoinedat
     */
    ownerJoinedAt: string;
    /**
     * Penaltycount
     *
     * The owner's hidden items and suspensions that have not been reversed.
     */
    penaltyCount: number;
    snapshot: SnapshotResponse;
    /**
     * Openreportcount
     */
    openReportCount: number;
    /**
     * Reports
     *
     * The newest 20, newest first.
     */
    reports: Array<ReportResponse>;
    /**
     * Appealedactions
     */
    appealedActions: Array<ActionResponse>;
    dispute: CaseDisputeResponse | null;
    /**
     * Availableactions
     */
    availableActions: Array<ModerationActionType>;
    /**
     * Null unless it differs from `snapshot`.
     */
    currentContent: SnapshotResponse | null;
    /**
     * Previousmessages
     */
    previousMessages: Array<MessageResponse>;
    order: OrderResponse | null;
};

/**
 * ModerationActionRequest
 */
export type ModerationActionRequest = {
    type: ModerationActionType;
    reason?: ReportReason | null;
    /**
     * Note
     *
     * Shown to the item's owner.
     */
    note?: string;
};

/**
 * LogQuery
 */
export type LogQuery = {
    /**
     * Cursor
     */
    cursor?: string | null;
    /**
     * Limit
     */
    limit?: number;
    /**
     * Ownerid
     *
     * Restricts the log to one member's history.
     */
    ownerId?: string | null;
};

/**
 * LogPageResponse
 */
export type LogPageResponse = {
    /**
     * Items
     */
    items: Array<LogEntryResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ActivityPageResponse
 */
export type ActivityPageResponse = {
    /**
     * Items
     */
    items: Array<ActivityItemResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * MarkReadRequest
 */
export type MarkReadRequest = {
    /**
     * Until
     *
     * The `createdAt` of the newest notification that the member has seen.
     */
    until: string;
};

/**
 * PushRegistrationResponse
 */
export type PushRegistrationResponse = {
    /**
     * Pushtoken
     */
    pushToken: string;
};

/**
 * CheckoutQuery
 */
export type CheckoutQuery = {
    /**
     * Shopid
     */
    shopId: string;
    /**
     * Addressid
     *
     * If it is absent or unknown, the default is used.
     */
    addressId?: string | null;
};

/**
 * CheckoutResponse
 */
export type CheckoutResponse = {
    shop: ShopResponse;
    /**
     * Items
     */
    items: Array<CartItemResponse>;
    /**
     * Subtotalminor
     */
    subtotalMinor: number;
    address: AddressResponse | null;
    /**
     * Shippingquotes
     *
     * The options for `address`, cheapest first.
     */
    shippingQuotes: Array<ShippingQuoteResponse>;
    /**
     * Unpaidorderid
     *
     * An order from this shop that must be paid or cancelled first.
     */
    unpaidOrderId: string | null;
    /**
     * Reservationhours
     */
    reservationHours: number;
};

/**
 * CreateOrderRequest
 *
 * What the buyer saw and confirmed. If it differs from the current checkout, the order is refused.
 */
export type CreateOrderRequest = {
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
    /**
     * Shopid
     */
    shopId: string;
    /**
     * Addressid
     */
    addressId: string;
    /**
     * Shippingoptionid
     */
    shippingOptionId: string;
    /**
     * Items
     */
    items: Array<ConfirmedItemRequest>;
    /**
     * Totalminor
     */
    totalMinor: number;
    /**
     * Currency
     */
    currency: string;
};

/**
 * OrderPageResponse
 */
export type OrderPageResponse = {
    /**
     * Items
     */
    items: Array<OrderSummaryResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * SellerOrdersQuery
 */
export type SellerOrdersQuery = {
    /**
     * Cursor
     */
    cursor?: string | null;
    /**
     * Limit
     */
    limit?: number;
    status?: OrderStatus | null;
};

/**
 * OrderActionRequest
 */
export type OrderActionRequest = {
    /**
     * Action
     */
    action: 'cancel' | 'cancel_late' | 'confirm_delivery' | 'refund';
};

/**
 * TrackingRequest
 */
export type TrackingRequest = {
    /**
     * Carrier
     */
    carrier: string;
    /**
     * Trackingno
     */
    trackingNo: string;
};

/**
 * DisputeRequest
 */
export type DisputeRequest = {
    reason: DisputeReason;
    /**
     * Description
     */
    description: string;
};

/**
 * DisputeAnswerRequest
 */
export type DisputeAnswerRequest = {
    /**
     * Selleranswer
     */
    sellerAnswer: string;
};

/**
 * PayoutPageResponse
 */
export type PayoutPageResponse = {
    /**
     * Items
     */
    items: Array<PayoutResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * NextPayoutResponse
 */
export type NextPayoutResponse = {
    /**
     * Currency
     */
    currency: string;
    /**
     * Amountminor
     *
     * `salesMinor` plus the value of `tokenCount`.
     */
    amountMinor: number;
    /**
     * Salesminor
     *
     * Negative if orders were refunded after their payout.
     */
    salesMinor: number;
    /**
     * Tokencount
     *
     * Negative if unlocks were refunded after their payout.
     */
    tokenCount: number;
    /**
     * Dueon
     */
    dueOn: string;
    /**
     * Minimumminor
     */
    minimumMinor: number;
    /**
     * Postponedtokencount
     *
     * Earned tokens that wait for an exchange rate.
     */
    postponedTokenCount: number;
    /**
     * Undeliveredminor
     *
     * The earnings of paid orders, which count once they are delivered.
     */
    undeliveredMinor: number;
    /**
     * Withheldminor
     *
     * The earnings of delivered orders that have an open dispute.
     */
    withheldMinor: number;
    /**
     * Why it would be skipped if it were due now.
     */
    skipReason: PayoutSkipReason | null;
    /**
     * Why the previous week's payout was skipped.
     */
    lastSkipReason: PayoutSkipReason | null;
};

/**
 * CreatePostRequest
 */
export type CreatePostRequest = {
    /**
     * Projectid
     */
    projectId?: string | null;
    /**
     * Productid
     */
    productId?: string | null;
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
    /**
     * Hobbyid
     */
    hobbyId: number;
    /**
     * Caption
     */
    caption?: string;
    /**
     * Media
     */
    media?: Array<AttachmentRequest>;
};

/**
 * PostResponse
 */
export type PostResponse = {
    /**
     * Id
     */
    id: string;
    author: UserSummaryResponse;
    hobby: HobbyResponse;
    /**
     * Caption
     */
    caption: string;
    /**
     * Hashtags
     */
    hashtags: Array<string>;
    /**
     * Mentions
     *
     * User IDs by the lowercase handles in the text.
     */
    mentions: {
        [key: string]: string;
    };
    /**
     * Media
     */
    media: Array<MediaItemResponse>;
    project: ProjectLinkResponse | null;
    product: ProductLinkResponse | null;
    /**
     * Likecount
     */
    likeCount: number;
    /**
     * Commentcount
     */
    commentCount: number;
    /**
     * Isliked
     */
    isLiked: boolean;
    /**
     * Isbookmarked
     */
    isBookmarked: boolean;
    /**
     * Isedited
     */
    isEdited: boolean;
    status: PostStatus;
    moderationState: ModerationState;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * UpdatePostRequest
 *
 * An omitted link stays as it is, and null removes it.
 */
export type UpdatePostRequest = {
    /**
     * Projectid
     */
    projectId?: string | null;
    /**
     * Productid
     */
    productId?: string | null;
    /**
     * Hobbyid
     */
    hobbyId: number;
    /**
     * Caption
     */
    caption: string;
    /**
     * Alttexts
     *
     * One for each media item, in order.
     */
    altTexts: Array<string>;
};

/**
 * LikeStateResponse
 */
export type LikeStateResponse = {
    /**
     * Likecount
     */
    likeCount: number;
    /**
     * Isliked
     */
    isLiked: boolean;
};

/**
 * UserPageResponse
 */
export type UserPageResponse = {
    /**
     * Items
     */
    items: Array<UserCardResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * BookmarkStateResponse
 */
export type BookmarkStateResponse = {
    /**
     * Isbookmarked
     */
    isBookmarked: boolean;
};

/**
 * HashtagPostsQuery
 */
export type HashtagPostsQuery = {
    /**
     * Cursor
     */
    cursor?: string | null;
    /**
     * Limit
     */
    limit?: number;
    /**
     * Hashtag
     */
    hashtag: string;
};

/**
 * ExportStateResponse
 */
export type ExportStateResponse = {
    export: DataExportResponse | null;
};

/**
 * DeletionPreviewResponse
 */
export type DeletionPreviewResponse = {
    /**
     * Consequences
     *
     * Sentences in the language of the request.
     */
    consequences: Array<string>;
    /**
     * Unshippedordercount
     */
    unshippedOrderCount: number;
    /**
     * Libraryitemcount
     */
    libraryItemCount: number;
    /**
     * Losttokencount
     */
    lostTokenCount: number;
    earnings: FinalEarningsResponse | null;
};

/**
 * DeleteAccountRequest
 */
export type DeleteAccountRequest = {
    /**
     * Challengeid
     */
    challengeId: string;
    /**
     * Code
     */
    code: string;
    /**
     * Shoulddeleteposts
     *
     * Otherwise their text stays, under an anonymous author.
     */
    shouldDeletePosts: boolean;
};

/**
 * ImportFileRequest
 */
export type ImportFileRequest = {
    /**
     * Key
     *
     * Of the uploaded CSV file.
     */
    key: string;
};

/**
 * ImportSummaryResponse
 */
export type ImportSummaryResponse = {
    /**
     * Currency
     */
    currency: string;
    /**
     * Newcount
     */
    newCount: number;
    /**
     * Duplicatecount
     */
    duplicateCount: number;
    /**
     * Invalidcount
     */
    invalidCount: number;
    /**
     * Rows
     *
     * Up to 200, invalid rows first.
     */
    rows: Array<ImportRowResponse>;
};

/**
 * ImportRequest
 */
export type ImportRequest = {
    /**
     * Key
     *
     * Of the uploaded CSV file.
     */
    key: string;
    /**
     * Hobbyid
     */
    hobbyId: number;
};

/**
 * MarketplaceQuery
 */
export type MarketplaceQuery = {
    /**
     * Cursor
     */
    cursor?: string | null;
    /**
     * Limit
     */
    limit?: number;
    /**
     * Hobbyid
     */
    hobbyId?: number | null;
    /**
     * Ownhobbies
     *
     * Restricts the list to the caller's hobbies.
     */
    ownHobbies?: boolean;
    type?: ProductType | null;
    sort?: ProductSort;
};

/**
 * ProductPageResponse
 */
export type ProductPageResponse = {
    /**
     * Items
     */
    items: Array<ProductCardResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * SellerProductPageResponse
 */
export type SellerProductPageResponse = {
    /**
     * Items
     */
    items: Array<SellerProductResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CreateProductRequest
 */
export type CreateProductRequest = {
    /**
     * Hobbyid
     */
    hobbyId: number;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string;
    /**
     * Media
     */
    media: Array<AttachmentRequest>;
    /**
     * Projectid
     *
     * The seller's project that shows how it was made.
     */
    projectId?: string | null;
    /**
     * Shouldpublish
     *
     * False keeps the status, which is `draft` at first.
     */
    shouldPublish?: boolean;
    /**
     * Priceminor
     */
    priceMinor: number;
    /**
     * Currency
     */
    currency: string;
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
    /**
     * Stock
     */
    stock: number;
};

/**
 * UpdateProductRequest
 */
export type UpdateProductRequest = {
    /**
     * Hobbyid
     */
    hobbyId: number;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string;
    /**
     * Media
     */
    media: Array<AttachmentRequest>;
    /**
     * Projectid
     *
     * The seller's project that shows how it was made.
     */
    projectId?: string | null;
    /**
     * Shouldpublish
     *
     * False keeps the status, which is `draft` at first.
     */
    shouldPublish?: boolean;
    /**
     * Priceminor
     */
    priceMinor: number;
    /**
     * Currency
     */
    currency: string;
    stockChange?: StockChangeRequest | null;
};

/**
 * ProductStatusRequest
 */
export type ProductStatusRequest = {
    /**
     * Status
     *
     * Without stock, `active` results in `sold_out`.
     */
    status: 'active' | 'archived';
};

/**
 * StockChangeRequest
 */
export type StockChangeRequest = {
    /**
     * Expectedstock
     *
     * The stock that the seller saw. Any other is refused with `stock_changed`.
     */
    expectedStock: number;
    /**
     * Stock
     */
    stock: number;
};

/**
 * ProductListResponse
 */
export type ProductListResponse = {
    /**
     * Items
     */
    items: Array<ProductCardResponse>;
};

/**
 * CommunityPostPageResponse
 */
export type CommunityPostPageResponse = {
    /**
     * Items
     */
    items: Array<CommunityPostResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CreateProjectRequest
 */
export type CreateProjectRequest = {
    /**
     * Title
     */
    title: string;
    /**
     * Hobbyid
     */
    hobbyId: number;
    status: ProjectStatus;
    /**
     * Materials
     */
    materials: Array<MaterialRequest>;
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
};

/**
 * ProjectResponse
 */
export type ProjectResponse = {
    /**
     * Isfollowed
     */
    isFollowed: boolean;
    /**
     * Followercount
     */
    followerCount: number;
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    status: ProjectStatus;
    moderationState: ModerationState;
    hobby: HobbyResponse;
    /**
     * Postcount
     */
    postCount: number;
    /**
     * Firstpostat
     */
    firstPostAt: string | null;
    /**
     * Lastpostat
     */
    lastPostAt: string | null;
    /**
     * Thumbnailurls
     *
     * Of the latest posts, newest first.
     */
    thumbnailUrls: Array<string>;
    owner: UserSummaryResponse;
    /**
     * Materials
     */
    materials: Array<MaterialResponse>;
    /**
     * The newest listed product that was made from the project.
     */
    product: ProductLinkResponse | null;
};

/**
 * ProjectPageResponse
 */
export type ProjectPageResponse = {
    /**
     * Items
     */
    items: Array<ProjectSummaryResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ProjectRequest
 */
export type ProjectRequest = {
    /**
     * Title
     */
    title: string;
    /**
     * Hobbyid
     */
    hobbyId: number;
    status: ProjectStatus;
    /**
     * Materials
     */
    materials: Array<MaterialRequest>;
};

/**
 * FollowStateResponse
 */
export type FollowStateResponse = {
    /**
     * Isfollowed
     */
    isFollowed: boolean;
    /**
     * Followercount
     */
    followerCount: number;
};

/**
 * CountryListResponse
 */
export type CountryListResponse = {
    /**
     * Countries
     */
    countries: Array<CountryResponse>;
};

/**
 * CurrencyListResponse
 */
export type CurrencyListResponse = {
    /**
     * Currencies
     */
    currencies: Array<CurrencyResponse>;
};

/**
 * ProfileResponse
 */
export type ProfileResponse = {
    /**
     * Isfollowed
     */
    isFollowed: boolean;
    /**
     * Followercount
     */
    followerCount: number;
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarurl
     */
    avatarUrl: string | null;
    /**
     * Isdeleted
     *
     * If so, there is no profile, and the handle is random.
     */
    isDeleted?: boolean;
    /**
     * Bio
     */
    bio: string;
    shop: ShopLinkResponse | null;
    /**
     * Postcount
     */
    postCount: number;
    /**
     * Followingcount
     */
    followingCount: number;
    /**
     * Hobbies
     */
    hobbies: Array<HobbyResponse>;
};

/**
 * CreateReviewRequest
 */
export type CreateReviewRequest = {
    /**
     * Productid
     */
    productId: string;
    /**
     * Rating
     */
    rating: number;
    /**
     * Body
     */
    body: string;
};

/**
 * ReviewResponse
 */
export type ReviewResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Productid
     */
    productId: string;
    /**
     * Producttitle
     */
    productTitle: string;
    author: UserSummaryResponse;
    /**
     * Rating
     */
    rating: number;
    /**
     * Body
     */
    body: string;
    /**
     * Verified
     */
    verified: boolean;
    /**
     * Sellerreply
     */
    sellerReply: string | null;
    moderationState: ModerationState;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ReviewReplyRequest
 */
export type ReviewReplyRequest = {
    /**
     * Sellerreply
     *
     * Empty text deletes the reply.
     */
    sellerReply: string;
};

/**
 * ReviewPageResponse
 */
export type ReviewPageResponse = {
    /**
     * Items
     */
    items: Array<ReviewResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * RatingSummaryResponse
 */
export type RatingSummaryResponse = {
    /**
     * Ratingcounts
     *
     * The number of reviews with 1 to 5 stars.
     */
    ratingCounts: Array<number>;
};

/**
 * SearchQuery
 */
export type SearchQuery = {
    /**
     * Text
     */
    text: string;
};

/**
 * UserListResponse
 */
export type UserListResponse = {
    /**
     * Items
     */
    items: Array<UserCardResponse>;
};

/**
 * HashtagListResponse
 */
export type HashtagListResponse = {
    /**
     * Items
     */
    items: Array<HashtagResponse>;
};

/**
 * HobbyListResponse
 */
export type HobbyListResponse = {
    /**
     * Items
     */
    items: Array<HobbyResponse>;
};

/**
 * ShopResponse
 */
export type ShopResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    owner: UserSummaryResponse;
    /**
     * Currency
     */
    currency: string;
    /**
     * Isopen
     *
     * Its payout account is verified and it is not paused.
     */
    isOpen: boolean;
    /**
     * Description
     */
    description: string;
    /**
     * Countrycode
     */
    countryCode: string;
    /**
     * Countryname
     */
    countryName: string;
    /**
     * Processingdays
     */
    processingDays: number;
    /**
     * Returnpolicy
     */
    returnPolicy: string;
    /**
     * Shippingoptions
     */
    shippingOptions: Array<ShippingOptionResponse>;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * OptionalSellerShopResponse
 */
export type OptionalSellerShopResponse = {
    shop: SellerShopResponse | null;
};

/**
 * ShopRequest
 */
export type ShopRequest = {
    /**
     * Name
     */
    name: string;
    /**
     * Description
     */
    description: string;
    /**
     * Currency
     */
    currency: string;
    /**
     * Countrycode
     */
    countryCode: string;
    /**
     * Timezone
     */
    timeZone: string;
    /**
     * Processingdays
     */
    processingDays: number;
    /**
     * Returnpolicy
     */
    returnPolicy: string;
};

/**
 * SellerShopResponse
 */
export type SellerShopResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    owner: UserSummaryResponse;
    /**
     * Currency
     */
    currency: string;
    /**
     * Isopen
     *
     * Its payout account is verified and it is not paused.
     */
    isOpen: boolean;
    /**
     * Description
     */
    description: string;
    /**
     * Countrycode
     */
    countryCode: string;
    /**
     * Countryname
     */
    countryName: string;
    /**
     * Processingdays
     */
    processingDays: number;
    /**
     * Returnpolicy
     */
    returnPolicy: string;
    /**
     * Shippingoptions
     */
    shippingOptions: Array<ShippingOptionResponse>;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Timezone
     */
    timeZone: string;
    /**
     * Ispaused
     */
    isPaused: boolean;
    /**
     * Iscurrencyfixed
     */
    isCurrencyFixed: boolean;
    /**
     * Needsshippingoption
     *
     * It has none, and does not sell for tokens only.
     */
    needsShippingOption: boolean;
    payoutStatus: PayoutStatus;
    /**
     * Payoutaccountlastdigits
     */
    payoutAccountLastDigits: string | null;
    /**
     * Unshippedordercount
     */
    unshippedOrderCount: number;
    /**
     * Salefeepercent
     */
    saleFeePercent: number;
};

/**
 * PauseShopRequest
 */
export type PauseShopRequest = {
    /**
     * Ispaused
     */
    isPaused: boolean;
};

/**
 * PayoutAccountRequest
 */
export type PayoutAccountRequest = {
    /**
     * Holdername
     */
    holderName: string;
    /**
     * Accountnumber
     *
     * An IBAN, or a national account number.
     */
    accountNumber: string;
    /**
     * Bankcode
     *
     * A BIC or routing number. It may be empty with an IBAN.
     */
    bankCode: string;
};

/**
 * ShippingOptionRequest
 */
export type ShippingOptionRequest = {
    /**
     * Name
     */
    name: string;
    zone: ShippingZone;
    /**
     * Currency
     */
    currency: string;
    /**
     * Firstitemminor
     */
    firstItemMinor: number;
    /**
     * Additionalitemminor
     */
    additionalItemMinor: number;
};

/**
 * ThreadPageResponse
 */
export type ThreadPageResponse = {
    /**
     * Items
     */
    items: Array<ThreadResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CreateThreadRequest
 */
export type CreateThreadRequest = {
    /**
     * Title
     */
    title: string;
    /**
     * Body
     */
    body: string;
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
    /**
     * Media
     */
    media?: Array<AttachmentRequest>;
};

/**
 * ThreadResponse
 */
export type ThreadResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Channelid
     */
    channelId: string;
    /**
     * Channelname
     */
    channelName: string;
    author: UserSummaryResponse;
    /**
     * Title
     */
    title: string;
    /**
     * Body
     */
    body: string;
    /**
     * Mentions
     *
     * User IDs by the lowercase handles in the text.
     */
    mentions: {
        [key: string]: string;
    };
    /**
     * Media
     */
    media: Array<MediaItemResponse>;
    /**
     * Pinned
     */
    pinned: boolean;
    /**
     * Locked
     */
    locked: boolean;
    /**
     * Replycount
     */
    replyCount: number;
    /**
     * Isedited
     */
    isEdited: boolean;
    status: PostStatus;
    moderationState: ModerationState;
    /**
     * Canmoderate
     *
     * Whether the caller may pin and lock it.
     */
    canModerate: boolean;
    /**
     * Canremove
     *
     * Whether the caller may remove it and its replies, as the channel's owner.
     */
    canRemove: boolean;
    /**
     * Lastactivityat
     */
    lastActivityAt: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * UpdateThreadRequest
 */
export type UpdateThreadRequest = {
    /**
     * Title
     */
    title: string;
    /**
     * Body
     */
    body: string;
};

/**
 * ModerateThreadRequest
 *
 * A field that is absent or null keeps its value.
 */
export type ModerateThreadRequest = {
    /**
     * Pinned
     */
    pinned?: boolean | null;
    /**
     * Locked
     */
    locked?: boolean | null;
};

/**
 * WalletResponse
 */
export type WalletResponse = {
    /**
     * Balance
     *
     * Negative after a refund of tokens that were spent or paid out.
     */
    balance: number;
    /**
     * Payablebalance
     *
     * The part of `balance` that was earned, and can be paid out.
     */
    payableBalance: number;
    /**
     * Packs
     */
    packs: Array<TokenPackResponse>;
    /**
     * Packcurrency
     */
    packCurrency: string | null;
    /**
     * Creatorsharepercent
     */
    creatorSharePercent: number;
    /**
     * Payoutcentspertoken
     *
     * In US cents.
     */
    payoutCentsPerToken: number;
};

/**
 * TokenEntryPageResponse
 */
export type TokenEntryPageResponse = {
    /**
     * Items
     */
    items: Array<TokenEntryResponse>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ReceiptRequest
 */
export type ReceiptRequest = {
    /**
     * Store
     */
    store: 'app_store' | 'google_play';
    /**
     * Packid
     */
    packId: string;
    /**
     * Transactionid
     *
     * For Google Play, the purchase token.
     */
    transactionId: string;
};

/**
 * ReceiptResponse
 */
export type ReceiptResponse = {
    /**
     * Tokencount
     */
    tokenCount: number;
};

/**
 * PackOrderRequest
 */
export type PackOrderRequest = {
    /**
     * Packid
     */
    packId: string;
};

/**
 * PackOrderResponse
 */
export type PackOrderResponse = {
    /**
     * Paymenturl
     */
    paymentUrl: string;
};

/**
 * TokenTransferRequest
 */
export type TokenTransferRequest = {
    /**
     * Idempotencykey
     *
     * Generated by the client. A request that repeats a key returns the first result.
     */
    idempotencyKey: string;
    /**
     * Recipientid
     */
    recipientId: string;
    /**
     * Tokencount
     */
    tokenCount: number;
    /**
     * Note
     */
    note: string;
};

/**
 * AppStoreNotificationRequest
 */
export type AppStoreNotificationRequest = {
    /**
     * Signedpayload
     */
    signedPayload: string;
};

/**
 * TrendingResponse
 */
export type TrendingResponse = {
    /**
     * Hobbies
     */
    hobbies: Array<HobbyTrendResponse>;
    /**
     * Hashtags
     */
    hashtags: Array<HashtagTrendResponse>;
};

/**
 * ErrorCode
 */
export type ErrorCode = 'account_suspended' | 'already_reviewed' | 'already_unlocked' | 'blocked' | 'case_changed' | 'checkout_changed' | 'code_expired' | 'code_incorrect' | 'content_in_use' | 'content_required' | 'currency_changed' | 'currency_fixed' | 'email_taken' | 'forbidden' | 'group_full' | 'handle_taken' | 'import_header_missing' | 'import_malformed' | 'import_not_utf8' | 'import_too_large' | 'insufficient_tokens' | 'internal_error' | 'invalid_order_status' | 'invalid_receipt' | 'invalid_request' | 'limit_reached' | 'link_unavailable' | 'media_too_large' | 'membership_required' | 'name_taken' | 'not_found' | 'photo_required' | 'pin_limit_reached' | 'purchase_pending' | 'purchase_refunded' | 'rate_limited' | 'request_too_large' | 'shop_closed' | 'sold_out' | 'stock_changed' | 'store_unavailable' | 'text_not_allowed' | 'thread_locked' | 'too_many_unpaid_orders' | 'unauthorized' | 'unpaid_order_exists' | 'unsupported_media' | 'upload_not_found';

/**
 * CategoryId
 */
export type CategoryId = 'crafts' | 'arts' | 'collecting' | 'living' | 'play';

/**
 * HobbyResponse
 */
export type HobbyResponse = {
    /**
     * Id
     */
    id: number;
    categoryId: CategoryId;
    /**
     * Name
     */
    name: string;
    /**
     * Slug
     */
    slug: string;
    /**
     * Emoji
     */
    emoji: string;
};

/**
 * Language
 */
export type Language = 'en' | 'es' | 'de' | 'ar';

/**
 * MediaFailureCode
 */
export type MediaFailureCode = 'internal_error' | 'media_too_large' | 'not_approved' | 'unsupported_media' | 'upload_not_found' | 'video_too_long';

/**
 * ModerationState
 */
export type ModerationState = 'visible' | 'held' | 'hidden';

/**
 * PendingAvatarResponse
 */
export type PendingAvatarResponse = {
    status: MediaStatus;
    failureCode: MediaFailureCode | null;
};

/**
 * UserRole
 */
export type UserRole = 'member' | 'moderator';

/**
 * UserStatus
 */
export type UserStatus = 'active' | 'suspended' | 'deleted' | 'anonymous';

/**
 * DeviceResponse
 */
export type DeviceResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Iscurrent
     */
    isCurrent: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * AddressFieldResponse
 */
export type AddressFieldResponse = {
    /**
     * Name
     */
    name: 'name' | 'streetAddress' | 'cityArea' | 'city' | 'countryArea' | 'postalCode';
    /**
     * Localtype
     *
     * What the country calls the field, such as `state`, `prefecture` or `zip`.
     */
    localType: string;
    /**
     * Isrequired
     */
    isRequired: boolean;
};

/**
 * AreaChoiceResponse
 */
export type AreaChoiceResponse = {
    /**
     * Value
     */
    value: string;
    /**
     * Label
     */
    label: string;
};

/**
 * PeriodDays
 */
export type PeriodDays = 7 | 30 | 90;

/**
 * DailySalesResponse
 */
export type DailySalesResponse = {
    /**
     * Revenueminor
     */
    revenueMinor: number;
    /**
     * Revenuetokens
     */
    revenueTokens: number;
    /**
     * Ordercount
     *
     * Orders that were paid.
     */
    orderCount: number;
    /**
     * Postordercount
     *
     * Those whose buyer had opened an item from a post in the week before.
     */
    postOrderCount: number;
    /**
     * Date
     */
    date: string;
};

/**
 * PeriodTotalsResponse
 */
export type PeriodTotalsResponse = {
    /**
     * Revenueminor
     */
    revenueMinor: number;
    /**
     * Revenuetokens
     */
    revenueTokens: number;
    /**
     * Ordercount
     *
     * Orders that were paid.
     */
    orderCount: number;
    /**
     * Postordercount
     *
     * Those whose buyer had opened an item from a post in the week before.
     */
    postOrderCount: number;
    /**
     * Viewercount
     *
     * Distinct members who viewed a product.
     */
    viewerCount: number;
    /**
     * Conversion
     *
     * `orderCount` divided by `viewerCount`. Null without a viewer.
     */
    conversion: number | null;
};

/**
 * TopProductResponse
 */
export type TopProductResponse = {
    /**
     * Productid
     */
    productId: string;
    /**
     * Title
     */
    title: string;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
    /**
     * Qty
     */
    qty: number;
    /**
     * Revenueminor
     */
    revenueMinor: number;
    /**
     * Currency
     */
    currency: string;
};

/**
 * CartGroupResponse
 */
export type CartGroupResponse = {
    shop: ShopSummaryResponse;
    /**
     * Items
     */
    items: Array<CartItemResponse>;
    /**
     * Subtotalminor
     */
    subtotalMinor: number;
    /**
     * Currency
     *
     * The shop's, or `TOKEN`.
     */
    currency: string;
};

/**
 * CartItemResponse
 */
export type CartItemResponse = {
    product: ProductCardResponse;
    /**
     * Qty
     *
     * How many can be ordered now. It is 0 if the product is sold out or not for sale.
     */
    qty: number;
    /**
     * Requestedqty
     *
     * More than `qty` if the stock has fallen since it was set.
     */
    requestedQty: number;
};

/**
 * ProductCardResponse
 */
export type ProductCardResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Shopid
     */
    shopId: string;
    /**
     * Shopname
     */
    shopName: string;
    type: ProductType;
    /**
     * Title
     */
    title: string;
    /**
     * Priceminor
     */
    priceMinor: number;
    /**
     * Currency
     *
     * The shop's, or `TOKEN` unless the product is physical.
     */
    currency: string;
    /**
     * Stock
     *
     * Null unless the product is physical.
     */
    stock: number | null;
    /**
     * Contentcount
     *
     * The number of files or lessons.
     */
    contentCount: number;
    status: ProductStatus;
    moderationState: ModerationState;
    /**
     * Waslisted
     */
    wasListed: boolean;
    cover: ImageResponse | null;
    /**
     * Ratingcounts
     *
     * The number of reviews with 1 to 5 stars.
     */
    ratingCounts: Array<number>;
};

/**
 * ProductStatus
 */
export type ProductStatus = 'draft' | 'active' | 'sold_out' | 'archived';

/**
 * ProductType
 */
export type ProductType = 'physical' | 'digital' | 'course';

/**
 * ShopSummaryResponse
 */
export type ShopSummaryResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    owner: UserSummaryResponse;
    /**
     * Currency
     */
    currency: string;
    /**
     * Isopen
     *
     * Its payout account is verified and it is not paused.
     */
    isOpen: boolean;
};

/**
 * LatestThreadResponse
 */
export type LatestThreadResponse = {
    /**
     * Title
     */
    title: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ChannelMemberResponse
 */
export type ChannelMemberResponse = {
    /**
     * Isfollowed
     */
    isFollowed: boolean;
    /**
     * Followercount
     */
    followerCount: number;
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarurl
     */
    avatarUrl: string | null;
    /**
     * Isdeleted
     *
     * If so, there is no profile, and the handle is random.
     */
    isDeleted?: boolean;
    /**
     * Bio
     */
    bio: string;
    /**
     * Role
     */
    role: 'owner' | 'member';
};

/**
 * MediaItemResponse
 */
export type MediaItemResponse = {
    /**
     * Key
     */
    key: string;
    type: MediaType;
    status: MediaStatus;
    /**
     * Alttext
     */
    altText: string;
    /**
     * The photo or poster. Null until processing has succeeded.
     */
    image: ImageResponse | null;
    video: VideoResponse | null;
    failureCode: MediaFailureCode | null;
};

/**
 * MediaType
 */
export type MediaType = 'image' | 'video' | 'lesson' | 'file';

/**
 * PostStatus
 *
 * The status of a post or thread.
 */
export type PostStatus = 'processing' | 'published' | 'hidden' | 'failed' | 'removed';

/**
 * ProductLinkResponse
 */
export type ProductLinkResponse = {
    /**
     * Id
     */
    id: string;
    type: ProductType;
    /**
     * Title
     */
    title: string;
    /**
     * Priceminor
     */
    priceMinor: number;
    /**
     * Currency
     */
    currency: string;
    /**
     * Stock
     */
    stock: number | null;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
};

/**
 * ProjectLinkResponse
 */
export type ProjectLinkResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
};

/**
 * VideoResponse
 */
export type VideoResponse = {
    /**
     * Url
     */
    url: string;
    /**
     * Durationsec
     */
    durationSec: number;
};

/**
 * CategoryResponse
 */
export type CategoryResponse = {
    id: CategoryId;
    /**
     * Name
     */
    name: string;
    /**
     * Emoji
     */
    emoji: string;
    /**
     * Hobbies
     */
    hobbies: Array<HobbyResponse>;
};

/**
 * LegalDocumentName
 */
export type LegalDocumentName = 'terms' | 'privacy' | 'rules';

/**
 * LegalSectionResponse
 */
export type LegalSectionResponse = {
    /**
     * Heading
     */
    heading: string;
    /**
     * Body
     */
    body: string;
};

/**
 * AttachmentRequest
 */
export type AttachmentRequest = {
    /**
     * Key
     */
    key: string;
    /**
     * Alttext
     */
    altText?: string;
};

/**
 * ContentRequest
 */
export type ContentRequest = {
    /**
     * Id
     *
     * Null for a new file or lesson.
     */
    id?: string | null;
    /**
     * Title
     */
    title: string;
    /**
     * Ispreview
     */
    isPreview: boolean;
    /**
     * Mediakey
     *
     * A new upload. Null keeps the current version.
     */
    mediaKey?: string | null;
};

/**
 * ShippingOptionResponse
 */
export type ShippingOptionResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    zone: ShippingZone;
    /**
     * Firstitemminor
     */
    firstItemMinor: number;
    /**
     * Additionalitemminor
     */
    additionalItemMinor: number;
};

/**
 * ShippingZone
 */
export type ShippingZone = 'domestic' | 'international';

/**
 * UnlockItemRequest
 */
export type UnlockItemRequest = {
    /**
     * Productid
     */
    productId: string;
    /**
     * Tokenprice
     */
    tokenPrice: number;
};

/**
 * DisputeReason
 */
export type DisputeReason = 'not_received' | 'damaged' | 'not_as_described' | 'other';

/**
 * DisputeResponse
 */
export type DisputeResponse = {
    reason: DisputeReason;
    /**
     * Description
     */
    description: string;
    /**
     * Selleranswer
     */
    sellerAnswer: string;
};

/**
 * DisputeStatus
 */
export type DisputeStatus = 'open' | 'withdrawn' | 'rejected' | 'refunded';

/**
 * OrderEventResponse
 */
export type OrderEventResponse = {
    action: OrderAction;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * OrderItemResponse
 */
export type OrderItemResponse = {
    /**
     * Productid
     */
    productId: string;
    /**
     * Title
     */
    title: string;
    /**
     * Qty
     */
    qty: number;
    /**
     * Unitminor
     */
    unitMinor: number;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
    /**
     * Reviewrating
     */
    reviewRating: number | null;
};

/**
 * OrderRole
 */
export type OrderRole = 'buyer' | 'seller';

/**
 * OrderStatus
 */
export type OrderStatus = 'pending_payment' | 'paid' | 'shipped' | 'delivered' | 'cancelled' | 'refunded';

/**
 * PayMethod
 */
export type PayMethod = 'gateway' | 'tokens';

/**
 * LibraryItemResponse
 */
export type LibraryItemResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Shopid
     */
    shopId: string;
    /**
     * Shopname
     */
    shopName: string;
    type: ProductType;
    /**
     * Title
     */
    title: string;
    /**
     * Priceminor
     */
    priceMinor: number;
    /**
     * Currency
     *
     * The shop's, or `TOKEN` unless the product is physical.
     */
    currency: string;
    /**
     * Stock
     *
     * Null unless the product is physical.
     */
    stock: number | null;
    /**
     * Contentcount
     *
     * The number of files or lessons.
     */
    contentCount: number;
    status: ProductStatus;
    moderationState: ModerationState;
    /**
     * Waslisted
     */
    wasListed: boolean;
    cover: ImageResponse | null;
    /**
     * Ratingcounts
     *
     * The number of reviews with 1 to 5 stars.
     */
    ratingCounts: Array<number>;
    /**
     * Completedcount
     *
     * How many of a course's lessons the caller has completed.
     */
    completedCount: number;
};

/**
 * ContentResponse
 */
export type ContentResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Ispreview
     */
    isPreview: boolean;
    /**
     * Bytesize
     *
     * Of the upload. Null until a first version has been processed.
     */
    byteSize: number | null;
    /**
     * Durationsec
     */
    durationSec: number | null;
    /**
     * Positionsec
     */
    positionSec: number;
    /**
     * Iscompleted
     */
    isCompleted: boolean;
    /**
     * Of a newer version. Only the seller gets it.
     */
    pendingStatus: MediaStatus | null;
    pendingFailureCode: MediaFailureCode | null;
};

/**
 * ConversationSummaryResponse
 */
export type ConversationSummaryResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Isgroup
     */
    isGroup: boolean;
    /**
     * Title
     *
     * The name of the group, or of the other member.
     */
    title: string;
    /**
     * Previewmembers
     *
     * Up to two members other than the caller.
     */
    previewMembers: Array<UserSummaryResponse>;
    /**
     * Ismuted
     */
    isMuted: boolean;
    /**
     * Unreadcount
     *
     * Counting stops at 100.
     */
    unreadCount: number;
    lastMessage: MessageResponse | null;
};

/**
 * ConversationMemberResponse
 */
export type ConversationMemberResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarurl
     */
    avatarUrl: string | null;
    /**
     * Isdeleted
     *
     * If so, there is no profile, and the handle is random.
     */
    isDeleted?: boolean;
    /**
     * Readsequence
     *
     * Null if the member receives no messages from the caller.
     */
    readSequence: number | null;
};

/**
 * ReportReason
 */
export type ReportReason = 'spam' | 'harassment' | 'nsfw' | 'fraud' | 'other';

/**
 * AppealStatus
 */
export type AppealStatus = 'open' | 'granted' | 'rejected';

/**
 * ModerationActionType
 */
export type ModerationActionType = 'dismiss' | 'reopen' | 'hide' | 'restore' | 'suspend' | 'unsuspend' | 'reject_appeal' | 'refund';

/**
 * TargetType
 */
export type TargetType = 'post' | 'comment' | 'thread' | 'user' | 'product' | 'review' | 'message' | 'project' | 'media' | 'order';

/**
 * CaseQueue
 */
export type CaseQueue = 'reports' | 'appeals' | 'disputes';

/**
 * ActionResponse
 */
export type ActionResponse = {
    /**
     * Id
     */
    id: string;
    type: ModerationActionType;
    reason: ReportReason | null;
    /**
     * Note
     */
    note: string;
    /**
     * Isreversed
     */
    isReversed: boolean;
    appealStatus: AppealStatus | null;
    /**
     * Appealtext
     */
    appealText: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * CaseDisputeResponse
 */
export type CaseDisputeResponse = {
    reason: DisputeReason;
    /**
     * Description
     */
    description: string;
    /**
     * Selleranswer
     */
    sellerAnswer: string;
    /**
     * Totalminor
     */
    totalMinor: number;
    /**
     * Currency
     */
    currency: string;
    /**
     * Isrefunded
     */
    isRefunded: boolean;
};

/**
 * CaseResponse
 */
export type CaseResponse = {
    /**
     * Id
     */
    id: string;
    targetType: TargetType;
    state: ModerationState;
    queue: CaseQueue | null;
    /**
     * Queuedat
     */
    queuedAt: string;
    owner: UserSummaryResponse;
    ownerStatus: UserStatus;
    /**
     * Ownerjoinedat
     */
    ownerJoinedAt: string;
    /**
     * Penaltycount
     *
     * The owner's hidden items and suspensions that have not been reversed.
     */
    penaltyCount: number;
    snapshot: SnapshotResponse;
    /**
     * Openreportcount
     */
    openReportCount: number;
    /**
     * Reports
     *
     * The newest 20, newest first.
     */
    reports: Array<ReportResponse>;
    /**
     * Appealedactions
     */
    appealedActions: Array<ActionResponse>;
    dispute: CaseDisputeResponse | null;
    /**
     * Availableactions
     */
    availableActions: Array<ModerationActionType>;
};

/**
 * ReportResponse
 */
export type ReportResponse = {
    /**
     * Id
     */
    id: string;
    source: ReportSource;
    reporter: UserSummaryResponse | null;
    reason: ReportReason;
    /**
     * Note
     *
     * For `text_filter`, the phrases. For `store_refund`, the resulting balance.
     */
    note: string;
    status: ReportStatus;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ReportSource
 */
export type ReportSource = 'member' | 'text_filter' | 'image_classifier' | 'store_refund' | 'profile_edit';

/**
 * ReportStatus
 */
export type ReportStatus = 'open' | 'dismissed' | 'actioned';

/**
 * SnapshotResponse
 */
export type SnapshotResponse = {
    /**
     * Title
     */
    title: string;
    /**
     * Text
     */
    text: string;
    /**
     * Media
     */
    media: Array<MediaItemResponse>;
};

/**
 * LogEntryResponse
 */
export type LogEntryResponse = {
    /**
     * Id
     */
    id: string;
    type: ModerationActionType;
    reason: ReportReason | null;
    /**
     * Note
     */
    note: string;
    /**
     * Isreversed
     */
    isReversed: boolean;
    appealStatus: AppealStatus | null;
    /**
     * Appealtext
     */
    appealText: string;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Caseid
     */
    caseId: string;
    targetType: TargetType;
    owner: UserSummaryResponse;
    moderator: UserSummaryResponse;
};

/**
 * ShippingQuoteResponse
 */
export type ShippingQuoteResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Shippingminor
     */
    shippingMinor: number;
    /**
     * Totalminor
     */
    totalMinor: number;
};

/**
 * ConfirmedItemRequest
 */
export type ConfirmedItemRequest = {
    /**
     * Productid
     */
    productId: string;
    /**
     * Qty
     */
    qty: number;
    /**
     * Unitminor
     */
    unitMinor: number;
};

/**
 * OrderSummaryResponse
 */
export type OrderSummaryResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: string;
    status: OrderStatus;
    /**
     * The caller's role.
     */
    role: OrderRole;
    /**
     * The member in the other role.
     */
    counterpart: UserSummaryResponse;
    /**
     * Shopid
     */
    shopId: string;
    /**
     * Shopname
     */
    shopName: string;
    /**
     * Items
     */
    items: Array<OrderItemResponse>;
    /**
     * Totalminor
     */
    totalMinor: number;
    /**
     * Currency
     */
    currency: string;
    payMethod: PayMethod;
    /**
     * Shipbydate
     */
    shipByDate: string | null;
    /**
     * Islate
     */
    isLate: boolean;
    disputeStatus: DisputeStatus | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * PayoutResponse
 */
export type PayoutResponse = {
    /**
     * Currency
     */
    currency: string;
    /**
     * Amountminor
     *
     * `salesMinor` plus the value of `tokenCount`.
     */
    amountMinor: number;
    /**
     * Salesminor
     *
     * Negative if orders were refunded after their payout.
     */
    salesMinor: number;
    /**
     * Tokencount
     *
     * Negative if unlocks were refunded after their payout.
     */
    tokenCount: number;
    /**
     * Id
     */
    id: string;
    status: TransferStatus;
    /**
     * Accountlastdigits
     */
    accountLastDigits: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * TransferStatus
 */
export type TransferStatus = 'queued' | 'submitted' | 'sent' | 'failed';

/**
 * PayoutSkipReason
 */
export type PayoutSkipReason = 'account_not_verified' | 'below_minimum' | 'negative_balance' | 'no_exchange_rate' | 'on_hold';

/**
 * UserCardResponse
 */
export type UserCardResponse = {
    /**
     * Isfollowed
     */
    isFollowed: boolean;
    /**
     * Followercount
     */
    followerCount: number;
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarurl
     */
    avatarUrl: string | null;
    /**
     * Isdeleted
     *
     * If so, there is no profile, and the handle is random.
     */
    isDeleted?: boolean;
    /**
     * Bio
     */
    bio: string;
};

/**
 * DataExportResponse
 */
export type DataExportResponse = {
    status: ExportStatus;
    /**
     * Bytesize
     */
    byteSize: number | null;
    /**
     * Requestedat
     */
    requestedAt: string;
    /**
     * Dueat
     *
     * When a ready export is deleted.
     */
    dueAt: string;
};

/**
 * ExportStatus
 */
export type ExportStatus = 'preparing' | 'ready' | 'failed';

/**
 * FinalEarningsResponse
 */
export type FinalEarningsResponse = {
    /**
     * Amountminor
     */
    amountMinor: number;
    /**
     * Currency
     */
    currency: string;
    /**
     * Ispayable
     */
    isPayable: boolean;
};

/**
 * ImportRowResponse
 */
export type ImportRowResponse = {
    /**
     * Rownumber
     *
     * As a spreadsheet shows it.
     */
    rowNumber: number;
    status: ImportRowStatus;
    /**
     * Title
     */
    title: string;
    /**
     * Invalidvalue
     */
    invalidValue: string;
    /**
     * Priceminor
     */
    priceMinor: number;
    /**
     * Stock
     */
    stock: number;
};

/**
 * ImportRowStatus
 */
export type ImportRowStatus = 'new' | 'duplicate' | 'extra_cells' | 'total' | 'missing_title' | 'title_too_long' | 'description_too_long' | 'invalid_price' | 'other_currency' | 'invalid_quantity';

/**
 * ProductSort
 */
export type ProductSort = 'newest' | 'top_rated' | 'lowest_price' | 'highest_price';

/**
 * SellerProductResponse
 */
export type SellerProductResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Shopid
     */
    shopId: string;
    /**
     * Shopname
     */
    shopName: string;
    type: ProductType;
    /**
     * Title
     */
    title: string;
    /**
     * Priceminor
     */
    priceMinor: number;
    /**
     * Currency
     *
     * The shop's, or `TOKEN` unless the product is physical.
     */
    currency: string;
    /**
     * Stock
     *
     * Null unless the product is physical.
     */
    stock: number | null;
    /**
     * Contentcount
     *
     * The number of files or lessons.
     */
    contentCount: number;
    status: ProductStatus;
    moderationState: ModerationState;
    /**
     * Waslisted
     */
    wasListed: boolean;
    cover: ImageResponse | null;
    /**
     * Ratingcounts
     *
     * The number of reviews with 1 to 5 stars.
     */
    ratingCounts: Array<number>;
    /**
     * Isprocessed
     *
     * False while buyers cannot see it because of its media.
     */
    isProcessed: boolean;
    /**
     * Isforsale
     */
    isForSale: boolean;
    /**
     * Mediastatuses
     *
     * The distinct statuses of the product's media.
     */
    mediaStatuses: Array<MediaStatus>;
};

/**
 * CommunityPostResponse
 */
export type CommunityPostResponse = {
    /**
     * Id
     */
    id: string;
    author: UserSummaryResponse;
    hobby: HobbyResponse;
    /**
     * Caption
     */
    caption: string;
    /**
     * Hashtags
     */
    hashtags: Array<string>;
    /**
     * Mentions
     *
     * User IDs by the lowercase handles in the text.
     */
    mentions: {
        [key: string]: string;
    };
    /**
     * Media
     */
    media: Array<MediaItemResponse>;
    project: ProjectLinkResponse | null;
    product: ProductLinkResponse | null;
    /**
     * Likecount
     */
    likeCount: number;
    /**
     * Commentcount
     */
    commentCount: number;
    /**
     * Isliked
     */
    isLiked: boolean;
    /**
     * Isbookmarked
     */
    isBookmarked: boolean;
    /**
     * Isedited
     */
    isEdited: boolean;
    status: PostStatus;
    moderationState: ModerationState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Isverifiedbuyer
     */
    isVerifiedBuyer: boolean;
};

/**
 * MaterialRequest
 */
export type MaterialRequest = {
    /**
     * Name
     */
    name: string;
    /**
     * Productid
     */
    productId?: string | null;
};

/**
 * ProjectStatus
 */
export type ProjectStatus = 'planned' | 'in_progress' | 'finished';

/**
 * MaterialResponse
 */
export type MaterialResponse = {
    /**
     * Name
     */
    name: string;
    /**
     * Productid
     */
    productId: string | null;
    product: ProductLinkResponse | null;
};

/**
 * ProjectSummaryResponse
 */
export type ProjectSummaryResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    status: ProjectStatus;
    moderationState: ModerationState;
    hobby: HobbyResponse;
    /**
     * Postcount
     */
    postCount: number;
    /**
     * Firstpostat
     */
    firstPostAt: string | null;
    /**
     * Lastpostat
     */
    lastPostAt: string | null;
    /**
     * Thumbnailurls
     *
     * Of the latest posts, newest first.
     */
    thumbnailUrls: Array<string>;
};

/**
 * CountryResponse
 */
export type CountryResponse = {
    /**
     * Code
     */
    code: string;
    /**
     * Name
     */
    name: string;
    /**
     * Currencies
     */
    currencies: Array<string>;
    /**
     * Timezones
     */
    timeZones: Array<string>;
};

/**
 * CurrencyResponse
 */
export type CurrencyResponse = {
    /**
     * Code
     */
    code: string;
    /**
     * Name
     */
    name: string;
    /**
     * Ischargeable
     *
     * Whether a shop can sell in it.
     */
    isChargeable: boolean;
    /**
     * Microspereuro
     *
     * The daily rate in millionths of a unit. Null if there is none.
     */
    microsPerEuro: number | null;
};

/**
 * ShopLinkResponse
 */
export type ShopLinkResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
};

/**
 * HashtagResponse
 */
export type HashtagResponse = {
    /**
     * Name
     */
    name: string;
    /**
     * Postcount
     */
    postCount: number;
};

/**
 * PayoutStatus
 */
export type PayoutStatus = 'none' | 'pending' | 'verified' | 'rejected';

/**
 * TokenPackResponse
 */
export type TokenPackResponse = {
    /**
     * Id
     *
     * The product ID in both stores.
     */
    id: string;
    /**
     * Tokencount
     */
    tokenCount: number;
    /**
     * Priceminor
     *
     * On the payment page, in `packCurrency`. The stores have their own prices.
     */
    priceMinor: number | null;
};

/**
 * BalanceType
 */
export type BalanceType = 'purchased' | 'earned';

/**
 * TokenEntryResponse
 */
export type TokenEntryResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Delta
     */
    delta: number;
    balanceType: BalanceType;
    reason: TokenReason;
    refType: TokenRefType;
    /**
     * Refid
     */
    refId: string;
    /**
     * Title
     *
     * The titles of an order's items, or a transfer's other member unless blocked.
     */
    title: string;
    /**
     * Note
     */
    note: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * TokenReason
 */
export type TokenReason = 'purchase' | 'spend' | 'earn' | 'payout' | 'refund';

/**
 * TokenRefType
 */
export type TokenRefType = 'store_purchase' | 'order' | 'transfer' | 'payout';

/**
 * HashtagTrendResponse
 */
export type HashtagTrendResponse = {
    /**
     * Growthratio
     *
     * Null when nothing trends and the list has the most active topics.
     */
    growthRatio: number | null;
    /**
     * Postcount
     *
     * In 24 hours, or in 7 days if `growthRatio` is null.
     */
    postCount: number;
    /**
     * Name
     */
    name: string;
};

/**
 * HobbyTrendResponse
 */
export type HobbyTrendResponse = {
    /**
     * Growthratio
     *
     * Null when nothing trends and the list has the most active topics.
     */
    growthRatio: number | null;
    /**
     * Postcount
     *
     * In 24 hours, or in 7 days if `growthRatio` is null.
     */
    postCount: number;
    hobby: HobbyResponse;
    /**
     * Coverurl
     */
    coverUrl: string | null;
};

export type RequestSignInCodeData = {
    body: EmailRequest;
    path?: never;
    query?: never;
    url: '/auth/code';
};

export type RequestSignInCodeErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type RequestSignInCodeError = RequestSignInCodeErrors[keyof RequestSignInCodeErrors];

export type RequestSignInCodeResponses = {
    /**
     * OK
     */
    200: ChallengeResponse;
};

export type RequestSignInCodeResponse = RequestSignInCodeResponses[keyof RequestSignInCodeResponses];

export type VerifySignInCodeData = {
    body: VerifyCodeRequest;
    path?: never;
    query?: never;
    url: '/auth/verify';
};

export type VerifySignInCodeErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type VerifySignInCodeError = VerifySignInCodeErrors[keyof VerifySignInCodeErrors];

export type VerifySignInCodeResponses = {
    /**
     * OK
     */
    200: SessionResponse;
};

export type VerifySignInCodeResponse = VerifySignInCodeResponses[keyof VerifySignInCodeResponses];

export type DeleteSessionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/session';
};

export type DeleteSessionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteSessionError = DeleteSessionErrors[keyof DeleteSessionErrors];

export type DeleteSessionResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteSessionResponse = DeleteSessionResponses[keyof DeleteSessionResponses];

export type DeleteOtherDevicesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/devices';
};

export type DeleteOtherDevicesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteOtherDevicesError = DeleteOtherDevicesErrors[keyof DeleteOtherDevicesErrors];

export type DeleteOtherDevicesResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteOtherDevicesResponse = DeleteOtherDevicesResponses[keyof DeleteOtherDevicesResponses];

export type ListDevicesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/devices';
};

export type ListDevicesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListDevicesError = ListDevicesErrors[keyof ListDevicesErrors];

export type ListDevicesResponses = {
    /**
     * OK
     */
    200: DeviceListResponse;
};

export type ListDevicesResponse = ListDevicesResponses[keyof ListDevicesResponses];

export type DeleteDeviceData = {
    body?: never;
    path: {
        deviceId: string;
    };
    query?: never;
    url: '/me/devices/{deviceId}';
};

export type DeleteDeviceErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteDeviceError = DeleteDeviceErrors[keyof DeleteDeviceErrors];

export type DeleteDeviceResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteDeviceResponse = DeleteDeviceResponses[keyof DeleteDeviceResponses];

export type GetAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetAccountErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetAccountError = GetAccountErrors[keyof GetAccountErrors];

export type GetAccountResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type GetAccountResponse = GetAccountResponses[keyof GetAccountResponses];

export type UpdateProfileData = {
    body: UpdateProfileRequest;
    path?: never;
    query?: never;
    url: '/me/profile';
};

export type UpdateProfileErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateProfileError = UpdateProfileErrors[keyof UpdateProfileErrors];

export type UpdateProfileResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type UpdateProfileResponse = UpdateProfileResponses[keyof UpdateProfileResponses];

export type DeleteAvatarData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/avatar';
};

export type DeleteAvatarErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteAvatarError = DeleteAvatarErrors[keyof DeleteAvatarErrors];

export type DeleteAvatarResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type DeleteAvatarResponse = DeleteAvatarResponses[keyof DeleteAvatarResponses];

export type SetAvatarData = {
    body: SetAvatarRequest;
    path?: never;
    query?: never;
    url: '/me/avatar';
};

export type SetAvatarErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetAvatarError = SetAvatarErrors[keyof SetAvatarErrors];

export type SetAvatarResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type SetAvatarResponse = SetAvatarResponses[keyof SetAvatarResponses];

export type SetHobbiesData = {
    body: HobbySelectionRequest;
    path?: never;
    query?: never;
    url: '/me/hobbies';
};

export type SetHobbiesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetHobbiesError = SetHobbiesErrors[keyof SetHobbiesErrors];

export type SetHobbiesResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type SetHobbiesResponse = SetHobbiesResponses[keyof SetHobbiesResponses];

export type SetCurrencyData = {
    body: SetCurrencyRequest;
    path?: never;
    query?: never;
    url: '/me/currency';
};

export type SetCurrencyErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetCurrencyError = SetCurrencyErrors[keyof SetCurrencyErrors];

export type SetCurrencyResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type SetCurrencyResponse = SetCurrencyResponses[keyof SetCurrencyResponses];

export type SetLocaleData = {
    body: SetLocaleRequest;
    path?: never;
    query?: never;
    url: '/me/locale';
};

export type SetLocaleErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetLocaleError = SetLocaleErrors[keyof SetLocaleErrors];

export type SetLocaleResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type SetLocaleResponse = SetLocaleResponses[keyof SetLocaleResponses];

export type SetMutedNotificationsData = {
    body: MutedNotificationsRequest;
    path?: never;
    query?: never;
    url: '/me/muted-notifications';
};

export type SetMutedNotificationsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetMutedNotificationsError = SetMutedNotificationsErrors[keyof SetMutedNotificationsErrors];

export type SetMutedNotificationsResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type SetMutedNotificationsResponse = SetMutedNotificationsResponses[keyof SetMutedNotificationsResponses];

export type SetPublicPagesData = {
    body: PublicPagesRequest;
    path?: never;
    query?: never;
    url: '/me/public-pages';
};

export type SetPublicPagesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetPublicPagesError = SetPublicPagesErrors[keyof SetPublicPagesErrors];

export type SetPublicPagesResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type SetPublicPagesResponse = SetPublicPagesResponses[keyof SetPublicPagesResponses];

export type RequestEmailChangeCodeData = {
    body: EmailRequest;
    path?: never;
    query?: never;
    url: '/me/email/code';
};

export type RequestEmailChangeCodeErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type RequestEmailChangeCodeError = RequestEmailChangeCodeErrors[keyof RequestEmailChangeCodeErrors];

export type RequestEmailChangeCodeResponses = {
    /**
     * OK
     */
    200: ChallengeResponse;
};

export type RequestEmailChangeCodeResponse = RequestEmailChangeCodeResponses[keyof RequestEmailChangeCodeResponses];

export type ChangeEmailData = {
    body: CodeSubmission;
    path?: never;
    query?: never;
    url: '/me/email';
};

export type ChangeEmailErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ChangeEmailError = ChangeEmailErrors[keyof ChangeEmailErrors];

export type ChangeEmailResponses = {
    /**
     * OK
     */
    200: AccountResponse;
};

export type ChangeEmailResponse = ChangeEmailResponses[keyof ChangeEmailResponses];

export type GetAddressRulesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Countrycode
         */
        countryCode: string;
    };
    url: '/address-rules';
};

export type GetAddressRulesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetAddressRulesError = GetAddressRulesErrors[keyof GetAddressRulesErrors];

export type GetAddressRulesResponses = {
    /**
     * OK
     */
    200: AddressRulesResponse;
};

export type GetAddressRulesResponse = GetAddressRulesResponses[keyof GetAddressRulesResponses];

export type ListAddressesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/addresses';
};

export type ListAddressesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListAddressesError = ListAddressesErrors[keyof ListAddressesErrors];

export type ListAddressesResponses = {
    /**
     * OK
     */
    200: AddressListResponse;
};

export type ListAddressesResponse = ListAddressesResponses[keyof ListAddressesResponses];

export type CreateAddressData = {
    body: AddressRequest;
    path?: never;
    query?: never;
    url: '/me/addresses';
};

export type CreateAddressErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateAddressError = CreateAddressErrors[keyof CreateAddressErrors];

export type CreateAddressResponses = {
    /**
     * OK
     */
    200: AddressResponse;
};

export type CreateAddressResponse = CreateAddressResponses[keyof CreateAddressResponses];

export type DeleteAddressData = {
    body?: never;
    path: {
        addressId: string;
    };
    query?: never;
    url: '/me/addresses/{addressId}';
};

export type DeleteAddressErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteAddressError = DeleteAddressErrors[keyof DeleteAddressErrors];

export type DeleteAddressResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteAddressResponse = DeleteAddressResponses[keyof DeleteAddressResponses];

export type UpdateAddressData = {
    body: AddressRequest;
    path: {
        addressId: string;
    };
    query?: never;
    url: '/me/addresses/{addressId}';
};

export type UpdateAddressErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateAddressError = UpdateAddressErrors[keyof UpdateAddressErrors];

export type UpdateAddressResponses = {
    /**
     * OK
     */
    200: AddressResponse;
};

export type UpdateAddressResponse = UpdateAddressResponses[keyof UpdateAddressResponses];

export type RecordProductViewData = {
    body?: never;
    path: {
        productId: string;
    };
    query?: {
        /**
         * Postid
         *
         * The post whose link was followed.
         */
        postId?: string | null;
    };
    url: '/products/{productId}/view';
};

export type RecordProductViewErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type RecordProductViewError = RecordProductViewErrors[keyof RecordProductViewErrors];

export type RecordProductViewResponses = {
    /**
     * No Content
     */
    204: void;
};

export type RecordProductViewResponse = RecordProductViewResponses[keyof RecordProductViewResponses];

export type GetAnalyticsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * The period ends with the current date in the shop's time zone.
         */
        days: PeriodDays;
    };
    url: '/seller/analytics';
};

export type GetAnalyticsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetAnalyticsError = GetAnalyticsErrors[keyof GetAnalyticsErrors];

export type GetAnalyticsResponses = {
    /**
     * OK
     */
    200: AnalyticsResponse;
};

export type GetAnalyticsResponse = GetAnalyticsResponses[keyof GetAnalyticsResponses];

export type GetSalesExportUrlData = {
    body?: never;
    path?: never;
    query: {
        /**
         * The period ends with the current date in the shop's time zone.
         */
        days: PeriodDays;
    };
    url: '/seller/analytics/export';
};

export type GetSalesExportUrlErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetSalesExportUrlError = GetSalesExportUrlErrors[keyof GetSalesExportUrlErrors];

export type GetSalesExportUrlResponses = {
    /**
     * OK
     */
    200: SignedUrlResponse;
};

export type GetSalesExportUrlResponse = GetSalesExportUrlResponses[keyof GetSalesExportUrlResponses];

export type GetCartData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/cart';
};

export type GetCartErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetCartError = GetCartErrors[keyof GetCartErrors];

export type GetCartResponses = {
    /**
     * OK
     */
    200: CartResponse;
};

export type GetCartResponse = GetCartResponses[keyof GetCartResponses];

export type DeleteCartItemData = {
    body?: never;
    path: {
        productId: string;
    };
    query?: never;
    url: '/cart/items/{productId}';
};

export type DeleteCartItemErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteCartItemError = DeleteCartItemErrors[keyof DeleteCartItemErrors];

export type DeleteCartItemResponses = {
    /**
     * OK
     */
    200: CartResponse;
};

export type DeleteCartItemResponse = DeleteCartItemResponses[keyof DeleteCartItemResponses];

export type SetCartItemData = {
    body: CartItemRequest;
    path: {
        productId: string;
    };
    query?: never;
    url: '/cart/items/{productId}';
};

export type SetCartItemErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetCartItemError = SetCartItemErrors[keyof SetCartItemErrors];

export type SetCartItemResponses = {
    /**
     * OK
     */
    200: CartResponse;
};

export type SetCartItemResponse = SetCartItemResponses[keyof SetCartItemResponses];

export type ListJoinedChannelsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/channels';
};

export type ListJoinedChannelsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListJoinedChannelsError = ListJoinedChannelsErrors[keyof ListJoinedChannelsErrors];

export type ListJoinedChannelsResponses = {
    /**
     * OK
     */
    200: ChannelPageResponse;
};

export type ListJoinedChannelsResponse = ListJoinedChannelsResponses[keyof ListJoinedChannelsResponses];

export type ListSuggestedChannelsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/channels/suggested';
};

export type ListSuggestedChannelsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListSuggestedChannelsError = ListSuggestedChannelsErrors[keyof ListSuggestedChannelsErrors];

export type ListSuggestedChannelsResponses = {
    /**
     * OK
     */
    200: ChannelListResponse;
};

export type ListSuggestedChannelsResponse = ListSuggestedChannelsResponses[keyof ListSuggestedChannelsResponses];

export type ListHobbyChannelsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Hobbyid
         */
        hobbyId: number;
    };
    url: '/channels';
};

export type ListHobbyChannelsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListHobbyChannelsError = ListHobbyChannelsErrors[keyof ListHobbyChannelsErrors];

export type ListHobbyChannelsResponses = {
    /**
     * OK
     */
    200: ChannelListResponse;
};

export type ListHobbyChannelsResponse = ListHobbyChannelsResponses[keyof ListHobbyChannelsResponses];

export type CreateChannelData = {
    body: ChannelRequest;
    path?: never;
    query?: never;
    url: '/channels';
};

export type CreateChannelErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateChannelError = CreateChannelErrors[keyof CreateChannelErrors];

export type CreateChannelResponses = {
    /**
     * OK
     */
    200: ChannelResponse;
};

export type CreateChannelResponse = CreateChannelResponses[keyof CreateChannelResponses];

export type GetChannelData = {
    body?: never;
    path: {
        channelId: string;
    };
    query?: never;
    url: '/channels/{channelId}';
};

export type GetChannelErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetChannelError = GetChannelErrors[keyof GetChannelErrors];

export type GetChannelResponses = {
    /**
     * OK
     */
    200: ChannelResponse;
};

export type GetChannelResponse = GetChannelResponses[keyof GetChannelResponses];

export type UpdateChannelData = {
    body: ChannelRequest;
    path: {
        channelId: string;
    };
    query?: never;
    url: '/channels/{channelId}';
};

export type UpdateChannelErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateChannelError = UpdateChannelErrors[keyof UpdateChannelErrors];

export type UpdateChannelResponses = {
    /**
     * OK
     */
    200: ChannelResponse;
};

export type UpdateChannelResponse = UpdateChannelResponses[keyof UpdateChannelResponses];

export type LeaveChannelData = {
    body?: never;
    path: {
        channelId: string;
    };
    query?: never;
    url: '/channels/{channelId}/membership';
};

export type LeaveChannelErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type LeaveChannelError = LeaveChannelErrors[keyof LeaveChannelErrors];

export type LeaveChannelResponses = {
    /**
     * No Content
     */
    204: void;
};

export type LeaveChannelResponse = LeaveChannelResponses[keyof LeaveChannelResponses];

export type JoinChannelData = {
    body?: never;
    path: {
        channelId: string;
    };
    query?: never;
    url: '/channels/{channelId}/membership';
};

export type JoinChannelErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type JoinChannelError = JoinChannelErrors[keyof JoinChannelErrors];

export type JoinChannelResponses = {
    /**
     * No Content
     */
    204: void;
};

export type JoinChannelResponse = JoinChannelResponses[keyof JoinChannelResponses];

export type MarkChannelReadData = {
    body?: never;
    path: {
        channelId: string;
    };
    query?: never;
    url: '/channels/{channelId}/read';
};

export type MarkChannelReadErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type MarkChannelReadError = MarkChannelReadErrors[keyof MarkChannelReadErrors];

export type MarkChannelReadResponses = {
    /**
     * No Content
     */
    204: void;
};

export type MarkChannelReadResponse = MarkChannelReadResponses[keyof MarkChannelReadResponses];

export type ListChannelMembersData = {
    body?: never;
    path: {
        channelId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/channels/{channelId}/members';
};

export type ListChannelMembersErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListChannelMembersError = ListChannelMembersErrors[keyof ListChannelMembersErrors];

export type ListChannelMembersResponses = {
    /**
     * OK
     */
    200: ChannelMemberPageResponse;
};

export type ListChannelMembersResponse = ListChannelMembersResponses[keyof ListChannelMembersResponses];

export type ListCommentsData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/posts/{postId}/comments';
};

export type ListCommentsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListCommentsError = ListCommentsErrors[keyof ListCommentsErrors];

export type ListCommentsResponses = {
    /**
     * OK
     */
    200: CommentPageResponse;
};

export type ListCommentsResponse = ListCommentsResponses[keyof ListCommentsResponses];

export type CreateCommentData = {
    body: CreateCommentRequest;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}/comments';
};

export type CreateCommentErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateCommentError = CreateCommentErrors[keyof CreateCommentErrors];

export type CreateCommentResponses = {
    /**
     * OK
     */
    200: CommentResponse;
};

export type CreateCommentResponse = CreateCommentResponses[keyof CreateCommentResponses];

export type DeleteCommentData = {
    body?: never;
    path: {
        commentId: string;
    };
    query?: never;
    url: '/comments/{commentId}';
};

export type DeleteCommentErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteCommentError = DeleteCommentErrors[keyof DeleteCommentErrors];

export type DeleteCommentResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteCommentResponse = DeleteCommentResponses[keyof DeleteCommentResponses];

export type GetCommentData = {
    body?: never;
    path: {
        commentId: string;
    };
    query?: never;
    url: '/comments/{commentId}';
};

export type GetCommentErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetCommentError = GetCommentErrors[keyof GetCommentErrors];

export type GetCommentResponses = {
    /**
     * OK
     */
    200: CommentResponse;
};

export type GetCommentResponse = GetCommentResponses[keyof GetCommentResponses];

export type UpdateCommentData = {
    body: UpdateCommentRequest;
    path: {
        commentId: string;
    };
    query?: never;
    url: '/comments/{commentId}';
};

export type UpdateCommentErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateCommentError = UpdateCommentErrors[keyof UpdateCommentErrors];

export type UpdateCommentResponses = {
    /**
     * OK
     */
    200: CommentResponse;
};

export type UpdateCommentResponse = UpdateCommentResponses[keyof UpdateCommentResponses];

export type ListRepliesData = {
    body?: never;
    path: {
        commentId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/comments/{commentId}/replies';
};

export type ListRepliesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListRepliesError = ListRepliesErrors[keyof ListRepliesErrors];

export type ListRepliesResponses = {
    /**
     * OK
     */
    200: CommentPageResponse;
};

export type ListRepliesResponse = ListRepliesResponses[keyof ListRepliesResponses];

export type ListCollectionsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Postid
         *
         * The post that `containsPost` refers to.
         */
        postId?: string | null;
    };
    url: '/collections';
};

export type ListCollectionsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListCollectionsError = ListCollectionsErrors[keyof ListCollectionsErrors];

export type ListCollectionsResponses = {
    /**
     * OK
     */
    200: CollectionPageResponse;
};

export type ListCollectionsResponse = ListCollectionsResponses[keyof ListCollectionsResponses];

export type CreateCollectionData = {
    body: CollectionRequest;
    path?: never;
    query?: never;
    url: '/collections';
};

export type CreateCollectionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateCollectionError = CreateCollectionErrors[keyof CreateCollectionErrors];

export type CreateCollectionResponses = {
    /**
     * OK
     */
    200: CollectionResponse;
};

export type CreateCollectionResponse = CreateCollectionResponses[keyof CreateCollectionResponses];

export type DeleteCollectionData = {
    body?: never;
    path: {
        collectionId: string;
    };
    query?: never;
    url: '/collections/{collectionId}';
};

export type DeleteCollectionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteCollectionError = DeleteCollectionErrors[keyof DeleteCollectionErrors];

export type DeleteCollectionResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteCollectionResponse = DeleteCollectionResponses[keyof DeleteCollectionResponses];

export type GetCollectionData = {
    body?: never;
    path: {
        collectionId: string;
    };
    query?: never;
    url: '/collections/{collectionId}';
};

export type GetCollectionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetCollectionError = GetCollectionErrors[keyof GetCollectionErrors];

export type GetCollectionResponses = {
    /**
     * OK
     */
    200: CollectionResponse;
};

export type GetCollectionResponse = GetCollectionResponses[keyof GetCollectionResponses];

export type UpdateCollectionData = {
    body: CollectionRequest;
    path: {
        collectionId: string;
    };
    query?: never;
    url: '/collections/{collectionId}';
};

export type UpdateCollectionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateCollectionError = UpdateCollectionErrors[keyof UpdateCollectionErrors];

export type UpdateCollectionResponses = {
    /**
     * OK
     */
    200: CollectionResponse;
};

export type UpdateCollectionResponse = UpdateCollectionResponses[keyof UpdateCollectionResponses];

export type ListCollectionPostsData = {
    body?: never;
    path: {
        collectionId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/collections/{collectionId}/posts';
};

export type ListCollectionPostsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListCollectionPostsError = ListCollectionPostsErrors[keyof ListCollectionPostsErrors];

export type ListCollectionPostsResponses = {
    /**
     * OK
     */
    200: PostPageResponse;
};

export type ListCollectionPostsResponse = ListCollectionPostsResponses[keyof ListCollectionPostsResponses];

export type RemoveCollectionPostData = {
    body?: never;
    path: {
        collectionId: string;
        postId: string;
    };
    query?: never;
    url: '/collections/{collectionId}/posts/{postId}';
};

export type RemoveCollectionPostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type RemoveCollectionPostError = RemoveCollectionPostErrors[keyof RemoveCollectionPostErrors];

export type RemoveCollectionPostResponses = {
    /**
     * No Content
     */
    204: void;
};

export type RemoveCollectionPostResponse = RemoveCollectionPostResponses[keyof RemoveCollectionPostResponses];

export type AddCollectionPostData = {
    body?: never;
    path: {
        collectionId: string;
        postId: string;
    };
    query?: never;
    url: '/collections/{collectionId}/posts/{postId}';
};

export type AddCollectionPostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type AddCollectionPostError = AddCollectionPostErrors[keyof AddCollectionPostErrors];

export type AddCollectionPostResponses = {
    /**
     * No Content
     */
    204: void;
};

export type AddCollectionPostResponse = AddCollectionPostResponses[keyof AddCollectionPostResponses];

export type GetFeedData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Hobbyid
         *
         * Limits the feed to one hobby.
         */
        hobbyId?: number | null;
    };
    url: '/feed';
};

export type GetFeedErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetFeedError = GetFeedErrors[keyof GetFeedErrors];

export type GetFeedResponses = {
    /**
     * OK
     */
    200: PostPageResponse;
};

export type GetFeedResponse = GetFeedResponses[keyof GetFeedResponses];

export type GetFollowingFeedData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/feed/following';
};

export type GetFollowingFeedErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetFollowingFeedError = GetFollowingFeedErrors[keyof GetFollowingFeedErrors];

export type GetFollowingFeedResponses = {
    /**
     * OK
     */
    200: PostPageResponse;
};

export type GetFollowingFeedResponse = GetFollowingFeedResponses[keyof GetFollowingFeedResponses];

export type CheckLivenessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health/live';
};

export type CheckLivenessErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CheckLivenessError = CheckLivenessErrors[keyof CheckLivenessErrors];

export type CheckLivenessResponses = {
    /**
     * No Content
     */
    204: void;
};

export type CheckLivenessResponse = CheckLivenessResponses[keyof CheckLivenessResponses];

export type CheckReadinessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health/ready';
};

export type CheckReadinessErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CheckReadinessError = CheckReadinessErrors[keyof CheckReadinessErrors];

export type CheckReadinessResponses = {
    /**
     * No Content
     */
    204: void;
};

export type CheckReadinessResponse = CheckReadinessResponses[keyof CheckReadinessResponses];

export type GetHobbyCatalogData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/hobbies';
};

export type GetHobbyCatalogErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetHobbyCatalogError = GetHobbyCatalogErrors[keyof GetHobbyCatalogErrors];

export type GetHobbyCatalogResponses = {
    /**
     * OK
     */
    200: CatalogResponse;
};

export type GetHobbyCatalogResponse = GetHobbyCatalogResponses[keyof GetHobbyCatalogResponses];

export type GetLegalDocumentData = {
    body?: never;
    path?: never;
    query: {
        name: LegalDocumentName;
    };
    url: '/legal';
};

export type GetLegalDocumentErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetLegalDocumentError = GetLegalDocumentErrors[keyof GetLegalDocumentErrors];

export type GetLegalDocumentResponses = {
    /**
     * OK
     */
    200: LegalDocumentResponse;
};

export type GetLegalDocumentResponse = GetLegalDocumentResponses[keyof GetLegalDocumentResponses];

export type CreateTokenProductData = {
    body: CreateTokenProductRequest;
    path?: never;
    query?: never;
    url: '/seller/token-products';
};

export type CreateTokenProductErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateTokenProductError = CreateTokenProductErrors[keyof CreateTokenProductErrors];

export type CreateTokenProductResponses = {
    /**
     * OK
     */
    200: ProductResponse;
};

export type CreateTokenProductResponse = CreateTokenProductResponses[keyof CreateTokenProductResponses];

export type UpdateTokenProductData = {
    body: TokenProductDetails;
    path: {
        productId: string;
    };
    query?: never;
    url: '/seller/token-products/{productId}';
};

export type UpdateTokenProductErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateTokenProductError = UpdateTokenProductErrors[keyof UpdateTokenProductErrors];

export type UpdateTokenProductResponses = {
    /**
     * OK
     */
    200: ProductResponse;
};

export type UpdateTokenProductResponse = UpdateTokenProductResponses[keyof UpdateTokenProductResponses];

export type UnlockProductsData = {
    body: UnlockRequest;
    path?: never;
    query?: never;
    url: '/unlocks';
};

export type UnlockProductsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UnlockProductsError = UnlockProductsErrors[keyof UnlockProductsErrors];

export type UnlockProductsResponses = {
    /**
     * OK
     */
    200: OrderResponse;
};

export type UnlockProductsResponse = UnlockProductsResponses[keyof UnlockProductsResponses];

export type ListLibraryData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/library';
};

export type ListLibraryErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListLibraryError = ListLibraryErrors[keyof ListLibraryErrors];

export type ListLibraryResponses = {
    /**
     * OK
     */
    200: LibraryPageResponse;
};

export type ListLibraryResponse = ListLibraryResponses[keyof ListLibraryResponses];

export type GetProductContentsData = {
    body?: never;
    path: {
        productId: string;
    };
    query?: never;
    url: '/products/{productId}/contents';
};

export type GetProductContentsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetProductContentsError = GetProductContentsErrors[keyof GetProductContentsErrors];

export type GetProductContentsResponses = {
    /**
     * OK
     */
    200: ProductContentsResponse;
};

export type GetProductContentsResponse = GetProductContentsResponses[keyof GetProductContentsResponses];

export type GetContentUrlData = {
    body?: never;
    path: {
        contentId: string;
    };
    query?: never;
    url: '/contents/{contentId}/url';
};

export type GetContentUrlErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetContentUrlError = GetContentUrlErrors[keyof GetContentUrlErrors];

export type GetContentUrlResponses = {
    /**
     * OK
     */
    200: SignedUrlResponse;
};

export type GetContentUrlResponse = GetContentUrlResponses[keyof GetContentUrlResponses];

export type SaveLessonProgressData = {
    body: LessonProgressRequest;
    path: {
        contentId: string;
    };
    query?: never;
    url: '/contents/{contentId}/progress';
};

export type SaveLessonProgressErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SaveLessonProgressError = SaveLessonProgressErrors[keyof SaveLessonProgressErrors];

export type SaveLessonProgressResponses = {
    /**
     * No Content
     */
    204: void;
};

export type SaveLessonProgressResponse = SaveLessonProgressResponses[keyof SaveLessonProgressResponses];

export type CreateUploadUrlData = {
    body: UploadUrlRequest;
    path?: never;
    query?: never;
    url: '/media/upload-url';
};

export type CreateUploadUrlErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateUploadUrlError = CreateUploadUrlErrors[keyof CreateUploadUrlErrors];

export type CreateUploadUrlResponses = {
    /**
     * OK
     */
    200: UploadUrlResponse;
};

export type CreateUploadUrlResponse = CreateUploadUrlResponses[keyof CreateUploadUrlResponses];

export type CopyPhotoData = {
    body: MediaCopyRequest;
    path?: never;
    query?: never;
    url: '/media/copies';
};

export type CopyPhotoErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CopyPhotoError = CopyPhotoErrors[keyof CopyPhotoErrors];

export type CopyPhotoResponses = {
    /**
     * OK
     */
    200: MediaCopyResponse;
};

export type CopyPhotoResponse = CopyPhotoResponses[keyof CopyPhotoResponses];

export type ListConversationsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Text
         *
         * Filters by title.
         */
        text?: string;
    };
    url: '/conversations';
};

export type ListConversationsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListConversationsError = ListConversationsErrors[keyof ListConversationsErrors];

export type ListConversationsResponses = {
    /**
     * OK
     */
    200: ConversationPageResponse;
};

export type ListConversationsResponse = ListConversationsResponses[keyof ListConversationsResponses];

export type CreateGroupData = {
    body: CreateGroupRequest;
    path?: never;
    query?: never;
    url: '/conversations';
};

export type CreateGroupErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateGroupError = CreateGroupErrors[keyof CreateGroupErrors];

export type CreateGroupResponses = {
    /**
     * OK
     */
    200: ConversationResponse;
};

export type CreateGroupResponse = CreateGroupResponses[keyof CreateGroupResponses];

export type GetUnreadMessageCountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/conversations/unread-count';
};

export type GetUnreadMessageCountErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetUnreadMessageCountError = GetUnreadMessageCountErrors[keyof GetUnreadMessageCountErrors];

export type GetUnreadMessageCountResponses = {
    /**
     * OK
     */
    200: UnreadCountResponse;
};

export type GetUnreadMessageCountResponse = GetUnreadMessageCountResponses[keyof GetUnreadMessageCountResponses];

export type OpenDirectConversationData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}/conversation';
};

export type OpenDirectConversationErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type OpenDirectConversationError = OpenDirectConversationErrors[keyof OpenDirectConversationErrors];

export type OpenDirectConversationResponses = {
    /**
     * OK
     */
    200: ConversationResponse;
};

export type OpenDirectConversationResponse = OpenDirectConversationResponses[keyof OpenDirectConversationResponses];

export type GetConversationData = {
    body?: never;
    path: {
        conversationId: string;
    };
    query?: never;
    url: '/conversations/{conversationId}';
};

export type GetConversationErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetConversationError = GetConversationErrors[keyof GetConversationErrors];

export type GetConversationResponses = {
    /**
     * OK
     */
    200: ConversationResponse;
};

export type GetConversationResponse = GetConversationResponses[keyof GetConversationResponses];

export type RenameGroupData = {
    body: RenameGroupRequest;
    path: {
        conversationId: string;
    };
    query?: never;
    url: '/conversations/{conversationId}/name';
};

export type RenameGroupErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type RenameGroupError = RenameGroupErrors[keyof RenameGroupErrors];

export type RenameGroupResponses = {
    /**
     * OK
     */
    200: ConversationResponse;
};

export type RenameGroupResponse = RenameGroupResponses[keyof RenameGroupResponses];

export type MuteConversationData = {
    body: MuteRequest;
    path: {
        conversationId: string;
    };
    query?: never;
    url: '/conversations/{conversationId}/mute';
};

export type MuteConversationErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type MuteConversationError = MuteConversationErrors[keyof MuteConversationErrors];

export type MuteConversationResponses = {
    /**
     * OK
     */
    200: ConversationResponse;
};

export type MuteConversationResponse = MuteConversationResponses[keyof MuteConversationResponses];

export type AddGroupMembersData = {
    body: AddMembersRequest;
    path: {
        conversationId: string;
    };
    query?: never;
    url: '/conversations/{conversationId}/members';
};

export type AddGroupMembersErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type AddGroupMembersError = AddGroupMembersErrors[keyof AddGroupMembersErrors];

export type AddGroupMembersResponses = {
    /**
     * OK
     */
    200: ConversationResponse;
};

export type AddGroupMembersResponse = AddGroupMembersResponses[keyof AddGroupMembersResponses];

export type RemoveGroupMemberData = {
    body?: never;
    path: {
        conversationId: string;
        userId: string;
    };
    query?: never;
    url: '/conversations/{conversationId}/members/{userId}';
};

export type RemoveGroupMemberErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type RemoveGroupMemberError = RemoveGroupMemberErrors[keyof RemoveGroupMemberErrors];

export type RemoveGroupMemberResponses = {
    /**
     * No Content
     */
    204: void;
};

export type RemoveGroupMemberResponse = RemoveGroupMemberResponses[keyof RemoveGroupMemberResponses];

export type ListMessagesData = {
    body?: never;
    path: {
        conversationId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/conversations/{conversationId}/messages';
};

export type ListMessagesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListMessagesError = ListMessagesErrors[keyof ListMessagesErrors];

export type ListMessagesResponses = {
    /**
     * OK
     */
    200: MessagePageResponse;
};

export type ListMessagesResponse = ListMessagesResponses[keyof ListMessagesResponses];

export type DeleteMessageData = {
    body?: never;
    path: {
        messageId: string;
    };
    query?: never;
    url: '/messages/{messageId}';
};

export type DeleteMessageErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteMessageError = DeleteMessageErrors[keyof DeleteMessageErrors];

export type DeleteMessageResponses = {
    /**
     * OK
     */
    200: MessageResponse;
};

export type DeleteMessageResponse = DeleteMessageResponses[keyof DeleteMessageResponses];

export type GetMessageData = {
    body?: never;
    path: {
        messageId: string;
    };
    query?: never;
    url: '/messages/{messageId}';
};

export type GetMessageErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetMessageError = GetMessageErrors[keyof GetMessageErrors];

export type GetMessageResponses = {
    /**
     * OK
     */
    200: MessageResponse;
};

export type GetMessageResponse = GetMessageResponses[keyof GetMessageResponses];

export type CreateReportData = {
    body: CreateReportRequest;
    path?: never;
    query?: never;
    url: '/reports';
};

export type CreateReportErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateReportError = CreateReportErrors[keyof CreateReportErrors];

export type CreateReportResponses = {
    /**
     * No Content
     */
    204: void;
};

export type CreateReportResponse = CreateReportResponses[keyof CreateReportResponses];

export type ListModerationNoticesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/moderation-notices';
};

export type ListModerationNoticesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListModerationNoticesError = ListModerationNoticesErrors[keyof ListModerationNoticesErrors];

export type ListModerationNoticesResponses = {
    /**
     * OK
     */
    200: NoticePageResponse;
};

export type ListModerationNoticesResponse = ListModerationNoticesResponses[keyof ListModerationNoticesResponses];

export type CreateAppealData = {
    body: AppealRequest;
    path: {
        noticeId: string;
    };
    query?: never;
    url: '/me/moderation-notices/{noticeId}/appeal';
};

export type CreateAppealErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateAppealError = CreateAppealErrors[keyof CreateAppealErrors];

export type CreateAppealResponses = {
    /**
     * OK
     */
    200: NoticeResponse;
};

export type CreateAppealResponse = CreateAppealResponses[keyof CreateAppealResponses];

export type ListCasesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        queue: CaseQueue;
    };
    url: '/moderation/cases';
};

export type ListCasesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListCasesError = ListCasesErrors[keyof ListCasesErrors];

export type ListCasesResponses = {
    /**
     * OK
     */
    200: CasePageResponse;
};

export type ListCasesResponse = ListCasesResponses[keyof ListCasesResponses];

export type GetQueueCountsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/moderation/counts';
};

export type GetQueueCountsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetQueueCountsError = GetQueueCountsErrors[keyof GetQueueCountsErrors];

export type GetQueueCountsResponses = {
    /**
     * OK
     */
    200: QueueCountsResponse;
};

export type GetQueueCountsResponse = GetQueueCountsResponses[keyof GetQueueCountsResponses];

export type GetCaseData = {
    body?: never;
    path: {
        caseId: string;
    };
    query?: never;
    url: '/moderation/cases/{caseId}';
};

export type GetCaseErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetCaseError = GetCaseErrors[keyof GetCaseErrors];

export type GetCaseResponses = {
    /**
     * OK
     */
    200: CaseDetailsResponse;
};

export type GetCaseResponse = GetCaseResponses[keyof GetCaseResponses];

export type PerformCaseActionData = {
    body: ModerationActionRequest;
    path: {
        caseId: string;
    };
    query?: never;
    url: '/moderation/cases/{caseId}/actions';
};

export type PerformCaseActionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type PerformCaseActionError = PerformCaseActionErrors[keyof PerformCaseActionErrors];

export type PerformCaseActionResponses = {
    /**
     * No Content
     */
    204: void;
};

export type PerformCaseActionResponse = PerformCaseActionResponses[keyof PerformCaseActionResponses];

export type ListModerationLogData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Ownerid
         *
         * Restricts the log to one member's history.
         */
        ownerId?: string | null;
    };
    url: '/moderation/log';
};

export type ListModerationLogErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListModerationLogError = ListModerationLogErrors[keyof ListModerationLogErrors];

export type ListModerationLogResponses = {
    /**
     * OK
     */
    200: LogPageResponse;
};

export type ListModerationLogResponse = ListModerationLogResponses[keyof ListModerationLogResponses];

export type ListActivityData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/activity';
};

export type ListActivityErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListActivityError = ListActivityErrors[keyof ListActivityErrors];

export type ListActivityResponses = {
    /**
     * OK
     */
    200: ActivityPageResponse;
};

export type ListActivityResponse = ListActivityResponses[keyof ListActivityResponses];

export type GetUnreadActivityCountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/activity/unread-count';
};

export type GetUnreadActivityCountErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetUnreadActivityCountError = GetUnreadActivityCountErrors[keyof GetUnreadActivityCountErrors];

export type GetUnreadActivityCountResponses = {
    /**
     * OK
     */
    200: UnreadCountResponse;
};

export type GetUnreadActivityCountResponse = GetUnreadActivityCountResponses[keyof GetUnreadActivityCountResponses];

export type MarkActivityReadData = {
    body: MarkReadRequest;
    path?: never;
    query?: never;
    url: '/activity/read';
};

export type MarkActivityReadErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type MarkActivityReadError = MarkActivityReadErrors[keyof MarkActivityReadErrors];

export type MarkActivityReadResponses = {
    /**
     * OK
     */
    200: UnreadCountResponse;
};

export type MarkActivityReadResponse = MarkActivityReadResponses[keyof MarkActivityReadResponses];

export type RegisterPushDeviceData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/device/push';
};

export type RegisterPushDeviceErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type RegisterPushDeviceError = RegisterPushDeviceErrors[keyof RegisterPushDeviceErrors];

export type RegisterPushDeviceResponses = {
    /**
     * OK
     */
    200: PushRegistrationResponse;
};

export type RegisterPushDeviceResponse = RegisterPushDeviceResponses[keyof RegisterPushDeviceResponses];

export type GetCheckoutData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Shopid
         */
        shopId: string;
        /**
         * Addressid
         *
         * If it is absent or unknown, the default is used.
         */
        addressId?: string | null;
    };
    url: '/checkout';
};

export type GetCheckoutErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetCheckoutError = GetCheckoutErrors[keyof GetCheckoutErrors];

export type GetCheckoutResponses = {
    /**
     * OK
     */
    200: CheckoutResponse;
};

export type GetCheckoutResponse = GetCheckoutResponses[keyof GetCheckoutResponses];

export type ListOrdersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/orders';
};

export type ListOrdersErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListOrdersError = ListOrdersErrors[keyof ListOrdersErrors];

export type ListOrdersResponses = {
    /**
     * OK
     */
    200: OrderPageResponse;
};

export type ListOrdersResponse = ListOrdersResponses[keyof ListOrdersResponses];

export type CreateOrderData = {
    body: CreateOrderRequest;
    path?: never;
    query?: never;
    url: '/orders';
};

export type CreateOrderErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateOrderError = CreateOrderErrors[keyof CreateOrderErrors];

export type CreateOrderResponses = {
    /**
     * OK
     */
    200: OrderResponse;
};

export type CreateOrderResponse = CreateOrderResponses[keyof CreateOrderResponses];

export type ListSellerOrdersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        status?: OrderStatus | null;
    };
    url: '/seller/orders';
};

export type ListSellerOrdersErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListSellerOrdersError = ListSellerOrdersErrors[keyof ListSellerOrdersErrors];

export type ListSellerOrdersResponses = {
    /**
     * OK
     */
    200: OrderPageResponse;
};

export type ListSellerOrdersResponse = ListSellerOrdersResponses[keyof ListSellerOrdersResponses];

export type GetOrderData = {
    body?: never;
    path: {
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}';
};

export type GetOrderErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetOrderError = GetOrderErrors[keyof GetOrderErrors];

export type GetOrderResponses = {
    /**
     * OK
     */
    200: OrderResponse;
};

export type GetOrderResponse = GetOrderResponses[keyof GetOrderResponses];

export type PerformOrderActionData = {
    body: OrderActionRequest;
    path: {
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/actions';
};

export type PerformOrderActionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type PerformOrderActionError = PerformOrderActionErrors[keyof PerformOrderActionErrors];

export type PerformOrderActionResponses = {
    /**
     * OK
     */
    200: OrderResponse;
};

export type PerformOrderActionResponse = PerformOrderActionResponses[keyof PerformOrderActionResponses];

export type SetOrderTrackingData = {
    body: TrackingRequest;
    path: {
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/tracking';
};

export type SetOrderTrackingErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetOrderTrackingError = SetOrderTrackingErrors[keyof SetOrderTrackingErrors];

export type SetOrderTrackingResponses = {
    /**
     * OK
     */
    200: OrderResponse;
};

export type SetOrderTrackingResponse = SetOrderTrackingResponses[keyof SetOrderTrackingResponses];

export type WithdrawDisputeData = {
    body?: never;
    path: {
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/dispute';
};

export type WithdrawDisputeErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type WithdrawDisputeError = WithdrawDisputeErrors[keyof WithdrawDisputeErrors];

export type WithdrawDisputeResponses = {
    /**
     * OK
     */
    200: OrderResponse;
};

export type WithdrawDisputeResponse = WithdrawDisputeResponses[keyof WithdrawDisputeResponses];

export type OpenDisputeData = {
    body: DisputeRequest;
    path: {
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/dispute';
};

export type OpenDisputeErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type OpenDisputeError = OpenDisputeErrors[keyof OpenDisputeErrors];

export type OpenDisputeResponses = {
    /**
     * OK
     */
    200: OrderResponse;
};

export type OpenDisputeResponse = OpenDisputeResponses[keyof OpenDisputeResponses];

export type AnswerDisputeData = {
    body: DisputeAnswerRequest;
    path: {
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/dispute/answer';
};

export type AnswerDisputeErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type AnswerDisputeError = AnswerDisputeErrors[keyof AnswerDisputeErrors];

export type AnswerDisputeResponses = {
    /**
     * OK
     */
    200: OrderResponse;
};

export type AnswerDisputeResponse = AnswerDisputeResponses[keyof AnswerDisputeResponses];

export type ReceiveGatewayNotificationData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/payments/notify';
};

export type ReceiveGatewayNotificationErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ReceiveGatewayNotificationError = ReceiveGatewayNotificationErrors[keyof ReceiveGatewayNotificationErrors];

export type ReceiveGatewayNotificationResponses = {
    /**
     * OK
     */
    200: EmptyResponse;
};

export type ReceiveGatewayNotificationResponse = ReceiveGatewayNotificationResponses[keyof ReceiveGatewayNotificationResponses];

export type ListPayoutsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/seller/payouts';
};

export type ListPayoutsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListPayoutsError = ListPayoutsErrors[keyof ListPayoutsErrors];

export type ListPayoutsResponses = {
    /**
     * OK
     */
    200: PayoutPageResponse;
};

export type ListPayoutsResponse = ListPayoutsResponses[keyof ListPayoutsResponses];

export type GetNextPayoutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/seller/payouts/next';
};

export type GetNextPayoutErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetNextPayoutError = GetNextPayoutErrors[keyof GetNextPayoutErrors];

export type GetNextPayoutResponses = {
    /**
     * OK
     */
    200: NextPayoutResponse;
};

export type GetNextPayoutResponse = GetNextPayoutResponses[keyof GetNextPayoutResponses];

export type ListHashtagPostsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Hashtag
         */
        hashtag: string;
    };
    url: '/posts';
};

export type ListHashtagPostsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListHashtagPostsError = ListHashtagPostsErrors[keyof ListHashtagPostsErrors];

export type ListHashtagPostsResponses = {
    /**
     * OK
     */
    200: PostPageResponse;
};

export type ListHashtagPostsResponse = ListHashtagPostsResponses[keyof ListHashtagPostsResponses];

export type CreatePostData = {
    body: CreatePostRequest;
    path?: never;
    query?: never;
    url: '/posts';
};

export type CreatePostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreatePostError = CreatePostErrors[keyof CreatePostErrors];

export type CreatePostResponses = {
    /**
     * OK
     */
    200: PostResponse;
};

export type CreatePostResponse = CreatePostResponses[keyof CreatePostResponses];

export type DeletePostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}';
};

export type DeletePostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeletePostError = DeletePostErrors[keyof DeletePostErrors];

export type DeletePostResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeletePostResponse = DeletePostResponses[keyof DeletePostResponses];

export type GetPostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}';
};

export type GetPostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetPostError = GetPostErrors[keyof GetPostErrors];

export type GetPostResponses = {
    /**
     * OK
     */
    200: PostResponse;
};

export type GetPostResponse = GetPostResponses[keyof GetPostResponses];

export type UpdatePostData = {
    body: UpdatePostRequest;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}';
};

export type UpdatePostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdatePostError = UpdatePostErrors[keyof UpdatePostErrors];

export type UpdatePostResponses = {
    /**
     * OK
     */
    200: PostResponse;
};

export type UpdatePostResponse = UpdatePostResponses[keyof UpdatePostResponses];

export type UnlikePostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}/like';
};

export type UnlikePostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UnlikePostError = UnlikePostErrors[keyof UnlikePostErrors];

export type UnlikePostResponses = {
    /**
     * OK
     */
    200: LikeStateResponse;
};

export type UnlikePostResponse = UnlikePostResponses[keyof UnlikePostResponses];

export type LikePostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}/like';
};

export type LikePostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type LikePostError = LikePostErrors[keyof LikePostErrors];

export type LikePostResponses = {
    /**
     * OK
     */
    200: LikeStateResponse;
};

export type LikePostResponse = LikePostResponses[keyof LikePostResponses];

export type ListLikersData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/posts/{postId}/likes';
};

export type ListLikersErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListLikersError = ListLikersErrors[keyof ListLikersErrors];

export type ListLikersResponses = {
    /**
     * OK
     */
    200: UserPageResponse;
};

export type ListLikersResponse = ListLikersResponses[keyof ListLikersResponses];

export type UnbookmarkPostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}/bookmark';
};

export type UnbookmarkPostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UnbookmarkPostError = UnbookmarkPostErrors[keyof UnbookmarkPostErrors];

export type UnbookmarkPostResponses = {
    /**
     * OK
     */
    200: BookmarkStateResponse;
};

export type UnbookmarkPostResponse = UnbookmarkPostResponses[keyof UnbookmarkPostResponses];

export type BookmarkPostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}/bookmark';
};

export type BookmarkPostErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type BookmarkPostError = BookmarkPostErrors[keyof BookmarkPostErrors];

export type BookmarkPostResponses = {
    /**
     * OK
     */
    200: BookmarkStateResponse;
};

export type BookmarkPostResponse = BookmarkPostResponses[keyof BookmarkPostResponses];

export type ListBookmarkedPostsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/bookmarks';
};

export type ListBookmarkedPostsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListBookmarkedPostsError = ListBookmarkedPostsErrors[keyof ListBookmarkedPostsErrors];

export type ListBookmarkedPostsResponses = {
    /**
     * OK
     */
    200: PostPageResponse;
};

export type ListBookmarkedPostsResponse = ListBookmarkedPostsResponses[keyof ListBookmarkedPostsResponses];

export type ListUserPostsData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{userId}/posts';
};

export type ListUserPostsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListUserPostsError = ListUserPostsErrors[keyof ListUserPostsErrors];

export type ListUserPostsResponses = {
    /**
     * OK
     */
    200: PostPageResponse;
};

export type ListUserPostsResponse = ListUserPostsResponses[keyof ListUserPostsResponses];

export type GetDataExportData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/export';
};

export type GetDataExportErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetDataExportError = GetDataExportErrors[keyof GetDataExportErrors];

export type GetDataExportResponses = {
    /**
     * OK
     */
    200: ExportStateResponse;
};

export type GetDataExportResponse = GetDataExportResponses[keyof GetDataExportResponses];

export type RequestDataExportData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/export';
};

export type RequestDataExportErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type RequestDataExportError = RequestDataExportErrors[keyof RequestDataExportErrors];

export type RequestDataExportResponses = {
    /**
     * OK
     */
    200: ExportStateResponse;
};

export type RequestDataExportResponse = RequestDataExportResponses[keyof RequestDataExportResponses];

export type GetDataExportUrlData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/export/url';
};

export type GetDataExportUrlErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetDataExportUrlError = GetDataExportUrlErrors[keyof GetDataExportUrlErrors];

export type GetDataExportUrlResponses = {
    /**
     * OK
     */
    200: SignedUrlResponse;
};

export type GetDataExportUrlResponse = GetDataExportUrlResponses[keyof GetDataExportUrlResponses];

export type GetDeletionPreviewData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/deletion';
};

export type GetDeletionPreviewErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetDeletionPreviewError = GetDeletionPreviewErrors[keyof GetDeletionPreviewErrors];

export type GetDeletionPreviewResponses = {
    /**
     * OK
     */
    200: DeletionPreviewResponse;
};

export type GetDeletionPreviewResponse = GetDeletionPreviewResponses[keyof GetDeletionPreviewResponses];

export type DeleteAccountData = {
    body: DeleteAccountRequest;
    path?: never;
    query?: never;
    url: '/me/deletion';
};

export type DeleteAccountErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type RequestDeletionCodeData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/deletion/code';
};

export type RequestDeletionCodeErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type RequestDeletionCodeError = RequestDeletionCodeErrors[keyof RequestDeletionCodeErrors];

export type RequestDeletionCodeResponses = {
    /**
     * OK
     */
    200: ChallengeResponse;
};

export type RequestDeletionCodeResponse = RequestDeletionCodeResponses[keyof RequestDeletionCodeResponses];

export type PreviewImportData = {
    body: ImportFileRequest;
    path?: never;
    query?: never;
    url: '/seller/imports/preview';
};

export type PreviewImportErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type PreviewImportError = PreviewImportErrors[keyof PreviewImportErrors];

export type PreviewImportResponses = {
    /**
     * OK
     */
    200: ImportSummaryResponse;
};

export type PreviewImportResponse = PreviewImportResponses[keyof PreviewImportResponses];

export type ImportProductsData = {
    body: ImportRequest;
    path?: never;
    query?: never;
    url: '/seller/imports';
};

export type ImportProductsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ImportProductsError = ImportProductsErrors[keyof ImportProductsErrors];

export type ImportProductsResponses = {
    /**
     * OK
     */
    200: ImportSummaryResponse;
};

export type ImportProductsResponse = ImportProductsResponses[keyof ImportProductsResponses];

export type ListProductsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Hobbyid
         */
        hobbyId?: number | null;
        /**
         * Ownhobbies
         *
         * Restricts the list to the caller's hobbies.
         */
        ownHobbies?: boolean;
        type?: ProductType | null;
        sort?: ProductSort;
    };
    url: '/products';
};

export type ListProductsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListProductsError = ListProductsErrors[keyof ListProductsErrors];

export type ListProductsResponses = {
    /**
     * OK
     */
    200: ProductPageResponse;
};

export type ListProductsResponse = ListProductsResponses[keyof ListProductsResponses];

export type GetProductData = {
    body?: never;
    path: {
        productId: string;
    };
    query?: never;
    url: '/products/{productId}';
};

export type GetProductErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetProductError = GetProductErrors[keyof GetProductErrors];

export type GetProductResponses = {
    /**
     * OK
     */
    200: ProductResponse;
};

export type GetProductResponse = GetProductResponses[keyof GetProductResponses];

export type ListShopProductsData = {
    body?: never;
    path: {
        shopId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/shops/{shopId}/products';
};

export type ListShopProductsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListShopProductsError = ListShopProductsErrors[keyof ListShopProductsErrors];

export type ListShopProductsResponses = {
    /**
     * OK
     */
    200: ProductPageResponse;
};

export type ListShopProductsResponse = ListShopProductsResponses[keyof ListShopProductsResponses];

export type UnbookmarkProductData = {
    body?: never;
    path: {
        productId: string;
    };
    query?: never;
    url: '/products/{productId}/bookmark';
};

export type UnbookmarkProductErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UnbookmarkProductError = UnbookmarkProductErrors[keyof UnbookmarkProductErrors];

export type UnbookmarkProductResponses = {
    /**
     * OK
     */
    200: BookmarkStateResponse;
};

export type UnbookmarkProductResponse = UnbookmarkProductResponses[keyof UnbookmarkProductResponses];

export type BookmarkProductData = {
    body?: never;
    path: {
        productId: string;
    };
    query?: never;
    url: '/products/{productId}/bookmark';
};

export type BookmarkProductErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type BookmarkProductError = BookmarkProductErrors[keyof BookmarkProductErrors];

export type BookmarkProductResponses = {
    /**
     * OK
     */
    200: BookmarkStateResponse;
};

export type BookmarkProductResponse = BookmarkProductResponses[keyof BookmarkProductResponses];

export type ListBookmarkedProductsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/product-bookmarks';
};

export type ListBookmarkedProductsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListBookmarkedProductsError = ListBookmarkedProductsErrors[keyof ListBookmarkedProductsErrors];

export type ListBookmarkedProductsResponses = {
    /**
     * OK
     */
    200: ProductPageResponse;
};

export type ListBookmarkedProductsResponse = ListBookmarkedProductsResponses[keyof ListBookmarkedProductsResponses];

export type ListOwnProductsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/seller/products';
};

export type ListOwnProductsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListOwnProductsError = ListOwnProductsErrors[keyof ListOwnProductsErrors];

export type ListOwnProductsResponses = {
    /**
     * OK
     */
    200: SellerProductPageResponse;
};

export type ListOwnProductsResponse = ListOwnProductsResponses[keyof ListOwnProductsResponses];

export type CreateProductData = {
    body: CreateProductRequest;
    path?: never;
    query?: never;
    url: '/seller/products';
};

export type CreateProductErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateProductError = CreateProductErrors[keyof CreateProductErrors];

export type CreateProductResponses = {
    /**
     * OK
     */
    200: ProductResponse;
};

export type CreateProductResponse = CreateProductResponses[keyof CreateProductResponses];

export type DeleteProductData = {
    body?: never;
    path: {
        productId: string;
    };
    query?: never;
    url: '/seller/products/{productId}';
};

export type DeleteProductErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteProductError = DeleteProductErrors[keyof DeleteProductErrors];

export type DeleteProductResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteProductResponse = DeleteProductResponses[keyof DeleteProductResponses];

export type UpdateProductData = {
    body: UpdateProductRequest;
    path: {
        productId: string;
    };
    query?: never;
    url: '/seller/products/{productId}';
};

export type UpdateProductErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateProductError = UpdateProductErrors[keyof UpdateProductErrors];

export type UpdateProductResponses = {
    /**
     * OK
     */
    200: ProductResponse;
};

export type UpdateProductResponse = UpdateProductResponses[keyof UpdateProductResponses];

export type SetProductStatusData = {
    body: ProductStatusRequest;
    path: {
        productId: string;
    };
    query?: never;
    url: '/seller/products/{productId}/status';
};

export type SetProductStatusErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetProductStatusError = SetProductStatusErrors[keyof SetProductStatusErrors];

export type SetProductStatusResponses = {
    /**
     * OK
     */
    200: ProductResponse;
};

export type SetProductStatusResponse = SetProductStatusResponses[keyof SetProductStatusResponses];

export type SetProductStockData = {
    body: StockChangeRequest;
    path: {
        productId: string;
    };
    query?: never;
    url: '/seller/products/{productId}/stock';
};

export type SetProductStockErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetProductStockError = SetProductStockErrors[keyof SetProductStockErrors];

export type SetProductStockResponses = {
    /**
     * OK
     */
    200: ProductResponse;
};

export type SetProductStockResponse = SetProductStockResponses[keyof SetProductStockResponses];

export type ListLinkableProductsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/linkable-products';
};

export type ListLinkableProductsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListLinkableProductsError = ListLinkableProductsErrors[keyof ListLinkableProductsErrors];

export type ListLinkableProductsResponses = {
    /**
     * OK
     */
    200: ProductListResponse;
};

export type ListLinkableProductsResponse = ListLinkableProductsResponses[keyof ListLinkableProductsResponses];

export type ListCommunityPostsData = {
    body?: never;
    path: {
        productId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/products/{productId}/posts';
};

export type ListCommunityPostsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListCommunityPostsError = ListCommunityPostsErrors[keyof ListCommunityPostsErrors];

export type ListCommunityPostsResponses = {
    /**
     * OK
     */
    200: CommunityPostPageResponse;
};

export type ListCommunityPostsResponse = ListCommunityPostsResponses[keyof ListCommunityPostsResponses];

export type CreateProjectData = {
    body: CreateProjectRequest;
    path?: never;
    query?: never;
    url: '/projects';
};

export type CreateProjectErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateProjectError = CreateProjectErrors[keyof CreateProjectErrors];

export type CreateProjectResponses = {
    /**
     * OK
     */
    200: ProjectResponse;
};

export type CreateProjectResponse = CreateProjectResponses[keyof CreateProjectResponses];

export type ListUserProjectsData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{userId}/projects';
};

export type ListUserProjectsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListUserProjectsError = ListUserProjectsErrors[keyof ListUserProjectsErrors];

export type ListUserProjectsResponses = {
    /**
     * OK
     */
    200: ProjectPageResponse;
};

export type ListUserProjectsResponse = ListUserProjectsResponses[keyof ListUserProjectsResponses];

export type DeleteProjectData = {
    body?: never;
    path: {
        projectId: string;
    };
    query?: never;
    url: '/projects/{projectId}';
};

export type DeleteProjectErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteProjectError = DeleteProjectErrors[keyof DeleteProjectErrors];

export type DeleteProjectResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteProjectResponse = DeleteProjectResponses[keyof DeleteProjectResponses];

export type GetProjectData = {
    body?: never;
    path: {
        projectId: string;
    };
    query?: never;
    url: '/projects/{projectId}';
};

export type GetProjectErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetProjectError = GetProjectErrors[keyof GetProjectErrors];

export type GetProjectResponses = {
    /**
     * OK
     */
    200: ProjectResponse;
};

export type GetProjectResponse = GetProjectResponses[keyof GetProjectResponses];

export type UpdateProjectData = {
    body: ProjectRequest;
    path: {
        projectId: string;
    };
    query?: never;
    url: '/projects/{projectId}';
};

export type UpdateProjectErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateProjectError = UpdateProjectErrors[keyof UpdateProjectErrors];

export type UpdateProjectResponses = {
    /**
     * OK
     */
    200: ProjectResponse;
};

export type UpdateProjectResponse = UpdateProjectResponses[keyof UpdateProjectResponses];

export type ListProjectPostsData = {
    body?: never;
    path: {
        projectId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/projects/{projectId}/posts';
};

export type ListProjectPostsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListProjectPostsError = ListProjectPostsErrors[keyof ListProjectPostsErrors];

export type ListProjectPostsResponses = {
    /**
     * OK
     */
    200: PostPageResponse;
};

export type ListProjectPostsResponse = ListProjectPostsResponses[keyof ListProjectPostsResponses];

export type UnfollowProjectData = {
    body?: never;
    path: {
        projectId: string;
    };
    query?: never;
    url: '/projects/{projectId}/follow';
};

export type UnfollowProjectErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UnfollowProjectError = UnfollowProjectErrors[keyof UnfollowProjectErrors];

export type UnfollowProjectResponses = {
    /**
     * OK
     */
    200: FollowStateResponse;
};

export type UnfollowProjectResponse = UnfollowProjectResponses[keyof UnfollowProjectResponses];

export type FollowProjectData = {
    body?: never;
    path: {
        projectId: string;
    };
    query?: never;
    url: '/projects/{projectId}/follow';
};

export type FollowProjectErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type FollowProjectError = FollowProjectErrors[keyof FollowProjectErrors];

export type FollowProjectResponses = {
    /**
     * OK
     */
    200: FollowStateResponse;
};

export type FollowProjectResponse = FollowProjectResponses[keyof FollowProjectResponses];

export type ListCountriesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/countries';
};

export type ListCountriesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListCountriesError = ListCountriesErrors[keyof ListCountriesErrors];

export type ListCountriesResponses = {
    /**
     * OK
     */
    200: CountryListResponse;
};

export type ListCountriesResponse = ListCountriesResponses[keyof ListCountriesResponses];

export type ListCurrenciesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/currencies';
};

export type ListCurrenciesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListCurrenciesError = ListCurrenciesErrors[keyof ListCurrenciesErrors];

export type ListCurrenciesResponses = {
    /**
     * OK
     */
    200: CurrencyListResponse;
};

export type ListCurrenciesResponse = ListCurrenciesResponses[keyof ListCurrenciesResponses];

export type GetProfileData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}';
};

export type GetProfileErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];

export type GetProfileResponses = {
    /**
     * OK
     */
    200: ProfileResponse;
};

export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];

export type ListFollowersData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{userId}/followers';
};

export type ListFollowersErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListFollowersError = ListFollowersErrors[keyof ListFollowersErrors];

export type ListFollowersResponses = {
    /**
     * OK
     */
    200: UserPageResponse;
};

export type ListFollowersResponse = ListFollowersResponses[keyof ListFollowersResponses];

export type ListFolloweesData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{userId}/following';
};

export type ListFolloweesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListFolloweesError = ListFolloweesErrors[keyof ListFolloweesErrors];

export type ListFolloweesResponses = {
    /**
     * OK
     */
    200: UserPageResponse;
};

export type ListFolloweesResponse = ListFolloweesResponses[keyof ListFolloweesResponses];

export type UnfollowUserData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}/follow';
};

export type UnfollowUserErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UnfollowUserError = UnfollowUserErrors[keyof UnfollowUserErrors];

export type UnfollowUserResponses = {
    /**
     * OK
     */
    200: FollowStateResponse;
};

export type UnfollowUserResponse = UnfollowUserResponses[keyof UnfollowUserResponses];

export type FollowUserData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}/follow';
};

export type FollowUserErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type FollowUserError = FollowUserErrors[keyof FollowUserErrors];

export type FollowUserResponses = {
    /**
     * OK
     */
    200: FollowStateResponse;
};

export type FollowUserResponse = FollowUserResponses[keyof FollowUserResponses];

export type UnblockUserData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}/block';
};

export type UnblockUserErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UnblockUserError = UnblockUserErrors[keyof UnblockUserErrors];

export type UnblockUserResponses = {
    /**
     * No Content
     */
    204: void;
};

export type UnblockUserResponse = UnblockUserResponses[keyof UnblockUserResponses];

export type BlockUserData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}/block';
};

export type BlockUserErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type BlockUserError = BlockUserErrors[keyof BlockUserErrors];

export type BlockUserResponses = {
    /**
     * No Content
     */
    204: void;
};

export type BlockUserResponse = BlockUserResponses[keyof BlockUserResponses];

export type ListBlockedUsersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/blocks';
};

export type ListBlockedUsersErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListBlockedUsersError = ListBlockedUsersErrors[keyof ListBlockedUsersErrors];

export type ListBlockedUsersResponses = {
    /**
     * OK
     */
    200: UserPageResponse;
};

export type ListBlockedUsersResponse = ListBlockedUsersResponses[keyof ListBlockedUsersResponses];

export type CreateReviewData = {
    body: CreateReviewRequest;
    path: {
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/reviews';
};

export type CreateReviewErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateReviewError = CreateReviewErrors[keyof CreateReviewErrors];

export type CreateReviewResponses = {
    /**
     * OK
     */
    200: ReviewResponse;
};

export type CreateReviewResponse = CreateReviewResponses[keyof CreateReviewResponses];

export type ReplyToReviewData = {
    body: ReviewReplyRequest;
    path: {
        reviewId: string;
    };
    query?: never;
    url: '/reviews/{reviewId}/reply';
};

export type ReplyToReviewErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ReplyToReviewError = ReplyToReviewErrors[keyof ReplyToReviewErrors];

export type ReplyToReviewResponses = {
    /**
     * OK
     */
    200: ReviewResponse;
};

export type ReplyToReviewResponse = ReplyToReviewResponses[keyof ReplyToReviewResponses];

export type ListProductReviewsData = {
    body?: never;
    path: {
        productId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/products/{productId}/reviews';
};

export type ListProductReviewsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListProductReviewsError = ListProductReviewsErrors[keyof ListProductReviewsErrors];

export type ListProductReviewsResponses = {
    /**
     * OK
     */
    200: ReviewPageResponse;
};

export type ListProductReviewsResponse = ListProductReviewsResponses[keyof ListProductReviewsResponses];

export type ListShopReviewsData = {
    body?: never;
    path: {
        shopId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/shops/{shopId}/reviews';
};

export type ListShopReviewsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListShopReviewsError = ListShopReviewsErrors[keyof ListShopReviewsErrors];

export type ListShopReviewsResponses = {
    /**
     * OK
     */
    200: ReviewPageResponse;
};

export type ListShopReviewsResponse = ListShopReviewsResponses[keyof ListShopReviewsResponses];

export type GetShopRatingData = {
    body?: never;
    path: {
        shopId: string;
    };
    query?: never;
    url: '/shops/{shopId}/rating';
};

export type GetShopRatingErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetShopRatingError = GetShopRatingErrors[keyof GetShopRatingErrors];

export type GetShopRatingResponses = {
    /**
     * OK
     */
    200: RatingSummaryResponse;
};

export type GetShopRatingResponse = GetShopRatingResponses[keyof GetShopRatingResponses];

export type SearchUsersData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Text
         */
        text: string;
    };
    url: '/search/users';
};

export type SearchUsersErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SearchUsersError = SearchUsersErrors[keyof SearchUsersErrors];

export type SearchUsersResponses = {
    /**
     * OK
     */
    200: UserListResponse;
};

export type SearchUsersResponse = SearchUsersResponses[keyof SearchUsersResponses];

export type SearchHashtagsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Text
         */
        text: string;
    };
    url: '/search/hashtags';
};

export type SearchHashtagsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SearchHashtagsError = SearchHashtagsErrors[keyof SearchHashtagsErrors];

export type SearchHashtagsResponses = {
    /**
     * OK
     */
    200: HashtagListResponse;
};

export type SearchHashtagsResponse = SearchHashtagsResponses[keyof SearchHashtagsResponses];

export type SearchChannelsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Text
         */
        text: string;
    };
    url: '/search/channels';
};

export type SearchChannelsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SearchChannelsError = SearchChannelsErrors[keyof SearchChannelsErrors];

export type SearchChannelsResponses = {
    /**
     * OK
     */
    200: ChannelListResponse;
};

export type SearchChannelsResponse = SearchChannelsResponses[keyof SearchChannelsResponses];

export type SearchProductsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Text
         */
        text: string;
    };
    url: '/search/products';
};

export type SearchProductsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SearchProductsError = SearchProductsErrors[keyof SearchProductsErrors];

export type SearchProductsResponses = {
    /**
     * OK
     */
    200: ProductListResponse;
};

export type SearchProductsResponse = SearchProductsResponses[keyof SearchProductsResponses];

export type ListRelatedHobbiesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Text
         */
        text: string;
    };
    url: '/search/related-hobbies';
};

export type ListRelatedHobbiesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListRelatedHobbiesError = ListRelatedHobbiesErrors[keyof ListRelatedHobbiesErrors];

export type ListRelatedHobbiesResponses = {
    /**
     * OK
     */
    200: HobbyListResponse;
};

export type ListRelatedHobbiesResponse = ListRelatedHobbiesResponses[keyof ListRelatedHobbiesResponses];

export type GetShopData = {
    body?: never;
    path: {
        shopId: string;
    };
    query?: never;
    url: '/shops/{shopId}';
};

export type GetShopErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetShopError = GetShopErrors[keyof GetShopErrors];

export type GetShopResponses = {
    /**
     * OK
     */
    200: ShopResponse;
};

export type GetShopResponse = GetShopResponses[keyof GetShopResponses];

export type GetOwnShopData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/seller/shop';
};

export type GetOwnShopErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetOwnShopError = GetOwnShopErrors[keyof GetOwnShopErrors];

export type GetOwnShopResponses = {
    /**
     * OK
     */
    200: OptionalSellerShopResponse;
};

export type GetOwnShopResponse = GetOwnShopResponses[keyof GetOwnShopResponses];

export type SaveShopData = {
    body: ShopRequest;
    path?: never;
    query?: never;
    url: '/seller/shop';
};

export type SaveShopErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SaveShopError = SaveShopErrors[keyof SaveShopErrors];

export type SaveShopResponses = {
    /**
     * OK
     */
    200: SellerShopResponse;
};

export type SaveShopResponse = SaveShopResponses[keyof SaveShopResponses];

export type PauseShopData = {
    body: PauseShopRequest;
    path?: never;
    query?: never;
    url: '/seller/shop/pause';
};

export type PauseShopErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type PauseShopError = PauseShopErrors[keyof PauseShopErrors];

export type PauseShopResponses = {
    /**
     * OK
     */
    200: SellerShopResponse;
};

export type PauseShopResponse = PauseShopResponses[keyof PauseShopResponses];

export type SetPayoutAccountData = {
    body: PayoutAccountRequest;
    path?: never;
    query?: never;
    url: '/seller/payout-account';
};

export type SetPayoutAccountErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SetPayoutAccountError = SetPayoutAccountErrors[keyof SetPayoutAccountErrors];

export type SetPayoutAccountResponses = {
    /**
     * OK
     */
    200: SellerShopResponse;
};

export type SetPayoutAccountResponse = SetPayoutAccountResponses[keyof SetPayoutAccountResponses];

export type CreateShippingOptionData = {
    body: ShippingOptionRequest;
    path?: never;
    query?: never;
    url: '/seller/shipping-options';
};

export type CreateShippingOptionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateShippingOptionError = CreateShippingOptionErrors[keyof CreateShippingOptionErrors];

export type CreateShippingOptionResponses = {
    /**
     * OK
     */
    200: SellerShopResponse;
};

export type CreateShippingOptionResponse = CreateShippingOptionResponses[keyof CreateShippingOptionResponses];

export type DeleteShippingOptionData = {
    body?: never;
    path: {
        optionId: string;
    };
    query?: never;
    url: '/seller/shipping-options/{optionId}';
};

export type DeleteShippingOptionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteShippingOptionError = DeleteShippingOptionErrors[keyof DeleteShippingOptionErrors];

export type DeleteShippingOptionResponses = {
    /**
     * OK
     */
    200: SellerShopResponse;
};

export type DeleteShippingOptionResponse = DeleteShippingOptionResponses[keyof DeleteShippingOptionResponses];

export type UpdateShippingOptionData = {
    body: ShippingOptionRequest;
    path: {
        optionId: string;
    };
    query?: never;
    url: '/seller/shipping-options/{optionId}';
};

export type UpdateShippingOptionErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateShippingOptionError = UpdateShippingOptionErrors[keyof UpdateShippingOptionErrors];

export type UpdateShippingOptionResponses = {
    /**
     * OK
     */
    200: SellerShopResponse;
};

export type UpdateShippingOptionResponse = UpdateShippingOptionResponses[keyof UpdateShippingOptionResponses];

export type ListThreadsData = {
    body?: never;
    path: {
        channelId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/channels/{channelId}/threads';
};

export type ListThreadsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListThreadsError = ListThreadsErrors[keyof ListThreadsErrors];

export type ListThreadsResponses = {
    /**
     * OK
     */
    200: ThreadPageResponse;
};

export type ListThreadsResponse = ListThreadsResponses[keyof ListThreadsResponses];

export type CreateThreadData = {
    body: CreateThreadRequest;
    path: {
        channelId: string;
    };
    query?: never;
    url: '/channels/{channelId}/threads';
};

export type CreateThreadErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateThreadError = CreateThreadErrors[keyof CreateThreadErrors];

export type CreateThreadResponses = {
    /**
     * OK
     */
    200: ThreadResponse;
};

export type CreateThreadResponse = CreateThreadResponses[keyof CreateThreadResponses];

export type DeleteThreadData = {
    body?: never;
    path: {
        threadId: string;
    };
    query?: never;
    url: '/threads/{threadId}';
};

export type DeleteThreadErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type DeleteThreadError = DeleteThreadErrors[keyof DeleteThreadErrors];

export type DeleteThreadResponses = {
    /**
     * No Content
     */
    204: void;
};

export type DeleteThreadResponse = DeleteThreadResponses[keyof DeleteThreadResponses];

export type GetThreadData = {
    body?: never;
    path: {
        threadId: string;
    };
    query?: never;
    url: '/threads/{threadId}';
};

export type GetThreadErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetThreadError = GetThreadErrors[keyof GetThreadErrors];

export type GetThreadResponses = {
    /**
     * OK
     */
    200: ThreadResponse;
};

export type GetThreadResponse = GetThreadResponses[keyof GetThreadResponses];

export type UpdateThreadData = {
    body: UpdateThreadRequest;
    path: {
        threadId: string;
    };
    query?: never;
    url: '/threads/{threadId}';
};

export type UpdateThreadErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type UpdateThreadError = UpdateThreadErrors[keyof UpdateThreadErrors];

export type UpdateThreadResponses = {
    /**
     * OK
     */
    200: ThreadResponse;
};

export type UpdateThreadResponse = UpdateThreadResponses[keyof UpdateThreadResponses];

export type ModerateThreadData = {
    body: ModerateThreadRequest;
    path: {
        threadId: string;
    };
    query?: never;
    url: '/threads/{threadId}/moderation';
};

export type ModerateThreadErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ModerateThreadError = ModerateThreadErrors[keyof ModerateThreadErrors];

export type ModerateThreadResponses = {
    /**
     * OK
     */
    200: ThreadResponse;
};

export type ModerateThreadResponse = ModerateThreadResponses[keyof ModerateThreadResponses];

export type ListThreadCommentsData = {
    body?: never;
    path: {
        threadId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/threads/{threadId}/comments';
};

export type ListThreadCommentsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListThreadCommentsError = ListThreadCommentsErrors[keyof ListThreadCommentsErrors];

export type ListThreadCommentsResponses = {
    /**
     * OK
     */
    200: CommentPageResponse;
};

export type ListThreadCommentsResponse = ListThreadCommentsResponses[keyof ListThreadCommentsResponses];

export type CreateThreadCommentData = {
    body: CreateCommentRequest;
    path: {
        threadId: string;
    };
    query?: never;
    url: '/threads/{threadId}/comments';
};

export type CreateThreadCommentErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreateThreadCommentError = CreateThreadCommentErrors[keyof CreateThreadCommentErrors];

export type CreateThreadCommentResponses = {
    /**
     * OK
     */
    200: CommentResponse;
};

export type CreateThreadCommentResponse = CreateThreadCommentResponses[keyof CreateThreadCommentResponses];

export type GetWalletData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/tokens/wallet';
};

export type GetWalletErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetWalletError = GetWalletErrors[keyof GetWalletErrors];

export type GetWalletResponses = {
    /**
     * OK
     */
    200: WalletResponse;
};

export type GetWalletResponse = GetWalletResponses[keyof GetWalletResponses];

export type ListTokenEntriesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/tokens/history';
};

export type ListTokenEntriesErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListTokenEntriesError = ListTokenEntriesErrors[keyof ListTokenEntriesErrors];

export type ListTokenEntriesResponses = {
    /**
     * OK
     */
    200: TokenEntryPageResponse;
};

export type ListTokenEntriesResponse = ListTokenEntriesResponses[keyof ListTokenEntriesResponses];

export type SubmitReceiptData = {
    body: ReceiptRequest;
    path?: never;
    query?: never;
    url: '/tokens/receipts';
};

export type SubmitReceiptErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SubmitReceiptError = SubmitReceiptErrors[keyof SubmitReceiptErrors];

export type SubmitReceiptResponses = {
    /**
     * OK
     */
    200: ReceiptResponse;
};

export type SubmitReceiptResponse = SubmitReceiptResponses[keyof SubmitReceiptResponses];

export type CreatePackOrderData = {
    body: PackOrderRequest;
    path?: never;
    query?: never;
    url: '/tokens/pack-orders';
};

export type CreatePackOrderErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type CreatePackOrderError = CreatePackOrderErrors[keyof CreatePackOrderErrors];

export type CreatePackOrderResponses = {
    /**
     * OK
     */
    200: PackOrderResponse;
};

export type CreatePackOrderResponse = CreatePackOrderResponses[keyof CreatePackOrderResponses];

export type SendTokensData = {
    body: TokenTransferRequest;
    path?: never;
    query?: never;
    url: '/tokens/transfers';
};

export type SendTokensErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type SendTokensError = SendTokensErrors[keyof SendTokensErrors];

export type SendTokensResponses = {
    /**
     * No Content
     */
    204: void;
};

export type SendTokensResponse = SendTokensResponses[keyof SendTokensResponses];

export type ReceiveAppStoreNotificationData = {
    body: AppStoreNotificationRequest;
    path?: never;
    query?: never;
    url: '/tokens/app-store-notifications';
};

export type ReceiveAppStoreNotificationErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ReceiveAppStoreNotificationError = ReceiveAppStoreNotificationErrors[keyof ReceiveAppStoreNotificationErrors];

export type ReceiveAppStoreNotificationResponses = {
    /**
     * OK
     */
    200: EmptyResponse;
};

export type ReceiveAppStoreNotificationResponse = ReceiveAppStoreNotificationResponses[keyof ReceiveAppStoreNotificationResponses];

export type GetTrendingData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/trending';
};

export type GetTrendingErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type GetTrendingError = GetTrendingErrors[keyof GetTrendingErrors];

export type GetTrendingResponses = {
    /**
     * OK
     */
    200: TrendingResponse;
};

export type GetTrendingResponse = GetTrendingResponses[keyof GetTrendingResponses];

export type ListSuggestedCreatorsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/trending/creators';
};

export type ListSuggestedCreatorsErrors = {
    /**
     * Error
     */
    default: ErrorResponse;
};

export type ListSuggestedCreatorsError = ListSuggestedCreatorsErrors[keyof ListSuggestedCreatorsErrors];

export type ListSuggestedCreatorsResponses = {
    /**
     * OK
     */
    200: UserListResponse;
};

export type ListSuggestedCreatorsResponse = ListSuggestedCreatorsResponses[keyof ListSuggestedCreatorsResponses];
