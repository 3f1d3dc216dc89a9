import {useState} from 'react';
import {type GestureResponderEvent, View} from 'react-native';

import {Text} from '../../components/ui/Text';
import {useTheme} from '../../context/ThemeContext';
import {calculateAxisValues} from './chartScale';

const CHART_HEIGHT = 120;

interface BarChartProps {
  label: string;
  values: number[];
  /** Spread evenly below the bars. */
  rangeLabels: string[];
  selectedIndex: number | null;
  /** What a screen reader says for the selected bar. */
  selectionText: string;
  formatValue: (value: number) => string;
  onSelect: (index: number) => void;
}

/** Touching a bar, or sliding along the chart, selects it. */
export function BarChart({
  label,
  values,
  rangeLabels,
  selectedIndex,
  selectionText,
  formatValue,
  onSelect,
}: BarChartProps) {
  const {tw} = useTheme();
  const [width, setWidth] = useState(1);
  const axisValues = calculateAxisValues(values);
  const [max, , min] = axisValues;
  const scale = CHART_HEIGHT / (max - min);

  function selectIndex(index: number) {
    onSelect(Math.min(Math.max(index, 0), values.length - 1));
  }

  function selectTouchedBar({nativeEvent}: GestureResponderEvent) {
    selectIndex(Math.floor((nativeEvent.locationX / width) * values.length));
  }

  return (
    <View style={tw`direction-ltr flex-row gap-2 pt-4`}>
      <View aria-hidden style={tw`-mt-2 justify-between h-[${CHART_HEIGHT + 16}px]`}>
        {axisValues.map(value => (
          <Text key={value} variant="caption" color="muted">
            {formatValue(value)}
          </Text>
        ))}
      </View>
      <View style={tw`flex-1 gap-1.5`}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={selectionText}
          accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
          onAccessibilityAction={({nativeEvent}) =>
            selectIndex(
              (selectedIndex ?? values.length) + (nativeEvent.actionName === 'increment' ? 1 : -1),
            )
          }
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedBar}
          onResponderMove={selectTouchedBar}
          style={{height: CHART_HEIGHT}}>
          <View style={tw`pointer-events-none absolute inset-0 justify-between`}>
            {axisValues.map(value => (
              <View key={value} style={tw`h-px bg-border`} />
            ))}
          </View>
          <View style={tw`pointer-events-none flex-row`}>
            {values.map((value, index) => (
              <View
                key={index}
                style={tw.style('flex-1 items-center', index === selectedIndex && 'bg-accentTint', {
                  height: CHART_HEIGHT,
                })}>
                <View
                  style={[
                    tw.style(
                      'w-3/4 rounded-sm',
                      value < 0 ? 'bg-danger' : 'bg-accent',
                      selectedIndex !== null && index !== selectedIndex && 'opacity-40',
                    ),
                    {
                      marginTop: (max - Math.max(value, 0)) * scale,
                      height: Math.abs(value) * scale,
                    },
                  ]}
                />
              </View>
            ))}
          </View>
        </View>
        <View aria-hidden style={tw`flex-row justify-between`}>
          {rangeLabels.map(text => (
            <Text key={text} variant="caption" color="muted">
              {text}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
