import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {getDayNumber} from '../../components/project/projectTexts';
import {Text} from '../../components/ui/Text';
import {Thumbnail} from '../../components/ui/Thumbnail';
import {TimelineStep} from '../../components/ui/TimelineStep';
import {Touchable} from '../../components/ui/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {formatDate} from '../../utils/dates';
import {removeTrailingHashtags} from '../../utils/textLinks';

interface ProgressRowProps {
  post: PostResponse;
  firstPostAt: string;
  isFirst: boolean;
  isLast: boolean;
}

/** One post of a project's timeline. Together, the rows look like a single card. */
export function ProgressRow({post, firstPostAt, isFirst, isLast}: ProgressRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const [cover] = post.media;
  const isPublished = post.status === 'published';

  return (
    <View
      style={tw.style(
        'mx-4 border-l border-r border-border bg-card px-4',
        isFirst && 'rounded-t-2xl border-t pt-4',
        isLast && 'rounded-b-2xl border-b pb-4',
      )}>
      <TimelineStep
        icon={isPublished ? Check : EyeOff}
        markerColor={isPublished ? 'accent' : 'muted'}
        lineColor={isLast ? undefined : 'accent'}>
        <Touchable
          onPress={() => navigation.push('Post', {postId: post.id})}
          style={tw`min-h-11 flex-row gap-3`}>
          <View style={tw`flex-1`}>
            <Text variant="bodyStrong">
              {t('projects.day', {number: getDayNumber(firstPostAt, post.createdAt)})}
              <Text variant="secondary" color="muted">
                {' '}
                · {formatDate(post.createdAt)}
              </Text>
            </Text>
            <Text variant="secondary" color="muted" numberOfLines={3}>
              {removeTrailingHashtags(post.caption)}
            </Text>
          </View>
          {cover && <Thumbnail url={cover.image?.smallUrl} size={72} />}
        </Touchable>
      </TimelineStep>
    </View>
  );
}
