import {useMutation, useQueryClient} from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  addCollectionPost,
  type CollectionRequest,
  type CollectionResponse,
  createCollection,
  removeCollectionPost,
} from '../../api/generated';
import {listCollectionsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {RowCard} from '../../components/ui/RowCard';
import {SelectionIcon} from '../../components/ui/SelectionIcon';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useSheet} from '../../hooks/useSheet';
import type {RootScreenProps} from '../../navigation/types';
import {invalidateCollection} from './collectionCache';
import {CollectionFormSheet} from './CollectionFormSheet';

/** Lets a moderator choose the collections that contain a post. */
export function CollectionPickerScreen({route}: RootScreenProps<'CollectionPicker'>) {
  const {t} = useTranslation();
  const {postId} = route.params;
  const collections = usePaginatedQuery(listCollectionsInfiniteOptions({query: {postId}}));
  const [openSheet, sheetState] = useSheet();

  async function createCollectionWithPost(body: CollectionRequest) {
    const response = await createCollection({body});
    await addCollectionPost({path: {collectionId: response.data.id, postId}});
    return response;
  }

  return (
    <Screen
      title={t('collections.addPost')}
      bottomBar={<Button icon={Plus} label={t('collections.create')} onPress={openSheet} />}>
      <PaginatedList
        source={collections}
        renderItem={collection => (
          <CollectionCheckbox key={collection.id} collection={collection} postId={postId} />
        )}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            emoji="🗂️"
            title={t('collections.noneTitle')}
            message={t('collections.noneMessage')}
          />
        }
      />
      <CollectionFormSheet
        heading={t('collections.create')}
        {...sheetState}
        initialValues={{title: '', description: ''}}
        saveCollection={createCollectionWithPost}
      />
    </Screen>
  );
}

function CollectionCheckbox({
  collection,
  postId,
}: {
  collection: CollectionResponse;
  postId: string;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const queryClient = useQueryClient();
  const {id: collectionId, containsPost} = collection;
  const toggleMutation = useMutation({
    mutationFn: () =>
      (containsPost ? removeCollectionPost : addCollectionPost)({path: {collectionId, postId}}),
    onSuccess: () => invalidateCollection(queryClient, collectionId),
  });

  return (
    <Touchable
      role="checkbox"
      aria-checked={containsPost}
      disabled={toggleMutation.isPending}
      onPress={() => toggleMutation.mutate()}>
      <RowCard>
        <View style={tw`flex-1`}>
          <Text variant="name">{collection.title}</Text>
          <Text variant="secondary" color="muted">
            {t('post.count', {count: collection.postCount})}
          </Text>
        </View>
        <SelectionIcon isSelected={containsPost} />
      </RowCard>
    </Touchable>
  );
}
