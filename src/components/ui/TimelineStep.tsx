import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {Icon} from './Icon';

interface TimelineStepProps extends PropsWithChildren {
  /** Undefined for a step that has not happened yet. */
  icon: LucideIcon | undefined;
  markerColor: ColorName;
  /** Of the line to the next step. Undefined for the last step. */
  lineColor: ColorName | undefined;
}

export function TimelineStep({icon, markerColor, lineColor, children}: TimelineStepProps) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`items-center`}>
        <View style={tw`size-5.5 items-center justify-center rounded-full bg-${markerColor}`}>
          {icon && <Icon icon={icon} size={13} color="onAccent" />}
        </View>
        {lineColor && <View style={tw`w-0.5 grow bg-${lineColor}`} />}
      </View>
      <View style={tw.style('flex-1', lineColor && 'pb-3.5')}>{children}</View>
    </View>
  );
}
