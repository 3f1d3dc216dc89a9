import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {TEXT_STYLES} from '../../theme/typography';
import {formatTokens} from '../../utils/tokens';
import {Text, type TextProps} from '../ui/Text';
import {TokenIcon} from './TokenIcon';

interface TokenAmountProps extends Pick<TextProps, 'variant' | 'color'> {
  count: number;
}

export function TokenAmount({count, variant = 'price', color}: TokenAmountProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {fontSize} = TEXT_STYLES[variant];

  return (
    <View
      accessible
      role="img"
      aria-label={formatTokens(count)}
      style={[tw`flex-row items-center`, {gap: fontSize / 3}]}>
      <TokenIcon size={fontSize} />
      <Text variant={variant} color={color}>
        {t('common.number', {value: count})}
      </Text>
    </View>
  );
}
