import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {OrderAction, OrderResponse, OrderStatus} from '../../api/generated';
import {Card} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import {Text} from '../../components/ui/Text';
import {TimelineStep} from '../../components/ui/TimelineStep';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useCopyText} from '../../hooks/useCopyText';
import type {ColorName} from '../../theme/colors';
import {formatDateTime} from '../../utils/dates';

const UPCOMING_ACTIONS_BY_STATUS: Partial<Record<OrderStatus, OrderAction[]>> = {
  pending_payment: ['pay', 'ship', 'confirm_delivery'],
  paid: ['ship', 'confirm_delivery'],
  shipped: ['confirm_delivery'],
};
const FORWARD_ACTIONS: OrderAction[] = [
  'place',
  'pay',
  'ship',
  'correct_tracking',
  'unlock',
  'confirm_delivery',
  'auto_deliver',
];

const DISPUTE_ACTIONS: OrderAction[] = [
  'open_dispute',
  'answer_dispute',
  'reject_dispute',
  'reopen_dispute',
];

interface Step {
  action: OrderAction;
  /** Undefined for a step that has not happened yet. */
  createdAt?: string;
}

export function OrderTimeline({order}: {order: OrderResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const upcomingActions = UPCOMING_ACTIONS_BY_STATUS[order.status] ?? [];
  const steps: Step[] = [...order.events, ...upcomingActions.map(action => ({action}))];

  return (
    <Card role="list" style={tw`p-4`}>
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        return (
          <View key={index} role="listitem">
            <TimelineStep
              {...getMarker(step)}
              lineColor={nextStep && (nextStep.createdAt ? 'accent' : 'fill')}>
              <Text variant="bodyStrong" color={step.createdAt ? 'text' : 'muted'}>
                {t(`orders.steps.${step.action}`)}
              </Text>
              <Text variant="secondary" color="muted">
                {step.createdAt ? formatDateTime(step.createdAt) : t('orders.upcomingStep')}
              </Text>
              {step.action === 'ship' && order.trackingNo !== null && (
                <TrackingRow carrier={order.carrier} trackingNo={order.trackingNo} />
              )}
            </TimelineStep>
          </View>
        );
      })}
    </Card>
  );
}

function getMarker({action, createdAt}: Step): {
  icon: LucideIcon | undefined;
  markerColor: ColorName;
} {
  if (!createdAt) {
    return {icon: undefined, markerColor: 'fill'};
  }
  if (FORWARD_ACTIONS.includes(action)) {
    return {icon: Check, markerColor: 'accent'};
  }
  return {icon: DISPUTE_ACTIONS.includes(action) ? Flag : Undo2, markerColor: 'muted'};
}

function TrackingRow({carrier, trackingNo}: {carrier: string | null; trackingNo: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const copyText = useCopyText();

  return (
    <Touchable
      accessibilityHint={t('orders.copyTracking')}
      onPress={() => copyText(trackingNo)}
      style={tw`mt-1.5 min-h-11 flex-row items-center gap-2 rounded-xl bg-accentTint px-3 py-2`}>
      <Text variant="secondary" style={tw`flex-1`}>
        {carrier} · <Text variant="secondaryStrong">{trackingNo}</Text>
      </Text>
      <Icon icon={Copy} size={16} color="accent" />
    </Touchable>
  );
}
