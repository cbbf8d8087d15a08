import Slider from '@react-native-community/slider';
import {Text} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Views} from '../views';
import {WebPage} from './WebPage';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

export const views: Views = {
  Gradient: ({colors, style, children}) => (
    <LinearGradient
      colors={[...colors]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={style}>
      {children}
    </LinearGradient>
  ),
  // Without `initialMetrics`, the provider renders nothing until its first layout.
  SafeAreaProvider: ({children}) => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </SafeAreaProvider>
  ),
  Slider,
  Text,
  WebPage,
};
