import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SHADOWS} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useSave} from '../../hooks/useSave';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/selectors/settings';
import {swapLanguages} from '../../redux/thunks/settings';
import type {Side} from '../../types/conversation';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {LanguageTile} from './LanguageTile';

const TILE_GAP = 6;

/** The two languages, stacked as on the table: the partner's above the owner's. */
export function LanguageCard({onChoose}: {onChoose(side: Side): void}) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const save = useSave();
  const {langA, langB} = useAppSelector(selectSettings);

  return (
    <Card style={[styles.card, isDark && styles.unframed]}>
      <LanguageTile side="B" code={langB} onPress={() => onChoose('B')} />
      <View style={styles.swapRow}>
        <IconButton
          icon="swap-vertical"
          iconSize={24}
          label={t('home.swap')}
          color={colors.text}
          backgroundColor={isDark ? colors.page : colors.card}
          onPress={() => save(swapLanguages())}
          style={styles.swap}
        />
      </View>
      <LanguageTile side="A" code={langA} onPress={() => onChoose('A')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 8},
  // The owner's tile has the colour of a dark card, so the dark theme has no frame.
  unframed: {padding: 0, backgroundColor: 'transparent'},
  swapRow: {
    alignSelf: 'flex-end',
    zIndex: 1,
    marginRight: 44,
    marginVertical: (TILE_GAP - MIN_TOUCH_SIZE) / 2,
  },
  swap: {boxShadow: SHADOWS.raised},
});
