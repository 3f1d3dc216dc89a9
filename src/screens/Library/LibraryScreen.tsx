import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {LibraryItemResponse} from '../../api/generated';
import {listLibraryInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {BrowseButton} from '../../components/product/BrowseButton';
import {formatContentCount} from '../../components/product/productLabels';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Icon} from '../../components/ui/Icon';
import {ProgressBar} from '../../components/ui/ProgressBar';
import {RowCard} from '../../components/ui/RowCard';
import {Text} from '../../components/ui/Text';
import {Thumbnail} from '../../components/ui/Thumbnail';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {joinDetails} from '../../utils/details';

export function LibraryScreen() {
  const {t} = useTranslation();
  const library = usePaginatedQuery(listLibraryInfiniteOptions());

  return (
    <Screen title={t('library.title')} offlineMessage={t('library.offline')}>
      <PaginatedList
        source={library}
        renderItem={item => <LibraryRow item={item} />}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            emoji="📚"
            title={t('library.emptyTitle')}
            message={t('library.emptyMessage')}
            action={<BrowseButton />}
          />
        }
      />
    </Screen>
  );
}

function LibraryRow({item}: {item: LibraryItemResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {completedCount, contentCount} = item;
  const progressText = t('library.completedCount', {completedCount, contentCount});

  return (
    <Touchable onPress={() => navigation.navigate('Contents', {productId: item.id})}>
      <RowCard>
        <Thumbnail url={item.cover?.smallUrl} size={72} />
        <View style={tw`flex-1 gap-1`}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="secondary" color="muted">
            {joinDetails(
              item.shopName,
              completedCount > 0 ? progressText : formatContentCount(item),
            )}
          </Text>
          {item.type === 'course' && (
            <ProgressBar label={progressText} fraction={completedCount / contentCount} />
          )}
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </RowCard>
    </Touchable>
  );
}
