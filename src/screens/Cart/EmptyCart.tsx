import {useTranslation} from 'react-i18next';

import {BrowseButton} from '../../components/product/BrowseButton';
import {EmptyState} from '../../components/states/EmptyState';

export function EmptyCart() {
  const {t} = useTranslation();
  return (
    <EmptyState
      emoji="🛒"
      title={t('cart.emptyTitle')}
      message={t('cart.emptyMessage')}
      action={<BrowseButton />}
    />
  );
}
