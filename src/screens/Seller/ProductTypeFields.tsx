import type {FormikProps} from 'formik';
import {useTranslation} from 'react-i18next';

import type {SellerShopResponse} from '../../api/generated';
import {PriceField} from '../../components/product/PriceField';
import {TextField} from '../../components/ui/TextField';
import {CREATOR_SHARE_PERCENT} from '../../config/tokenLimits';
import {getFieldError, getTextFieldProps} from '../../utils/forms';
import {formatMoney} from '../../utils/money';
import {parsePrice} from '../../utils/priceInput';
import {calculateCreatorShare, formatTokens, TOKEN_CURRENCY} from '../../utils/tokens';
import {ContentsField} from './ContentsField';
import {getContentType, type ProductValues} from './productValues';

export function PhysicalProductFields({
  form,
  shop: {currency, saleFeePercent},
}: {
  form: FormikProps<ProductValues>;
  shop: SellerShopResponse;
}) {
  const {t} = useTranslation();
  const priceMinor = parsePrice(form.values.price, currency);
  const hint = priceMinor
    ? t('productEditor.priceSummary', {price: formatMoney(priceMinor, currency), saleFeePercent})
    : t('productEditor.priceHint', {saleFeePercent});

  return (
    <>
      <PriceField
        {...getTextFieldProps(form, 'price')}
        label={t('productEditor.priceLabel')}
        currency={currency}
        hint={hint}
      />
      <TextField
        {...getTextFieldProps(form, 'stock')}
        label={t('productEditor.stockLabel')}
        inputMode="numeric"
      />
    </>
  );
}

export function TokenProductFields({
  form,
  hasBuyers,
}: {
  form: FormikProps<ProductValues>;
  hasBuyers: boolean;
}) {
  const {t} = useTranslation();
  const contentType = getContentType(form.values.type);
  const tokenPrice = parsePrice(form.values.tokenPrice, TOKEN_CURRENCY);
  const earnedCount = calculateCreatorShare(tokenPrice ?? 0);
  // An earned token pays one US cent.
  const hint = tokenPrice
    ? t('productEditor.tokenPriceSummary', {
        tokens: formatTokens(earnedCount),
        value: formatMoney(earnedCount, 'USD'),
      })
    : t('productEditor.tokenPriceHint', {percent: CREATOR_SHARE_PERCENT});

  return (
    <>
      <PriceField
        {...getTextFieldProps(form, 'tokenPrice')}
        label={t('productEditor.priceLabel')}
        currency={TOKEN_CURRENCY}
        hint={hint}
      />
      <ContentsField
        type={contentType}
        contents={form.values.contents[contentType]}
        hasBuyers={hasBuyers}
        error={getFieldError(form, 'contents')}
        disabled={form.isSubmitting}
        onChange={update =>
          form.setValues(({contents, ...values}) => ({
            ...values,
            contents: {...contents, [contentType]: update(contents[contentType])},
          }))
        }
      />
    </>
  );
}
