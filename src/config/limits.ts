/** The server's input rules, read from its OpenAPI file so that each is declared once. */
import {
  AttachmentRequestSchema,
  CollectionRequestSchema,
  CreatePostRequestSchema,
  HobbySelectionRequestSchema,
  SearchQuerySchema,
  UpdateCommentRequestSchema,
  UpdateProfileRequestSchema,
  UploadUrlRequestSchema,
  VerifyCodeRequestSchema,
} from '../api/generated/schemas.gen';

const postFields = CreatePostRequestSchema.properties;
const collectionFields = CollectionRequestSchema.properties;
const profileFields = UpdateProfileRequestSchema.properties;

export const SIGN_IN_CODE_LENGTH = VerifyCodeRequestSchema.properties.code.maxLength;
export const MAX_HOBBY_COUNT = HobbySelectionRequestSchema.properties.hobbyIds.maxItems;
export const MAX_PHOTO_COUNT = postFields.media.maxItems;
export const MAX_CAPTION_GRAPHEMES = postFields.caption['x-maxGraphemes'];
export const MAX_ALT_TEXT_GRAPHEMES = AttachmentRequestSchema.properties.altText['x-maxGraphemes'];
export const MAX_DISPLAY_NAME_GRAPHEMES = profileFields.displayName['x-maxGraphemes'];
export const MAX_BIO_GRAPHEMES = profileFields.bio['x-maxGraphemes'];
export const HANDLE_RULES = profileFields.handle;
export const MAX_VIDEO_BYTES = UploadUrlRequestSchema['x-maxVideoBytes'];
export const MAX_VIDEO_SECONDS = UploadUrlRequestSchema['x-maxVideoSeconds'];
export const MAX_COMMENT_GRAPHEMES = UpdateCommentRequestSchema.properties.body['x-maxGraphemes'];
export const MAX_SEARCH_LENGTH = SearchQuerySchema.properties.text['x-maxGraphemes'];
export const MAX_COLLECTION_TITLE_GRAPHEMES = collectionFields.title['x-maxGraphemes'];
export const MAX_COLLECTION_DESCRIPTION_GRAPHEMES = collectionFields.description['x-maxGraphemes'];
