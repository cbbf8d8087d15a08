import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative glyph; the control that holds it carries the label. */
export function Icon({name, color, size = 20}: IconProps) {
  return (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
  );
}
