import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type DisputeReason, openDispute, type OrderResponse} from '../../api/generated';
import {zDisputeReason} from '../../api/generated/zod.gen';
import {RadioGroup} from '../../components/ui/RadioGroup';
import {TextSheet} from '../../components/ui/TextSheet';
import {MAX_DISPUTE_GRAPHEMES} from '../../config/moderationLimits';
import type {SheetState} from '../../hooks/useSheet';
import {showToast} from '../../stores/toastStore';
import {requireValue} from '../../utils/forms';
import {setCachedOrder} from './orderCache';

const TOKEN_ORDER_REASONS: DisputeReason[] = ['not_as_described', 'other'];

export function DisputeSheet({order, ...sheetState}: SheetState & {order: OrderResponse}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const [reason, setReason] = useState<DisputeReason>();
  const reasons = order.payMethod === 'tokens' ? TOKEN_ORDER_REASONS : zDisputeReason.options;

  async function sendDispute(description: string) {
    const {data} = await openDispute({
      path: {orderId: order.id},
      body: {reason: requireValue(reason), description},
    });
    setCachedOrder(queryClient, data);
    showToast(t('disputes.sent'));
  }

  return (
    <TextSheet
      {...sheetState}
      title={t('disputes.open')}
      label={t('disputes.descriptionLabel')}
      hint={t('disputes.descriptionHint')}
      maxGraphemes={MAX_DISPUTE_GRAPHEMES}
      isRequired
      submitLabel={t('report.submit')}
      disabled={reason === undefined}
      onSubmit={sendDispute}>
      <RadioGroup
        label={t('report.reasonLabel')}
        options={reasons.map(value => ({value, label: t(`disputes.reasons.${value}`)}))}
        selectedValue={reason}
        onSelect={setReason}
      />
    </TextSheet>
  );
}
