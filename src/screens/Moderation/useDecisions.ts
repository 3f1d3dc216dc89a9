import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {
  type CaseResponse,
  type ModerationActionRequest,
  type ModerationActionType,
  performCaseAction,
} from '../../api/generated';
import {useSubjectSheet} from '../../hooks/useSheet';
import {showConfirmation} from '../../stores/dialogStore';
import {showToast} from '../../stores/toastStore';
import {formatMoney} from '../../utils/money';
import {reloadModeration} from './moderationCache';

export interface Decision {
  moderationCase: CaseResponse;
  type: ModerationActionType;
}

export type Decisions = ReturnType<typeof useDecisions>;

/** An action of which the owner is told asks for a note, and one that settles a dispute asks for confirmation. */
export function useDecisions() {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {subject: sheetDecision, openSheet, sheetState} = useSubjectSheet<Decision>();

  async function sendDecision(
    {moderationCase, type}: Decision,
    details?: Omit<ModerationActionRequest, 'type'>,
  ) {
    await performCaseAction({path: {caseId: moderationCase.id}, body: {type, ...details}}).finally(
      () => reloadModeration(queryClient),
    );
    showToast(t(`moderation.results.${type}`));
  }

  const mutation = useMutation({mutationFn: (decision: Decision) => sendDecision(decision)});

  function startDecision(decision: Decision) {
    const {type} = decision;
    const {dispute, owner} = decision.moderationCase;
    if (dispute && (type === 'refund' || type === 'dismiss')) {
      showConfirmation({
        title: t(`moderation.disputeDecisions.${type}.title`),
        message: t(
          type === 'refund' && owner.isDeleted
            ? 'moderation.deletedSellerRefund'
            : `moderation.disputeDecisions.${type}.message`,
          {
            total: formatMoney(dispute.totalMinor, dispute.currency),
          },
        ),
        actions: [
          {label: t(`moderation.actions.${type}`), onPress: () => mutation.mutate(decision)},
        ],
      });
    } else if (type === 'dismiss' || type === 'reopen') {
      mutation.mutate(decision);
    } else {
      openSheet(decision);
    }
  }

  return {
    startDecision,
    sendDecision,
    sheetDecision,
    sheetState,
    pendingDecision: mutation.isPending ? mutation.variables : undefined,
  };
}
