import {StyleSheet, View} from 'react-native';
import {Logo} from '../components/Logo';
import {useTheme} from '../context/ThemeContext';

/** Shown while storage and the locale load, so it has no translated text. */
export function LaunchScreen() {
  const {colors} = useTheme();
  return (
    <View
      testID="launch-screen"
      aria-busy
      style={[styles.screen, {backgroundColor: colors.page}]}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
