import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {RADII, SHADOWS} from '../context/theme';
import {useTheme} from '../context/ThemeContext';

export function Card({style, ...viewProps}: ViewProps) {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.card, {backgroundColor: colors.card}, style]}
      {...viewProps}
    />
  );
}

export function CardDivider() {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

interface CardSegmentProps extends ViewProps {
  index: number;
  segmentCount: number;
}

/** One row of a virtualized list. Consecutive segments look like a single card. */
export function CardSegment({index, segmentCount, children}: CardSegmentProps) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.segment,
        {backgroundColor: colors.card},
        index === 0 && styles.firstSegment,
        index === segmentCount - 1 && styles.lastSegment,
      ]}>
      {index > 0 && <CardDivider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card, boxShadow: SHADOWS.card, overflow: 'hidden'},
  divider: {height: 1},
  segment: {overflow: 'hidden'},
  firstSegment: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
