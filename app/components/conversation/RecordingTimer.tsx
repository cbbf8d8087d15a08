import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useElapsedSeconds} from '../../hooks/useElapsedSeconds';
import {useAppSelector} from '../../redux/hooks';
import {selectActiveRecording} from '../../redux/selectors/conversation';
import {formatDuration} from '../../utils/duration';
import {AppText} from '../AppText';

export function RecordingTimer() {
  const {colors} = useTheme();
  const recording = useAppSelector(selectActiveRecording);
  const elapsedSeconds = useElapsedSeconds(Boolean(recording?.startedAt));
  if (!recording) {
    return null;
  }
  const textProps = {
    color: colors.onFill,
    maxFontSizeMultiplier: 1.1,
    style: styles.digits,
  };
  return (
    <View role="timer" style={styles.timer}>
      <AppText variant="title" {...textProps}>
        {formatDuration(Math.min(elapsedSeconds, recording.limitSeconds))}
      </AppText>
      <AppText variant="detail" {...textProps}>
        /
      </AppText>
      <AppText variant="detail" {...textProps}>
        {formatDuration(recording.limitSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {flexDirection: 'row', alignItems: 'baseline', gap: 4},
  digits: {fontVariant: ['tabular-nums']},
});
