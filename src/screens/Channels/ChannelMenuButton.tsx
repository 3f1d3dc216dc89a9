import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';

import type {ChannelResponse} from '../../api/generated';
import {useChannelMembership} from '../../components/channel/useChannelMembership';
import {MenuButton} from '../../components/ui/MenuButton';
import {useAccount} from '../../hooks/useAccount';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {MenuAction} from '../../stores/dialogStore';

export function ChannelMenuButton({channel}: {channel: ChannelResponse}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAccount().id === channel.ownerId;
  const {confirmLeave} = useChannelMembership(channel);
  const channelId = channel.id;

  const actions: MenuAction[] = [
    {
      icon: UsersRound,
      label: t('channels.members'),
      onPress: () => navigation.push('ChannelMembers', {channelId}),
    },
    {
      icon: Tag,
      label: t('channels.viewHobby', {name: channel.hobby.name}),
      onPress: () => navigation.push('Hobby', {hobbyId: channel.hobby.id}),
    },
  ];
  if (isOwner) {
    actions.push({
      icon: Pencil,
      label: t('channels.edit'),
      onPress: () => navigation.navigate('EditChannel', {channelId}),
    });
  }
  if (channel.isJoined) {
    actions.push({
      icon: LogOut,
      label: t('channels.leave'),
      isDestructive: true,
      onPress: confirmLeave,
    });
  }
  return <MenuButton label={t('channels.options')} actions={actions} />;
}
