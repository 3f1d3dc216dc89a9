// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

export const ActivityItemResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/NotificationType'
        },
        category: {
            anyOf: [
                {
                    $ref: '#/components/schemas/NotificationCategory'
                },
                {
                    type: 'null'
                }
            ]
        },
        actor: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        otherActorCount: {
            type: 'integer'
        },
        postId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        threadId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        commentId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        productId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        tokenCount: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        order: {
            anyOf: [
                {
                    $ref: '#/components/schemas/OrderActivityResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        excerpt: {
            type: 'string'
        },
        thumbnailUrl: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        isRead: {
            type: 'boolean'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'type',
        'category',
        'actor',
        'otherActorCount',
        'postId',
        'threadId',
        'commentId',
        'productId',
        'tokenCount',
        'order',
        'excerpt',
        'thumbnailUrl',
        'isRead',
        'createdAt'
    ],
    type: 'object'
} as const;

export const ClientEventResultsSchema = {
    properties: {
        'conversation:read': {
            type: 'null'
        },
        'message:send': {
            $ref: '#/components/schemas/MessageResponse'
        },
        typing: {
            type: 'null'
        }
    },
    required: [
        'conversation:read',
        'message:send',
        'typing'
    ],
    type: 'object'
} as const;

export const ClientEventsSchema = {
    properties: {
        'conversation:read': {
            $ref: '#/components/schemas/MarkConversationReadRequest'
        },
        'message:send': {
            $ref: '#/components/schemas/SendMessageRequest'
        },
        typing: {
            $ref: '#/components/schemas/TypingRequest'
        }
    },
    required: [
        'conversation:read',
        'message:send',
        'typing'
    ],
    type: 'object'
} as const;

export const ConversationReadEventSchema = {
    properties: {
        conversationId: {
            format: 'uuid',
            type: 'string'
        },
        userId: {
            format: 'uuid',
            type: 'string'
        },
        sequence: {
            type: 'integer'
        }
    },
    required: [
        'conversationId',
        'userId',
        'sequence'
    ],
    type: 'object'
} as const;

export const ConversationUpdatedEventSchema = {
    properties: {
        conversationId: {
            format: 'uuid',
            type: 'string'
        }
    },
    required: [
        'conversationId'
    ],
    type: 'object'
} as const;

export const EmptyResponseSchema = {
    properties: {},
    type: 'object'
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

export const MarkConversationReadRequestSchema = {
    additionalProperties: false,
    properties: {
        conversationId: {
            format: 'uuid',
            type: 'string'
        },
        sequence: {
            maximum: 2147483647,
            minimum: 0,
            type: 'integer'
        }
    },
    required: [
        'conversationId',
        'sequence'
    ],
    type: 'object'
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

export const MessageResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        conversationId: {
            format: 'uuid',
            type: 'string'
        },
        sequence: {
            type: 'integer'
        },
        type: {
            $ref: '#/components/schemas/MessageType'
        },
        isHidden: {
            type: 'boolean'
        },
        sender: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        text: {
            type: 'string'
        },
        imageStatus: {
            anyOf: [
                {
                    $ref: '#/components/schemas/MediaStatus'
                },
                {
                    type: 'null'
                }
            ]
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
        postId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        productId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        targetName: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        idempotencyKey: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'conversationId',
        'sequence',
        'type',
        'isHidden',
        'sender',
        'text',
        'imageStatus',
        'image',
        'postId',
        'productId',
        'targetName',
        'idempotencyKey',
        'createdAt'
    ],
    type: 'object'
} as const;

export const MessageTypeSchema = {
    enum: [
        'content',
        'deleted',
        'group_created',
        'group_renamed',
        'member_added',
        'member_removed',
        'member_left'
    ],
    type: 'string'
} as const;

export const NotificationCategorySchema = {
    enum: [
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
    ],
    type: 'string'
} as const;

export const NotificationTypeSchema = {
    enum: [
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
    ],
    type: 'string'
} as const;

export const OrderActionSchema = {
    enum: [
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
    ],
    type: 'string'
} as const;

export const OrderActivityResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        number: {
            type: 'string'
        },
        action: {
            $ref: '#/components/schemas/OrderAction'
        }
    },
    required: [
        'id',
        'number',
        'action'
    ],
    type: 'object'
} as const;

export const PushPayloadSchema = {
    properties: {
        activity: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ActivityItemResponse'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        messageId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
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

export const SendMessageRequestSchema = {
    additionalProperties: false,
    properties: {
        conversationId: {
            format: 'uuid',
            type: 'string'
        },
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        },
        text: {
            default: '',
            type: 'string',
            'x-maxGraphemes': 2000
        },
        imageKey: {
            anyOf: [
                {
                    pattern: '^[0-9a-f]{32}$',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        postId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        productId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        }
    },
    required: [
        'conversationId',
        'idempotencyKey'
    ],
    type: 'object'
} as const;

export const ServerEventsSchema = {
    properties: {
        'account:updated': {
            $ref: '#/components/schemas/EmptyResponse'
        },
        'activity:new': {
            $ref: '#/components/schemas/ActivityItemResponse'
        },
        'cart:updated': {
            $ref: '#/components/schemas/EmptyResponse'
        },
        'conversation:read': {
            $ref: '#/components/schemas/ConversationReadEvent'
        },
        'conversation:updated': {
            $ref: '#/components/schemas/ConversationUpdatedEvent'
        },
        'message:new': {
            $ref: '#/components/schemas/MessageResponse'
        },
        'message:updated': {
            $ref: '#/components/schemas/MessageResponse'
        },
        'shop:updated': {
            $ref: '#/components/schemas/EmptyResponse'
        },
        typing: {
            $ref: '#/components/schemas/TypingEvent'
        },
        'wallet:updated': {
            $ref: '#/components/schemas/EmptyResponse'
        }
    },
    required: [
        'account:updated',
        'activity:new',
        'cart:updated',
        'conversation:read',
        'conversation:updated',
        'message:new',
        'message:updated',
        'shop:updated',
        'typing',
        'wallet:updated'
    ],
    type: 'object'
} as const;

export const TypingEventSchema = {
    properties: {
        conversationId: {
            format: 'uuid',
            type: 'string'
        },
        userId: {
            format: 'uuid',
            type: 'string'
        }
    },
    required: [
        'conversationId',
        'userId'
    ],
    type: 'object'
} as const;

export const TypingRequestSchema = {
    additionalProperties: false,
    properties: {
        conversationId: {
            format: 'uuid',
            type: 'string'
        }
    },
    required: [
        'conversationId'
    ],
    type: 'object'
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
        },
        isDeleted: {
            default: false,
            type: 'boolean'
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

export const EmailRequestSchema = {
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

export const ChallengeResponseSchema = {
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
        },
        region: {
            default: '',
            maxLength: 2,
            type: 'string'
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

export const DeviceListResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/DeviceResponse'
            },
            type: 'array'
        }
    },
    required: [
        'items'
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
        isDeleted: {
            default: false,
            type: 'boolean'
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
        status: {
            $ref: '#/components/schemas/UserStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        supportEmail: {
            type: 'string'
        },
        locale: {
            $ref: '#/components/schemas/Language'
        },
        mutedNotifications: {
            items: {
                $ref: '#/components/schemas/NotificationCategory'
            },
            type: 'array'
        },
        currency: {
            type: 'string'
        },
        hasEditedProfile: {
            type: 'boolean'
        },
        hasPublicPages: {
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
        'status',
        'moderationState',
        'supportEmail',
        'locale',
        'mutedNotifications',
        'currency',
        'hasEditedProfile',
        'hasPublicPages',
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

export const SetCurrencyRequestSchema = {
    additionalProperties: false,
    properties: {
        currency: {
            type: 'string'
        }
    },
    required: [
        'currency'
    ],
    type: 'object'
} as const;

export const SetLocaleRequestSchema = {
    additionalProperties: false,
    properties: {
        locale: {
            $ref: '#/components/schemas/Language'
        }
    },
    required: [
        'locale'
    ],
    type: 'object'
} as const;

export const MutedNotificationsRequestSchema = {
    additionalProperties: false,
    properties: {
        categories: {
            items: {
                $ref: '#/components/schemas/NotificationCategory'
            },
            maxItems: 10,
            type: 'array'
        }
    },
    required: [
        'categories'
    ],
    type: 'object'
} as const;

export const PublicPagesRequestSchema = {
    additionalProperties: false,
    properties: {
        hasPublicPages: {
            type: 'boolean'
        }
    },
    required: [
        'hasPublicPages'
    ],
    type: 'object'
} as const;

export const CodeSubmissionSchema = {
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
        }
    },
    required: [
        'challengeId',
        'code'
    ],
    type: 'object'
} as const;

export const AddressRulesQuerySchema = {
    additionalProperties: false,
    properties: {
        countryCode: {
            type: 'string'
        }
    },
    required: [
        'countryCode'
    ],
    type: 'object'
} as const;

export const AddressRulesResponseSchema = {
    properties: {
        fields: {
            items: {
                $ref: '#/components/schemas/AddressFieldResponse'
            },
            type: 'array'
        },
        countryAreas: {
            items: {
                $ref: '#/components/schemas/AreaChoiceResponse'
            },
            type: 'array'
        },
        postalCodeExample: {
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
        'fields',
        'countryAreas',
        'postalCodeExample'
    ],
    type: 'object'
} as const;

export const AddressListResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/AddressResponse'
            },
            type: 'array'
        }
    },
    required: [
        'items'
    ],
    type: 'object'
} as const;

export const AddressRequestSchema = {
    additionalProperties: false,
    properties: {
        countryCode: {
            type: 'string'
        },
        name: {
            type: 'string',
            'x-maxGraphemes': 100
        },
        streetAddress: {
            type: 'string',
            'x-maxGraphemes': 200
        },
        cityArea: {
            type: 'string',
            'x-maxGraphemes': 100
        },
        city: {
            type: 'string',
            'x-maxGraphemes': 100
        },
        countryArea: {
            type: 'string',
            'x-maxGraphemes': 100
        },
        postalCode: {
            type: 'string',
            'x-maxGraphemes': 100
        }
    },
    required: [
        'countryCode',
        'name',
        'streetAddress',
        'cityArea',
        'city',
        'countryArea',
        'postalCode'
    ],
    type: 'object'
} as const;

export const AddressResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        countryCode: {
            type: 'string'
        },
        name: {
            type: 'string'
        },
        streetAddress: {
            type: 'string'
        },
        cityArea: {
            type: 'string'
        },
        city: {
            type: 'string'
        },
        countryArea: {
            type: 'string'
        },
        postalCode: {
            type: 'string'
        },
        label: {
            type: 'string'
        }
    },
    required: [
        'id',
        'countryCode',
        'name',
        'streetAddress',
        'cityArea',
        'city',
        'countryArea',
        'postalCode',
        'label'
    ],
    type: 'object'
} as const;

