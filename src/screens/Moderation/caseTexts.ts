import {t} from 'i18next';

import type {CaseResponse, ReportResponse} from '../../api/generated';

export function getCaseTitle({
  targetType,
  owner,
}: Pick<CaseResponse, 'targetType' | 'owner'>): string {
  return t(`moderation.targets.${targetType}`, {
    name: owner.isDeleted ? owner.displayName : `@${owner.handle}`,
  });
}

export function getReportLabel({source, reason}: ReportResponse): string {
  return source === 'member' ? t(`report.reasons.${reason}`) : t(`moderation.sources.${source}`);
}

export function describeReport({source, note}: ReportResponse): string {
  if (source === 'member') {
    return note && t('moderation.quotedNote', {note});
  }
  return t(`moderation.sourceNotes.${source}`, {note});
}
