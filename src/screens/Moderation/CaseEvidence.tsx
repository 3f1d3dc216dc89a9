import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CaseDetailsResponse, ReportResponse, SnapshotResponse} from '../../api/generated';
import {MediaGalleryModal} from '../../components/media/MediaGallery';
import {TotalRow} from '../../components/product/AmountRows';
import {LineItem} from '../../components/product/LineItem';
import {Card} from '../../components/ui/Card';
import {ListGroup} from '../../components/ui/ListRow';
import {OverlayLabel} from '../../components/ui/OverlayLabel';
import {Pill} from '../../components/ui/Pill';
import {Quote} from '../../components/ui/Quote';
import {Section} from '../../components/ui/Section';
import {Text} from '../../components/ui/Text';
import {Thumbnail} from '../../components/ui/Thumbnail';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {formatAge, formatDuration} from '../../utils/dates';
import {joinDetails} from '../../utils/details';
import {getMessagePreview} from '../Messages/messageTexts';
import {DisputeCard} from '../Orders/DisputeCard';
import {OrderTimeline} from '../Orders/OrderTimeline';
import {AppealQuote} from './CaseCard';
import {CasePills} from './CasePills';
import {describeReport, getCaseTitle, getReportLabel} from './caseTexts';
import {EVIDENCE_CACHE_POLICY} from './moderationCache';

/** The reported item in its context, with the appeals and reports about it. */
export function CaseEvidence({moderationCase}: {moderationCase: CaseDetailsResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {snapshot, currentContent, previousMessages, order, appealedActions, reports} =
    moderationCase;

  return (
    <>
      <View style={tw`gap-2`}>
        <CasePills moderationCase={moderationCase} />
        <Text role="heading" variant="profileName">
          {getCaseTitle(moderationCase)}
        </Text>
      </View>
      {order ? (
        <>
          <DisputeCard order={order} />
          <OrderTimeline order={order} />
          <Card style={tw`gap-3 p-4`}>
            {order.items.map(item => (
              <LineItem key={item.productId} {...item} currency={order.currency} />
            ))}
            <TotalRow totalMinor={order.totalMinor} currency={order.currency} />
          </Card>
        </>
      ) : (
        <Card style={tw`gap-2 p-4`}>
          {previousMessages.map(message => (
            <Quote
              key={message.id}
              title={message.sender.displayName}
              text={getMessagePreview(message, false)}
            />
          ))}
          {previousMessages.length > 0 && (
            <Text variant="secondaryStrong" color="danger">
              {t('moderation.reportedMessage')}
            </Text>
          )}
          <SnapshotContent snapshot={snapshot} />
        </Card>
      )}
      {appealedActions.length > 0 && (
        <Card style={tw`gap-2 p-4`}>
          {appealedActions.map(action => (
            <AppealQuote key={action.id} action={action} />
          ))}
        </Card>
      )}
      {currentContent && (
        <Section title={t('moderation.currentContent')}>
          <Card style={tw`gap-2 p-4`}>
            <SnapshotContent snapshot={currentContent} />
          </Card>
        </Section>
      )}
      {!order && reports.length > 0 && (
        <Section title={t('moderation.reports')}>
          <ListGroup>
            {reports.map(report => (
              <ReportRow key={report.id} report={report} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function SnapshotContent({snapshot: {title, text, media}}: {snapshot: SnapshotResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <>
      {title !== '' && <Text variant="name">{title}</Text>}
      {text !== '' && <Text selectable>{text}</Text>}
      {title + text === '' && media.length === 0 && (
        <Text color="muted">{t('moderation.deletedContent')}</Text>
      )}
      {media.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {media.map((item, index) => (
            <Touchable
              key={item.key}
              aria-label={
                item.video
                  ? t('composer.videoTitle')
                  : t('composer.photoTitle', {position: index + 1, total: media.length})
              }
              onPress={() => setOpenIndex(index)}>
              <Thumbnail
                url={item.image?.smallUrl}
                size={media.length === 1 ? 200 : 100}
                cachePolicy={EVIDENCE_CACHE_POLICY}
              />
              {item.video && (
                <OverlayLabel
                  text={formatDuration(item.video.durationSec)}
                  style={tw`bottom-2 end-2`}
                />
              )}
            </Touchable>
          ))}
        </View>
      )}
      {openIndex !== null && (
        <MediaGalleryModal
          media={media}
          initialIndex={openIndex}
          cachePolicy={EVIDENCE_CACHE_POLICY}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

function ReportRow({report}: {report: ReportResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const description = describeReport(report);

  return (
    <View style={tw`gap-0.5 px-4 py-3`}>
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Text variant="bodyStrong" style={tw`shrink`}>
          {getReportLabel(report)}
        </Text>
        {report.status !== 'open' && (
          <Pill tone="muted" label={t(`moderation.reportStatuses.${report.status}`)} />
        )}
      </View>
      {description !== '' && <Text>{description}</Text>}
      <Text variant="secondary" color="muted">
        {joinDetails(
          report.reporter?.displayName ?? t('moderation.automatic'),
          formatAge(report.createdAt),
        )}
      </Text>
    </View>
  );
}
