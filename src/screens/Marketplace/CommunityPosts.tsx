import {useQuery} from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CommunityPostResponse} from '../../api/generated';
import {
  listCommunityPostsInfiniteOptions,
  listCommunityPostsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {PostGridTile} from '../../components/post/PostGridTile';
import {CardGridSkeleton} from '../../components/states/CardGridSkeleton';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {Pill} from '../../components/ui/Pill';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../navigation/types';

const PREVIEW_POST_COUNT = 6;

export function CommunityPostsSection({productId}: {productId: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const path = {productId};
  const {data: page} = useQuery(
    listCommunityPostsOptions({path, query: {limit: PREVIEW_POST_COUNT}}),
  );

  return page?.items.length ? (
    <>
      <SectionHeader
        title={t('projects.community')}
        action={
          page.nextCursor !== null && (
            <Button
              isCompact
              variant="plain"
              label={t('common.seeAll')}
              onPress={() => navigation.push('CommunityPosts', path)}
            />
          )
        }
      />
      <HorizontalScroll>
        {page.items.map(post => (
          <View key={post.id} style={tw`w-36 pb-2`}>
            <CommunityPostTile post={post} />
          </View>
        ))}
      </HorizontalScroll>
    </>
  ) : null;
}

export function CommunityPostsScreen({route}: RootScreenProps<'CommunityPosts'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const posts = usePaginatedQuery(listCommunityPostsInfiniteOptions({path: route.params}));

  return (
    <Screen title={t('projects.community')}>
      <PaginatedList
        source={posts}
        numColumns={2}
        contentContainerStyle={tw`p-2.5`}
        renderItem={post => (
          <View style={tw`p-1.5`}>
            <CommunityPostTile post={post} />
          </View>
        )}
        skeleton={
          <View style={tw`-mx-2.5`}>
            <CardGridSkeleton imageAspectRatio={1} />
          </View>
        }
        emptyState={
          <EmptyState
            emoji="🪡"
            title={t('profile.noPostsTitle')}
            message={t('projects.noCommunityPostsMessage')}
          />
        }
      />
    </Screen>
  );
}

function CommunityPostTile({post}: {post: CommunityPostResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <View style={tw`gap-1`}>
      <Card>
        <View style={tw`-m-px`}>
          <PostGridTile post={post} />
        </View>
      </Card>
      <Text variant="secondaryStrong" numberOfLines={1}>
        {post.author.displayName}
      </Text>
      {post.isVerifiedBuyer && (
        <View style={tw`flex-row`}>
          <Pill tone="success" icon={BadgeCheck} label={t('projects.verifiedBuyer')} />
        </View>
      )}
    </View>
  );
}
