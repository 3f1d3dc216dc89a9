import {isSameDay} from 'date-fns/isSameDay';

import type {
  ConversationResponse,
  MessageResponse,
  UserSummaryResponse,
} from '../../../api/generated';
import type {UnsentMessage} from '../../../stores/chatDraftStore';

export type DeliveryMark = 'sending' | 'sent' | 'read' | 'failed';

export interface MessageRow {
  message: MessageResponse;
  /** Set until the server has the message. */
  unsentMessage?: UnsentMessage;
  /** Null for another member's message. */
  mark: DeliveryMark | null;
  startsDay: boolean;
  /** The previous message is from another day or member, or is a change of the group. */
  startsRun: boolean;
}

interface RowSources {
  account: UserSummaryResponse;
  conversation: ConversationResponse;
  /** Newest first. */
  messages: MessageResponse[];
  /** Oldest first. */
  unsentMessages: UnsentMessage[];
  sendingKeys: string[];
}

/** The newest sequence number that every other member has read, or 0 if there is no other reader. */
function getSharedReadSequence({members}: ConversationResponse, userId: string): number {
  const sequences = members.flatMap(({id, readSequence}) =>
    id === userId ? [] : (readSequence ?? []),
  );
  return sequences.length > 0 ? Math.min(...sequences) : 0;
}

function createLocalMessage(
  {idempotencyKey, text, photo, productId, createdAt}: UnsentMessage,
  {account, conversation}: RowSources,
): MessageResponse {
  return {
    id: idempotencyKey,
    conversationId: conversation.id,
    sequence: Infinity,
    type: 'content',
    isHidden: false,
    sender: account,
    text,
    imageStatus: photo ? 'processing' : null,
    image: null,
    postId: null,
    productId: productId ?? null,
    targetName: null,
    idempotencyKey,
    createdAt,
  };
}

/** Stays the same when the server's copy replaces an unsent message. */
export function getRowKey({message}: MessageRow): string {
  return `${message.sender.id}:${message.idempotencyKey ?? message.id}`;
}

/** Returns the rows of the list, newest first. */
export function buildMessageRows(sources: RowSources): MessageRow[] {
  const {account, conversation, messages, unsentMessages, sendingKeys} = sources;
  const readSequence = getSharedReadSequence(conversation, account.id);

  function getStoredMark({sender, sequence}: MessageResponse): DeliveryMark | null {
    if (sender.id !== account.id) {
      return null;
    }
    return sequence <= readSequence ? 'read' : 'sent';
  }

  const unsentRows = unsentMessages.map(unsentMessage => ({
    message: createLocalMessage(unsentMessage, sources),
    unsentMessage,
    mark: sendingKeys.includes(unsentMessage.idempotencyKey)
      ? ('sending' as const)
      : ('failed' as const),
  }));
  const storedRows = messages.map(message => ({message, mark: getStoredMark(message)}));

  return [...unsentRows.reverse(), ...storedRows].map((row, index, rows) => {
    const previous = rows[index + 1]?.message;
    const startsDay = !previous || !isSameDay(previous.createdAt, row.message.createdAt);
    const followsOwnBubble =
      previous?.sender.id === row.message.sender.id &&
      ['content', 'deleted'].includes(previous.type);
    return {...row, startsDay, startsRun: startsDay || !followsOwnBubble};
  });
}
