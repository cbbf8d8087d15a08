import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {createTint, RADII} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {Icon} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

type OptionCardProps = PropsWithChildren<{
  isSelected: boolean;
  onPress(): void;
  color?: string;
  radioPosition?: 'start' | 'end';
}>;

/** One choice of a radio group. Its children form a row beside the radio mark. */
export function OptionCard({
  isSelected,
  onPress,
  color,
  radioPosition = 'end',
  children,
}: OptionCardProps) {
  const {colors} = useTheme();
  const accent = color ?? colors.primary;
  const surface = isSelected
    ? {backgroundColor: createTint(accent), borderColor: accent}
    : {backgroundColor: colors.card, borderColor: colors.divider};
  const radio = (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? accent : colors.outline}
      size={26}
    />
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, surface]}>
      <Row gap={12}>
        {radioPosition === 'start' && radio}
        {children}
        {radioPosition === 'end' && radio}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1.5,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
