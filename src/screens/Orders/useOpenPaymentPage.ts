import {t} from 'i18next';

import type {OrderResponse} from '../../api/generated';
import {useServices} from '../../context/ServicesContext';
import {showToast} from '../../stores/toastStore';

export function useOpenPaymentPage(): (order: OrderResponse) => void {
  const {openPaymentPage} = useServices();

  return ({paymentUrl}) => {
    if (paymentUrl) {
      openPaymentPage(paymentUrl).catch(() => showToast(t('orders.browserFailed')));
    }
  };
}
