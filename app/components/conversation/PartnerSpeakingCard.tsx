import {StyleSheet, View} from 'react-native';
import {RADII, SHADOWS} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {getOtherSide} from '../../utils/sides';
import {AppText} from '../AppText';
import {LevelMeter} from '../LevelMeter';
import {Row} from '../Row';
import {useHalf} from './HalfContext';
import {CONTROL_MAX_FONT_SCALE, HALF_PADDING, useIsCompact} from './layout';

export function PartnerSpeakingCard() {
  const {colors, sides} = useTheme();
  const {side, sideColors, t} = useHalf();
  const isCompact = useIsCompact();
  const speakerAccent = sides[getOtherSide(side)].accent;

  return (
    <Row
      gap={16}
      style={[
        styles.card,
        isCompact && styles.compact,
        {backgroundColor: sideColors.ownTurn},
      ]}>
      <LevelMeter color={speakerAccent} barCount={5} barWidth={4} height={40} />
      <View style={styles.text}>
        <AppText
          variant={isCompact ? 'button' : 'title'}
          color={speakerAccent}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {t('recording.partnerIsSpeaking')}
        </AppText>
        <AppText
          variant="detail"
          color={colors.textSecondary}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {t('recording.yourTurnIsNext')}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: HALF_PADDING,
    marginBottom: 10,
    paddingHorizontal: 20,
    paddingVertical: 24,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  compact: {paddingVertical: 10},
  text: {flex: 1},
});
