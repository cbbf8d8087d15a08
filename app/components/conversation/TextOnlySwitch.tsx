import {StyleSheet, View} from 'react-native';
import {useIsMirrored} from '../../context/ReaderContext';
import {RADII} from '../../context/theme';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectSideState} from '../../redux/selectors/conversation';
import {textOnlyChanged} from '../../redux/slices/sides';
import {AppText} from '../AppText';
import {Row} from '../Row';
import {Touchable} from '../Touchable';
import {useHalf} from './HalfContext';
import {useControlColors} from './useControlColors';

/** Drawn here because the system switch is too wide to share a row with two more controls. */
export function TextOnlySwitch() {
  const dispatch = useAppDispatch();
  const {side, t} = useHalf();
  const isMirrored = useIsMirrored();
  const {accent, onAccent, text, textSecondary} = useControlColors();
  const isOn = useAppSelector(state => selectSideState(state, side).textOnly);

  return (
    <Touchable
      role="switch"
      aria-label={t('controls.textOnly')}
      aria-checked={isOn}
      onPress={() => dispatch(textOnlyChanged({side, textOnly: !isOn}))}
      style={styles.control}>
      <Row gap={6}>
        <AppText
          variant="chip"
          color={text}
          maxFontSizeMultiplier={1.1}
          style={[styles.label, isMirrored && styles.labelMirrored]}>
          {t('controls.textOnly')}
        </AppText>
        <Row
          style={[
            styles.track,
            isOn
              ? [styles.trackOn, {backgroundColor: accent, borderColor: accent}]
              : {borderColor: textSecondary},
          ]}>
          <View
            style={[
              styles.thumb,
              {backgroundColor: isOn ? onAccent : textSecondary},
            ]}
          />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {flexShrink: 1, borderRadius: RADII.inner, paddingHorizontal: 2},
  label: {flexShrink: 1, fontWeight: '500', textAlign: 'right'},
  labelMirrored: {textAlign: 'left'},
  track: {
    width: 34,
    height: 20,
    paddingHorizontal: 2,
    borderRadius: 10,
    borderWidth: 1.5,
  },
  trackOn: {justifyContent: 'flex-end'},
  thumb: {width: 12, height: 12, borderRadius: 6},
});
