import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {setCurrency} from '../../api/generated';
import {SelectField} from '../../components/ui/SelectField';
import {useAccount, useSetAccount} from '../../hooks/useAccount';
import {createCurrencyOption, useCurrenciesQuery} from '../../hooks/useRegionQueries';

export function CurrencyField() {
  const {t} = useTranslation();
  const ownCurrency = useAccount().currency;
  const setAccount = useSetAccount();
  const currencies = useCurrenciesQuery().data?.currencies;
  const lacksRate = currencies?.find(({code}) => code === ownCurrency)?.microsPerEuro === null;
  const saveMutation = useMutation({
    mutationFn: (currency: string) => setCurrency({body: {currency}}),
    onSuccess: ({data}) => setAccount(data),
  });

  return (
    <SelectField
      label={t('money.currency')}
      options={currencies?.map(createCurrencyOption) ?? [{value: ownCurrency, label: ownCurrency}]}
      value={ownCurrency}
      hint={t(lacksRate ? 'money.noRateHint' : 'money.currencyHint')}
      disabled={saveMutation.isPending || !currencies}
      onChange={saveMutation.mutate}
    />
  );
}
