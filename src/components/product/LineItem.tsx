import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {TOKEN_CURRENCY} from '../../utils/tokens';
import {Text} from '../ui/Text';
import {Thumbnail} from '../ui/Thumbnail';
import {Price} from './Price';

interface LineItemProps {
  title: string;
  thumbnailUrl: string | null | undefined;
  qty: number;
  unitMinor: number;
  currency: string;
  /** Replaces the quantity. */
  detail?: string;
  warning?: string | null;
}

/** One product of a cart, checkout or order. */
export function LineItem({
  title,
  thumbnailUrl,
  qty,
  unitMinor,
  currency,
  detail,
  warning,
}: LineItemProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const description =
    detail ?? (currency === TOKEN_CURRENCY ? undefined : t('cart.quantity', {qty}));

  return (
    <View style={tw`flex-row items-center gap-3`}>
      <Thumbnail url={thumbnailUrl} size={56} />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong" color={qty > 0 ? 'text' : 'muted'} numberOfLines={2}>
          {title}
        </Text>
        {qty > 0 && description !== undefined && (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        )}
        {warning ? (
          <Text variant="secondaryStrong" color="warning">
            {warning}
          </Text>
        ) : null}
      </View>
      {qty > 0 && <Price amountMinor={qty * unitMinor} currency={currency} />}
    </View>
  );
}
