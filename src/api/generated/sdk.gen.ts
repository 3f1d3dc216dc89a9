// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

import type { Client, Options as Options2, TDataShape } from './client';
import { client } from './client.gen';
import type { AddCollectionPostData, AddCollectionPostErrors, AddCollectionPostResponses, AddGroupMembersData, AddGroupMembersErrors, AddGroupMembersResponses, AnswerDisputeData, AnswerDisputeErrors, AnswerDisputeResponses, BlockUserData, BlockUserErrors, BlockUserResponses, BookmarkPostData, BookmarkPostErrors, BookmarkPostResponses, BookmarkProductData, BookmarkProductErrors, BookmarkProductResponses, ChangeEmailData, ChangeEmailErrors, ChangeEmailResponses, CheckLivenessData, CheckLivenessErrors, CheckLivenessResponses, CheckReadinessData, CheckReadinessErrors, CheckReadinessResponses, CopyPhotoData, CopyPhotoErrors, CopyPhotoResponses, CreateAddressData, CreateAddressErrors, CreateAddressResponses, CreateAppealData, CreateAppealErrors, CreateAppealResponses, CreateChannelData, CreateChannelErrors, CreateChannelResponses, CreateCollectionData, CreateCollectionErrors, CreateCollectionResponses, CreateCommentData, CreateCommentErrors, CreateCommentResponses, CreateGroupData, CreateGroupErrors, CreateGroupResponses, CreateOrderData, CreateOrderErrors, CreateOrderResponses, CreatePackOrderData, CreatePackOrderErrors, CreatePackOrderResponses, CreatePostData, CreatePostErrors, CreatePostResponses, CreateProductData, CreateProductErrors, CreateProductResponses, CreateProjectData, CreateProjectErrors, CreateProjectResponses, CreateReportData, CreateReportErrors, CreateReportResponses, CreateReviewData, CreateReviewErrors, CreateReviewResponses, CreateShippingOptionData, CreateShippingOptionErrors, CreateShippingOptionResponses, CreateThreadCommentData, CreateThreadCommentErrors, CreateThreadCommentResponses, CreateThreadData, CreateThreadErrors, CreateThreadResponses, CreateTokenProductData, CreateTokenProductErrors, CreateTokenProductResponses, CreateUploadUrlData, CreateUploadUrlErrors, CreateUploadUrlResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DeleteAddressData, DeleteAddressErrors, DeleteAddressResponses, DeleteAvatarData, DeleteAvatarErrors, DeleteAvatarResponses, DeleteCartItemData, DeleteCartItemErrors, DeleteCartItemResponses, DeleteCollectionData, DeleteCollectionErrors, DeleteCollectionResponses, DeleteCommentData, DeleteCommentErrors, DeleteCommentResponses, DeleteDeviceData, DeleteDeviceErrors, DeleteDeviceResponses, DeleteMessageData, DeleteMessageErrors, DeleteMessageResponses, DeleteOtherDevicesData, DeleteOtherDevicesErrors, DeleteOtherDevicesResponses, DeletePostData, DeletePostErrors, DeletePostResponses, DeleteProductData, DeleteProductErrors, DeleteProductResponses, DeleteProjectData, DeleteProjectErrors, DeleteProjectResponses, DeleteSessionData, DeleteSessionErrors, DeleteSessionResponses, DeleteShippingOptionData, DeleteShippingOptionErrors, DeleteShippingOptionResponses, DeleteThreadData, DeleteThreadErrors, DeleteThreadResponses, FollowProjectData, FollowProjectErrors, FollowProjectResponses, FollowUserData, FollowUserErrors, FollowUserResponses, GetAccountData, GetAccountErrors, GetAccountResponses, GetAddressRulesData, GetAddressRulesErrors, GetAddressRulesResponses, GetAnalyticsData, GetAnalyticsErrors, GetAnalyticsResponses, GetCartData, GetCartErrors, GetCartResponses, GetCaseData, GetCaseErrors, GetCaseResponses, GetChannelData, GetChannelErrors, GetChannelResponses, GetCheckoutData, GetCheckoutErrors, GetCheckoutResponses, GetCollectionData, GetCollectionErrors, GetCollectionResponses, GetCommentData, GetCommentErrors, GetCommentResponses, GetContentUrlData, GetContentUrlErrors, GetContentUrlResponses, GetConversationData, GetConversationErrors, GetConversationResponses, GetDataExportData, GetDataExportErrors, GetDataExportResponses, GetDataExportUrlData, GetDataExportUrlErrors, GetDataExportUrlResponses, GetDeletionPreviewData, GetDeletionPreviewErrors, GetDeletionPreviewResponses, GetFeedData, GetFeedErrors, GetFeedResponses, GetFollowingFeedData, GetFollowingFeedErrors, GetFollowingFeedResponses, GetHobbyCatalogData, GetHobbyCatalogErrors, GetHobbyCatalogResponses, GetLegalDocumentData, GetLegalDocumentErrors, GetLegalDocumentResponses, GetMessageData, GetMessageErrors, GetMessageResponses, GetNextPayoutData, GetNextPayoutErrors, GetNextPayoutResponses, GetOrderData, GetOrderErrors, GetOrderResponses, GetOwnShopData, GetOwnShopErrors, GetOwnShopResponses, GetPostData, GetPostErrors, GetPostResponses, GetProductContentsData, GetProductContentsErrors, GetProductContentsResponses, GetProductData, GetProductErrors, GetProductResponses, GetProfileData, GetProfileErrors, GetProfileResponses, GetProjectData, GetProjectErrors, GetProjectResponses, GetQueueCountsData, GetQueueCountsErrors, GetQueueCountsResponses, GetSalesExportUrlData, GetSalesExportUrlErrors, GetSalesExportUrlResponses, GetShopData, GetShopErrors, GetShopRatingData, GetShopRatingErrors, GetShopRatingResponses, GetShopResponses, GetThreadData, GetThreadErrors, GetThreadResponses, GetTrendingData, GetTrendingErrors, GetTrendingResponses, GetUnreadActivityCountData, GetUnreadActivityCountErrors, GetUnreadActivityCountResponses, GetUnreadMessageCountData, GetUnreadMessageCountErrors, GetUnreadMessageCountResponses, GetWalletData, GetWalletErrors, GetWalletResponses, ImportProductsData, ImportProductsErrors, ImportProductsResponses, JoinChannelData, JoinChannelErrors, JoinChannelResponses, LeaveChannelData, LeaveChannelErrors, LeaveChannelResponses, LikePostData, LikePostErrors, LikePostResponses, ListActivityData, ListActivityErrors, ListActivityResponses, ListAddressesData, ListAddressesErrors, ListAddressesResponses, ListBlockedUsersData, ListBlockedUsersErrors, ListBlockedUsersResponses, ListBookmarkedPostsData, ListBookmarkedPostsErrors, ListBookmarkedPostsResponses, ListBookmarkedProductsData, ListBookmarkedProductsErrors, ListBookmarkedProductsResponses, ListCasesData, ListCasesErrors, ListCasesResponses, ListChannelMembersData, ListChannelMembersErrors, ListChannelMembersResponses, ListCollectionPostsData, ListCollectionPostsErrors, ListCollectionPostsResponses, ListCollectionsData, ListCollectionsErrors, ListCollectionsResponses, ListCommentsData, ListCommentsErrors, ListCommentsResponses, ListCommunityPostsData, ListCommunityPostsErrors, ListCommunityPostsResponses, ListConversationsData, ListConversationsErrors, ListConversationsResponses, ListCountriesData, ListCountriesErrors, ListCountriesResponses, ListCurrenciesData, ListCurrenciesErrors, ListCurrenciesResponses, ListDevicesData, ListDevicesErrors, ListDevicesResponses, ListFolloweesData, ListFolloweesErrors, ListFolloweesResponses, ListFollowersData, ListFollowersErrors, ListFollowersResponses, ListHashtagPostsData, ListHashtagPostsErrors, ListHashtagPostsResponses, ListHobbyChannelsData, ListHobbyChannelsErrors, ListHobbyChannelsResponses, ListJoinedChannelsData, ListJoinedChannelsErrors, ListJoinedChannelsResponses, ListLibraryData, ListLibraryErrors, ListLibraryResponses, ListLikersData, ListLikersErrors, ListLikersResponses, ListLinkableProductsData, ListLinkableProductsErrors, ListLinkableProductsResponses, ListMessagesData, ListMessagesErrors, ListMessagesResponses, ListModerationLogData, ListModerationLogErrors, ListModerationLogResponses, ListModerationNoticesData, ListModerationNoticesErrors, ListModerationNoticesResponses, ListOrdersData, ListOrdersErrors, ListOrdersResponses, ListOwnProductsData, ListOwnProductsErrors, ListOwnProductsResponses, ListPayoutsData, ListPayoutsErrors, ListPayoutsResponses, ListProductReviewsData, ListProductReviewsErrors, ListProductReviewsResponses, ListProductsData, ListProductsErrors, ListProductsResponses, ListProjectPostsData, ListProjectPostsErrors, ListProjectPostsResponses, ListRelatedHobbiesData, ListRelatedHobbiesErrors, ListRelatedHobbiesResponses, ListRepliesData, ListRepliesErrors, ListRepliesResponses, ListSellerOrdersData, ListSellerOrdersErrors, ListSellerOrdersResponses, ListShopProductsData, ListShopProductsErrors, ListShopProductsResponses, ListShopReviewsData, ListShopReviewsErrors, ListShopReviewsResponses, ListSuggestedChannelsData, ListSuggestedChannelsErrors, ListSuggestedChannelsResponses, ListSuggestedCreatorsData, ListSuggestedCreatorsErrors, ListSuggestedCreatorsResponses, ListThreadCommentsData, ListThreadCommentsErrors, ListThreadCommentsResponses, ListThreadsData, ListThreadsErrors, ListThreadsResponses, ListTokenEntriesData, ListTokenEntriesErrors, ListTokenEntriesResponses, ListUserPostsData, ListUserPostsErrors, ListUserPostsResponses, ListUserProjectsData, ListUserProjectsErrors, ListUserProjectsResponses, MarkActivityReadData, MarkActivityReadErrors, MarkActivityReadResponses, MarkChannelReadData, MarkChannelReadErrors, MarkChannelReadResponses, ModerateThreadData, ModerateThreadErrors, ModerateThreadResponses, MuteConversationData, MuteConversationErrors, MuteConversationResponses, OpenDirectConversationData, OpenDirectConversationErrors, OpenDirectConversationResponses, OpenDisputeData, OpenDisputeErrors, OpenDisputeResponses, PauseShopData, PauseShopErrors, PauseShopResponses, PerformCaseActionData, PerformCaseActionErrors, PerformCaseActionResponses, PerformOrderActionData, PerformOrderActionErrors, PerformOrderActionResponses, PreviewImportData, PreviewImportErrors, PreviewImportResponses, ReceiveAppStoreNotificationData, ReceiveAppStoreNotificationErrors, ReceiveAppStoreNotificationResponses, ReceiveGatewayNotificationData, ReceiveGatewayNotificationErrors, ReceiveGatewayNotificationResponses, RecordProductViewData, RecordProductViewErrors, RecordProductViewResponses, RegisterPushDeviceData, RegisterPushDeviceErrors, RegisterPushDeviceResponses, RemoveCollectionPostData, RemoveCollectionPostErrors, RemoveCollectionPostResponses, RemoveGroupMemberData, RemoveGroupMemberErrors, RemoveGroupMemberResponses, RenameGroupData, RenameGroupErrors, RenameGroupResponses, ReplyToReviewData, ReplyToReviewErrors, ReplyToReviewResponses, RequestDataExportData, RequestDataExportErrors, RequestDataExportResponses, RequestDeletionCodeData, RequestDeletionCodeErrors, RequestDeletionCodeResponses, RequestEmailChangeCodeData, RequestEmailChangeCodeErrors, RequestEmailChangeCodeResponses, RequestSignInCodeData, RequestSignInCodeErrors, RequestSignInCodeResponses, SaveLessonProgressData, SaveLessonProgressErrors, SaveLessonProgressResponses, SaveShopData, SaveShopErrors, SaveShopResponses, SearchChannelsData, SearchChannelsErrors, SearchChannelsResponses, SearchHashtagsData, SearchHashtagsErrors, SearchHashtagsResponses, SearchProductsData, SearchProductsErrors, SearchProductsResponses, SearchUsersData, SearchUsersErrors, SearchUsersResponses, SendTokensData, SendTokensErrors, SendTokensResponses, SetAvatarData, SetAvatarErrors, SetAvatarResponses, SetCartItemData, SetCartItemErrors, SetCartItemResponses, SetCurrencyData, SetCurrencyErrors, SetCurrencyResponses, SetHobbiesData, SetHobbiesErrors, SetHobbiesResponses, SetLocaleData, SetLocaleErrors, SetLocaleResponses, SetMutedNotificationsData, SetMutedNotificationsErrors, SetMutedNotificationsResponses, SetOrderTrackingData, SetOrderTrackingErrors, SetOrderTrackingResponses, SetPayoutAccountData, SetPayoutAccountErrors, SetPayoutAccountResponses, SetProductStatusData, SetProductStatusErrors, SetProductStatusResponses, SetProductStockData, SetProductStockErrors, SetProductStockResponses, SetPublicPagesData, SetPublicPagesErrors, SetPublicPagesResponses, SubmitReceiptData, SubmitReceiptErrors, SubmitReceiptResponses, UnblockUserData, UnblockUserErrors, UnblockUserResponses, UnbookmarkPostData, UnbookmarkPostErrors, UnbookmarkPostResponses, UnbookmarkProductData, UnbookmarkProductErrors, UnbookmarkProductResponses, UnfollowProjectData, UnfollowProjectErrors, UnfollowProjectResponses, UnfollowUserData, UnfollowUserErrors, UnfollowUserResponses, UnlikePostData, UnlikePostErrors, UnlikePostResponses, UnlockProductsData, UnlockProductsErrors, UnlockProductsResponses, UpdateAddressData, UpdateAddressErrors, UpdateAddressResponses, UpdateChannelData, UpdateChannelErrors, UpdateChannelResponses, UpdateCollectionData, UpdateCollectionErrors, UpdateCollectionResponses, UpdateCommentData, UpdateCommentErrors, UpdateCommentResponses, UpdatePostData, UpdatePostErrors, UpdatePostResponses, UpdateProductData, UpdateProductErrors, UpdateProductResponses, UpdateProfileData, UpdateProfileErrors, UpdateProfileResponses, UpdateProjectData, UpdateProjectErrors, UpdateProjectResponses, UpdateShippingOptionData, UpdateShippingOptionErrors, UpdateShippingOptionResponses, UpdateThreadData, UpdateThreadErrors, UpdateThreadResponses, UpdateTokenProductData, UpdateTokenProductErrors, UpdateTokenProductResponses, VerifySignInCodeData, VerifySignInCodeErrors, VerifySignInCodeResponses, WithdrawDisputeData, WithdrawDisputeErrors, WithdrawDisputeResponses } from './types.gen';
import { zAddCollectionPostResponse, zAddGroupMembersResponse, zAnswerDisputeResponse, zBlockUserResponse, zBookmarkPostResponse, zBookmarkProductResponse, zChangeEmailResponse, zCheckLivenessResponse, zCheckReadinessResponse, zCopyPhotoResponse, zCreateAddressResponse, zCreateAppealResponse, zCreateChannelResponse, zCreateCollectionResponse, zCreateCommentResponse, zCreateGroupResponse, zCreateOrderResponse, zCreatePackOrderResponse, zCreatePostResponse, zCreateProductResponse, zCreateProjectResponse, zCreateReportResponse, zCreateReviewResponse, zCreateShippingOptionResponse, zCreateThreadCommentResponse, zCreateThreadResponse, zCreateTokenProductResponse, zCreateUploadUrlResponse, zDeleteAccountResponse, zDeleteAddressResponse, zDeleteAvatarResponse, zDeleteCartItemResponse, zDeleteCollectionResponse, zDeleteCommentResponse, zDeleteDeviceResponse, zDeleteMessageResponse, zDeleteOtherDevicesResponse, zDeletePostResponse, zDeleteProductResponse, zDeleteProjectResponse, zDeleteSessionResponse, zDeleteShippingOptionResponse, zDeleteThreadResponse, zFollowProjectResponse, zFollowUserResponse, zGetAccountResponse, zGetAddressRulesResponse, zGetAnalyticsResponse, zGetCartResponse, zGetCaseResponse, zGetChannelResponse, zGetCheckoutResponse, zGetCollectionResponse, zGetCommentResponse, zGetContentUrlResponse, zGetConversationResponse, zGetDataExportResponse, zGetDataExportUrlResponse, zGetDeletionPreviewResponse, zGetFeedResponse, zGetFollowingFeedResponse, zGetHobbyCatalogResponse, zGetLegalDocumentResponse, zGetMessageResponse, zGetNextPayoutResponse, zGetOrderResponse, zGetOwnShopResponse, zGetPostResponse, zGetProductContentsResponse, zGetProductResponse, zGetProfileResponse, zGetProjectResponse, zGetQueueCountsResponse, zGetSalesExportUrlResponse, zGetShopRatingResponse, zGetShopResponse, zGetThreadResponse, zGetTrendingResponse, zGetUnreadActivityCountResponse, zGetUnreadMessageCountResponse, zGetWalletResponse, zImportProductsResponse, zJoinChannelResponse, zLeaveChannelResponse, zLikePostResponse, zListActivityResponse, zListAddressesResponse, zListBlockedUsersResponse, zListBookmarkedPostsResponse, zListBookmarkedProductsResponse, zListCasesResponse, zListChannelMembersResponse, zListCollectionPostsResponse, zListCollectionsResponse, zListCommentsResponse, zListCommunityPostsResponse, zListConversationsResponse, zListCountriesResponse, zListCurrenciesResponse, zListDevicesResponse, zListFolloweesResponse, zListFollowersResponse, zListHashtagPostsResponse, zListHobbyChannelsResponse, zListJoinedChannelsResponse, zListLibraryResponse, zListLikersResponse, zListLinkableProductsResponse, zListMessagesResponse, zListModerationLogResponse, zListModerationNoticesResponse, zListOrdersResponse, zListOwnProductsResponse, zListPayoutsResponse, zListProductReviewsResponse, zListProductsResponse, zListProjectPostsResponse, zListRelatedHobbiesResponse, zListRepliesResponse, zListSellerOrdersResponse, zListShopProductsResponse, zListShopReviewsResponse, zListSuggestedChannelsResponse, zListSuggestedCreatorsResponse, zListThreadCommentsResponse, zListThreadsResponse, zListTokenEntriesResponse, zListUserPostsResponse, zListUserProjectsResponse, zMarkActivityReadResponse, zMarkChannelReadResponse, zModerateThreadResponse, zMuteConversationResponse, zOpenDirectConversationResponse, zOpenDisputeResponse, zPauseShopResponse, zPerformCaseActionResponse, zPerformOrderActionResponse, zPreviewImportResponse, zReceiveAppStoreNotificationResponse, zReceiveGatewayNotificationResponse, zRecordProductViewResponse, zRegisterPushDeviceResponse, zRemoveCollectionPostResponse, zRemoveGroupMemberResponse, zRenameGroupResponse, zReplyToReviewResponse, zRequestDataExportResponse, zRequestDeletionCodeResponse, zRequestEmailChangeCodeResponse, zRequestSignInCodeResponse, zSaveLessonProgressResponse, zSaveShopResponse, zSearchChannelsResponse, zSearchHashtagsResponse, zSearchProductsResponse, zSearchUsersResponse, zSendTokensResponse, zSetAvatarResponse, zSetCartItemResponse, zSetCurrencyResponse, zSetHobbiesResponse, zSetLocaleResponse, zSetMutedNotificationsResponse, zSetOrderTrackingResponse, zSetPayoutAccountResponse, zSetProductStatusResponse, zSetProductStockResponse, zSetPublicPagesResponse, zSubmitReceiptResponse, zUnblockUserResponse, zUnbookmarkPostResponse, zUnbookmarkProductResponse, zUnfollowProjectResponse, zUnfollowUserResponse, zUnlikePostResponse, zUnlockProductsResponse, zUpdateAddressResponse, zUpdateChannelResponse, zUpdateCollectionResponse, zUpdateCommentResponse, zUpdatePostResponse, zUpdateProductResponse, zUpdateProfileResponse, zUpdateProjectResponse, zUpdateShippingOptionResponse, zUpdateThreadResponse, zUpdateTokenProductResponse, zVerifySignInCodeResponse, zWithdrawDisputeResponse } from './zod.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Email a one-time code.
 */
