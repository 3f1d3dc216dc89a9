import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProductResponse} from '../../api/generated';
import {BarNotice} from '../../components/ui/BarNotice';
import {Button} from '../../components/ui/Button';
import {IconButton} from '../../components/ui/IconButton';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useCartItems, useSetCartQuantity} from '../../hooks/useCart';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useStackNavigation} from '../../hooks/useStackNavigation';

/** The props of the button that adds the product to the cart, or opens the cart if it is there. */
function useCartButton(productId: string) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const isInCart = useCartItems().some(item => item.product.id === productId);
  const {mutate: setQuantity, isPending} = useSetCartQuantity(productId);

  return isInCart
    ? {
        variant: 'tinted' as const,
        icon: Check,
        label: t('cart.view'),
        onPress: () => navigation.navigate('Cart', undefined, {pop: true}),
      }
    : {
        icon: ShoppingCart,
        label: t('cart.add'),
        isBusy: isPending,
        disabled: !isOnline || isPending,
        onPress: () => setQuantity(1),
      };
}

/** The main action of a product's screen. */
export function ProductAction({
  product,
  onUnlock,
}: {
  product: ProductResponse;
  onUnlock: () => void;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const productId = product.id;
  const isOwn = useAccount().id === product.shop.owner.id;
  const cartButton = useCartButton(productId);

  if (isOwn) {
    return (
      <Button
        icon={Pencil}
        label={t('productEditor.edit')}
        onPress={() => navigation.navigate('EditProduct', {productId})}
      />
    );
  }
  if (product.isUnlocked) {
    return (
      <Button
        variant="tinted"
        icon={LibraryBig}
        label={t('library.open')}
        onPress={() => navigation.navigate('Contents', {productId}, {pop: true})}
      />
    );
  }
  if (product.stock === 0) {
    return <BarNotice icon={ShoppingCart} message={t('products.soldOutNotice')} />;
  }
  if (!product.isForSale) {
    return <BarNotice icon={CirclePause} message={t('errors.shop_closed')} />;
  }
  if (product.type === 'physical') {
    return <Button {...cartButton} />;
  }
  return (
    <View style={tw`flex-row gap-2`}>
      <IconButton {...cartButton} variant="plain" style={tw`size-[50px] rounded-xl bg-fill`} />
      <Button
        label={t('library.unlockFor', {count: product.priceMinor})}
        disabled={!isOnline}
        onPress={onUnlock}
        style={tw`flex-1`}
      />
    </View>
  );
}
