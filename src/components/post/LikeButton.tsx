import Heart from 'lucide-react-native/icons/heart';
import {useTranslation} from 'react-i18next';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {formatCompactCount} from '../../utils/numbers';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface LikeButtonProps {
  post: PostResponse;
  onChange: (isLiked: boolean) => void;
}

export function LikeButton({post: {isLiked, likeCount}, onChange}: LikeButtonProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  return (
    <Touchable
      aria-label={t(isLiked ? 'post.unlike' : 'post.like', {count: likeCount})}
      onPress={() => onChange(!isLiked)}
      style={tw`min-h-11 min-w-11 flex-row items-center gap-1.5 px-3`}>
      <Icon icon={Heart} size={24} color={isLiked ? 'danger' : 'text'} isFilled={isLiked} />
      {likeCount > 0 && <Text variant="secondaryStrong">{formatCompactCount(likeCount)}</Text>}
    </Touchable>
  );
}
