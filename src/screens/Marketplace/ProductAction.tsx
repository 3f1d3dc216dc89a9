import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import {useTranslation} from 'react-i18next';

import type {ProductResponse} from '../../api/generated';
import {BarNotice} from '../../components/ui/BarNotice';
import {Button} from '../../components/ui/Button';
import {useAccount} from '../../hooks/useAccount';
import {useCartItems, useSetCartQuantity} from '../../hooks/useCart';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useStackNavigation} from '../../hooks/useStackNavigation';

/** The main action of a product's screen. */
export function ProductAction({product: {id: productId, shop, stock}}: {product: ProductResponse}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const isOwn = useAccount().id === shop.owner.id;
  const isInCart = useCartItems().some(item => item.product.id === productId);
  const cartMutation = useSetCartQuantity(productId);

  if (isOwn) {
    return (
      <Button
        icon={Pencil}
        label={t('productEditor.edit')}
        onPress={() => navigation.navigate('EditProduct', {productId})}
      />
    );
  }
  if (stock === 0) {
    return <BarNotice icon={ShoppingCart} message={t('products.soldOutNotice')} />;
  }
  if (!shop.isOpen) {
    return <BarNotice icon={CirclePause} message={t('errors.shop_closed')} />;
  }
  if (isInCart) {
    return (
      <Button
        variant="tinted"
        icon={Check}
        label={t('cart.view')}
        onPress={() => navigation.navigate('Cart', undefined, {pop: true})}
      />
    );
  }
  return (
    <Button
      icon={ShoppingCart}
      label={t('cart.add')}
      isBusy={cartMutation.isPending}
      disabled={!isOnline}
      onPress={() => cartMutation.mutate(1)}
    />
  );
}
