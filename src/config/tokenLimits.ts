/** The server's rules for tokens, downloads and courses, read from its OpenAPI file. */
import {
  ContentRequestSchema,
  TokenProductDetailsSchema,
  TokenTransferRequestSchema,
  UploadUrlRequestSchema,
} from '../api/generated/schemas.gen';

const transferFields = TokenTransferRequestSchema.properties;
const productFields = TokenProductDetailsSchema.properties;

export const TRANSFER_TOKEN_RANGE = transferFields.tokenCount;
export const MAX_TRANSFER_NOTE_GRAPHEMES = transferFields.note['x-maxGraphemes'];
export const MAX_TOKEN_PRICE = productFields.tokenPrice.maximum;
export const MAX_CONTENT_COUNT = productFields.contents.maxItems;
export const MAX_CONTENT_TITLE_GRAPHEMES = ContentRequestSchema.properties.title['x-maxGraphemes'];
export const MAX_CONTENT_BYTES = UploadUrlRequestSchema['x-maxContentBytes'];
export const MAX_LESSON_SECONDS = UploadUrlRequestSchema['x-maxLessonSeconds'];
