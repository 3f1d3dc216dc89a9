import Copy from 'lucide-react-native/icons/copy';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {OrderItemResponse, OrderResponse} from '../../api/generated';
import {AmountRow, TotalRow} from '../../components/product/AmountRows';
import {LineItem} from '../../components/product/LineItem';
import {ShopHeading} from '../../components/product/ShopHeading';
import {Stars} from '../../components/product/Stars';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {IconButton} from '../../components/ui/IconButton';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useCopyText} from '../../hooks/useCopyText';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatMoney, formatPrice} from '../../utils/money';
import {isInLibrary} from './useOrderButtons';

export function OrderItemsCard({order}: {order: OrderResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {currency, totalMinor, feeMinor, status} = order;
  const isSale = status !== 'cancelled' && status !== 'refunded';

  return (
    <Card style={tw`gap-3 p-4`}>
      {order.role === 'buyer' && (
        <ShopHeading shop={{id: order.shopId, name: order.shopName, owner: order.counterpart}} />
      )}
      {order.items.map(item => (
        <OrderItemRow key={item.productId} order={order} item={item} />
      ))}
      {order.shippingOptionName !== null && (
        <AmountRow
          label={order.shippingOptionName}
          value={formatPrice(order.shippingMinor, currency)}
        />
      )}
      <TotalRow totalMinor={totalMinor} currency={currency} />
      {feeMinor !== null && isSale && (
        <View style={tw`gap-1 rounded-xl bg-successTint p-3`}>
          <AmountRow
            variant="secondary"
            color="text"
            label={t('orders.fee')}
            value={`−${formatMoney(feeMinor, currency)}`}
          />
          <AmountRow
            variant="bodyStrong"
            color="success"
            label={t('orders.earnings')}
            value={formatMoney(totalMinor - feeMinor, currency)}
          />
        </View>
      )}
    </Card>
  );
}

function OrderItemRow({order, item}: {order: OrderResponse; item: OrderItemResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {productId, reviewRating} = item;
  const canReview = order.role === 'buyer' && order.status === 'delivered' && reviewRating === null;

  return (
    <View style={tw`gap-2`}>
      <Touchable
        onPress={() => navigation.push(isInLibrary(order) ? 'Contents' : 'Product', {productId})}>
        <LineItem {...item} currency={order.currency} />
      </Touchable>
      {canReview && (
        <Button
          isCompact
          variant="tinted"
          icon={Star}
          label={t('reviews.write')}
          aria-label={t('reviews.writeFor', {title: item.title})}
          onPress={() => navigation.navigate('WriteReview', {orderId: order.id, productId})}
        />
      )}
      {reviewRating !== null && (
        <View style={tw`flex-row items-center gap-2`}>
          <Stars rating={reviewRating} />
          <Text variant="secondary" color="muted">
            {t('reviews.reviewed')}
          </Text>
        </View>
      )}
    </View>
  );
}

export function OrderAddressCard({address}: {address: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const copyText = useCopyText();

  return (
    <Card style={tw`flex-row items-start p-1`}>
      <View style={tw`flex-1 gap-1 p-3`}>
        <Text role="heading" variant="bodyStrong">
          {t('checkout.deliverTo')}
        </Text>
        <Text color="muted">{address}</Text>
      </View>
      <IconButton
        icon={Copy}
        variant="muted"
        label={t('orders.copyAddress')}
        onPress={() => copyText(address)}
      />
    </Card>
  );
}
