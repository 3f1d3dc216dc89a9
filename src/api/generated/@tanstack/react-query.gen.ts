// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

import { type InfiniteData, infiniteQueryOptions, queryOptions, type UseMutationOptions } from '@tanstack/react-query';
import type { AxiosError } from 'axios';

import { client } from '../client.gen';
import { addCollectionPost, addGroupMembers, answerDispute, blockUser, bookmarkPost, bookmarkProduct, changeEmail, checkLiveness, checkReadiness, copyPhoto, createAddress, createAppeal, createChannel, createCollection, createComment, createGroup, createOrder, createPackOrder, createPost, createProduct, createProject, createReport, createReview, createShippingOption, createThread, createThreadComment, createTokenProduct, createUploadUrl, deleteAccount, deleteAddress, deleteAvatar, deleteCartItem, deleteCollection, deleteComment, deleteDevice, deleteMessage, deleteOtherDevices, deletePost, deleteProduct, deleteProject, deleteSession, deleteShippingOption, deleteThread, followProject, followUser, getAccount, getAddressRules, getAnalytics, getCart, getCase, getChannel, getCheckout, getCollection, getComment, getContentUrl, getConversation, getDataExport, getDataExportUrl, getDeletionPreview, getFeed, getFollowingFeed, getHobbyCatalog, getLegalDocument, getMessage, getNextPayout, getOrder, getOwnShop, getPost, getProduct, getProductContents, getProfile, getProject, getQueueCounts, getSalesExportUrl, getShop, getShopRating, getThread, getTrending, getUnreadActivityCount, getUnreadMessageCount, getWallet, importProducts, joinChannel, leaveChannel, likePost, listActivity, listAddresses, listBlockedUsers, listBookmarkedPosts, listBookmarkedProducts, listCases, listChannelMembers, listCollectionPosts, listCollections, listComments, listCommunityPosts, listConversations, listCountries, listCurrencies, listDevices, listFollowees, listFollowers, listHashtagPosts, listHobbyChannels, listJoinedChannels, listLibrary, listLikers, listLinkableProducts, listMessages, listModerationLog, listModerationNotices, listOrders, listOwnProducts, listPayouts, listProductReviews, listProducts, listProjectPosts, listRelatedHobbies, listReplies, listSellerOrders, listShopProducts, listShopReviews, listSuggestedChannels, listSuggestedCreators, listThreadComments, listThreads, listTokenEntries, listUserPosts, listUserProjects, markActivityRead, markChannelRead, moderateThread, muteConversation, openDirectConversation, openDispute, type Options, pauseShop, performCaseAction, performOrderAction, previewImport, receiveAppStoreNotification, receiveGatewayNotification, recordProductView, registerPushDevice, removeCollectionPost, removeGroupMember, renameGroup, replyToReview, requestDataExport, requestDeletionCode, requestEmailChangeCode, requestSignInCode, saveLessonProgress, saveShop, searchChannels, searchHashtags, searchProducts, searchUsers, sendTokens, setAvatar, setCartItem, setCurrency, setHobbies, setLocale, setMutedNotifications, setOrderTracking, setPayoutAccount, setProductStatus, setProductStock, setPublicPages, submitReceipt, unblockUser, unbookmarkPost, unbookmarkProduct, unfollowProject, unfollowUser, unlikePost, unlockProducts, updateAddress, updateChannel, updateCollection, updateComment, updatePost, updateProduct, updateProfile, updateProject, updateShippingOption, updateThread, updateTokenProduct, verifySignInCode, withdrawDispute } from '../sdk.gen';
import type { AddCollectionPostData, AddCollectionPostError, AddCollectionPostResponse, AddGroupMembersData, AddGroupMembersError, AddGroupMembersResponse, AnswerDisputeData, AnswerDisputeError, AnswerDisputeResponse, BlockUserData, BlockUserError, BlockUserResponse, BookmarkPostData, BookmarkPostError, BookmarkPostResponse, BookmarkProductData, BookmarkProductError, BookmarkProductResponse, ChangeEmailData, ChangeEmailError, ChangeEmailResponse, CheckLivenessData, CheckLivenessError, CheckLivenessResponse, CheckReadinessData, CheckReadinessError, CheckReadinessResponse, CopyPhotoData, CopyPhotoError, CopyPhotoResponse, CreateAddressData, CreateAddressError, CreateAddressResponse, CreateAppealData, CreateAppealError, CreateAppealResponse, CreateChannelData, CreateChannelError, CreateChannelResponse, CreateCollectionData, CreateCollectionError, CreateCollectionResponse, CreateCommentData, CreateCommentError, CreateCommentResponse, CreateGroupData, CreateGroupError, CreateGroupResponse, CreateOrderData, CreateOrderError, CreateOrderResponse, CreatePackOrderData, CreatePackOrderError, CreatePackOrderResponse, CreatePostData, CreatePostError, CreatePostResponse, CreateProductData, CreateProductError, CreateProductResponse, CreateProjectData, CreateProjectError, CreateProjectResponse, CreateReportData, CreateReportError, CreateReportResponse, CreateReviewData, CreateReviewError, CreateReviewResponse, CreateShippingOptionData, CreateShippingOptionError, CreateShippingOptionResponse, CreateThreadCommentData, CreateThreadCommentError, CreateThreadCommentResponse, CreateThreadData, CreateThreadError, CreateThreadResponse, CreateTokenProductData, CreateTokenProductError, CreateTokenProductResponse, CreateUploadUrlData, CreateUploadUrlError, CreateUploadUrlResponse, DeleteAccountData, DeleteAccountError, DeleteAccountResponse, DeleteAddressData, DeleteAddressError, DeleteAddressResponse, DeleteAvatarData, DeleteAvatarError, DeleteAvatarResponse, DeleteCartItemData, DeleteCartItemError, DeleteCartItemResponse, DeleteCollectionData, DeleteCollectionError, DeleteCollectionResponse, DeleteCommentData, DeleteCommentError, DeleteCommentResponse, DeleteDeviceData, DeleteDeviceError, DeleteDeviceResponse, DeleteMessageData, DeleteMessageError, DeleteMessageResponse, DeleteOtherDevicesData, DeleteOtherDevicesError, DeleteOtherDevicesResponse, DeletePostData, DeletePostError, DeletePostResponse, DeleteProductData, DeleteProductError, DeleteProductResponse, DeleteProjectData, DeleteProjectError, DeleteProjectResponse, DeleteSessionData, DeleteSessionError, DeleteSessionResponse, DeleteShippingOptionData, DeleteShippingOptionError, DeleteShippingOptionResponse, DeleteThreadData, DeleteThreadError, DeleteThreadResponse, FollowProjectData, FollowProjectError, FollowProjectResponse, FollowUserData, FollowUserError, FollowUserResponse, GetAccountData, GetAccountError, GetAccountResponse, GetAddressRulesData, GetAddressRulesError, GetAddressRulesResponse, GetAnalyticsData, GetAnalyticsError, GetAnalyticsResponse, GetCartData, GetCartError, GetCartResponse, GetCaseData, GetCaseError, GetCaseResponse, GetChannelData, GetChannelError, GetChannelResponse, GetCheckoutData, GetCheckoutError, GetCheckoutResponse, GetCollectionData, GetCollectionError, GetCollectionResponse, GetCommentData, GetCommentError, GetCommentResponse, GetContentUrlData, GetContentUrlError, GetContentUrlResponse, GetConversationData, GetConversationError, GetConversationResponse, GetDataExportData, GetDataExportError, GetDataExportResponse, GetDataExportUrlData, GetDataExportUrlError, GetDataExportUrlResponse, GetDeletionPreviewData, GetDeletionPreviewError, GetDeletionPreviewResponse, GetFeedData, GetFeedError, GetFeedResponse, GetFollowingFeedData, GetFollowingFeedError, GetFollowingFeedResponse, GetHobbyCatalogData, GetHobbyCatalogError, GetHobbyCatalogResponse, GetLegalDocumentData, GetLegalDocumentError, GetLegalDocumentResponse, GetMessageData, GetMessageError, GetMessageResponse, GetNextPayoutData, GetNextPayoutError, GetNextPayoutResponse, GetOrderData, GetOrderError, GetOrderResponse, GetOwnShopData, GetOwnShopError, GetOwnShopResponse, GetPostData, GetPostError, GetPostResponse, GetProductContentsData, GetProductContentsError, GetProductContentsResponse, GetProductData, GetProductError, GetProductResponse, GetProfileData, GetProfileError, GetProfileResponse, GetProjectData, GetProjectError, GetProjectResponse, GetQueueCountsData, GetQueueCountsError, GetQueueCountsResponse, GetSalesExportUrlData, GetSalesExportUrlError, GetSalesExportUrlResponse, GetShopData, GetShopError, GetShopRatingData, GetShopRatingError, GetShopRatingResponse, GetShopResponse, GetThreadData, GetThreadError, GetThreadResponse, GetTrendingData, GetTrendingError, GetTrendingResponse, GetUnreadActivityCountData, GetUnreadActivityCountError, GetUnreadActivityCountResponse, GetUnreadMessageCountData, GetUnreadMessageCountError, GetUnreadMessageCountResponse, GetWalletData, GetWalletError, GetWalletResponse, ImportProductsData, ImportProductsError, ImportProductsResponse, JoinChannelData, JoinChannelError, JoinChannelResponse, LeaveChannelData, LeaveChannelError, LeaveChannelResponse, LikePostData, LikePostError, LikePostResponse, ListActivityData, ListActivityError, ListActivityResponse, ListAddressesData, ListAddressesError, ListAddressesResponse, ListBlockedUsersData, ListBlockedUsersError, ListBlockedUsersResponse, ListBookmarkedPostsData, ListBookmarkedPostsError, ListBookmarkedPostsResponse, ListBookmarkedProductsData, ListBookmarkedProductsError, ListBookmarkedProductsResponse, ListCasesData, ListCasesError, ListCasesResponse, ListChannelMembersData, ListChannelMembersError, ListChannelMembersResponse, ListCollectionPostsData, ListCollectionPostsError, ListCollectionPostsResponse, ListCollectionsData, ListCollectionsError, ListCollectionsResponse, ListCommentsData, ListCommentsError, ListCommentsResponse, ListCommunityPostsData, ListCommunityPostsError, ListCommunityPostsResponse, ListConversationsData, ListConversationsError, ListConversationsResponse, ListCountriesData, ListCountriesError, ListCountriesResponse, ListCurrenciesData, ListCurrenciesError, ListCurrenciesResponse, ListDevicesData, ListDevicesError, ListDevicesResponse, ListFolloweesData, ListFolloweesError, ListFolloweesResponse, ListFollowersData, ListFollowersError, ListFollowersResponse, ListHashtagPostsData, ListHashtagPostsError, ListHashtagPostsResponse, ListHobbyChannelsData, ListHobbyChannelsError, ListHobbyChannelsResponse, ListJoinedChannelsData, ListJoinedChannelsError, ListJoinedChannelsResponse, ListLibraryData, ListLibraryError, ListLibraryResponse, ListLikersData, ListLikersError, ListLikersResponse, ListLinkableProductsData, ListLinkableProductsError, ListLinkableProductsResponse, ListMessagesData, ListMessagesError, ListMessagesResponse, ListModerationLogData, ListModerationLogError, ListModerationLogResponse, ListModerationNoticesData, ListModerationNoticesError, ListModerationNoticesResponse, ListOrdersData, ListOrdersError, ListOrdersResponse, ListOwnProductsData, ListOwnProductsError, ListOwnProductsResponse, ListPayoutsData, ListPayoutsError, ListPayoutsResponse, ListProductReviewsData, ListProductReviewsError, ListProductReviewsResponse, ListProductsData, ListProductsError, ListProductsResponse, ListProjectPostsData, ListProjectPostsError, ListProjectPostsResponse, ListRelatedHobbiesData, ListRelatedHobbiesError, ListRelatedHobbiesResponse, ListRepliesData, ListRepliesError, ListRepliesResponse, ListSellerOrdersData, ListSellerOrdersError, ListSellerOrdersResponse, ListShopProductsData, ListShopProductsError, ListShopProductsResponse, ListShopReviewsData, ListShopReviewsError, ListShopReviewsResponse, ListSuggestedChannelsData, ListSuggestedChannelsError, ListSuggestedChannelsResponse, ListSuggestedCreatorsData, ListSuggestedCreatorsError, ListSuggestedCreatorsResponse, ListThreadCommentsData, ListThreadCommentsError, ListThreadCommentsResponse, ListThreadsData, ListThreadsError, ListThreadsResponse, ListTokenEntriesData, ListTokenEntriesError, ListTokenEntriesResponse, ListUserPostsData, ListUserPostsError, ListUserPostsResponse, ListUserProjectsData, ListUserProjectsError, ListUserProjectsResponse, MarkActivityReadData, MarkActivityReadError, MarkActivityReadResponse, MarkChannelReadData, MarkChannelReadError, MarkChannelReadResponse, ModerateThreadData, ModerateThreadError, ModerateThreadResponse, MuteConversationData, MuteConversationError, MuteConversationResponse, OpenDirectConversationData, OpenDirectConversationError, OpenDirectConversationResponse, OpenDisputeData, OpenDisputeError, OpenDisputeResponse, PauseShopData, PauseShopError, PauseShopResponse, PerformCaseActionData, PerformCaseActionError, PerformCaseActionResponse, PerformOrderActionData, PerformOrderActionError, PerformOrderActionResponse, PreviewImportData, PreviewImportError, PreviewImportResponse, ReceiveAppStoreNotificationData, ReceiveAppStoreNotificationError, ReceiveAppStoreNotificationResponse, ReceiveGatewayNotificationData, ReceiveGatewayNotificationError, ReceiveGatewayNotificationResponse, RecordProductViewData, RecordProductViewError, RecordProductViewResponse, RegisterPushDeviceData, RegisterPushDeviceError, RegisterPushDeviceResponse, RemoveCollectionPostData, RemoveCollectionPostError, RemoveCollectionPostResponse, RemoveGroupMemberData, RemoveGroupMemberError, RemoveGroupMemberResponse, RenameGroupData, RenameGroupError, RenameGroupResponse, ReplyToReviewData, ReplyToReviewError, ReplyToReviewResponse, RequestDataExportData, RequestDataExportError, RequestDataExportResponse, RequestDeletionCodeData, RequestDeletionCodeError, RequestDeletionCodeResponse, RequestEmailChangeCodeData, RequestEmailChangeCodeError, RequestEmailChangeCodeResponse, RequestSignInCodeData, RequestSignInCodeError, RequestSignInCodeResponse, SaveLessonProgressData, SaveLessonProgressError, SaveLessonProgressResponse, SaveShopData, SaveShopError, SaveShopResponse, SearchChannelsData, SearchChannelsError, SearchChannelsResponse, SearchHashtagsData, SearchHashtagsError, SearchHashtagsResponse, SearchProductsData, SearchProductsError, SearchProductsResponse, SearchUsersData, SearchUsersError, SearchUsersResponse, SendTokensData, SendTokensError, SendTokensResponse, SetAvatarData, SetAvatarError, SetAvatarResponse, SetCartItemData, SetCartItemError, SetCartItemResponse, SetCurrencyData, SetCurrencyError, SetCurrencyResponse, SetHobbiesData, SetHobbiesError, SetHobbiesResponse, SetLocaleData, SetLocaleError, SetLocaleResponse, SetMutedNotificationsData, SetMutedNotificationsError, SetMutedNotificationsResponse, SetOrderTrackingData, SetOrderTrackingError, SetOrderTrackingResponse, SetPayoutAccountData, SetPayoutAccountError, SetPayoutAccountResponse, SetProductStatusData, SetProductStatusError, SetProductStatusResponse, SetProductStockData, SetProductStockError, SetProductStockResponse, SetPublicPagesData, SetPublicPagesError, SetPublicPagesResponse, SubmitReceiptData, SubmitReceiptError, SubmitReceiptResponse, UnblockUserData, UnblockUserError, UnblockUserResponse, UnbookmarkPostData, UnbookmarkPostError, UnbookmarkPostResponse, UnbookmarkProductData, UnbookmarkProductError, UnbookmarkProductResponse, UnfollowProjectData, UnfollowProjectError, UnfollowProjectResponse, UnfollowUserData, UnfollowUserError, UnfollowUserResponse, UnlikePostData, UnlikePostError, UnlikePostResponse, UnlockProductsData, UnlockProductsError, UnlockProductsResponse, UpdateAddressData, UpdateAddressError, UpdateAddressResponse, UpdateChannelData, UpdateChannelError, UpdateChannelResponse, UpdateCollectionData, UpdateCollectionError, UpdateCollectionResponse, UpdateCommentData, UpdateCommentError, UpdateCommentResponse, UpdatePostData, UpdatePostError, UpdatePostResponse, UpdateProductData, UpdateProductError, UpdateProductResponse, UpdateProfileData, UpdateProfileError, UpdateProfileResponse, UpdateProjectData, UpdateProjectError, UpdateProjectResponse, UpdateShippingOptionData, UpdateShippingOptionError, UpdateShippingOptionResponse, UpdateThreadData, UpdateThreadError, UpdateThreadResponse, UpdateTokenProductData, UpdateTokenProductError, UpdateTokenProductResponse, VerifySignInCodeData, VerifySignInCodeError, VerifySignInCodeResponse, WithdrawDisputeData, WithdrawDisputeError, WithdrawDisputeResponse } from '../types.gen';

