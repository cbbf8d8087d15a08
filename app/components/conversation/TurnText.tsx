import {StyleSheet, View} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';
import type {Turn} from '../../types/conversation';
import type {LanguageOption} from '../../types/language';
import {AppText} from '../AppText';
import {Pronunciation} from '../Pronunciation';
import {useHalf} from './HalfContext';
import type {TurnAppearance} from './turnAppearance';
import {
  BackTranslationLine,
  FailureLine,
  ProgressLine,
  WarningMarks,
} from './TurnStatus';

interface TurnTextProps {
  turn: Turn;
  appearance: TurnAppearance;
  onLargeTextLayout?(event: LayoutChangeEvent): void;
}

/** The original, then the translation. The one in the reader's language is the larger. */
export function TurnText({turn, appearance, onLargeTextLayout}: TurnTextProps) {
  const {language, otherLanguage, t} = useHalf();
  const {isOwn, isLarge, mainColor, secondaryColor, accentColor} = appearance;
  const isPending = turn.status !== 'done' && turn.status !== 'failed';

  function renderMainText(text: string) {
    return (
      // The key makes a new layout event when the text above it changes.
      <View key={`${isLarge}-${turn.status}`} onLayout={onLargeTextLayout}>
        <AppText
          variant={isLarge ? 'turn' : 'label'}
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
      {isPending && (
        <ProgressLine
          hasTranscript={turn.originalText !== ''}
          appearance={appearance}
        />
      )}
      {turn.status === 'failed' && <FailureLine failure={turn.failure} />}
      {turn.status === 'done' && (
        <>
          {isOwn
            ? renderOtherText(turn.translatedText, otherLanguage)
            : renderMainText(turn.translatedText)}
          {isOwn && isLarge && turn.pronunciation && (
            <Pronunciation text={turn.pronunciation} />
          )}
          {turn.backTranslation && (
            <BackTranslationLine
              backTranslation={turn.backTranslation}
              language={isOwn ? language : otherLanguage}
              color={secondaryColor}
            />
          )}
          <WarningMarks warnings={turn.warnings} appearance={appearance} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {gap: 1},
  olderText: {fontWeight: '500'},
});
