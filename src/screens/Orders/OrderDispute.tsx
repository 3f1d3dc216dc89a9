import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {answerDispute, type OrderResponse, withdrawDispute} from '../../api/generated';
import {Button} from '../../components/ui/Button';
import {TextSheet} from '../../components/ui/TextSheet';
import {MAX_DISPUTE_GRAPHEMES} from '../../config/moderationLimits';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSheet} from '../../hooks/useSheet';
import {showConfirmation} from '../../stores/dialogStore';
import {DisputeCard} from './DisputeCard';
import {setCachedOrder} from './orderCache';

/** The order's dispute as its buyer or seller sees it. */
export function OrderDispute({order}: {order: OrderResponse}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const [openAnswerSheet, answerSheetState] = useSheet();
  const path = {orderId: order.id};
  const withdrawMutation = useMutation({
    mutationFn: () => withdrawDispute({path}),
    onSuccess: ({data}) => setCachedOrder(queryClient, data),
  });

  function confirmWithdrawal() {
    showConfirmation({
      title: t('disputes.withdrawTitle'),
      message: t('disputes.withdrawMessage'),
      cancelLabel: t('common.notNow'),
      actions: [{label: t('disputes.withdraw'), onPress: withdrawMutation.mutate}],
    });
  }

  async function sendAnswer(sellerAnswer: string) {
    setCachedOrder(queryClient, (await answerDispute({path, body: {sellerAnswer}})).data);
  }

  return (
    <DisputeCard order={order}>
      {order.availableActions.includes('withdraw_dispute') && (
        <Button
          variant="outlined"
          label={t('disputes.withdraw')}
          isBusy={withdrawMutation.isPending}
          disabled={!isOnline}
          onPress={confirmWithdrawal}
        />
      )}
      {order.availableActions.includes('answer_dispute') && (
        <View>
          <Button
            variant="tinted"
            label={t(order.dispute?.sellerAnswer ? 'reviews.editReply' : 'comments.reply')}
            onPress={openAnswerSheet}
          />
          <TextSheet
            {...answerSheetState}
            title={t('comments.replyTo', {name: order.counterpart.displayName})}
            label={t('reviews.replyLabel')}
            hint={t('disputes.answerHint')}
            initialText={order.dispute?.sellerAnswer}
            maxGraphemes={MAX_DISPUTE_GRAPHEMES}
            isRequired
            submitLabel={t('comments.send')}
            onSubmit={sendAnswer}
          />
        </View>
      )}
    </DisputeCard>
  );
}
