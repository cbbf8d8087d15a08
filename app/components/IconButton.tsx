import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, RADII} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: string;
  backgroundColor?: string;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  iconSize = 22,
  isDisabled = false,
  style,
  testID,
}: IconButtonProps) {
  const {colors} = useTheme();
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, {backgroundColor}, style]}>
      <Icon name={icon} color={color ?? colors.textSecondary} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
  },
});
