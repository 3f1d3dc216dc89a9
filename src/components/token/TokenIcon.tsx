import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '../../context/ThemeContext';

/** A gold button with four holes. */
export function TokenIcon({size}: {size: number}) {
  const {colors} = useTheme();
  const hole = {r: 1.6, fill: colors.tokenHole};

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill={colors.token} />
      <Circle cx={12} cy={12} r={8.6} fill="none" stroke={colors.tokenRim} strokeWidth={1.3} />
      <Circle cx={9.2} cy={9.2} {...hole} />
      <Circle cx={14.8} cy={9.2} {...hole} />
      <Circle cx={9.2} cy={14.8} {...hole} />
      <Circle cx={14.8} cy={14.8} {...hole} />
    </Svg>
  );
}
