import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {followUser, unfollowUser, type UserCardResponse} from '../../api/generated';
import {
  getFollowingFeedQueryKey,
  getProfileQueryKey,
  listFolloweesQueryKey,
  listFollowersQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import {useAccount} from '../../hooks/useAccount';
import {useOptimisticUpdate} from '../../hooks/useOptimisticUpdate';
import {getFollowChange} from '../../utils/follows';
import {Button} from '../ui/Button';

export function FollowButton({user, isCompact}: {user: UserCardResponse; isCompact: boolean}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const ownPath = {userId: useAccount().id};
  const {id, isFollowed, displayName: name} = user;

  const applyUpdate = useOptimisticUpdate<UserCardResponse>(`follow:${id}`, () => {
    queryClient.invalidateQueries({queryKey: getProfileQueryKey({path: ownPath})});
    queryClient.invalidateQueries({queryKey: getFollowingFeedQueryKey()});
    // An open list keeps its rows, so that a mistaken tap can be undone.
    queryClient.invalidateQueries({
      queryKey: listFolloweesQueryKey({path: ownPath}),
      refetchType: 'none',
    });
    queryClient.invalidateQueries({
      queryKey: listFollowersQueryKey({path: {userId: id}}),
      refetchType: 'none',
    });
  });

  function toggleFollow() {
    applyUpdate({
      id,
      ...getFollowChange(user),
      sendRequest: () => (isFollowed ? unfollowUser : followUser)({path: {userId: id}}),
    });
  }

  if (id === ownPath.userId) {
    return null;
  }
  const followVariant = isCompact ? 'tinted' : 'primary';
  return (
    <Button
      isCompact={isCompact}
      variant={isFollowed ? 'secondary' : followVariant}
      label={t(isFollowed ? 'profile.following' : 'profile.follow')}
      aria-label={t(isFollowed ? 'profile.followingName' : 'profile.followName', {name})}
      onPress={toggleFollow}
    />
  );
}
