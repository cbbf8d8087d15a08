import {StyleSheet, View} from 'react-native';
import {createTint, RADII} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';

interface BadgeProps {
  label: string;
  color: string;
  icon?: IconName;
}

export function Badge({label, color, icon}: BadgeProps) {
  const {colors, isDark} = useTheme();
  return (
    <View
      style={[
        styles.surface,
        {backgroundColor: isDark ? colors.page : colors.card},
      ]}>
      <Row gap={4} style={[styles.badge, {backgroundColor: createTint(color)}]}>
        {icon && <Icon name={icon} color={color} size={14} />}
        <AppText variant="tag" color={color} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that the label keeps its contrast on a selected row.
  surface: {maxWidth: '100%', borderRadius: RADII.inner, overflow: 'hidden'},
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 4,
  },
  label: {flexShrink: 1},
});
