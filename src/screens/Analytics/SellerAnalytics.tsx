import {useMutation, useQuery} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {exportSales} from '../../api/downloads';
import type {PeriodDays} from '../../api/generated';
import {getAnalyticsOptions} from '../../api/generated/@tanstack/react-query.gen';
import {PeriodDaysSchema} from '../../api/generated/schemas.gen';
import {QueryView} from '../../components/states/QueryView';
import {SummarySkeleton} from '../../components/states/SummarySkeleton';
import {Button} from '../../components/ui/Button';
import {Chip} from '../../components/ui/Chip';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {AnalyticsReport} from './AnalyticsReport';

export function SellerAnalytics({
  days,
  onSelectDays,
}: {
  days: PeriodDays;
  onSelectDays: (days: PeriodDays) => void;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const analyticsQuery = useQuery(getAnalyticsOptions({query: {days}}));

  return (
    <ScrollView contentContainerStyle={tw`pt-3`}>
      <HorizontalScroll role="radiogroup">
        {PeriodDaysSchema.enum.map(dayCount => (
          <Chip
            key={dayCount}
            role="radio"
            label={t('analytics.period', {count: dayCount})}
            isSelected={dayCount === days}
            onPress={() => onSelectDays(dayCount)}
          />
        ))}
      </HorizontalScroll>
      <QueryView query={analyticsQuery} skeleton={<SummarySkeleton />}>
        {analytics => <AnalyticsReport key={days} analytics={analytics} />}
      </QueryView>
    </ScrollView>
  );
}

export function ExportSalesButton({days}: {days: PeriodDays}) {
  const {t} = useTranslation();
  const {exportFile} = useServices();
  const isOnline = useIsOnline();
  const exportMutation = useMutation({
    mutationFn: () => exportSales(exportFile, days, `${t('analytics.fileName', {days})}.csv`),
  });

  return (
    <Button
      variant="secondary"
      icon={Download}
      label={t('analytics.export')}
      isBusy={exportMutation.isPending}
      disabled={!isOnline}
      onPress={exportMutation.mutate}
    />
  );
}
