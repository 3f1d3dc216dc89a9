import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CaseQueue} from '../../api/generated';
import {
  getQueueCountsOptions,
  listCasesInfiniteOptions,
  listModerationLogInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {zCaseQueue} from '../../api/generated/zod.gen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {CaseCard} from './CaseCard';
import {DecisionSheet} from './DecisionSheet';
import {LogRow} from './LogRow';
import {MODERATION_QUERY_OPTIONS} from './moderationCache';
import {useDecisions} from './useDecisions';

export function ModerationScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [segment, setSegment] = useState<CaseQueue | 'log'>('reports');
  const countsQuery = useQuery({...getQueueCountsOptions(), ...MODERATION_QUERY_OPTIONS});

  return (
    <Screen title={t('moderation.title')} offlineMessage={t('moderation.offline')}>
      <View style={tw`px-4 pt-3`}>
        <SegmentedControl
          label={t('moderation.title')}
          options={[
            ...zCaseQueue.options.map(value => ({
              value,
              label: t(`moderation.segments.${value}`),
              count: countsQuery.data?.[value],
            })),
            {value: 'log', label: t('moderation.segments.log')},
          ]}
          selectedValue={segment}
          onSelect={setSegment}
        />
      </View>
      {segment === 'log' ? (
        <ActionLog />
      ) : (
        <CaseList key={segment} queue={segment} onRefresh={countsQuery.refetch} />
      )}
    </Screen>
  );
}

function CaseList({queue, onRefresh}: {queue: CaseQueue; onRefresh: () => void}) {
  const {t} = useTranslation();
  const cases = usePaginatedQuery({
    ...listCasesInfiniteOptions({query: {queue}}),
    ...MODERATION_QUERY_OPTIONS,
  });
  const decisions = useDecisions();

  function refresh() {
    onRefresh();
    return cases.refresh();
  }

  return (
    <>
      <PaginatedList
        source={{...cases, refresh}}
        renderItem={moderationCase => (
          <CaseCard moderationCase={moderationCase} decisions={decisions} />
        )}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            emoji="🧹"
            title={t('moderation.emptyTitle')}
            message={t(`moderation.emptyMessages.${queue}`)}
          />
        }
      />
      <DecisionSheet decisions={decisions} />
    </>
  );
}

function ActionLog() {
  const {t} = useTranslation();
  const entries = usePaginatedQuery({
    ...listModerationLogInfiniteOptions(),
    ...MODERATION_QUERY_OPTIONS,
  });

  return (
    <PaginatedList
      source={entries}
      renderItem={entry => <LogRow entry={entry} />}
      skeleton={<RowListSkeleton />}
      emptyState={
        <EmptyState
          emoji="📒"
          title={t('moderation.emptyLogTitle')}
          message={t('moderation.emptyLogMessage')}
        />
      }
    />
  );
}
