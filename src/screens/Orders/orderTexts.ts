import {t} from 'i18next';

import type {OrderResponse, OrderSummaryResponse} from '../../api/generated';
import {formatCalendarDate, formatDateTime, formatWeekdayDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';

export function getOrderTitle({
  role,
  status,
  payMethod,
  disputeStatus,
}: OrderSummaryResponse): string {
  if (disputeStatus === 'open') {
    return t('disputes.reported');
  }
  return payMethod === 'tokens' && status === 'delivered'
    ? t('orders.unlocked')
    : t(`orders.${role}.titles.${status}`);
}

/** Returns the sentence below an order's status, which says what happens next. */
export function describeOrderStatus(order: OrderResponse): string {
  const {role, status, dueAt, shipByDate} = order;
  const values = {
    name: role === 'buyer' ? order.shopName : order.counterpart.displayName,
    total: formatMoney(order.totalMinor, order.currency),
    dueDate: dueAt ? formatWeekdayDate(dueAt) : '',
    dueTime: dueAt ? formatDateTime(dueAt) : '',
    shipByDate: shipByDate ? formatCalendarDate(shipByDate) : '',
  };
  if (order.disputeStatus === 'open') {
    return t(`disputes.openMessages.${role}`, values);
  }
  if (order.payMethod === 'tokens') {
    return t(
      `orders.tokenMessages.${role}.${status === 'refunded' ? status : 'delivered'}`,
      values,
    );
  }
  if (order.isLate) {
    return t(`orders.${role}.messages.late`, values);
  }
  if (order.isRefundSent) {
    return t(`orders.${role}.messages.refundSent`, values);
  }
  return t(`orders.${role}.messages.${status}`, values);
}
