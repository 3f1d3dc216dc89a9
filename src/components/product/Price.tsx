import type {TextVariant} from '../../theme/typography';
import {formatPrice} from '../../utils/money';
import {TOKEN_CURRENCY} from '../../utils/tokens';
import {TokenAmount} from '../token/TokenAmount';
import {Text} from '../ui/Text';

interface PriceProps {
  amountMinor: number;
  currency: string;
  variant?: TextVariant;
}

export function Price({amountMinor, currency, variant = 'bodyStrong'}: PriceProps) {
  return currency === TOKEN_CURRENCY && amountMinor > 0 ? (
    <TokenAmount count={amountMinor} variant={variant} />
  ) : (
    <Text variant={variant}>{formatPrice(amountMinor, currency)}</Text>
  );
}
