import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {OrderStatus, OrderSummaryResponse} from '../../api/generated';
import {Price} from '../../components/product/Price';
import {Card} from '../../components/ui/Card';
import {Pill, type PillTone} from '../../components/ui/Pill';
import {Text} from '../../components/ui/Text';
import {Thumbnail} from '../../components/ui/Thumbnail';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/details';
import {getOrderTitle} from './orderTexts';

const TONE_BY_STATUS: Record<OrderStatus, PillTone> = {
  pending_payment: 'warning',
  paid: 'accent',
  shipped: 'accent',
  delivered: 'success',
  cancelled: 'muted',
  refunded: 'muted',
};

export function OrderRow({order, footer}: {order: OrderSummaryResponse; footer?: ReactNode}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {items, role, status} = order;

  return (
    <Card style={tw`mx-4 mb-2`}>
      <Touchable
        onPress={() => navigation.navigate('Order', {orderId: order.id})}
        style={tw`flex-row gap-3 p-3`}>
        <Thumbnail url={items[0]?.thumbnailUrl} size={64} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {items.map(item => item.title).join(', ')}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {joinDetails(
              formatDate(order.createdAt),
              role === 'buyer' ? order.shopName : order.counterpart.displayName,
            )}
          </Text>
          <View style={tw`mt-0.5 flex-row flex-wrap items-center justify-between gap-2`}>
            {order.isLate ? (
              <Pill tone="danger" label={t('orders.late')} />
            ) : (
              <Pill
                tone={order.disputeStatus === 'open' ? 'danger' : TONE_BY_STATUS[status]}
                label={getOrderTitle(order)}
              />
            )}
            <Price amountMinor={order.totalMinor} currency={order.currency} />
          </View>
        </View>
      </Touchable>
      {footer}
    </Card>
  );
}
