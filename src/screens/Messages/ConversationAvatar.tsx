import UsersRound from 'lucide-react-native/icons/users-round';
import {View} from 'react-native';

import type {ConversationResponse} from '../../api/generated';
import {Avatar} from '../../components/ui/Avatar';
import {Icon} from '../../components/ui/Icon';
import {useTheme} from '../../context/ThemeContext';

const OVERLAPPING_SIZE_RATIO = 0.66;

interface ConversationAvatarProps {
  conversation: Pick<ConversationResponse, 'isGroup' | 'previewMembers'>;
  size: number;
}

export function ConversationAvatar({conversation, size}: ConversationAvatarProps) {
  const {tw} = useTheme();
  const [firstMember, secondMember] = conversation.previewMembers;
  const sizeStyle = {width: size, height: size};

  if (!conversation.isGroup && firstMember) {
    return <Avatar user={firstMember} size={size} />;
  }
  if (!firstMember || !secondMember) {
    return (
      <View style={[tw`items-center justify-center rounded-full bg-accentTint`, sizeStyle]}>
        <Icon icon={UsersRound} size={size / 2} color="accent" />
      </View>
    );
  }
  return (
    <View style={sizeStyle}>
      <Avatar user={firstMember} size={size * OVERLAPPING_SIZE_RATIO} />
      <View style={tw`absolute bottom-0 end-0 -m-0.5 rounded-full bg-card p-0.5`}>
        <Avatar user={secondMember} size={size * OVERLAPPING_SIZE_RATIO} />
      </View>
    </View>
  );
}
