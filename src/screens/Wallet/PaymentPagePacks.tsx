import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createPackOrder, type TokenPackResponse} from '../../api/generated';
import {Text} from '../../components/ui/Text';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {formatMoney} from '../../utils/money';
import {PackCards} from './PackCards';

export function PaymentPagePacks({
  packs,
  currency,
}: {
  packs: TokenPackResponse[];
  currency: string;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {openPaymentPage} = useServices();
  const orderMutation = useMutation({
    mutationFn: async (packId: string) =>
      openPaymentPage((await createPackOrder({body: {packId}})).data.paymentUrl),
  });

  return (
    <View style={tw`gap-2`}>
      <PackCards
        packs={packs.map(pack => ({...pack, price: formatMoney(pack.priceMinor ?? 0, currency)}))}
        mutation={orderMutation}
      />
      <Text variant="secondary" color="muted">
        {t('wallet.paymentPageHint')}
      </Text>
    </View>
  );
}
