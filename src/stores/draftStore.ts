/** Each account's unfinished post. It survives restarts and sign-out. */
import {nanoid} from 'nanoid/non-secure';
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {createPersistOptions} from './persistence';

const photoSchema = z.object({fileName: z.string(), byteSize: z.number(), altText: z.string()});

const contentSchema = z.object({
  caption: z.string(),
  hobbyId: z.number().nullable(),
  photos: z.array(photoSchema),
});

/** What earlier attempts to publish have done, so that a retry repeats none of it. */
const submissionSchema = z.object({
  idempotencyKey: z.string(),
  mediaKeyByFileName: z.record(z.string(), z.string()),
  /** The content, as JSON, of the first request that carried `idempotencyKey`. */
  sentContent: z.string().nullable(),
});

const draftSchema = z.object({content: contentSchema, submission: submissionSchema});
const draftsSchema = z.object({draftByUserId: z.record(z.string(), draftSchema)});

export type DraftPhoto = z.infer<typeof photoSchema>;
export type DraftContent = z.infer<typeof contentSchema>;
type Submission = z.infer<typeof submissionSchema>;
type Draft = z.infer<typeof draftSchema>;
type Drafts = z.infer<typeof draftsSchema>;

export const useDraftStore = create<Drafts>()(
  persist((): Drafts => ({draftByUserId: {}}), createPersistOptions('drafts', 1, draftsSchema)),
);

function createEmptyDraft(): Draft {
  return {
    content: {caption: '', hobbyId: null, photos: []},
    submission: {idempotencyKey: nanoid(), mediaKeyByFileName: {}, sentContent: null},
  };
}

function updateDraft(userId: string, changes: Partial<Draft>): void {
  const draft = {...getDraft(userId), ...changes};
  useDraftStore.setState(state => ({draftByUserId: {...state.draftByUserId, [userId]: draft}}));
}

export function getDraft(userId: string): Draft {
  return useDraftStore.getState().draftByUserId[userId] ?? createEmptyDraft();
}

export function saveDraftContent(userId: string, content: DraftContent): void {
  updateDraft(userId, {content});
}

export function updateSubmission(userId: string, changes: Partial<Submission>): void {
  updateDraft(userId, {submission: {...getDraft(userId).submission, ...changes}});
}

export function resetSubmission(userId: string): void {
  updateDraft(userId, {submission: createEmptyDraft().submission});
}

export function resetDraft(userId: string): void {
  updateDraft(userId, createEmptyDraft());
}
