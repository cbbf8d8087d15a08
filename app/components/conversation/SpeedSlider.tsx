import {StyleSheet} from 'react-native';
import {useIsMirrored} from '../../context/ReaderContext';
import {useServices} from '../../context/ServicesContext';
import {createTint, MIN_TOUCH_SIZE} from '../../context/theme';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectSideState} from '../../redux/selectors/conversation';
import {speedChanged} from '../../redux/slices/sides';
import {MAX_SPEED, MIN_SPEED, SPEED_STEP} from '../../utils/limits';
import {AppText} from '../AppText';
import {Row} from '../Row';
import {useHalf} from './HalfContext';
import {useControlColors} from './useControlColors';

const LABEL_WIDTH = 40;
const MIN_TRACK_WIDTH = 80;

/** Formats a speed as "1.0×" or "0.75×". */
function formatSpeed(speed: number): string {
  return `${Number.isInteger(speed) ? speed.toFixed(1) : speed}×`;
}

export function SpeedSlider() {
  const dispatch = useAppDispatch();
  const {Slider} = useServices().views;
  const {side, t} = useHalf();
  const {accent, text} = useControlColors();
  const speed = useAppSelector(state => selectSideState(state, side).speed);

  return (
    <Row style={styles.control}>
      <AppText
        aria-hidden
        variant="chip"
        color={text}
        maxFontSizeMultiplier={1}
        style={styles.label}>
        {formatSpeed(speed)}
      </AppText>
      <Slider
        accessibilityLabel={t('controls.speed')}
        accessibilityValue={{text: formatSpeed(speed)}}
        inverted={useIsMirrored()}
        minimumValue={MIN_SPEED}
        maximumValue={MAX_SPEED}
        step={SPEED_STEP}
        value={speed}
        onValueChange={newSpeed =>
          dispatch(speedChanged({side, speed: newSpeed}))
        }
        minimumTrackTintColor={accent}
        maximumTrackTintColor={createTint(accent, 0.33)}
        thumbTintColor={accent}
        style={styles.slider}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  control: {flexGrow: 1, width: LABEL_WIDTH + MIN_TRACK_WIDTH},
  label: {width: LABEL_WIDTH},
  slider: {flex: 1, height: MIN_TOUCH_SIZE},
});
