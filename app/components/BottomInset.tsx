import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Ends a list that scrolls under the home bar, so that its last row clears the bar. */
export function BottomInset() {
  const insets = useSafeAreaInsets();
  return <View style={{height: insets.bottom}} />;
}
