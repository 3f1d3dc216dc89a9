/** The server's rules for reports, appeals and disputes, read from its OpenAPI file. */

import {
  AppealRequestSchema,
  CreateReportRequestSchema,
  DisputeRequestSchema,
} from '../api/generated/schemas.gen';

export const MAX_NOTE_GRAPHEMES = CreateReportRequestSchema.properties.note['x-maxGraphemes'];
export const MAX_APPEAL_GRAPHEMES = AppealRequestSchema.properties.text['x-maxGraphemes'];
export const MAX_DISPUTE_GRAPHEMES = DisputeRequestSchema.properties.description['x-maxGraphemes'];
