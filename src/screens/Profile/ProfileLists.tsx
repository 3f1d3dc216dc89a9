import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  listUserPostsInfiniteOptions,
  listUserProjectsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {ModerationPill} from '../../components/moderation/ModerationNotice';
import {
  GRID_COLUMN_COUNT,
  PostGridSkeleton,
  PostGridTile,
} from '../../components/post/PostGridTile';
import {ProjectPill} from '../../components/project/ProjectPill';
import {describeProgress} from '../../components/project/projectTexts';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {CoverCard} from '../../components/ui/CoverCard';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useStackNavigation} from '../../hooks/useStackNavigation';

interface ProfileListProps {
  userId: string;
  isOwn: boolean;
  header: ReactElement;
  onRefresh: () => void;
}

export function ProfilePosts({userId, isOwn, header, onRefresh}: ProfileListProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const posts = usePaginatedQuery(listUserPostsInfiniteOptions({path: {userId}}));

  return (
    <PaginatedList
      source={{...posts, refresh: () => posts.refresh().then(onRefresh)}}
      numColumns={GRID_COLUMN_COUNT}
      ListHeaderComponent={header}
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
  );
}

export function ProfileProjects({userId, isOwn, header, onRefresh}: ProfileListProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const projects = usePaginatedQuery(listUserProjectsInfiniteOptions({path: {userId}}));
  useRefetchOnFocus(projects.query);

  return (
    <PaginatedList
      source={{...projects, refresh: () => projects.refresh().then(onRefresh)}}
      ListHeaderComponent={
        <>
          {header}
          {isOwn && (
            <Button
              variant="tinted"
              icon={Plus}
              label={t('projects.new')}
              onPress={() => navigation.navigate('NewProject')}
              style={tw`mx-4 mb-3`}
            />
          )}
        </>
      }
      renderItem={project => (
        <CoverCard
          coverUrls={[...project.thumbnailUrls].reverse()}
          title={project.title}
          detail={describeProgress(project)}
          trailing={
            project.moderationState === 'visible' ? (
              <ProjectPill status={project.status} />
            ) : (
              <ModerationPill state={project.moderationState} />
            )
          }
          onPress={() => navigation.push('Project', {projectId: project.id})}
        />
      )}
      skeleton={<RowListSkeleton rowCount={3} />}
      emptyState={
        <EmptyState
          emoji="🧵"
          title={t('projects.emptyTitle')}
          message={t(isOwn ? 'projects.emptyOwnMessage' : 'profile.noPostsMessage')}
        />
      }
    />
  );
}
