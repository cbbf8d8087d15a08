import {StyleSheet} from 'react-native';
import {createTint, RADII} from '../context/theme';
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
  return (
    <Row gap={4} style={[styles.badge, {backgroundColor: createTint(color)}]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADII.inner,
    paddingHorizontal: 9,
    paddingVertical: 4,
  },
  label: {flexShrink: 1},
});
