import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {WalletResponse} from '../../api/generated';
import {listTokenEntriesInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {PaginatedList} from '../../components/states/PaginatedList';
import {QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {SummarySkeleton} from '../../components/states/SummarySkeleton';
import {GroupedRow} from '../../components/ui/GroupedRow';
import {Notice} from '../../components/ui/Notice';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useWalletQuery} from '../../hooks/useWallet';
import type {RootScreenProps} from '../../navigation/types';
import {BalanceCard} from './BalanceCard';
import {TokenEntryRow} from './TokenEntryRow';
import {TokenPacks} from './TokenPacks';

export function WalletScreen({navigation, route}: RootScreenProps<'Wallet'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const walletQuery = useWalletQuery();
  const history = usePaginatedQuery(listTokenEntriesInfiniteOptions());
  const hasRequiredBalance =
    (walletQuery.data?.balance ?? 0) >= (route.params?.requiredBalance ?? Infinity);

  useEffect(() => {
    if (hasRequiredBalance && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [hasRequiredBalance, navigation]);

  function refreshWallet() {
    walletQuery.refetch();
    return history.refresh();
  }

  return (
    <Screen title={t('wallet.title')} offlineMessage={t('wallet.offline')}>
      <QueryView query={walletQuery} skeleton={<SummarySkeleton />}>
        {wallet => (
          <PaginatedList
            source={{...history, refresh: refreshWallet}}
            ListHeaderComponent={<WalletHeader wallet={wallet} />}
            renderItem={(entry, index) => (
              <GroupedRow index={index} rowCount={history.items.length}>
                <TokenEntryRow entry={entry} />
              </GroupedRow>
            )}
            skeleton={<RowListSkeleton rowCount={3} />}
            emptyState={
              <Text color="muted" style={tw`px-4 pb-4`}>
                {t('wallet.emptyHistory')}
              </Text>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function WalletHeader({wallet}: {wallet: WalletResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <>
      <View style={tw`gap-2 px-4 pb-2`}>
        <BalanceCard wallet={wallet} />
        {wallet.balance < 0 && (
          <Notice
            tone="danger"
            icon={CircleAlert}
            title={t('wallet.negativeTitle')}
            message={t('wallet.negativeMessage')}
          />
        )}
      </View>
      <SectionHeader title={t('wallet.buy')} />
      <View style={tw`px-4 pb-2`}>
        <TokenPacks wallet={wallet} />
      </View>
      <SectionHeader title={t('wallet.history')} />
    </>
  );
}
