import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {OrderResponse} from '../../api/generated';
import {getOrderOptions} from '../../api/generated/@tanstack/react-query.gen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {Screen} from '../../components/layout/Screen';
import {getAvailableData} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useSheet} from '../../hooks/useSheet';
import type {RootScreenProps} from '../../navigation/types';
import {DisputeSheet} from './DisputeSheet';
import {OrderAddressCard, OrderItemsCard} from './OrderCards';
import {OrderDispute} from './OrderDispute';
import {describeOrderStatus, getOrderTitle} from './orderTexts';
import {OrderTimeline} from './OrderTimeline';
import {TrackingSheet} from './TrackingSheet';
import {useOrderButtons} from './useOrderButtons';

export function OrderScreen({route}: RootScreenProps<'Order'>) {
  const {t} = useTranslation();
  // Always stale, so that returning from the payment page refetches it.
  const orderQuery = useQuery({...getOrderOptions({path: route.params}), staleTime: 0});
  const order = getAvailableData(orderQuery);

  return order ? (
    <OrderDetails order={order} />
  ) : (
    <LoadingScreen
      title={t('orders.order')}
      query={orderQuery}
      skeleton={<RowListSkeleton rowCount={4} />}
    />
  );
}

function OrderDetails({order}: {order: OrderResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [onEditTracking, trackingSheetState] = useSheet();
  const [onReportProblem, disputeSheetState] = useSheet();
  const {mainButton, otherButtons} = useOrderButtons(order, {onEditTracking, onReportProblem});
  const needsPacking = order.role === 'seller' && order.status === 'paid';

  return (
    <Screen
      title={t('orders.numbered', {number: order.number})}
      offlineMessage={t('orders.offline')}
      bottomBar={mainButton && <Button {...mainButton} />}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-3 p-4`}>
        <View aria-live="polite" style={tw`gap-1`}>
          <Text role="heading" variant="title">
            {getOrderTitle(order)}
          </Text>
          <Text color="muted">{describeOrderStatus(order)}</Text>
        </View>
        <OrderDispute order={order} />
        {!needsPacking && <OrderTimeline order={order} />}
        <OrderItemsCard order={order} />
        {order.shippingAddress !== null && <OrderAddressCard address={order.shippingAddress} />}
        {needsPacking && <OrderTimeline order={order} />}
        <View style={tw`flex-row flex-wrap gap-2`}>
          {otherButtons.map(button => (
            <Button key={button.label} variant="outlined" style={tw`grow`} {...button} />
          ))}
        </View>
      </ScrollView>
      <TrackingSheet order={order} {...trackingSheetState} />
      <DisputeSheet order={order} {...disputeSheetState} />
    </Screen>
  );
}