export const ProductViewQuerySchema = {
    additionalProperties: false,
    properties: {
        postId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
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

export const AnalyticsQuerySchema = {
    additionalProperties: false,
    properties: {
        days: {
            $ref: '#/components/schemas/PeriodDays'
        }
    },
    required: [
        'days'
    ],
    type: 'object'
} as const;

export const AnalyticsResponseSchema = {
    properties: {
        currency: {
            type: 'string'
        },
        days: {
            items: {
                $ref: '#/components/schemas/DailySalesResponse'
            },
            type: 'array'
        },
        totals: {
            $ref: '#/components/schemas/PeriodTotalsResponse'
        },
        previousTotals: {
            $ref: '#/components/schemas/PeriodTotalsResponse'
        },
        topProducts: {
            items: {
                $ref: '#/components/schemas/TopProductResponse'
            },
            type: 'array'
        }
    },
    required: [
        'currency',
        'days',
        'totals',
        'previousTotals',
        'topProducts'
    ],
    type: 'object'
} as const;

export const SignedUrlResponseSchema = {
    properties: {
        url: {
            type: 'string'
        }
    },
    required: [
        'url'
    ],
    type: 'object'
} as const;

export const CartResponseSchema = {
    properties: {
        groups: {
            items: {
                $ref: '#/components/schemas/CartGroupResponse'
            },
            type: 'array'
        }
    },
    required: [
        'groups'
    ],
    type: 'object'
} as const;

export const CartItemRequestSchema = {
    additionalProperties: false,
    properties: {
        qty: {
            maximum: 9999,
            minimum: 1,
            type: 'integer'
        }
    },
    required: [
        'qty'
    ],
    type: 'object'
} as const;

export const PageQuerySchema = {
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
        }
    },
    type: 'object'
} as const;

export const ChannelPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ChannelResponse'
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

export const ChannelListResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ChannelResponse'
            },
            type: 'array'
        }
    },
    required: [
        'items'
    ],
    type: 'object'
} as const;

export const HobbyChannelsQuerySchema = {
    additionalProperties: false,
    properties: {
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        }
    },
    required: [
        'hobbyId'
    ],
    type: 'object'
} as const;

export const ChannelRequestSchema = {
    additionalProperties: false,
    properties: {
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        },
        name: {
            type: 'string',
            'x-maxGraphemes': 50
        },
        description: {
            type: 'string',
            'x-maxGraphemes': 300
        }
    },
    required: [
        'hobbyId',
        'name',
        'description'
    ],
    type: 'object'
} as const;

export const ChannelResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        name: {
            type: 'string'
        },
        description: {
            type: 'string'
        },
        hobby: {
            $ref: '#/components/schemas/HobbyResponse'
        },
        ownerId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        memberCount: {
            type: 'integer'
        },
        coverUrl: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        isJoined: {
            type: 'boolean'
        },
        newThreadCount: {
            type: 'integer'
        },
        latestThread: {
            anyOf: [
                {
                    $ref: '#/components/schemas/LatestThreadResponse'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'id',
        'name',
        'description',
        'hobby',
        'ownerId',
        'memberCount',
        'coverUrl',
        'isJoined',
        'newThreadCount',
        'latestThread'
    ],
    type: 'object'
} as const;

export const ChannelMemberPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ChannelMemberResponse'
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

export const CommentPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/CommentResponse'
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

export const CreateCommentRequestSchema = {
    additionalProperties: false,
    properties: {
        body: {
            type: 'string',
            'x-maxGraphemes': 1000
        },
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        },
        parentId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        }
    },
    required: [
        'body',
        'idempotencyKey'
    ],
    type: 'object'
} as const;

export const CommentResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        postId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        threadId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        parentId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        author: {
            anyOf: [
                {
                    $ref: '#/components/schemas/UserSummaryResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        body: {
            type: 'string'
        },
        mentions: {
            additionalProperties: {
                format: 'uuid',
                type: 'string'
            },
            type: 'object'
        },
        replyCount: {
            type: 'integer'
        },
        isEdited: {
            type: 'boolean'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'postId',
        'threadId',
        'parentId',
        'author',
        'body',
        'mentions',
        'replyCount',
        'isEdited',
        'moderationState',
        'createdAt'
    ],
    type: 'object'
} as const;

export const UpdateCommentRequestSchema = {
    additionalProperties: false,
    properties: {
        body: {
            type: 'string',
            'x-maxGraphemes': 1000
        }
    },
    required: [
        'body'
    ],
    type: 'object'
} as const;

export const CollectionsQuerySchema = {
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
        postId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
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

export const CollectionPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/CollectionResponse'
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

export const CollectionResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        title: {
            type: 'string'
        },
        description: {
            type: 'string'
        },
        postCount: {
            type: 'integer'
        },
        coverUrls: {
            items: {
                type: 'string'
            },
            type: 'array'
        },
        containsPost: {
            type: 'boolean'
        }
    },
    required: [
        'id',
        'title',
        'description',
        'postCount',
        'coverUrls',
        'containsPost'
    ],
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

export const CollectionRequestSchema = {
    additionalProperties: false,
    properties: {
        title: {
            type: 'string',
            'x-maxGraphemes': 60
        },
        description: {
            default: '',
            type: 'string',
            'x-maxGraphemes': 200
        }
    },
    required: [
        'title'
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

export const LegalDocumentQuerySchema = {
    additionalProperties: false,
    properties: {
        name: {
            $ref: '#/components/schemas/LegalDocumentName'
        }
    },
    required: [
        'name'
    ],
    type: 'object'
} as const;

export const LegalDocumentResponseSchema = {
    properties: {
        title: {
            type: 'string'
        },
        sections: {
            items: {
                $ref: '#/components/schemas/LegalSectionResponse'
            },
            type: 'array'
        }
    },
    required: [
        'title',
        'sections'
    ],
    type: 'object'
} as const;

export const CreateTokenProductRequestSchema = {
    additionalProperties: false,
    properties: {
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        },
        title: {
            type: 'string',
            'x-maxGraphemes': 140
        },
        description: {
            type: 'string',
            'x-maxGraphemes': 10000
        },
        media: {
            items: {
                $ref: '#/components/schemas/AttachmentRequest'
            },
            maxItems: 10,
            type: 'array'
        },
        projectId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        shouldPublish: {
            default: false,
            type: 'boolean'
        },
        tokenPrice: {
            maximum: 100000,
            minimum: 0,
            type: 'integer'
        },
        contents: {
            items: {
                $ref: '#/components/schemas/ContentRequest'
            },
            maxItems: 50,
            type: 'array'
        },
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        },
        type: {
            enum: [
                'digital',
                'course'
            ],
            type: 'string'
        }
    },
    required: [
        'hobbyId',
        'title',
        'description',
        'media',
        'tokenPrice',
        'contents',
        'idempotencyKey',
        'type'
    ],
    type: 'object'
} as const;

export const ProductResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        shopId: {
            format: 'uuid',
            type: 'string'
        },
        shopName: {
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/ProductType'
        },
        title: {
            type: 'string'
        },
        priceMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        stock: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        contentCount: {
            type: 'integer'
        },
        status: {
            $ref: '#/components/schemas/ProductStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        wasListed: {
            type: 'boolean'
        },
        cover: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ImageResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        ratingCounts: {
            items: {
                type: 'integer'
            },
            type: 'array'
        },
        description: {
            type: 'string'
        },
        projectId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        hobby: {
            $ref: '#/components/schemas/HobbyResponse'
        },
        shop: {
            $ref: '#/components/schemas/ShopResponse'
        },
        media: {
            items: {
                $ref: '#/components/schemas/MediaItemResponse'
            },
            type: 'array'
        },
        isBookmarked: {
            type: 'boolean'
        },
        isForSale: {
            type: 'boolean'
        },
        isUnlocked: {
            type: 'boolean'
        }
    },
    required: [
        'id',
        'shopId',
        'shopName',
        'type',
        'title',
        'priceMinor',
        'currency',
        'stock',
        'contentCount',
        'status',
        'moderationState',
        'wasListed',
        'cover',
        'ratingCounts',
        'description',
        'projectId',
        'hobby',
        'shop',
        'media',
        'isBookmarked',
        'isForSale',
        'isUnlocked'
    ],
    type: 'object'
} as const;

export const TokenProductDetailsSchema = {
    additionalProperties: false,
    properties: {
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        },
        title: {
            type: 'string',
            'x-maxGraphemes': 140
        },
        description: {
            type: 'string',
            'x-maxGraphemes': 10000
        },
        media: {
            items: {
                $ref: '#/components/schemas/AttachmentRequest'
            },
            maxItems: 10,
            type: 'array'
        },
        projectId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        shouldPublish: {
            default: false,
            type: 'boolean'
        },
        tokenPrice: {
            maximum: 100000,
            minimum: 0,
            type: 'integer'
        },
        contents: {
            items: {
                $ref: '#/components/schemas/ContentRequest'
            },
            maxItems: 50,
            type: 'array'
        }
    },
    required: [
        'hobbyId',
        'title',
        'description',
        'media',
        'tokenPrice',
        'contents'
    ],
    type: 'object'
} as const;

export const UnlockRequestSchema = {
    additionalProperties: false,
    properties: {
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        },
        items: {
            items: {
                $ref: '#/components/schemas/UnlockItemRequest'
            },
            maxItems: 100,
            minItems: 1,
            type: 'array'
        }
    },
    required: [
        'idempotencyKey',
        'items'
    ],
    type: 'object'
} as const;

