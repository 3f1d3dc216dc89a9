/** Amounts are integers in a currency's minor unit. They are converted as text or BigInt, never as floats. */
import i18next from 'i18next';

import type {CurrencyResponse} from '../api/generated';
import {CurrencyResponseSchema} from '../api/generated/schemas.gen';
import {formatTokens, TOKEN_CURRENCY} from './tokens';

// From this many major units, an approximate price shows no decimals.
const MIN_ROUNDED_AMOUNT = 10n;

// Creating a formatter is slow on Hermes, and a list formats many prices.
const formatterByKey = new Map<string, Intl.NumberFormat>();

/** The number of decimal places in ISO 4217, which can differ from what Intl would choose. */
export function getCurrencyExponent(currency: string): number {
  const exponents: Record<string, number> = CurrencyResponseSchema['x-otherExponents'];
  return exponents[currency] ?? CurrencyResponseSchema['x-defaultExponent'];
}

/** Returns 1250 as "12.50" for USD, and as "1250" for JPY. */
function formatDecimal(amountMinor: number | bigint, currency: string): string {
  if (amountMinor < 0) {
    return `-${formatDecimal(-amountMinor, currency)}`;
  }
  const exponent = getCurrencyExponent(currency);
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

/** Returns 1250 as it is typed: "12.50" in English and "12,50" in German. */
export function formatPriceInput(amountMinor: number, currency: string): string {
  return formatDecimal(amountMinor, currency).replace('.', i18next.t('money.decimalSeparator'));
}

function formatCurrency(decimal: string, currency: string, fractionDigits: number): string {
  const key = `${i18next.language}:${currency}:${fractionDigits}`;
  const formatter =
    formatterByKey.get(key) ??
    new Intl.NumberFormat(`${i18next.language}-u-nu-latn`, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatterByKey.set(key, formatter);
  // Hermes formats only numbers. A double holds up to 15 decimal digits without changing them.
  return formatter.format(Number(decimal));
}

export function formatMoney(amountMinor: number | bigint, currency: string): string {
  if (currency === TOKEN_CURRENCY) {
    return formatTokens(Number(amountMinor));
  }
  return formatCurrency(
    formatDecimal(amountMinor, currency),
    currency,
    getCurrencyExponent(currency),
  );
}

/** Returns "Free" for 0. */
export function formatPrice(amountMinor: number, currency: string): string {
  return amountMinor === 0 ? i18next.t('money.free') : formatMoney(amountMinor, currency);
}

/** Omits the decimals of a whole amount, and the unit of tokens. */
export function formatCompactMoney(amountMinor: number, currency: string): string {
  if (currency === TOKEN_CURRENCY) {
    return i18next.t('common.number', {value: amountMinor});
  }
  const exponent = getCurrencyExponent(currency);
  const isWhole = amountMinor % 10 ** exponent === 0;
  return formatCurrency(formatDecimal(amountMinor, currency), currency, isWhole ? 0 : exponent);
}

function divideAndRound(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor / 2n) / divisor;
}

/** Returns null if the currencies are the same, or if either has no exchange rate. */
export function formatConvertedMoney(
  amountMinor: number,
  source: CurrencyResponse,
  target: CurrencyResponse,
): string | null {
  if (source.code === target.code || !source.microsPerEuro || !target.microsPerEuro) {
    return null;
  }
  const sourceUnit = BigInt(10 ** getCurrencyExponent(source.code));
  const targetUnit = BigInt(10 ** getCurrencyExponent(target.code));
  const targetMinor = divideAndRound(
    BigInt(amountMinor) * BigInt(target.microsPerEuro) * targetUnit,
    BigInt(source.microsPerEuro) * sourceUnit,
  );
  return targetMinor < MIN_ROUNDED_AMOUNT * targetUnit
    ? formatMoney(targetMinor, target.code)
    : formatCurrency(String(divideAndRound(targetMinor, targetUnit)), target.code, 0);
}
