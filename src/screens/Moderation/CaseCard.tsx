import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ActionResponse} from '../../api/generated';
import {Card} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import {Quote} from '../../components/ui/Quote';
import {Text} from '../../components/ui/Text';
import {Thumbnail} from '../../components/ui/Thumbnail';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {joinDetails} from '../../utils/details';
import {CaseActions, type CaseActionsProps} from './CaseActions';
import {CasePills} from './CasePills';
import {describeReport, getCaseTitle} from './caseTexts';
import {EVIDENCE_CACHE_POLICY} from './moderationCache';

export function CaseCard({moderationCase, decisions}: CaseActionsProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {id: caseId, snapshot, dispute, reports, appealedActions, penaltyCount} = moderationCase;
  const [firstMedia] = snapshot.media;
  const latestNote = reports
    .filter(report => report.status === 'open')
    .map(describeReport)
    .find(Boolean);

  return (
    <Card role="article" style={tw`mx-4 mb-3 gap-2.5 p-3`}>
      <Touchable onPress={() => navigation.navigate('Case', {caseId})} style={tw`gap-2.5`}>
        <CasePills moderationCase={moderationCase} />
        <View style={tw`flex-row gap-3`}>
          {firstMedia && (
            <Thumbnail
              url={firstMedia.image?.smallUrl}
              size={64}
              cachePolicy={EVIDENCE_CACHE_POLICY}
            />
          )}
          <View style={tw`flex-1`}>
            <Text variant="bodyStrong">{getCaseTitle(moderationCase)}</Text>
            <Text numberOfLines={3}>
              {joinDetails(snapshot.title, ...snapshot.text.split('\n'))}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="muted" />
        </View>
        {dispute && <Quote title={t('disputes.buyerSays')} text={dispute.description} />}
        {appealedActions.map(action => (
          <AppealQuote key={action.id} action={action} />
        ))}
        <Text variant="secondary" color="muted" numberOfLines={3}>
          {joinDetails(latestNote, t('moderation.penaltyCount', {count: penaltyCount}))}
        </Text>
      </Touchable>
      <CaseActions moderationCase={moderationCase} decisions={decisions} />
    </Card>
  );
}

export function AppealQuote({action}: {action: ActionResponse}) {
  const {t} = useTranslation();

  return (
    <Quote
      title={t(
        action.type === 'suspend' ? 'moderation.suspensionAppeal' : 'moderation.contentAppeal',
      )}
      text={action.appealText}
    />
  );
}