export const requestSignInCode = <ThrowOnError extends boolean = true>(options: Options<RequestSignInCodeData, ThrowOnError>) => (options.client ?? client).post<RequestSignInCodeResponses, RequestSignInCodeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRequestSignInCodeResponse.parseAsync(data),
    url: '/auth/code',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Exchange a code for a bearer token.
 */
export const verifySignInCode = <ThrowOnError extends boolean = true>(options: Options<VerifySignInCodeData, ThrowOnError>) => (options.client ?? client).post<VerifySignInCodeResponses, VerifySignInCodeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zVerifySignInCodeResponse.parseAsync(data),
    url: '/auth/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Revoke the caller's bearer token.
 */
export const deleteSession = <ThrowOnError extends boolean = true>(options?: Options<DeleteSessionData, ThrowOnError>) => (options?.client ?? client).delete<DeleteSessionResponses, DeleteSessionErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteSessionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/session',
    ...options
});

/**
 * Revoke every bearer token of the caller but this request's.
 */
export const deleteOtherDevices = <ThrowOnError extends boolean = true>(options?: Options<DeleteOtherDevicesData, ThrowOnError>) => (options?.client ?? client).delete<DeleteOtherDevicesResponses, DeleteOtherDevicesErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteOtherDevicesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/devices',
    ...options
});

