import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';

interface GroupedRowProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row of a list that looks like a single card, although each row is rendered by itself. */
export function GroupedRow({index, rowCount, children}: GroupedRowProps) {
  const {tw} = useTheme();
  return (
    <View
      style={tw.style(
        'mx-4 border-b border-l border-r border-border bg-card',
        index === 0 && 'rounded-t-2xl border-t',
        index === rowCount - 1 && 'mb-3 rounded-b-2xl',
      )}>
      {children}
    </View>
  );
}
