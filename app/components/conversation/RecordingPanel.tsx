import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {selectActiveRecording} from '../../redux/selectors/conversation';
import {AppText} from '../AppText';
import {LevelMeter} from '../LevelMeter';
import {useHalf} from './HalfContext';
import {CONTROL_MAX_FONT_SCALE, HALF_PADDING, useIsCompact} from './layout';

/** Covers the speaker's transcript. It asks for speech only once the microphone is live. */
export function RecordingPanel() {
  const {colors} = useTheme();
  const {t} = useHalf();
  const isCompact = useIsCompact();
  const isLive = useAppSelector(state =>
    Boolean(selectActiveRecording(state)?.startedAt),
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <AppText
        isCentered
        variant="headline"
        color={colors.onFill}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {isLive ? t('recording.speakNow') : t('hint.waiting')}
      </AppText>
      <LevelMeter
        color={colors.onFill}
        barCount={29}
        barWidth={5}
        height={isCompact ? 60 : 92}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {justifyContent: 'center', gap: 18, paddingHorizontal: HALF_PADDING},
});
