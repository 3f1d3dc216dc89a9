/** Each account's typed and unsent messages. They survive restarts and sign-out, like a post's draft. */
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {createPersistOptions} from './persistence';

const unsentMessageSchema = z.object({
  idempotencyKey: z.string(),
  text: z.string(),
  /** `mediaKey` is set once the photo has been uploaded. */
  photo: z
    .object({uri: z.string(), byteSize: z.number(), mediaKey: z.string().optional()})
    .optional(),
  productId: z.string().optional(),
  createdAt: z.string(),
});

const chatDraftSchema = z.object({text: z.string(), unsentMessages: z.array(unsentMessageSchema)});
const chatDraftsSchema = z.object({draftByKey: z.record(z.string(), chatDraftSchema)});

export type UnsentMessage = z.infer<typeof unsentMessageSchema>;
type ChatDraft = z.infer<typeof chatDraftSchema>;
type ChatDrafts = z.infer<typeof chatDraftsSchema>;

/** Identifies one member's draft in one conversation. */
export interface ChatScope {
  userId: string;
  conversationId: string;
}

const EMPTY_DRAFT: ChatDraft = {text: '', unsentMessages: []};

export const useChatDraftStore = create<ChatDrafts>()(
  persist(
    (): ChatDrafts => ({draftByKey: {}}),
    createPersistOptions('chatDrafts', 1, chatDraftsSchema),
  ),
);

function getDraftKey({userId, conversationId}: ChatScope): string {
  return `${userId}:${conversationId}`;
}

function updateDraft(scope: ChatScope, getChanges: (draft: ChatDraft) => Partial<ChatDraft>): void {
  useChatDraftStore.setState(({draftByKey}) => {
    const key = getDraftKey(scope);
    const {[key]: previousDraft = EMPTY_DRAFT, ...otherDrafts} = draftByKey;
    const draft = {...previousDraft, ...getChanges(previousDraft)};
    const isEmpty = draft.text === '' && draft.unsentMessages.length === 0;
    return {draftByKey: isEmpty ? otherDrafts : {...otherDrafts, [key]: draft}};
  });
}

export function useDraftText(scope: ChatScope): string {
  return useChatDraftStore(state => (state.draftByKey[getDraftKey(scope)] ?? EMPTY_DRAFT).text);
}

/** Oldest first. */
export function useUnsentMessages(scope: ChatScope): UnsentMessage[] {
  return useChatDraftStore(
    state => (state.draftByKey[getDraftKey(scope)] ?? EMPTY_DRAFT).unsentMessages,
  );
}

export function setDraftText(scope: ChatScope, text: string): void {
  updateDraft(scope, () => ({text}));
}

export function addUnsentMessage(scope: ChatScope, message: UnsentMessage): void {
  updateDraft(scope, ({unsentMessages}) => ({unsentMessages: [...unsentMessages, message]}));
}

export function replaceUnsentMessage(scope: ChatScope, message: UnsentMessage): void {
  updateDraft(scope, ({unsentMessages}) => ({
    unsentMessages: unsentMessages.map(other =>
      other.idempotencyKey === message.idempotencyKey ? message : other,
    ),
  }));
}

export function removeUnsentMessage(scope: ChatScope, idempotencyKey: string): void {
  updateDraft(scope, ({unsentMessages}) => ({
    unsentMessages: unsentMessages.filter(message => message.idempotencyKey !== idempotencyKey),
  }));
}

export function deleteChatDrafts(userId: string): void {
  useChatDraftStore.setState(({draftByKey}) => ({
    draftByKey: Object.fromEntries(
      Object.entries(draftByKey).filter(([key]) => !key.startsWith(`${userId}:`)),
    ),
  }));
}
