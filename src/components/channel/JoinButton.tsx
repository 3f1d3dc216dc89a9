import {useTranslation} from 'react-i18next';

import type {ChannelResponse} from '../../api/generated';
import {Button} from '../ui/Button';
import {useChannelMembership} from './useChannelMembership';

export function JoinButton({channel}: {channel: ChannelResponse}) {
  const {t} = useTranslation();
  const {joinChannel, confirmLeave} = useChannelMembership(channel);
  const {isJoined, name} = channel;

  return (
    <Button
      isCompact
      variant={isJoined ? 'outlined' : 'tinted'}
      label={t(isJoined ? 'channels.joined' : 'channels.join')}
      aria-label={t(isJoined ? 'channels.joinedName' : 'channels.joinName', {name})}
      onPress={isJoined ? confirmLeave : joinChannel}
    />
  );
}
