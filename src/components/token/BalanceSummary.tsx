import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useTokenShortage, useWalletQuery} from '../../hooks/useWallet';
import {Card} from '../ui/Card';
import {Notice} from '../ui/Notice';
import {Text} from '../ui/Text';
import {TokenAmount} from './TokenAmount';

interface BalanceSummaryProps {
  price: number;
  rows: {label: string; count: number}[];
}

/** What a member sees before spending: `rows`, their balance, and how much of `price` they lack. */
export function BalanceSummary({price, rows}: BalanceSummaryProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const wallet = useWalletQuery().data;
  const shortage = useTokenShortage(price);
  const balanceRows = wallet ? [{label: t('wallet.ownBalance'), count: wallet.balance}] : [];

  return (
    <>
      <Card style={tw`gap-2.5 p-4`}>
        {[...rows, ...balanceRows].map(({label, count}) => (
          <View key={label} style={tw`flex-row justify-between gap-3`}>
            <Text style={tw`shrink`}>{label}</Text>
            <TokenAmount count={count} />
          </View>
        ))}
      </Card>
      {shortage > 0 && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('wallet.shortage', {count: shortage})}
          message={t('wallet.shortageMessage')}
        />
      )}
    </>
  );
}