export const OrderResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        number: {
            type: 'string'
        },
        status: {
            $ref: '#/components/schemas/OrderStatus'
        },
        role: {
            $ref: '#/components/schemas/OrderRole'
        },
        counterpart: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        shopId: {
            format: 'uuid',
            type: 'string'
        },
        shopName: {
            type: 'string'
        },
        items: {
            items: {
                $ref: '#/components/schemas/OrderItemResponse'
            },
            type: 'array'
        },
        totalMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        payMethod: {
            $ref: '#/components/schemas/PayMethod'
        },
        shipByDate: {
            anyOf: [
                {
                    format: 'date',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        isLate: {
            type: 'boolean'
        },
        disputeStatus: {
            anyOf: [
                {
                    $ref: '#/components/schemas/DisputeStatus'
                },
                {
                    type: 'null'
                }
            ]
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        },
        subtotalMinor: {
            type: 'integer'
        },
        shippingMinor: {
            type: 'integer'
        },
        feeMinor: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        shippingOptionName: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        shippingAddress: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        carrier: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        trackingNo: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        dueAt: {
            anyOf: [
                {
                    format: 'date-time',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        events: {
            items: {
                $ref: '#/components/schemas/OrderEventResponse'
            },
            type: 'array'
        },
        availableActions: {
            items: {
                $ref: '#/components/schemas/OrderAction'
            },
            type: 'array'
        },
        paymentUrl: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        isRefundSent: {
            type: 'boolean'
        },
        dispute: {
            anyOf: [
                {
                    $ref: '#/components/schemas/DisputeResponse'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'id',
        'number',
        'status',
        'role',
        'counterpart',
        'shopId',
        'shopName',
        'items',
        'totalMinor',
        'currency',
        'payMethod',
        'shipByDate',
        'isLate',
        'disputeStatus',
        'createdAt',
        'subtotalMinor',
        'shippingMinor',
        'feeMinor',
        'shippingOptionName',
        'shippingAddress',
        'carrier',
        'trackingNo',
        'dueAt',
        'events',
        'availableActions',
        'paymentUrl',
        'isRefundSent',
        'dispute'
    ],
    type: 'object'
} as const;

export const LibraryPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/LibraryItemResponse'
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

export const ProductContentsResponseSchema = {
    properties: {
        product: {
            $ref: '#/components/schemas/ProductCardResponse'
        },
        contents: {
            items: {
                $ref: '#/components/schemas/ContentResponse'
            },
            type: 'array'
        },
        hasAccess: {
            type: 'boolean'
        },
        hasBuyers: {
            type: 'boolean'
        },
        orderId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        isReviewed: {
            type: 'boolean'
        },
        lastPlayedId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'product',
        'contents',
        'hasAccess',
        'hasBuyers',
        'orderId',
        'isReviewed',
        'lastPlayedId'
    ],
    type: 'object'
} as const;

export const LessonProgressRequestSchema = {
    additionalProperties: false,
    properties: {
        positionSec: {
            maximum: 7200,
            minimum: 0,
            type: 'integer'
        },
        isCompleted: {
            type: 'boolean'
        }
    },
    required: [
        'positionSec',
        'isCompleted'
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
                'image/avif',
                'video/mp4',
                'video/quicktime',
                'video/webm',
                'application/octet-stream'
            ],
            type: 'string'
        },
        byteSize: {
            minimum: 1,
            type: 'integer'
        },
        isLesson: {
            default: false,
            type: 'boolean'
        }
    },
    required: [
        'contentType',
        'byteSize'
    ],
    type: 'object',
    'x-maxContentBytes': 524288000,
    'x-maxLessonSeconds': 3600,
    'x-maxVideoBytes': 209715200,
    'x-maxVideoSeconds': 180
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

export const MediaCopyRequestSchema = {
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

export const MediaCopyResponseSchema = {
    properties: {
        key: {
            type: 'string'
        }
    },
    required: [
        'key'
    ],
    type: 'object'
} as const;

export const ConversationsQuerySchema = {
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
        text: {
            default: '',
            type: 'string',
            'x-maxGraphemes': 100
        }
    },
    type: 'object'
} as const;

export const ConversationPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ConversationSummaryResponse'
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

export const UnreadCountResponseSchema = {
    properties: {
        unreadCount: {
            type: 'integer'
        }
    },
    required: [
        'unreadCount'
    ],
    type: 'object'
} as const;

export const ConversationResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        isGroup: {
            type: 'boolean'
        },
        title: {
            type: 'string'
        },
        previewMembers: {
            items: {
                $ref: '#/components/schemas/UserSummaryResponse'
            },
            type: 'array'
        },
        isMuted: {
            type: 'boolean'
        },
        ownerId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        members: {
            items: {
                $ref: '#/components/schemas/ConversationMemberResponse'
            },
            type: 'array'
        },
        canSend: {
            type: 'boolean'
        }
    },
    required: [
        'id',
        'isGroup',
        'title',
        'previewMembers',
        'isMuted',
        'ownerId',
        'members',
        'canSend'
    ],
    type: 'object'
} as const;

export const CreateGroupRequestSchema = {
    additionalProperties: false,
    properties: {
        memberIds: {
            items: {
                format: 'uuid',
                type: 'string'
            },
            maxItems: 49,
            minItems: 1,
            type: 'array'
        },
        name: {
            type: 'string',
            'x-maxGraphemes': 50
        },
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        }
    },
    required: [
        'memberIds',
        'name',
        'idempotencyKey'
    ],
    type: 'object'
} as const;

export const RenameGroupRequestSchema = {
    additionalProperties: false,
    properties: {
        name: {
            type: 'string',
            'x-maxGraphemes': 50
        }
    },
    required: [
        'name'
    ],
    type: 'object'
} as const;

export const MuteRequestSchema = {
    additionalProperties: false,
    properties: {
        isMuted: {
            type: 'boolean'
        }
    },
    required: [
        'isMuted'
    ],
    type: 'object'
} as const;

export const AddMembersRequestSchema = {
    additionalProperties: false,
    properties: {
        memberIds: {
            items: {
                format: 'uuid',
                type: 'string'
            },
            maxItems: 49,
            minItems: 1,
            type: 'array'
        }
    },
    required: [
        'memberIds'
    ],
    type: 'object'
} as const;

export const MessagePageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/MessageResponse'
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

export const CreateReportRequestSchema = {
    additionalProperties: false,
    properties: {
        targetType: {
            enum: [
                'post',
                'comment',
                'thread',
                'user',
                'product',
                'review',
                'message',
                'project'
            ],
            type: 'string'
        },
        targetId: {
            format: 'uuid',
            type: 'string'
        },
        reason: {
            $ref: '#/components/schemas/ReportReason'
        },
        note: {
            default: '',
            type: 'string',
            'x-maxGraphemes': 500
        }
    },
    required: [
        'targetType',
        'targetId',
        'reason'
    ],
    type: 'object'
} as const;

export const NoticePageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/NoticeResponse'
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

export const AppealRequestSchema = {
    additionalProperties: false,
    properties: {
        text: {
            type: 'string',
            'x-maxGraphemes': 1000
        }
    },
    required: [
        'text'
    ],
    type: 'object'
} as const;

export const NoticeResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/ModerationActionType'
        },
        reason: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ReportReason'
                },
                {
                    type: 'null'
                }
            ]
        },
        note: {
            type: 'string'
        },
        isReversed: {
            type: 'boolean'
        },
        appealStatus: {
            anyOf: [
                {
                    $ref: '#/components/schemas/AppealStatus'
                },
                {
                    type: 'null'
                }
            ]
        },
        appealText: {
            type: 'string'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        },
        targetType: {
            $ref: '#/components/schemas/TargetType'
        },
        excerpt: {
            type: 'string'
        },
        canAppeal: {
            type: 'boolean'
        }
    },
    required: [
        'id',
        'type',
        'reason',
        'note',
        'isReversed',
        'appealStatus',
        'appealText',
        'createdAt',
        'targetType',
        'excerpt',
        'canAppeal'
    ],
    type: 'object'
} as const;

export const CaseQueueQuerySchema = {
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
        queue: {
            $ref: '#/components/schemas/CaseQueue'
        }
    },
    required: [
        'queue'
    ],
    type: 'object'
} as const;

export const CasePageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/CaseResponse'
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

export const QueueCountsResponseSchema = {
    properties: {
        reports: {
            type: 'integer'
        },
        appeals: {
            type: 'integer'
        },
        disputes: {
            type: 'integer'
        }
    },
    required: [
        'reports',
        'appeals',
        'disputes'
    ],
    type: 'object'
} as const;

