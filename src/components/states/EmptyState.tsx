import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Emoji} from '../ui/Emoji';
import {Text} from '../ui/Text';

interface EmptyStateProps {
  emoji: string;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({emoji, title, message, action}: EmptyStateProps) {
  const {tw} = useTheme();
  return (
    <View style={tw`items-center gap-2 px-8 py-16`}>
      <View style={tw`mb-2 size-24 items-center justify-center rounded-3xl bg-card`}>
        <Emoji symbol={emoji} size={48} />
      </View>
      <Text role="heading" variant="heading" style={tw`text-center`}>
        {title}
      </Text>
      <Text color="muted" style={tw`mb-3 text-center`}>
        {message}
      </Text>
      <View style={tw`min-w-40 max-w-full`}>{action}</View>
    </View>
  );
}
