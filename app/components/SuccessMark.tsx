import {StyleSheet, View} from 'react-native';
import {createTint, RADII} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {Icon} from './Icon';

export function SuccessMark() {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.halo,
        {backgroundColor: createTint(colors.success, 0.13)},
      ]}>
      <View style={[styles.disc, {backgroundColor: colors.success}]}>
        <Icon name="check" color={colors.onAccent} size={48} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {alignSelf: 'center', padding: 18, borderRadius: RADII.pill},
  disc: {padding: 18, borderRadius: RADII.pill},
});
