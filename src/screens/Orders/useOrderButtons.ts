import {useMutation, useQueryClient} from '@tanstack/react-query';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lock from 'lucide-react-native/icons/lock';
import Truck from 'lucide-react-native/icons/truck';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {reloadOrders} from '../../api/commerceCache';
import {type OrderActionRequest, type OrderResponse, performOrderAction} from '../../api/generated';
import type {Button} from '../../components/ui/Button';
import {useAccount} from '../../hooks/useAccount';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOpenConversation} from '../../hooks/useOpenConversation';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {showConfirmation} from '../../stores/dialogStore';
import {formatMoney} from '../../utils/money';
import {setCachedOrder} from './orderCache';
import {useOpenPaymentPage} from './useOpenPaymentPage';

type ButtonProps = ComponentProps<typeof Button>;
type ConfirmedAction = OrderActionRequest['action'];

const DESTRUCTIVE_ACTIONS: ConfirmedAction[] = ['cancel', 'cancel_late', 'refund'];

export function isInLibrary({role, status, payMethod}: OrderResponse): boolean {
  return role === 'buyer' && payMethod === 'tokens' && status === 'delivered';
}

/** The buttons for the order's `availableActions`. The main one moves the order forward. */
export function useOrderButtons(
  order: OrderResponse,
  {onEditTracking, onReportProblem}: {onEditTracking: () => void; onReportProblem: () => void},
) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const disabled = !useIsOnline();
  const openPaymentPage = useOpenPaymentPage();
  const isSuspended = useAccount().status === 'suspended';
  const {availableActions, role} = order;

  const conversationMutation = useOpenConversation(conversationId =>
    navigation.navigate('Conversation', {conversationId}),
  );
  const actionMutation = useMutation({
    mutationFn: (action: ConfirmedAction) =>
      performOrderAction({path: {orderId: order.id}, body: {action}}),
    onSuccess: ({data}) => setCachedOrder(queryClient, data),
    onError: () => reloadOrders(queryClient),
  });

  function createActionButton(action: ConfirmedAction): ButtonProps {
    const label = t(`orders.actions.${action}.label`);
    const total = formatMoney(order.totalMinor, order.currency);
    const share = formatMoney(order.totalMinor - (order.feeMinor ?? 0), order.currency);
    const isDestructive = DESTRUCTIVE_ACTIONS.includes(action);
    return {
      label,
      disabled,
      isBusy: actionMutation.isPending && actionMutation.variables === action,
      onPress: () =>
        showConfirmation({
          title: t(`orders.actions.${action}.title`),
          message:
            order.payMethod === 'tokens'
              ? t('orders.tokenRefundMessage', {total, share})
              : t(`orders.actions.${action}.message`, {total}),
          cancelLabel: t('common.notNow'),
          actions: [{label, isDestructive, onPress: () => actionMutation.mutate(action)}],
        }),
    };
  }

  function createMainButton(): ButtonProps | undefined {
    if (isInLibrary(order)) {
      return {
        icon: LibraryBig,
        label: t('orders.openLibrary'),
        onPress: () => navigation.navigate('Library', undefined, {pop: true}),
      };
    }
    if (order.paymentUrl) {
      return {icon: Lock, label: t('orders.pay'), disabled, onPress: () => openPaymentPage(order)};
    }
    if (availableActions.includes('ship')) {
      return {icon: Truck, label: t('orders.ship'), disabled, onPress: onEditTracking};
    }
    return availableActions.includes('confirm_delivery')
      ? createActionButton('confirm_delivery')
      : undefined;
  }

  const messageButton = {
    label: t(`orders.${role}.message`),
    disabled,
    isBusy: conversationMutation.isPending,
    onPress: () => conversationMutation.mutate(order.counterpart.id),
  };
  const canEditTracking = role === 'seller' && order.status === 'shipped';
  const otherButtons: ButtonProps[] = [
    ...(order.counterpart.isDeleted || isSuspended ? [] : [messageButton]),
    ...(canEditTracking
      ? [{label: t('orders.editTracking'), disabled, onPress: onEditTracking}]
      : []),
    ...(availableActions.includes('open_dispute')
      ? [{label: t('disputes.open'), disabled, onPress: onReportProblem}]
      : []),
    ...DESTRUCTIVE_ACTIONS.filter(action => availableActions.includes(action)).map(
      createActionButton,
    ),
  ];

  return {mainButton: createMainButton(), otherButtons};
}