export const CaseDetailsResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        targetType: {
            $ref: '#/components/schemas/TargetType'
        },
        state: {
            $ref: '#/components/schemas/ModerationState'
        },
        queue: {
            anyOf: [
                {
                    $ref: '#/components/schemas/CaseQueue'
                },
                {
                    type: 'null'
                }
            ]
        },
        queuedAt: {
            format: 'date-time',
            type: 'string'
        },
        owner: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        ownerStatus: {
            $ref: '#/components/schemas/UserStatus'
        },
        ownerJoinedAt: {
            format: 'date-time',
            type: 'string'
        },
        penaltyCount: {
            type: 'integer'
        },
        snapshot: {
            $ref: '#/components/schemas/SnapshotResponse'
        },
        openReportCount: {
            type: 'integer'
        },
        reports: {
            items: {
                $ref: '#/components/schemas/ReportResponse'
            },
            type: 'array'
        },
        appealedActions: {
            items: {
                $ref: '#/components/schemas/ActionResponse'
            },
            type: 'array'
        },
        dispute: {
            anyOf: [
                {
                    $ref: '#/components/schemas/CaseDisputeResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        availableActions: {
            items: {
                $ref: '#/components/schemas/ModerationActionType'
            },
            type: 'array'
        },
        currentContent: {
            anyOf: [
                {
                    $ref: '#/components/schemas/SnapshotResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        previousMessages: {
            items: {
                $ref: '#/components/schemas/MessageResponse'
            },
            type: 'array'
        },
        order: {
            anyOf: [
                {
                    $ref: '#/components/schemas/OrderResponse'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'id',
        'targetType',
        'state',
        'queue',
        'queuedAt',
        'owner',
        'ownerStatus',
        'ownerJoinedAt',
        'penaltyCount',
        'snapshot',
        'openReportCount',
        'reports',
        'appealedActions',
        'dispute',
        'availableActions',
        'currentContent',
        'previousMessages',
        'order'
    ],
    type: 'object'
} as const;

export const ModerationActionRequestSchema = {
    additionalProperties: false,
    properties: {
        type: {
            $ref: '#/components/schemas/ModerationActionType'
        },
        reason: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ReportReason'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        note: {
            default: '',
            type: 'string',
            'x-maxGraphemes': 500
        }
    },
    required: [
        'type'
    ],
    type: 'object'
} as const;

export const LogQuerySchema = {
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
        ownerId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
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

export const LogPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/LogEntryResponse'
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

export const ActivityPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ActivityItemResponse'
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

export const MarkReadRequestSchema = {
    additionalProperties: false,
    properties: {
        until: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'until'
    ],
    type: 'object'
} as const;

export const PushRegistrationResponseSchema = {
    properties: {
        pushToken: {
            type: 'string'
        }
    },
    required: [
        'pushToken'
    ],
    type: 'object'
} as const;

export const CheckoutQuerySchema = {
    additionalProperties: false,
    properties: {
        shopId: {
            format: 'uuid',
            type: 'string'
        },
        addressId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        }
    },
    required: [
        'shopId'
    ],
    type: 'object'
} as const;

export const CheckoutResponseSchema = {
    properties: {
        shop: {
            $ref: '#/components/schemas/ShopResponse'
        },
        items: {
            items: {
                $ref: '#/components/schemas/CartItemResponse'
            },
            type: 'array'
        },
        subtotalMinor: {
            type: 'integer'
        },
        address: {
            anyOf: [
                {
                    $ref: '#/components/schemas/AddressResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        shippingQuotes: {
            items: {
                $ref: '#/components/schemas/ShippingQuoteResponse'
            },
            type: 'array'
        },
        unpaidOrderId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        reservationHours: {
            type: 'integer'
        }
    },
    required: [
        'shop',
        'items',
        'subtotalMinor',
        'address',
        'shippingQuotes',
        'unpaidOrderId',
        'reservationHours'
    ],
    type: 'object'
} as const;

export const CreateOrderRequestSchema = {
    additionalProperties: false,
    properties: {
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        },
        shopId: {
            format: 'uuid',
            type: 'string'
        },
        addressId: {
            format: 'uuid',
            type: 'string'
        },
        shippingOptionId: {
            format: 'uuid',
            type: 'string'
        },
        items: {
            items: {
                $ref: '#/components/schemas/ConfirmedItemRequest'
            },
            maxItems: 100,
            minItems: 1,
            type: 'array'
        },
        totalMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        }
    },
    required: [
        'idempotencyKey',
        'shopId',
        'addressId',
        'shippingOptionId',
        'items',
        'totalMinor',
        'currency'
    ],
    type: 'object'
} as const;

export const OrderPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/OrderSummaryResponse'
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

export const SellerOrdersQuerySchema = {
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
        status: {
            anyOf: [
                {
                    $ref: '#/components/schemas/OrderStatus'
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

export const OrderActionRequestSchema = {
    additionalProperties: false,
    properties: {
        action: {
            enum: [
                'cancel',
                'cancel_late',
                'confirm_delivery',
                'refund'
            ],
            type: 'string'
        }
    },
    required: [
        'action'
    ],
    type: 'object'
} as const;

export const TrackingRequestSchema = {
    additionalProperties: false,
    properties: {
        carrier: {
            type: 'string',
            'x-maxGraphemes': 40
        },
        trackingNo: {
            type: 'string',
            'x-maxGraphemes': 60
        }
    },
    required: [
        'carrier',
        'trackingNo'
    ],
    type: 'object'
} as const;

export const DisputeRequestSchema = {
    additionalProperties: false,
    properties: {
        reason: {
            $ref: '#/components/schemas/DisputeReason'
        },
        description: {
            type: 'string',
            'x-maxGraphemes': 1000
        }
    },
    required: [
        'reason',
        'description'
    ],
    type: 'object'
} as const;

export const DisputeAnswerRequestSchema = {
    additionalProperties: false,
    properties: {
        sellerAnswer: {
            type: 'string',
            'x-maxGraphemes': 1000
        }
    },
    required: [
        'sellerAnswer'
    ],
    type: 'object'
} as const;

export const PayoutPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/PayoutResponse'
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

export const NextPayoutResponseSchema = {
    properties: {
        currency: {
            type: 'string'
        },
        amountMinor: {
            type: 'integer'
        },
        salesMinor: {
            type: 'integer'
        },
        tokenCount: {
            type: 'integer'
        },
        dueOn: {
            format: 'date',
            type: 'string'
        },
        minimumMinor: {
            type: 'integer'
        },
        postponedTokenCount: {
            type: 'integer'
        },
        undeliveredMinor: {
            type: 'integer'
        },
        withheldMinor: {
            type: 'integer'
        },
        skipReason: {
            anyOf: [
                {
                    $ref: '#/components/schemas/PayoutSkipReason'
                },
                {
                    type: 'null'
                }
            ]
        },
        lastSkipReason: {
            anyOf: [
                {
                    $ref: '#/components/schemas/PayoutSkipReason'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'currency',
        'amountMinor',
        'salesMinor',
        'tokenCount',
        'dueOn',
        'minimumMinor',
        'postponedTokenCount',
        'undeliveredMinor',
        'withheldMinor',
        'skipReason',
        'lastSkipReason'
    ],
    type: 'object'
} as const;

export const CreatePostRequestSchema = {
    additionalProperties: false,
    properties: {
        projectId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        productId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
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
        mentions: {
            additionalProperties: {
                format: 'uuid',
                type: 'string'
            },
            type: 'object'
        },
        media: {
            items: {
                $ref: '#/components/schemas/MediaItemResponse'
            },
            type: 'array'
        },
        project: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ProjectLinkResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        product: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ProductLinkResponse'
                },
                {
                    type: 'null'
                }
            ]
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
        isBookmarked: {
            type: 'boolean'
        },
        isEdited: {
            type: 'boolean'
        },
        status: {
            $ref: '#/components/schemas/PostStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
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
        'mentions',
        'media',
        'project',
        'product',
        'likeCount',
        'commentCount',
        'isLiked',
        'isBookmarked',
        'isEdited',
        'status',
        'moderationState',
        'createdAt'
    ],
    type: 'object'
} as const;

export const UpdatePostRequestSchema = {
    additionalProperties: false,
    properties: {
        projectId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        productId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        },
        caption: {
            type: 'string',
            'x-maxGraphemes': 2200
        },
        altTexts: {
            items: {
                type: 'string',
                'x-maxGraphemes': 500
            },
            maxItems: 10,
            type: 'array'
        }
    },
    required: [
        'hobbyId',
        'caption',
        'altTexts'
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

export const UserPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/UserCardResponse'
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

export const BookmarkStateResponseSchema = {
    properties: {
        isBookmarked: {
            type: 'boolean'
        }
    },
    required: [
        'isBookmarked'
    ],
    type: 'object'
} as const;

export const HashtagPostsQuerySchema = {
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
        hashtag: {
            type: 'string',
            'x-maxGraphemes': 100
        }
    },
    required: [
        'hashtag'
    ],
    type: 'object'
} as const;

export const ExportStateResponseSchema = {
    properties: {
        export: {
            anyOf: [
                {
                    $ref: '#/components/schemas/DataExportResponse'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'export'
    ],
    type: 'object'
} as const;

export const DeletionPreviewResponseSchema = {
    properties: {
        consequences: {
            items: {
                type: 'string'
            },
            type: 'array'
        },
        unshippedOrderCount: {
            type: 'integer'
        },
        libraryItemCount: {
            type: 'integer'
        },
        lostTokenCount: {
            type: 'integer'
        },
        earnings: {
            anyOf: [
                {
                    $ref: '#/components/schemas/FinalEarningsResponse'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'consequences',
        'unshippedOrderCount',
        'libraryItemCount',
        'lostTokenCount',
        'earnings'
    ],
    type: 'object'
} as const;

export const DeleteAccountRequestSchema = {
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
        shouldDeletePosts: {
            type: 'boolean'
        }
    },
    required: [
        'challengeId',
        'code',
        'shouldDeletePosts'
    ],
    type: 'object'
} as const;

export const ImportFileRequestSchema = {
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
    type: 'object',
    'x-maxBytes': 10485760
} as const;

export const ImportSummaryResponseSchema = {
    properties: {
        currency: {
            type: 'string'
        },
        newCount: {
            type: 'integer'
        },
        duplicateCount: {
            type: 'integer'
        },
        invalidCount: {
            type: 'integer'
        },
        rows: {
            items: {
                $ref: '#/components/schemas/ImportRowResponse'
            },
            type: 'array'
        }
    },
    required: [
        'currency',
        'newCount',
        'duplicateCount',
        'invalidCount',
        'rows'
    ],
    type: 'object'
} as const;

export const ImportRequestSchema = {
    additionalProperties: false,
    properties: {
        key: {
            pattern: '^[0-9a-f]{32}$',
            type: 'string'
        },
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        }
    },
    required: [
        'key',
        'hobbyId'
    ],
    type: 'object',
    'x-maxBytes': 10485760
} as const;

export const MarketplaceQuerySchema = {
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
        },
        ownHobbies: {
            default: false,
            type: 'boolean'
        },
        type: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ProductType'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        sort: {
            $ref: '#/components/schemas/ProductSort',
            default: 'newest'
        }
    },
    type: 'object'
} as const;

export const ProductPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ProductCardResponse'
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

export const SellerProductPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/SellerProductResponse'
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

export const CreateProductRequestSchema = {
    additionalProperties: false,
    properties: {
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        },
        title: {
            type: 'string',
            'x-maxGraphemes': 140
        },
        description: {
            type: 'string',
            'x-maxGraphemes': 10000
        },
        media: {
            items: {
                $ref: '#/components/schemas/AttachmentRequest'
            },
            maxItems: 10,
            type: 'array'
        },
        projectId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        shouldPublish: {
            default: false,
            type: 'boolean'
        },
        priceMinor: {
            maximum: 2000000000,
            minimum: 1,
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        },
        stock: {
            maximum: 9999,
            minimum: 0,
            type: 'integer'
        }
    },
    required: [
        'hobbyId',
        'title',
        'description',
        'media',
        'priceMinor',
        'currency',
        'idempotencyKey',
        'stock'
    ],
    type: 'object'
} as const;

export const UpdateProductRequestSchema = {
    additionalProperties: false,
    properties: {
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        },
        title: {
            type: 'string',
            'x-maxGraphemes': 140
        },
        description: {
            type: 'string',
            'x-maxGraphemes': 10000
        },
        media: {
            items: {
                $ref: '#/components/schemas/AttachmentRequest'
            },
            maxItems: 10,
            type: 'array'
        },
        projectId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        shouldPublish: {
            default: false,
            type: 'boolean'
        },
        priceMinor: {
            maximum: 2000000000,
            minimum: 1,
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        stockChange: {
            anyOf: [
                {
                    $ref: '#/components/schemas/StockChangeRequest'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        }
    },
    required: [
        'hobbyId',
        'title',
        'description',
        'media',
        'priceMinor',
        'currency'
    ],
    type: 'object'
} as const;

export const ProductStatusRequestSchema = {
    additionalProperties: false,
    properties: {
        status: {
            enum: [
                'active',
                'archived'
            ],
            type: 'string'
        }
    },
    required: [
        'status'
    ],
    type: 'object'
} as const;

export const StockChangeRequestSchema = {
    additionalProperties: false,
    properties: {
        expectedStock: {
            type: 'integer'
        },
        stock: {
            maximum: 9999,
            minimum: 0,
            type: 'integer'
        }
    },
    required: [
        'expectedStock',
        'stock'
    ],
    type: 'object'
} as const;

export const ProductListResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ProductCardResponse'
            },
            type: 'array'
        }
    },
    required: [
        'items'
    ],
    type: 'object'
} as const;

export const CommunityPostPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/CommunityPostResponse'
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

export const CreateProjectRequestSchema = {
    additionalProperties: false,
    properties: {
        title: {
            type: 'string',
            'x-maxGraphemes': 80
        },
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        },
        status: {
            $ref: '#/components/schemas/ProjectStatus'
        },
        materials: {
            items: {
                $ref: '#/components/schemas/MaterialRequest'
            },
            maxItems: 30,
            type: 'array'
        },
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        }
    },
    required: [
        'title',
        'hobbyId',
        'status',
        'materials',
        'idempotencyKey'
    ],
    type: 'object'
} as const;

export const ProjectResponseSchema = {
    properties: {
        isFollowed: {
            type: 'boolean'
        },
        followerCount: {
            type: 'integer'
        },
        id: {
            format: 'uuid',
            type: 'string'
        },
        title: {
            type: 'string'
        },
        status: {
            $ref: '#/components/schemas/ProjectStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        hobby: {
            $ref: '#/components/schemas/HobbyResponse'
        },
        postCount: {
            type: 'integer'
        },
        firstPostAt: {
            anyOf: [
                {
                    format: 'date-time',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        lastPostAt: {
            anyOf: [
                {
                    format: 'date-time',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        thumbnailUrls: {
            items: {
                type: 'string'
            },
            type: 'array'
        },
        owner: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        materials: {
            items: {
                $ref: '#/components/schemas/MaterialResponse'
            },
            type: 'array'
        },
        product: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ProductLinkResponse'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'isFollowed',
        'followerCount',
        'id',
        'title',
        'status',
        'moderationState',
        'hobby',
        'postCount',
        'firstPostAt',
        'lastPostAt',
        'thumbnailUrls',
        'owner',
        'materials',
        'product'
    ],
    type: 'object'
} as const;

export const ProjectPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ProjectSummaryResponse'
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

export const ProjectRequestSchema = {
    additionalProperties: false,
    properties: {
        title: {
            type: 'string',
            'x-maxGraphemes': 80
        },
        hobbyId: {
            maximum: 2147483647,
            minimum: 1,
            type: 'integer'
        },
        status: {
            $ref: '#/components/schemas/ProjectStatus'
        },
        materials: {
            items: {
                $ref: '#/components/schemas/MaterialRequest'
            },
            maxItems: 30,
            type: 'array'
        }
    },
    required: [
        'title',
        'hobbyId',
        'status',
        'materials'
    ],
    type: 'object'
} as const;

export const FollowStateResponseSchema = {
    properties: {
        isFollowed: {
            type: 'boolean'
        },
        followerCount: {
            type: 'integer'
        }
    },
    required: [
        'isFollowed',
        'followerCount'
    ],
    type: 'object'
} as const;

export const CountryListResponseSchema = {
    properties: {
        countries: {
            items: {
                $ref: '#/components/schemas/CountryResponse'
            },
            type: 'array'
        }
    },
    required: [
        'countries'
    ],
    type: 'object'
} as const;

export const CurrencyListResponseSchema = {
    properties: {
        currencies: {
            items: {
                $ref: '#/components/schemas/CurrencyResponse'
            },
            type: 'array'
        }
    },
    required: [
        'currencies'
    ],
    type: 'object'
} as const;

export const ProfileResponseSchema = {
    properties: {
        isFollowed: {
            type: 'boolean'
        },
        followerCount: {
            type: 'integer'
        },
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
        isDeleted: {
            default: false,
            type: 'boolean'
        },
        bio: {
            type: 'string'
        },
        shop: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ShopLinkResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        postCount: {
            type: 'integer'
        },
        followingCount: {
            type: 'integer'
        },
        hobbies: {
            items: {
                $ref: '#/components/schemas/HobbyResponse'
            },
            type: 'array'
        }
    },
    required: [
        'isFollowed',
        'followerCount',
        'id',
        'handle',
        'displayName',
        'avatarUrl',
        'bio',
        'shop',
        'postCount',
        'followingCount',
        'hobbies'
    ],
    type: 'object'
} as const;

export const CreateReviewRequestSchema = {
    additionalProperties: false,
    properties: {
        productId: {
            format: 'uuid',
            type: 'string'
        },
        rating: {
            maximum: 5,
            minimum: 1,
            type: 'integer'
        },
        body: {
            type: 'string',
            'x-maxGraphemes': 1000
        }
    },
    required: [
        'productId',
        'rating',
        'body'
    ],
    type: 'object'
} as const;

export const ReviewResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        productId: {
            format: 'uuid',
            type: 'string'
        },
        productTitle: {
            type: 'string'
        },
        author: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        rating: {
            type: 'integer'
        },
        body: {
            type: 'string'
        },
        verified: {
            type: 'boolean'
        },
        sellerReply: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'productId',
        'productTitle',
        'author',
        'rating',
        'body',
        'verified',
        'sellerReply',
        'moderationState',
        'createdAt'
    ],
    type: 'object'
} as const;

export const ReviewReplyRequestSchema = {
    additionalProperties: false,
    properties: {
        sellerReply: {
            type: 'string',
            'x-maxGraphemes': 1000
        }
    },
    required: [
        'sellerReply'
    ],
    type: 'object'
} as const;

export const ReviewPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ReviewResponse'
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

export const RatingSummaryResponseSchema = {
    properties: {
        ratingCounts: {
            items: {
                type: 'integer'
            },
            type: 'array'
        }
    },
    required: [
        'ratingCounts'
    ],
    type: 'object'
} as const;

export const SearchQuerySchema = {
    additionalProperties: false,
    properties: {
        text: {
            type: 'string',
            'x-maxGraphemes': 100
        }
    },
    required: [
        'text'
    ],
    type: 'object'
} as const;

export const UserListResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/UserCardResponse'
            },
            type: 'array'
        }
    },
    required: [
        'items'
    ],
    type: 'object'
} as const;

export const HashtagListResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/HashtagResponse'
            },
            type: 'array'
        }
    },
    required: [
        'items'
    ],
    type: 'object'
} as const;

export const HobbyListResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/HobbyResponse'
            },
            type: 'array'
        }
    },
    required: [
        'items'
    ],
    type: 'object'
} as const;

