import {StyleSheet} from 'react-native';
import {RADII} from '../../context/theme';
import {useAppSelector} from '../../redux/hooks';
import {selectSideState} from '../../redux/selectors/conversation';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Touchable} from '../Touchable';
import {useHalf} from './HalfContext';
import {SpeedSlider} from './SpeedSlider';
import {TextOnlySwitch} from './TextOnlySwitch';
import {useControlColors} from './useControlColors';
import {useHasWrapped} from './useHasWrapped';

function VoiceChip({hasIcon}: {hasIcon: boolean}) {
  const {side, t, setOverlay} = useHalf();
  const {accent, text, textSecondary, surface} = useControlColors();
  const isMatched = useAppSelector(
    state => selectSideState(state, side).voiceMode !== 'standard',
  );
  const label = isMatched
    ? t('controls.matchedVoice')
    : t('controls.standardVoice');

  return (
    <Touchable
      aria-label={`${t('controls.voice')}: ${label}`}
      onPress={() => setOverlay({type: 'consent'})}
      style={[styles.chip, {backgroundColor: surface}]}>
      <Row gap={5} style={styles.chipContent}>
        {hasIcon && (
          <Icon
            name="account-voice"
            color={isMatched ? accent : textSecondary}
            size={17}
          />
        )}
        <AppText
          isCentered
          variant="chip"
          color={isMatched ? accent : text}
          maxFontSizeMultiplier={1.1}
          style={styles.chipLabel}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** Speed, text only and voice. If they overflow, the chip drops its icon and the labels wrap. */
export function PlaybackRow() {
  const [hasWrapped, handleLayout] = useHasWrapped();
  return (
    <Row
      gap={hasWrapped ? 6 : 10}
      onLayout={handleLayout}
      style={!hasWrapped && styles.wrapping}>
      <SpeedSlider />
      <TextOnlySwitch />
      <VoiceChip hasIcon={!hasWrapped} />
    </Row>
  );
}

const styles = StyleSheet.create({
  wrapping: {flexWrap: 'wrap'},
  chip: {maxWidth: 124, borderRadius: RADII.pill, paddingHorizontal: 11},
  chipContent: {justifyContent: 'center'},
  chipLabel: {flexShrink: 1},
});
