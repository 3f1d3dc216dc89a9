/** Each account's unfinished threads, one for each channel. They survive restarts and sign-out. */

import {nanoid} from 'nanoid/non-secure';
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {mediaItemSchema} from './draftStore';
import {createPersistOptions} from './persistence';

const threadDraftSchema = z.object({
  userId: z.string(),
  channelId: z.string(),
  title: z.string(),
  body: z.string(),
  photos: z.array(mediaItemSchema).default([]),
  idempotencyKey: z.string(),
});
const threadDraftsSchema = z.object({drafts: z.array(threadDraftSchema)});

export type ThreadDraft = z.infer<typeof threadDraftSchema>;
export type ThreadContent = Pick<ThreadDraft, 'title' | 'body' | 'photos'>;
type ThreadDrafts = z.infer<typeof threadDraftsSchema>;

export const useThreadDraftStore = create<ThreadDrafts>()(
  persist((): ThreadDrafts => ({drafts: []}), {
    ...createPersistOptions('threadDrafts', 2, threadDraftsSchema),
    // The schema's default supplies the photos that version 1 lacks.
    migrate: version1Drafts => version1Drafts as ThreadDrafts,
  }),
);

export function hasThreadContent({title, body, photos}: ThreadContent): boolean {
  return title !== '' || body !== '' || photos.length > 0;
}

function serializeContent({title, body, photos}: ThreadContent): string {
  return JSON.stringify([title, body, photos.map(photo => [photo.fileName, photo.altText])]);
}

export function findThreadDraft(userId: string, channelId: string): ThreadDraft | undefined {
  return useThreadDraftStore
    .getState()
    .drafts.find(draft => draft.userId === userId && draft.channelId === channelId);
}

/** Unchanged content keeps its idempotency key, so it is never posted twice. Empty content is not stored. */
export function saveThreadDraft(fields: Omit<ThreadDraft, 'idempotencyKey'>): ThreadDraft {
  const previousDraft = findThreadDraft(fields.userId, fields.channelId);
  if (previousDraft && serializeContent(previousDraft) === serializeContent(fields)) {
    return previousDraft;
  }
  const draft = {...fields, idempotencyKey: nanoid()};
  const otherDrafts = useThreadDraftStore
    .getState()
    .drafts.filter(other => other !== previousDraft);
  useThreadDraftStore.setState({
    drafts: hasThreadContent(draft) ? [...otherDrafts, draft] : otherDrafts,
  });
  return draft;
}

/** Removes the member's draft for `channelId`, or for every channel, and returns the removed drafts. */
export function removeThreadDrafts(userId: string, channelId?: string): ThreadDraft[] {
  const {drafts} = useThreadDraftStore.getState();
  const removedDrafts = drafts.filter(
    draft => draft.userId === userId && (channelId === undefined || draft.channelId === channelId),
  );
  useThreadDraftStore.setState({drafts: drafts.filter(draft => !removedDrafts.includes(draft))});
  return removedDrafts;
}