/**
 * List the devices on which the caller is signed in.
 */
export const listDevices = <ThrowOnError extends boolean = true>(options?: Options<ListDevicesData, ThrowOnError>) => (options?.client ?? client).get<ListDevicesResponses, ListDevicesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListDevicesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/devices',
    ...options
});

/**
 * Revoke the bearer token of one of the caller's devices.
 */
export const deleteDevice = <ThrowOnError extends boolean = true>(options: Options<DeleteDeviceData, ThrowOnError>) => (options.client ?? client).delete<DeleteDeviceResponses, DeleteDeviceErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteDeviceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/devices/{deviceId}',
    ...options
});

/**
 * Return the caller's account.
 */
export const getAccount = <ThrowOnError extends boolean = true>(options?: Options<GetAccountData, ThrowOnError>) => (options?.client ?? client).get<GetAccountResponses, GetAccountErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * Set the caller's name, handle and bio.
 */
export const updateProfile = <ThrowOnError extends boolean = true>(options: Options<UpdateProfileData, ThrowOnError>) => (options.client ?? client).put<UpdateProfileResponses, UpdateProfileErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateProfileResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/profile',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete the caller's avatar.
 */
export const deleteAvatar = <ThrowOnError extends boolean = true>(options?: Options<DeleteAvatarData, ThrowOnError>) => (options?.client ?? client).delete<DeleteAvatarResponses, DeleteAvatarErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDeleteAvatarResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/avatar',
    ...options
});

/**
 * Attach an upload as the caller's pending avatar.
 */
export const setAvatar = <ThrowOnError extends boolean = true>(options: Options<SetAvatarData, ThrowOnError>) => (options.client ?? client).put<SetAvatarResponses, SetAvatarErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetAvatarResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/avatar',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Replace the caller's hobbies.
 */
export const setHobbies = <ThrowOnError extends boolean = true>(options: Options<SetHobbiesData, ThrowOnError>) => (options.client ?? client).put<SetHobbiesResponses, SetHobbiesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetHobbiesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/hobbies',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Choose the currency in which the caller sees approximate prices.
 */
export const setCurrency = <ThrowOnError extends boolean = true>(options: Options<SetCurrencyData, ThrowOnError>) => (options.client ?? client).put<SetCurrencyResponses, SetCurrencyErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetCurrencyResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/currency',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Choose the language of the caller's emails and payment pages.
 */
export const setLocale = <ThrowOnError extends boolean = true>(options: Options<SetLocaleData, ThrowOnError>) => (options.client ?? client).put<SetLocaleResponses, SetLocaleErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetLocaleResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/locale',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Choose the categories that cause no notification on the caller's devices. Activity still lists them.
 */
export const setMutedNotifications = <ThrowOnError extends boolean = true>(options: Options<SetMutedNotificationsData, ThrowOnError>) => (options.client ?? client).put<SetMutedNotificationsResponses, SetMutedNotificationsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetMutedNotificationsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/muted-notifications',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Choose whether anyone with a link can see the caller's posts and projects.
 */
export const setPublicPages = <ThrowOnError extends boolean = true>(options: Options<SetPublicPagesData, ThrowOnError>) => (options.client ?? client).put<SetPublicPagesResponses, SetPublicPagesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetPublicPagesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/public-pages',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Email a one-time code to a new address.
 */
export const requestEmailChangeCode = <ThrowOnError extends boolean = true>(options: Options<RequestEmailChangeCodeData, ThrowOnError>) => (options.client ?? client).post<RequestEmailChangeCodeResponses, RequestEmailChangeCodeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRequestEmailChangeCodeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/email/code',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Replace the caller's address with the one that received the code.
 */
export const changeEmail = <ThrowOnError extends boolean = true>(options: Options<ChangeEmailData, ThrowOnError>) => (options.client ?? client).put<ChangeEmailResponses, ChangeEmailErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zChangeEmailResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/email',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Return the address fields of a country.
 */
export const getAddressRules = <ThrowOnError extends boolean = true>(options: Options<GetAddressRulesData, ThrowOnError>) => (options.client ?? client).get<GetAddressRulesResponses, GetAddressRulesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAddressRulesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/address-rules',
    ...options
});

/**
 * List the caller's addresses, the most recently saved or used first.
 */
export const listAddresses = <ThrowOnError extends boolean = true>(options?: Options<ListAddressesData, ThrowOnError>) => (options?.client ?? client).get<ListAddressesResponses, ListAddressesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAddressesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/addresses',
    ...options
});

/**
 * Save an address.
 */
export const createAddress = <ThrowOnError extends boolean = true>(options: Options<CreateAddressData, ThrowOnError>) => (options.client ?? client).post<CreateAddressResponses, CreateAddressErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateAddressResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/addresses',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete a saved address.
 */
export const deleteAddress = <ThrowOnError extends boolean = true>(options: Options<DeleteAddressData, ThrowOnError>) => (options.client ?? client).delete<DeleteAddressResponses, DeleteAddressErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteAddressResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/addresses/{addressId}',
    ...options
});

/**
 * Change a saved address. Existing orders keep theirs.
 */
export const updateAddress = <ThrowOnError extends boolean = true>(options: Options<UpdateAddressData, ThrowOnError>) => (options.client ?? client).put<UpdateAddressResponses, UpdateAddressErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateAddressResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/addresses/{addressId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Count the caller as a viewer in the analytics of the product's shop.
 */
export const recordProductView = <ThrowOnError extends boolean = true>(options: Options<RecordProductViewData, ThrowOnError>) => (options.client ?? client).put<RecordProductViewResponses, RecordProductViewErrors, ThrowOnError>({
    responseValidator: async (data) => await zRecordProductViewResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products/{productId}/view',
    ...options
});

/**
 * Return the sales of the caller's shop in a period, and the totals of the period before it.
 */
export const getAnalytics = <ThrowOnError extends boolean = true>(options: Options<GetAnalyticsData, ThrowOnError>) => (options.client ?? client).get<GetAnalyticsResponses, GetAnalyticsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAnalyticsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/analytics',
    ...options
});

/**
 * Return a signed URL of the sold and refunded items of a period, as CSV.
 */
export const getSalesExportUrl = <ThrowOnError extends boolean = true>(options: Options<GetSalesExportUrlData, ThrowOnError>) => (options.client ?? client).get<GetSalesExportUrlResponses, GetSalesExportUrlErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetSalesExportUrlResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/analytics/export',
    ...options
});

/**
 * Return the caller's cart. The socket event `cart:updated` announces each change.
 */
export const getCart = <ThrowOnError extends boolean = true>(options?: Options<GetCartData, ThrowOnError>) => (options?.client ?? client).get<GetCartResponses, GetCartErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetCartResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/cart',
    ...options
});

/**
 * Remove a product from the cart.
 */
export const deleteCartItem = <ThrowOnError extends boolean = true>(options: Options<DeleteCartItemData, ThrowOnError>) => (options.client ?? client).delete<DeleteCartItemResponses, DeleteCartItemErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDeleteCartItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/cart/items/{productId}',
    ...options
});

/**
 * Add a product to the cart, or set its quantity.
 */
export const setCartItem = <ThrowOnError extends boolean = true>(options: Options<SetCartItemData, ThrowOnError>) => (options.client ?? client).put<SetCartItemResponses, SetCartItemErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetCartItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/cart/items/{productId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List the caller's channels, by their latest thread.
 */
export const listJoinedChannels = <ThrowOnError extends boolean = true>(options?: Options<ListJoinedChannelsData, ThrowOnError>) => (options?.client ?? client).get<ListJoinedChannelsResponses, ListJoinedChannelsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListJoinedChannelsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/channels',
    ...options
});

/**
 * Return the largest channels in the caller's hobbies that the caller has not joined.
 */
export const listSuggestedChannels = <ThrowOnError extends boolean = true>(options?: Options<ListSuggestedChannelsData, ThrowOnError>) => (options?.client ?? client).get<ListSuggestedChannelsResponses, ListSuggestedChannelsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListSuggestedChannelsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/suggested',
    ...options
});

/**
 * Return the largest channels of a hobby.
 */
