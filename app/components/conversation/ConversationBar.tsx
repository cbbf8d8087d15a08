import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {RADII, SHADOWS} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectSession} from '../../redux/selectors/conversation';
import {selectBalance} from '../../redux/selectors/entitlement';
import {
  endConversation,
  pauseConversation,
  resumeConversation,
} from '../../redux/thunks/session';
import {formatDuration} from '../../utils/duration';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {useHalf} from './HalfContext';
import {CONTROL_MAX_FONT_SCALE, HALF_PADDING} from './layout';
import {useHasWrapped} from './useHasWrapped';

function MinutesCounter() {
  const {Gradient} = useServices().views;
  const {colors} = useTheme();
  const {t} = useHalf();
  const {seconds, isUnlimited} = useAppSelector(selectBalance);
  const isEmpty = seconds === 0;
  const textColor = isEmpty ? colors.onAccent : colors.onFill;

  return (
    <Gradient
      colors={isEmpty ? [colors.error, colors.error] : colors.gradient}
      style={styles.counter}>
      <Row testID="minutes-counter" gap={6}>
        <Icon name="clock-outline" color={textColor} size={18} />
        <AppText
          variant="label"
          color={textColor}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.counterText}>
          {isUnlimited
            ? t('bar.unlimited')
            : t('bar.timeLeft', {time: formatDuration(seconds)})}
        </AppText>
      </Row>
    </Gradient>
  );
}

/** The owner's top bar, which divides the screen. */
export function ConversationBar() {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {t} = useHalf();
  const isPaused = useAppSelector(
    state => selectSession(state)?.state === 'paused',
  );
  const [hasWrapped, handleLayout] = useHasWrapped();

  const pauseProps = {
    icon: isPaused ? 'play' : 'pause',
    label: isPaused ? t('bar.resume') : t('bar.pause'),
    color: colors.text,
    onPress: () =>
      dispatch(isPaused ? resumeConversation() : pauseConversation()),
  } as const;

  return (
    <Row
      testID="conversation-bar"
      onLayout={handleLayout}
      style={[
        styles.bar,
        !hasWrapped && styles.wrapping,
        {backgroundColor: colors.base, borderColor: colors.divider},
      ]}>
      <MinutesCounter />
      <Row gap={2} style={styles.actions}>
        {hasWrapped ? (
          <IconButton {...pauseProps} />
        ) : (
          <Button
            variant="text"
            size="compact"
            maxFontScale={CONTROL_MAX_FONT_SCALE}
            {...pauseProps}
          />
        )}
        <View style={[styles.separator, {backgroundColor: colors.divider}]} />
        <Button
          variant="text"
          size="compact"
          icon="close"
          label={t('bar.end')}
          color={colors.error}
          maxFontScale={CONTROL_MAX_FONT_SCALE}
          onPress={() => dispatch(endConversation())}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    minHeight: 52,
    justifyContent: 'space-between',
    paddingHorizontal: HALF_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    boxShadow: SHADOWS.card,
  },
  wrapping: {flexWrap: 'wrap', alignContent: 'center'},
  counter: {
    flexShrink: 1,
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  counterText: {flexShrink: 1, fontVariant: ['tabular-nums']},
  actions: {marginHorizontal: -8},
  separator: {width: 1, height: 20},
});
