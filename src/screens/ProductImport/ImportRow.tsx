import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ImportRowResponse} from '../../api/generated';
import {Price} from '../../components/product/Price';
import {Icon} from '../../components/ui/Icon';
import {Text} from '../../components/ui/Text';
import {
  MAX_PRODUCT_DESCRIPTION_GRAPHEMES,
  MAX_PRODUCT_TITLE_GRAPHEMES,
} from '../../config/commerceLimits';
import {useTheme} from '../../context/ThemeContext';
import {joinDetails} from '../../utils/details';

export function ImportRow({row, currency}: {row: ImportRowResponse; currency: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {status, title, stock, invalidValue} = row;
  const isValid = status === 'new' || status === 'duplicate';
  const rowLabel = t('productImport.row', {number: row.rowNumber});
  const limit =
    status === 'title_too_long' ? MAX_PRODUCT_TITLE_GRAPHEMES : MAX_PRODUCT_DESCRIPTION_GRAPHEMES;
  const statusText =
    status === 'invalid_price' && invalidValue === ''
      ? t('productImport.missingPrice')
      : t(`productImport.statuses.${status}`, {value: invalidValue, stock, currency, limit});

  return (
    <View accessible style={tw`flex-row items-center gap-3 p-3`}>
      <View style={tw`flex-1`}>
        <Text
          variant="bodyStrong"
          color={status === 'duplicate' ? 'muted' : 'text'}
          numberOfLines={2}>
          {title || rowLabel}
        </Text>
        <Text variant="secondary" color={isValid ? 'muted' : 'danger'}>
          {joinDetails(title && rowLabel, statusText)}
        </Text>
      </View>
      {status === 'new' && <Price amountMinor={row.priceMinor} currency={currency} />}
      {!isValid && <Icon icon={CircleAlert} color="danger" />}
    </View>
  );
}
