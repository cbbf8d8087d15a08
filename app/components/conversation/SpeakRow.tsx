import {StyleSheet, View} from 'react-native';
import {useIsMirrored} from '../../context/ReaderContext';
import {RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectActiveRecording,
  selectCanType,
  selectSpeakState,
} from '../../redux/selectors/conversation';
import {selectSettings} from '../../redux/selectors/settings';
import {resumeConversation} from '../../redux/thunks/session';
import type {SpeakState} from '../../types/conversation';
import {getNativeTitle} from '../../utils/languages';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {useHalf} from './HalfContext';
import {CONTROL_MAX_FONT_SCALE, useIsCompact} from './layout';
import {RecordingTimer} from './RecordingTimer';
import {SpeakButton} from './SpeakButton';
import {useControlColors} from './useControlColors';

const LONG_TITLE_LENGTH = 10;

const BLOCKED_HINTS = {
  waiting: 'hint.waiting',
  paused: 'hint.paused',
  offline: 'hint.offline',
  outOfMinutes: 'hint.outOfMinutes',
  languageUnavailable: 'hint.unavailable',
  microphoneDenied: 'hint.typeInstead',
  mustType: 'hint.typeInstead',
} as const;

function useHint(speakState: SpeakState): string {
  const {t} = useHalf();
  const inputMode = useAppSelector(
    state => selectSettings(state).defaultInputMode,
  );
  const endsOnRelease = useAppSelector(
    state => selectActiveRecording(state)?.endsOnRelease,
  );
  if (speakState === 'ready') {
    return inputMode === 'tap' ? t('hint.tapToSpeak') : t('hint.holdToSpeak');
  }
  if (speakState === 'recording') {
    return endsOnRelease ? t('hint.releaseToFinish') : t('hint.tapToFinish');
  }
  return t(BLOCKED_HINTS[speakState]);
}

/** Is the half's main action, and filled, when the microphone cannot be used. */
function TypeButton({isPrimary}: {isPrimary: boolean}) {
  const {colors} = useTheme();
  const {sideColors, t, setOverlay} = useHalf();
  const canType = useAppSelector(selectCanType);

  let buttonColors = {
    color: sideColors.accent,
    backgroundColor: colors.control,
  };
  if (!canType) {
    buttonColors = {
      color: colors.textSecondary,
      backgroundColor: colors.neutral,
    };
  } else if (isPrimary) {
    buttonColors = {color: colors.onAccent, backgroundColor: sideColors.accent};
  }

  return (
    <IconButton
      icon="keyboard-outline"
      label={t('controls.type')}
      isDisabled={!canType}
      onPress={() => setOverlay({type: 'editor', turnId: null})}
      {...buttonColors}
    />
  );
}

/** The language with a hint, the speak button, and the keyboard or the recording time. */
export function SpeakRow() {
  const dispatch = useAppDispatch();
  const {side, language, t} = useHalf();
  const controlColors = useControlColors();
  const isMirrored = useIsMirrored();
  const speakState = useAppSelector(state => selectSpeakState(state, side));
  const hint = useHint(speakState);
  const buttonSize = useIsCompact() ? 60 : 76;
  const title = getNativeTitle(language);

  return (
    <Row gap={10} style={{minHeight: buttonSize}}>
      <View style={styles.labels}>
        <AppText
          variant={title.length > LONG_TITLE_LENGTH ? 'label' : 'title'}
          color={controlColors.accent}
          maxFontSizeMultiplier={1}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={controlColors.textSecondary}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {hint}
        </AppText>
      </View>
      {speakState === 'paused' && side === 'A' ? (
        <Button
          size="form"
          icon="play"
          label={t('bar.resume')}
          maxFontScale={1}
          style={styles.resume}
          onPress={() => dispatch(resumeConversation())}
        />
      ) : (
        <SpeakButton speakState={speakState} size={buttonSize} />
      )}
      <View style={[styles.trailing, isMirrored && styles.trailingMirrored]}>
        {speakState === 'recording' ? (
          <RecordingTimer />
        ) : (
          <TypeButton
            isPrimary={
              speakState === 'microphoneDenied' || speakState === 'mustType'
            }
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: {flex: 1, minWidth: 110},
  resume: {maxWidth: '45%', paddingHorizontal: 14, borderRadius: RADII.pill},
  trailing: {flex: 1, alignItems: 'flex-end'},
  trailingMirrored: {alignItems: 'flex-start'},
});
