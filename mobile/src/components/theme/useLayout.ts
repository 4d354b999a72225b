import {useWindowDimensions} from 'react-native';
import {TWO_PANE_MIN_WIDTH} from '../../constants/spacing.ts';

const LARGE_TEXT_MIN_SCALE = 1.5;

interface Layout {
  isTwoPane: boolean;
  isLargeText: boolean;
  fontScale: number;
}

export function useLayout(): Layout {
  const {width, fontScale} = useWindowDimensions();
  return {isTwoPane: width >= TWO_PANE_MIN_WIDTH, isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE, fontScale};
}
