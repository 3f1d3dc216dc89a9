/** The server's input rules, read from its OpenAPI file so that each is declared once. */
import {
  AttachmentRequestSchema,
  ChannelRequestSchema,
  CollectionRequestSchema,
  CreateGroupRequestSchema,
  CreatePostRequestSchema,
  HobbySelectionRequestSchema,
  SearchQuerySchema,
  SendMessageRequestSchema,
  UpdateCommentRequestSchema,
  UpdateProfileRequestSchema,
  UpdateThreadRequestSchema,
  UploadUrlRequestSchema,
  VerifyCodeRequestSchema,
} from '../api/generated/schemas.gen';

const postFields = CreatePostRequestSchema.properties;
const collectionFields = CollectionRequestSchema.properties;
const channelFields = ChannelRequestSchema.properties;
const threadFields = UpdateThreadRequestSchema.properties;
const groupFields = CreateGroupRequestSchema.properties;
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
export const MAX_CHANNEL_NAME_GRAPHEMES = channelFields.name['x-maxGraphemes'];
export const MAX_CHANNEL_DESCRIPTION_GRAPHEMES = channelFields.description['x-maxGraphemes'];
export const MAX_THREAD_TITLE_GRAPHEMES = threadFields.title['x-maxGraphemes'];
export const MAX_THREAD_BODY_GRAPHEMES = threadFields.body['x-maxGraphemes'];
export const MAX_MESSAGE_GRAPHEMES = SendMessageRequestSchema.properties.text['x-maxGraphemes'];
export const MAX_GROUP_NAME_GRAPHEMES = groupFields.name['x-maxGraphemes'];
// The request lists every member but the group's creator.
export const MAX_GROUP_MEMBER_COUNT = groupFields.memberIds.maxItems + 1;