export const ShopResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        name: {
            type: 'string'
        },
        owner: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        currency: {
            type: 'string'
        },
        isOpen: {
            type: 'boolean'
        },
        description: {
            type: 'string'
        },
        countryCode: {
            type: 'string'
        },
        countryName: {
            type: 'string'
        },
        processingDays: {
            type: 'integer'
        },
        returnPolicy: {
            type: 'string'
        },
        shippingOptions: {
            items: {
                $ref: '#/components/schemas/ShippingOptionResponse'
            },
            type: 'array'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'name',
        'owner',
        'currency',
        'isOpen',
        'description',
        'countryCode',
        'countryName',
        'processingDays',
        'returnPolicy',
        'shippingOptions',
        'createdAt'
    ],
    type: 'object'
} as const;

export const OptionalSellerShopResponseSchema = {
    properties: {
        shop: {
            anyOf: [
                {
                    $ref: '#/components/schemas/SellerShopResponse'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'shop'
    ],
    type: 'object'
} as const;

export const ShopRequestSchema = {
    additionalProperties: false,
    properties: {
        name: {
            type: 'string',
            'x-maxGraphemes': 40
        },
        description: {
            type: 'string',
            'x-maxGraphemes': 500
        },
        currency: {
            type: 'string'
        },
        countryCode: {
            type: 'string'
        },
        timeZone: {
            type: 'string'
        },
        processingDays: {
            maximum: 60,
            minimum: 1,
            type: 'integer'
        },
        returnPolicy: {
            type: 'string',
            'x-maxGraphemes': 1000
        }
    },
    required: [
        'name',
        'description',
        'currency',
        'countryCode',
        'timeZone',
        'processingDays',
        'returnPolicy'
    ],
    type: 'object'
} as const;

export const SellerShopResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        name: {
            type: 'string'
        },
        owner: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        currency: {
            type: 'string'
        },
        isOpen: {
            type: 'boolean'
        },
        description: {
            type: 'string'
        },
        countryCode: {
            type: 'string'
        },
        countryName: {
            type: 'string'
        },
        processingDays: {
            type: 'integer'
        },
        returnPolicy: {
            type: 'string'
        },
        shippingOptions: {
            items: {
                $ref: '#/components/schemas/ShippingOptionResponse'
            },
            type: 'array'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        },
        timeZone: {
            type: 'string'
        },
        isPaused: {
            type: 'boolean'
        },
        isCurrencyFixed: {
            type: 'boolean'
        },
        needsShippingOption: {
            type: 'boolean'
        },
        payoutStatus: {
            $ref: '#/components/schemas/PayoutStatus'
        },
        payoutAccountLastDigits: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        unshippedOrderCount: {
            type: 'integer'
        },
        saleFeePercent: {
            type: 'integer'
        }
    },
    required: [
        'id',
        'name',
        'owner',
        'currency',
        'isOpen',
        'description',
        'countryCode',
        'countryName',
        'processingDays',
        'returnPolicy',
        'shippingOptions',
        'createdAt',
        'timeZone',
        'isPaused',
        'isCurrencyFixed',
        'needsShippingOption',
        'payoutStatus',
        'payoutAccountLastDigits',
        'unshippedOrderCount',
        'saleFeePercent'
    ],
    type: 'object'
} as const;

export const PauseShopRequestSchema = {
    additionalProperties: false,
    properties: {
        isPaused: {
            type: 'boolean'
        }
    },
    required: [
        'isPaused'
    ],
    type: 'object'
} as const;

export const PayoutAccountRequestSchema = {
    additionalProperties: false,
    properties: {
        holderName: {
            type: 'string',
            'x-maxGraphemes': 70
        },
        accountNumber: {
            type: 'string'
        },
        bankCode: {
            type: 'string'
        }
    },
    required: [
        'holderName',
        'accountNumber',
        'bankCode'
    ],
    type: 'object'
} as const;

export const ShippingOptionRequestSchema = {
    additionalProperties: false,
    properties: {
        name: {
            type: 'string',
            'x-maxGraphemes': 40
        },
        zone: {
            $ref: '#/components/schemas/ShippingZone'
        },
        currency: {
            type: 'string'
        },
        firstItemMinor: {
            maximum: 2000000000,
            minimum: 0,
            type: 'integer'
        },
        additionalItemMinor: {
            maximum: 2000000000,
            minimum: 0,
            type: 'integer'
        }
    },
    required: [
        'name',
        'zone',
        'currency',
        'firstItemMinor',
        'additionalItemMinor'
    ],
    type: 'object'
} as const;

export const ThreadPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/ThreadResponse'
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

export const CreateThreadRequestSchema = {
    additionalProperties: false,
    properties: {
        title: {
            type: 'string',
            'x-maxGraphemes': 120
        },
        body: {
            type: 'string',
            'x-maxGraphemes': 5000
        },
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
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
        'title',
        'body',
        'idempotencyKey'
    ],
    type: 'object'
} as const;

export const ThreadResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        channelId: {
            format: 'uuid',
            type: 'string'
        },
        channelName: {
            type: 'string'
        },
        author: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        title: {
            type: 'string'
        },
        body: {
            type: 'string'
        },
        mentions: {
            additionalProperties: {
                format: 'uuid',
                type: 'string'
            },
            type: 'object'
        },
        media: {
            items: {
                $ref: '#/components/schemas/MediaItemResponse'
            },
            type: 'array'
        },
        pinned: {
            type: 'boolean'
        },
        locked: {
            type: 'boolean'
        },
        replyCount: {
            type: 'integer'
        },
        isEdited: {
            type: 'boolean'
        },
        status: {
            $ref: '#/components/schemas/PostStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        canModerate: {
            type: 'boolean'
        },
        canRemove: {
            type: 'boolean'
        },
        lastActivityAt: {
            format: 'date-time',
            type: 'string'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'channelId',
        'channelName',
        'author',
        'title',
        'body',
        'mentions',
        'media',
        'pinned',
        'locked',
        'replyCount',
        'isEdited',
        'status',
        'moderationState',
        'canModerate',
        'canRemove',
        'lastActivityAt',
        'createdAt'
    ],
    type: 'object'
} as const;

export const UpdateThreadRequestSchema = {
    additionalProperties: false,
    properties: {
        title: {
            type: 'string',
            'x-maxGraphemes': 120
        },
        body: {
            type: 'string',
            'x-maxGraphemes': 5000
        }
    },
    required: [
        'title',
        'body'
    ],
    type: 'object'
} as const;

