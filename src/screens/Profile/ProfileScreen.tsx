import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {
  getProfileOptions,
  listUserPostsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {QueryView} from '../../components/states/QueryView';
import {Button} from '../../components/ui/Button';
import {MenuButton} from '../../components/ui/MenuButton';
import {useAccount} from '../../hooks/useAccount';
import {useBlockAction} from '../../hooks/useBlockAction';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useSendTokensAction} from '../../hooks/useSendTokensAction';
import type {RootScreenProps} from '../../navigation/types';
import {createReportAction} from '../../stores/reportStore';
import {GRID_COLUMN_COUNT, PostGridSkeleton, PostGridTile} from './PostGridTile';
import {ProfilePanel, ProfilePanelSkeleton} from './ProfilePanel';

export function ProfileScreen({navigation, route}: RootScreenProps<'Profile'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const isOwn = useAccount().id === userId;
  const profileQuery = useQuery(getProfileOptions({path: {userId}}));
  const posts = usePaginatedQuery(listUserPostsInfiniteOptions({path: {userId}}));
  const createSendTokensAction = useSendTokensAction();
  const createBlockAction = useBlockAction(navigation.goBack);
  const otherUser = isOwn ? undefined : profileQuery.data;

  function refresh() {
    profileQuery.refetch();
    return posts.refresh();
  }

  return (
    <Screen
      title={t('profile.title')}
      headerEnd={
        otherUser && (
          <MenuButton
            label={t('profile.options')}
            actions={[
              createSendTokensAction(otherUser.id),
              createReportAction('user', otherUser.id),
              createBlockAction(otherUser),
            ]}
          />
        )
      }>
      <QueryView
        query={profileQuery}
        skeleton={
          <>
            <ProfilePanelSkeleton />
            <PostGridSkeleton />
          </>
        }>
        {profile => (
          <PaginatedList
            source={{...posts, refresh}}
            numColumns={GRID_COLUMN_COUNT}
            ListHeaderComponent={<ProfilePanel profile={profile} isOwn={isOwn} />}
            renderItem={post => <PostGridTile post={post} />}
            skeleton={<PostGridSkeleton />}
            emptyState={
              <EmptyState
                emoji="🪡"
                title={t('profile.noPostsTitle')}
                message={t(isOwn ? 'profile.noOwnPostsMessage' : 'profile.noPostsMessage')}
                action={
                  isOwn && (
                    <Button
                      label={t('feed.emptyHobbyAction')}
                      onPress={() => navigation.navigate('Composer')}
                    />
                  )
                }
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
