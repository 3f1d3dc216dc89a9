import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CartItemResponse} from '../../api/generated';
import {formatContentCount} from '../../components/product/productLabels';
import {IconButton} from '../../components/ui/IconButton';
import {Pill} from '../../components/ui/Pill';
import {Stepper} from '../../components/ui/Stepper';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useSetCartQuantity} from '../../hooks/useCart';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatMoney} from '../../utils/money';
import {CartLineItem} from './CartLineItem';

export function CartItemRow({item}: {item: CartItemResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const {id: productId, title, stock, priceMinor, currency} = item.product;
  const {mutate: setQuantity, isPending, variables} = useSetCartQuantity(productId);
  const qty = isPending && variables > 0 ? variables : item.qty;

  return (
    <View style={tw`gap-1`}>
      <Touchable onPress={() => navigation.push('Product', {productId})}>
        <CartLineItem
          item={item}
          detail={
            stock === null
              ? formatContentCount(item.product)
              : t('cart.unitPrice', {price: formatMoney(priceMinor, currency)})
          }
        />
      </Touchable>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`w-14`} />
        <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2`}>
          {qty > 0 && stock !== null && (
            <Stepper
              name={title}
              value={qty}
              min={1}
              max={stock}
              disabled={!isOnline}
              onChange={setQuantity}>
              <Text
                aria-label={t('cart.quantity', {qty})}
                variant="bodyStrong"
                style={tw`min-w-5 text-center`}>
                {qty}
              </Text>
            </Stepper>
          )}
          {stock === null && <Pill tone="muted" label={t(`products.types.${item.product.type}`)} />}
          {qty === stock && qty === item.requestedQty && (
            <Text variant="caption" color="muted">
              {t('products.lowStock', {stock})}
            </Text>
          )}
        </View>
        <IconButton
          icon={Trash}
          variant="muted"
          label={t('cart.remove', {title})}
          disabled={!isOnline || isPending}
          onPress={() => setQuantity(0)}
          style={tw`-mx-3`}
        />
      </View>
    </View>
  );
}
