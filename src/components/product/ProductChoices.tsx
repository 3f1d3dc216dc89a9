import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {ProductCardResponse} from '../../api/generated';
import {listLinkableProductsOptions} from '../../api/generated/@tanstack/react-query.gen';
import {useDebouncedSearchText, useProductSearchQuery} from '../../hooks/useSearchQueries';
import {QueryView} from '../states/QueryView';
import {RowListSkeleton} from '../states/RowListSkeleton';
import {SheetMessage} from '../ui/SearchSheet';
import {ThumbnailRow} from '../ui/ThumbnailRow';
import {Price} from './Price';

interface ProductChoicesProps {
  searchText: string;
  onSelect: (product: ProductCardResponse) => void;
}

/** Lists the matches of `searchText`, or without one what the member sells and has bought. */
export function ProductChoices({searchText, onSelect}: ProductChoicesProps) {
  const {t} = useTranslation();
  const debouncedText = useDebouncedSearchText(searchText);
  const searchQuery = useProductSearchQuery(debouncedText);
  const suggestionsQuery = useQuery({...listLinkableProductsOptions(), staleTime: 0});

  return (
    <QueryView
      query={debouncedText ? searchQuery : suggestionsQuery}
      skeleton={<RowListSkeleton rowCount={2} />}>
      {({items}) =>
        items.length === 0 ? (
          <SheetMessage
            message={t(debouncedText ? 'projects.noListings' : 'projects.listingsHint')}
          />
        ) : (
          items.map(product => (
            <ThumbnailRow
              key={product.id}
              thumbnailUrl={product.cover?.smallUrl}
              title={product.title}
              detail={product.shopName}
              trailing={<Price amountMinor={product.priceMinor} currency={product.currency} />}
              onPress={() => onSelect(product)}
            />
          ))
        )
      }
    </QueryView>
  );
}
