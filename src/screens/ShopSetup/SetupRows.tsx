import Landmark from 'lucide-react-native/icons/landmark';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';

import type {PayoutStatus, SellerShopResponse} from '../../api/generated';
import {ListRow} from '../../components/ui/ListRow';
import {Pill} from '../../components/ui/Pill';
import {useStackNavigation} from '../../hooks/useStackNavigation';

export const TONE_BY_PAYOUT_STATUS = {
  none: 'warning',
  pending: 'accent',
  verified: 'success',
  rejected: 'danger',
} as const satisfies Record<PayoutStatus, string>;

export function PayoutAccountRow({shop: {payoutStatus}}: {shop: SellerShopResponse}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ListRow
      icon={Landmark}
      label={t('payoutAccount.title')}
      value={
        <Pill
          tone={TONE_BY_PAYOUT_STATUS[payoutStatus]}
          label={t(`payoutAccount.status.${payoutStatus}.label`)}
        />
      }
      onPress={() => navigation.navigate('PayoutAccount')}
    />
  );
}

export function ShippingOptionsRow({shop}: {shop: SellerShopResponse}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const count = shop.shippingOptions.length;

  return (
    <ListRow
      icon={Truck}
      label={t('shipping.title')}
      value={
        (count > 0 || shop.needsShippingOption) && (
          <Pill
            tone={count > 0 ? 'success' : 'warning'}
            label={t('shipping.optionCount', {count})}
          />
        )
      }
      onPress={() => navigation.navigate(count > 0 ? 'ShippingOptions' : 'ShippingOptionForm')}
    />
  );
}
