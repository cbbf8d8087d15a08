import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII, TITLE_MAX_FONT_SCALE} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useLanguageLimitations} from '../../hooks/useLanguageLimitations';
import {useLanguageNames} from '../../hooks/useLanguageNames';
import type {Side} from '../../types/conversation';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {NativeLanguageName} from '../NativeLanguageName';
import {Row} from '../Row';
import {Touchable} from '../Touchable';

interface LanguageTileProps {
  side: Side;
  code: string;
  onPress(): void;
}

export function LanguageTile({side, code, onPress}: LanguageTileProps) {
  const {t} = useTranslation();
  const {colors, sides, isDark} = useTheme();
  const {languageName, optionName} = useLanguageNames(code);
  const limitations = useLanguageLimitations(code);
  const {accent, tile} = sides[side];
  const caption = t(`language.side${side}`);
  // Non-breaking spaces move the region to the next line as a whole.
  const regionSuffix = optionName
    .slice(languageName.length)
    .replace(/(?!^) /g, '\u00A0');
  const noteColor =
    limitations[0]?.kind === 'unavailable' ? colors.error : colors.warning;
  const notes = limitations.map(({kind}) => t(`language.note.${kind}`));

  return (
    <Touchable
      aria-label={[`${caption} ${optionName}`, ...notes].join('. ')}
      onPress={onPress}
      style={[styles.tile, isDark && styles.unframed, {backgroundColor: tile}]}>
      <Row gap={8}>
        <View
          style={[
            styles.text,
            side === 'B' && notes.length > 0 && styles.aboveSwapButton,
          ]}>
          <AppText variant="chip" color={accent} style={styles.caption}>
            {caption}
          </AppText>
          <AppText
            variant="headline"
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
            {languageName}
            <AppText
              variant="title"
              color={colors.textSecondary}
              maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
              style={styles.region}>
              {regionSuffix}
            </AppText>
          </AppText>
          <NativeLanguageName code={code} />
          {limitations.map(({kind, icon}, index) => (
            <Row key={kind} gap={6} style={styles.note}>
              <Icon name={icon} color={noteColor} size={16} />
              <AppText
                variant="caption"
                color={noteColor}
                style={styles.noteText}>
                {notes[index]}
              </AppText>
            </Row>
          ))}
        </View>
        <Icon name="chevron-right" color={accent} size={24} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    borderRadius: RADII.inner,
    paddingLeft: 20,
    paddingRight: 12,
    paddingVertical: 14,
  },
  unframed: {borderRadius: RADII.card},
  text: {flex: 1},
  aboveSwapButton: {paddingBottom: 10},
  caption: {marginBottom: 4},
  region: {fontWeight: '500', lineHeight: undefined},
  note: {marginTop: 4},
  noteText: {flex: 1, fontWeight: '500'},
});
