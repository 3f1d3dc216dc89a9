import {View, type ViewProps} from 'react-native';

import {useTheme} from '../../context/ThemeContext';

export function Card({style, ...viewProps}: ViewProps) {
  const {tw} = useTheme();
  return (
    <View
      style={[tw`overflow-hidden rounded-2xl border border-border bg-card`, style]}
      {...viewProps}
    />
  );
}
