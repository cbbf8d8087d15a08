import {StyleSheet, View} from 'react-native';
import {createTint} from '../context/theme';
import type {Balance} from '../types/entitlement';

/** The share of the balance that is left. The text beside it gives the same figure. */
export function BalanceBar({
  balance,
  color,
}: {
  balance: Balance;
  color: string;
}) {
  const fraction = balance.isUnlimited
    ? 1
    : Math.min(1, balance.seconds / balance.totalSeconds);
  return (
    <View style={[styles.bar, {backgroundColor: createTint(color, 0.25)}]}>
      <View
        style={[
          styles.bar,
          {width: `${fraction * 100}%`, backgroundColor: color},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: 4},
});
