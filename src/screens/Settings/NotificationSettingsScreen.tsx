import {useMutation} from '@tanstack/react-query';
import type {LucideIcon} from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Package from 'lucide-react-native/icons/package';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {type NotificationCategory, setMutedNotifications} from '../../api/generated';
import {zNotificationCategory} from '../../api/generated/zod.gen';
import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/ui/Button';
import {ListGroup} from '../../components/ui/ListRow';
import {Notice} from '../../components/ui/Notice';
import {SwitchRow} from '../../components/ui/SwitchRow';
import {Text} from '../../components/ui/Text';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useAccount, useSetAccount} from '../../hooks/useAccount';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';

const MUTATION_SCOPE_ID = 'mutedNotifications';
const ICON_BY_CATEGORY: Record<NotificationCategory, LucideIcon> = {
  messages: MessagesSquare,
  comments: MessageCircle,
  mentions: AtSign,
  likes: Heart,
  follows: UserRound,
  orders: Package,
  reviews: Star,
  tokens: Gift,
  library: LibraryBig,
  projects: Layers,
};

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOnline = useIsOnline();
  const account = useAccount();
  const setAccount = useSetAccount();
  const saveMutation = useMutation({
    scope: {id: MUTATION_SCOPE_ID},
    mutationFn: (categories: NotificationCategory[]) => setMutedNotifications({body: {categories}}),
    onSuccess: ({data}) => setAccount(data),
  });
  const mutedCategories = saveMutation.isPending
    ? saveMutation.variables
    : account.mutedNotifications;

  return (
    <Screen title={t('settings.notifications')}>
      <ScrollView contentContainerStyle={tw`gap-3 p-4`}>
        <PermissionNotice />
        <ListGroup>
          {zNotificationCategory.options.map(category => (
            <SwitchRow
              key={category}
              icon={ICON_BY_CATEGORY[category]}
              label={t(`settings.notificationCategories.${category}`)}
              isOn={!mutedCategories.includes(category)}
              disabled={!isOnline}
              onChange={isOn =>
                saveMutation.mutate(
                  isOn
                    ? mutedCategories.filter(other => other !== category)
                    : [...mutedCategories, category],
                )
              }
            />
          ))}
        </ListGroup>
        <Text variant="secondary" color="muted">
          {t('settings.notificationsHint')}
        </Text>
      </ScrollView>
    </Screen>
  );
}

function PermissionNotice() {
  const {t} = useTranslation();
  const {openAppSettings} = useServices();
  const {status, requestPermission} = useNotificationPermission();
  const turnOn = status === 'requestable' ? requestPermission : openAppSettings;

  return status === undefined || status === 'granted' ? null : (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('settings.notificationsOffTitle')}
      message={t('settings.notificationsOffMessage')}
      action={turnOn && <Button isCompact label={t('activity.promptAction')} onPress={turnOn} />}
    />
  );
}
