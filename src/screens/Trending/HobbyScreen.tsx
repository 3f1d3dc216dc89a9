import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {HobbyResponse} from '../../api/generated';
import {getFeedInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {EmptyHobby} from '../../components/hobby/EmptyHobby';
import {HobbyIcon} from '../../components/hobby/HobbyIcon';
import {Screen} from '../../components/layout/Screen';
import {PostList} from '../../components/post/PostList';
import {PostListSkeleton} from '../../components/post/PostListSkeleton';
import {NotFoundState, QueryView} from '../../components/states/QueryView';
import {Button} from '../../components/ui/Button';
import {IconButton} from '../../components/ui/IconButton';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {Text} from '../../components/ui/Text';
import {MAX_HOBBY_COUNT} from '../../config/limits';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useHobbyCatalogQuery} from '../../hooks/useHobbyCatalogQuery';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useSaveHobbies} from '../../hooks/useSaveHobbies';
import type {RootScreenProps} from '../../navigation/types';
import {showToast} from '../../stores/toastStore';
import {listAllHobbies} from '../../utils/hobbySearch';
import {HobbyChannels} from './HobbyChannels';
import {HobbyProducts} from './HobbyProducts';

export function HobbyScreen({navigation, route}: RootScreenProps<'Hobby'>) {
  const {t} = useTranslation();
  const {hobbyId} = route.params;
  const catalogQuery = useHobbyCatalogQuery();
  const posts = usePaginatedQuery(getFeedInfiniteOptions({query: {hobbyId}}));

  return (
    <Screen
      title={t('composer.hobby')}
      headerEnd={
        <IconButton
          icon={Plus}
          label={t('composer.title')}
          onPress={() => navigation.navigate('Composer', {hobbyId})}
        />
      }>
      <QueryView query={catalogQuery} skeleton={<PostListSkeleton />}>
        {catalog => {
          const hobby = listAllHobbies(catalog).find(({id}) => id === hobbyId);
          return hobby ? (
            <PostList
              source={posts}
              ListHeaderComponent={
                <>
                  <HobbyHeader hobby={hobby} />
                  <HobbyChannels hobbyId={hobbyId} />
                  <HobbyProducts hobbyId={hobbyId} />
                  {posts.items.length > 0 && <SectionHeader title={t('profile.segments.posts')} />}
                </>
              }
              emptyState={<EmptyHobby hobby={hobby} />}
              endMessage={t('feed.end')}
            />
          ) : (
            <NotFoundState />
          );
        }}
      </QueryView>
    </Screen>
  );
}

function HobbyHeader({hobby}: {hobby: HobbyResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const saveMutation = useSaveHobbies();
  const savedIds = useAccount().hobbies.map(({id}) => id);
  const isFollowed = savedIds.includes(hobby.id);

  function toggleHobby() {
    const hobbyIds = isFollowed ? savedIds.filter(id => id !== hobby.id) : [...savedIds, hobby.id];
    if (hobbyIds.length === 0) {
      showToast(t('hobbies.lastHobby'));
    } else if (hobbyIds.length > MAX_HOBBY_COUNT) {
      showToast(t('hobbies.limitReached', {limit: MAX_HOBBY_COUNT}));
    } else {
      saveMutation.mutate(hobbyIds);
    }
  }

  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-3 px-4 pb-3`}>
      <HobbyIcon hobby={hobby} size={56} />
      <Text role="heading" variant="profileName" style={tw`shrink grow`}>
        {hobby.name}
      </Text>
      <Button
        isCompact
        variant={isFollowed ? 'outlined' : 'primary'}
        label={t(isFollowed ? 'profile.following' : 'profile.follow')}
        isBusy={saveMutation.isPending}
        onPress={toggleHobby}
      />
    </View>
  );
}
