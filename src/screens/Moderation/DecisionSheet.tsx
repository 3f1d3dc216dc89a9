import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {zReportReason} from '../../api/generated/zod.gen';
import {RadioGroup} from '../../components/ui/RadioGroup';
import {Text} from '../../components/ui/Text';
import {TextSheet} from '../../components/ui/TextSheet';
import {MAX_NOTE_GRAPHEMES} from '../../config/moderationLimits';
import {getCaseTitle} from './caseTexts';
import type {Decision, Decisions} from './useDecisions';

export function DecisionSheet({decisions}: {decisions: Decisions}) {
  const decision = decisions.sheetDecision;

  return (
    decision && (
      <DecisionForm
        key={decision.moderationCase.id + decision.type}
        decision={decision}
        decisions={decisions}
      />
    )
  );
}

function DecisionForm({decision, decisions}: {decision: Decision; decisions: Decisions}) {
  const {t} = useTranslation();
  const {moderationCase, type} = decision;
  const isPenalty = type === 'hide' || type === 'suspend';
  const [reason, setReason] = useState(moderationCase.reports[0]?.reason ?? 'other');

  return (
    <TextSheet
      {...decisions.sheetState}
      title={t(`moderation.actions.${type}`)}
      label={t('moderation.noteLabel')}
      hint={t('moderation.noteHint')}
      maxGraphemes={MAX_NOTE_GRAPHEMES}
      submitLabel={t(`moderation.actions.${type}`)}
      onSubmit={note =>
        decisions.sendDecision(decision, {note, reason: isPenalty ? reason : null})
      }>
      <Text color="muted">
        {type === 'suspend' || type === 'unsuspend'
          ? t(`moderation.accountEffects.${type}`, {name: `@${moderationCase.owner.handle}`})
          : getCaseTitle(moderationCase)}
      </Text>
      {isPenalty && (
        <RadioGroup
          label={t('moderation.reasonLabel')}
          options={zReportReason.options.map(value => ({
            value,
            label: t(`report.reasons.${value}`),
          }))}
          selectedValue={reason}
          onSelect={setReason}
        />
      )}
    </TextSheet>
  );
}
