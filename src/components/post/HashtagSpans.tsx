import {Text} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {splitByHashtags} from '../../utils/hashtags';

/** `text` with its hashtags in the accent color. The spans inherit the parent's text style. */
export function HashtagSpans({text}: {text: string}) {
  const {tw} = useTheme();
  return splitByHashtags(text).map((span, index) => (
    <Text key={index} style={span.isHashtag && tw`text-accent`}>
      {span.text}
    </Text>
  ));
}
