import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {LogEntryResponse, ModerationActionType} from '../../api/generated';
import {Icon} from '../../components/ui/Icon';
import {IconCircle} from '../../components/ui/IconCircle';
import {Pill} from '../../components/ui/Pill';
import {RowCard} from '../../components/ui/RowCard';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatAge} from '../../utils/dates';
import {joinDetails} from '../../utils/details';
import {getCaseTitle} from './caseTexts';

const ICON_BY_TYPE: Record<ModerationActionType, LucideIcon> = {
  dismiss: Check,
  reopen: RotateCcw,
  hide: EyeOff,
  restore: Eye,
  suspend: Ban,
  unsuspend: UserRoundCheck,
  reject_appeal: Scale,
  refund: Undo2,
};

export function ActionIcon({type}: {type: ModerationActionType}) {
  return (
    <IconCircle
      icon={ICON_BY_TYPE[type]}
      tone={type === 'restore' || type === 'unsuspend' ? 'success' : undefined}
    />
  );
}

/** It opens the entry's case, unless that is `currentCaseId`. */
export function LogRow({entry, currentCaseId}: {entry: LogEntryResponse; currentCaseId?: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const {caseId, type, reason, note} = entry;
  const opensCase = caseId !== currentCaseId;

  const row = (
    <RowCard role="group">
      <ActionIcon type={type} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
          <Text variant="bodyStrong">{t(`moderation.results.${type}`)}</Text>
          {reason && <Pill tone="danger" label={t(`report.reasons.${reason}`)} />}
          {entry.isReversed && <Pill tone="muted" label={t('moderation.reversed')} />}
        </View>
        <Text variant="secondary">{getCaseTitle(entry)}</Text>
        {note !== '' && <Text variant="secondary">{t('moderation.quotedNote', {note})}</Text>}
        <Text variant="secondary" color="muted">
          {joinDetails(entry.moderator.displayName, formatAge(entry.createdAt))}
        </Text>
      </View>
      {opensCase && <Icon icon={ChevronRight} size={18} color="muted" />}
    </RowCard>
  );

  return opensCase ? (
    <Touchable onPress={() => navigation.push('Case', {caseId})}>{row}</Touchable>
  ) : (
    row
  );
}
