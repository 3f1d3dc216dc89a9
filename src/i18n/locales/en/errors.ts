import type {ApiErrorCode} from '../../../api/errors';

export const errors = {
  account_suspended: 'This account has been suspended.',
  code_expired: 'That code no longer works. Ask for a new one.',
  code_incorrect: 'That code isn’t right. Check our newest email and try again.',
  forbidden: 'Only moderators can do that.',
  handle_taken: 'Someone already has that handle. Try another.',
  internal_error: 'Something went wrong on our side. Please try again.',
  invalid_request: 'Something there doesn’t look right. Check it and try again.',
  media_too_large: 'That file is too large. Try a smaller one.',
  network_error: 'We can’t reach Bobbin. Check your connection.',
  not_found: 'This has been removed or isn’t available.',
  rate_limited: 'That’s a lot of tries. Wait a little while, then try again.',
  request_too_large: 'That’s too much to send at once. Try something shorter.',
  unauthorized: 'You’ve been signed out. Please sign in again.',
  unsupported_media: 'We can’t open that file. It may be damaged.',
  upload_failed: 'The upload didn’t finish. Check your connection.',
  upload_not_found: 'The upload didn’t reach us. Please try again.',
  video_too_large: 'That video is over 200 MB. Try a shorter one.',
  video_too_long: 'A video can be up to 3 minutes long.',
} as const satisfies Record<ApiErrorCode, string>;