export const listHobbyChannels = <ThrowOnError extends boolean = true>(options: Options<ListHobbyChannelsData, ThrowOnError>) => (options.client ?? client).get<ListHobbyChannelsResponses, ListHobbyChannelsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListHobbyChannelsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels',
    ...options
});

/**
 * Create a channel that the caller owns.
 */
export const createChannel = <ThrowOnError extends boolean = true>(options: Options<CreateChannelData, ThrowOnError>) => (options.client ?? client).post<CreateChannelResponses, CreateChannelErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateChannelResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Return one channel.
 */
export const getChannel = <ThrowOnError extends boolean = true>(options: Options<GetChannelData, ThrowOnError>) => (options.client ?? client).get<GetChannelResponses, GetChannelErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetChannelResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}',
    ...options
});

/**
 * Change a channel that the caller owns.
 */
export const updateChannel = <ThrowOnError extends boolean = true>(options: Options<UpdateChannelData, ThrowOnError>) => (options.client ?? client).put<UpdateChannelResponses, UpdateChannelErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateChannelResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Leave a channel. If the caller owns it, its earliest member becomes the owner.
 */
export const leaveChannel = <ThrowOnError extends boolean = true>(options: Options<LeaveChannelData, ThrowOnError>) => (options.client ?? client).delete<LeaveChannelResponses, LeaveChannelErrors, ThrowOnError>({
    responseValidator: async (data) => await zLeaveChannelResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}/membership',
    ...options
});

/**
 * Join a channel.
 */
export const joinChannel = <ThrowOnError extends boolean = true>(options: Options<JoinChannelData, ThrowOnError>) => (options.client ?? client).put<JoinChannelResponses, JoinChannelErrors, ThrowOnError>({
    responseValidator: async (data) => await zJoinChannelResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}/membership',
    ...options
});

/**
 * Reset the caller's count of new threads.
 */
export const markChannelRead = <ThrowOnError extends boolean = true>(options: Options<MarkChannelReadData, ThrowOnError>) => (options.client ?? client).post<MarkChannelReadResponses, MarkChannelReadErrors, ThrowOnError>({
    responseValidator: async (data) => await zMarkChannelReadResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}/read',
    ...options
});

/**
 * List a channel's members, earliest first.
 */
export const listChannelMembers = <ThrowOnError extends boolean = true>(options: Options<ListChannelMembersData, ThrowOnError>) => (options.client ?? client).get<ListChannelMembersResponses, ListChannelMembersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListChannelMembersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}/members',
    ...options
});

/**
 * List a post's top-level comments, newest first.
 */
export const listComments = <ThrowOnError extends boolean = true>(options: Options<ListCommentsData, ThrowOnError>) => (options.client ?? client).get<ListCommentsResponses, ListCommentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCommentsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/comments',
    ...options
});

/**
 * Comment on a post, or reply to one of its comments.
 */
export const createComment = <ThrowOnError extends boolean = true>(options: Options<CreateCommentData, ThrowOnError>) => (options.client ?? client).post<CreateCommentResponses, CreateCommentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateCommentResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/comments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete a comment that the caller wrote, or that is on the caller's post or in the caller's channel.
 */
export const deleteComment = <ThrowOnError extends boolean = true>(options: Options<DeleteCommentData, ThrowOnError>) => (options.client ?? client).delete<DeleteCommentResponses, DeleteCommentErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteCommentResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/comments/{commentId}',
    ...options
});

/**
 * Return one comment.
 */
export const getComment = <ThrowOnError extends boolean = true>(options: Options<GetCommentData, ThrowOnError>) => (options.client ?? client).get<GetCommentResponses, GetCommentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetCommentResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/comments/{commentId}',
    ...options
});

/**
 * Change one of the caller's comments.
 */
export const updateComment = <ThrowOnError extends boolean = true>(options: Options<UpdateCommentData, ThrowOnError>) => (options.client ?? client).put<UpdateCommentResponses, UpdateCommentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateCommentResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/comments/{commentId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List the replies to a top-level comment, oldest first.
 */
export const listReplies = <ThrowOnError extends boolean = true>(options: Options<ListRepliesData, ThrowOnError>) => (options.client ?? client).get<ListRepliesResponses, ListRepliesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRepliesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/comments/{commentId}/replies',
    ...options
});

/**
 * List collections, newest first. Only moderators see empty ones.
 */
export const listCollections = <ThrowOnError extends boolean = true>(options?: Options<ListCollectionsData, ThrowOnError>) => (options?.client ?? client).get<ListCollectionsResponses, ListCollectionsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCollectionsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/collections',
    ...options
});

/**
 * Create a collection. Moderators only.
 */
export const createCollection = <ThrowOnError extends boolean = true>(options: Options<CreateCollectionData, ThrowOnError>) => (options.client ?? client).post<CreateCollectionResponses, CreateCollectionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateCollectionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/collections',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete a collection. Moderators only.
 */
export const deleteCollection = <ThrowOnError extends boolean = true>(options: Options<DeleteCollectionData, ThrowOnError>) => (options.client ?? client).delete<DeleteCollectionResponses, DeleteCollectionErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteCollectionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/collections/{collectionId}',
    ...options
});

/**
 * Return one collection.
 */
export const getCollection = <ThrowOnError extends boolean = true>(options: Options<GetCollectionData, ThrowOnError>) => (options.client ?? client).get<GetCollectionResponses, GetCollectionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetCollectionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/collections/{collectionId}',
    ...options
});

/**
 * Change a collection's title and description. Moderators only.
 */
export const updateCollection = <ThrowOnError extends boolean = true>(options: Options<UpdateCollectionData, ThrowOnError>) => (options.client ?? client).put<UpdateCollectionResponses, UpdateCollectionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateCollectionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/collections/{collectionId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List a collection's posts, most recently added first.
 */
export const listCollectionPosts = <ThrowOnError extends boolean = true>(options: Options<ListCollectionPostsData, ThrowOnError>) => (options.client ?? client).get<ListCollectionPostsResponses, ListCollectionPostsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCollectionPostsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/collections/{collectionId}/posts',
    ...options
});

/**
 * Remove a post from a collection. Moderators only.
 */
export const removeCollectionPost = <ThrowOnError extends boolean = true>(options: Options<RemoveCollectionPostData, ThrowOnError>) => (options.client ?? client).delete<RemoveCollectionPostResponses, RemoveCollectionPostErrors, ThrowOnError>({
    responseValidator: async (data) => await zRemoveCollectionPostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/collections/{collectionId}/posts/{postId}',
    ...options
});

/**
 * Add a post to a collection. Moderators only.
 */
export const addCollectionPost = <ThrowOnError extends boolean = true>(options: Options<AddCollectionPostData, ThrowOnError>) => (options.client ?? client).put<AddCollectionPostResponses, AddCollectionPostErrors, ThrowOnError>({
    responseValidator: async (data) => await zAddCollectionPostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/collections/{collectionId}/posts/{postId}',
    ...options
});

/**
 * Return a page of the ranked feed. Scores change between pages, so clients deduplicate by post ID.
 */
export const getFeed = <ThrowOnError extends boolean = true>(options?: Options<GetFeedData, ThrowOnError>) => (options?.client ?? client).get<GetFeedResponses, GetFeedErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetFeedResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/feed',
    ...options
});

/**
 * List the posts of followed authors, newest first.
 */
export const getFollowingFeed = <ThrowOnError extends boolean = true>(options?: Options<GetFollowingFeedData, ThrowOnError>) => (options?.client ?? client).get<GetFollowingFeedResponses, GetFollowingFeedErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetFollowingFeedResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/feed/following',
    ...options
});

/**
 * Answer while the process serves requests. The app uses this as its reachability check.
 */
export const checkLiveness = <ThrowOnError extends boolean = true>(options?: Options<CheckLivenessData, ThrowOnError>) => (options?.client ?? client).get<CheckLivenessResponses, CheckLivenessErrors, ThrowOnError>({
    responseValidator: async (data) => await zCheckLivenessResponse.parseAsync(data),
    url: '/health/live',
    ...options
});

/**
 * Answer 503 while the database is unreachable. Without Redis the process still serves, so that is not checked.
 */
export const checkReadiness = <ThrowOnError extends boolean = true>(options?: Options<CheckReadinessData, ThrowOnError>) => (options?.client ?? client).get<CheckReadinessResponses, CheckReadinessErrors, ThrowOnError>({
    responseValidator: async (data) => await zCheckReadinessResponse.parseAsync(data),
    url: '/health/ready',
    ...options
});

/**
 * List every category with its hobbies.
 */
export const getHobbyCatalog = <ThrowOnError extends boolean = true>(options?: Options<GetHobbyCatalogData, ThrowOnError>) => (options?.client ?? client).get<GetHobbyCatalogResponses, GetHobbyCatalogErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetHobbyCatalogResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/hobbies',
    ...options
});

/**
 * Return the terms, privacy policy or community rules in the language of the request.
 */
export const getLegalDocument = <ThrowOnError extends boolean = true>(options: Options<GetLegalDocumentData, ThrowOnError>) => (options.client ?? client).get<GetLegalDocumentResponses, GetLegalDocumentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetLegalDocumentResponse.parseAsync(data),
    url: '/legal',
    ...options
});

/**
 * Add a digital product or a course to the caller's shop.
 */
export const createTokenProduct = <ThrowOnError extends boolean = true>(options: Options<CreateTokenProductData, ThrowOnError>) => (options.client ?? client).post<CreateTokenProductResponses, CreateTokenProductErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateTokenProductResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/token-products',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Change one of the caller's digital products or courses. `contents` lists the kept and the new ones in order.
 */
export const updateTokenProduct = <ThrowOnError extends boolean = true>(options: Options<UpdateTokenProductData, ThrowOnError>) => (options.client ?? client).put<UpdateTokenProductResponses, UpdateTokenProductErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateTokenProductResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/token-products/{productId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Pay for digital products or courses with tokens, and add them to the caller's library.
 */
export const unlockProducts = <ThrowOnError extends boolean = true>(options: Options<UnlockProductsData, ThrowOnError>) => (options.client ?? client).post<UnlockProductsResponses, UnlockProductsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUnlockProductsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/unlocks',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List the products that the caller has unlocked.
 */
export const listLibrary = <ThrowOnError extends boolean = true>(options?: Options<ListLibraryData, ThrowOnError>) => (options?.client ?? client).get<ListLibraryResponses, ListLibraryErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListLibraryResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/library',
    ...options
});

