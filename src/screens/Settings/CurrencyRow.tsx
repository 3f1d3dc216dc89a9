import {useMutation} from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import {useTranslation} from 'react-i18next';

import {setCurrency} from '../../api/generated';
import {ListRow} from '../../components/ui/ListRow';
import {OptionSheet} from '../../components/ui/OptionSheet';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useAccount, useSetAccount} from '../../hooks/useAccount';
import {createCurrencyOption, useCurrenciesQuery} from '../../hooks/useRegionQueries';
import {useSheet} from '../../hooks/useSheet';

export function CurrencyRow() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const ownCurrency = useAccount().currency;
  const setAccount = useSetAccount();
  const [openSheet, sheetState] = useSheet();
  const currencies = useCurrenciesQuery().data?.currencies;
  const lacksRate = currencies?.find(({code}) => code === ownCurrency)?.microsPerEuro === null;
  const saveMutation = useMutation({
    mutationFn: (currency: string) => setCurrency({body: {currency}}),
    onSuccess: ({data}) => setAccount(data),
  });

  return (
    <>
      <ListRow
        icon={Coins}
        label={t('money.currency')}
        value={<Text color="muted">{ownCurrency}</Text>}
        disabled={saveMutation.isPending || !currencies}
        onPress={openSheet}
      />
      <Text variant="secondary" color="muted" style={tw`-mt-1.5 pb-3 pe-4 ps-12`}>
        {t(lacksRate ? 'money.noRateHint' : 'money.currencyHint')}
      </Text>
      <OptionSheet
        {...sheetState}
        title={t('money.currency')}
        options={currencies?.map(createCurrencyOption) ?? []}
        selectedValue={ownCurrency}
        onSelect={saveMutation.mutate}
      />
    </>
  );
}
