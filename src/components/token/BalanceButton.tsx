import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {useWalletQuery} from '../../hooks/useWallet';
import {MAX_BAR_FONT_SCALE} from '../../theme/dimensions';
import {formatCompactCount} from '../../utils/numbers';
import {formatTokens} from '../../utils/tokens';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {TokenIcon} from './TokenIcon';

export function BalanceButton() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const wallet = useWalletQuery().data;

  return (
    <Touchable
      aria-label={
        wallet ? `${t('wallet.title')}, ${formatTokens(wallet.balance)}` : t('wallet.title')
      }
      onPress={() => navigation.navigate('Wallet')}
      style={tw`min-h-11 min-w-11 justify-center px-1`}>
      <View style={tw`h-9 flex-row items-center gap-1 rounded-full bg-warningTint px-[9px]`}>
        <TokenIcon size={18} />
        {wallet && (
          <Text
            variant="secondaryStrong"
            color={wallet.balance < 0 ? 'danger' : 'text'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatCompactCount(wallet.balance)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
