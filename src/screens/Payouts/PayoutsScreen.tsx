import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {SellerShopResponse} from '../../api/generated';
import {
  getNextPayoutOptions,
  listPayoutsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {SummarySkeleton} from '../../components/states/SummarySkeleton';
import {Button} from '../../components/ui/Button';
import {GroupedRow} from '../../components/ui/GroupedRow';
import {ListGroup} from '../../components/ui/ListRow';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useOwnShopQuery} from '../../hooks/useOwnShop';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import type {RootScreenProps} from '../../navigation/types';
import {PayoutAccountRow} from '../ShopSetup/SetupRows';
import {NextPayout} from './NextPayout';
import {PayoutRow} from './PayoutRow';

export function PayoutsScreen({navigation}: RootScreenProps<'Payouts'>) {
  const {t} = useTranslation();
  const shopQuery = useOwnShopQuery();

  return (
    <Screen title={t('payouts.title')}>
      <QueryView query={shopQuery} skeleton={<SummarySkeleton />}>
        {({shop}) =>
          shop ? (
            <ShopPayouts shop={shop} />
          ) : (
            <EmptyState
              emoji="🏦"
              title={t('payouts.noShopTitle')}
              message={t('payouts.noShopMessage')}
              action={
                <Button
                  label={t('seller.open')}
                  onPress={() => navigation.navigate('ShopDetails')}
                />
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ShopPayouts({shop}: {shop: SellerShopResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const nextPayoutQuery = useQuery({...getNextPayoutOptions(), staleTime: 0});
  const payouts = usePaginatedQuery({...listPayoutsInfiniteOptions(), staleTime: 0});

  function refreshPayouts() {
    nextPayoutQuery.refetch();
    return payouts.refresh();
  }

  return (
    <QueryView query={nextPayoutQuery} skeleton={<SummarySkeleton />}>
      {nextPayout => (
        <PaginatedList
          source={{...payouts, refresh: refreshPayouts}}
          ListHeaderComponent={
            <>
              <View style={tw`gap-2 px-4 pb-2`}>
                <NextPayout payout={nextPayout} />
                <ListGroup>
                  <PayoutAccountRow shop={shop} />
                </ListGroup>
              </View>
              <SectionHeader title={t('wallet.history')} />
            </>
          }
          renderItem={(payout, index) => (
            <GroupedRow index={index} rowCount={payouts.items.length}>
              <PayoutRow payout={payout} />
            </GroupedRow>
          )}
          skeleton={<RowListSkeleton rowCount={3} />}
          emptyState={
            <Text color="muted" style={tw`px-4 pb-4`}>
              {t('payouts.emptyHistory')}
            </Text>
          }
        />
      )}
    </QueryView>
  );
}
