import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../context/ThemeContext';
import {getCurrencyExponent} from '../../utils/money';
import {TOKEN_CURRENCY} from '../../utils/tokens';
import {Text} from '../ui/Text';
import {TextField} from '../ui/TextField';

export function PriceField({
  currency,
  ...fieldProps
}: ComponentProps<typeof TextField> & {currency: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <TextField
      {...fieldProps}
      inputMode={getCurrencyExponent(currency) > 0 ? 'decimal' : 'numeric'}
      trailing={
        <Text variant="bodyStrong" color="muted" style={tw`me-4`}>
          {currency === TOKEN_CURRENCY ? t('wallet.unit') : currency}
        </Text>
      }
    />
  );
}
