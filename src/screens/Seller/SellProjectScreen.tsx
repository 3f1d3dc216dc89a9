import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {useOwnShopQuery} from '../../hooks/useOwnShop';
import type {RootScreenProps} from '../../navigation/types';
import {FORM_QUERY_OPTIONS} from '../../utils/forms';
import {OwnShopLoader} from '../ShopSetup/OwnShopLoader';
import {ProductForm} from './ProductForm';
import {loadProjectListing} from './projectListing';
import {ShopIntroductionScreen} from './ShopIntroductionScreen';

/** The product editor, filled in from a project. A member without a shop opens one first. */
export function SellProjectScreen({route}: RootScreenProps<'SellProject'>) {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const title = t('productEditor.new');
  const hasNoShop = useOwnShopQuery().data?.shop === null;
  const query = useQuery({
    queryKey: ['projectListing', projectId],
    queryFn: () => loadProjectListing(projectId),
    ...FORM_QUERY_OPTIONS,
  });

  if (hasNoShop) {
    return <ShopIntroductionScreen />;
  }
  return query.data ? (
    <OwnShopLoader title={title}>
      {shop => <ProductForm shop={shop} suggestedValues={query.data} />}
    </OwnShopLoader>
  ) : (
    <LoadingScreen title={title} query={query} />
  );
}
