import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {WalletResponse} from '../../api/generated';
import {TokenAmount} from '../../components/token/TokenAmount';
import {Icon} from '../../components/ui/Icon';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';

export function BalanceCard({wallet: {balance, payableBalance}}: {wallet: WalletResponse}) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const navigation = useStackNavigation();
  const {LinearGradient} = useServices();

  return (
    <View style={tw`overflow-hidden rounded-[20px]`}>
      <LinearGradient
        colors={[colors.walletStart, colors.walletEnd]}
        useAngle
        angle={135}
        style={tw`absolute inset-0`}
      />
      <View style={tw`gap-1 p-4 pb-3`}>
        <Text variant="secondary" color="onScrim">
          {t('wallet.balance')}
        </Text>
        <TokenAmount count={balance} variant="balance" color="onScrim" />
      </View>
      <View style={tw`mx-4 h-px bg-onScrim opacity-25`} />
      <Touchable
        onPress={() => navigation.navigate('Payouts')}
        style={tw`min-h-12 flex-row items-center px-4`}>
        <Text color="onScrim" style={tw`flex-1`}>
          {t('wallet.earnings', {payableBalance})}
        </Text>
        <Icon icon={ChevronRight} size={18} color="onScrim" />
      </Touchable>
    </View>
  );
}
