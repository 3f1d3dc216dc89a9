import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {
  markContentsUnlocked,
  reloadCart,
  reloadOrders,
  reloadWallet,
} from '../../api/commerceCache';
import {getErrorMessage} from '../../api/errors';
import {type ProductCardResponse, unlockProducts} from '../../api/generated';
import {formatContentCount} from '../../components/product/productLabels';
import {BalanceSummary} from '../../components/token/BalanceSummary';
import {BarNotice} from '../../components/ui/BarNotice';
import {Button} from '../../components/ui/Button';
import {FieldError} from '../../components/ui/FieldError';
import {Sheet} from '../../components/ui/Sheet';
import {Text} from '../../components/ui/Text';
import {Thumbnail} from '../../components/ui/Thumbnail';
import {useTheme} from '../../context/ThemeContext';
import {useIdempotentBody} from '../../hooks/useIdempotentBody';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {useTokenShortage} from '../../hooks/useWallet';
import {showToast} from '../../stores/toastStore';
import {joinDetails} from '../../utils/details';

interface UnlockProps {
  /** Of one shop. */
  products: ProductCardResponse[];
  onClose: () => void;
  onUnlocked?: () => void;
}

export function UnlockSheet({isVisible, ...props}: UnlockProps & {isVisible: boolean}) {
  // The sheet hides while the Wallet is open, and shows again afterwards.
  const isFocused = useIsFocused();
  // A cart drops its products while the sheet is still sliding out.
  const productsRef = useRef(props.products);
  if (isVisible) {
    productsRef.current = props.products;
  }

  // The sheet mounts its content each time it opens, so each confirmation has a new idempotency key.
  return (
    <Sheet isVisible={isVisible && isFocused} onClose={props.onClose}>
      <UnlockConfirmation {...props} products={productsRef.current} />
    </Sheet>
  );
}

function UnlockConfirmation({products, onClose, onUnlocked}: UnlockProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const addIdempotencyKey = useIdempotentBody();
  const items = products.map(({id, priceMinor}) => ({productId: id, tokenPrice: priceMinor}));
  const total = items.reduce((sum, item) => sum + item.tokenPrice, 0);

  const unlockMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: () => unlockProducts({body: addIdempotencyKey({items})}),
    onSuccess: () => {
      for (const {id} of products) {
        markContentsUnlocked(queryClient, id);
      }
      showToast(t('library.unlocked'));
    },
    onSettled: () => {
      reloadWallet(queryClient);
      reloadCart(queryClient);
      reloadOrders(queryClient);
    },
  });
  // The balance falls before the sheet has closed.
  const unpaidTotal = unlockMutation.isPending || unlockMutation.isSuccess ? 0 : total;
  const hasShortage = useTokenShortage(unpaidTotal) > 0;

  function handleUnlocked() {
    onClose();
    onUnlocked?.();
  }

  return (
    <ScrollView contentContainerStyle={tw`gap-3 p-4`}>
      {products.map(product => (
        <View key={product.id} style={tw`flex-row items-center gap-3`}>
          <Thumbnail url={product.cover?.smallUrl} size={56} />
          <View style={tw`flex-1`}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {product.title}
            </Text>
            <Text variant="secondary" color="muted">
              {joinDetails(formatContentCount(product), t('library.permanent'))}
            </Text>
          </View>
        </View>
      ))}
      {total > 0 && (
        <BalanceSummary
          price={unpaidTotal}
          rows={[{label: t('productEditor.priceLabel'), count: total}]}
        />
      )}
      <FieldError message={unlockMutation.error && getErrorMessage(unlockMutation.error)} />
      {!isOnline && <BarNotice icon={WifiOff} message={t('common.offlineBanner')} />}
      {hasShortage ? (
        <Button
          label={t('wallet.open')}
          onPress={() => navigation.navigate('Wallet', {requiredBalance: total})}
        />
      ) : (
        <Button
          label={t('library.unlockFor', {count: total})}
          disabled={!isOnline}
          isBusy={unlockMutation.isPending || unlockMutation.isSuccess}
          onPress={() => unlockMutation.mutate(undefined, {onSuccess: handleUnlocked})}
        />
      )}
      <Button
        variant="secondary"
        label={t('common.notNow')}
        disabled={unlockMutation.isPending}
        onPress={onClose}
      />
    </ScrollView>
  );
}
