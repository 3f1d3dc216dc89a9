import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';

import {Pill} from '../../components/ui/Pill';

/** The relative change from the previous period. It is undefined unless `previous` is positive. */
export function ChangePill({current, previous}: {current: number | null; previous: number | null}) {
  const {t} = useTranslation();
  if (current === null || previous === null || previous <= 0) {
    return null;
  }
  const percent = Math.round((100 * (current - previous)) / previous);
  if (percent === 0) {
    return <Pill tone="muted" label={t('analytics.unchanged')} />;
  }
  return percent > 0 ? (
    <Pill tone="success" icon={TrendingUp} label={t('analytics.increase', {percent})} />
  ) : (
    <Pill tone="danger" icon={TrendingDown} label={t('analytics.decrease', {percent: -percent})} />
  );
}
