import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Row} from '../Row';

const FADE_MS = 400;
const DOT_DELAYS_MS = [0, 160, 320];

interface ProgressDotsProps {
  color: string;
  size: number;
}

function Dot({color, size, delayMs}: ProgressDotsProps & {delayMs: number}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withDelay(
        delayMs,
        withRepeat(withTiming(0.3, {duration: FADE_MS}), -1, true),
      ),
    );
  }, [opacity, delayMs]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  return (
    <Animated.View
      style={[
        {width: size, height: size, borderRadius: size, backgroundColor: color},
        animatedStyle,
      ]}
    />
  );
}

export function ProgressDots({color, size}: ProgressDotsProps) {
  return (
    <Row gap={size * 0.8}>
      {DOT_DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} color={color} size={size} delayMs={delayMs} />
      ))}
    </Row>
  );
}
