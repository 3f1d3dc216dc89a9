import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ThreadResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {Pill} from '../ui/Pill';

export function ThreadPills({thread: {pinned, locked, status}}: {thread: ThreadResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isUnpublished = status !== 'published';

  return pinned || locked || isUnpublished ? (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {pinned && <Pill tone="accent" icon={Pin} label={t('threads.pinned')} />}
      {locked && <Pill tone="muted" icon={Lock} label={t('threads.locked')} />}
      {isUnpublished && <Pill tone="warning" icon={EyeOff} label={t('threads.unpublished')} />}
    </View>
  ) : null;
}
