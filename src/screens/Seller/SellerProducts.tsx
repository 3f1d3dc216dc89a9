import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listOwnProductsInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {SellerProductRow} from './SellerProductRow';

export function SellerProducts({header}: {header: ReactElement}) {
  const {t} = useTranslation();
  const products = usePaginatedQuery({...listOwnProductsInfiniteOptions(), staleTime: 0});

  return (
    <PaginatedList
      source={products}
      // Each row has a stock field, which must stay above the keyboard.
      renderScrollComponent={FormScrollView}
      ListHeaderComponent={header}
      // The key drops an unsaved stock edit when the list recycles its row.
      renderItem={product => <SellerProductRow key={product.id} product={product} />}
      skeleton={<RowListSkeleton />}
      emptyState={
        <EmptyState
          emoji="🏷️"
          title={t('seller.noProductsTitle')}
          message={t('seller.noProductsMessage')}
        />
      }
    />
  );
}
