import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {deleteCollection, updateCollection} from '../../api/generated';
import {
  getCollectionOptions,
  listCollectionPostsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {PostList} from '../../components/post/PostList';
import {PostListSkeleton} from '../../components/post/PostListSkeleton';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryView} from '../../components/states/QueryView';
import {MenuButton} from '../../components/ui/MenuButton';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useSheet} from '../../hooks/useSheet';
import type {RootScreenProps} from '../../navigation/types';
import {showDeletionConfirmation} from '../../stores/dialogStore';
import {invalidateCollection} from './collectionCache';
import {CollectionFormSheet} from './CollectionFormSheet';

export function CollectionScreen({navigation, route}: RootScreenProps<'Collection'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const queryClient = useQueryClient();
  const path = route.params;
  const isModerator = useAccount().role === 'moderator';
  const collectionQuery = useQuery(getCollectionOptions({path}));
  const posts = usePaginatedQuery(listCollectionPostsInfiniteOptions({path}));
  const [openSheet, sheetState] = useSheet();
  const deleteMutation = useMutation({
    mutationFn: () => deleteCollection({path}),
    onSuccess: () => {
      navigation.goBack();
      invalidateCollection(queryClient, path.collectionId);
    },
  });

  function confirmDeletion() {
    showDeletionConfirmation(
      t('collections.deleteTitle'),
      t('collections.deleteMessage'),
      deleteMutation.mutate,
    );
  }

  const menuActions = [
    {icon: Pencil, label: t('collections.edit'), onPress: openSheet},
    {icon: Trash, label: t('collections.delete'), isDestructive: true, onPress: confirmDeletion},
  ];

  return (
    <Screen
      title={t('collections.screenTitle')}
      headerEnd={
        isModerator &&
        collectionQuery.data && (
          <MenuButton label={t('collections.options')} actions={menuActions} />
        )
      }>
      <QueryView query={collectionQuery} skeleton={<PostListSkeleton />}>
        {({title, description, postCount}) => (
          <>
            <PostList
              source={posts}
              ListHeaderComponent={
                <View style={tw`gap-1 px-4 pb-4`}>
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                  {description !== '' && <Text>{description}</Text>}
                  <Text variant="secondary" color="muted">
                    {t('collections.summary', {count: postCount})}
                  </Text>
                </View>
              }
              emptyState={
                <EmptyState
                  emoji="🗂️"
                  title={t('profile.noPostsTitle')}
                  message={t('collections.emptyMessage')}
                />
              }
            />
            <CollectionFormSheet
              heading={t('collections.edit')}
              {...sheetState}
              initialValues={{title, description}}
              saveCollection={body => updateCollection({path, body})}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
