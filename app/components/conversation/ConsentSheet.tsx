import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectSideState} from '../../redux/selectors/conversation';
import {selectMyVoiceProfile} from '../../redux/selectors/voice';
import {chooseVoice} from '../../redux/thunks/consent';
import type {VoiceMode} from '../../types/conversation';
import {AppText} from '../AppText';
import {Button} from '../Button';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';
import {OptionCard} from '../OptionCard';
import {Sheet} from '../Sheet';
import {useHalf} from './HalfContext';
import {useIsCompact} from './layout';

interface VoiceOptionProps {
  voiceMode: VoiceMode;
  icon: IconName;
  note: string;
}

function VoiceOption({voiceMode, icon, note}: VoiceOptionProps) {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {side, sideColors, t} = useHalf();
  const isSelected = useAppSelector(
    state => selectSideState(state, side).voiceMode === voiceMode,
  );

  return (
    <OptionCard
      isSelected={isSelected}
      color={sideColors.accent}
      onPress={() => dispatch(chooseVoice({side, voiceMode}))}>
      <IconTile icon={icon} color={sideColors.accent} />
      <View style={styles.optionText}>
        <AppText variant="label">{t(`consent.${voiceMode}`)}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {note}
        </AppText>
      </View>
    </OptionCard>
  );
}

/** A choice applies as soon as it is pressed; Done only closes the sheet. */
export function ConsentSheet() {
  const {colors} = useTheme();
  const {side, language, sideColors, t, setOverlay} = useHalf();
  const isCompact = useIsCompact();
  // The partner's sheet is limited to their half.
  const hasRoomForButton = side === 'A' || !isCompact;
  const myVoiceProfile = useAppSelector(selectMyVoiceProfile);
  const hasTemporaryProfile = useAppSelector(
    state => selectSideState(state, side).voiceMode === 'temporary',
  );

  return (
    <Sheet
      testID={`consent-sheet-${side}`}
      title={t('consent.title')}
      closeLabel={t('close')}
      isRotated={side === 'B'}
      onClosed={() => setOverlay(null)}>
      {closeSheet => (
        <View style={styles.content}>
          <AppText variant="detail" color={colors.textSecondary}>
            {t('consent.explanation')}
          </AppText>
          <View
            role="radiogroup"
            aria-label={t('controls.voice')}
            style={styles.options}>
            <VoiceOption
              voiceMode="temporary"
              icon="account-voice"
              note={t('consent.temporaryNote')}
            />
            {side === 'A' && myVoiceProfile && (
              <VoiceOption
                voiceMode="myVoice"
                icon="account-check-outline"
                note={t('consent.myVoiceNote', {
                  date: new Date(myVoiceProfile.createdAt).toLocaleDateString(
                    language.code,
                    {month: 'long', day: 'numeric'},
                  ),
                })}
              />
            )}
            <VoiceOption
              voiceMode="standard"
              icon="volume-high"
              note={
                hasTemporaryProfile
                  ? t('consent.revokeNote')
                  : t('consent.standardNote')
              }
            />
          </View>
          {hasRoomForButton && (
            <Button
              size="form"
              label={t('consent.done')}
              color={sideColors.accent}
              onPress={closeSheet}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12},
  options: {gap: 8},
  optionText: {flex: 1},
});
