import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {LinkedSpans} from './LinkedSpans';

const COLLAPSED_LINE_COUNT = 3;

interface PostCaptionProps {
  post: PostResponse;
  isInitiallyExpanded: boolean;
}

export function PostCaption({post, isInitiallyExpanded}: PostCaptionProps) {
  const {caption, mentions, isEdited} = post;
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const isTruncated = !isExpanded && measuredHeight > visibleHeight + 1;

  return (
    <View style={tw`mx-3`}>
      {/* An invisible copy with one more line is taller exactly when the caption is truncated. */}
      <Text
        aria-hidden
        numberOfLines={COLLAPSED_LINE_COUNT + 1}
        onLayout={event => setMeasuredHeight(event.nativeEvent.layout.height)}
        style={tw`pointer-events-none absolute inset-x-0 opacity-0`}>
        {caption}
      </Text>
      <Text
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}>
        <LinkedSpans text={caption} mentions={mentions} />
        {isEdited && <Text variant="secondary" color="muted">{` · ${t('post.edited')}`}</Text>}
      </Text>
      {isTruncated && (
        <Touchable
          aria-label={t('post.showFullCaption')}
          hitSlop={12}
          onPress={() => setIsExpanded(true)}
          style={tw`self-start`}>
          <Text variant="bodyStrong" color="muted">
            {t('post.more')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
