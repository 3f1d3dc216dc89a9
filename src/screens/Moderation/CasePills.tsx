import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CaseResponse} from '../../api/generated';
import {Pill} from '../../components/ui/Pill';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {formatAge} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {getReportLabel} from './caseTexts';

export function CasePills({moderationCase}: {moderationCase: CaseResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {dispute, reports, openReportCount, state, ownerStatus, queue, queuedAt} = moderationCase;
  const openReports = reports.filter(report => report.status === 'open');
  const labels = dispute
    ? [t(`disputes.reasons.${dispute.reason}`)]
    : [...new Set(openReports.map(getReportLabel))];

  return (
    <View style={tw`flex-row items-start gap-2`}>
      <View style={tw`flex-1 flex-row flex-wrap gap-1.5`}>
        {queue === null && <Pill tone="success" label={t('moderation.closed')} />}
        {labels.map(label => (
          <Pill key={label} tone="danger" label={label} />
        ))}
        {dispute ? (
          <Pill tone="muted" label={formatMoney(dispute.totalMinor, dispute.currency)} />
        ) : (
          openReports.some(report => report.reporter) && (
            <Pill tone="muted" label={t('moderation.reportCount', {count: openReportCount})} />
          )
        )}
        {state !== 'visible' && <Pill tone="warning" label={t(`moderation.states.${state}`)} />}
        {ownerStatus === 'suspended' && (
          <Pill tone="warning" label={t('moderation.results.suspend')} />
        )}
      </View>
      <Text variant="secondary" color="muted">
        {formatAge(queuedAt)}
      </Text>
    </View>
  );
}
