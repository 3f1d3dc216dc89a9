// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

export const SignInCodeRequestSchema = {
    additionalProperties: false,
    properties: {
        email: {
            maxLength: 320,
            type: 'string'
        }
    },
    required: [
        'email'
    ],
    type: 'object'
} as const;

export const SignInChallengeResponseSchema = {
    properties: {
        challengeId: {
            format: 'uuid',
            type: 'string'
        }
    },
    required: [
        'challengeId'
    ],
    type: 'object'
} as const;

export const ErrorResponseSchema = {
    properties: {
        code: {
            $ref: '#/components/schemas/ErrorCode'
        },
        message: {
            type: 'string'
        },
        fields: {
            anyOf: [
                {
                    additionalProperties: {
                        type: 'string'
                    },
                    type: 'object'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        }
    },
    required: [
        'code',
        'message'
    ],
    type: 'object'
} as const;

export const VerifyCodeRequestSchema = {
    additionalProperties: false,
    properties: {
        challengeId: {
            format: 'uuid',
            type: 'string'
        },
        code: {
            maxLength: 6,
            minLength: 6,
            pattern: '^[0-9]+$',
            type: 'string'
        },
        deviceName: {
            type: 'string',
            'x-maxGraphemes': 60
        }
    },
    required: [
        'challengeId',
        'code',
        'deviceName'
    ],
    type: 'object'
} as const;

export const SessionResponseSchema = {
    properties: {
        token: {
            type: 'string'
        },
        account: {
            $ref: '#/components/schemas/AccountResponse'
        }
    },
    required: [
        'token',
        'account'
    ],
    type: 'object'
} as const;

export const AccountResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        handle: {
            type: 'string'
        },
        displayName: {
            type: 'string'
        },
        avatarUrl: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        email: {
            type: 'string'
        },
        bio: {
            type: 'string'
        },
        role: {
            $ref: '#/components/schemas/UserRole'
        },
        hasEditedProfile: {
            type: 'boolean'
        },
        pendingAvatar: {
            anyOf: [
                {
                    $ref: '#/components/schemas/PendingAvatarResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        hobbies: {
            items: {
                $ref: '#/components/schemas/HobbyResponse'
            },
            type: 'array'
        }
    },
    required: [
        'id',
        'handle',
        'displayName',
        'avatarUrl',
        'email',
        'bio',
        'role',
        'hasEditedProfile',
        'pendingAvatar',
        'hobbies'
    ],
    type: 'object'
} as const;

export const UpdateProfileRequestSchema = {
    additionalProperties: false,
    properties: {
        displayName: {
            type: 'string',
            'x-maxGraphemes': 50
        },
        handle: {
            maxLength: 24,
            minLength: 3,
            pattern: '^[A-Za-z0-9_]+$',
            type: 'string'
        },
        bio: {
            type: 'string',
            'x-maxGraphemes': 160
        }
    },
    required: [
        'displayName',
        'handle',
        'bio'
    ],
    type: 'object'
} as const;

export const SetAvatarRequestSchema = {
    additionalProperties: false,
    properties: {
        key: {
            pattern: '^[0-9a-f]{32}$',
            type: 'string'
        }
    },
    required: [
        'key'
    ],
    type: 'object'
} as const;

export const HobbySelectionRequestSchema = {
    additionalProperties: false,
    properties: {
        hobbyIds: {
            items: {
                maximum: 2147483647,
                minimum: 1,
                type: 'integer'
            },
            maxItems: 30,
            minItems: 1,
            type: 'array'
        }
    },
    required: [
        'hobbyIds'
    ],
    type: 'object'
} as const;

export const FeedQuerySchema = {
    additionalProperties: false,
    properties: {
        cursor: {
            anyOf: [
                {
                    maxLength: 300,
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        limit: {
            default: 20,
            maximum: 50,
            minimum: 1,
            type: 'integer'
        },
        hobbyId: {
            anyOf: [
                {
                    maximum: 2147483647,
                    minimum: 1,
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        }
    },
    type: 'object'
} as const;

export const PostPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/PostResponse'
            },
            type: 'array'
        },
        nextCursor: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'items',
        'nextCursor'
    ],
    type: 'object'
} as const;

export const CatalogResponseSchema = {
    properties: {
        categories: {
            items: {
                $ref: '#/components/schemas/CategoryResponse'
            },
            type: 'array'
        }
    },
    required: [
        'categories'
    ],
    type: 'object'
} as const;

export const UploadUrlRequestSchema = {
    additionalProperties: false,
    properties: {
        contentType: {
            enum: [
                'image/jpeg',
                'image/png',
                'image/webp',
                'image/gif',
                'image/heic',
                'image/avif'
            ],
            type: 'string'
        },
        byteSize: {
            minimum: 1,
            type: 'integer'
        }
    },
    required: [
        'contentType',
        'byteSize'
    ],
    type: 'object'
} as const;

export const UploadUrlResponseSchema = {
    properties: {
        key: {
            type: 'string'
        },
        uploadUrl: {
            type: 'string'
        }
    },
    required: [
        'key',
        'uploadUrl'
    ],
    type: 'object'
} as const;

export const CreatePostRequestSchema = {
    additionalProperties: false,
    properties: {
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        },
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        },
        caption: {
            default: '',
            type: 'string',
            'x-maxGraphemes': 2200
        },
        media: {
            default: [],
            items: {
                $ref: '#/components/schemas/AttachmentRequest'
            },
            maxItems: 10,
            type: 'array'
        }
    },
    required: [
        'idempotencyKey',
        'hobbyId'
    ],
    type: 'object'
} as const;

export const PostResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        author: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        hobby: {
            $ref: '#/components/schemas/HobbyResponse'
        },
        caption: {
            type: 'string'
        },
        hashtags: {
            items: {
                type: 'string'
            },
            type: 'array'
        },
        media: {
            items: {
                $ref: '#/components/schemas/MediaItemResponse'
            },
            type: 'array'
        },
        likeCount: {
            type: 'integer'
        },
        commentCount: {
            type: 'integer'
        },
        isLiked: {
            type: 'boolean'
        },
        status: {
            $ref: '#/components/schemas/PostStatus'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'author',
        'hobby',
        'caption',
        'hashtags',
        'media',
        'likeCount',
        'commentCount',
        'isLiked',
        'status',
        'createdAt'
    ],
    type: 'object'
} as const;

