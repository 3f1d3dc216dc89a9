// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

import type { Client, Options as Options2, TDataShape } from './client';
import { client } from './client.gen';
import type { CheckLivenessData, CheckLivenessErrors, CheckLivenessResponses, CreatePostData, CreatePostErrors, CreatePostResponses, CreateUploadUrlData, CreateUploadUrlErrors, CreateUploadUrlResponses, DeleteAvatarData, DeleteAvatarErrors, DeleteAvatarResponses, DeletePostData, DeletePostErrors, DeletePostResponses, DeleteSessionData, DeleteSessionErrors, DeleteSessionResponses, GetAccountData, GetAccountErrors, GetAccountResponses, GetFeedData, GetFeedErrors, GetFeedResponses, GetHobbyCatalogData, GetHobbyCatalogErrors, GetHobbyCatalogResponses, GetPostData, GetPostErrors, GetPostResponses, LikePostData, LikePostErrors, LikePostResponses, RequestSignInCodeData, RequestSignInCodeErrors, RequestSignInCodeResponses, SetAvatarData, SetAvatarErrors, SetAvatarResponses, SetHobbiesData, SetHobbiesErrors, SetHobbiesResponses, UnlikePostData, UnlikePostErrors, UnlikePostResponses, UpdateProfileData, UpdateProfileErrors, UpdateProfileResponses, VerifySignInCodeData, VerifySignInCodeErrors, VerifySignInCodeResponses } from './types.gen';
import { zCheckLivenessResponse, zCreatePostResponse, zCreateUploadUrlResponse, zDeleteAvatarResponse, zDeletePostResponse, zDeleteSessionResponse, zGetAccountResponse, zGetFeedResponse, zGetHobbyCatalogResponse, zGetPostResponse, zLikePostResponse, zRequestSignInCodeResponse, zSetAvatarResponse, zSetHobbiesResponse, zUnlikePostResponse, zUpdateProfileResponse, zVerifySignInCodeResponse } from './zod.gen';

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
 * Answer while the process serves requests. The app uses this as its reachability check.
 */
export const checkLiveness = <ThrowOnError extends boolean = true>(options?: Options<CheckLivenessData, ThrowOnError>) => (options?.client ?? client).get<CheckLivenessResponses, CheckLivenessErrors, ThrowOnError>({
    responseValidator: async (data) => await zCheckLivenessResponse.parseAsync(data),
    url: '/health/live',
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
