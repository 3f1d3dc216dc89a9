import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Text} from './Text';

/** A heading with its content, inside a padded screen. */
export function Section({title, children}: PropsWithChildren<{title: string}>) {
  const {tw} = useTheme();

  return (
    <View style={tw`gap-2`}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