/**
 * List the files or lessons of a product that is listed, unlocked or the caller's own.
 */
export const getProductContents = <ThrowOnError extends boolean = true>(options: Options<GetProductContentsData, ThrowOnError>) => (options.client ?? client).get<GetProductContentsResponses, GetProductContentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetProductContentsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products/{productId}/contents',
    ...options
});

/**
 * Return a signed URL of a file or lesson to which the caller has access, or which is a free preview.
 */
export const getContentUrl = <ThrowOnError extends boolean = true>(options: Options<GetContentUrlData, ThrowOnError>) => (options.client ?? client).get<GetContentUrlResponses, GetContentUrlErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetContentUrlResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/contents/{contentId}/url',
    ...options
});

/**
 * Store the caller's position in a lesson.
 */
export const saveLessonProgress = <ThrowOnError extends boolean = true>(options: Options<SaveLessonProgressData, ThrowOnError>) => (options.client ?? client).put<SaveLessonProgressResponses, SaveLessonProgressErrors, ThrowOnError>({
    responseValidator: async (data) => await zSaveLessonProgressResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/contents/{contentId}/progress',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Return a presigned upload URL, and the key that attaches the upload to content.
 */
export const createUploadUrl = <ThrowOnError extends boolean = true>(options: Options<CreateUploadUrlData, ThrowOnError>) => (options.client ?? client).post<CreateUploadUrlResponses, CreateUploadUrlErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateUploadUrlResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/media/upload-url',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Make a new upload from one of the caller's processed photos, since a key is attached only once.
 */
export const copyPhoto = <ThrowOnError extends boolean = true>(options: Options<CopyPhotoData, ThrowOnError>) => (options.client ?? client).post<CopyPhotoResponses, CopyPhotoErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCopyPhotoResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/media/copies',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List the caller's conversations, by their latest message.
 */
export const listConversations = <ThrowOnError extends boolean = true>(options?: Options<ListConversationsData, ThrowOnError>) => (options?.client ?? client).get<ListConversationsResponses, ListConversationsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListConversationsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations',
    ...options
});

/**
 * Create a group that the caller owns.
 */
export const createGroup = <ThrowOnError extends boolean = true>(options: Options<CreateGroupData, ThrowOnError>) => (options.client ?? client).post<CreateGroupResponses, CreateGroupErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateGroupResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Count the caller's unread messages, except in muted conversations.
 */
export const getUnreadMessageCount = <ThrowOnError extends boolean = true>(options?: Options<GetUnreadMessageCountData, ThrowOnError>) => (options?.client ?? client).get<GetUnreadMessageCountResponses, GetUnreadMessageCountErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetUnreadMessageCountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/unread-count',
    ...options
});

/**
 * Return the caller's direct conversation with a member, which is created if necessary.
 */
export const openDirectConversation = <ThrowOnError extends boolean = true>(options: Options<OpenDirectConversationData, ThrowOnError>) => (options.client ?? client).put<OpenDirectConversationResponses, OpenDirectConversationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zOpenDirectConversationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/conversation',
    ...options
});

/**
 * Return one of the caller's conversations with its members.
 */
export const getConversation = <ThrowOnError extends boolean = true>(options: Options<GetConversationData, ThrowOnError>) => (options.client ?? client).get<GetConversationResponses, GetConversationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetConversationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/{conversationId}',
    ...options
});

/**
 * Rename a group.
 */
export const renameGroup = <ThrowOnError extends boolean = true>(options: Options<RenameGroupData, ThrowOnError>) => (options.client ?? client).put<RenameGroupResponses, RenameGroupErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRenameGroupResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/{conversationId}/name',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Turn the caller's notifications and badge for a conversation off or on.
 */
export const muteConversation = <ThrowOnError extends boolean = true>(options: Options<MuteConversationData, ThrowOnError>) => (options.client ?? client).put<MuteConversationResponses, MuteConversationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zMuteConversationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/{conversationId}/mute',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Add members to a group. They see the messages from then on.
 */
export const addGroupMembers = <ThrowOnError extends boolean = true>(options: Options<AddGroupMembersData, ThrowOnError>) => (options.client ?? client).post<AddGroupMembersResponses, AddGroupMembersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAddGroupMembersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/{conversationId}/members',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Leave a group, or as its owner remove another member.
 */
export const removeGroupMember = <ThrowOnError extends boolean = true>(options: Options<RemoveGroupMemberData, ThrowOnError>) => (options.client ?? client).delete<RemoveGroupMemberResponses, RemoveGroupMemberErrors, ThrowOnError>({
    responseValidator: async (data) => await zRemoveGroupMemberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/{conversationId}/members/{userId}',
    ...options
});

/**
 * List a conversation's messages, newest first. The socket event `message:send` adds one.
 */
export const listMessages = <ThrowOnError extends boolean = true>(options: Options<ListMessagesData, ThrowOnError>) => (options.client ?? client).get<ListMessagesResponses, ListMessagesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListMessagesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/{conversationId}/messages',
    ...options
});

/**
 * Delete one of the caller's messages for everyone, and return its placeholder.
 */
export const deleteMessage = <ThrowOnError extends boolean = true>(options: Options<DeleteMessageData, ThrowOnError>) => (options.client ?? client).delete<DeleteMessageResponses, DeleteMessageErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDeleteMessageResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/messages/{messageId}',
    ...options
});

/**
 * Return one message, with newly signed image URLs.
 */
export const getMessage = <ThrowOnError extends boolean = true>(options: Options<GetMessageData, ThrowOnError>) => (options.client ?? client).get<GetMessageResponses, GetMessageErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetMessageResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/messages/{messageId}',
    ...options
});

/**
 * Report an item that the caller can see.
 */
export const createReport = <ThrowOnError extends boolean = true>(options: Options<CreateReportData, ThrowOnError>) => (options.client ?? client).post<CreateReportResponses, CreateReportErrors, ThrowOnError>({
    responseValidator: async (data) => await zCreateReportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List what moderators have done to the caller's content and account.
 */
export const listModerationNotices = <ThrowOnError extends boolean = true>(options?: Options<ListModerationNoticesData, ThrowOnError>) => (options?.client ?? client).get<ListModerationNoticesResponses, ListModerationNoticesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListModerationNoticesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/moderation-notices',
    ...options
});

/**
 * Appeal against a hidden item or a suspension, once.
 */
export const createAppeal = <ThrowOnError extends boolean = true>(options: Options<CreateAppealData, ThrowOnError>) => (options.client ?? client).put<CreateAppealResponses, CreateAppealErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateAppealResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/moderation-notices/{noticeId}/appeal',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List one queue. For moderators.
 */
export const listCases = <ThrowOnError extends boolean = true>(options: Options<ListCasesData, ThrowOnError>) => (options.client ?? client).get<ListCasesResponses, ListCasesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCasesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/cases',
    ...options
});

/**
 * Count the cases in each queue. For moderators.
 */
export const getQueueCounts = <ThrowOnError extends boolean = true>(options?: Options<GetQueueCountsData, ThrowOnError>) => (options?.client ?? client).get<GetQueueCountsResponses, GetQueueCountsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetQueueCountsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/counts',
    ...options
});

/**
 * Return a case. For moderators.
 */
export const getCase = <ThrowOnError extends boolean = true>(options: Options<GetCaseData, ThrowOnError>) => (options.client ?? client).get<GetCaseResponses, GetCaseErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetCaseResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/cases/{caseId}',
    ...options
});

/**
 * Perform one of a case's `availableActions`. For moderators.
 */
export const performCaseAction = <ThrowOnError extends boolean = true>(options: Options<PerformCaseActionData, ThrowOnError>) => (options.client ?? client).post<PerformCaseActionResponses, PerformCaseActionErrors, ThrowOnError>({
    responseValidator: async (data) => await zPerformCaseActionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/cases/{caseId}/actions',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List moderators' actions. For moderators.
 */
export const listModerationLog = <ThrowOnError extends boolean = true>(options?: Options<ListModerationLogData, ThrowOnError>) => (options?.client ?? client).get<ListModerationLogResponses, ListModerationLogErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListModerationLogResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/log',
    ...options
});

/**
 * List the caller's notifications. The socket event `activity:new` carries each new one.
 */
export const listActivity = <ThrowOnError extends boolean = true>(options?: Options<ListActivityData, ThrowOnError>) => (options?.client ?? client).get<ListActivityResponses, ListActivityErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListActivityResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/activity',
    ...options
});

/**
 * Count the caller's unread notifications.
 */
export const getUnreadActivityCount = <ThrowOnError extends boolean = true>(options?: Options<GetUnreadActivityCountData, ThrowOnError>) => (options?.client ?? client).get<GetUnreadActivityCountResponses, GetUnreadActivityCountErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetUnreadActivityCountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/activity/unread-count',
    ...options
});

/**
 * Mark the caller's notifications as read, up to a time.
 */
export const markActivityRead = <ThrowOnError extends boolean = true>(options: Options<MarkActivityReadData, ThrowOnError>) => (options.client ?? client).post<MarkActivityReadResponses, MarkActivityReadErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zMarkActivityReadResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/activity/read',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Turn on push messages for the caller's device.
 */
export const registerPushDevice = <ThrowOnError extends boolean = true>(options?: Options<RegisterPushDeviceData, ThrowOnError>) => (options?.client ?? client).put<RegisterPushDeviceResponses, RegisterPushDeviceErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRegisterPushDeviceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/device/push',
    ...options
});

/**
 * Quote one shop's part of the cart for an address.
 */
export const getCheckout = <ThrowOnError extends boolean = true>(options: Options<GetCheckoutData, ThrowOnError>) => (options.client ?? client).get<GetCheckoutResponses, GetCheckoutErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetCheckoutResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/checkout',
    ...options
});

