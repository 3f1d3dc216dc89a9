import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Whether a row has little room for text, on a small phone or at a large font scale. */
export function useIsNarrowScreen(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
