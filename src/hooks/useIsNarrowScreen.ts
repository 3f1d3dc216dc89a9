import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** The width is divided by `fontScale`, because larger text also shortens what fits in a row. */
export function useIsNarrowScreen(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