/**
 * Email a one-time code.
 */
export const requestSignInCodeMutation = (options?: Partial<Options<RequestSignInCodeData>>): UseMutationOptions<RequestSignInCodeResponse, AxiosError<RequestSignInCodeError>, Options<RequestSignInCodeData>> => {
    const mutationOptions: UseMutationOptions<RequestSignInCodeResponse, AxiosError<RequestSignInCodeError>, Options<RequestSignInCodeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await requestSignInCode({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Exchange a code for a bearer token.
 */
export const verifySignInCodeMutation = (options?: Partial<Options<VerifySignInCodeData>>): UseMutationOptions<VerifySignInCodeResponse, AxiosError<VerifySignInCodeError>, Options<VerifySignInCodeData>> => {
    const mutationOptions: UseMutationOptions<VerifySignInCodeResponse, AxiosError<VerifySignInCodeError>, Options<VerifySignInCodeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await verifySignInCode({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Revoke the caller's bearer token.
 */
export const deleteSessionMutation = (options?: Partial<Options<DeleteSessionData>>): UseMutationOptions<DeleteSessionResponse, AxiosError<DeleteSessionError>, Options<DeleteSessionData>> => {
    const mutationOptions: UseMutationOptions<DeleteSessionResponse, AxiosError<DeleteSessionError>, Options<DeleteSessionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteSession({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Revoke every bearer token of the caller but this request's.
 */
export const deleteOtherDevicesMutation = (options?: Partial<Options<DeleteOtherDevicesData>>): UseMutationOptions<DeleteOtherDevicesResponse, AxiosError<DeleteOtherDevicesError>, Options<DeleteOtherDevicesData>> => {
    const mutationOptions: UseMutationOptions<DeleteOtherDevicesResponse, AxiosError<DeleteOtherDevicesError>, Options<DeleteOtherDevicesData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteOtherDevices({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export type QueryKey<TOptions extends Options> = [
    Pick<TOptions, 'baseURL' | 'body' | 'headers' | 'path' | 'query'> & {
        _id: string;
        _infinite?: boolean;
        tags?: ReadonlyArray<string>;
    }
];

const createQueryKey = <TOptions extends Options>(id: string, options?: TOptions, infinite?: boolean, tags?: ReadonlyArray<string>): [
    QueryKey<TOptions>[0]
] => {
    const params: QueryKey<TOptions>[0] = { _id: id, baseURL: options?.baseURL || (options?.client ?? client).getConfig().baseURL } as QueryKey<TOptions>[0];
    if (infinite) {
        params._infinite = infinite;
    }
    if (tags) {
        params.tags = tags;
    }
    if (options?.body) {
        params.body = options.body;
    }
    if (options?.headers) {
        params.headers = options.headers;
    }
    if (options?.path) {
        params.path = options.path;
    }
    if (options?.query) {
        params.query = options.query;
    }
    return [params];
};

export const listDevicesQueryKey = (options?: Options<ListDevicesData>) => createQueryKey('listDevices', options);

/**
 * List the devices on which the caller is signed in.
 */
export const listDevicesOptions = (options?: Options<ListDevicesData>) => queryOptions<ListDevicesResponse, AxiosError<ListDevicesError>, ListDevicesResponse, ReturnType<typeof listDevicesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listDevices({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listDevicesQueryKey(options)
});

/**
 * Revoke the bearer token of one of the caller's devices.
 */
export const deleteDeviceMutation = (options?: Partial<Options<DeleteDeviceData>>): UseMutationOptions<DeleteDeviceResponse, AxiosError<DeleteDeviceError>, Options<DeleteDeviceData>> => {
    const mutationOptions: UseMutationOptions<DeleteDeviceResponse, AxiosError<DeleteDeviceError>, Options<DeleteDeviceData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteDevice({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getAccountQueryKey = (options?: Options<GetAccountData>) => createQueryKey('getAccount', options);

/**
 * Return the caller's account.
 */
export const getAccountOptions = (options?: Options<GetAccountData>) => queryOptions<GetAccountResponse, AxiosError<GetAccountError>, GetAccountResponse, ReturnType<typeof getAccountQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getAccount({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getAccountQueryKey(options)
});

/**
 * Set the caller's name, handle and bio.
 */
export const updateProfileMutation = (options?: Partial<Options<UpdateProfileData>>): UseMutationOptions<UpdateProfileResponse, AxiosError<UpdateProfileError>, Options<UpdateProfileData>> => {
    const mutationOptions: UseMutationOptions<UpdateProfileResponse, AxiosError<UpdateProfileError>, Options<UpdateProfileData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateProfile({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Delete the caller's avatar.
 */
export const deleteAvatarMutation = (options?: Partial<Options<DeleteAvatarData>>): UseMutationOptions<DeleteAvatarResponse, AxiosError<DeleteAvatarError>, Options<DeleteAvatarData>> => {
    const mutationOptions: UseMutationOptions<DeleteAvatarResponse, AxiosError<DeleteAvatarError>, Options<DeleteAvatarData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteAvatar({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Attach an upload as the caller's pending avatar.
 */
export const setAvatarMutation = (options?: Partial<Options<SetAvatarData>>): UseMutationOptions<SetAvatarResponse, AxiosError<SetAvatarError>, Options<SetAvatarData>> => {
    const mutationOptions: UseMutationOptions<SetAvatarResponse, AxiosError<SetAvatarError>, Options<SetAvatarData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setAvatar({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Replace the caller's hobbies.
 */
export const setHobbiesMutation = (options?: Partial<Options<SetHobbiesData>>): UseMutationOptions<SetHobbiesResponse, AxiosError<SetHobbiesError>, Options<SetHobbiesData>> => {
    const mutationOptions: UseMutationOptions<SetHobbiesResponse, AxiosError<SetHobbiesError>, Options<SetHobbiesData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setHobbies({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Choose the currency in which the caller sees approximate prices.
 */
export const setCurrencyMutation = (options?: Partial<Options<SetCurrencyData>>): UseMutationOptions<SetCurrencyResponse, AxiosError<SetCurrencyError>, Options<SetCurrencyData>> => {
    const mutationOptions: UseMutationOptions<SetCurrencyResponse, AxiosError<SetCurrencyError>, Options<SetCurrencyData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setCurrency({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Choose the language of the caller's emails and payment pages.
 */
export const setLocaleMutation = (options?: Partial<Options<SetLocaleData>>): UseMutationOptions<SetLocaleResponse, AxiosError<SetLocaleError>, Options<SetLocaleData>> => {
    const mutationOptions: UseMutationOptions<SetLocaleResponse, AxiosError<SetLocaleError>, Options<SetLocaleData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setLocale({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Choose the categories that cause no notification on the caller's devices. Activity still lists them.
 */
export const setMutedNotificationsMutation = (options?: Partial<Options<SetMutedNotificationsData>>): UseMutationOptions<SetMutedNotificationsResponse, AxiosError<SetMutedNotificationsError>, Options<SetMutedNotificationsData>> => {
    const mutationOptions: UseMutationOptions<SetMutedNotificationsResponse, AxiosError<SetMutedNotificationsError>, Options<SetMutedNotificationsData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setMutedNotifications({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Choose whether anyone with a link can see the caller's posts and projects.
 */
export const setPublicPagesMutation = (options?: Partial<Options<SetPublicPagesData>>): UseMutationOptions<SetPublicPagesResponse, AxiosError<SetPublicPagesError>, Options<SetPublicPagesData>> => {
    const mutationOptions: UseMutationOptions<SetPublicPagesResponse, AxiosError<SetPublicPagesError>, Options<SetPublicPagesData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setPublicPages({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Email a one-time code to a new address.
 */
export const requestEmailChangeCodeMutation = (options?: Partial<Options<RequestEmailChangeCodeData>>): UseMutationOptions<RequestEmailChangeCodeResponse, AxiosError<RequestEmailChangeCodeError>, Options<RequestEmailChangeCodeData>> => {
    const mutationOptions: UseMutationOptions<RequestEmailChangeCodeResponse, AxiosError<RequestEmailChangeCodeError>, Options<RequestEmailChangeCodeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await requestEmailChangeCode({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Replace the caller's address with the one that received the code.
 */
export const changeEmailMutation = (options?: Partial<Options<ChangeEmailData>>): UseMutationOptions<ChangeEmailResponse, AxiosError<ChangeEmailError>, Options<ChangeEmailData>> => {
    const mutationOptions: UseMutationOptions<ChangeEmailResponse, AxiosError<ChangeEmailError>, Options<ChangeEmailData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await changeEmail({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getAddressRulesQueryKey = (options: Options<GetAddressRulesData>) => createQueryKey('getAddressRules', options);

/**
 * Return the address fields of a country.
 */
export const getAddressRulesOptions = (options: Options<GetAddressRulesData>) => queryOptions<GetAddressRulesResponse, AxiosError<GetAddressRulesError>, GetAddressRulesResponse, ReturnType<typeof getAddressRulesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getAddressRules({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getAddressRulesQueryKey(options)
});

export const listAddressesQueryKey = (options?: Options<ListAddressesData>) => createQueryKey('listAddresses', options);

/**
 * List the caller's addresses, the most recently saved or used first.
 */
export const listAddressesOptions = (options?: Options<ListAddressesData>) => queryOptions<ListAddressesResponse, AxiosError<ListAddressesError>, ListAddressesResponse, ReturnType<typeof listAddressesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listAddresses({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listAddressesQueryKey(options)
});

/**
 * Save an address.
 */
export const createAddressMutation = (options?: Partial<Options<CreateAddressData>>): UseMutationOptions<CreateAddressResponse, AxiosError<CreateAddressError>, Options<CreateAddressData>> => {
    const mutationOptions: UseMutationOptions<CreateAddressResponse, AxiosError<CreateAddressError>, Options<CreateAddressData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createAddress({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Delete a saved address.
 */
export const deleteAddressMutation = (options?: Partial<Options<DeleteAddressData>>): UseMutationOptions<DeleteAddressResponse, AxiosError<DeleteAddressError>, Options<DeleteAddressData>> => {
    const mutationOptions: UseMutationOptions<DeleteAddressResponse, AxiosError<DeleteAddressError>, Options<DeleteAddressData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteAddress({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Change a saved address. Existing orders keep theirs.
 */
export const updateAddressMutation = (options?: Partial<Options<UpdateAddressData>>): UseMutationOptions<UpdateAddressResponse, AxiosError<UpdateAddressError>, Options<UpdateAddressData>> => {
    const mutationOptions: UseMutationOptions<UpdateAddressResponse, AxiosError<UpdateAddressError>, Options<UpdateAddressData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateAddress({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Count the caller as a viewer in the analytics of the product's shop.
 */
export const recordProductViewMutation = (options?: Partial<Options<RecordProductViewData>>): UseMutationOptions<RecordProductViewResponse, AxiosError<RecordProductViewError>, Options<RecordProductViewData>> => {
    const mutationOptions: UseMutationOptions<RecordProductViewResponse, AxiosError<RecordProductViewError>, Options<RecordProductViewData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await recordProductView({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getAnalyticsQueryKey = (options: Options<GetAnalyticsData>) => createQueryKey('getAnalytics', options);

/**
 * Return the sales of the caller's shop in a period, and the totals of the period before it.
 */
export const getAnalyticsOptions = (options: Options<GetAnalyticsData>) => queryOptions<GetAnalyticsResponse, AxiosError<GetAnalyticsError>, GetAnalyticsResponse, ReturnType<typeof getAnalyticsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getAnalytics({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getAnalyticsQueryKey(options)
});

export const getSalesExportUrlQueryKey = (options: Options<GetSalesExportUrlData>) => createQueryKey('getSalesExportUrl', options);

/**
 * Return a signed URL of the sold and refunded items of a period, as CSV.
 */
export const getSalesExportUrlOptions = (options: Options<GetSalesExportUrlData>) => queryOptions<GetSalesExportUrlResponse, AxiosError<GetSalesExportUrlError>, GetSalesExportUrlResponse, ReturnType<typeof getSalesExportUrlQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getSalesExportUrl({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getSalesExportUrlQueryKey(options)
});

export const getCartQueryKey = (options?: Options<GetCartData>) => createQueryKey('getCart', options);

/**
 * Return the caller's cart. The socket event `cart:updated` announces each change.
 */
export const getCartOptions = (options?: Options<GetCartData>) => queryOptions<GetCartResponse, AxiosError<GetCartError>, GetCartResponse, ReturnType<typeof getCartQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCart({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCartQueryKey(options)
});

/**
 * Remove a product from the cart.
 */
export const deleteCartItemMutation = (options?: Partial<Options<DeleteCartItemData>>): UseMutationOptions<DeleteCartItemResponse, AxiosError<DeleteCartItemError>, Options<DeleteCartItemData>> => {
    const mutationOptions: UseMutationOptions<DeleteCartItemResponse, AxiosError<DeleteCartItemError>, Options<DeleteCartItemData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteCartItem({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Add a product to the cart, or set its quantity.
 */
export const setCartItemMutation = (options?: Partial<Options<SetCartItemData>>): UseMutationOptions<SetCartItemResponse, AxiosError<SetCartItemError>, Options<SetCartItemData>> => {
    const mutationOptions: UseMutationOptions<SetCartItemResponse, AxiosError<SetCartItemError>, Options<SetCartItemData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setCartItem({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listJoinedChannelsQueryKey = (options?: Options<ListJoinedChannelsData>) => createQueryKey('listJoinedChannels', options);

/**
 * List the caller's channels, by their latest thread.
 */
export const listJoinedChannelsOptions = (options?: Options<ListJoinedChannelsData>) => queryOptions<ListJoinedChannelsResponse, AxiosError<ListJoinedChannelsError>, ListJoinedChannelsResponse, ReturnType<typeof listJoinedChannelsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listJoinedChannels({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listJoinedChannelsQueryKey(options)
});

const createInfiniteParams = <K extends Pick<QueryKey<Options>[0], 'body' | 'headers' | 'path' | 'query'>>(queryKey: QueryKey<Options>, page: K) => {
    const params = { ...queryKey[0] };
    if (page.body) {
        params.body = {
            ...queryKey[0].body as any,
            ...page.body as any
        };
    }
    if (page.headers) {
        params.headers = {
            ...queryKey[0].headers,
            ...page.headers
        };
    }
    if (page.path) {
        params.path = {
            ...queryKey[0].path as any,
            ...page.path as any
        };
    }
    if (page.query) {
        params.query = {
            ...queryKey[0].query as any,
            ...page.query as any
        };
    }
    return params as unknown as typeof page;
};

export const listJoinedChannelsInfiniteQueryKey = (options?: Options<ListJoinedChannelsData>): QueryKey<Options<ListJoinedChannelsData>> => createQueryKey('listJoinedChannels', options, true);

/**
 * List the caller's channels, by their latest thread.
 */
export const listJoinedChannelsInfiniteOptions = (options?: Options<ListJoinedChannelsData>) => infiniteQueryOptions<ListJoinedChannelsResponse, AxiosError<ListJoinedChannelsError>, InfiniteData<ListJoinedChannelsResponse>, QueryKey<Options<ListJoinedChannelsData>>, string | null | Pick<QueryKey<Options<ListJoinedChannelsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListJoinedChannelsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listJoinedChannels({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listJoinedChannelsInfiniteQueryKey(options)
});

export const listSuggestedChannelsQueryKey = (options?: Options<ListSuggestedChannelsData>) => createQueryKey('listSuggestedChannels', options);

/**
 * Return the largest channels in the caller's hobbies that the caller has not joined.
 */
export const listSuggestedChannelsOptions = (options?: Options<ListSuggestedChannelsData>) => queryOptions<ListSuggestedChannelsResponse, AxiosError<ListSuggestedChannelsError>, ListSuggestedChannelsResponse, ReturnType<typeof listSuggestedChannelsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listSuggestedChannels({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSuggestedChannelsQueryKey(options)
});

export const listHobbyChannelsQueryKey = (options: Options<ListHobbyChannelsData>) => createQueryKey('listHobbyChannels', options);

/**
 * Return the largest channels of a hobby.
 */
export const listHobbyChannelsOptions = (options: Options<ListHobbyChannelsData>) => queryOptions<ListHobbyChannelsResponse, AxiosError<ListHobbyChannelsError>, ListHobbyChannelsResponse, ReturnType<typeof listHobbyChannelsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listHobbyChannels({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listHobbyChannelsQueryKey(options)
});

/**
 * Create a channel that the caller owns.
 */
export const createChannelMutation = (options?: Partial<Options<CreateChannelData>>): UseMutationOptions<CreateChannelResponse, AxiosError<CreateChannelError>, Options<CreateChannelData>> => {
    const mutationOptions: UseMutationOptions<CreateChannelResponse, AxiosError<CreateChannelError>, Options<CreateChannelData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createChannel({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getChannelQueryKey = (options: Options<GetChannelData>) => createQueryKey('getChannel', options);

/**
 * Return one channel.
 */
export const getChannelOptions = (options: Options<GetChannelData>) => queryOptions<GetChannelResponse, AxiosError<GetChannelError>, GetChannelResponse, ReturnType<typeof getChannelQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getChannel({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getChannelQueryKey(options)
});

/**
 * Change a channel that the caller owns.
 */
export const updateChannelMutation = (options?: Partial<Options<UpdateChannelData>>): UseMutationOptions<UpdateChannelResponse, AxiosError<UpdateChannelError>, Options<UpdateChannelData>> => {
    const mutationOptions: UseMutationOptions<UpdateChannelResponse, AxiosError<UpdateChannelError>, Options<UpdateChannelData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateChannel({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Leave a channel. If the caller owns it, its earliest member becomes the owner.
 */
export const leaveChannelMutation = (options?: Partial<Options<LeaveChannelData>>): UseMutationOptions<LeaveChannelResponse, AxiosError<LeaveChannelError>, Options<LeaveChannelData>> => {
    const mutationOptions: UseMutationOptions<LeaveChannelResponse, AxiosError<LeaveChannelError>, Options<LeaveChannelData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await leaveChannel({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Join a channel.
 */
export const joinChannelMutation = (options?: Partial<Options<JoinChannelData>>): UseMutationOptions<JoinChannelResponse, AxiosError<JoinChannelError>, Options<JoinChannelData>> => {
    const mutationOptions: UseMutationOptions<JoinChannelResponse, AxiosError<JoinChannelError>, Options<JoinChannelData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await joinChannel({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Reset the caller's count of new threads.
 */
export const markChannelReadMutation = (options?: Partial<Options<MarkChannelReadData>>): UseMutationOptions<MarkChannelReadResponse, AxiosError<MarkChannelReadError>, Options<MarkChannelReadData>> => {
    const mutationOptions: UseMutationOptions<MarkChannelReadResponse, AxiosError<MarkChannelReadError>, Options<MarkChannelReadData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await markChannelRead({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listChannelMembersQueryKey = (options: Options<ListChannelMembersData>) => createQueryKey('listChannelMembers', options);

/**
 * List a channel's members, earliest first.
 */
export const listChannelMembersOptions = (options: Options<ListChannelMembersData>) => queryOptions<ListChannelMembersResponse, AxiosError<ListChannelMembersError>, ListChannelMembersResponse, ReturnType<typeof listChannelMembersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listChannelMembers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listChannelMembersQueryKey(options)
});

export const listChannelMembersInfiniteQueryKey = (options: Options<ListChannelMembersData>): QueryKey<Options<ListChannelMembersData>> => createQueryKey('listChannelMembers', options, true);

/**
 * List a channel's members, earliest first.
 */
export const listChannelMembersInfiniteOptions = (options: Options<ListChannelMembersData>) => infiniteQueryOptions<ListChannelMembersResponse, AxiosError<ListChannelMembersError>, InfiniteData<ListChannelMembersResponse>, QueryKey<Options<ListChannelMembersData>>, string | null | Pick<QueryKey<Options<ListChannelMembersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListChannelMembersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listChannelMembers({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listChannelMembersInfiniteQueryKey(options)
});

export const listCommentsQueryKey = (options: Options<ListCommentsData>) => createQueryKey('listComments', options);

/**
 * List a post's top-level comments, newest first.
 */
export const listCommentsOptions = (options: Options<ListCommentsData>) => queryOptions<ListCommentsResponse, AxiosError<ListCommentsError>, ListCommentsResponse, ReturnType<typeof listCommentsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listComments({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCommentsQueryKey(options)
});

export const listCommentsInfiniteQueryKey = (options: Options<ListCommentsData>): QueryKey<Options<ListCommentsData>> => createQueryKey('listComments', options, true);

/**
 * List a post's top-level comments, newest first.
 */
export const listCommentsInfiniteOptions = (options: Options<ListCommentsData>) => infiniteQueryOptions<ListCommentsResponse, AxiosError<ListCommentsError>, InfiniteData<ListCommentsResponse>, QueryKey<Options<ListCommentsData>>, string | null | Pick<QueryKey<Options<ListCommentsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListCommentsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listComments({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCommentsInfiniteQueryKey(options)
});

/**
 * Comment on a post, or reply to one of its comments.
 */
export const createCommentMutation = (options?: Partial<Options<CreateCommentData>>): UseMutationOptions<CreateCommentResponse, AxiosError<CreateCommentError>, Options<CreateCommentData>> => {
    const mutationOptions: UseMutationOptions<CreateCommentResponse, AxiosError<CreateCommentError>, Options<CreateCommentData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createComment({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Delete a comment that the caller wrote, or that is on the caller's post or in the caller's channel.
 */
export const deleteCommentMutation = (options?: Partial<Options<DeleteCommentData>>): UseMutationOptions<DeleteCommentResponse, AxiosError<DeleteCommentError>, Options<DeleteCommentData>> => {
    const mutationOptions: UseMutationOptions<DeleteCommentResponse, AxiosError<DeleteCommentError>, Options<DeleteCommentData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteComment({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getCommentQueryKey = (options: Options<GetCommentData>) => createQueryKey('getComment', options);

/**
 * Return one comment.
 */
export const getCommentOptions = (options: Options<GetCommentData>) => queryOptions<GetCommentResponse, AxiosError<GetCommentError>, GetCommentResponse, ReturnType<typeof getCommentQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getComment({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCommentQueryKey(options)
});

/**
 * Change one of the caller's comments.
 */
export const updateCommentMutation = (options?: Partial<Options<UpdateCommentData>>): UseMutationOptions<UpdateCommentResponse, AxiosError<UpdateCommentError>, Options<UpdateCommentData>> => {
    const mutationOptions: UseMutationOptions<UpdateCommentResponse, AxiosError<UpdateCommentError>, Options<UpdateCommentData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateComment({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listRepliesQueryKey = (options: Options<ListRepliesData>) => createQueryKey('listReplies', options);

/**
 * List the replies to a top-level comment, oldest first.
 */
export const listRepliesOptions = (options: Options<ListRepliesData>) => queryOptions<ListRepliesResponse, AxiosError<ListRepliesError>, ListRepliesResponse, ReturnType<typeof listRepliesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listReplies({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listRepliesQueryKey(options)
});

export const listRepliesInfiniteQueryKey = (options: Options<ListRepliesData>): QueryKey<Options<ListRepliesData>> => createQueryKey('listReplies', options, true);

/**
 * List the replies to a top-level comment, oldest first.
 */
export const listRepliesInfiniteOptions = (options: Options<ListRepliesData>) => infiniteQueryOptions<ListRepliesResponse, AxiosError<ListRepliesError>, InfiniteData<ListRepliesResponse>, QueryKey<Options<ListRepliesData>>, string | null | Pick<QueryKey<Options<ListRepliesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListRepliesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listReplies({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listRepliesInfiniteQueryKey(options)
});

export const listCollectionsQueryKey = (options?: Options<ListCollectionsData>) => createQueryKey('listCollections', options);

/**
 * List collections, newest first. Only moderators see empty ones.
 */
export const listCollectionsOptions = (options?: Options<ListCollectionsData>) => queryOptions<ListCollectionsResponse, AxiosError<ListCollectionsError>, ListCollectionsResponse, ReturnType<typeof listCollectionsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCollections({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCollectionsQueryKey(options)
});

export const listCollectionsInfiniteQueryKey = (options?: Options<ListCollectionsData>): QueryKey<Options<ListCollectionsData>> => createQueryKey('listCollections', options, true);

/**
 * List collections, newest first. Only moderators see empty ones.
 */
export const listCollectionsInfiniteOptions = (options?: Options<ListCollectionsData>) => infiniteQueryOptions<ListCollectionsResponse, AxiosError<ListCollectionsError>, InfiniteData<ListCollectionsResponse>, QueryKey<Options<ListCollectionsData>>, string | null | Pick<QueryKey<Options<ListCollectionsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListCollectionsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listCollections({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCollectionsInfiniteQueryKey(options)
});

/**
 * Create a collection. Moderators only.
 */
export const createCollectionMutation = (options?: Partial<Options<CreateCollectionData>>): UseMutationOptions<CreateCollectionResponse, AxiosError<CreateCollectionError>, Options<CreateCollectionData>> => {
    const mutationOptions: UseMutationOptions<CreateCollectionResponse, AxiosError<CreateCollectionError>, Options<CreateCollectionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createCollection({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Delete a collection. Moderators only.
 */
export const deleteCollectionMutation = (options?: Partial<Options<DeleteCollectionData>>): UseMutationOptions<DeleteCollectionResponse, AxiosError<DeleteCollectionError>, Options<DeleteCollectionData>> => {
    const mutationOptions: UseMutationOptions<DeleteCollectionResponse, AxiosError<DeleteCollectionError>, Options<DeleteCollectionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteCollection({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getCollectionQueryKey = (options: Options<GetCollectionData>) => createQueryKey('getCollection', options);

/**
 * Return one collection.
 */
export const getCollectionOptions = (options: Options<GetCollectionData>) => queryOptions<GetCollectionResponse, AxiosError<GetCollectionError>, GetCollectionResponse, ReturnType<typeof getCollectionQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCollection({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCollectionQueryKey(options)
});

/**
 * Change a collection's title and description. Moderators only.
 */
export const updateCollectionMutation = (options?: Partial<Options<UpdateCollectionData>>): UseMutationOptions<UpdateCollectionResponse, AxiosError<UpdateCollectionError>, Options<UpdateCollectionData>> => {
    const mutationOptions: UseMutationOptions<UpdateCollectionResponse, AxiosError<UpdateCollectionError>, Options<UpdateCollectionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateCollection({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listCollectionPostsQueryKey = (options: Options<ListCollectionPostsData>) => createQueryKey('listCollectionPosts', options);

/**
 * List a collection's posts, most recently added first.
 */
export const listCollectionPostsOptions = (options: Options<ListCollectionPostsData>) => queryOptions<ListCollectionPostsResponse, AxiosError<ListCollectionPostsError>, ListCollectionPostsResponse, ReturnType<typeof listCollectionPostsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCollectionPosts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCollectionPostsQueryKey(options)
});

export const listCollectionPostsInfiniteQueryKey = (options: Options<ListCollectionPostsData>): QueryKey<Options<ListCollectionPostsData>> => createQueryKey('listCollectionPosts', options, true);

/**
 * List a collection's posts, most recently added first.
 */
export const listCollectionPostsInfiniteOptions = (options: Options<ListCollectionPostsData>) => infiniteQueryOptions<ListCollectionPostsResponse, AxiosError<ListCollectionPostsError>, InfiniteData<ListCollectionPostsResponse>, QueryKey<Options<ListCollectionPostsData>>, string | null | Pick<QueryKey<Options<ListCollectionPostsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListCollectionPostsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listCollectionPosts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCollectionPostsInfiniteQueryKey(options)
});

/**
 * Remove a post from a collection. Moderators only.
 */
export const removeCollectionPostMutation = (options?: Partial<Options<RemoveCollectionPostData>>): UseMutationOptions<RemoveCollectionPostResponse, AxiosError<RemoveCollectionPostError>, Options<RemoveCollectionPostData>> => {
    const mutationOptions: UseMutationOptions<RemoveCollectionPostResponse, AxiosError<RemoveCollectionPostError>, Options<RemoveCollectionPostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await removeCollectionPost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Add a post to a collection. Moderators only.
 */
export const addCollectionPostMutation = (options?: Partial<Options<AddCollectionPostData>>): UseMutationOptions<AddCollectionPostResponse, AxiosError<AddCollectionPostError>, Options<AddCollectionPostData>> => {
    const mutationOptions: UseMutationOptions<AddCollectionPostResponse, AxiosError<AddCollectionPostError>, Options<AddCollectionPostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await addCollectionPost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getFeedQueryKey = (options?: Options<GetFeedData>) => createQueryKey('getFeed', options);

/**
 * Return a page of the ranked feed. Scores change between pages, so clients deduplicate by post ID.
 */
export const getFeedOptions = (options?: Options<GetFeedData>) => queryOptions<GetFeedResponse, AxiosError<GetFeedError>, GetFeedResponse, ReturnType<typeof getFeedQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getFeed({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getFeedQueryKey(options)
});

export const getFeedInfiniteQueryKey = (options?: Options<GetFeedData>): QueryKey<Options<GetFeedData>> => createQueryKey('getFeed', options, true);

/**
 * Return a page of the ranked feed. Scores change between pages, so clients deduplicate by post ID.
 */
export const getFeedInfiniteOptions = (options?: Options<GetFeedData>) => infiniteQueryOptions<GetFeedResponse, AxiosError<GetFeedError>, InfiniteData<GetFeedResponse>, QueryKey<Options<GetFeedData>>, string | null | Pick<QueryKey<Options<GetFeedData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<GetFeedData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await getFeed({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getFeedInfiniteQueryKey(options)
});

export const getFollowingFeedQueryKey = (options?: Options<GetFollowingFeedData>) => createQueryKey('getFollowingFeed', options);

/**
 * List the posts of followed authors, newest first.
 */
export const getFollowingFeedOptions = (options?: Options<GetFollowingFeedData>) => queryOptions<GetFollowingFeedResponse, AxiosError<GetFollowingFeedError>, GetFollowingFeedResponse, ReturnType<typeof getFollowingFeedQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getFollowingFeed({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getFollowingFeedQueryKey(options)
});

export const getFollowingFeedInfiniteQueryKey = (options?: Options<GetFollowingFeedData>): QueryKey<Options<GetFollowingFeedData>> => createQueryKey('getFollowingFeed', options, true);

/**
 * List the posts of followed authors, newest first.
 */
export const getFollowingFeedInfiniteOptions = (options?: Options<GetFollowingFeedData>) => infiniteQueryOptions<GetFollowingFeedResponse, AxiosError<GetFollowingFeedError>, InfiniteData<GetFollowingFeedResponse>, QueryKey<Options<GetFollowingFeedData>>, string | null | Pick<QueryKey<Options<GetFollowingFeedData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<GetFollowingFeedData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await getFollowingFeed({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getFollowingFeedInfiniteQueryKey(options)
});

export const checkLivenessQueryKey = (options?: Options<CheckLivenessData>) => createQueryKey('checkLiveness', options);

/**
 * Answer while the process serves requests. The app uses this as its reachability check.
 */
export const checkLivenessOptions = (options?: Options<CheckLivenessData>) => queryOptions<CheckLivenessResponse, AxiosError<CheckLivenessError>, CheckLivenessResponse, ReturnType<typeof checkLivenessQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await checkLiveness({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: checkLivenessQueryKey(options)
});

export const checkReadinessQueryKey = (options?: Options<CheckReadinessData>) => createQueryKey('checkReadiness', options);

/**
 * Answer 503 while the database is unreachable. Without Redis the process still serves, so that is not checked.
 */
export const checkReadinessOptions = (options?: Options<CheckReadinessData>) => queryOptions<CheckReadinessResponse, AxiosError<CheckReadinessError>, CheckReadinessResponse, ReturnType<typeof checkReadinessQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await checkReadiness({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: checkReadinessQueryKey(options)
});

export const getHobbyCatalogQueryKey = (options?: Options<GetHobbyCatalogData>) => createQueryKey('getHobbyCatalog', options);

/**
 * List every category with its hobbies.
 */
export const getHobbyCatalogOptions = (options?: Options<GetHobbyCatalogData>) => queryOptions<GetHobbyCatalogResponse, AxiosError<GetHobbyCatalogError>, GetHobbyCatalogResponse, ReturnType<typeof getHobbyCatalogQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getHobbyCatalog({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getHobbyCatalogQueryKey(options)
});

export const getLegalDocumentQueryKey = (options: Options<GetLegalDocumentData>) => createQueryKey('getLegalDocument', options);

/**
 * Return the terms, privacy policy or community rules in the language of the request.
 */
export const getLegalDocumentOptions = (options: Options<GetLegalDocumentData>) => queryOptions<GetLegalDocumentResponse, AxiosError<GetLegalDocumentError>, GetLegalDocumentResponse, ReturnType<typeof getLegalDocumentQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getLegalDocument({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getLegalDocumentQueryKey(options)
});

/**
 * Add a digital product or a course to the caller's shop.
 */
export const createTokenProductMutation = (options?: Partial<Options<CreateTokenProductData>>): UseMutationOptions<CreateTokenProductResponse, AxiosError<CreateTokenProductError>, Options<CreateTokenProductData>> => {
    const mutationOptions: UseMutationOptions<CreateTokenProductResponse, AxiosError<CreateTokenProductError>, Options<CreateTokenProductData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createTokenProduct({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Change one of the caller's digital products or courses. `contents` lists the kept and the new ones in order.
 */
export const updateTokenProductMutation = (options?: Partial<Options<UpdateTokenProductData>>): UseMutationOptions<UpdateTokenProductResponse, AxiosError<UpdateTokenProductError>, Options<UpdateTokenProductData>> => {
    const mutationOptions: UseMutationOptions<UpdateTokenProductResponse, AxiosError<UpdateTokenProductError>, Options<UpdateTokenProductData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateTokenProduct({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Pay for digital products or courses with tokens, and add them to the caller's library.
 */
export const unlockProductsMutation = (options?: Partial<Options<UnlockProductsData>>): UseMutationOptions<UnlockProductsResponse, AxiosError<UnlockProductsError>, Options<UnlockProductsData>> => {
    const mutationOptions: UseMutationOptions<UnlockProductsResponse, AxiosError<UnlockProductsError>, Options<UnlockProductsData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await unlockProducts({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listLibraryQueryKey = (options?: Options<ListLibraryData>) => createQueryKey('listLibrary', options);

/**
 * List the products that the caller has unlocked.
 */
export const listLibraryOptions = (options?: Options<ListLibraryData>) => queryOptions<ListLibraryResponse, AxiosError<ListLibraryError>, ListLibraryResponse, ReturnType<typeof listLibraryQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listLibrary({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listLibraryQueryKey(options)
});

export const listLibraryInfiniteQueryKey = (options?: Options<ListLibraryData>): QueryKey<Options<ListLibraryData>> => createQueryKey('listLibrary', options, true);

/**
 * List the products that the caller has unlocked.
 */
export const listLibraryInfiniteOptions = (options?: Options<ListLibraryData>) => infiniteQueryOptions<ListLibraryResponse, AxiosError<ListLibraryError>, InfiniteData<ListLibraryResponse>, QueryKey<Options<ListLibraryData>>, string | null | Pick<QueryKey<Options<ListLibraryData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListLibraryData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listLibrary({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listLibraryInfiniteQueryKey(options)
});

export const getProductContentsQueryKey = (options: Options<GetProductContentsData>) => createQueryKey('getProductContents', options);

/**
 * List the files or lessons of a product that is listed, unlocked or the caller's own.
 */
export const getProductContentsOptions = (options: Options<GetProductContentsData>) => queryOptions<GetProductContentsResponse, AxiosError<GetProductContentsError>, GetProductContentsResponse, ReturnType<typeof getProductContentsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getProductContents({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getProductContentsQueryKey(options)
});

export const getContentUrlQueryKey = (options: Options<GetContentUrlData>) => createQueryKey('getContentUrl', options);

/**
 * Return a signed URL of a file or lesson to which the caller has access, or which is a free preview.
 */
export const getContentUrlOptions = (options: Options<GetContentUrlData>) => queryOptions<GetContentUrlResponse, AxiosError<GetContentUrlError>, GetContentUrlResponse, ReturnType<typeof getContentUrlQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getContentUrl({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getContentUrlQueryKey(options)
});

/**
 * Store the caller's position in a lesson.
 */
export const saveLessonProgressMutation = (options?: Partial<Options<SaveLessonProgressData>>): UseMutationOptions<SaveLessonProgressResponse, AxiosError<SaveLessonProgressError>, Options<SaveLessonProgressData>> => {
    const mutationOptions: UseMutationOptions<SaveLessonProgressResponse, AxiosError<SaveLessonProgressError>, Options<SaveLessonProgressData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await saveLessonProgress({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Return a presigned upload URL, and the key that attaches the upload to content.
 */
export const createUploadUrlMutation = (options?: Partial<Options<CreateUploadUrlData>>): UseMutationOptions<CreateUploadUrlResponse, AxiosError<CreateUploadUrlError>, Options<CreateUploadUrlData>> => {
    const mutationOptions: UseMutationOptions<CreateUploadUrlResponse, AxiosError<CreateUploadUrlError>, Options<CreateUploadUrlData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createUploadUrl({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Make a new upload from one of the caller's processed photos, since a key is attached only once.
 */
export const copyPhotoMutation = (options?: Partial<Options<CopyPhotoData>>): UseMutationOptions<CopyPhotoResponse, AxiosError<CopyPhotoError>, Options<CopyPhotoData>> => {
    const mutationOptions: UseMutationOptions<CopyPhotoResponse, AxiosError<CopyPhotoError>, Options<CopyPhotoData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await copyPhoto({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listConversationsQueryKey = (options?: Options<ListConversationsData>) => createQueryKey('listConversations', options);

/**
 * List the caller's conversations, by their latest message.
 */
export const listConversationsOptions = (options?: Options<ListConversationsData>) => queryOptions<ListConversationsResponse, AxiosError<ListConversationsError>, ListConversationsResponse, ReturnType<typeof listConversationsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listConversations({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listConversationsQueryKey(options)
});

export const listConversationsInfiniteQueryKey = (options?: Options<ListConversationsData>): QueryKey<Options<ListConversationsData>> => createQueryKey('listConversations', options, true);

/**
 * List the caller's conversations, by their latest message.
 */
export const listConversationsInfiniteOptions = (options?: Options<ListConversationsData>) => infiniteQueryOptions<ListConversationsResponse, AxiosError<ListConversationsError>, InfiniteData<ListConversationsResponse>, QueryKey<Options<ListConversationsData>>, string | null | Pick<QueryKey<Options<ListConversationsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListConversationsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listConversations({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listConversationsInfiniteQueryKey(options)
});

/**
 * Create a group that the caller owns.
 */
export const createGroupMutation = (options?: Partial<Options<CreateGroupData>>): UseMutationOptions<CreateGroupResponse, AxiosError<CreateGroupError>, Options<CreateGroupData>> => {
    const mutationOptions: UseMutationOptions<CreateGroupResponse, AxiosError<CreateGroupError>, Options<CreateGroupData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createGroup({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getUnreadMessageCountQueryKey = (options?: Options<GetUnreadMessageCountData>) => createQueryKey('getUnreadMessageCount', options);

/**
 * Count the caller's unread messages, except in muted conversations.
 */
export const getUnreadMessageCountOptions = (options?: Options<GetUnreadMessageCountData>) => queryOptions<GetUnreadMessageCountResponse, AxiosError<GetUnreadMessageCountError>, GetUnreadMessageCountResponse, ReturnType<typeof getUnreadMessageCountQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getUnreadMessageCount({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getUnreadMessageCountQueryKey(options)
});

/**
 * Return the caller's direct conversation with a member, which is created if necessary.
 */
export const openDirectConversationMutation = (options?: Partial<Options<OpenDirectConversationData>>): UseMutationOptions<OpenDirectConversationResponse, AxiosError<OpenDirectConversationError>, Options<OpenDirectConversationData>> => {
    const mutationOptions: UseMutationOptions<OpenDirectConversationResponse, AxiosError<OpenDirectConversationError>, Options<OpenDirectConversationData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await openDirectConversation({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getConversationQueryKey = (options: Options<GetConversationData>) => createQueryKey('getConversation', options);

/**
 * Return one of the caller's conversations with its members.
 */
export const getConversationOptions = (options: Options<GetConversationData>) => queryOptions<GetConversationResponse, AxiosError<GetConversationError>, GetConversationResponse, ReturnType<typeof getConversationQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getConversation({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getConversationQueryKey(options)
});

/**
 * Rename a group.
 */
export const renameGroupMutation = (options?: Partial<Options<RenameGroupData>>): UseMutationOptions<RenameGroupResponse, AxiosError<RenameGroupError>, Options<RenameGroupData>> => {
    const mutationOptions: UseMutationOptions<RenameGroupResponse, AxiosError<RenameGroupError>, Options<RenameGroupData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await renameGroup({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Turn the caller's notifications and badge for a conversation off or on.
 */
export const muteConversationMutation = (options?: Partial<Options<MuteConversationData>>): UseMutationOptions<MuteConversationResponse, AxiosError<MuteConversationError>, Options<MuteConversationData>> => {
    const mutationOptions: UseMutationOptions<MuteConversationResponse, AxiosError<MuteConversationError>, Options<MuteConversationData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await muteConversation({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Add members to a group. They see the messages from then on.
 */
export const addGroupMembersMutation = (options?: Partial<Options<AddGroupMembersData>>): UseMutationOptions<AddGroupMembersResponse, AxiosError<AddGroupMembersError>, Options<AddGroupMembersData>> => {
    const mutationOptions: UseMutationOptions<AddGroupMembersResponse, AxiosError<AddGroupMembersError>, Options<AddGroupMembersData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await addGroupMembers({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Leave a group, or as its owner remove another member.
 */
export const removeGroupMemberMutation = (options?: Partial<Options<RemoveGroupMemberData>>): UseMutationOptions<RemoveGroupMemberResponse, AxiosError<RemoveGroupMemberError>, Options<RemoveGroupMemberData>> => {
    const mutationOptions: UseMutationOptions<RemoveGroupMemberResponse, AxiosError<RemoveGroupMemberError>, Options<RemoveGroupMemberData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await removeGroupMember({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listMessagesQueryKey = (options: Options<ListMessagesData>) => createQueryKey('listMessages', options);

/**
 * List a conversation's messages, newest first. The socket event `message:send` adds one.
 */
export const listMessagesOptions = (options: Options<ListMessagesData>) => queryOptions<ListMessagesResponse, AxiosError<ListMessagesError>, ListMessagesResponse, ReturnType<typeof listMessagesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listMessages({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listMessagesQueryKey(options)
});

export const listMessagesInfiniteQueryKey = (options: Options<ListMessagesData>): QueryKey<Options<ListMessagesData>> => createQueryKey('listMessages', options, true);

/**
 * List a conversation's messages, newest first. The socket event `message:send` adds one.
 */
export const listMessagesInfiniteOptions = (options: Options<ListMessagesData>) => infiniteQueryOptions<ListMessagesResponse, AxiosError<ListMessagesError>, InfiniteData<ListMessagesResponse>, QueryKey<Options<ListMessagesData>>, string | null | Pick<QueryKey<Options<ListMessagesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListMessagesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listMessages({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listMessagesInfiniteQueryKey(options)
});

/**
 * Delete one of the caller's messages for everyone, and return its placeholder.
 */
export const deleteMessageMutation = (options?: Partial<Options<DeleteMessageData>>): UseMutationOptions<DeleteMessageResponse, AxiosError<DeleteMessageError>, Options<DeleteMessageData>> => {
    const mutationOptions: UseMutationOptions<DeleteMessageResponse, AxiosError<DeleteMessageError>, Options<DeleteMessageData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteMessage({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getMessageQueryKey = (options: Options<GetMessageData>) => createQueryKey('getMessage', options);

/**
 * Return one message, with newly signed image URLs.
 */
export const getMessageOptions = (options: Options<GetMessageData>) => queryOptions<GetMessageResponse, AxiosError<GetMessageError>, GetMessageResponse, ReturnType<typeof getMessageQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getMessage({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getMessageQueryKey(options)
});

/**
 * Report an item that the caller can see.
 */
export const createReportMutation = (options?: Partial<Options<CreateReportData>>): UseMutationOptions<CreateReportResponse, AxiosError<CreateReportError>, Options<CreateReportData>> => {
    const mutationOptions: UseMutationOptions<CreateReportResponse, AxiosError<CreateReportError>, Options<CreateReportData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createReport({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listModerationNoticesQueryKey = (options?: Options<ListModerationNoticesData>) => createQueryKey('listModerationNotices', options);

/**
 * List what moderators have done to the caller's content and account.
 */
export const listModerationNoticesOptions = (options?: Options<ListModerationNoticesData>) => queryOptions<ListModerationNoticesResponse, AxiosError<ListModerationNoticesError>, ListModerationNoticesResponse, ReturnType<typeof listModerationNoticesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listModerationNotices({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listModerationNoticesQueryKey(options)
});

export const listModerationNoticesInfiniteQueryKey = (options?: Options<ListModerationNoticesData>): QueryKey<Options<ListModerationNoticesData>> => createQueryKey('listModerationNotices', options, true);

/**
 * List what moderators have done to the caller's content and account.
 */
export const listModerationNoticesInfiniteOptions = (options?: Options<ListModerationNoticesData>) => infiniteQueryOptions<ListModerationNoticesResponse, AxiosError<ListModerationNoticesError>, InfiniteData<ListModerationNoticesResponse>, QueryKey<Options<ListModerationNoticesData>>, string | null | Pick<QueryKey<Options<ListModerationNoticesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListModerationNoticesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listModerationNotices({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listModerationNoticesInfiniteQueryKey(options)
});

/**
 * Appeal against a hidden item or a suspension, once.
 */
export const createAppealMutation = (options?: Partial<Options<CreateAppealData>>): UseMutationOptions<CreateAppealResponse, AxiosError<CreateAppealError>, Options<CreateAppealData>> => {
    const mutationOptions: UseMutationOptions<CreateAppealResponse, AxiosError<CreateAppealError>, Options<CreateAppealData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createAppeal({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listCasesQueryKey = (options: Options<ListCasesData>) => createQueryKey('listCases', options);

/**
 * List one queue. For moderators.
 */
export const listCasesOptions = (options: Options<ListCasesData>) => queryOptions<ListCasesResponse, AxiosError<ListCasesError>, ListCasesResponse, ReturnType<typeof listCasesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCases({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCasesQueryKey(options)
});

export const listCasesInfiniteQueryKey = (options: Options<ListCasesData>): QueryKey<Options<ListCasesData>> => createQueryKey('listCases', options, true);

/**
 * List one queue. For moderators.
 */
export const listCasesInfiniteOptions = (options: Options<ListCasesData>) => infiniteQueryOptions<ListCasesResponse, AxiosError<ListCasesError>, InfiniteData<ListCasesResponse>, QueryKey<Options<ListCasesData>>, string | null | Pick<QueryKey<Options<ListCasesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListCasesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listCases({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCasesInfiniteQueryKey(options)
});

export const getQueueCountsQueryKey = (options?: Options<GetQueueCountsData>) => createQueryKey('getQueueCounts', options);

/**
 * Count the cases in each queue. For moderators.
 */
export const getQueueCountsOptions = (options?: Options<GetQueueCountsData>) => queryOptions<GetQueueCountsResponse, AxiosError<GetQueueCountsError>, GetQueueCountsResponse, ReturnType<typeof getQueueCountsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getQueueCounts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getQueueCountsQueryKey(options)
});

export const getCaseQueryKey = (options: Options<GetCaseData>) => createQueryKey('getCase', options);

/**
 * Return a case. For moderators.
 */
export const getCaseOptions = (options: Options<GetCaseData>) => queryOptions<GetCaseResponse, AxiosError<GetCaseError>, GetCaseResponse, ReturnType<typeof getCaseQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCase({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCaseQueryKey(options)
});

/**
 * Perform one of a case's `availableActions`. For moderators.
 */
export const performCaseActionMutation = (options?: Partial<Options<PerformCaseActionData>>): UseMutationOptions<PerformCaseActionResponse, AxiosError<PerformCaseActionError>, Options<PerformCaseActionData>> => {
    const mutationOptions: UseMutationOptions<PerformCaseActionResponse, AxiosError<PerformCaseActionError>, Options<PerformCaseActionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await performCaseAction({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listModerationLogQueryKey = (options?: Options<ListModerationLogData>) => createQueryKey('listModerationLog', options);

/**
 * List moderators' actions. For moderators.
 */
export const listModerationLogOptions = (options?: Options<ListModerationLogData>) => queryOptions<ListModerationLogResponse, AxiosError<ListModerationLogError>, ListModerationLogResponse, ReturnType<typeof listModerationLogQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listModerationLog({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listModerationLogQueryKey(options)
});

export const listModerationLogInfiniteQueryKey = (options?: Options<ListModerationLogData>): QueryKey<Options<ListModerationLogData>> => createQueryKey('listModerationLog', options, true);

/**
 * List moderators' actions. For moderators.
 */
export const listModerationLogInfiniteOptions = (options?: Options<ListModerationLogData>) => infiniteQueryOptions<ListModerationLogResponse, AxiosError<ListModerationLogError>, InfiniteData<ListModerationLogResponse>, QueryKey<Options<ListModerationLogData>>, string | null | Pick<QueryKey<Options<ListModerationLogData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListModerationLogData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listModerationLog({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listModerationLogInfiniteQueryKey(options)
});

export const listActivityQueryKey = (options?: Options<ListActivityData>) => createQueryKey('listActivity', options);

/**
 * List the caller's notifications. The socket event `activity:new` carries each new one.
 */
export const listActivityOptions = (options?: Options<ListActivityData>) => queryOptions<ListActivityResponse, AxiosError<ListActivityError>, ListActivityResponse, ReturnType<typeof listActivityQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listActivity({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listActivityQueryKey(options)
});

export const listActivityInfiniteQueryKey = (options?: Options<ListActivityData>): QueryKey<Options<ListActivityData>> => createQueryKey('listActivity', options, true);

/**
 * List the caller's notifications. The socket event `activity:new` carries each new one.
 */
export const listActivityInfiniteOptions = (options?: Options<ListActivityData>) => infiniteQueryOptions<ListActivityResponse, AxiosError<ListActivityError>, InfiniteData<ListActivityResponse>, QueryKey<Options<ListActivityData>>, string | null | Pick<QueryKey<Options<ListActivityData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListActivityData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listActivity({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listActivityInfiniteQueryKey(options)
});

export const getUnreadActivityCountQueryKey = (options?: Options<GetUnreadActivityCountData>) => createQueryKey('getUnreadActivityCount', options);

/**
 * Count the caller's unread notifications.
 */
export const getUnreadActivityCountOptions = (options?: Options<GetUnreadActivityCountData>) => queryOptions<GetUnreadActivityCountResponse, AxiosError<GetUnreadActivityCountError>, GetUnreadActivityCountResponse, ReturnType<typeof getUnreadActivityCountQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getUnreadActivityCount({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getUnreadActivityCountQueryKey(options)
});

/**
 * Mark the caller's notifications as read, up to a time.
 */
export const markActivityReadMutation = (options?: Partial<Options<MarkActivityReadData>>): UseMutationOptions<MarkActivityReadResponse, AxiosError<MarkActivityReadError>, Options<MarkActivityReadData>> => {
    const mutationOptions: UseMutationOptions<MarkActivityReadResponse, AxiosError<MarkActivityReadError>, Options<MarkActivityReadData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await markActivityRead({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Turn on push messages for the caller's device.
 */
export const registerPushDeviceMutation = (options?: Partial<Options<RegisterPushDeviceData>>): UseMutationOptions<RegisterPushDeviceResponse, AxiosError<RegisterPushDeviceError>, Options<RegisterPushDeviceData>> => {
    const mutationOptions: UseMutationOptions<RegisterPushDeviceResponse, AxiosError<RegisterPushDeviceError>, Options<RegisterPushDeviceData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await registerPushDevice({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getCheckoutQueryKey = (options: Options<GetCheckoutData>) => createQueryKey('getCheckout', options);

/**
 * Quote one shop's part of the cart for an address.
 */
export const getCheckoutOptions = (options: Options<GetCheckoutData>) => queryOptions<GetCheckoutResponse, AxiosError<GetCheckoutError>, GetCheckoutResponse, ReturnType<typeof getCheckoutQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCheckout({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCheckoutQueryKey(options)
});

export const listOrdersQueryKey = (options?: Options<ListOrdersData>) => createQueryKey('listOrders', options);

/**
 * List the caller's purchases.
 */
export const listOrdersOptions = (options?: Options<ListOrdersData>) => queryOptions<ListOrdersResponse, AxiosError<ListOrdersError>, ListOrdersResponse, ReturnType<typeof listOrdersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listOrders({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listOrdersQueryKey(options)
});

export const listOrdersInfiniteQueryKey = (options?: Options<ListOrdersData>): QueryKey<Options<ListOrdersData>> => createQueryKey('listOrders', options, true);

/**
 * List the caller's purchases.
 */
export const listOrdersInfiniteOptions = (options?: Options<ListOrdersData>) => infiniteQueryOptions<ListOrdersResponse, AxiosError<ListOrdersError>, InfiniteData<ListOrdersResponse>, QueryKey<Options<ListOrdersData>>, string | null | Pick<QueryKey<Options<ListOrdersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListOrdersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listOrders({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listOrdersInfiniteQueryKey(options)
});

/**
 * Order one shop's part of the cart, and reserve its stock.
 */
export const createOrderMutation = (options?: Partial<Options<CreateOrderData>>): UseMutationOptions<CreateOrderResponse, AxiosError<CreateOrderError>, Options<CreateOrderData>> => {
    const mutationOptions: UseMutationOptions<CreateOrderResponse, AxiosError<CreateOrderError>, Options<CreateOrderData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createOrder({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listSellerOrdersQueryKey = (options?: Options<ListSellerOrdersData>) => createQueryKey('listSellerOrders', options);

/**
 * List the orders of the caller's shop.
 */
export const listSellerOrdersOptions = (options?: Options<ListSellerOrdersData>) => queryOptions<ListSellerOrdersResponse, AxiosError<ListSellerOrdersError>, ListSellerOrdersResponse, ReturnType<typeof listSellerOrdersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listSellerOrders({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSellerOrdersQueryKey(options)
});

export const listSellerOrdersInfiniteQueryKey = (options?: Options<ListSellerOrdersData>): QueryKey<Options<ListSellerOrdersData>> => createQueryKey('listSellerOrders', options, true);

/**
 * List the orders of the caller's shop.
 */
export const listSellerOrdersInfiniteOptions = (options?: Options<ListSellerOrdersData>) => infiniteQueryOptions<ListSellerOrdersResponse, AxiosError<ListSellerOrdersError>, InfiniteData<ListSellerOrdersResponse>, QueryKey<Options<ListSellerOrdersData>>, string | null | Pick<QueryKey<Options<ListSellerOrdersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListSellerOrdersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listSellerOrders({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSellerOrdersInfiniteQueryKey(options)
});

export const getOrderQueryKey = (options: Options<GetOrderData>) => createQueryKey('getOrder', options);

/**
 * Return an order in which the caller is the buyer or the seller.
 */
export const getOrderOptions = (options: Options<GetOrderData>) => queryOptions<GetOrderResponse, AxiosError<GetOrderError>, GetOrderResponse, ReturnType<typeof getOrderQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getOrder({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getOrderQueryKey(options)
});

/**
 * Perform one of the order's `availableActions`.
 */
export const performOrderActionMutation = (options?: Partial<Options<PerformOrderActionData>>): UseMutationOptions<PerformOrderActionResponse, AxiosError<PerformOrderActionError>, Options<PerformOrderActionData>> => {
    const mutationOptions: UseMutationOptions<PerformOrderActionResponse, AxiosError<PerformOrderActionError>, Options<PerformOrderActionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await performOrderAction({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Ship a paid order, or correct the tracking of a shipped one.
 */
export const setOrderTrackingMutation = (options?: Partial<Options<SetOrderTrackingData>>): UseMutationOptions<SetOrderTrackingResponse, AxiosError<SetOrderTrackingError>, Options<SetOrderTrackingData>> => {
    const mutationOptions: UseMutationOptions<SetOrderTrackingResponse, AxiosError<SetOrderTrackingError>, Options<SetOrderTrackingData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setOrderTracking({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Withdraw the caller's open dispute.
 */
export const withdrawDisputeMutation = (options?: Partial<Options<WithdrawDisputeData>>): UseMutationOptions<WithdrawDisputeResponse, AxiosError<WithdrawDisputeError>, Options<WithdrawDisputeData>> => {
    const mutationOptions: UseMutationOptions<WithdrawDisputeResponse, AxiosError<WithdrawDisputeError>, Options<WithdrawDisputeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await withdrawDispute({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Report a problem with one of the caller's purchases.
 */
export const openDisputeMutation = (options?: Partial<Options<OpenDisputeData>>): UseMutationOptions<OpenDisputeResponse, AxiosError<OpenDisputeError>, Options<OpenDisputeData>> => {
    const mutationOptions: UseMutationOptions<OpenDisputeResponse, AxiosError<OpenDisputeError>, Options<OpenDisputeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await openDispute({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Set the seller's answer, which the buyer and the moderators see.
 */
export const answerDisputeMutation = (options?: Partial<Options<AnswerDisputeData>>): UseMutationOptions<AnswerDisputeResponse, AxiosError<AnswerDisputeError>, Options<AnswerDisputeData>> => {
    const mutationOptions: UseMutationOptions<AnswerDisputeResponse, AxiosError<AnswerDisputeError>, Options<AnswerDisputeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await answerDispute({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Process a notification of the payment gateway once. Its signature is checked before its body is parsed.
 */
export const receiveGatewayNotificationMutation = (options?: Partial<Options<ReceiveGatewayNotificationData>>): UseMutationOptions<ReceiveGatewayNotificationResponse, AxiosError<ReceiveGatewayNotificationError>, Options<ReceiveGatewayNotificationData>> => {
    const mutationOptions: UseMutationOptions<ReceiveGatewayNotificationResponse, AxiosError<ReceiveGatewayNotificationError>, Options<ReceiveGatewayNotificationData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await receiveGatewayNotification({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listPayoutsQueryKey = (options?: Options<ListPayoutsData>) => createQueryKey('listPayouts', options);

/**
 * List the payouts of the caller's shop.
 */
export const listPayoutsOptions = (options?: Options<ListPayoutsData>) => queryOptions<ListPayoutsResponse, AxiosError<ListPayoutsError>, ListPayoutsResponse, ReturnType<typeof listPayoutsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listPayouts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listPayoutsQueryKey(options)
});

export const listPayoutsInfiniteQueryKey = (options?: Options<ListPayoutsData>): QueryKey<Options<ListPayoutsData>> => createQueryKey('listPayouts', options, true);

/**
 * List the payouts of the caller's shop.
 */
export const listPayoutsInfiniteOptions = (options?: Options<ListPayoutsData>) => infiniteQueryOptions<ListPayoutsResponse, AxiosError<ListPayoutsError>, InfiniteData<ListPayoutsResponse>, QueryKey<Options<ListPayoutsData>>, string | null | Pick<QueryKey<Options<ListPayoutsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListPayoutsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listPayouts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listPayoutsInfiniteQueryKey(options)
});

export const getNextPayoutQueryKey = (options?: Options<GetNextPayoutData>) => createQueryKey('getNextPayout', options);

/**
 * Return what the caller's shop would be paid now.
 */
export const getNextPayoutOptions = (options?: Options<GetNextPayoutData>) => queryOptions<GetNextPayoutResponse, AxiosError<GetNextPayoutError>, GetNextPayoutResponse, ReturnType<typeof getNextPayoutQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getNextPayout({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getNextPayoutQueryKey(options)
});

export const listHashtagPostsQueryKey = (options: Options<ListHashtagPostsData>) => createQueryKey('listHashtagPosts', options);

/**
 * List the posts with a hashtag.
 */
export const listHashtagPostsOptions = (options: Options<ListHashtagPostsData>) => queryOptions<ListHashtagPostsResponse, AxiosError<ListHashtagPostsError>, ListHashtagPostsResponse, ReturnType<typeof listHashtagPostsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listHashtagPosts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listHashtagPostsQueryKey(options)
});

export const listHashtagPostsInfiniteQueryKey = (options: Options<ListHashtagPostsData>): QueryKey<Options<ListHashtagPostsData>> => createQueryKey('listHashtagPosts', options, true);

/**
 * List the posts with a hashtag.
 */
export const listHashtagPostsInfiniteOptions = (options: Options<ListHashtagPostsData>) => infiniteQueryOptions<ListHashtagPostsResponse, AxiosError<ListHashtagPostsError>, InfiniteData<ListHashtagPostsResponse>, QueryKey<Options<ListHashtagPostsData>>, string | null | Pick<QueryKey<Options<ListHashtagPostsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListHashtagPostsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listHashtagPosts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listHashtagPostsInfiniteQueryKey(options)
});

/**
 * Create a post. With media it has status `processing` until the pipeline has finished.
 */
export const createPostMutation = (options?: Partial<Options<CreatePostData>>): UseMutationOptions<CreatePostResponse, AxiosError<CreatePostError>, Options<CreatePostData>> => {
    const mutationOptions: UseMutationOptions<CreatePostResponse, AxiosError<CreatePostError>, Options<CreatePostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createPost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Delete one of the caller's posts with its media.
 */
export const deletePostMutation = (options?: Partial<Options<DeletePostData>>): UseMutationOptions<DeletePostResponse, AxiosError<DeletePostError>, Options<DeletePostData>> => {
    const mutationOptions: UseMutationOptions<DeletePostResponse, AxiosError<DeletePostError>, Options<DeletePostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deletePost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getPostQueryKey = (options: Options<GetPostData>) => createQueryKey('getPost', options);

/**
 * Return a post that the caller may see.
 */
export const getPostOptions = (options: Options<GetPostData>) => queryOptions<GetPostResponse, AxiosError<GetPostError>, GetPostResponse, ReturnType<typeof getPostQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getPost({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getPostQueryKey(options)
});

/**
 * Change the caption, hobby and alt texts of one of the caller's posts.
 */
export const updatePostMutation = (options?: Partial<Options<UpdatePostData>>): UseMutationOptions<UpdatePostResponse, AxiosError<UpdatePostError>, Options<UpdatePostData>> => {
    const mutationOptions: UseMutationOptions<UpdatePostResponse, AxiosError<UpdatePostError>, Options<UpdatePostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updatePost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Remove the caller's like.
 */
export const unlikePostMutation = (options?: Partial<Options<UnlikePostData>>): UseMutationOptions<UnlikePostResponse, AxiosError<UnlikePostError>, Options<UnlikePostData>> => {
    const mutationOptions: UseMutationOptions<UnlikePostResponse, AxiosError<UnlikePostError>, Options<UnlikePostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await unlikePost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Like a post.
 */
export const likePostMutation = (options?: Partial<Options<LikePostData>>): UseMutationOptions<LikePostResponse, AxiosError<LikePostError>, Options<LikePostData>> => {
    const mutationOptions: UseMutationOptions<LikePostResponse, AxiosError<LikePostError>, Options<LikePostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await likePost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listLikersQueryKey = (options: Options<ListLikersData>) => createQueryKey('listLikers', options);

/**
 * List the members who like a post.
 */
export const listLikersOptions = (options: Options<ListLikersData>) => queryOptions<ListLikersResponse, AxiosError<ListLikersError>, ListLikersResponse, ReturnType<typeof listLikersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listLikers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listLikersQueryKey(options)
});

export const listLikersInfiniteQueryKey = (options: Options<ListLikersData>): QueryKey<Options<ListLikersData>> => createQueryKey('listLikers', options, true);

/**
 * List the members who like a post.
 */
export const listLikersInfiniteOptions = (options: Options<ListLikersData>) => infiniteQueryOptions<ListLikersResponse, AxiosError<ListLikersError>, InfiniteData<ListLikersResponse>, QueryKey<Options<ListLikersData>>, string | null | Pick<QueryKey<Options<ListLikersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListLikersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listLikers({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listLikersInfiniteQueryKey(options)
});

/**
 * Remove a post from the caller's saved posts.
 */
export const unbookmarkPostMutation = (options?: Partial<Options<UnbookmarkPostData>>): UseMutationOptions<UnbookmarkPostResponse, AxiosError<UnbookmarkPostError>, Options<UnbookmarkPostData>> => {
    const mutationOptions: UseMutationOptions<UnbookmarkPostResponse, AxiosError<UnbookmarkPostError>, Options<UnbookmarkPostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await unbookmarkPost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Save a post.
 */
export const bookmarkPostMutation = (options?: Partial<Options<BookmarkPostData>>): UseMutationOptions<BookmarkPostResponse, AxiosError<BookmarkPostError>, Options<BookmarkPostData>> => {
    const mutationOptions: UseMutationOptions<BookmarkPostResponse, AxiosError<BookmarkPostError>, Options<BookmarkPostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await bookmarkPost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listBookmarkedPostsQueryKey = (options?: Options<ListBookmarkedPostsData>) => createQueryKey('listBookmarkedPosts', options);

/**
 * List the caller's saved posts.
 */
export const listBookmarkedPostsOptions = (options?: Options<ListBookmarkedPostsData>) => queryOptions<ListBookmarkedPostsResponse, AxiosError<ListBookmarkedPostsError>, ListBookmarkedPostsResponse, ReturnType<typeof listBookmarkedPostsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listBookmarkedPosts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBookmarkedPostsQueryKey(options)
});

export const listBookmarkedPostsInfiniteQueryKey = (options?: Options<ListBookmarkedPostsData>): QueryKey<Options<ListBookmarkedPostsData>> => createQueryKey('listBookmarkedPosts', options, true);

/**
 * List the caller's saved posts.
 */
export const listBookmarkedPostsInfiniteOptions = (options?: Options<ListBookmarkedPostsData>) => infiniteQueryOptions<ListBookmarkedPostsResponse, AxiosError<ListBookmarkedPostsError>, InfiniteData<ListBookmarkedPostsResponse>, QueryKey<Options<ListBookmarkedPostsData>>, string | null | Pick<QueryKey<Options<ListBookmarkedPostsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListBookmarkedPostsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listBookmarkedPosts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBookmarkedPostsInfiniteQueryKey(options)
});

export const listUserPostsQueryKey = (options: Options<ListUserPostsData>) => createQueryKey('listUserPosts', options);

/**
 * List a member's posts.
 */
export const listUserPostsOptions = (options: Options<ListUserPostsData>) => queryOptions<ListUserPostsResponse, AxiosError<ListUserPostsError>, ListUserPostsResponse, ReturnType<typeof listUserPostsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listUserPosts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listUserPostsQueryKey(options)
});

export const listUserPostsInfiniteQueryKey = (options: Options<ListUserPostsData>): QueryKey<Options<ListUserPostsData>> => createQueryKey('listUserPosts', options, true);

/**
 * List a member's posts.
 */
export const listUserPostsInfiniteOptions = (options: Options<ListUserPostsData>) => infiniteQueryOptions<ListUserPostsResponse, AxiosError<ListUserPostsError>, InfiniteData<ListUserPostsResponse>, QueryKey<Options<ListUserPostsData>>, string | null | Pick<QueryKey<Options<ListUserPostsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListUserPostsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listUserPosts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listUserPostsInfiniteQueryKey(options)
});

export const getDataExportQueryKey = (options?: Options<GetDataExportData>) => createQueryKey('getDataExport', options);

/**
 * Return the caller's latest export.
 */
export const getDataExportOptions = (options?: Options<GetDataExportData>) => queryOptions<GetDataExportResponse, AxiosError<GetDataExportError>, GetDataExportResponse, ReturnType<typeof getDataExportQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getDataExport({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getDataExportQueryKey(options)
});

/**
 * Start a ZIP archive of everything that is stored about the caller.
 */
export const requestDataExportMutation = (options?: Partial<Options<RequestDataExportData>>): UseMutationOptions<RequestDataExportResponse, AxiosError<RequestDataExportError>, Options<RequestDataExportData>> => {
    const mutationOptions: UseMutationOptions<RequestDataExportResponse, AxiosError<RequestDataExportError>, Options<RequestDataExportData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await requestDataExport({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getDataExportUrlQueryKey = (options?: Options<GetDataExportUrlData>) => createQueryKey('getDataExportUrl', options);

/**
 * Return a signed URL of the caller's ready export.
 */
export const getDataExportUrlOptions = (options?: Options<GetDataExportUrlData>) => queryOptions<GetDataExportUrlResponse, AxiosError<GetDataExportUrlError>, GetDataExportUrlResponse, ReturnType<typeof getDataExportUrlQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getDataExportUrl({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getDataExportUrlQueryKey(options)
});

export const getDeletionPreviewQueryKey = (options?: Options<GetDeletionPreviewData>) => createQueryKey('getDeletionPreview', options);

/**
 * List what deleting the caller's account would do.
 */
export const getDeletionPreviewOptions = (options?: Options<GetDeletionPreviewData>) => queryOptions<GetDeletionPreviewResponse, AxiosError<GetDeletionPreviewError>, GetDeletionPreviewResponse, ReturnType<typeof getDeletionPreviewQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getDeletionPreview({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getDeletionPreviewQueryKey(options)
});

/**
 * Delete the caller's account.
 */
export const deleteAccountMutation = (options?: Partial<Options<DeleteAccountData>>): UseMutationOptions<DeleteAccountResponse, AxiosError<DeleteAccountError>, Options<DeleteAccountData>> => {
    const mutationOptions: UseMutationOptions<DeleteAccountResponse, AxiosError<DeleteAccountError>, Options<DeleteAccountData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteAccount({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Email the one-time code that deletes the caller's account.
 */
export const requestDeletionCodeMutation = (options?: Partial<Options<RequestDeletionCodeData>>): UseMutationOptions<RequestDeletionCodeResponse, AxiosError<RequestDeletionCodeError>, Options<RequestDeletionCodeData>> => {
    const mutationOptions: UseMutationOptions<RequestDeletionCodeResponse, AxiosError<RequestDeletionCodeError>, Options<RequestDeletionCodeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await requestDeletionCode({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Return what importing an uploaded CSV file would do.
 */
export const previewImportMutation = (options?: Partial<Options<PreviewImportData>>): UseMutationOptions<PreviewImportResponse, AxiosError<PreviewImportError>, Options<PreviewImportData>> => {
    const mutationOptions: UseMutationOptions<PreviewImportResponse, AxiosError<PreviewImportError>, Options<PreviewImportData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await previewImport({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Create a draft product for each valid row that the caller's shop does not have yet.
 */
export const importProductsMutation = (options?: Partial<Options<ImportProductsData>>): UseMutationOptions<ImportProductsResponse, AxiosError<ImportProductsError>, Options<ImportProductsData>> => {
    const mutationOptions: UseMutationOptions<ImportProductsResponse, AxiosError<ImportProductsError>, Options<ImportProductsData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await importProducts({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listProductsQueryKey = (options?: Options<ListProductsData>) => createQueryKey('listProducts', options);

/**
 * List the products that can be ordered now.
 */
export const listProductsOptions = (options?: Options<ListProductsData>) => queryOptions<ListProductsResponse, AxiosError<ListProductsError>, ListProductsResponse, ReturnType<typeof listProductsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listProducts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listProductsQueryKey(options)
});

export const listProductsInfiniteQueryKey = (options?: Options<ListProductsData>): QueryKey<Options<ListProductsData>> => createQueryKey('listProducts', options, true);

/**
 * List the products that can be ordered now.
 */
export const listProductsInfiniteOptions = (options?: Options<ListProductsData>) => infiniteQueryOptions<ListProductsResponse, AxiosError<ListProductsError>, InfiniteData<ListProductsResponse>, QueryKey<Options<ListProductsData>>, string | null | Pick<QueryKey<Options<ListProductsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListProductsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listProducts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listProductsInfiniteQueryKey(options)
});

export const getProductQueryKey = (options: Options<GetProductData>) => createQueryKey('getProduct', options);

/**
 * Return a listed product, or any of the caller's own.
 */
export const getProductOptions = (options: Options<GetProductData>) => queryOptions<GetProductResponse, AxiosError<GetProductError>, GetProductResponse, ReturnType<typeof getProductQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getProduct({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getProductQueryKey(options)
});

export const listShopProductsQueryKey = (options: Options<ListShopProductsData>) => createQueryKey('listShopProducts', options);

/**
 * List a shop's products, including those that are sold out.
 */
export const listShopProductsOptions = (options: Options<ListShopProductsData>) => queryOptions<ListShopProductsResponse, AxiosError<ListShopProductsError>, ListShopProductsResponse, ReturnType<typeof listShopProductsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listShopProducts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listShopProductsQueryKey(options)
});

export const listShopProductsInfiniteQueryKey = (options: Options<ListShopProductsData>): QueryKey<Options<ListShopProductsData>> => createQueryKey('listShopProducts', options, true);

/**
 * List a shop's products, including those that are sold out.
 */
export const listShopProductsInfiniteOptions = (options: Options<ListShopProductsData>) => infiniteQueryOptions<ListShopProductsResponse, AxiosError<ListShopProductsError>, InfiniteData<ListShopProductsResponse>, QueryKey<Options<ListShopProductsData>>, string | null | Pick<QueryKey<Options<ListShopProductsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListShopProductsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listShopProducts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listShopProductsInfiniteQueryKey(options)
});

/**
 * Remove a product from the caller's saved products.
 */
export const unbookmarkProductMutation = (options?: Partial<Options<UnbookmarkProductData>>): UseMutationOptions<UnbookmarkProductResponse, AxiosError<UnbookmarkProductError>, Options<UnbookmarkProductData>> => {
    const mutationOptions: UseMutationOptions<UnbookmarkProductResponse, AxiosError<UnbookmarkProductError>, Options<UnbookmarkProductData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await unbookmarkProduct({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Save a product.
 */
export const bookmarkProductMutation = (options?: Partial<Options<BookmarkProductData>>): UseMutationOptions<BookmarkProductResponse, AxiosError<BookmarkProductError>, Options<BookmarkProductData>> => {
    const mutationOptions: UseMutationOptions<BookmarkProductResponse, AxiosError<BookmarkProductError>, Options<BookmarkProductData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await bookmarkProduct({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listBookmarkedProductsQueryKey = (options?: Options<ListBookmarkedProductsData>) => createQueryKey('listBookmarkedProducts', options);

/**
 * List the caller's saved products.
 */
export const listBookmarkedProductsOptions = (options?: Options<ListBookmarkedProductsData>) => queryOptions<ListBookmarkedProductsResponse, AxiosError<ListBookmarkedProductsError>, ListBookmarkedProductsResponse, ReturnType<typeof listBookmarkedProductsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listBookmarkedProducts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBookmarkedProductsQueryKey(options)
});

export const listBookmarkedProductsInfiniteQueryKey = (options?: Options<ListBookmarkedProductsData>): QueryKey<Options<ListBookmarkedProductsData>> => createQueryKey('listBookmarkedProducts', options, true);

/**
 * List the caller's saved products.
 */
export const listBookmarkedProductsInfiniteOptions = (options?: Options<ListBookmarkedProductsData>) => infiniteQueryOptions<ListBookmarkedProductsResponse, AxiosError<ListBookmarkedProductsError>, InfiniteData<ListBookmarkedProductsResponse>, QueryKey<Options<ListBookmarkedProductsData>>, string | null | Pick<QueryKey<Options<ListBookmarkedProductsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListBookmarkedProductsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listBookmarkedProducts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBookmarkedProductsInfiniteQueryKey(options)
});

export const listOwnProductsQueryKey = (options?: Options<ListOwnProductsData>) => createQueryKey('listOwnProducts', options);

/**
 * List the caller's products of every status.
 */
export const listOwnProductsOptions = (options?: Options<ListOwnProductsData>) => queryOptions<ListOwnProductsResponse, AxiosError<ListOwnProductsError>, ListOwnProductsResponse, ReturnType<typeof listOwnProductsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listOwnProducts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listOwnProductsQueryKey(options)
});

export const listOwnProductsInfiniteQueryKey = (options?: Options<ListOwnProductsData>): QueryKey<Options<ListOwnProductsData>> => createQueryKey('listOwnProducts', options, true);

/**
 * List the caller's products of every status.
 */
export const listOwnProductsInfiniteOptions = (options?: Options<ListOwnProductsData>) => infiniteQueryOptions<ListOwnProductsResponse, AxiosError<ListOwnProductsError>, InfiniteData<ListOwnProductsResponse>, QueryKey<Options<ListOwnProductsData>>, string | null | Pick<QueryKey<Options<ListOwnProductsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListOwnProductsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listOwnProducts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listOwnProductsInfiniteQueryKey(options)
});

/**
 * Add a physical product to the caller's shop.
 */
export const createProductMutation = (options?: Partial<Options<CreateProductData>>): UseMutationOptions<CreateProductResponse, AxiosError<CreateProductError>, Options<CreateProductData>> => {
    const mutationOptions: UseMutationOptions<CreateProductResponse, AxiosError<CreateProductError>, Options<CreateProductData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createProduct({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Delete one of the caller's products that was never listed.
 */
export const deleteProductMutation = (options?: Partial<Options<DeleteProductData>>): UseMutationOptions<DeleteProductResponse, AxiosError<DeleteProductError>, Options<DeleteProductData>> => {
    const mutationOptions: UseMutationOptions<DeleteProductResponse, AxiosError<DeleteProductError>, Options<DeleteProductData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteProduct({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Change one of the caller's products. `media` lists the kept and the new photos in order.
 */
export const updateProductMutation = (options?: Partial<Options<UpdateProductData>>): UseMutationOptions<UpdateProductResponse, AxiosError<UpdateProductError>, Options<UpdateProductData>> => {
    const mutationOptions: UseMutationOptions<UpdateProductResponse, AxiosError<UpdateProductError>, Options<UpdateProductData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateProduct({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Publish or archive one of the caller's products.
 */
export const setProductStatusMutation = (options?: Partial<Options<SetProductStatusData>>): UseMutationOptions<SetProductStatusResponse, AxiosError<SetProductStatusError>, Options<SetProductStatusData>> => {
    const mutationOptions: UseMutationOptions<SetProductStatusResponse, AxiosError<SetProductStatusError>, Options<SetProductStatusData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setProductStatus({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Set the stock of one of the caller's products.
 */
export const setProductStockMutation = (options?: Partial<Options<SetProductStockData>>): UseMutationOptions<SetProductStockResponse, AxiosError<SetProductStockError>, Options<SetProductStockData>> => {
    const mutationOptions: UseMutationOptions<SetProductStockResponse, AxiosError<SetProductStockError>, Options<SetProductStockData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setProductStock({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listLinkableProductsQueryKey = (options?: Options<ListLinkableProductsData>) => createQueryKey('listLinkableProducts', options);

/**
 * List the newest products that the caller sells or has bought, as suggestions for a link.
 */
export const listLinkableProductsOptions = (options?: Options<ListLinkableProductsData>) => queryOptions<ListLinkableProductsResponse, AxiosError<ListLinkableProductsError>, ListLinkableProductsResponse, ReturnType<typeof listLinkableProductsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listLinkableProducts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listLinkableProductsQueryKey(options)
});

export const listCommunityPostsQueryKey = (options: Options<ListCommunityPostsData>) => createQueryKey('listCommunityPosts', options);

/**
 * List the posts that link a product, except its seller's own.
 */
export const listCommunityPostsOptions = (options: Options<ListCommunityPostsData>) => queryOptions<ListCommunityPostsResponse, AxiosError<ListCommunityPostsError>, ListCommunityPostsResponse, ReturnType<typeof listCommunityPostsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCommunityPosts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCommunityPostsQueryKey(options)
});

export const listCommunityPostsInfiniteQueryKey = (options: Options<ListCommunityPostsData>): QueryKey<Options<ListCommunityPostsData>> => createQueryKey('listCommunityPosts', options, true);

/**
 * List the posts that link a product, except its seller's own.
 */
export const listCommunityPostsInfiniteOptions = (options: Options<ListCommunityPostsData>) => infiniteQueryOptions<ListCommunityPostsResponse, AxiosError<ListCommunityPostsError>, InfiniteData<ListCommunityPostsResponse>, QueryKey<Options<ListCommunityPostsData>>, string | null | Pick<QueryKey<Options<ListCommunityPostsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListCommunityPostsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listCommunityPosts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCommunityPostsInfiniteQueryKey(options)
});

/**
 * Create a project.
 */
export const createProjectMutation = (options?: Partial<Options<CreateProjectData>>): UseMutationOptions<CreateProjectResponse, AxiosError<CreateProjectError>, Options<CreateProjectData>> => {
    const mutationOptions: UseMutationOptions<CreateProjectResponse, AxiosError<CreateProjectError>, Options<CreateProjectData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createProject({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listUserProjectsQueryKey = (options: Options<ListUserProjectsData>) => createQueryKey('listUserProjects', options);

/**
 * List a member's projects, newest first.
 */
export const listUserProjectsOptions = (options: Options<ListUserProjectsData>) => queryOptions<ListUserProjectsResponse, AxiosError<ListUserProjectsError>, ListUserProjectsResponse, ReturnType<typeof listUserProjectsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listUserProjects({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listUserProjectsQueryKey(options)
});

export const listUserProjectsInfiniteQueryKey = (options: Options<ListUserProjectsData>): QueryKey<Options<ListUserProjectsData>> => createQueryKey('listUserProjects', options, true);

/**
 * List a member's projects, newest first.
 */
export const listUserProjectsInfiniteOptions = (options: Options<ListUserProjectsData>) => infiniteQueryOptions<ListUserProjectsResponse, AxiosError<ListUserProjectsError>, InfiniteData<ListUserProjectsResponse>, QueryKey<Options<ListUserProjectsData>>, string | null | Pick<QueryKey<Options<ListUserProjectsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListUserProjectsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listUserProjects({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listUserProjectsInfiniteQueryKey(options)
});

/**
 * Delete one of the caller's projects. Its posts stay.
 */
export const deleteProjectMutation = (options?: Partial<Options<DeleteProjectData>>): UseMutationOptions<DeleteProjectResponse, AxiosError<DeleteProjectError>, Options<DeleteProjectData>> => {
    const mutationOptions: UseMutationOptions<DeleteProjectResponse, AxiosError<DeleteProjectError>, Options<DeleteProjectData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteProject({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getProjectQueryKey = (options: Options<GetProjectData>) => createQueryKey('getProject', options);

/**
 * Return a project.
 */
export const getProjectOptions = (options: Options<GetProjectData>) => queryOptions<GetProjectResponse, AxiosError<GetProjectError>, GetProjectResponse, ReturnType<typeof getProjectQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getProject({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getProjectQueryKey(options)
});

/**
 * Change one of the caller's projects.
 */
export const updateProjectMutation = (options?: Partial<Options<UpdateProjectData>>): UseMutationOptions<UpdateProjectResponse, AxiosError<UpdateProjectError>, Options<UpdateProjectData>> => {
    const mutationOptions: UseMutationOptions<UpdateProjectResponse, AxiosError<UpdateProjectError>, Options<UpdateProjectData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateProject({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listProjectPostsQueryKey = (options: Options<ListProjectPostsData>) => createQueryKey('listProjectPosts', options);

/**
 * List a project's posts, oldest first.
 */
export const listProjectPostsOptions = (options: Options<ListProjectPostsData>) => queryOptions<ListProjectPostsResponse, AxiosError<ListProjectPostsError>, ListProjectPostsResponse, ReturnType<typeof listProjectPostsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listProjectPosts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listProjectPostsQueryKey(options)
});

export const listProjectPostsInfiniteQueryKey = (options: Options<ListProjectPostsData>): QueryKey<Options<ListProjectPostsData>> => createQueryKey('listProjectPosts', options, true);

/**
 * List a project's posts, oldest first.
 */
export const listProjectPostsInfiniteOptions = (options: Options<ListProjectPostsData>) => infiniteQueryOptions<ListProjectPostsResponse, AxiosError<ListProjectPostsError>, InfiniteData<ListProjectPostsResponse>, QueryKey<Options<ListProjectPostsData>>, string | null | Pick<QueryKey<Options<ListProjectPostsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListProjectPostsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listProjectPosts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listProjectPostsInfiniteQueryKey(options)
});

/**
 * Stop following a project.
 */
export const unfollowProjectMutation = (options?: Partial<Options<UnfollowProjectData>>): UseMutationOptions<UnfollowProjectResponse, AxiosError<UnfollowProjectError>, Options<UnfollowProjectData>> => {
    const mutationOptions: UseMutationOptions<UnfollowProjectResponse, AxiosError<UnfollowProjectError>, Options<UnfollowProjectData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await unfollowProject({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Get notified of a project's new posts and listings.
 */
export const followProjectMutation = (options?: Partial<Options<FollowProjectData>>): UseMutationOptions<FollowProjectResponse, AxiosError<FollowProjectError>, Options<FollowProjectData>> => {
    const mutationOptions: UseMutationOptions<FollowProjectResponse, AxiosError<FollowProjectError>, Options<FollowProjectData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await followProject({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listCountriesQueryKey = (options?: Options<ListCountriesData>) => createQueryKey('listCountries', options);

/**
 * List the countries of shops and addresses.
 */
export const listCountriesOptions = (options?: Options<ListCountriesData>) => queryOptions<ListCountriesResponse, AxiosError<ListCountriesError>, ListCountriesResponse, ReturnType<typeof listCountriesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCountries({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCountriesQueryKey(options)
});

export const listCurrenciesQueryKey = (options?: Options<ListCurrenciesData>) => createQueryKey('listCurrencies', options);

/**
 * List the currencies with their exchange rates.
 */
export const listCurrenciesOptions = (options?: Options<ListCurrenciesData>) => queryOptions<ListCurrenciesResponse, AxiosError<ListCurrenciesError>, ListCurrenciesResponse, ReturnType<typeof listCurrenciesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCurrencies({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCurrenciesQueryKey(options)
});

export const getProfileQueryKey = (options: Options<GetProfileData>) => createQueryKey('getProfile', options);

/**
 * Return a member's profile.
 */
export const getProfileOptions = (options: Options<GetProfileData>) => queryOptions<GetProfileResponse, AxiosError<GetProfileError>, GetProfileResponse, ReturnType<typeof getProfileQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getProfile({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getProfileQueryKey(options)
});

export const listFollowersQueryKey = (options: Options<ListFollowersData>) => createQueryKey('listFollowers', options);

/**
 * List a member's followers.
 */
export const listFollowersOptions = (options: Options<ListFollowersData>) => queryOptions<ListFollowersResponse, AxiosError<ListFollowersError>, ListFollowersResponse, ReturnType<typeof listFollowersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listFollowers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listFollowersQueryKey(options)
});

export const listFollowersInfiniteQueryKey = (options: Options<ListFollowersData>): QueryKey<Options<ListFollowersData>> => createQueryKey('listFollowers', options, true);

/**
 * List a member's followers.
 */
export const listFollowersInfiniteOptions = (options: Options<ListFollowersData>) => infiniteQueryOptions<ListFollowersResponse, AxiosError<ListFollowersError>, InfiniteData<ListFollowersResponse>, QueryKey<Options<ListFollowersData>>, string | null | Pick<QueryKey<Options<ListFollowersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListFollowersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listFollowers({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listFollowersInfiniteQueryKey(options)
});

export const listFolloweesQueryKey = (options: Options<ListFolloweesData>) => createQueryKey('listFollowees', options);

/**
 * List the members whom a member follows.
 */
export const listFolloweesOptions = (options: Options<ListFolloweesData>) => queryOptions<ListFolloweesResponse, AxiosError<ListFolloweesError>, ListFolloweesResponse, ReturnType<typeof listFolloweesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listFollowees({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listFolloweesQueryKey(options)
});

export const listFolloweesInfiniteQueryKey = (options: Options<ListFolloweesData>): QueryKey<Options<ListFolloweesData>> => createQueryKey('listFollowees', options, true);

/**
 * List the members whom a member follows.
 */
export const listFolloweesInfiniteOptions = (options: Options<ListFolloweesData>) => infiniteQueryOptions<ListFolloweesResponse, AxiosError<ListFolloweesError>, InfiniteData<ListFolloweesResponse>, QueryKey<Options<ListFolloweesData>>, string | null | Pick<QueryKey<Options<ListFolloweesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListFolloweesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listFollowees({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listFolloweesInfiniteQueryKey(options)
});

/**
 * Stop following a member.
 */
export const unfollowUserMutation = (options?: Partial<Options<UnfollowUserData>>): UseMutationOptions<UnfollowUserResponse, AxiosError<UnfollowUserError>, Options<UnfollowUserData>> => {
    const mutationOptions: UseMutationOptions<UnfollowUserResponse, AxiosError<UnfollowUserError>, Options<UnfollowUserData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await unfollowUser({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Follow a member.
 */
export const followUserMutation = (options?: Partial<Options<FollowUserData>>): UseMutationOptions<FollowUserResponse, AxiosError<FollowUserError>, Options<FollowUserData>> => {
    const mutationOptions: UseMutationOptions<FollowUserResponse, AxiosError<FollowUserError>, Options<FollowUserData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await followUser({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Remove the caller's block of a member.
 */
export const unblockUserMutation = (options?: Partial<Options<UnblockUserData>>): UseMutationOptions<UnblockUserResponse, AxiosError<UnblockUserError>, Options<UnblockUserData>> => {
    const mutationOptions: UseMutationOptions<UnblockUserResponse, AxiosError<UnblockUserError>, Options<UnblockUserData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await unblockUser({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Block a member, which also ends the follows in both directions.
 */
export const blockUserMutation = (options?: Partial<Options<BlockUserData>>): UseMutationOptions<BlockUserResponse, AxiosError<BlockUserError>, Options<BlockUserData>> => {
    const mutationOptions: UseMutationOptions<BlockUserResponse, AxiosError<BlockUserError>, Options<BlockUserData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await blockUser({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listBlockedUsersQueryKey = (options?: Options<ListBlockedUsersData>) => createQueryKey('listBlockedUsers', options);

/**
 * List the members whom the caller has blocked.
 */
export const listBlockedUsersOptions = (options?: Options<ListBlockedUsersData>) => queryOptions<ListBlockedUsersResponse, AxiosError<ListBlockedUsersError>, ListBlockedUsersResponse, ReturnType<typeof listBlockedUsersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listBlockedUsers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBlockedUsersQueryKey(options)
});

export const listBlockedUsersInfiniteQueryKey = (options?: Options<ListBlockedUsersData>): QueryKey<Options<ListBlockedUsersData>> => createQueryKey('listBlockedUsers', options, true);

/**
 * List the members whom the caller has blocked.
 */
export const listBlockedUsersInfiniteOptions = (options?: Options<ListBlockedUsersData>) => infiniteQueryOptions<ListBlockedUsersResponse, AxiosError<ListBlockedUsersError>, InfiniteData<ListBlockedUsersResponse>, QueryKey<Options<ListBlockedUsersData>>, string | null | Pick<QueryKey<Options<ListBlockedUsersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListBlockedUsersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listBlockedUsers({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBlockedUsersInfiniteQueryKey(options)
});

/**
 * Review an item of a delivered order, once.
 */
export const createReviewMutation = (options?: Partial<Options<CreateReviewData>>): UseMutationOptions<CreateReviewResponse, AxiosError<CreateReviewError>, Options<CreateReviewData>> => {
    const mutationOptions: UseMutationOptions<CreateReviewResponse, AxiosError<CreateReviewError>, Options<CreateReviewData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createReview({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Set the seller's reply to a review of the caller's shop.
 */
export const replyToReviewMutation = (options?: Partial<Options<ReplyToReviewData>>): UseMutationOptions<ReplyToReviewResponse, AxiosError<ReplyToReviewError>, Options<ReplyToReviewData>> => {
    const mutationOptions: UseMutationOptions<ReplyToReviewResponse, AxiosError<ReplyToReviewError>, Options<ReplyToReviewData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await replyToReview({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listProductReviewsQueryKey = (options: Options<ListProductReviewsData>) => createQueryKey('listProductReviews', options);

/**
 * List a product's reviews, newest first.
 */
export const listProductReviewsOptions = (options: Options<ListProductReviewsData>) => queryOptions<ListProductReviewsResponse, AxiosError<ListProductReviewsError>, ListProductReviewsResponse, ReturnType<typeof listProductReviewsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listProductReviews({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listProductReviewsQueryKey(options)
});

export const listProductReviewsInfiniteQueryKey = (options: Options<ListProductReviewsData>): QueryKey<Options<ListProductReviewsData>> => createQueryKey('listProductReviews', options, true);

/**
 * List a product's reviews, newest first.
 */
export const listProductReviewsInfiniteOptions = (options: Options<ListProductReviewsData>) => infiniteQueryOptions<ListProductReviewsResponse, AxiosError<ListProductReviewsError>, InfiniteData<ListProductReviewsResponse>, QueryKey<Options<ListProductReviewsData>>, string | null | Pick<QueryKey<Options<ListProductReviewsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListProductReviewsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listProductReviews({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listProductReviewsInfiniteQueryKey(options)
});

export const listShopReviewsQueryKey = (options: Options<ListShopReviewsData>) => createQueryKey('listShopReviews', options);

/**
 * List the reviews of all of a shop's products, newest first.
 */
export const listShopReviewsOptions = (options: Options<ListShopReviewsData>) => queryOptions<ListShopReviewsResponse, AxiosError<ListShopReviewsError>, ListShopReviewsResponse, ReturnType<typeof listShopReviewsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listShopReviews({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listShopReviewsQueryKey(options)
});

export const listShopReviewsInfiniteQueryKey = (options: Options<ListShopReviewsData>): QueryKey<Options<ListShopReviewsData>> => createQueryKey('listShopReviews', options, true);

/**
 * List the reviews of all of a shop's products, newest first.
 */
export const listShopReviewsInfiniteOptions = (options: Options<ListShopReviewsData>) => infiniteQueryOptions<ListShopReviewsResponse, AxiosError<ListShopReviewsError>, InfiniteData<ListShopReviewsResponse>, QueryKey<Options<ListShopReviewsData>>, string | null | Pick<QueryKey<Options<ListShopReviewsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListShopReviewsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listShopReviews({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listShopReviewsInfiniteQueryKey(options)
});

export const getShopRatingQueryKey = (options: Options<GetShopRatingData>) => createQueryKey('getShopRating', options);

/**
 * Count the ratings of all of a shop's products.
 */
export const getShopRatingOptions = (options: Options<GetShopRatingData>) => queryOptions<GetShopRatingResponse, AxiosError<GetShopRatingError>, GetShopRatingResponse, ReturnType<typeof getShopRatingQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getShopRating({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getShopRatingQueryKey(options)
});

export const searchUsersQueryKey = (options: Options<SearchUsersData>) => createQueryKey('searchUsers', options);

/**
 * Return the best matches by name or handle.
 */
export const searchUsersOptions = (options: Options<SearchUsersData>) => queryOptions<SearchUsersResponse, AxiosError<SearchUsersError>, SearchUsersResponse, ReturnType<typeof searchUsersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await searchUsers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: searchUsersQueryKey(options)
});

export const searchHashtagsQueryKey = (options: Options<SearchHashtagsData>) => createQueryKey('searchHashtags', options);

/**
 * Return the best matching hashtags.
 */
export const searchHashtagsOptions = (options: Options<SearchHashtagsData>) => queryOptions<SearchHashtagsResponse, AxiosError<SearchHashtagsError>, SearchHashtagsResponse, ReturnType<typeof searchHashtagsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await searchHashtags({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: searchHashtagsQueryKey(options)
});

export const searchChannelsQueryKey = (options: Options<SearchChannelsData>) => createQueryKey('searchChannels', options);

/**
 * Return the best matching channels.
 */
export const searchChannelsOptions = (options: Options<SearchChannelsData>) => queryOptions<SearchChannelsResponse, AxiosError<SearchChannelsError>, SearchChannelsResponse, ReturnType<typeof searchChannelsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await searchChannels({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: searchChannelsQueryKey(options)
});

export const searchProductsQueryKey = (options: Options<SearchProductsData>) => createQueryKey('searchProducts', options);

/**
 * Return the products for sale with the best matching titles, then those whose description has the words.
 */
export const searchProductsOptions = (options: Options<SearchProductsData>) => queryOptions<SearchProductsResponse, AxiosError<SearchProductsError>, SearchProductsResponse, ReturnType<typeof searchProductsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await searchProducts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: searchProductsQueryKey(options)
});

export const listRelatedHobbiesQueryKey = (options: Options<ListRelatedHobbiesData>) => createQueryKey('listRelatedHobbies', options);

/**
 * Return hobbies with a similar name, followed by the caller's own.
 */
export const listRelatedHobbiesOptions = (options: Options<ListRelatedHobbiesData>) => queryOptions<ListRelatedHobbiesResponse, AxiosError<ListRelatedHobbiesError>, ListRelatedHobbiesResponse, ReturnType<typeof listRelatedHobbiesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listRelatedHobbies({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listRelatedHobbiesQueryKey(options)
});

export const getShopQueryKey = (options: Options<GetShopData>) => createQueryKey('getShop', options);

/**
 * Return a shop's public details.
 */
export const getShopOptions = (options: Options<GetShopData>) => queryOptions<GetShopResponse, AxiosError<GetShopError>, GetShopResponse, ReturnType<typeof getShopQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getShop({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getShopQueryKey(options)
});

export const getOwnShopQueryKey = (options?: Options<GetOwnShopData>) => createQueryKey('getOwnShop', options);

/**
 * Return the caller's shop, if there is one.
 */
export const getOwnShopOptions = (options?: Options<GetOwnShopData>) => queryOptions<GetOwnShopResponse, AxiosError<GetOwnShopError>, GetOwnShopResponse, ReturnType<typeof getOwnShopQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getOwnShop({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getOwnShopQueryKey(options)
});

/**
 * Create or change the caller's shop. A new currency turns its listed products into drafts.
 */
export const saveShopMutation = (options?: Partial<Options<SaveShopData>>): UseMutationOptions<SaveShopResponse, AxiosError<SaveShopError>, Options<SaveShopData>> => {
    const mutationOptions: UseMutationOptions<SaveShopResponse, AxiosError<SaveShopError>, Options<SaveShopData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await saveShop({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Stop or resume taking orders.
 */
export const pauseShopMutation = (options?: Partial<Options<PauseShopData>>): UseMutationOptions<PauseShopResponse, AxiosError<PauseShopError>, Options<PauseShopData>> => {
    const mutationOptions: UseMutationOptions<PauseShopResponse, AxiosError<PauseShopError>, Options<PauseShopData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await pauseShop({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Submit a bank account to the payment gateway for verification.
 */
export const setPayoutAccountMutation = (options?: Partial<Options<SetPayoutAccountData>>): UseMutationOptions<SetPayoutAccountResponse, AxiosError<SetPayoutAccountError>, Options<SetPayoutAccountData>> => {
    const mutationOptions: UseMutationOptions<SetPayoutAccountResponse, AxiosError<SetPayoutAccountError>, Options<SetPayoutAccountData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setPayoutAccount({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Add a shipping option.
 */
export const createShippingOptionMutation = (options?: Partial<Options<CreateShippingOptionData>>): UseMutationOptions<CreateShippingOptionResponse, AxiosError<CreateShippingOptionError>, Options<CreateShippingOptionData>> => {
    const mutationOptions: UseMutationOptions<CreateShippingOptionResponse, AxiosError<CreateShippingOptionError>, Options<CreateShippingOptionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createShippingOption({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Delete a shipping option.
 */
export const deleteShippingOptionMutation = (options?: Partial<Options<DeleteShippingOptionData>>): UseMutationOptions<DeleteShippingOptionResponse, AxiosError<DeleteShippingOptionError>, Options<DeleteShippingOptionData>> => {
    const mutationOptions: UseMutationOptions<DeleteShippingOptionResponse, AxiosError<DeleteShippingOptionError>, Options<DeleteShippingOptionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteShippingOption({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Change a shipping option.
 */
export const updateShippingOptionMutation = (options?: Partial<Options<UpdateShippingOptionData>>): UseMutationOptions<UpdateShippingOptionResponse, AxiosError<UpdateShippingOptionError>, Options<UpdateShippingOptionData>> => {
    const mutationOptions: UseMutationOptions<UpdateShippingOptionResponse, AxiosError<UpdateShippingOptionError>, Options<UpdateShippingOptionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateShippingOption({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listThreadsQueryKey = (options: Options<ListThreadsData>) => createQueryKey('listThreads', options);

/**
 * List a channel's threads by their latest reply. The first page starts with the pinned ones, beyond `limit`.
 */
export const listThreadsOptions = (options: Options<ListThreadsData>) => queryOptions<ListThreadsResponse, AxiosError<ListThreadsError>, ListThreadsResponse, ReturnType<typeof listThreadsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listThreads({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listThreadsQueryKey(options)
});

export const listThreadsInfiniteQueryKey = (options: Options<ListThreadsData>): QueryKey<Options<ListThreadsData>> => createQueryKey('listThreads', options, true);

/**
 * List a channel's threads by their latest reply. The first page starts with the pinned ones, beyond `limit`.
 */
export const listThreadsInfiniteOptions = (options: Options<ListThreadsData>) => infiniteQueryOptions<ListThreadsResponse, AxiosError<ListThreadsError>, InfiniteData<ListThreadsResponse>, QueryKey<Options<ListThreadsData>>, string | null | Pick<QueryKey<Options<ListThreadsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListThreadsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listThreads({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listThreadsInfiniteQueryKey(options)
});

/**
 * Start a thread in a joined channel. With photos it has status `processing` until the pipeline has finished.
 */
export const createThreadMutation = (options?: Partial<Options<CreateThreadData>>): UseMutationOptions<CreateThreadResponse, AxiosError<CreateThreadError>, Options<CreateThreadData>> => {
    const mutationOptions: UseMutationOptions<CreateThreadResponse, AxiosError<CreateThreadError>, Options<CreateThreadData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createThread({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Delete a thread that the caller wrote, or that is in a channel that the caller moderates.
 */
export const deleteThreadMutation = (options?: Partial<Options<DeleteThreadData>>): UseMutationOptions<DeleteThreadResponse, AxiosError<DeleteThreadError>, Options<DeleteThreadData>> => {
    const mutationOptions: UseMutationOptions<DeleteThreadResponse, AxiosError<DeleteThreadError>, Options<DeleteThreadData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteThread({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getThreadQueryKey = (options: Options<GetThreadData>) => createQueryKey('getThread', options);

/**
 * Return one thread.
 */
export const getThreadOptions = (options: Options<GetThreadData>) => queryOptions<GetThreadResponse, AxiosError<GetThreadError>, GetThreadResponse, ReturnType<typeof getThreadQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getThread({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getThreadQueryKey(options)
});

/**
 * Change the title and body of one of the caller's threads.
 */
export const updateThreadMutation = (options?: Partial<Options<UpdateThreadData>>): UseMutationOptions<UpdateThreadResponse, AxiosError<UpdateThreadError>, Options<UpdateThreadData>> => {
    const mutationOptions: UseMutationOptions<UpdateThreadResponse, AxiosError<UpdateThreadError>, Options<UpdateThreadData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateThread({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Pin or lock a thread in a channel that the caller moderates.
 */
export const moderateThreadMutation = (options?: Partial<Options<ModerateThreadData>>): UseMutationOptions<ModerateThreadResponse, AxiosError<ModerateThreadError>, Options<ModerateThreadData>> => {
    const mutationOptions: UseMutationOptions<ModerateThreadResponse, AxiosError<ModerateThreadError>, Options<ModerateThreadData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await moderateThread({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listThreadCommentsQueryKey = (options: Options<ListThreadCommentsData>) => createQueryKey('listThreadComments', options);

/**
 * List a thread's top-level comments, oldest first.
 */
export const listThreadCommentsOptions = (options: Options<ListThreadCommentsData>) => queryOptions<ListThreadCommentsResponse, AxiosError<ListThreadCommentsError>, ListThreadCommentsResponse, ReturnType<typeof listThreadCommentsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listThreadComments({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listThreadCommentsQueryKey(options)
});

export const listThreadCommentsInfiniteQueryKey = (options: Options<ListThreadCommentsData>): QueryKey<Options<ListThreadCommentsData>> => createQueryKey('listThreadComments', options, true);

/**
 * List a thread's top-level comments, oldest first.
 */
export const listThreadCommentsInfiniteOptions = (options: Options<ListThreadCommentsData>) => infiniteQueryOptions<ListThreadCommentsResponse, AxiosError<ListThreadCommentsError>, InfiniteData<ListThreadCommentsResponse>, QueryKey<Options<ListThreadCommentsData>>, string | null | Pick<QueryKey<Options<ListThreadCommentsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListThreadCommentsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listThreadComments({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listThreadCommentsInfiniteQueryKey(options)
});

/**
 * Reply to a thread, or to one of its comments.
 */
export const createThreadCommentMutation = (options?: Partial<Options<CreateThreadCommentData>>): UseMutationOptions<CreateThreadCommentResponse, AxiosError<CreateThreadCommentError>, Options<CreateThreadCommentData>> => {
    const mutationOptions: UseMutationOptions<CreateThreadCommentResponse, AxiosError<CreateThreadCommentError>, Options<CreateThreadCommentData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createThreadComment({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getWalletQueryKey = (options?: Options<GetWalletData>) => createQueryKey('getWallet', options);

/**
 * Return the caller's balance, and the packs that the stores sell.
 */
export const getWalletOptions = (options?: Options<GetWalletData>) => queryOptions<GetWalletResponse, AxiosError<GetWalletError>, GetWalletResponse, ReturnType<typeof getWalletQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getWallet({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getWalletQueryKey(options)
});

export const listTokenEntriesQueryKey = (options?: Options<ListTokenEntriesData>) => createQueryKey('listTokenEntries', options);

/**
 * List the caller's ledger entries.
 */
export const listTokenEntriesOptions = (options?: Options<ListTokenEntriesData>) => queryOptions<ListTokenEntriesResponse, AxiosError<ListTokenEntriesError>, ListTokenEntriesResponse, ReturnType<typeof listTokenEntriesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listTokenEntries({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listTokenEntriesQueryKey(options)
});

export const listTokenEntriesInfiniteQueryKey = (options?: Options<ListTokenEntriesData>): QueryKey<Options<ListTokenEntriesData>> => createQueryKey('listTokenEntries', options, true);

/**
 * List the caller's ledger entries.
 */
export const listTokenEntriesInfiniteOptions = (options?: Options<ListTokenEntriesData>) => infiniteQueryOptions<ListTokenEntriesResponse, AxiosError<ListTokenEntriesError>, InfiniteData<ListTokenEntriesResponse>, QueryKey<Options<ListTokenEntriesData>>, string | null | Pick<QueryKey<Options<ListTokenEntriesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListTokenEntriesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listTokenEntries({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listTokenEntriesInfiniteQueryKey(options)
});

/**
 * Verify a purchase with its store, and credit it once. A repeated receipt returns the same result.
 */
export const submitReceiptMutation = (options?: Partial<Options<SubmitReceiptData>>): UseMutationOptions<SubmitReceiptResponse, AxiosError<SubmitReceiptError>, Options<SubmitReceiptData>> => {
    const mutationOptions: UseMutationOptions<SubmitReceiptResponse, AxiosError<SubmitReceiptError>, Options<SubmitReceiptData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await submitReceipt({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Order a token pack, which is credited once it has been paid on the payment page.
 */
export const createPackOrderMutation = (options?: Partial<Options<CreatePackOrderData>>): UseMutationOptions<CreatePackOrderResponse, AxiosError<CreatePackOrderError>, Options<CreatePackOrderData>> => {
    const mutationOptions: UseMutationOptions<CreatePackOrderResponse, AxiosError<CreatePackOrderError>, Options<CreatePackOrderData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createPackOrder({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Send tokens to another member, who earns the creator's share of them.
 */
export const sendTokensMutation = (options?: Partial<Options<SendTokensData>>): UseMutationOptions<SendTokensResponse, AxiosError<SendTokensError>, Options<SendTokensData>> => {
    const mutationOptions: UseMutationOptions<SendTokensResponse, AxiosError<SendTokensError>, Options<SendTokensData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await sendTokens({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Process an App Store Server Notification of version 2 once.
 */
export const receiveAppStoreNotificationMutation = (options?: Partial<Options<ReceiveAppStoreNotificationData>>): UseMutationOptions<ReceiveAppStoreNotificationResponse, AxiosError<ReceiveAppStoreNotificationError>, Options<ReceiveAppStoreNotificationData>> => {
    const mutationOptions: UseMutationOptions<ReceiveAppStoreNotificationResponse, AxiosError<ReceiveAppStoreNotificationError>, Options<ReceiveAppStoreNotificationData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await receiveAppStoreNotification({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getTrendingQueryKey = (options?: Options<GetTrendingData>) => createQueryKey('getTrending', options);

/**
 * Return the trending hobbies and hashtags.
 */
export const getTrendingOptions = (options?: Options<GetTrendingData>) => queryOptions<GetTrendingResponse, AxiosError<GetTrendingError>, GetTrendingResponse, ReturnType<typeof getTrendingQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getTrending({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getTrendingQueryKey(options)
});

export const listSuggestedCreatorsQueryKey = (options?: Options<ListSuggestedCreatorsData>) => createQueryKey('listSuggestedCreators', options);

/**
 * List authors in the caller's hobbies whom the caller does not follow.
 */
export const listSuggestedCreatorsOptions = (options?: Options<ListSuggestedCreatorsData>) => queryOptions<ListSuggestedCreatorsResponse, AxiosError<ListSuggestedCreatorsError>, ListSuggestedCreatorsResponse, ReturnType<typeof listSuggestedCreatorsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listSuggestedCreators({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSuggestedCreatorsQueryKey(options)
});