/**
 * List the caller's purchases.
 */
export const listOrders = <ThrowOnError extends boolean = true>(options?: Options<ListOrdersData, ThrowOnError>) => (options?.client ?? client).get<ListOrdersResponses, ListOrdersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListOrdersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders',
    ...options
});

/**
 * Order one shop's part of the cart, and reserve its stock.
 */
export const createOrder = <ThrowOnError extends boolean = true>(options: Options<CreateOrderData, ThrowOnError>) => (options.client ?? client).post<CreateOrderResponses, CreateOrderErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateOrderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List the orders of the caller's shop.
 */
export const listSellerOrders = <ThrowOnError extends boolean = true>(options?: Options<ListSellerOrdersData, ThrowOnError>) => (options?.client ?? client).get<ListSellerOrdersResponses, ListSellerOrdersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListSellerOrdersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/orders',
    ...options
});

/**
 * Return an order in which the caller is the buyer or the seller.
 */
export const getOrder = <ThrowOnError extends boolean = true>(options: Options<GetOrderData, ThrowOnError>) => (options.client ?? client).get<GetOrderResponses, GetOrderErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetOrderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}',
    ...options
});

/**
 * Perform one of the order's `availableActions`.
 */
export const performOrderAction = <ThrowOnError extends boolean = true>(options: Options<PerformOrderActionData, ThrowOnError>) => (options.client ?? client).post<PerformOrderActionResponses, PerformOrderActionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPerformOrderActionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/actions',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Ship a paid order, or correct the tracking of a shipped one.
 */
export const setOrderTracking = <ThrowOnError extends boolean = true>(options: Options<SetOrderTrackingData, ThrowOnError>) => (options.client ?? client).put<SetOrderTrackingResponses, SetOrderTrackingErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetOrderTrackingResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/tracking',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Withdraw the caller's open dispute.
 */
export const withdrawDispute = <ThrowOnError extends boolean = true>(options: Options<WithdrawDisputeData, ThrowOnError>) => (options.client ?? client).delete<WithdrawDisputeResponses, WithdrawDisputeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zWithdrawDisputeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/dispute',
    ...options
});

/**
 * Report a problem with one of the caller's purchases.
 */
export const openDispute = <ThrowOnError extends boolean = true>(options: Options<OpenDisputeData, ThrowOnError>) => (options.client ?? client).put<OpenDisputeResponses, OpenDisputeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zOpenDisputeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/dispute',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set the seller's answer, which the buyer and the moderators see.
 */
export const answerDispute = <ThrowOnError extends boolean = true>(options: Options<AnswerDisputeData, ThrowOnError>) => (options.client ?? client).put<AnswerDisputeResponses, AnswerDisputeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAnswerDisputeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/dispute/answer',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Process a notification of the payment gateway once. Its signature is checked before its body is parsed.
 */
export const receiveGatewayNotification = <ThrowOnError extends boolean = true>(options?: Options<ReceiveGatewayNotificationData, ThrowOnError>) => (options?.client ?? client).post<ReceiveGatewayNotificationResponses, ReceiveGatewayNotificationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zReceiveGatewayNotificationResponse.parseAsync(data),
    url: '/payments/notify',
    ...options
});

/**
 * List the payouts of the caller's shop.
 */
export const listPayouts = <ThrowOnError extends boolean = true>(options?: Options<ListPayoutsData, ThrowOnError>) => (options?.client ?? client).get<ListPayoutsResponses, ListPayoutsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListPayoutsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/payouts',
    ...options
});

/**
 * Return what the caller's shop would be paid now.
 */
export const getNextPayout = <ThrowOnError extends boolean = true>(options?: Options<GetNextPayoutData, ThrowOnError>) => (options?.client ?? client).get<GetNextPayoutResponses, GetNextPayoutErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetNextPayoutResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/payouts/next',
    ...options
});

/**
 * List the posts with a hashtag.
 */
export const listHashtagPosts = <ThrowOnError extends boolean = true>(options: Options<ListHashtagPostsData, ThrowOnError>) => (options.client ?? client).get<ListHashtagPostsResponses, ListHashtagPostsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListHashtagPostsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts',
    ...options
});

/**
 * Create a post. With media it has status `processing` until the pipeline has finished.
 */
export const createPost = <ThrowOnError extends boolean = true>(options: Options<CreatePostData, ThrowOnError>) => (options.client ?? client).post<CreatePostResponses, CreatePostErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreatePostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete one of the caller's posts with its media.
 */
export const deletePost = <ThrowOnError extends boolean = true>(options: Options<DeletePostData, ThrowOnError>) => (options.client ?? client).delete<DeletePostResponses, DeletePostErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeletePostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}',
    ...options
});

/**
 * Return a post that the caller may see.
 */
export const getPost = <ThrowOnError extends boolean = true>(options: Options<GetPostData, ThrowOnError>) => (options.client ?? client).get<GetPostResponses, GetPostErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetPostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}',
    ...options
});

/**
 * Change the caption, hobby and alt texts of one of the caller's posts.
 */
export const updatePost = <ThrowOnError extends boolean = true>(options: Options<UpdatePostData, ThrowOnError>) => (options.client ?? client).put<UpdatePostResponses, UpdatePostErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdatePostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove the caller's like.
 */
export const unlikePost = <ThrowOnError extends boolean = true>(options: Options<UnlikePostData, ThrowOnError>) => (options.client ?? client).delete<UnlikePostResponses, UnlikePostErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUnlikePostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/like',
    ...options
});

/**
 * Like a post.
 */
export const likePost = <ThrowOnError extends boolean = true>(options: Options<LikePostData, ThrowOnError>) => (options.client ?? client).put<LikePostResponses, LikePostErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zLikePostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/like',
    ...options
});

/**
 * List the members who like a post.
 */
export const listLikers = <ThrowOnError extends boolean = true>(options: Options<ListLikersData, ThrowOnError>) => (options.client ?? client).get<ListLikersResponses, ListLikersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListLikersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/likes',
    ...options
});

/**
 * Remove a post from the caller's saved posts.
 */
export const unbookmarkPost = <ThrowOnError extends boolean = true>(options: Options<UnbookmarkPostData, ThrowOnError>) => (options.client ?? client).delete<UnbookmarkPostResponses, UnbookmarkPostErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUnbookmarkPostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/bookmark',
    ...options
});

/**
 * Save a post.
 */
export const bookmarkPost = <ThrowOnError extends boolean = true>(options: Options<BookmarkPostData, ThrowOnError>) => (options.client ?? client).put<BookmarkPostResponses, BookmarkPostErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zBookmarkPostResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/bookmark',
    ...options
});

/**
 * List the caller's saved posts.
 */
export const listBookmarkedPosts = <ThrowOnError extends boolean = true>(options?: Options<ListBookmarkedPostsData, ThrowOnError>) => (options?.client ?? client).get<ListBookmarkedPostsResponses, ListBookmarkedPostsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListBookmarkedPostsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/bookmarks',
    ...options
});

/**
 * List a member's posts.
 */
export const listUserPosts = <ThrowOnError extends boolean = true>(options: Options<ListUserPostsData, ThrowOnError>) => (options.client ?? client).get<ListUserPostsResponses, ListUserPostsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListUserPostsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/posts',
    ...options
});

/**
 * Return the caller's latest export.
 */
export const getDataExport = <ThrowOnError extends boolean = true>(options?: Options<GetDataExportData, ThrowOnError>) => (options?.client ?? client).get<GetDataExportResponses, GetDataExportErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetDataExportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/export',
    ...options
});

/**
 * Start a ZIP archive of everything that is stored about the caller.
 */
export const requestDataExport = <ThrowOnError extends boolean = true>(options?: Options<RequestDataExportData, ThrowOnError>) => (options?.client ?? client).post<RequestDataExportResponses, RequestDataExportErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRequestDataExportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/export',
    ...options
});

/**
 * Return a signed URL of the caller's ready export.
 */
export const getDataExportUrl = <ThrowOnError extends boolean = true>(options?: Options<GetDataExportUrlData, ThrowOnError>) => (options?.client ?? client).get<GetDataExportUrlResponses, GetDataExportUrlErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetDataExportUrlResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/export/url',
    ...options
});

/**
 * List what deleting the caller's account would do.
 */
export const getDeletionPreview = <ThrowOnError extends boolean = true>(options?: Options<GetDeletionPreviewData, ThrowOnError>) => (options?.client ?? client).get<GetDeletionPreviewResponses, GetDeletionPreviewErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetDeletionPreviewResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/deletion',
    ...options
});

/**
 * Delete the caller's account.
 */
export const deleteAccount = <ThrowOnError extends boolean = true>(options: Options<DeleteAccountData, ThrowOnError>) => (options.client ?? client).post<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/deletion',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Email the one-time code that deletes the caller's account.
 */
export const requestDeletionCode = <ThrowOnError extends boolean = true>(options?: Options<RequestDeletionCodeData, ThrowOnError>) => (options?.client ?? client).post<RequestDeletionCodeResponses, RequestDeletionCodeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRequestDeletionCodeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/deletion/code',
    ...options
});

/**
 * Return what importing an uploaded CSV file would do.
 */
export const previewImport = <ThrowOnError extends boolean = true>(options: Options<PreviewImportData, ThrowOnError>) => (options.client ?? client).post<PreviewImportResponses, PreviewImportErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPreviewImportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/imports/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create a draft product for each valid row that the caller's shop does not have yet.
 */
export const importProducts = <ThrowOnError extends boolean = true>(options: Options<ImportProductsData, ThrowOnError>) => (options.client ?? client).post<ImportProductsResponses, ImportProductsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zImportProductsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/imports',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List the products that can be ordered now.
 */
export const listProducts = <ThrowOnError extends boolean = true>(options?: Options<ListProductsData, ThrowOnError>) => (options?.client ?? client).get<ListProductsResponses, ListProductsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListProductsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products',
    ...options
});

/**
 * Return a listed product, or any of the caller's own.
 */
export const getProduct = <ThrowOnError extends boolean = true>(options: Options<GetProductData, ThrowOnError>) => (options.client ?? client).get<GetProductResponses, GetProductErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetProductResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products/{productId}',
    ...options
});

