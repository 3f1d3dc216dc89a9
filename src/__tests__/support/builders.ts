import {randomUUID} from 'node:crypto';

import type {AccountResponse, HobbyResponse, PostResponse} from '../../api/generated';

export function buildHobby(id = 1, name = 'Knitting'): HobbyResponse {
  return {id, name, slug: `hobby-${id}`, emoji: '🧶', categoryId: 'crafts'};
}

export function buildCatalog(hobbies = [buildHobby()]) {
  return {categories: [{id: 'crafts', name: 'Crafts', emoji: '🧶', hobbies}]};
}

export function buildUser(overrides = {}) {
  return {
    id: randomUUID(),
    handle: 'fjordknits',
    displayName: 'Ingrid Solheim',
    avatarUrl: null,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<AccountResponse> = {}): AccountResponse {
  return {
    ...buildUser({handle: 'alexmakes', displayName: 'Alex Rivers'}),
    email: 'alex@example.com',
    bio: '',
    currency: 'USD',
    role: 'member',
    status: 'active',
    moderationState: 'visible',
    supportEmail: 'support@example.com',
    locale: 'en',
    mutedNotifications: [],
    hasEditedProfile: true,
    hasPublicPages: false,
    pendingAvatar: null,
    hobbies: [buildHobby()],
    ...overrides,
  };
}

export function buildPost(overrides: Partial<PostResponse> = {}): PostResponse {
  return {
    id: randomUUID(),
    author: buildUser(),
    hobby: buildHobby(),
    caption: 'Yoke finished',
    hashtags: [],
    mentions: {},
    media: [],
    project: null,
    product: null,
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    isBookmarked: false,
    isEdited: false,
    status: 'published',
    moderationState: 'visible',
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return {items, nextCursor};
}
