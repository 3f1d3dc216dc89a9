import type {UserSummaryResponse} from '../api/generated';

/** Returns the handle, unless it is the random one of a deleted member. */
export function getShortName({isDeleted, displayName, handle}: UserSummaryResponse): string {
  return isDeleted ? displayName : handle;
}

/** Returns "@handle", and nothing for a deleted member. */
export function formatHandle(user: UserSummaryResponse | undefined): string {
  return user && !user.isDeleted ? `@${user.handle}` : '';
}
