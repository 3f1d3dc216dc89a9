import type {FormikProps} from 'formik';
import i18next from 'i18next';
import {useTranslation} from 'react-i18next';

import type {SellerShopResponse, WalletResponse} from '../../api/generated';
import {PriceField} from '../../components/product/PriceField';
import {TextField} from '../../components/ui/TextField';
import {useWalletQuery} from '../../hooks/useWallet';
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

function describeEarnings(tokenPrice: number | null, wallet: WalletResponse): string {
  if (!tokenPrice) {
    return i18next.t('productEditor.tokenPriceHint', {percent: wallet.creatorSharePercent});
  }
  const earnedCount = calculateCreatorShare(tokenPrice, wallet);
  return i18next.t('productEditor.tokenPriceSummary', {
    tokens: formatTokens(earnedCount),
    value: formatMoney(earnedCount * wallet.payoutCentsPerToken, 'USD'),
  });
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
  const wallet = useWalletQuery().data;
  const hint = wallet && describeEarnings(tokenPrice, wallet);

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
