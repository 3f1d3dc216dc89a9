// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

import { type InfiniteData, infiniteQueryOptions, queryOptions, type UseMutationOptions } from '@tanstack/react-query';
import type { AxiosError } from 'axios';

import { client } from '../client.gen';
import { checkLiveness, createPost, createUploadUrl, deleteAvatar, deletePost, deleteSession, getAccount, getFeed, getHobbyCatalog, getPost, likePost, type Options, requestSignInCode, setAvatar, setHobbies, unlikePost, updateProfile, verifySignInCode } from '../sdk.gen';
import type { CheckLivenessData, CheckLivenessError, CheckLivenessResponse, CreatePostData, CreatePostError, CreatePostResponse, CreateUploadUrlData, CreateUploadUrlError, CreateUploadUrlResponse, DeleteAvatarData, DeleteAvatarError, DeleteAvatarResponse, DeletePostData, DeletePostError, DeletePostResponse, DeleteSessionData, DeleteSessionError, DeleteSessionResponse, GetAccountData, GetAccountError, GetAccountResponse, GetFeedData, GetFeedError, GetFeedResponse, GetHobbyCatalogData, GetHobbyCatalogError, GetHobbyCatalogResponse, GetPostData, GetPostError, GetPostResponse, LikePostData, LikePostError, LikePostResponse, RequestSignInCodeData, RequestSignInCodeError, RequestSignInCodeResponse, SetAvatarData, SetAvatarError, SetAvatarResponse, SetHobbiesData, SetHobbiesError, SetHobbiesResponse, UnlikePostData, UnlikePostError, UnlikePostResponse, UpdateProfileData, UpdateProfileError, UpdateProfileResponse, VerifySignInCodeData, VerifySignInCodeError, VerifySignInCodeResponse } from '../types.gen';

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
