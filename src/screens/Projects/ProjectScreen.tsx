import {useQuery} from '@tanstack/react-query';
import Shapes from 'lucide-react-native/icons/shapes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MaterialResponse, ProjectResponse} from '../../api/generated';
import {
  getProjectOptions,
  listProjectPostsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {HobbyLink} from '../../components/hobby/HobbyLink';
import {Screen} from '../../components/layout/Screen';
import {ModerationNotice} from '../../components/moderation/ModerationNotice';
import {Price} from '../../components/product/Price';
import {getProductLabel} from '../../components/product/productLabels';
import {ProjectPill} from '../../components/project/ProjectPill';
import {describeProgress} from '../../components/project/projectTexts';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {getAvailableData, QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {SummarySkeleton} from '../../components/states/SummarySkeleton';
import {Avatar} from '../../components/ui/Avatar';
import {ListGroup} from '../../components/ui/ListRow';
import {Section} from '../../components/ui/Section';
import {Text} from '../../components/ui/Text';
import {ThumbnailRow} from '../../components/ui/ThumbnailRow';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useApproximatePriceFormatter} from '../../hooks/useRegionQueries';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {joinDetails} from '../../utils/details';
import {ProgressRow} from './ProgressRow';
import {ProjectButtons} from './ProjectButtons';
import {ProjectHeaderActions} from './ProjectHeaderActions';

export function ProjectScreen({route}: RootScreenProps<'Project'>) {
  const {t} = useTranslation();
  const path = route.params;
  const projectQuery = useQuery({...getProjectOptions({path}), refetchOnMount: 'always'});
  const posts = usePaginatedQuery({
    ...listProjectPostsInfiniteOptions({path}),
    refetchOnMount: 'always',
  });
  const availableProject = getAvailableData(projectQuery);
  const isOwn = useAccount().id === availableProject?.owner.id;
  useRefetchOnFocus(projectQuery);
  useRefetchOnFocus(posts.query);

  function refreshProject() {
    projectQuery.refetch();
    return posts.refresh();
  }

  return (
    <Screen
      title={t('projects.title')}
      headerEnd={
        availableProject && <ProjectHeaderActions project={availableProject} isOwn={isOwn} />
      }
      bottomBar={availableProject && <ProjectButtons project={availableProject} isOwn={isOwn} />}>
      <QueryView query={projectQuery} skeleton={<SummarySkeleton />}>
        {project => (
          <PaginatedList
            source={{...posts, refresh: refreshProject}}
            ListHeaderComponent={<ProjectHeading project={project} />}
            renderItem={(post, index) => (
              <ProgressRow
                post={post}
                firstPostAt={(posts.items[0] ?? post).createdAt}
                isFirst={index === 0}
                isLast={index === posts.items.length - 1}
              />
            )}
            skeleton={<RowListSkeleton rowCount={3} />}
            emptyState={
              <EmptyState
                emoji="🌱"
                title={t('projects.noProgressTitle')}
                message={t(isOwn ? 'projects.noOwnProgressMessage' : 'projects.noProgressMessage')}
              />
            }
            endContent={project.materials.length > 0 && <Materials materials={project.materials} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ProjectHeading({project}: {project: ProjectResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isNarrow = useIsNarrowScreen();
  const navigation = useStackNavigation();
  const {owner, followerCount} = project;
  const details = [
    describeProgress(project),
    followerCount > 0 && t('projects.followerCount', {count: followerCount}),
  ];

  return (
    <View style={tw`gap-2 px-4`}>
      <ModerationNotice state={project.moderationState} />
      <View style={tw`flex-row items-center gap-2`}>
        <Text role="heading" variant="title" style={tw`flex-1`}>
          {project.title}
        </Text>
        <ProjectPill status={project.status} />
      </View>
      <View style={tw`-mt-2 mb-1 flex-row items-center gap-2`}>
        <Touchable
          onPress={() => navigation.push('Profile', {userId: owner.id})}
          style={tw`min-h-11 flex-1 flex-row items-center gap-2`}>
          <Avatar user={owner} size={32} />
          <View style={tw`flex-1`}>
            <Text variant="secondaryStrong" numberOfLines={1}>
              {owner.displayName}
            </Text>
            <Text variant="secondary" color="muted">
              {joinDetails(...details)}
            </Text>
          </View>
        </Touchable>
        <View style={tw`max-w-1/3`}>
          <HobbyLink hobby={project.hobby} isEmojiOnly={isNarrow} />
        </View>
      </View>
    </View>
  );
}

function Materials({materials}: {materials: MaterialResponse[]}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const formatApproximatePrice = useApproximatePriceFormatter();

  return (
    <View style={tw`p-4`}>
      <Section title={t('projects.madeWith')}>
        <ListGroup>
          {materials.map(({name, product}, index) =>
            product ? (
              <ThumbnailRow
                key={index}
                thumbnailUrl={product.thumbnailUrl}
                title={product.title}
                detail={joinDetails(
                  getProductLabel(product),
                  formatApproximatePrice(product.priceMinor, product.currency),
                )}
                trailing={<Price amountMinor={product.priceMinor} currency={product.currency} />}
                onPress={() => navigation.push('Product', {productId: product.id})}
              />
            ) : (
              <ThumbnailRow key={index} thumbnailUrl={null} icon={Shapes} title={name} />
            ),
          )}
        </ListGroup>
      </Section>
    </View>
  );
}
