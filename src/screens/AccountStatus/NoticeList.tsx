import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {updateCachedItem} from '../../api/cacheUpdates';
import {createAppeal, type NoticeResponse} from '../../api/generated';
import {
  getAccountQueryKey,
  listModerationNoticesInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {PaginatedList} from '../../components/states/PaginatedList';
import {RowListSkeleton} from '../../components/states/RowListSkeleton';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Pill} from '../../components/ui/Pill';
import {Quote} from '../../components/ui/Quote';
import {Text} from '../../components/ui/Text';
import {TextSheet} from '../../components/ui/TextSheet';
import {MAX_APPEAL_GRAPHEMES} from '../../config/moderationLimits';
import {useTheme} from '../../context/ThemeContext';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useSubjectSheet} from '../../hooks/useSheet';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/details';
import {ActionIcon} from '../Moderation/LogRow';

interface NoticeListProps {
  header?: ReactElement;
  footer: ReactNode;
  emptyState: ReactNode;
}

/** What moderators have done to the member's content and account. */
export function NoticeList({header, footer, emptyState}: NoticeListProps) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const notices = usePaginatedQuery({...listModerationNoticesInfiniteOptions(), staleTime: 0});
  const {subject: appealedNotice, openSheet, sheetState} = useSubjectSheet<NoticeResponse>();

  function refresh() {
    queryClient.invalidateQueries({queryKey: getAccountQueryKey()});
    return notices.refresh();
  }

  async function sendAppeal(noticeId: string, text: string) {
    const {data} = await createAppeal({path: {noticeId}, body: {text}});
    updateCachedItem(queryClient, noticeId, data);
  }

  return (
    <>
      <PaginatedList
        source={{...notices, refresh}}
        ListHeaderComponent={header}
        renderItem={notice => <NoticeCard notice={notice} onAppeal={() => openSheet(notice)} />}
        skeleton={<RowListSkeleton rowCount={2} />}
        emptyState={emptyState}
        endContent={footer}
      />
      {appealedNotice && (
        <TextSheet
          key={appealedNotice.id}
          {...sheetState}
          title={t('accountStatus.appealTitle')}
          label={t('accountStatus.appealLabel')}
          hint={t('accountStatus.appealHint')}
          maxGraphemes={MAX_APPEAL_GRAPHEMES}
          isRequired
          submitLabel={t('accountStatus.sendAppeal')}
          onSubmit={text => sendAppeal(appealedNotice.id, text)}
        />
      )}
    </>
  );
}

const TONE_BY_APPEAL_STATUS = {open: 'accent', granted: 'success', rejected: 'muted'} as const;

function NoticeCard({notice, onAppeal}: {notice: NoticeResponse; onAppeal: () => void}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {type, reason, appealStatus} = notice;

  return (
    <Card role="article" style={tw`mx-4 mb-3 gap-2.5 p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <ActionIcon type={type} />
        <View style={tw`flex-1`}>
          <Text variant="bodyStrong">{t(`moderation.results.${type}`)}</Text>
          <Text variant="secondary" color="muted">
            {joinDetails(
              t(`accountStatus.targets.${notice.targetType}`),
              formatDate(notice.createdAt),
            )}
          </Text>
        </View>
      </View>
      {notice.excerpt !== '' && <Text numberOfLines={3}>{notice.excerpt}</Text>}
      {reason && (
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          <Pill
            tone="danger"
            label={t('accountStatus.reason', {reason: t(`report.reasons.${reason}`)})}
          />
          {appealStatus && (
            <Pill
              tone={TONE_BY_APPEAL_STATUS[appealStatus]}
              label={t(`accountStatus.appealStatuses.${appealStatus}`)}
            />
          )}
          {notice.isReversed && !appealStatus && (
            <Pill tone="success" label={t('moderation.reversed')} />
          )}
        </View>
      )}
      <Quote title={t('accountStatus.moderatorNote')} text={notice.note} />
      <Quote title={t('accountStatus.ownAppeal')} text={notice.appealText} />
      {notice.canAppeal && (
        <Button variant="tinted" label={t('accountStatus.appeal')} onPress={onAppeal} />
      )}
    </Card>
  );
}
