import {useQuery} from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CaseDetailsResponse, CaseResponse} from '../../api/generated';
import {
  getCaseOptions,
  listModerationLogInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {Screen} from '../../components/layout/Screen';
import {PaginatedList} from '../../components/states/PaginatedList';
import {getAvailableData, QueryView} from '../../components/states/QueryView';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {SummarySkeleton} from '../../components/states/SummarySkeleton';
import {Avatar} from '../../components/ui/Avatar';
import {Card} from '../../components/ui/Card';
import {IconButton} from '../../components/ui/IconButton';
import {Section} from '../../components/ui/Section';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/details';
import {CaseActions} from './CaseActions';
import {CaseEvidence} from './CaseEvidence';
import {DecisionSheet} from './DecisionSheet';
import {LogRow} from './LogRow';
import {MODERATION_QUERY_OPTIONS} from './moderationCache';
import {useDecisions} from './useDecisions';

export function CaseScreen({route}: RootScreenProps<'Case'>) {
  const {t} = useTranslation();
  const caseQuery = useQuery({
    ...getCaseOptions({path: route.params}),
    ...MODERATION_QUERY_OPTIONS,
  });
  const availableCase = getAvailableData(caseQuery);
  const decisions = useDecisions();

  return (
    <Screen
      title={t('moderation.case')}
      offlineMessage={t('moderation.offline')}
      bottomBar={
        availableCase &&
        availableCase.availableActions.length > 0 && (
          <CaseActions moderationCase={availableCase} decisions={decisions} />
        )
      }>
      <QueryView query={caseQuery} skeleton={<SummarySkeleton />}>
        {moderationCase => <CaseWithHistory moderationCase={moderationCase} />}
      </QueryView>
      <DecisionSheet decisions={decisions} />
    </Screen>
  );
}

function CaseWithHistory({moderationCase}: {moderationCase: CaseDetailsResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const history = usePaginatedQuery({
    ...listModerationLogInfiniteOptions({query: {ownerId: moderationCase.owner.id}}),
    ...MODERATION_QUERY_OPTIONS,
  });

  return (
    <PaginatedList
      source={history}
      ListHeaderComponent={
        <View style={tw`gap-4 px-4 pb-2 pt-1`}>
          <CaseEvidence moderationCase={moderationCase} />
          <Section title={t('moderation.history')}>
            <OwnerCard moderationCase={moderationCase} />
          </Section>
        </View>
      }
      renderItem={entry => <LogRow entry={entry} currentCaseId={moderationCase.id} />}
      skeleton={<RowListSkeleton rowCount={1} />}
      emptyState={null}
    />
  );
}

function OwnerCard({
  moderationCase: {owner, ownerStatus, ownerJoinedAt, penaltyCount},
}: {
  moderationCase: CaseResponse;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();

  return (
    <Card style={tw`flex-row items-center gap-3 p-3`}>
      {/* The photo can be the reported item, and an avatar is cached on disk. */}
      <Avatar user={{...owner, avatarUrl: null}} size={44} />
      <View style={tw`flex-1`}>
        <Text variant="name">{owner.displayName}</Text>
        <Text variant="secondary" color="muted">
          {joinDetails(
            t('moderation.joined', {date: formatDate(ownerJoinedAt)}),
            t('moderation.penaltyCount', {count: penaltyCount}),
          )}
        </Text>
      </View>
      {ownerStatus === 'active' && (
        <IconButton
          icon={UserRound}
          variant="filled"
          label={t('profile.view')}
          onPress={() => navigation.push('Profile', {userId: owner.id})}
        />
      )}
    </Card>
  );
}
