import type {FollowStateResponse} from '../api/generated';

/** Returns the fields of a member or project before and after its follow button is pressed. */
export function getFollowChange({isFollowed, followerCount}: FollowStateResponse) {
  return {
    previousFields: {isFollowed, followerCount},
    expectedFields: {isFollowed: !isFollowed, followerCount: followerCount + (isFollowed ? -1 : 1)},
  };
}