export const LikeStateResponseSchema = {
    properties: {
        likeCount: {
            type: 'integer'
        },
        isLiked: {
            type: 'boolean'
        }
    },
    required: [
        'likeCount',
        'isLiked'
    ],
    type: 'object'
} as const;

export const ErrorCodeSchema = {
    enum: [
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
    ],
    type: 'string'
} as const;

export const CategoryIdSchema = {
    enum: [
        'crafts',
        'arts',
        'collecting',
        'living',
        'play'
    ],
    type: 'string'
} as const;

export const HobbyResponseSchema = {
    properties: {
        id: {
            type: 'integer'
        },
        categoryId: {
            $ref: '#/components/schemas/CategoryId'
        },
        name: {
            type: 'string'
        },
        slug: {
            type: 'string'
        },
        emoji: {
            type: 'string'
        }
    },
    required: [
        'id',
        'categoryId',
        'name',
        'slug',
        'emoji'
    ],
    type: 'object'
} as const;

export const MediaFailureCodeSchema = {
    enum: [
        'media_too_large',
        'unsupported_media',
        'upload_not_found'
    ],
    type: 'string'
} as const;

export const MediaStatusSchema = {
    enum: [
        'unattached',
        'processing',
        'ready',
        'held',
        'failed',
        'deleted'
    ],
    type: 'string'
} as const;

export const PendingAvatarResponseSchema = {
    properties: {
        status: {
            $ref: '#/components/schemas/MediaStatus'
        },
        failureCode: {
            anyOf: [
                {
                    $ref: '#/components/schemas/MediaFailureCode'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'status',
        'failureCode'
    ],
    type: 'object'
} as const;

export const UserRoleSchema = {
    enum: [
        'member',
        'moderator'
    ],
    type: 'string'
} as const;

export const ImageResponseSchema = {
    properties: {
        width: {
            type: 'integer'
        },
        height: {
            type: 'integer'
        },
        thumbhash: {
            type: 'string'
        },
        smallUrl: {
            type: 'string'
        },
        mediumUrl: {
            type: 'string'
        },
        largeUrl: {
            type: 'string'
        }
    },
    required: [
        'width',
        'height',
        'thumbhash',
        'smallUrl',
        'mediumUrl',
        'largeUrl'
    ],
    type: 'object'
} as const;

export const MediaItemResponseSchema = {
    properties: {
        key: {
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/MediaType'
        },
        altText: {
            type: 'string'
        },
        image: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ImageResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        failureCode: {
            anyOf: [
                {
                    $ref: '#/components/schemas/MediaFailureCode'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'key',
        'type',
        'altText',
        'image',
        'failureCode'
    ],
    type: 'object'
} as const;

export const MediaTypeSchema = {
    enum: [
        'image'
    ],
    type: 'string'
} as const;

export const PostStatusSchema = {
    enum: [
        'processing',
        'published',
        'hidden',
        'failed',
        'removed'
    ],
    type: 'string'
} as const;

export const UserSummaryResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        handle: {
            type: 'string'
        },
        displayName: {
            type: 'string'
        },
        avatarUrl: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'id',
        'handle',
        'displayName',
        'avatarUrl'
    ],
    type: 'object'
} as const;

export const CategoryResponseSchema = {
    properties: {
        id: {
            $ref: '#/components/schemas/CategoryId'
        },
        name: {
            type: 'string'
        },
        emoji: {
            type: 'string'
        },
        hobbies: {
            items: {
                $ref: '#/components/schemas/HobbyResponse'
            },
            type: 'array'
        }
    },
    required: [
        'id',
        'name',
        'emoji',
        'hobbies'
    ],
    type: 'object'
} as const;

export const AttachmentRequestSchema = {
    additionalProperties: false,
    properties: {
        key: {
            pattern: '^[0-9a-f]{32}$',
            type: 'string'
        },
        altText: {
            default: '',
            type: 'string',
            'x-maxGraphemes': 500
        }
    },
    required: [
        'key'
    ],
    type: 'object'
} as const;
