import {Pressable, StyleSheet} from 'react-native';
import {Switch} from 'react-native-paper';
import {CardRow} from './CardRow';
import type {CardRowProps} from './CardRow';
import {Row} from './Row';

interface SwitchRowProps extends Pick<
  CardRowProps,
  'icon' | 'title' | 'subtitle'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A card row with a switch. Its text is part of the touch target. */
export function SwitchRow({isOn, onChange, ...rowProps}: SwitchRowProps) {
  return (
    <Row style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.label}
        onPress={() => onChange(!isOn)}>
        <CardRow {...rowProps} />
      </Pressable>
      <Switch
        aria-label={rowProps.title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={14}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingRight: 16},
  label: {flex: 1, marginRight: -6},
});
