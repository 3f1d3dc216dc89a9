import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {OrderSummaryResponse} from '../../api/generated';
import {listSellerOrdersInfiniteOptions} from '../../api/generated/@tanstack/react-query.gen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {Chip} from '../../components/ui/Chip';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useSubjectSheet} from '../../hooks/useSheet';
import {formatCalendarDate} from '../../utils/dates';
import {OrderRow} from '../Orders/OrderRow';
import {TrackingSheet} from '../Orders/TrackingSheet';

const FILTERS = ['all', 'paid', 'shipped', 'delivered'] as const;

interface SellerOrdersProps {
  header: ReactNode;
  startsWithUnshipped: boolean;
}

export function SellerOrders({header, startsWithUnshipped}: SellerOrdersProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(
    startsWithUnshipped ? 'paid' : 'all',
  );
  const {subject: orderId, openSheet, sheetState} = useSubjectSheet<string>();
  const orders = usePaginatedQuery({
    ...listSellerOrdersInfiniteOptions({query: {status: filter === 'all' ? undefined : filter}}),
    staleTime: 0,
  });

  function renderShippingRow({id, status, shipByDate, isLate}: OrderSummaryResponse) {
    return status === 'paid' && shipByDate ? (
      <View style={tw`flex-row items-center gap-2 border-t border-border px-3 py-1`}>
        <Text variant="secondaryStrong" color={isLate ? 'danger' : 'muted'} style={tw`flex-1`}>
          {t('seller.shipBy', {date: formatCalendarDate(shipByDate)})}
        </Text>
        <Button
          isCompact
          variant="tinted"
          label={t('seller.addTracking')}
          onPress={() => openSheet(id)}
        />
      </View>
    ) : null;
  }

  return (
    <>
      <PaginatedList
        source={orders}
        ListHeaderComponent={
          <>
            {header}
            <HorizontalScroll role="radiogroup" style={tw`mb-3`}>
              {FILTERS.map(value => (
                <Chip
                  key={value}
                  role="radio"
                  label={
                    value === 'all' ? t('seller.allOrders') : t(`orders.seller.titles.${value}`)
                  }
                  isSelected={value === filter}
                  onPress={() => setFilter(value)}
                />
              ))}
            </HorizontalScroll>
          </>
        }
        renderItem={order => <OrderRow order={order} footer={renderShippingRow(order)} />}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            emoji="📭"
            title={t(`seller.noOrders.${filter}`)}
            message={t('seller.noOrdersMessage')}
          />
        }
      />
      {orderId !== undefined && (
        <TrackingSheet key={orderId} order={{id: orderId}} {...sheetState} />
      )}
    </>
  );
}
