import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {useIsMirrored} from '../context/ReaderContext';

interface RowProps extends ViewProps {
  gap?: number;
}

/** Lays its children out in the reader's direction, centred vertically. */
export function Row({gap, style, ...viewProps}: RowProps) {
  const isMirrored = useIsMirrored();
  return (
    <View
      style={[styles.row, isMirrored && styles.mirrored, {gap}, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  mirrored: {flexDirection: 'row-reverse'},
});
