import {useTranslation} from 'react-i18next';

import type {CollectionResponse} from '../../api/generated';
import {CoverCard} from '../../components/ui/CoverCard';
import {useStackNavigation} from '../../hooks/useStackNavigation';

export function CollectionCard({collection}: {collection: CollectionResponse}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <CoverCard
      coverUrls={collection.coverUrls}
      title={collection.title}
      detail={t('collections.summary', {count: collection.postCount})}
      onPress={() => navigation.push('Collection', {collectionId: collection.id})}
    />
  );
}
