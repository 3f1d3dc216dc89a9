import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Children, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Card} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  value?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  icon,
  label,
  onPress,
  value,
  hasChevron = true,
  isDestructive = false,
  disabled,
}: ListRowProps) {
  const {tw} = useTheme();
  const color = isDestructive ? 'danger' : 'text';

  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={tw`min-h-13 flex-row items-center gap-3 px-4 py-2`}>
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color} style={tw`shrink grow`}>
        {label}
      </Text>
      {value}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Touchable>
  );
}

/** A card of rows with separators between them. */
export function ListGroup({children, style}: Pick<ViewProps, 'children' | 'style'>) {
  const {tw} = useTheme();
  return (
    <Card style={style}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && tw`border-t border-border`}>
          {row}
        </View>
      ))}
    </Card>
  );
}
