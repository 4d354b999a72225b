import {useTheme} from 'react-native-paper';
import type {Colors} from '../../constants/colors.ts';
import type {AppTheme} from '../../constants/themes.ts';

export function useColors(): Colors {
  return useTheme<AppTheme>().palette;
}
