import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {ListGroup} from './ListRow';
import {SelectionIcon} from './SelectionIcon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface RadioOption<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface RadioGroupProps<Value> {
  label: string;
  options: RadioOption<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<Value>) {
  const {tw} = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={tw`gap-1.5`}>
      <Text aria-hidden variant="secondaryStrong">
        {label}
      </Text>
      <ListGroup>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={tw.style(
                'min-h-11 flex-row items-center gap-3 px-4 py-2',
                isSelected && 'bg-accentTint',
              )}>
              <SelectionIcon isSelected={isSelected} />
              <View style={tw`flex-1`}>
                <Text variant="bodyStrong">{option.label}</Text>
                {option.hint !== undefined && (
                  <Text variant="secondary" color="muted">
                    {option.hint}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </ListGroup>
    </View>
  );
}
