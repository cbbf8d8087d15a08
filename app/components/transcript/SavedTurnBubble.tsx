import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import type {Side} from '../../types/conversation';
import type {ConversationSummary, SavedTurn} from '../../types/history';
import {getLanguage} from '../../utils/languages';
import {getOtherSide, getSideLanguageCode} from '../../utils/sides';
import {AppText} from '../AppText';
import {Pronunciation} from '../Pronunciation';

interface SavedTurnBubbleProps {
  turn: SavedTurn;
  summary: ConversationSummary;
}

/** A read-only turn, original first. The text in the owner's language is the large one. */
export function SavedTurnBubble({turn, summary}: SavedTurnBubbleProps) {
  const {t} = useTranslation();
  const {colors, sides} = useTheme();
  const {accent, tile} = sides[turn.side];
  const isOwn = turn.side === 'A';

  function renderText(text: string, side: Side) {
    const language = getLanguage(getSideLanguageCode(summary, side));
    const isLarge = side === 'A';
    return (
      <AppText
        selectable
        language={language}
        variant={isLarge ? 'button' : 'detail'}
        color={isLarge ? colors.text : colors.textSecondary}
        style={[
          isLarge && styles.largeText,
          language.isRightToLeft && styles.rightToLeft,
        ]}>
        {text}
      </AppText>
    );
  }

  return (
    <View
      testID="saved-turn"
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.partner,
        {backgroundColor: tile},
      ]}>
      <AppText variant="tag" color={accent}>
        {t(isOwn ? 'conversation.you' : 'conversation.partner')}
        {turn.edited && (
          <AppText
            variant="small"
            color={
              colors.textSecondary
            }>{` · ${t('conversation.turn.edited')}`}</AppText>
        )}
      </AppText>
      {renderText(turn.originalText, turn.side)}
      {turn.status === 'done' ? (
        <>
          {renderText(turn.translatedText, getOtherSide(turn.side))}
          {isOwn && turn.pronunciation && (
            <Pronunciation text={turn.pronunciation} />
          )}
          {turn.warnings.includes('numberMismatch') && (
            <AppText variant="chip" color={colors.warning}>
              {t('conversation.turn.numberMismatch')}
            </AppText>
          )}
        </>
      ) : (
        <AppText variant="chip" color={colors.error}>
          {t('conversation.turn.failed')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    gap: 2,
    borderRadius: RADII.card,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  own: {alignSelf: 'flex-end', borderBottomRightRadius: 4},
  partner: {alignSelf: 'flex-start', borderBottomLeftRadius: 4},
  largeText: {fontWeight: '500'},
  rightToLeft: {textAlign: 'right'},
});
