import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useRef, useState} from 'react';
import type {ComponentRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectTurn} from '../../redux/selectors/conversation';
import {editTurn, submitTypedTurn} from '../../redux/thunks/turns';
import {getNativeTitle} from '../../utils/languages';
import {isTextTooLong, MAX_TEXT_LENGTH} from '../../utils/limits';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Row} from '../Row';
import {Sheet} from '../Sheet';
import {HalfBanner} from './HalfBanner';
import {useHalf} from './HalfContext';
import {layoutStyles} from './layout';

/**
 * Corrects the turn `turnId`, or types a new turn if it is null. The sheet is
 * never rotated, because the system keyboard always faces the owner.
 */
export function EditSheet({turnId}: {turnId: string | null}) {
  const dispatch = useAppDispatch();
  const {colors, sides} = useTheme();
  const {side, language, otherLanguage, sideColors, t, setOverlay} = useHalf();
  const turn = useAppSelector(state =>
    turnId ? selectTurn(state, turnId) : undefined,
  );
  const [initialText] = useState(turn?.originalText ?? '');
  const [text, setText] = useState(initialText);
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const [wasRefused, setWasRefused] = useState(false);

  const speakerSide = turn?.side ?? side;
  const textLanguage = speakerSide === side ? language : otherLanguage;
  const title = turn ? t('editor.title') : t('controls.type');
  const note = turn ? t('editor.editNote') : t('editor.typeNote');
  const isTooLong = isTextTooLong(text);

  function submitText(closeSheet: () => void): void {
    const isAccepted = dispatch(
      turnId ? editTurn({turnId, text}) : submitTypedTurn({side, text}),
    );
    setWasRefused(!isAccepted);
    if (isAccepted) {
      closeSheet();
    }
  }

  return (
    <Sheet
      testID="edit-sheet"
      title={title}
      closeLabel={t('close')}
      isDismissible={text === initialText}
      onOpened={() => inputRef.current?.focus()}
      onClosed={() => setOverlay(null)}>
      {closeSheet => (
        <View style={styles.content}>
          {side === 'B' && text === initialText && (
            <Banner
              severity="neutral"
              icon="phone-rotate-portrait"
              message={t('editor.turnPhone')}
              style={layoutStyles.rotated}
            />
          )}
          <AppText variant="chip" color={sides[speakerSide].accent}>
            {t(speakerSide === side ? 'you' : 'partner')} ·{' '}
            {getNativeTitle(textLanguage)}
          </AppText>
          <BottomSheetTextInput
            ref={inputRef}
            multiline
            aria-label={title}
            maxFontSizeMultiplier={2}
            selectionColor={sideColors.accent}
            value={text}
            onChangeText={setText}
            style={[
              styles.input,
              textLanguage.isRightToLeft && styles.rightToLeft,
              {
                backgroundColor: colors.input,
                borderColor: isTooLong ? colors.error : sideColors.accent,
                color: colors.text,
              },
            ]}
          />
          <AppText
            aria-live="polite"
            variant="caption"
            color={isTooLong ? colors.error : colors.textSecondary}>
            {isTooLong ? t('editor.tooLong', {limit: MAX_TEXT_LENGTH}) : note}
          </AppText>
          {wasRefused && <HalfBanner />}
          <Row gap={12} style={styles.actions}>
            <Button
              size="form"
              variant="neutral"
              label={t('cancel')}
              style={styles.cancel}
              onPress={closeSheet}
            />
            <Button
              size="form"
              label={turn ? t('editor.save') : t('editor.translate')}
              color={sideColors.accent}
              isDisabled={isTooLong || text.trim() === ''}
              style={styles.submit}
              onPress={() => submitText(closeSheet)}
            />
          </Row>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 8},
  input: {
    height: 120,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: RADII.input,
    borderWidth: 2,
    outlineWidth: 0,
    fontSize: 20,
    textAlignVertical: 'top',
  },
  rightToLeft: {textAlign: 'right', writingDirection: 'rtl'},
  actions: {flexWrap: 'wrap', marginTop: 8},
  cancel: {flexGrow: 1},
  submit: {flexGrow: 4},
});
