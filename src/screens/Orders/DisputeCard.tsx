import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {DisputeStatus, OrderResponse} from '../../api/generated';
import {Card} from '../../components/ui/Card';
import {Pill, type PillTone} from '../../components/ui/Pill';
import {Quote} from '../../components/ui/Quote';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';

const TONE_BY_STATUS: Record<DisputeStatus, PillTone> = {
  open: 'warning',
  withdrawn: 'muted',
  rejected: 'muted',
  refunded: 'success',
};

/** What the buyer has reported and the seller has answered. `children` follow that. */
export function DisputeCard({
  order: {dispute, disputeStatus},
  children,
}: PropsWithChildren<{order: OrderResponse}>) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    dispute &&
    disputeStatus && (
      <Card style={tw`gap-2.5 p-4`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
          <Text role="heading" variant="name">
            {t(`disputes.reasons.${dispute.reason}`)}
          </Text>
          <Pill
            tone={TONE_BY_STATUS[disputeStatus]}
            label={t(`disputes.statuses.${disputeStatus}`)}
          />
        </View>
        <Quote title={t('disputes.buyerSays')} text={dispute.description} />
        <Quote title={t('disputes.sellerSays')} text={dispute.sellerAnswer} />
        {children}
      </Card>
    )
  );
}
