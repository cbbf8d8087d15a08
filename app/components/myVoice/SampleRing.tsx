import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {createTint} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useElapsedSeconds} from '../../hooks/useElapsedSeconds';
import {MY_VOICE_SAMPLE_SECONDS} from '../../redux/thunks/myVoice';
import type {CaptureStatus} from '../../types/voice';
import {formatDuration} from '../../utils/duration';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {LevelMeter} from '../LevelMeter';
import {Row} from '../Row';

const RING_SIZE = 220;
const STROKE_WIDTH = 8;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const METER_HEIGHT = 32;
/** The ring has a fixed size, so the text inside it cannot grow further. */
const MAX_FONT_SCALE = 1.3;

/** Counts the seconds of the My Voice sample. */
export function SampleRing({captureStatus}: {captureStatus: CaptureStatus}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isRecording = captureStatus === 'recording';
  const elapsedSeconds = useElapsedSeconds(isRecording);
  const seconds =
    captureStatus === 'uploading'
      ? MY_VOICE_SAMPLE_SECONDS
      : Math.min(elapsedSeconds, MY_VOICE_SAMPLE_SECONDS);
  const circle = {cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH};

  return (
    <View role="timer" style={styles.ring}>
      <View aria-hidden style={styles.circles}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} r={CENTER} fill={colors.card} />
          <Circle
            {...circle}
            fill="none"
            stroke={createTint(colors.primary, 0.2)}
          />
          {seconds > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[
                (CIRCUMFERENCE * seconds) / MY_VOICE_SAMPLE_SECONDS,
                CIRCUMFERENCE,
              ]}
            />
          )}
        </Svg>
      </View>
      <Row gap={6} style={styles.status}>
        {isRecording && (
          <>
            <Icon name="circle" color={colors.recording} size={10} />
            <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('myVoice.recording')}
            </AppText>
          </>
        )}
        {!isRecording && (
          <Icon name="microphone-outline" color={colors.primary} size={28} />
        )}
      </Row>
      <AppText
        variant="display"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.time}>
        {formatDuration(seconds)}
      </AppText>
      <AppText
        variant="detail"
        color={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('myVoice.total', {time: formatDuration(MY_VOICE_SAMPLE_SECONDS)})}
      </AppText>
      {isRecording && (
        <LevelMeter
          color={colors.primary}
          barCount={11}
          barWidth={4}
          height={METER_HEIGHT}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: RING_SIZE,
    height: RING_SIZE,
  },
  // An SVG stroke starts at three o'clock.
  circles: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  status: {minHeight: 28},
  time: {fontVariant: ['tabular-nums']},
});
