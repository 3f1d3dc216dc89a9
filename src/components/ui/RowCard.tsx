import type {ViewProps} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Card} from './Card';

/** One item of a list of members, hashtags or notifications. */
export function RowCard({style, ...viewProps}: ViewProps) {
  const {tw} = useTheme();
  return <Card style={[tw`mx-4 mb-2 flex-row items-center gap-3 p-3`, style]} {...viewProps} />;
}
