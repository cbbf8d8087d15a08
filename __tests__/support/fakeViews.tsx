import type {PropsWithChildren} from 'react';
import {Text, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Views} from '../../app/services/views';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

function PhoneSafeAreaProvider({children}: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {children}
    </SafeAreaProvider>
  );
}

/**
 * `Slider` and `WebPage` keep their props, so a test can use
 * `fireEvent(slider, 'valueChange', 1.5)` or `fireEvent(page, 'pageLoaded', url)`.
 */
export const fakeViews: Views = {
  Gradient: ({children, style}) => <View style={style}>{children}</View>,
  SafeAreaProvider: PhoneSafeAreaProvider,
  Slider: props => (
    <View accessible accessibilityRole="adjustable" {...props} />
  ),
  Text,
  WebPage: props => (
    <View testID="web-page" accessibilityLabel={props.title} {...props} />
  ),
};
