import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_PADDING, RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import type {DoneTurn} from '../../types/conversation';
import {getOtherSide} from '../../utils/sides';
import {getTextForSide} from '../../utils/turns';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Pronunciation} from '../Pronunciation';
import {Row} from '../Row';
import {FittedText} from './FittedText';
import {HalfProvider, useHalf} from './HalfContext';
import {CONTROL_MAX_FONT_SCALE, layoutStyles} from './layout';
import {ReplayButton} from './ReplayButton';
import {useReplayAction} from './useReplayAction';

function ListenButton({turn}: {turn: DoneTurn}) {
  const {sideColors} = useHalf();
  const action = useReplayAction(turn);
  return (
    action && (
      <Button
        {...action}
        variant="tinted"
        size="form"
        color={sideColors.accent}
        style={styles.listen}
      />
    )
  );
}

/** The turn in large type, facing either person. The controls face the person who opened it. */
export function FullScreenTurn({turn}: {turn: DoneTurn}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {side, language, otherLanguage, sideColors, t, setOverlay} = useHalf();
  const [readerSide, setReaderSide] = useState(getOtherSide(turn.side));

  const isFacingOpener = readerSide === side;
  const [nearInset, farInset] =
    side === 'A' ? [insets.bottom, insets.top] : [insets.top, insets.bottom];

  return (
    <View
      testID="full-screen"
      role="dialog"
      aria-label={t('turn.fullScreen')}
      aria-modal
      style={[
        StyleSheet.absoluteFill,
        side === 'B' && layoutStyles.rotated,
        {backgroundColor: colors.base, paddingTop: farInset},
      ]}>
      <View
        key={readerSide}
        style={[styles.text, !isFacingOpener && layoutStyles.rotated]}>
        <HalfProvider side={readerSide}>
          <FittedText text={getTextForSide(turn, readerSide)} />
          {!isFacingOpener && <ListenButton turn={turn} />}
        </HalfProvider>
      </View>
      <View
        style={[
          styles.panel,
          {backgroundColor: sideColors.half, paddingBottom: nearInset + 16},
        ]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.caption}>
          <AppText variant="chip" color={sideColors.accent}>
            {t(turn.side === side ? 'you' : 'partner')}
          </AppText>
          <AppText
            variant="button"
            language={isFacingOpener ? otherLanguage : language}>
            {getTextForSide(turn, getOtherSide(readerSide))}
          </AppText>
          {turn.side === side && turn.pronunciation && (
            <Pronunciation text={turn.pronunciation} />
          )}
        </ScrollView>
        <Row gap={10}>
          <ReplayButton isProminent turn={turn} />
          <Button
            variant="outlined"
            size="compact"
            icon="rotate-3d-variant"
            label={t('turn.flip')}
            color={sideColors.accent}
            maxFontScale={CONTROL_MAX_FONT_SCALE}
            style={styles.flip}
            onPress={() => setReaderSide(getOtherSide(readerSide))}
          />
          <Button
            label={t('close')}
            color={sideColors.accent}
            maxFontScale={CONTROL_MAX_FONT_SCALE}
            style={styles.close}
            onPress={() => setOverlay(null)}
          />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
  listen: {
    alignSelf: 'center',
    marginBottom: 12,
    paddingHorizontal: 24,
    borderRadius: RADII.pill,
  },
  panel: {
    maxHeight: '45%',
    gap: 16,
    padding: PAGE_PADDING,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  caption: {gap: 4},
  flip: {flexShrink: 1},
  close: {flexGrow: 1},
});
