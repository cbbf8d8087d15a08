import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {createTint, RADII, SHADOWS} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectRefusalCount} from '../../redux/selectors/conversation';
import {
  pressSpeakButton,
  releaseSpeakButton,
  toggleRecording,
} from '../../redux/thunks/recording';
import type {SpeakState} from '../../types/conversation';
import {Icon} from '../Icon';
import type {IconName} from '../Icon';
import {useHalf} from './HalfContext';

const SHAKE_OFFSETS = [-6, 6, -6, 6, 0];
const SHAKE_STEP_MS = 60;
/** A finger that slides while it holds the button keeps recording. */
const MAX_HOLD_DISTANCE = 10_000;

const STATE_ICONS: Record<SpeakState, IconName> = {
  ready: 'microphone',
  recording: 'square-rounded',
  waiting: 'timer-sand',
  paused: 'microphone-off',
  offline: 'microphone-off',
  outOfMinutes: 'lock-outline',
  languageUnavailable: 'microphone-off',
  microphoneDenied: 'microphone-off',
  mustType: 'microphone-off',
};

interface SpeakButtonProps {
  speakState: SpeakState;
  size: number;
}

/** Shakes each time `refusalCount` grows. Reanimated skips this under reduced motion. */
function useShakeStyle(refusalCount: number) {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (refusalCount > 0) {
      offset.set(
        withSequence(
          ...SHAKE_OFFSETS.map(target =>
            withTiming(target, {duration: SHAKE_STEP_MS}),
          ),
        ),
      );
    }
  }, [refusalCount, offset]);
  return useAnimatedStyle(() => ({transform: [{translateX: offset.value}]}));
}

export function SpeakButton({speakState, size}: SpeakButtonProps) {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {side, sideColors, t} = useHalf();
  const shakeStyle = useShakeStyle(
    useAppSelector(state => selectRefusalCount(state, side)),
  );
  const [isPressed, setIsPressed] = useState(false);

  const pressGesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId(`speak-gesture-${side}`)
        .minDuration(0)
        .maxDistance(MAX_HOLD_DISTANCE)
        .shouldCancelWhenOutside(false)
        .runOnJS(true)
        .onBegin(() => {
          setIsPressed(true);
          dispatch(pressSpeakButton(side));
        })
        .onFinalize(() => {
          setIsPressed(false);
          dispatch(releaseSpeakButton(side));
        }),
    [dispatch, side],
  );

  const isReady = speakState === 'ready';
  const isRecording = speakState === 'recording';
  let surface: ViewStyle = {backgroundColor: colors.neutral};
  let iconColor = colors.textSecondary;
  if (isReady) {
    surface = {backgroundColor: sideColors.accent, boxShadow: SHADOWS.raised};
    iconColor = colors.onAccent;
  } else if (isRecording) {
    surface = {
      backgroundColor: colors.onFill,
      boxShadow: `0 0 0 6px ${createTint(colors.onFill, 0.3)}`,
    };
    iconColor = colors.recording;
  }

  return (
    <GestureDetector gesture={pressGesture}>
      <Animated.View style={shakeStyle}>
        <View
          accessible
          role="button"
          testID={`speak-${side}`}
          aria-label={
            isRecording ? t('controls.stopRecording') : t('controls.speak')
          }
          aria-disabled={!isReady && !isRecording && speakState !== 'waiting'}
          accessibilityActions={[{name: 'activate'}]}
          onAccessibilityAction={() => dispatch(toggleRecording(side))}
          style={[
            styles.button,
            {width: size, height: size},
            surface,
            isPressed && styles.pressed,
          ]}>
          <Icon
            name={STATE_ICONS[speakState]}
            color={iconColor}
            size={Math.round(size * (isReady ? 0.5 : 0.44))}
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  pressed: {transform: [{scale: 0.94}]},
});
