import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AnalyticsResponse} from '../../api/generated';
import {Card} from '../../components/ui/Card';
import {IconButton} from '../../components/ui/IconButton';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {formatCalendarDate, formatDayAndMonth} from '../../utils/dates';
import {formatCompactMoney, formatMoney} from '../../utils/money';
import {TOKEN_CURRENCY} from '../../utils/tokens';
import {BarChart} from './BarChart';
import {ChangePill} from './ChangePill';

interface SalesChartCardProps {
  analytics: AnalyticsResponse;
  metric: 'revenueMinor' | 'revenueTokens';
}

export function SalesChartCard({analytics, metric}: SalesChartCardProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const {days, totals, previousTotals} = analytics;
  const currency = metric === 'revenueTokens' ? TOKEN_CURRENCY : analytics.currency;
  const selectedDay = selectedIndex === null ? undefined : days[selectedIndex];
  const title = t(`analytics.${metric}`);
  const caption = selectedDay ? formatCalendarDate(selectedDay.date) : title;
  const amount = formatMoney((selectedDay ?? totals)[metric], currency);

  return (
    <Card style={tw`p-4`}>
      <Text variant="secondary" color="muted">
        {caption}
      </Text>
      <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
        <Text variant="amount">{amount}</Text>
        {!selectedDay && <ChangePill current={totals[metric]} previous={previousTotals[metric]} />}
      </View>
      <BarChart
        label={title}
        values={days.map(day => day[metric])}
        rangeLabels={[days[0], days[Math.floor(days.length / 2)], days.at(-1)].flatMap(day =>
          day ? formatDayAndMonth(day.date) : [],
        )}
        selectedIndex={selectedIndex}
        selectionText={`${caption}, ${amount}`}
        formatValue={value => formatCompactMoney(value, currency)}
        onSelect={setSelectedIndex}
      />
      {selectedDay && (
        <IconButton
          icon={X}
          variant="filled"
          label={t('analytics.showTotal')}
          onPress={() => setSelectedIndex(null)}
          style={tw`absolute end-2 top-2`}
        />
      )}
    </Card>
  );
}
