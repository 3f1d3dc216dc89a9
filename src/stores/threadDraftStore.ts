/** The text of each account's unfinished threads, so that it survives a restart. */

import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {createPersistOptions} from './persistence';

const threadDraftSchema = z.object({title: z.string(), body: z.string()});
const draftByChannelIdSchema = z.record(z.string(), threadDraftSchema.optional());
const threadDraftsSchema = z.object({draftsByUserId: z.record(z.string(), draftByChannelIdSchema)});

type ThreadDraft = z.infer<typeof threadDraftSchema>;
type ThreadDrafts = z.infer<typeof threadDraftsSchema>;

export const useThreadDraftStore = create<ThreadDrafts>()(
  persist(
    (): ThreadDrafts => ({draftsByUserId: {}}),
    createPersistOptions('threadDrafts', 1, threadDraftsSchema),
  ),
);

export function getThreadDraft(userId: string, channelId: string): ThreadDraft {
  return (
    useThreadDraftStore.getState().draftsByUserId[userId]?.[channelId] ?? {title: '', body: ''}
  );
}

/** A `draft` of undefined deletes it. */
export function setThreadDraft(
  userId: string,
  channelId: string,
  draft: ThreadDraft | undefined,
): void {
  useThreadDraftStore.setState(({draftsByUserId}) => ({
    draftsByUserId: {...draftsByUserId, [userId]: {...draftsByUserId[userId], [channelId]: draft}},
  }));
}

export function deleteThreadDrafts(userId: string): void {
  useThreadDraftStore.setState(({draftsByUserId}) => ({
    draftsByUserId: {...draftsByUserId, [userId]: {}},
  }));
}
