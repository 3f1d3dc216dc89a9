import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Text} from './Text';

export function SectionHeader({title, action}: {title: string; action?: ReactNode}) {
  const {tw} = useTheme();
  return (
    <View style={tw`min-h-11 flex-row items-center ps-4`}>
      <Text role="heading" variant="heading" style={tw`flex-1`}>
        {title}
      </Text>
      {action}
    </View>
  );
}
