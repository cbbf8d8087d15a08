import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useLanguageNames, useLanguagePairName} from '../hooks/useLanguageNames';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';

interface LanguagePairProps {
  pair: {langA: string; langB: string};
  isCentered?: boolean;
  /** True shows each language in the colour of its side. */
  isColored?: boolean;
  maxFontScale?: number;
}

export function LanguagePair({
  pair,
  isCentered = false,
  isColored = false,
  maxFontScale = 2,
}: LanguagePairProps) {
  const {colors, sides} = useTheme();
  const pairName = useLanguagePairName(pair);
  const names = {
    A: useLanguageNames(pair.langA).languageName,
    B: useLanguageNames(pair.langB).languageName,
  };

  const renderName = (side: keyof typeof names) => (
    <AppText
      variant="heading"
      color={isColored ? sides[side].accent : colors.text}
      maxFontSizeMultiplier={maxFontScale}
      style={styles.name}>
      {names[side]}
    </AppText>
  );

  return (
    <Row
      accessible
      role="group"
      aria-label={pairName}
      style={[styles.pair, isCentered && styles.centered]}>
      {renderName('A')}
      <Icon name="swap-horizontal" color={colors.textSecondary} size={18} />
      {renderName('B')}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: {flexWrap: 'wrap', columnGap: 6},
  centered: {justifyContent: 'center'},
  name: {flexShrink: 1},
});
