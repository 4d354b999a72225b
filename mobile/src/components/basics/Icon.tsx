import {MaterialDesignIcons, type MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons';
import type {ReactNode} from 'react';
import type {ColorName} from '../../constants/colors.ts';
import {useColors} from '../theme/useColors.ts';

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({name, color = 'secondaryText', size = 22}: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
