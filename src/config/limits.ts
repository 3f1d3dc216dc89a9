/** The server's input rules, read from its OpenAPI file so that each is declared once. */
import {
  AttachmentRequestSchema,
  CreatePostRequestSchema,
  HobbySelectionRequestSchema,
  UpdateProfileRequestSchema,
  VerifyCodeRequestSchema,
} from '../api/generated/schemas.gen';

const postFields = CreatePostRequestSchema.properties;
const profileFields = UpdateProfileRequestSchema.properties;

export const SIGN_IN_CODE_LENGTH = VerifyCodeRequestSchema.properties.code.maxLength;
export const MAX_HOBBY_COUNT = HobbySelectionRequestSchema.properties.hobbyIds.maxItems;
export const MAX_PHOTO_COUNT = postFields.media.maxItems;
export const MAX_CAPTION_GRAPHEMES = postFields.caption['x-maxGraphemes'];
export const MAX_ALT_TEXT_GRAPHEMES = AttachmentRequestSchema.properties.altText['x-maxGraphemes'];
export const MAX_DISPLAY_NAME_GRAPHEMES = profileFields.displayName['x-maxGraphemes'];
export const MAX_BIO_GRAPHEMES = profileFields.bio['x-maxGraphemes'];
export const HANDLE_RULES = profileFields.handle;
