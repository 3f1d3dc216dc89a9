import Banknote from 'lucide-react-native/icons/banknote';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AnalyticsResponse, TopProductResponse} from '../../api/generated';
import {Price} from '../../components/product/Price';
import {Card} from '../../components/ui/Card';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {Text} from '../../components/ui/Text';
import {ThumbnailRow} from '../../components/ui/ThumbnailRow';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {TOKEN_CURRENCY} from '../../utils/tokens';
import {ChangePill} from './ChangePill';
import {SalesChartCard} from './SalesChartCard';

const REVENUE_METRICS = ['revenueMinor', 'revenueTokens'] as const;
const TILE_METRICS = ['orderCount', 'viewerCount', 'conversion'] as const;

export function AnalyticsReport({analytics}: {analytics: AnalyticsResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {days, totals, previousTotals, topProducts} = analytics;
  const [mainMetric, secondMetric] = REVENUE_METRICS.filter(metric =>
    [previousTotals, ...days].some(sales => sales[metric] !== 0),
  );

  return (
    <View style={tw`gap-3 px-4 py-3`}>
      {mainMetric ? (
        <SalesChartCard analytics={analytics} metric={mainMetric} />
      ) : (
        <Card style={tw`items-center gap-1 px-6 py-10`}>
          <Text role="heading" variant="heading">
            {t('analytics.emptyTitle')}
          </Text>
          <Text color="muted" style={tw`text-center`}>
            {t('analytics.emptyMessage')}
          </Text>
        </Card>
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {TILE_METRICS.map(metric => (
          <Card key={metric} accessible style={tw`grow items-start gap-0.5 p-2.5`}>
            <Text variant="secondary" color="muted">
              {t(`analytics.${metric}.label`)}
            </Text>
            <Text variant="heading">
              {totals[metric] === null
                ? '–'
                : t(`analytics.${metric}.value`, {value: totals[metric]})}
            </Text>
            <ChangePill current={totals[metric]} previous={previousTotals[metric]} />
          </Card>
        ))}
      </View>
      <ListGroup>
        <ListRow
          icon={Banknote}
          label={t('payouts.title')}
          onPress={() => navigation.navigate('Payouts')}
        />
      </ListGroup>
      {secondMetric && <SalesChartCard analytics={analytics} metric={secondMetric} />}
      <Card accessible>
        <ThumbnailRow
          thumbnailUrl={null}
          icon={Layers}
          title={t('analytics.postOrders')}
          detail={t('analytics.postOrdersHint')}
          trailing={
            <Text variant="heading">{t('common.number', {value: totals.postOrderCount})}</Text>
          }
        />
      </Card>
      <TopProducts
        title={t('analytics.topProducts')}
        products={topProducts.filter(({currency}) => currency !== TOKEN_CURRENCY)}
      />
      <TopProducts
        title={t('analytics.topTokenProducts')}
        products={topProducts.filter(({currency}) => currency === TOKEN_CURRENCY)}
      />
      <Text variant="secondary" color="muted">
        {t('analytics.method', {dayCount: days.length})}
      </Text>
    </View>
  );
}

function TopProducts({title, products}: {title: string; products: TopProductResponse[]}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return products.length === 0 ? null : (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <ListGroup>
        {products.map(({productId, ...product}) => (
          <ThumbnailRow
            key={productId}
            thumbnailUrl={product.thumbnailUrl}
            title={product.title}
            detail={t('analytics.sold', {qty: product.qty})}
            trailing={<Price amountMinor={product.revenueMinor} currency={product.currency} />}
            onPress={() => navigation.push('Product', {productId})}
          />
        ))}
      </ListGroup>
    </>
  );
}
