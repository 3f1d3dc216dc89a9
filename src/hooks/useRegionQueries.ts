import {useQuery} from '@tanstack/react-query';
import {t} from 'i18next';

import type {CountryResponse, CurrencyResponse} from '../api/generated';
import {
  listCountriesOptions,
  listCurrenciesOptions,
} from '../api/generated/@tanstack/react-query.gen';
import {formatConvertedMoney} from '../utils/money';
import {useAccount} from './useAccount';

const RATE_STALE_TIME_MS = 60 * 60 * 1000;

export function useCountriesQuery() {
  return useQuery({...listCountriesOptions(), staleTime: Infinity});
}

export function useCurrenciesQuery() {
  return useQuery({...listCurrenciesOptions(), staleTime: RATE_STALE_TIME_MS});
}

export function createCurrencyOption({code, name}: CurrencyResponse) {
  return {value: code, label: `${name} (${code})`};
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function findDeviceCountry(countries: CountryResponse[]): CountryResponse | undefined {
  const timeZone = getDeviceTimeZone();
  return countries.find(({timeZones}) => timeZones.includes(timeZone));
}

/** The function returns "approx. $131" in the member's currency, or null if there is nothing to convert. */
export function useApproximatePriceFormatter(): (
  amountMinor: number,
  currency: string,
) => string | null {
  const ownCurrency = useAccount().currency;
  const currencies = useCurrenciesQuery().data?.currencies;
  const target = currencies?.find(({code}) => code === ownCurrency);

  return (amountMinor, currency) => {
    const source = currencies?.find(({code}) => code === currency);
    const price = source && target && formatConvertedMoney(amountMinor, source, target);
    return price ? t('money.approximately', {price}) : null;
  };
}

export function useApproximatePrice(amountMinor: number, currency: string): string | null {
  return useApproximatePriceFormatter()(amountMinor, currency);
}
