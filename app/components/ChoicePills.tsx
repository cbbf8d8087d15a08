import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

interface ChoicePillsProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  choices: Array<{value: Value; label: string; icon?: IconName}>;
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A radio group of pills that share a line, and wrap when their labels need more room. */
export function ChoicePills<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoicePillsProps<Value>) {
  const {colors} = useTheme();
  const selectedSurface = {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  };

  return (
    <Row role="radiogroup" aria-label={label} gap={8} style={styles.group}>
      {choices.map(choice => {
        const isSelected = choice.value === selectedValue;
        const labelColor = isSelected ? colors.onAccent : colors.text;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            style={[
              styles.pill,
              {minWidth: `${84 / choices.length}%`},
              isSelected ? selectedSurface : {borderColor: colors.outline},
            ]}>
            <Row gap={6} style={styles.content}>
              {choice.icon && <Icon name={choice.icon} color={labelColor} />}
              <AppText
                isCentered
                variant="label"
                color={labelColor}
                style={styles.label}>
                {choice.label}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {flexWrap: 'wrap'},
  pill: {
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  content: {justifyContent: 'center'},
  label: {flexShrink: 1},
});
