import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  listBookmarkedPostsInfiniteOptions,
  listBookmarkedProductsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {PostList} from '../../components/post/PostList';
import {BrowseButton} from '../../components/product/BrowseButton';
import {ProductGrid} from '../../components/product/ProductGrid';
import {EmptyState} from '../../components/states/EmptyState';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import type {RootScreenProps} from '../../navigation/types';

const SEGMENTS = ['posts', 'products'] as const;

export function SavedScreen({navigation, route}: RootScreenProps<'Saved'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const showsProducts = route.params?.segment === 'products';
  const posts = usePaginatedQuery({
    ...listBookmarkedPostsInfiniteOptions(),
    enabled: !showsProducts,
  });
  const products = usePaginatedQuery({
    ...listBookmarkedProductsInfiniteOptions(),
    enabled: showsProducts,
  });
  const emptyState = (
    <EmptyState
      emoji="🔖"
      title={t('profile.noSavedTitle')}
      message={t('profile.noSavedMessage')}
      action={showsProducts && <BrowseButton />}
    />
  );

  return (
    <Screen title={t('profile.savedTitle')}>
      <View style={tw`px-4 pt-3`}>
        <SegmentedControl
          label={t('profile.savedTitle')}
          options={SEGMENTS.map(value => ({value, label: t(`profile.savedSegments.${value}`)}))}
          selectedValue={showsProducts ? 'products' : 'posts'}
          onSelect={segment => navigation.setParams({segment})}
        />
      </View>
      {showsProducts ? (
        <ProductGrid source={products} emptyState={emptyState} />
      ) : (
        <PostList source={posts} emptyState={emptyState} />
      )}
    </Screen>
  );
}
