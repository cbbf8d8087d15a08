import {useMemo, type PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {SystemBars} from './SystemBars';

const MIN_EDGE_TO_EDGE_HEIGHT = 700;
const EDGE_TO_EDGE_INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const SMALL_PHONE_INSETS = {top: 24, right: 0, bottom: 0, left: 0};

export function SafeAreaProvider({children}: PropsWithChildren) {
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets =
    height >= MIN_EDGE_TO_EDGE_HEIGHT
      ? EDGE_TO_EDGE_INSETS
      : SMALL_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        {children}
        <SystemBars insets={insets} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
