import {StyleSheet, View} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';
import type {Turn} from '../../types/conversation';
import type {LanguageOption} from '../../types/language';
import {isTurnPending} from '../../utils/turns';
import {AppText} from '../AppText';
import {Pronunciation} from '../Pronunciation';
import {useHalf} from './HalfContext';
import {useIsCompact} from './layout';
import type {TurnAppearance} from './turnAppearance';
import {
  BackTranslationLine,
  FailureLine,
  ProgressLine,
  WarningMarks,
} from './TurnStatus';

/** A longer text would not fit a half at the largest size. */
const LONG_TEXT_LENGTH = 90;

interface TurnTextProps {
  turn: Turn;
  appearance: TurnAppearance;
  onMainTextLayout?(event: LayoutChangeEvent): void;
}

/** The original, then the translation. The one in the reader's language is the larger. */
export function TurnText({turn, appearance, onMainTextLayout}: TurnTextProps) {
  const {language, otherLanguage, t} = useHalf();
  const {isOwn, isLarge, mainColor, secondaryColor, accentColor} = appearance;
  const isCompact = useIsCompact();
  const backTranslation = turn.status === 'done' ? turn.backTranslation : null;

  function renderMainText(text: string) {
    const largeVariant =
      isCompact || text.length > LONG_TEXT_LENGTH ? 'title' : 'turn';
    return (
      // The key causes a layout event when the text above has changed.
      <View
        key={turn.status}
        onLayout={backTranslation ? undefined : onMainTextLayout}>
        <AppText
          variant={isLarge ? largeVariant : 'label'}
          color={mainColor}
          style={!isLarge && styles.olderText}>
          {text}
        </AppText>
      </View>
    );
  }

  function renderOtherText(text: string, textLanguage: LanguageOption) {
    return (
      <AppText
        variant={isLarge ? 'detail' : 'small'}
        color={secondaryColor}
        language={textLanguage}>
        {text}
      </AppText>
    );
  }

  // The marks follow the main text, which is always in view.
  const warningMarks = turn.status === 'done' && (
    <WarningMarks warnings={turn.warnings} appearance={appearance} />
  );
  const labels = [
    isLarge && t(isOwn ? 'you' : 'partner'),
    turn.edited && t('turn.edited'),
  ].filter(Boolean);

  return (
    <View style={styles.text}>
      {labels.length > 0 && (
        <AppText variant="tag" color={accentColor}>
          {labels.join(' · ')}
        </AppText>
      )}
      {turn.originalText !== '' &&
        (isOwn
          ? renderMainText(turn.originalText)
          : renderOtherText(turn.originalText, otherLanguage))}
      {isTurnPending(turn) && (
        <ProgressLine
          hasTranscript={turn.originalText !== ''}
          appearance={appearance}
        />
      )}
      {turn.status === 'failed' && <FailureLine failure={turn.failure} />}
      {turn.status === 'done' && (
        <>
          {isOwn && warningMarks}
          {isOwn
            ? renderOtherText(turn.translatedText, otherLanguage)
            : renderMainText(turn.translatedText)}
          {!isOwn && warningMarks}
          {isOwn && isLarge && turn.pronunciation && (
            <Pronunciation text={turn.pronunciation} />
          )}
          {backTranslation && (
            <View onLayout={onMainTextLayout}>
              <BackTranslationLine
                backTranslation={backTranslation}
                language={isOwn ? language : otherLanguage}
                color={secondaryColor}
              />
            </View>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {gap: 1},
  olderText: {fontWeight: '500'},
});
