import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import {Icon} from './Icon';

export function SelectionIcon({isSelected}: {isSelected: boolean}) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      size={22}
      color={isSelected ? 'accent' : 'muted'}
    />
  );
}
