import {Switch as BaseSwitch, type SwitchProps} from 'react-native';

/** react-native-web has a separate color for the active thumb, and misplaces the thumb from right to left. */
export function Switch(props: SwitchProps) {
  const browserProps = {activeThumbColor: props.thumbColor, dir: 'ltr'};
  return <BaseSwitch {...props} {...browserProps} />;
}
