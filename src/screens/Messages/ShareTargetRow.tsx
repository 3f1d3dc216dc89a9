import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {Pill} from '../../components/ui/Pill';
import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {useIsSocketReady} from '../../hooks/useIsSocketReady';
import {formatHandle} from '../../utils/names';
import {ConversationAvatar} from './ConversationAvatar';
import type {ShareTarget, Sharing} from './useSharing';

export function ShareTargetRow({target, sharing}: {target: ShareTarget; sharing: Sharing}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isSocketReady = useIsSocketReady();
  const status = sharing.statusByTargetId[target.id];

  return (
    <View style={tw`flex-row items-center gap-3 p-3`}>
      <ConversationAvatar conversation={target} size={44} />
      <View style={tw`flex-1`}>
        <Text variant="name" numberOfLines={2}>
          {target.title}
        </Text>
        {!target.isGroup && (
          <Text variant="handle" color="muted" numberOfLines={1}>
            {formatHandle(target.previewMembers[0])}
          </Text>
        )}
      </View>
      {status === 'sent' ? (
        <Pill tone="success" icon={Check} label={t('messages.marks.sent')} />
      ) : (
        <Button
          isCompact
          variant="tinted"
          label={t('messages.send')}
          aria-label={t('messages.sendTo', {name: target.title})}
          isBusy={status === 'sending'}
          disabled={!isSocketReady}
          onPress={() => sharing.sendToTarget(target)}
        />
      )}
    </View>
  );
}
