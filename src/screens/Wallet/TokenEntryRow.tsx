import Gift from 'lucide-react-native/icons/gift';
import Landmark from 'lucide-react-native/icons/landmark';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {TokenEntryResponse} from '../../api/generated';
import {IconCircle} from '../../components/ui/IconCircle';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/details';

const ICON_BY_ENTRY_TYPE = {
  purchase: Plus,
  storeRefund: Undo2,
  reversedRefund: Undo2,
  unlock: LockOpen,
  sale: Store,
  orderRefund: Undo2,
  sent: Gift,
  received: Gift,
  payout: Landmark,
  settledDebt: Landmark,
  failedPayout: Undo2,
};

function getEntryType({
  refType,
  reason,
  delta,
}: TokenEntryResponse): keyof typeof ICON_BY_ENTRY_TYPE {
  switch (refType) {
    case 'store_purchase':
      if (reason === 'purchase') {
        return 'purchase';
      }
      return delta < 0 ? 'storeRefund' : 'reversedRefund';
    case 'order':
      if (reason === 'refund') {
        return 'orderRefund';
      }
      return delta < 0 ? 'unlock' : 'sale';
    case 'transfer':
      return delta < 0 ? 'sent' : 'received';
    case 'payout':
      if (reason === 'refund') {
        return 'failedPayout';
      }
      return delta < 0 ? 'payout' : 'settledDebt';
  }
}

export function TokenEntryRow({entry}: {entry: TokenEntryResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {delta, note} = entry;
  const title = entry.title || t('wallet.hiddenMember');
  const entryType = getEntryType(entry);
  const isFromEarnings = entry.reason === 'spend' && entry.balanceType === 'earned';
  const detail = t(isFromEarnings ? 'wallet.fromEarnings' : `wallet.entries.${entryType}.detail`);

  const content = (
    <View style={tw`flex-row items-center gap-3 p-3`}>
      <IconCircle icon={ICON_BY_ENTRY_TYPE[entryType]} />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {t(`wallet.entries.${entryType}.title`, {title})}
        </Text>
        <Text variant="secondary" color="muted">
          {joinDetails(detail, formatDate(entry.createdAt))}
        </Text>
        {note !== '' && <Text variant="secondary">{note}</Text>}
      </View>
      <Text variant="price" color={delta > 0 ? 'success' : 'text'}>
        {t(delta > 0 ? 'wallet.credit' : 'wallet.debit', {value: Math.abs(delta)})}
      </Text>
    </View>
  );
  return entry.refType === 'order' ? (
    <Touchable onPress={() => navigation.push('Order', {orderId: entry.refId})}>
      {content}
    </Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}
