import {useWindowDimensions} from 'react-native';

import {MAX_COLUMN_WIDTH} from '../theme/dimensions';

/** The width of the centered `content-column` that holds a screen's content. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
}