/**
 * List a shop's products, including those that are sold out.
 */
export const listShopProducts = <ThrowOnError extends boolean = true>(options: Options<ListShopProductsData, ThrowOnError>) => (options.client ?? client).get<ListShopProductsResponses, ListShopProductsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListShopProductsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shops/{shopId}/products',
    ...options
});

/**
 * Remove a product from the caller's saved products.
 */
export const unbookmarkProduct = <ThrowOnError extends boolean = true>(options: Options<UnbookmarkProductData, ThrowOnError>) => (options.client ?? client).delete<UnbookmarkProductResponses, UnbookmarkProductErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUnbookmarkProductResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products/{productId}/bookmark',
    ...options
});

/**
 * Save a product.
 */
export const bookmarkProduct = <ThrowOnError extends boolean = true>(options: Options<BookmarkProductData, ThrowOnError>) => (options.client ?? client).put<BookmarkProductResponses, BookmarkProductErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zBookmarkProductResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products/{productId}/bookmark',
    ...options
});

/**
 * List the caller's saved products.
 */
export const listBookmarkedProducts = <ThrowOnError extends boolean = true>(options?: Options<ListBookmarkedProductsData, ThrowOnError>) => (options?.client ?? client).get<ListBookmarkedProductsResponses, ListBookmarkedProductsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListBookmarkedProductsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/product-bookmarks',
    ...options
});

/**
 * List the caller's products of every status.
 */
export const listOwnProducts = <ThrowOnError extends boolean = true>(options?: Options<ListOwnProductsData, ThrowOnError>) => (options?.client ?? client).get<ListOwnProductsResponses, ListOwnProductsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListOwnProductsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/products',
    ...options
});

/**
 * Add a physical product to the caller's shop.
 */
export const createProduct = <ThrowOnError extends boolean = true>(options: Options<CreateProductData, ThrowOnError>) => (options.client ?? client).post<CreateProductResponses, CreateProductErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateProductResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/products',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete one of the caller's products that was never listed.
 */
export const deleteProduct = <ThrowOnError extends boolean = true>(options: Options<DeleteProductData, ThrowOnError>) => (options.client ?? client).delete<DeleteProductResponses, DeleteProductErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteProductResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/products/{productId}',
    ...options
});

/**
 * Change one of the caller's products. `media` lists the kept and the new photos in order.
 */
export const updateProduct = <ThrowOnError extends boolean = true>(options: Options<UpdateProductData, ThrowOnError>) => (options.client ?? client).put<UpdateProductResponses, UpdateProductErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateProductResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/products/{productId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Publish or archive one of the caller's products.
 */
export const setProductStatus = <ThrowOnError extends boolean = true>(options: Options<SetProductStatusData, ThrowOnError>) => (options.client ?? client).put<SetProductStatusResponses, SetProductStatusErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetProductStatusResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/products/{productId}/status',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set the stock of one of the caller's products.
 */
export const setProductStock = <ThrowOnError extends boolean = true>(options: Options<SetProductStockData, ThrowOnError>) => (options.client ?? client).put<SetProductStockResponses, SetProductStockErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetProductStockResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/products/{productId}/stock',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List the newest products that the caller sells or has bought, as suggestions for a link.
 */
export const listLinkableProducts = <ThrowOnError extends boolean = true>(options?: Options<ListLinkableProductsData, ThrowOnError>) => (options?.client ?? client).get<ListLinkableProductsResponses, ListLinkableProductsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListLinkableProductsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/linkable-products',
    ...options
});

/**
 * List the posts that link a product, except its seller's own.
 */
export const listCommunityPosts = <ThrowOnError extends boolean = true>(options: Options<ListCommunityPostsData, ThrowOnError>) => (options.client ?? client).get<ListCommunityPostsResponses, ListCommunityPostsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCommunityPostsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products/{productId}/posts',
    ...options
});

/**
 * Create a project.
 */
export const createProject = <ThrowOnError extends boolean = true>(options: Options<CreateProjectData, ThrowOnError>) => (options.client ?? client).post<CreateProjectResponses, CreateProjectErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateProjectResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/projects',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List a member's projects, newest first.
 */
export const listUserProjects = <ThrowOnError extends boolean = true>(options: Options<ListUserProjectsData, ThrowOnError>) => (options.client ?? client).get<ListUserProjectsResponses, ListUserProjectsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListUserProjectsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/projects',
    ...options
});

/**
 * Delete one of the caller's projects. Its posts stay.
 */
export const deleteProject = <ThrowOnError extends boolean = true>(options: Options<DeleteProjectData, ThrowOnError>) => (options.client ?? client).delete<DeleteProjectResponses, DeleteProjectErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteProjectResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/projects/{projectId}',
    ...options
});

/**
 * Return a project.
 */
export const getProject = <ThrowOnError extends boolean = true>(options: Options<GetProjectData, ThrowOnError>) => (options.client ?? client).get<GetProjectResponses, GetProjectErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetProjectResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/projects/{projectId}',
    ...options
});

/**
 * Change one of the caller's projects.
 */
export const updateProject = <ThrowOnError extends boolean = true>(options: Options<UpdateProjectData, ThrowOnError>) => (options.client ?? client).put<UpdateProjectResponses, UpdateProjectErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateProjectResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/projects/{projectId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List a project's posts, oldest first.
 */
export const listProjectPosts = <ThrowOnError extends boolean = true>(options: Options<ListProjectPostsData, ThrowOnError>) => (options.client ?? client).get<ListProjectPostsResponses, ListProjectPostsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListProjectPostsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/projects/{projectId}/posts',
    ...options
});

/**
 * Stop following a project.
 */
export const unfollowProject = <ThrowOnError extends boolean = true>(options: Options<UnfollowProjectData, ThrowOnError>) => (options.client ?? client).delete<UnfollowProjectResponses, UnfollowProjectErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUnfollowProjectResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/projects/{projectId}/follow',
    ...options
});

/**
 * Get notified of a project's new posts and listings.
 */
export const followProject = <ThrowOnError extends boolean = true>(options: Options<FollowProjectData, ThrowOnError>) => (options.client ?? client).put<FollowProjectResponses, FollowProjectErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFollowProjectResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/projects/{projectId}/follow',
    ...options
});

/**
 * List the countries of shops and addresses.
 */
export const listCountries = <ThrowOnError extends boolean = true>(options?: Options<ListCountriesData, ThrowOnError>) => (options?.client ?? client).get<ListCountriesResponses, ListCountriesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCountriesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/countries',
    ...options
});

/**
 * List the currencies with their exchange rates.
 */
export const listCurrencies = <ThrowOnError extends boolean = true>(options?: Options<ListCurrenciesData, ThrowOnError>) => (options?.client ?? client).get<ListCurrenciesResponses, ListCurrenciesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCurrenciesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/currencies',
    ...options
});

/**
 * Return a member's profile.
 */
export const getProfile = <ThrowOnError extends boolean = true>(options: Options<GetProfileData, ThrowOnError>) => (options.client ?? client).get<GetProfileResponses, GetProfileErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetProfileResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}',
    ...options
});

/**
 * List a member's followers.
 */
export const listFollowers = <ThrowOnError extends boolean = true>(options: Options<ListFollowersData, ThrowOnError>) => (options.client ?? client).get<ListFollowersResponses, ListFollowersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListFollowersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/followers',
    ...options
});

/**
 * List the members whom a member follows.
 */
export const listFollowees = <ThrowOnError extends boolean = true>(options: Options<ListFolloweesData, ThrowOnError>) => (options.client ?? client).get<ListFolloweesResponses, ListFolloweesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListFolloweesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/following',
    ...options
});

/**
 * Stop following a member.
 */
export const unfollowUser = <ThrowOnError extends boolean = true>(options: Options<UnfollowUserData, ThrowOnError>) => (options.client ?? client).delete<UnfollowUserResponses, UnfollowUserErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUnfollowUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/follow',
    ...options
});

/**
 * Follow a member.
 */
export const followUser = <ThrowOnError extends boolean = true>(options: Options<FollowUserData, ThrowOnError>) => (options.client ?? client).put<FollowUserResponses, FollowUserErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFollowUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/follow',
    ...options
});

/**
 * Remove the caller's block of a member.
 */
export const unblockUser = <ThrowOnError extends boolean = true>(options: Options<UnblockUserData, ThrowOnError>) => (options.client ?? client).delete<UnblockUserResponses, UnblockUserErrors, ThrowOnError>({
    responseValidator: async (data) => await zUnblockUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/block',
    ...options
});

/**
 * Block a member, which also ends the follows in both directions.
 */
export const blockUser = <ThrowOnError extends boolean = true>(options: Options<BlockUserData, ThrowOnError>) => (options.client ?? client).put<BlockUserResponses, BlockUserErrors, ThrowOnError>({
    responseValidator: async (data) => await zBlockUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/block',
    ...options
});

/**
 * List the members whom the caller has blocked.
 */
export const listBlockedUsers = <ThrowOnError extends boolean = true>(options?: Options<ListBlockedUsersData, ThrowOnError>) => (options?.client ?? client).get<ListBlockedUsersResponses, ListBlockedUsersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListBlockedUsersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/blocks',
    ...options
});

/**
 * Review an item of a delivered order, once.
 */
export const createReview = <ThrowOnError extends boolean = true>(options: Options<CreateReviewData, ThrowOnError>) => (options.client ?? client).post<CreateReviewResponses, CreateReviewErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateReviewResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/reviews',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set the seller's reply to a review of the caller's shop.
 */
export const replyToReview = <ThrowOnError extends boolean = true>(options: Options<ReplyToReviewData, ThrowOnError>) => (options.client ?? client).put<ReplyToReviewResponses, ReplyToReviewErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zReplyToReviewResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reviews/{reviewId}/reply',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List a product's reviews, newest first.
 */
