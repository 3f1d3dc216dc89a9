import {ScrollView, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {formatBadgeCount} from '../../utils/numbers';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: {value: Value; label: string; count?: number}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const {tw} = useTheme();
  // Four equal segments are too narrow for their longest label on a small phone.
  const hasManyOptions = options.length > 3;
  const widthClasses = hasManyOptions ? 'grow' : 'flex-1';
  return (
    <ScrollView
      horizontal
      scrollEnabled={hasManyOptions}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={hasManyOptions ? tw`grow` : tw`flex-1`}
      role="radiogroup"
      aria-label={label}
      style={tw`shrink-0 grow-0 rounded-xl border border-border bg-fill`}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={tw`min-h-11 p-[3px] ${widthClasses}`}>
            <View
              style={tw.style(
                'grow justify-center rounded-[9px] px-[3px]',
                isSelected && 'bg-card',
              )}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'muted'}
                style={tw`text-center`}>
                {option.count
                  ? `${option.label} · ${formatBadgeCount(option.count)}`
                  : option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