export const ModerateThreadRequestSchema = {
    additionalProperties: false,
    properties: {
        pinned: {
            anyOf: [
                {
                    type: 'boolean'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        locked: {
            anyOf: [
                {
                    type: 'boolean'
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

export const WalletResponseSchema = {
    properties: {
        balance: {
            type: 'integer'
        },
        payableBalance: {
            type: 'integer'
        },
        packs: {
            items: {
                $ref: '#/components/schemas/TokenPackResponse'
            },
            type: 'array'
        },
        packCurrency: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        creatorSharePercent: {
            type: 'integer'
        },
        payoutCentsPerToken: {
            type: 'integer'
        }
    },
    required: [
        'balance',
        'payableBalance',
        'packs',
        'packCurrency',
        'creatorSharePercent',
        'payoutCentsPerToken'
    ],
    type: 'object'
} as const;

export const TokenEntryPageResponseSchema = {
    properties: {
        items: {
            items: {
                $ref: '#/components/schemas/TokenEntryResponse'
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

export const ReceiptRequestSchema = {
    additionalProperties: false,
    properties: {
        store: {
            enum: [
                'app_store',
                'google_play'
            ],
            type: 'string'
        },
        packId: {
            type: 'string'
        },
        transactionId: {
            maxLength: 1000,
            pattern: '^[A-Za-z0-9][A-Za-z0-9._-]*$',
            type: 'string'
        }
    },
    required: [
        'store',
        'packId',
        'transactionId'
    ],
    type: 'object'
} as const;

export const ReceiptResponseSchema = {
    properties: {
        tokenCount: {
            type: 'integer'
        }
    },
    required: [
        'tokenCount'
    ],
    type: 'object'
} as const;

export const PackOrderRequestSchema = {
    additionalProperties: false,
    properties: {
        packId: {
            type: 'string'
        }
    },
    required: [
        'packId'
    ],
    type: 'object'
} as const;

export const PackOrderResponseSchema = {
    properties: {
        paymentUrl: {
            type: 'string'
        }
    },
    required: [
        'paymentUrl'
    ],
    type: 'object'
} as const;

export const TokenTransferRequestSchema = {
    additionalProperties: false,
    properties: {
        idempotencyKey: {
            pattern: '^[A-Za-z0-9_-]{16,64}$',
            type: 'string'
        },
        recipientId: {
            format: 'uuid',
            type: 'string'
        },
        tokenCount: {
            maximum: 100000,
            minimum: 5,
            type: 'integer'
        },
        note: {
            type: 'string',
            'x-maxGraphemes': 140
        }
    },
    required: [
        'idempotencyKey',
        'recipientId',
        'tokenCount',
        'note'
    ],
    type: 'object'
} as const;

export const AppStoreNotificationRequestSchema = {
    properties: {
        signedPayload: {
            type: 'string'
        }
    },
    required: [
        'signedPayload'
    ],
    type: 'object'
} as const;

export const TrendingResponseSchema = {
    properties: {
        hobbies: {
            items: {
                $ref: '#/components/schemas/HobbyTrendResponse'
            },
            type: 'array'
        },
        hashtags: {
            items: {
                $ref: '#/components/schemas/HashtagTrendResponse'
            },
            type: 'array'
        }
    },
    required: [
        'hobbies',
        'hashtags'
    ],
    type: 'object'
} as const;

export const ErrorCodeSchema = {
    enum: [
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

export const LanguageSchema = {
    enum: [
        'en',
        'es',
        'de',
        'ar'
    ],
    type: 'string'
} as const;

export const MediaFailureCodeSchema = {
    enum: [
        'internal_error',
        'media_too_large',
        'not_approved',
        'unsupported_media',
        'upload_not_found',
        'video_too_long'
    ],
    type: 'string'
} as const;

export const ModerationStateSchema = {
    enum: [
        'visible',
        'held',
        'hidden'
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

export const UserStatusSchema = {
    enum: [
        'active',
        'suspended',
        'deleted',
        'anonymous'
    ],
    type: 'string'
} as const;

export const DeviceResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        name: {
            type: 'string'
        },
        isCurrent: {
            type: 'boolean'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'name',
        'isCurrent',
        'createdAt'
    ],
    type: 'object'
} as const;

export const AddressFieldResponseSchema = {
    properties: {
        name: {
            enum: [
                'name',
                'streetAddress',
                'cityArea',
                'city',
                'countryArea',
                'postalCode'
            ],
            type: 'string'
        },
        localType: {
            type: 'string'
        },
        isRequired: {
            type: 'boolean'
        }
    },
    required: [
        'name',
        'localType',
        'isRequired'
    ],
    type: 'object'
} as const;

export const AreaChoiceResponseSchema = {
    properties: {
        value: {
            type: 'string'
        },
        label: {
            type: 'string'
        }
    },
    required: [
        'value',
        'label'
    ],
    type: 'object'
} as const;

export const PeriodDaysSchema = {
    enum: [
        7,
        30,
        90
    ],
    type: 'integer'
} as const;

export const DailySalesResponseSchema = {
    properties: {
        revenueMinor: {
            type: 'integer'
        },
        revenueTokens: {
            type: 'integer'
        },
        orderCount: {
            type: 'integer'
        },
        postOrderCount: {
            type: 'integer'
        },
        date: {
            format: 'date',
            type: 'string'
        }
    },
    required: [
        'revenueMinor',
        'revenueTokens',
        'orderCount',
        'postOrderCount',
        'date'
    ],
    type: 'object'
} as const;

export const PeriodTotalsResponseSchema = {
    properties: {
        revenueMinor: {
            type: 'integer'
        },
        revenueTokens: {
            type: 'integer'
        },
        orderCount: {
            type: 'integer'
        },
        postOrderCount: {
            type: 'integer'
        },
        viewerCount: {
            type: 'integer'
        },
        conversion: {
            anyOf: [
                {
                    type: 'number'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'revenueMinor',
        'revenueTokens',
        'orderCount',
        'postOrderCount',
        'viewerCount',
        'conversion'
    ],
    type: 'object'
} as const;

export const TopProductResponseSchema = {
    properties: {
        productId: {
            format: 'uuid',
            type: 'string'
        },
        title: {
            type: 'string'
        },
        thumbnailUrl: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        qty: {
            type: 'integer'
        },
        revenueMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        }
    },
    required: [
        'productId',
        'title',
        'thumbnailUrl',
        'qty',
        'revenueMinor',
        'currency'
    ],
    type: 'object'
} as const;

export const CartGroupResponseSchema = {
    properties: {
        shop: {
            $ref: '#/components/schemas/ShopSummaryResponse'
        },
        items: {
            items: {
                $ref: '#/components/schemas/CartItemResponse'
            },
            type: 'array'
        },
        subtotalMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        }
    },
    required: [
        'shop',
        'items',
        'subtotalMinor',
        'currency'
    ],
    type: 'object'
} as const;

export const CartItemResponseSchema = {
    properties: {
        product: {
            $ref: '#/components/schemas/ProductCardResponse'
        },
        qty: {
            type: 'integer'
        },
        requestedQty: {
            type: 'integer'
        }
    },
    required: [
        'product',
        'qty',
        'requestedQty'
    ],
    type: 'object'
} as const;

export const ProductCardResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        shopId: {
            format: 'uuid',
            type: 'string'
        },
        shopName: {
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/ProductType'
        },
        title: {
            type: 'string'
        },
        priceMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        stock: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        contentCount: {
            type: 'integer'
        },
        status: {
            $ref: '#/components/schemas/ProductStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        wasListed: {
            type: 'boolean'
        },
        cover: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ImageResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        ratingCounts: {
            items: {
                type: 'integer'
            },
            type: 'array'
        }
    },
    required: [
        'id',
        'shopId',
        'shopName',
        'type',
        'title',
        'priceMinor',
        'currency',
        'stock',
        'contentCount',
        'status',
        'moderationState',
        'wasListed',
        'cover',
        'ratingCounts'
    ],
    type: 'object'
} as const;

export const ProductStatusSchema = {
    enum: [
        'draft',
        'active',
        'sold_out',
        'archived'
    ],
    type: 'string'
} as const;

export const ProductTypeSchema = {
    enum: [
        'physical',
        'digital',
        'course'
    ],
    type: 'string'
} as const;

export const ShopSummaryResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        name: {
            type: 'string'
        },
        owner: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        currency: {
            type: 'string'
        },
        isOpen: {
            type: 'boolean'
        }
    },
    required: [
        'id',
        'name',
        'owner',
        'currency',
        'isOpen'
    ],
    type: 'object'
} as const;

export const LatestThreadResponseSchema = {
    properties: {
        title: {
            type: 'string'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'title',
        'createdAt'
    ],
    type: 'object'
} as const;

export const ChannelMemberResponseSchema = {
    properties: {
        isFollowed: {
            type: 'boolean'
        },
        followerCount: {
            type: 'integer'
        },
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
        isDeleted: {
            default: false,
            type: 'boolean'
        },
        bio: {
            type: 'string'
        },
        role: {
            enum: [
                'owner',
                'member'
            ],
            type: 'string'
        }
    },
    required: [
        'isFollowed',
        'followerCount',
        'id',
        'handle',
        'displayName',
        'avatarUrl',
        'bio',
        'role'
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
        status: {
            $ref: '#/components/schemas/MediaStatus'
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
        video: {
            anyOf: [
                {
                    $ref: '#/components/schemas/VideoResponse'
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
        'status',
        'altText',
        'image',
        'video',
        'failureCode'
    ],
    type: 'object'
} as const;

export const MediaTypeSchema = {
    enum: [
        'image',
        'video',
        'lesson',
        'file'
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

export const ProductLinkResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/ProductType'
        },
        title: {
            type: 'string'
        },
        priceMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        stock: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        thumbnailUrl: {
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
        'type',
        'title',
        'priceMinor',
        'currency',
        'stock',
        'thumbnailUrl'
    ],
    type: 'object'
} as const;

export const ProjectLinkResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        title: {
            type: 'string'
        }
    },
    required: [
        'id',
        'title'
    ],
    type: 'object'
} as const;

export const VideoResponseSchema = {
    properties: {
        url: {
            type: 'string'
        },
        durationSec: {
            type: 'integer'
        }
    },
    required: [
        'url',
        'durationSec'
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

export const LegalDocumentNameSchema = {
    enum: [
        'terms',
        'privacy',
        'rules'
    ],
    type: 'string'
} as const;

export const LegalSectionResponseSchema = {
    properties: {
        heading: {
            type: 'string'
        },
        body: {
            type: 'string'
        }
    },
    required: [
        'heading',
        'body'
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

export const ContentRequestSchema = {
    additionalProperties: false,
    properties: {
        id: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        },
        title: {
            type: 'string',
            'x-maxGraphemes': 100
        },
        isPreview: {
            type: 'boolean'
        },
        mediaKey: {
            anyOf: [
                {
                    pattern: '^[0-9a-f]{32}$',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        }
    },
    required: [
        'title',
        'isPreview'
    ],
    type: 'object'
} as const;

export const ShippingOptionResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        name: {
            type: 'string'
        },
        zone: {
            $ref: '#/components/schemas/ShippingZone'
        },
        firstItemMinor: {
            type: 'integer'
        },
        additionalItemMinor: {
            type: 'integer'
        }
    },
    required: [
        'id',
        'name',
        'zone',
        'firstItemMinor',
        'additionalItemMinor'
    ],
    type: 'object'
} as const;

export const ShippingZoneSchema = {
    enum: [
        'domestic',
        'international'
    ],
    type: 'string'
} as const;

export const UnlockItemRequestSchema = {
    additionalProperties: false,
    properties: {
        productId: {
            format: 'uuid',
            type: 'string'
        },
        tokenPrice: {
            maximum: 100000,
            minimum: 0,
            type: 'integer'
        }
    },
    required: [
        'productId',
        'tokenPrice'
    ],
    type: 'object'
} as const;

export const DisputeReasonSchema = {
    enum: [
        'not_received',
        'damaged',
        'not_as_described',
        'other'
    ],
    type: 'string'
} as const;

export const DisputeResponseSchema = {
    properties: {
        reason: {
            $ref: '#/components/schemas/DisputeReason'
        },
        description: {
            type: 'string'
        },
        sellerAnswer: {
            type: 'string'
        }
    },
    required: [
        'reason',
        'description',
        'sellerAnswer'
    ],
    type: 'object'
} as const;

export const DisputeStatusSchema = {
    enum: [
        'open',
        'withdrawn',
        'rejected',
        'refunded'
    ],
    type: 'string'
} as const;

export const OrderEventResponseSchema = {
    properties: {
        action: {
            $ref: '#/components/schemas/OrderAction'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'action',
        'createdAt'
    ],
    type: 'object'
} as const;

export const OrderItemResponseSchema = {
    properties: {
        productId: {
            format: 'uuid',
            type: 'string'
        },
        title: {
            type: 'string'
        },
        qty: {
            type: 'integer'
        },
        unitMinor: {
            type: 'integer'
        },
        thumbnailUrl: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        reviewRating: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'productId',
        'title',
        'qty',
        'unitMinor',
        'thumbnailUrl',
        'reviewRating'
    ],
    type: 'object'
} as const;

export const OrderRoleSchema = {
    enum: [
        'buyer',
        'seller'
    ],
    type: 'string'
} as const;

export const OrderStatusSchema = {
    enum: [
        'pending_payment',
        'paid',
        'shipped',
        'delivered',
        'cancelled',
        'refunded'
    ],
    type: 'string'
} as const;

export const PayMethodSchema = {
    enum: [
        'gateway',
        'tokens'
    ],
    type: 'string'
} as const;

export const LibraryItemResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        shopId: {
            format: 'uuid',
            type: 'string'
        },
        shopName: {
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/ProductType'
        },
        title: {
            type: 'string'
        },
        priceMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        stock: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        contentCount: {
            type: 'integer'
        },
        status: {
            $ref: '#/components/schemas/ProductStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        wasListed: {
            type: 'boolean'
        },
        cover: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ImageResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        ratingCounts: {
            items: {
                type: 'integer'
            },
            type: 'array'
        },
        completedCount: {
            type: 'integer'
        }
    },
    required: [
        'id',
        'shopId',
        'shopName',
        'type',
        'title',
        'priceMinor',
        'currency',
        'stock',
        'contentCount',
        'status',
        'moderationState',
        'wasListed',
        'cover',
        'ratingCounts',
        'completedCount'
    ],
    type: 'object'
} as const;

export const ContentResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        title: {
            type: 'string'
        },
        isPreview: {
            type: 'boolean'
        },
        byteSize: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        durationSec: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        positionSec: {
            type: 'integer'
        },
        isCompleted: {
            type: 'boolean'
        },
        pendingStatus: {
            anyOf: [
                {
                    $ref: '#/components/schemas/MediaStatus'
                },
                {
                    type: 'null'
                }
            ]
        },
        pendingFailureCode: {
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
        'id',
        'title',
        'isPreview',
        'byteSize',
        'durationSec',
        'positionSec',
        'isCompleted',
        'pendingStatus',
        'pendingFailureCode'
    ],
    type: 'object'
} as const;

export const ConversationSummaryResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        isGroup: {
            type: 'boolean'
        },
        title: {
            type: 'string'
        },
        previewMembers: {
            items: {
                $ref: '#/components/schemas/UserSummaryResponse'
            },
            type: 'array'
        },
        isMuted: {
            type: 'boolean'
        },
        unreadCount: {
            type: 'integer'
        },
        lastMessage: {
            anyOf: [
                {
                    $ref: '#/components/schemas/MessageResponse'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'id',
        'isGroup',
        'title',
        'previewMembers',
        'isMuted',
        'unreadCount',
        'lastMessage'
    ],
    type: 'object'
} as const;

export const ConversationMemberResponseSchema = {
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
        isDeleted: {
            default: false,
            type: 'boolean'
        },
        readSequence: {
            anyOf: [
                {
                    type: 'integer'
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
        'avatarUrl',
        'readSequence'
    ],
    type: 'object'
} as const;

export const ReportReasonSchema = {
    enum: [
        'spam',
        'harassment',
        'nsfw',
        'fraud',
        'other'
    ],
    type: 'string'
} as const;

export const AppealStatusSchema = {
    enum: [
        'open',
        'granted',
        'rejected'
    ],
    type: 'string'
} as const;

export const ModerationActionTypeSchema = {
    enum: [
        'dismiss',
        'reopen',
        'hide',
        'restore',
        'suspend',
        'unsuspend',
        'reject_appeal',
        'refund'
    ],
    type: 'string'
} as const;

export const TargetTypeSchema = {
    enum: [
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
    ],
    type: 'string'
} as const;

export const CaseQueueSchema = {
    enum: [
        'reports',
        'appeals',
        'disputes'
    ],
    type: 'string'
} as const;

export const ActionResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/ModerationActionType'
        },
        reason: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ReportReason'
                },
                {
                    type: 'null'
                }
            ]
        },
        note: {
            type: 'string'
        },
        isReversed: {
            type: 'boolean'
        },
        appealStatus: {
            anyOf: [
                {
                    $ref: '#/components/schemas/AppealStatus'
                },
                {
                    type: 'null'
                }
            ]
        },
        appealText: {
            type: 'string'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'type',
        'reason',
        'note',
        'isReversed',
        'appealStatus',
        'appealText',
        'createdAt'
    ],
    type: 'object'
} as const;

export const CaseDisputeResponseSchema = {
    properties: {
        reason: {
            $ref: '#/components/schemas/DisputeReason'
        },
        description: {
            type: 'string'
        },
        sellerAnswer: {
            type: 'string'
        },
        totalMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        isRefunded: {
            type: 'boolean'
        }
    },
    required: [
        'reason',
        'description',
        'sellerAnswer',
        'totalMinor',
        'currency',
        'isRefunded'
    ],
    type: 'object'
} as const;

export const CaseResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        targetType: {
            $ref: '#/components/schemas/TargetType'
        },
        state: {
            $ref: '#/components/schemas/ModerationState'
        },
        queue: {
            anyOf: [
                {
                    $ref: '#/components/schemas/CaseQueue'
                },
                {
                    type: 'null'
                }
            ]
        },
        queuedAt: {
            format: 'date-time',
            type: 'string'
        },
        owner: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        ownerStatus: {
            $ref: '#/components/schemas/UserStatus'
        },
        ownerJoinedAt: {
            format: 'date-time',
            type: 'string'
        },
        penaltyCount: {
            type: 'integer'
        },
        snapshot: {
            $ref: '#/components/schemas/SnapshotResponse'
        },
        openReportCount: {
            type: 'integer'
        },
        reports: {
            items: {
                $ref: '#/components/schemas/ReportResponse'
            },
            type: 'array'
        },
        appealedActions: {
            items: {
                $ref: '#/components/schemas/ActionResponse'
            },
            type: 'array'
        },
        dispute: {
            anyOf: [
                {
                    $ref: '#/components/schemas/CaseDisputeResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        availableActions: {
            items: {
                $ref: '#/components/schemas/ModerationActionType'
            },
            type: 'array'
        }
    },
    required: [
        'id',
        'targetType',
        'state',
        'queue',
        'queuedAt',
        'owner',
        'ownerStatus',
        'ownerJoinedAt',
        'penaltyCount',
        'snapshot',
        'openReportCount',
        'reports',
        'appealedActions',
        'dispute',
        'availableActions'
    ],
    type: 'object'
} as const;

export const ReportResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        source: {
            $ref: '#/components/schemas/ReportSource'
        },
        reporter: {
            anyOf: [
                {
                    $ref: '#/components/schemas/UserSummaryResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        reason: {
            $ref: '#/components/schemas/ReportReason'
        },
        note: {
            type: 'string'
        },
        status: {
            $ref: '#/components/schemas/ReportStatus'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'source',
        'reporter',
        'reason',
        'note',
        'status',
        'createdAt'
    ],
    type: 'object'
} as const;

export const ReportSourceSchema = {
    enum: [
        'member',
        'text_filter',
        'image_classifier',
        'store_refund',
        'profile_edit'
    ],
    type: 'string'
} as const;

export const ReportStatusSchema = {
    enum: [
        'open',
        'dismissed',
        'actioned'
    ],
    type: 'string'
} as const;

export const SnapshotResponseSchema = {
    properties: {
        title: {
            type: 'string'
        },
        text: {
            type: 'string'
        },
        media: {
            items: {
                $ref: '#/components/schemas/MediaItemResponse'
            },
            type: 'array'
        }
    },
    required: [
        'title',
        'text',
        'media'
    ],
    type: 'object'
} as const;

export const LogEntryResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/ModerationActionType'
        },
        reason: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ReportReason'
                },
                {
                    type: 'null'
                }
            ]
        },
        note: {
            type: 'string'
        },
        isReversed: {
            type: 'boolean'
        },
        appealStatus: {
            anyOf: [
                {
                    $ref: '#/components/schemas/AppealStatus'
                },
                {
                    type: 'null'
                }
            ]
        },
        appealText: {
            type: 'string'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        },
        caseId: {
            format: 'uuid',
            type: 'string'
        },
        targetType: {
            $ref: '#/components/schemas/TargetType'
        },
        owner: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        moderator: {
            $ref: '#/components/schemas/UserSummaryResponse'
        }
    },
    required: [
        'id',
        'type',
        'reason',
        'note',
        'isReversed',
        'appealStatus',
        'appealText',
        'createdAt',
        'caseId',
        'targetType',
        'owner',
        'moderator'
    ],
    type: 'object'
} as const;

export const ShippingQuoteResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        name: {
            type: 'string'
        },
        shippingMinor: {
            type: 'integer'
        },
        totalMinor: {
            type: 'integer'
        }
    },
    required: [
        'id',
        'name',
        'shippingMinor',
        'totalMinor'
    ],
    type: 'object'
} as const;

export const ConfirmedItemRequestSchema = {
    additionalProperties: false,
    properties: {
        productId: {
            format: 'uuid',
            type: 'string'
        },
        qty: {
            maximum: 9999,
            minimum: 1,
            type: 'integer'
        },
        unitMinor: {
            type: 'integer'
        }
    },
    required: [
        'productId',
        'qty',
        'unitMinor'
    ],
    type: 'object'
} as const;

export const OrderSummaryResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        number: {
            type: 'string'
        },
        status: {
            $ref: '#/components/schemas/OrderStatus'
        },
        role: {
            $ref: '#/components/schemas/OrderRole'
        },
        counterpart: {
            $ref: '#/components/schemas/UserSummaryResponse'
        },
        shopId: {
            format: 'uuid',
            type: 'string'
        },
        shopName: {
            type: 'string'
        },
        items: {
            items: {
                $ref: '#/components/schemas/OrderItemResponse'
            },
            type: 'array'
        },
        totalMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        payMethod: {
            $ref: '#/components/schemas/PayMethod'
        },
        shipByDate: {
            anyOf: [
                {
                    format: 'date',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        isLate: {
            type: 'boolean'
        },
        disputeStatus: {
            anyOf: [
                {
                    $ref: '#/components/schemas/DisputeStatus'
                },
                {
                    type: 'null'
                }
            ]
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'number',
        'status',
        'role',
        'counterpart',
        'shopId',
        'shopName',
        'items',
        'totalMinor',
        'currency',
        'payMethod',
        'shipByDate',
        'isLate',
        'disputeStatus',
        'createdAt'
    ],
    type: 'object'
} as const;

export const PayoutResponseSchema = {
    properties: {
        currency: {
            type: 'string'
        },
        amountMinor: {
            type: 'integer'
        },
        salesMinor: {
            type: 'integer'
        },
        tokenCount: {
            type: 'integer'
        },
        id: {
            format: 'uuid',
            type: 'string'
        },
        status: {
            $ref: '#/components/schemas/TransferStatus'
        },
        accountLastDigits: {
            anyOf: [
                {
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'currency',
        'amountMinor',
        'salesMinor',
        'tokenCount',
        'id',
        'status',
        'accountLastDigits',
        'createdAt'
    ],
    type: 'object'
} as const;

export const TransferStatusSchema = {
    enum: [
        'queued',
        'submitted',
        'sent',
        'failed'
    ],
    type: 'string'
} as const;

export const PayoutSkipReasonSchema = {
    enum: [
        'account_not_verified',
        'below_minimum',
        'negative_balance',
        'no_exchange_rate',
        'on_hold'
    ],
    type: 'string'
} as const;

export const UserCardResponseSchema = {
    properties: {
        isFollowed: {
            type: 'boolean'
        },
        followerCount: {
            type: 'integer'
        },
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
        isDeleted: {
            default: false,
            type: 'boolean'
        },
        bio: {
            type: 'string'
        }
    },
    required: [
        'isFollowed',
        'followerCount',
        'id',
        'handle',
        'displayName',
        'avatarUrl',
        'bio'
    ],
    type: 'object'
} as const;

export const DataExportResponseSchema = {
    properties: {
        status: {
            $ref: '#/components/schemas/ExportStatus'
        },
        byteSize: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        requestedAt: {
            format: 'date-time',
            type: 'string'
        },
        dueAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'status',
        'byteSize',
        'requestedAt',
        'dueAt'
    ],
    type: 'object'
} as const;

export const ExportStatusSchema = {
    enum: [
        'preparing',
        'ready',
        'failed'
    ],
    type: 'string'
} as const;

export const FinalEarningsResponseSchema = {
    properties: {
        amountMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        isPayable: {
            type: 'boolean'
        }
    },
    required: [
        'amountMinor',
        'currency',
        'isPayable'
    ],
    type: 'object'
} as const;

export const ImportRowResponseSchema = {
    properties: {
        rowNumber: {
            type: 'integer'
        },
        status: {
            $ref: '#/components/schemas/ImportRowStatus'
        },
        title: {
            type: 'string'
        },
        invalidValue: {
            type: 'string'
        },
        priceMinor: {
            type: 'integer'
        },
        stock: {
            type: 'integer'
        }
    },
    required: [
        'rowNumber',
        'status',
        'title',
        'invalidValue',
        'priceMinor',
        'stock'
    ],
    type: 'object'
} as const;

export const ImportRowStatusSchema = {
    enum: [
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
    ],
    type: 'string'
} as const;

export const ProductSortSchema = {
    enum: [
        'newest',
        'top_rated',
        'lowest_price',
        'highest_price'
    ],
    type: 'string'
} as const;

export const SellerProductResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        shopId: {
            format: 'uuid',
            type: 'string'
        },
        shopName: {
            type: 'string'
        },
        type: {
            $ref: '#/components/schemas/ProductType'
        },
        title: {
            type: 'string'
        },
        priceMinor: {
            type: 'integer'
        },
        currency: {
            type: 'string'
        },
        stock: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        },
        contentCount: {
            type: 'integer'
        },
        status: {
            $ref: '#/components/schemas/ProductStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        wasListed: {
            type: 'boolean'
        },
        cover: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ImageResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        ratingCounts: {
            items: {
                type: 'integer'
            },
            type: 'array'
        },
        isProcessed: {
            type: 'boolean'
        },
        isForSale: {
            type: 'boolean'
        },
        mediaStatuses: {
            items: {
                $ref: '#/components/schemas/MediaStatus'
            },
            type: 'array'
        }
    },
    required: [
        'id',
        'shopId',
        'shopName',
        'type',
        'title',
        'priceMinor',
        'currency',
        'stock',
        'contentCount',
        'status',
        'moderationState',
        'wasListed',
        'cover',
        'ratingCounts',
        'isProcessed',
        'isForSale',
        'mediaStatuses'
    ],
    type: 'object'
} as const;

export const CommunityPostResponseSchema = {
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
        mentions: {
            additionalProperties: {
                format: 'uuid',
                type: 'string'
            },
            type: 'object'
        },
        media: {
            items: {
                $ref: '#/components/schemas/MediaItemResponse'
            },
            type: 'array'
        },
        project: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ProjectLinkResponse'
                },
                {
                    type: 'null'
                }
            ]
        },
        product: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ProductLinkResponse'
                },
                {
                    type: 'null'
                }
            ]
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
        isBookmarked: {
            type: 'boolean'
        },
        isEdited: {
            type: 'boolean'
        },
        status: {
            $ref: '#/components/schemas/PostStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        },
        isVerifiedBuyer: {
            type: 'boolean'
        }
    },
    required: [
        'id',
        'author',
        'hobby',
        'caption',
        'hashtags',
        'mentions',
        'media',
        'project',
        'product',
        'likeCount',
        'commentCount',
        'isLiked',
        'isBookmarked',
        'isEdited',
        'status',
        'moderationState',
        'createdAt',
        'isVerifiedBuyer'
    ],
    type: 'object'
} as const;

export const MaterialRequestSchema = {
    additionalProperties: false,
    properties: {
        name: {
            type: 'string',
            'x-maxGraphemes': 140
        },
        productId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ],
            default: null
        }
    },
    required: [
        'name'
    ],
    type: 'object'
} as const;

export const ProjectStatusSchema = {
    enum: [
        'planned',
        'in_progress',
        'finished'
    ],
    type: 'string'
} as const;

export const MaterialResponseSchema = {
    properties: {
        name: {
            type: 'string'
        },
        productId: {
            anyOf: [
                {
                    format: 'uuid',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        product: {
            anyOf: [
                {
                    $ref: '#/components/schemas/ProductLinkResponse'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'name',
        'productId',
        'product'
    ],
    type: 'object'
} as const;

export const ProjectSummaryResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        title: {
            type: 'string'
        },
        status: {
            $ref: '#/components/schemas/ProjectStatus'
        },
        moderationState: {
            $ref: '#/components/schemas/ModerationState'
        },
        hobby: {
            $ref: '#/components/schemas/HobbyResponse'
        },
        postCount: {
            type: 'integer'
        },
        firstPostAt: {
            anyOf: [
                {
                    format: 'date-time',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        lastPostAt: {
            anyOf: [
                {
                    format: 'date-time',
                    type: 'string'
                },
                {
                    type: 'null'
                }
            ]
        },
        thumbnailUrls: {
            items: {
                type: 'string'
            },
            type: 'array'
        }
    },
    required: [
        'id',
        'title',
        'status',
        'moderationState',
        'hobby',
        'postCount',
        'firstPostAt',
        'lastPostAt',
        'thumbnailUrls'
    ],
    type: 'object'
} as const;

export const CountryResponseSchema = {
    properties: {
        code: {
            type: 'string'
        },
        name: {
            type: 'string'
        },
        currencies: {
            items: {
                type: 'string'
            },
            type: 'array'
        },
        timeZones: {
            items: {
                type: 'string'
            },
            type: 'array'
        }
    },
    required: [
        'code',
        'name',
        'currencies',
        'timeZones'
    ],
    type: 'object'
} as const;

export const CurrencyResponseSchema = {
    properties: {
        code: {
            type: 'string'
        },
        name: {
            type: 'string'
        },
        isChargeable: {
            type: 'boolean'
        },
        microsPerEuro: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'code',
        'name',
        'isChargeable',
        'microsPerEuro'
    ],
    type: 'object',
    'x-defaultExponent': 2,
    'x-otherExponents': {
        BHD: 3,
        BIF: 0,
        CLF: 4,
        CLP: 0,
        DJF: 0,
        GNF: 0,
        IQD: 3,
        ISK: 0,
        JOD: 3,
        JPY: 0,
        KMF: 0,
        KRW: 0,
        KWD: 3,
        LYD: 3,
        OMR: 3,
        PYG: 0,
        RWF: 0,
        TND: 3,
        TOKEN: 0,
        UGX: 0,
        UYI: 0,
        UYW: 4,
        VND: 0,
        VUV: 0,
        XAF: 0,
        XOF: 0,
        XPF: 0
    }
} as const;

export const ShopLinkResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        name: {
            type: 'string'
        }
    },
    required: [
        'id',
        'name'
    ],
    type: 'object'
} as const;

export const HashtagResponseSchema = {
    properties: {
        name: {
            type: 'string'
        },
        postCount: {
            type: 'integer'
        }
    },
    required: [
        'name',
        'postCount'
    ],
    type: 'object'
} as const;

export const PayoutStatusSchema = {
    enum: [
        'none',
        'pending',
        'verified',
        'rejected'
    ],
    type: 'string'
} as const;

export const TokenPackResponseSchema = {
    properties: {
        id: {
            type: 'string'
        },
        tokenCount: {
            type: 'integer'
        },
        priceMinor: {
            anyOf: [
                {
                    type: 'integer'
                },
                {
                    type: 'null'
                }
            ]
        }
    },
    required: [
        'id',
        'tokenCount',
        'priceMinor'
    ],
    type: 'object'
} as const;

export const BalanceTypeSchema = {
    enum: [
        'purchased',
        'earned'
    ],
    type: 'string'
} as const;

export const TokenEntryResponseSchema = {
    properties: {
        id: {
            format: 'uuid',
            type: 'string'
        },
        delta: {
            type: 'integer'
        },
        balanceType: {
            $ref: '#/components/schemas/BalanceType'
        },
        reason: {
            $ref: '#/components/schemas/TokenReason'
        },
        refType: {
            $ref: '#/components/schemas/TokenRefType'
        },
        refId: {
            format: 'uuid',
            type: 'string'
        },
        title: {
            type: 'string'
        },
        note: {
            type: 'string'
        },
        createdAt: {
            format: 'date-time',
            type: 'string'
        }
    },
    required: [
        'id',
        'delta',
        'balanceType',
        'reason',
        'refType',
        'refId',
        'title',
        'note',
        'createdAt'
    ],
    type: 'object'
} as const;

export const TokenReasonSchema = {
    enum: [
        'purchase',
        'spend',
        'earn',
        'payout',
        'refund'
    ],
    type: 'string'
} as const;

export const TokenRefTypeSchema = {
    enum: [
        'store_purchase',
        'order',
        'transfer',
        'payout'
    ],
    type: 'string'
} as const;

export const HashtagTrendResponseSchema = {
    properties: {
        growthRatio: {
            anyOf: [
                {
                    type: 'number'
                },
                {
                    type: 'null'
                }
            ]
        },
        postCount: {
            type: 'integer'
        },
        name: {
            type: 'string'
        }
    },
    required: [
        'growthRatio',
        'postCount',
        'name'
    ],
    type: 'object'
} as const;

export const HobbyTrendResponseSchema = {
    properties: {
        growthRatio: {
            anyOf: [
                {
                    type: 'number'
                },
                {
                    type: 'null'
                }
            ]
        },
        postCount: {
            type: 'integer'
        },
        hobby: {
            $ref: '#/components/schemas/HobbyResponse'
        },
        coverUrl: {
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
        'growthRatio',
        'postCount',
        'hobby',
        'coverUrl'
    ],
    type: 'object'
} as const;
