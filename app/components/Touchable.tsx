import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {TouchableRippleProps} from 'react-native-paper';
import {MIN_TOUCH_SIZE} from '../context/theme';

interface TouchableProps extends Omit<
  TouchableRippleProps,
  'children' | 'style'
> {
  children: ReactElement;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a ripple and a full-size target. */
export function Touchable({style, ...props}: TouchableProps) {
  return (
    <TouchableRipple
      borderless
      role="button"
      style={[styles.target, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
