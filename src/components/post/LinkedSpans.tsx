import {Text} from 'react-native';

import type {PostResponse} from '../../api/generated';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {splitByLinks, type TextSpan} from '../../utils/textLinks';

/** `text` with links for its hashtags and mentions. The spans inherit the parent's text style. */
export function LinkedSpans({text, mentions}: {text: string; mentions: PostResponse['mentions']}) {
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const userIdByHandle = new Map(Object.entries(mentions));

  function getPressHandler(span: TextSpan) {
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
      <Text key={index} role="link" onPress={onPress} style={tw`text-accent`}>
        {span.text}
      </Text>
    ) : (
      span.text
    );
  });
}
