import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useApproximatePrice} from '../../hooks/useRegionQueries';
import {formatPrice} from '../../utils/money';
import {TOKEN_CURRENCY} from '../../utils/tokens';
import {Text, type TextProps} from '../ui/Text';

interface AmountRowProps extends Pick<TextProps, 'variant' | 'color'> {
  label: string;
  value: string | null;
}

export function AmountRow({label, value, variant, color = 'muted'}: AmountRowProps) {
  const {tw} = useTheme();
  return (
    <View accessible style={tw`flex-row justify-between gap-3`}>
      <Text variant={variant} color={color} style={tw`shrink`}>
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {value}
      </Text>
    </View>
  );
}

export function TotalRow({totalMinor, currency}: {totalMinor: number; currency: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const approximatePrice = useApproximatePrice(totalMinor, currency);

  return (
    <View style={tw`border-t border-border pt-2.5`}>
      <AmountRow
        variant="heading"
        color="text"
        label={t('money.total')}
        value={formatPrice(totalMinor, currency)}
      />
      {currency !== TOKEN_CURRENCY && (
        <AmountRow
          variant="secondary"
          label={t('money.chargedIn', {currency})}
          value={approximatePrice}
        />
      )}
    </View>
  );
}
