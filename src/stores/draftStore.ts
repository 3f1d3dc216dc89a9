/** Each account's unfinished post. It survives restarts and sign-out. */
import {nanoid} from 'nanoid/non-secure';
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {createPersistOptions} from './persistence';

export const mediaItemSchema = z.object({
  fileName: z.string(),
  byteSize: z.number(),
  altText: z.string(),
  video: z.object({posterFileName: z.string(), durationSeconds: z.number()}).nullable(),
});

const contentSchema = z.object({
  caption: z.string(),
  hobbyId: z.number().nullable(),
  projectId: z.string().nullable().default(null),
  productId: z.string().nullable().default(null),
  media: z.array(mediaItemSchema),
});

/** What earlier attempts to publish have done, so that a retry repeats none of it. */
const submissionSchema = z.object({
  idempotencyKey: z.string(),
  mediaKeyByFileName: z.record(z.string(), z.string()),
  /** At 'sent', the server may have the post although no response has arrived. */
  stage: z.enum(['unsent', 'sent', 'created']),
});

const draftSchema = z.object({content: contentSchema, submission: submissionSchema});
const draftsSchema = z.object({draftByUserId: z.record(z.string(), draftSchema)});

export type DraftMediaItem = z.infer<typeof mediaItemSchema>;
export type DraftContent = z.infer<typeof contentSchema>;
type Submission = z.infer<typeof submissionSchema>;
type Draft = z.infer<typeof draftSchema>;
type Drafts = z.infer<typeof draftsSchema>;

export const useDraftStore = create<Drafts>()(
  persist((): Drafts => ({draftByUserId: {}}), {
    ...createPersistOptions('drafts', 2, draftsSchema),
    // The schema's defaults supply the fields that version 1 lacks.
    migrate: version1Drafts => version1Drafts as Drafts,
  }),
);

function createEmptyDraft(): Draft {
  return {
    content: {caption: '', hobbyId: null, projectId: null, productId: null, media: []},
    submission: {idempotencyKey: nanoid(), mediaKeyByFileName: {}, stage: 'unsent'},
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
