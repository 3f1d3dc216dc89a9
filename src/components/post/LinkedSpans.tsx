import {Linking, Text} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import type {ColorName} from '../../theme/colors';
import {LINK_FONT} from '../../theme/typography';
import {splitByLinks, type TextSpan} from '../../utils/textLinks';

interface LinkedSpansProps {
  text: string;
  mentions?: PostResponse['mentions'];
  linkColor?: ColorName;
  /** A link takes the touch, so its parent's long press would not fire. */
  onLongPress?: () => void;
}

/** `text` with links for its hashtags, mentions and URLs. The spans inherit the parent's text style. */
export function LinkedSpans({
  text,
  mentions = {},
  linkColor = 'accent',
  onLongPress,
}: LinkedSpansProps) {
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const userIdByHandle = new Map(Object.entries(mentions));

  function getPressHandler(span: TextSpan) {
    if (span.type === 'url') {
      return () => Linking.openURL(span.text.replace(/^www\./i, 'https://$&'));
    }
    const name = span.text.slice(1);
    if (span.type === 'hashtag') {
      return () => navigation.push('Hashtag', {name});
    }
    const userId = span.type === 'mention' && userIdByHandle.get(name.toLowerCase());
    return userId ? () => navigation.push('Profile', {userId}) : undefined;
  }

  return splitByLinks(text).map((span, index) => {
    const onPress = getPressHandler(span);
    return onPress ? (
      <Text
        key={index}
        role="link"
        onPress={onPress}
        onLongPress={onLongPress}
        style={[tw`text-${linkColor}`, LINK_FONT]}>
        {span.text}
      </Text>
    ) : (
      span.text
    );
  });
}
