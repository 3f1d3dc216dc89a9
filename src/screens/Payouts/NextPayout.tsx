import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {NextPayoutResponse} from '../../api/generated';
import {AmountRow} from '../../components/product/AmountRows';
import {Card} from '../../components/ui/Card';
import {Notice} from '../../components/ui/Notice';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {formatCalendarDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';

export function NextPayout({payout}: {payout: NextPayoutResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {amountMinor, salesMinor, postponedTokenCount, skipReason, lastSkipReason} = payout;
  const formatAmount = (minor: number) => formatMoney(minor, payout.currency);
  const minimum = formatAmount(Math.max(payout.minimumMinor, 1));

  return (
    <>
      <Card style={tw`gap-2.5 p-4`}>
        <View accessible style={tw`border-b border-border pb-2.5`}>
          <Text variant="secondary" color="muted">
            {t('payouts.next', {date: formatCalendarDate(payout.dueOn)})}
          </Text>
          <Text variant="amount">{formatAmount(amountMinor)}</Text>
        </View>
        <AmountRow color="text" label={t('payouts.sales')} value={formatAmount(salesMinor)} />
        <AmountRow
          color="text"
          label={t(payout.tokenCount < 0 ? 'payouts.owedTokens' : 'payouts.tokens', {
            count: Math.abs(payout.tokenCount) + postponedTokenCount,
          })}
          value={
            postponedTokenCount > 0 ? t('payouts.noRate') : formatAmount(amountMinor - salesMinor)
          }
        />
        {payout.undeliveredMinor > 0 && (
          <Text variant="secondary" color="muted">
            {t('payouts.undelivered', {amount: formatAmount(payout.undeliveredMinor)})}
          </Text>
        )}
        {payout.withheldMinor > 0 && (
          <Text variant="secondary" color="warning">
            {t('payouts.withheld', {amount: formatAmount(payout.withheldMinor)})}
          </Text>
        )}
      </Card>
      {skipReason && (
        <Notice
          tone={skipReason === 'below_minimum' ? 'accent' : 'warning'}
          icon={Clock}
          title={t('payouts.waitingTitle')}
          message={t(`payouts.skipReasons.${skipReason}.next`, {minimum})}
        />
      )}
      {lastSkipReason && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('payouts.skippedTitle')}
          message={t(`payouts.skipReasons.${lastSkipReason}.last`)}
        />
      )}
    </>
  );
}
