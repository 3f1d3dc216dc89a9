/** The text of each account's unfinished threads, so that it survives a restart. */

import {nanoid} from 'nanoid/non-secure';
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {createPersistOptions} from './persistence';

const threadDraftSchema = z.object({
  userId: z.string(),
  channelId: z.string(),
  title: z.string(),
  body: z.string(),
  idempotencyKey: z.string(),
});
const threadDraftsSchema = z.object({drafts: z.array(threadDraftSchema)});

type ThreadDraft = z.infer<typeof threadDraftSchema>;
type ThreadDrafts = z.infer<typeof threadDraftsSchema>;

export const useThreadDraftStore = create<ThreadDrafts>()(
  persist(
    (): ThreadDrafts => ({drafts: []}),
    createPersistOptions('threadDrafts', 1, threadDraftsSchema),
  ),
);

export function findThreadDraft(userId: string, channelId: string): ThreadDraft | undefined {
  return useThreadDraftStore
    .getState()
    .drafts.find(draft => draft.userId === userId && draft.channelId === channelId);
}

/** Unchanged text keeps its idempotency key, so it is never posted twice. Empty text deletes the draft. */
export function saveThreadDraft(fields: Omit<ThreadDraft, 'idempotencyKey'>): ThreadDraft {
  const {userId, channelId, title, body} = fields;
  const previousDraft = findThreadDraft(userId, channelId);
  if (previousDraft?.title === title && previousDraft.body === body) {
    return previousDraft;
  }
  const draft = {...fields, idempotencyKey: nanoid()};
  const otherDrafts = useThreadDraftStore
    .getState()
    .drafts.filter(other => other !== previousDraft);
  useThreadDraftStore.setState({drafts: title || body ? [...otherDrafts, draft] : otherDrafts});
  return draft;
}

export function deleteThreadDraft(userId: string, channelId: string): void {
  saveThreadDraft({userId, channelId, title: '', body: ''});
}

export function deleteThreadDrafts(userId: string): void {
  useThreadDraftStore.setState(({drafts}) => ({
    drafts: drafts.filter(draft => draft.userId !== userId),
  }));
}