export const listProductReviews = <ThrowOnError extends boolean = true>(options: Options<ListProductReviewsData, ThrowOnError>) => (options.client ?? client).get<ListProductReviewsResponses, ListProductReviewsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListProductReviewsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products/{productId}/reviews',
    ...options
});

/**
 * List the reviews of all of a shop's products, newest first.
 */
export const listShopReviews = <ThrowOnError extends boolean = true>(options: Options<ListShopReviewsData, ThrowOnError>) => (options.client ?? client).get<ListShopReviewsResponses, ListShopReviewsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListShopReviewsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shops/{shopId}/reviews',
    ...options
});

/**
 * Count the ratings of all of a shop's products.
 */
export const getShopRating = <ThrowOnError extends boolean = true>(options: Options<GetShopRatingData, ThrowOnError>) => (options.client ?? client).get<GetShopRatingResponses, GetShopRatingErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetShopRatingResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shops/{shopId}/rating',
    ...options
});

/**
 * Return the best matches by name or handle.
 */
export const searchUsers = <ThrowOnError extends boolean = true>(options: Options<SearchUsersData, ThrowOnError>) => (options.client ?? client).get<SearchUsersResponses, SearchUsersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSearchUsersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/search/users',
    ...options
});

/**
 * Return the best matching hashtags.
 */
export const searchHashtags = <ThrowOnError extends boolean = true>(options: Options<SearchHashtagsData, ThrowOnError>) => (options.client ?? client).get<SearchHashtagsResponses, SearchHashtagsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSearchHashtagsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/search/hashtags',
    ...options
});

/**
 * Return the best matching channels.
 */
export const searchChannels = <ThrowOnError extends boolean = true>(options: Options<SearchChannelsData, ThrowOnError>) => (options.client ?? client).get<SearchChannelsResponses, SearchChannelsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSearchChannelsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/search/channels',
    ...options
});

/**
 * Return the products for sale with the best matching titles, then those whose description has the words.
 */
export const searchProducts = <ThrowOnError extends boolean = true>(options: Options<SearchProductsData, ThrowOnError>) => (options.client ?? client).get<SearchProductsResponses, SearchProductsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSearchProductsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/search/products',
    ...options
});

/**
 * Return hobbies with a similar name, followed by the caller's own.
 */
export const listRelatedHobbies = <ThrowOnError extends boolean = true>(options: Options<ListRelatedHobbiesData, ThrowOnError>) => (options.client ?? client).get<ListRelatedHobbiesResponses, ListRelatedHobbiesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRelatedHobbiesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/search/related-hobbies',
    ...options
});

/**
 * Return a shop's public details.
 */
export const getShop = <ThrowOnError extends boolean = true>(options: Options<GetShopData, ThrowOnError>) => (options.client ?? client).get<GetShopResponses, GetShopErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetShopResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shops/{shopId}',
    ...options
});

/**
 * Return the caller's shop, if there is one.
 */
export const getOwnShop = <ThrowOnError extends boolean = true>(options?: Options<GetOwnShopData, ThrowOnError>) => (options?.client ?? client).get<GetOwnShopResponses, GetOwnShopErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetOwnShopResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/shop',
    ...options
});

/**
 * Create or change the caller's shop. A new currency turns its listed products into drafts.
 */
export const saveShop = <ThrowOnError extends boolean = true>(options: Options<SaveShopData, ThrowOnError>) => (options.client ?? client).put<SaveShopResponses, SaveShopErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSaveShopResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/shop',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Stop or resume taking orders.
 */
export const pauseShop = <ThrowOnError extends boolean = true>(options: Options<PauseShopData, ThrowOnError>) => (options.client ?? client).put<PauseShopResponses, PauseShopErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPauseShopResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/shop/pause',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Submit a bank account to the payment gateway for verification.
 */
export const setPayoutAccount = <ThrowOnError extends boolean = true>(options: Options<SetPayoutAccountData, ThrowOnError>) => (options.client ?? client).put<SetPayoutAccountResponses, SetPayoutAccountErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetPayoutAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/payout-account',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Add a shipping option.
 */
export const createShippingOption = <ThrowOnError extends boolean = true>(options: Options<CreateShippingOptionData, ThrowOnError>) => (options.client ?? client).post<CreateShippingOptionResponses, CreateShippingOptionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateShippingOptionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/shipping-options',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete a shipping option.
 */
export const deleteShippingOption = <ThrowOnError extends boolean = true>(options: Options<DeleteShippingOptionData, ThrowOnError>) => (options.client ?? client).delete<DeleteShippingOptionResponses, DeleteShippingOptionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDeleteShippingOptionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/shipping-options/{optionId}',
    ...options
});

/**
 * Change a shipping option.
 */
export const updateShippingOption = <ThrowOnError extends boolean = true>(options: Options<UpdateShippingOptionData, ThrowOnError>) => (options.client ?? client).put<UpdateShippingOptionResponses, UpdateShippingOptionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateShippingOptionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/seller/shipping-options/{optionId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List a channel's threads by their latest reply. The first page starts with the pinned ones, beyond `limit`.
 */
export const listThreads = <ThrowOnError extends boolean = true>(options: Options<ListThreadsData, ThrowOnError>) => (options.client ?? client).get<ListThreadsResponses, ListThreadsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListThreadsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}/threads',
    ...options
});

/**
 * Start a thread in a joined channel. With photos it has status `processing` until the pipeline has finished.
 */
export const createThread = <ThrowOnError extends boolean = true>(options: Options<CreateThreadData, ThrowOnError>) => (options.client ?? client).post<CreateThreadResponses, CreateThreadErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateThreadResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}/threads',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete a thread that the caller wrote, or that is in a channel that the caller moderates.
 */
export const deleteThread = <ThrowOnError extends boolean = true>(options: Options<DeleteThreadData, ThrowOnError>) => (options.client ?? client).delete<DeleteThreadResponses, DeleteThreadErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteThreadResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/threads/{threadId}',
    ...options
});

/**
 * Return one thread.
 */
export const getThread = <ThrowOnError extends boolean = true>(options: Options<GetThreadData, ThrowOnError>) => (options.client ?? client).get<GetThreadResponses, GetThreadErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetThreadResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/threads/{threadId}',
    ...options
});

/**
 * Change the title and body of one of the caller's threads.
 */
export const updateThread = <ThrowOnError extends boolean = true>(options: Options<UpdateThreadData, ThrowOnError>) => (options.client ?? client).put<UpdateThreadResponses, UpdateThreadErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateThreadResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/threads/{threadId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Pin or lock a thread in a channel that the caller moderates.
 */
export const moderateThread = <ThrowOnError extends boolean = true>(options: Options<ModerateThreadData, ThrowOnError>) => (options.client ?? client).patch<ModerateThreadResponses, ModerateThreadErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zModerateThreadResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/threads/{threadId}/moderation',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List a thread's top-level comments, oldest first.
 */
export const listThreadComments = <ThrowOnError extends boolean = true>(options: Options<ListThreadCommentsData, ThrowOnError>) => (options.client ?? client).get<ListThreadCommentsResponses, ListThreadCommentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListThreadCommentsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/threads/{threadId}/comments',
    ...options
});

/**
 * Reply to a thread, or to one of its comments.
 */
export const createThreadComment = <ThrowOnError extends boolean = true>(options: Options<CreateThreadCommentData, ThrowOnError>) => (options.client ?? client).post<CreateThreadCommentResponses, CreateThreadCommentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateThreadCommentResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/threads/{threadId}/comments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Return the caller's balance, and the packs that the stores sell.
 */
export const getWallet = <ThrowOnError extends boolean = true>(options?: Options<GetWalletData, ThrowOnError>) => (options?.client ?? client).get<GetWalletResponses, GetWalletErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetWalletResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tokens/wallet',
    ...options
});

/**
 * List the caller's ledger entries.
 */
export const listTokenEntries = <ThrowOnError extends boolean = true>(options?: Options<ListTokenEntriesData, ThrowOnError>) => (options?.client ?? client).get<ListTokenEntriesResponses, ListTokenEntriesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListTokenEntriesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tokens/history',
    ...options
});

/**
 * Verify a purchase with its store, and credit it once. A repeated receipt returns the same result.
 */
export const submitReceipt = <ThrowOnError extends boolean = true>(options: Options<SubmitReceiptData, ThrowOnError>) => (options.client ?? client).post<SubmitReceiptResponses, SubmitReceiptErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSubmitReceiptResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tokens/receipts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Order a token pack, which is credited once it has been paid on the payment page.
 */
export const createPackOrder = <ThrowOnError extends boolean = true>(options: Options<CreatePackOrderData, ThrowOnError>) => (options.client ?? client).post<CreatePackOrderResponses, CreatePackOrderErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreatePackOrderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tokens/pack-orders',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Send tokens to another member, who earns the creator's share of them.
 */
export const sendTokens = <ThrowOnError extends boolean = true>(options: Options<SendTokensData, ThrowOnError>) => (options.client ?? client).post<SendTokensResponses, SendTokensErrors, ThrowOnError>({
    responseValidator: async (data) => await zSendTokensResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tokens/transfers',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Process an App Store Server Notification of version 2 once.
 */
export const receiveAppStoreNotification = <ThrowOnError extends boolean = true>(options: Options<ReceiveAppStoreNotificationData, ThrowOnError>) => (options.client ?? client).post<ReceiveAppStoreNotificationResponses, ReceiveAppStoreNotificationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zReceiveAppStoreNotificationResponse.parseAsync(data),
    url: '/tokens/app-store-notifications',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Return the trending hobbies and hashtags.
 */
export const getTrending = <ThrowOnError extends boolean = true>(options?: Options<GetTrendingData, ThrowOnError>) => (options?.client ?? client).get<GetTrendingResponses, GetTrendingErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetTrendingResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/trending',
    ...options
});

/**
 * List authors in the caller's hobbies whom the caller does not follow.
 */
export const listSuggestedCreators = <ThrowOnError extends boolean = true>(options?: Options<ListSuggestedCreatorsData, ThrowOnError>) => (options?.client ?? client).get<ListSuggestedCreatorsResponses, ListSuggestedCreatorsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListSuggestedCreatorsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/trending/creators',
    ...options
});
