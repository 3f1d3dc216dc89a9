import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CaseResponse, ModerationActionType} from '../../api/generated';
import {Button} from '../../components/ui/Button';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {Decisions} from './useDecisions';

const VARIANT_BY_TYPE = {
  dismiss: 'secondary',
  reopen: 'secondary',
  reject_appeal: 'secondary',
  hide: 'primary',
  refund: 'primary',
  restore: 'primary',
  suspend: 'destructive',
  unsuspend: 'tinted',
} as const satisfies Record<ModerationActionType, string>;

export interface CaseActionsProps {
  moderationCase: CaseResponse;
  decisions: Decisions;
}

export function CaseActions({
  moderationCase,
  decisions: {startDecision, pendingDecision},
}: CaseActionsProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {moderationCase.availableActions.map(type => (
        <Button
          key={type}
          variant={VARIANT_BY_TYPE[type]}
          label={t(`moderation.actions.${type}`)}
          isBusy={
            pendingDecision?.moderationCase.id === moderationCase.id &&
            pendingDecision.type === type
          }
          disabled={!isOnline}
          onPress={() => startDecision({moderationCase, type})}
          style={tw`min-w-24 grow`}
        />
      ))}
    </View>
  );
}
