import {randomUUID} from 'node:crypto';

import {buildAccount, buildUser} from '../../../__tests__/support/builders';

export const ACCOUNT = buildAccount();
export const OTHER_MEMBER = buildUser();
export const CONVERSATION = {
  id: randomUUID(),
  isGroup: false,
  title: OTHER_MEMBER.displayName,
  previewMembers: [OTHER_MEMBER],
  isMuted: false,
  ownerId: null,
  members: [ACCOUNT, OTHER_MEMBER].map(member => ({...member, readSequence: 0})),
  canSend: true,
};

export function buildMessage(overrides = {}) {
  return {
    id: randomUUID(),
    conversationId: CONVERSATION.id,
    sequence: 1,
    type: 'content',
    isHidden: false,
    sender: OTHER_MEMBER,
    text: 'Heel turned',
    imageStatus: null,
    image: null,
    postId: null,
    productId: null,
    targetName: null,
    idempotencyKey: randomUUID(),
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}
