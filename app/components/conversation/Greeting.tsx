import {ScrollView, StyleSheet, View} from 'react-native';
import {RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {selectSpeakState} from '../../redux/selectors/conversation';
import {selectLanguageSupport} from '../../redux/selectors/languages';
import {selectSettings} from '../../redux/selectors/settings';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {useHalf} from './HalfContext';
import {LanguageNotes} from './LanguageNotes';
import {HALF_PADDING, useIsCompact} from './layout';

/** Greets each person in their own language until the first turn. */
export function Greeting() {
  const {colors} = useTheme();
  const {side, language, sideColors, t} = useHalf();
  const isCompact = useIsCompact();
  const speakState = useAppSelector(state => selectSpeakState(state, side));
  const inputMode = useAppSelector(
    state => selectSettings(state).defaultInputMode,
  );
  const support = useAppSelector(state =>
    selectLanguageSupport(state, language.code),
  );

  const mustType =
    speakState === 'microphoneDenied' || speakState === 'mustType';
  // A banner or a language note takes the space of the icon and the second sentence.
  const isBrief =
    speakState !== 'ready' || !support.canSpeak || support.isExperimental;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {!isCompact && !isBrief && (
        <View style={[styles.badge, {backgroundColor: colors.control}]}>
          <Icon name="hand-wave-outline" color={sideColors.accent} size={28} />
        </View>
      )}
      <AppText
        isCentered
        role="heading"
        variant={isCompact ? 'turn' : 'headline'}
        style={styles.title}>
        {t('greeting.title')}
      </AppText>
      {(speakState === 'ready' || mustType) && (
        <AppText
          isCentered
          variant={isCompact ? 'detail' : 'body'}
          color={colors.textSecondary}>
          {t(`greeting.${mustType ? 'type' : inputMode}`)}
          {!isBrief && `\n${t('greeting.outcome')}`}
        </AppText>
      )}
      <LanguageNotes />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: HALF_PADDING,
    paddingVertical: 8,
  },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    marginBottom: 10,
    borderRadius: RADII.pill,
  },
  title: {marginBottom: 6},
});
