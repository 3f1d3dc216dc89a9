import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Text} from './Text';

/** What one person wrote, under a line that says who. */
export function Quote({title, text}: {title: string; text: string}) {
  const {tw} = useTheme();

  return text === '' ? null : (
    <View style={tw`gap-0.5 rounded-xl bg-fill p-3`}>
      <Text variant="secondaryStrong">{title}</Text>
      <Text variant="secondary">{text}</Text>
    </View>
  );
}
