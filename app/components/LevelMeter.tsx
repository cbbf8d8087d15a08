import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {useServices} from '../context/ServicesContext';

const LEVEL_ANIMATION_MS = 90;

interface LevelMeterProps {
  color: string;
  barCount: number;
  barWidth: number;
  height: number;
}

interface BarProps extends Pick<
  LevelMeterProps,
  'color' | 'barWidth' | 'height'
> {
  level: SharedValue<number>;
  /** The fraction of `height` that this bar reaches at full level. */
  gain: number;
}

/** Returns a fixed, irregular outline that tapers towards both ends. */
function getBarGain(index: number, barCount: number): number {
  const taper = Math.sin((Math.PI * (index + 1)) / (barCount + 1));
  return taper * (0.72 + 0.28 * Math.cos(index * 1.3));
}

function Bar({color, barWidth, height, level, gain}: BarProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    height: barWidth + (height - barWidth) * gain * (0.25 + 0.75 * level.value),
  }));
  return (
    <Animated.View
      style={[
        {width: barWidth, borderRadius: barWidth, backgroundColor: color},
        animatedStyle,
      ]}
    />
  );
}

/** The microphone's level as a waveform. Levels go to a shared value and render nothing. */
export function LevelMeter({barCount, ...barProps}: LevelMeterProps) {
  const {recorder} = useServices();
  const level = useSharedValue(0);

  useEffect(
    () =>
      recorder.subscribeToLevel(newLevel =>
        level.set(withTiming(newLevel, {duration: LEVEL_ANIMATION_MS})),
      ),
    [recorder, level],
  );

  return (
    <View
      aria-hidden
      style={[styles.meter, {height: barProps.height, gap: barProps.barWidth}]}>
      {Array.from({length: barCount}, (_, index) => (
        <Bar
          key={index}
          level={level}
          gain={getBarGain(index, barCount)}
          {...barProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
});
