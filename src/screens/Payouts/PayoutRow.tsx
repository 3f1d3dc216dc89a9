import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PayoutResponse, TransferStatus} from '../../api/generated';
import {IconCircle} from '../../components/ui/IconCircle';
import {Pill, type PillTone} from '../../components/ui/Pill';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/details';
import {formatMoney} from '../../utils/money';

const TONE_BY_STATUS: Record<TransferStatus, PillTone> = {
  queued: 'accent',
  submitted: 'accent',
  sent: 'success',
  failed: 'danger',
};

export function PayoutRow({payout}: {payout: PayoutResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {status, tokenCount} = payout;

  return (
    <View accessible style={tw`flex-row items-center gap-3 p-3`}>
      <IconCircle icon={Landmark} />
      <View style={tw`flex-1`}>
        <Text variant="price">{formatMoney(payout.amountMinor, payout.currency)}</Text>
        <Text variant="secondary" color="muted">
          {joinDetails(
            formatDate(payout.createdAt),
            t('payouts.account', {digits: payout.accountLastDigits ?? ''}),
          )}
        </Text>
        {tokenCount > 0 && (
          <Text variant="secondary" color="muted">
            {t('payouts.includedTokens', {count: tokenCount})}
          </Text>
        )}
        {status === 'failed' && (
          <Text variant="secondary" color="danger">
            {t('payouts.failedMessage')}
          </Text>
        )}
      </View>
      <Pill tone={TONE_BY_STATUS[status]} label={t(`payouts.statuses.${status}`)} />
    </View>
  );
}
