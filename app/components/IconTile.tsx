import {StyleSheet, View} from 'react-native';
import {createTint} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {Icon} from './Icon';
import type {IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: string;
  size?: number;
  isRound?: boolean;
}

/** An icon on a tint of its own colour. */
export function IconTile({
  icon,
  color,
  size = 34,
  isRound = false,
}: IconTileProps) {
  const {colors, isDark} = useTheme();
  const iconColor = color ?? colors.primary;
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: createTint(iconColor, isRound || isDark ? 0.13 : 0.08),
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon
        name={icon}
        color={iconColor}
        size={Math.round(size * (isRound ? 0.5 : 0.58))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
