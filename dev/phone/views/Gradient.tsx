import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from '../../../app/services/views';

export function Gradient({colors, style, children}: GradientProps) {
  const background = {
    backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, background]}>{children}</View>;
}
