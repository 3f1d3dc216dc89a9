import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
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
import {IconButton} from '../../components/ui/IconButton';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import type {RootScreenProps} from '../../navigation/types';
import {showConfirmation, showMenu} from '../../stores/dialogStore';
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
  const [isEditing, setIsEditing] = useState(false);
  const deleteMutation = useMutation({
    mutationFn: () => deleteCollection({path}),
    onSuccess: () => {
      navigation.goBack();
      invalidateCollection(queryClient, path.collectionId);
    },
  });

  function confirmDeletion() {
    showConfirmation({
      title: t('collections.deleteTitle'),
      message: t('collections.deleteMessage'),
      actions: [{label: t('common.delete'), isDestructive: true, onPress: deleteMutation.mutate}],
    });
  }

  function openMenu() {
    showMenu([
      {icon: Pencil, label: t('collections.edit'), onPress: () => setIsEditing(true)},
      {icon: Trash, label: t('collections.delete'), isDestructive: true, onPress: confirmDeletion},
    ]);
  }

  return (
    <Screen
      title={t('collections.screenTitle')}
      headerEnd={
        isModerator &&
        collectionQuery.data && (
          <IconButton icon={EllipsisVertical} label={t('collections.options')} onPress={openMenu} />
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
              isVisible={isEditing}
              initialValues={{title, description}}
              saveCollection={body => updateCollection({path, body})}
              onClose={() => setIsEditing(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
