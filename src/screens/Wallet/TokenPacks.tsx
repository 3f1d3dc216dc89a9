import {useQuery} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {WalletResponse} from '../../api/generated';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {StoreBilling} from '../../services/types';
import {PackCards} from './PackCards';
import {PaymentPagePacks} from './PaymentPagePacks';
import {usePurchasePack, useUnfinishedPurchases} from './purchases';

const NOTICE_STYLES = {
  noBilling: {tone: 'accent', icon: Info},
  offline: {tone: 'accent', icon: Info},
  noPacks: {tone: 'warning', icon: CircleAlert},
  pending: {tone: 'accent', icon: Clock},
  unconfirmed: {tone: 'warning', icon: Clock},
  refused: {tone: 'warning', icon: CircleAlert},
  failed: {tone: 'danger', icon: CircleAlert},
} as const;

export function TokenPacks({wallet}: {wallet: WalletResponse}) {
  const {storeBilling, sellsTokensOnPaymentPage} = useServices();

  if (storeBilling) {
    return <StorePacks billing={storeBilling} wallet={wallet} />;
  }
  return sellsTokensOnPaymentPage && wallet.packCurrency ? (
    <PaymentPagePacks packs={wallet.packs} currency={wallet.packCurrency} />
  ) : (
    <StoreNotice name="noBilling" />
  );
}

function StorePacks({
  billing,
  wallet: {packs, balance},
}: {
  billing: StoreBilling;
  wallet: WalletResponse;
}) {
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const packIds = packs.map(pack => pack.id);
  const pricesQuery = useQuery({
    queryKey: ['storePacks', packIds],
    queryFn: () => billing.listPacks(packIds),
    meta: {skipPersistence: true},
  });
  const {reset: clearResult, ...purchaseMutation} = usePurchasePack(billing);
  const isAwaitingPayment = purchaseMutation.data === 'pending';
  const unfinishedQuery = useUnfinishedPurchases(isAwaitingPayment);
  const states = unfinishedQuery.data ?? [];
  const isUnconfirmed =
    states.includes('unconfirmed') ||
    (purchaseMutation.data === 'purchased' && unfinishedQuery.isError);
  const pricedPacks = packs.flatMap(pack => {
    const price = pricesQuery.data?.find(({id}) => id === pack.id)?.localizedPrice;
    return price ? {...pack, price} : [];
  });

  // A pending purchase has been credited once the balance changes.
  useEffect(clearResult, [balance, clearResult]);

  if (pricesQuery.isPending) {
    return isOnline ? (
      <Skeleton>
        <SkeletonBlock style={tw`h-36 rounded-2xl`} />
      </Skeleton>
    ) : (
      <StoreNotice name="offline" />
    );
  }
  return (
    <View style={tw`gap-2`}>
      {pricedPacks.length === 0 && <StoreNotice name="noPacks" onRetry={pricesQuery.refetch} />}
      <PackCards packs={pricedPacks} mutation={purchaseMutation} />
      {purchaseMutation.isError && <StoreNotice name="failed" />}
      {(isAwaitingPayment || states.includes('pending')) && <StoreNotice name="pending" />}
      {isUnconfirmed && <StoreNotice name="unconfirmed" onRetry={unfinishedQuery.refetch} />}
      {states.includes('refused') && <StoreNotice name="refused" />}
    </View>
  );
}

function StoreNotice({name, onRetry}: {name: keyof typeof NOTICE_STYLES; onRetry?: () => void}) {
  const {t} = useTranslation();
  return (
    <Notice
      {...NOTICE_STYLES[name]}
      title={t(`wallet.notices.${name}.title`)}
      message={t(`wallet.notices.${name}.message`)}
      action={onRetry && <Button isCompact label={t('common.retry')} onPress={onRetry} />}
    />
  );
}
