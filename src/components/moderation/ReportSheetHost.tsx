import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {createReport, type ReportReason} from '../../api/generated';
import {zReportReason} from '../../api/generated/zod.gen';
import {MAX_NOTE_GRAPHEMES} from '../../config/moderationLimits';
import {closeReportSheet, type ReportTarget, useReportStore} from '../../stores/reportStore';
import {showToast} from '../../stores/toastStore';
import {requireValue} from '../../utils/forms';
import {RadioGroup} from '../ui/RadioGroup';
import {TextSheet} from '../ui/TextSheet';

/** Renders the sheet of `createReportAction`. */
export function ReportSheetHost() {
  const {target, isVisible} = useReportStore();

  // The sheet must not reappear for the next account.
  useEffect(() => closeReportSheet, []);

  return target && <ReportSheet key={target.targetId} target={target} isVisible={isVisible} />;
}

function ReportSheet({target, isVisible}: {target: ReportTarget; isVisible: boolean}) {
  const {t} = useTranslation();
  const [reason, setReason] = useState<ReportReason>();

  async function sendReport(note: string) {
    await createReport({body: {...target, reason: requireValue(reason), note}});
    showToast(t('report.sent'));
  }

  return (
    <TextSheet
      isVisible={isVisible}
      title={t(`report.titles.${target.targetType}`)}
      label={t('report.noteLabel')}
      hint={t(target.targetType === 'message' ? 'report.messageHint' : 'report.hint')}
      maxGraphemes={MAX_NOTE_GRAPHEMES}
      submitLabel={t('report.submit')}
      disabled={reason === undefined}
      onSubmit={sendReport}
      onClose={closeReportSheet}>
      <RadioGroup
        label={t('report.reasonLabel')}
        options={zReportReason.options.map(value => ({
          value,
          label: t(`report.reasons.${value}`),
          hint: t(`report.reasonHints.${value}`),
        }))}
        selectedValue={reason}
        onSelect={setReason}
      />
    </TextSheet>
  );
}
