import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, TextInput, View} from 'react-native';

import {updateCachedItem} from '../../api/cacheUpdates';
import {reloadProducts} from '../../api/commerceCache';
import {getErrorCode} from '../../api/errors';
import {
  type ProductCardResponse,
  setProductStock,
  type StockChangeRequest,
} from '../../api/generated';
import {Button} from '../../components/ui/Button';
import {Stepper} from '../../components/ui/Stepper';
import {Text} from '../../components/ui/Text';
import {useTextInputAppearance} from '../../components/ui/useTextInputAppearance';
import {STOCK_RANGE} from '../../config/commerceLimits';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {extractDigits} from '../../utils/numbers';

export function StockEditor({product}: {product: ProductCardResponse & {stock: number}}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const appearance = useTextInputAppearance();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [change, setChange] = useState<StockChangeRequest | null>(null);
  const stock = change?.stock ?? product.stock;
  const label = t('seller.stockOf', {title: product.title});

  const saveMutation = useMutation({
    mutationFn: (body: StockChangeRequest) =>
      setProductStock({path: {productId: product.id}, body}),
    onMutate: () => Keyboard.dismiss(),
    onSuccess: ({data}) => updateCachedItem(queryClient, data.id, data),
    onSettled: (_response, error) => {
      if (!error || getErrorCode(error) === 'stock_changed') {
        setChange(null);
        reloadProducts(queryClient);
      }
    },
  });

  /** The edit stays based on the stock that the seller saw when it began. */
  function editStock(nextStock: number) {
    const expectedStock = change?.expectedStock ?? product.stock;
    setChange(nextStock === expectedStock ? null : {expectedStock, stock: nextStock});
  }

  return (
    <View style={tw`flex-row items-center gap-2 border-t border-border px-3 py-1.5`}>
      <Text variant="secondary" color="muted" style={tw`flex-1`}>
        {t('productEditor.stockLabel')}
      </Text>
      {change && (
        <Button
          isCompact
          label={t('common.save')}
          isBusy={saveMutation.isPending}
          disabled={!isOnline}
          onPress={() => saveMutation.mutate(change)}
        />
      )}
      <Stepper
        name={label}
        value={stock}
        min={STOCK_RANGE.minimum}
        max={STOCK_RANGE.maximum}
        disabled={saveMutation.isPending}
        onChange={editStock}>
        <TextInput
          {...appearance}
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={String(STOCK_RANGE.maximum).length}
          readOnly={saveMutation.isPending}
          value={String(stock)}
          onChangeText={text => editStock(Number(extractDigits(text)))}
          style={[appearance.style, tw`h-11 w-11 text-center`]}
        />
      </Stepper>
    </View>
  );
}
