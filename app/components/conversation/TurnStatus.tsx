import {StyleSheet} from 'react-native';
import {RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import type {
  BackTranslation,
  DoneTurn,
  TurnFailure,
} from '../../types/conversation';
import type {LanguageOption} from '../../types/language';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {useHalf} from './HalfContext';
import {ProgressDots} from './ProgressDots';
import type {TurnAppearance} from './turnAppearance';

const FAILURE_MESSAGES = {
  interrupted: 'turn.interrupted',
  languageUnavailable: 'turn.failed',
  network: 'turn.failed',
  outOfMinutes: 'banner.outOfMinutes',
  rateLimited: 'turn.rateLimited',
  server: 'turn.failed',
} as const satisfies Record<TurnFailure, string>;

interface ProgressLineProps {
  hasTranscript: boolean;
  appearance: TurnAppearance;
}

export function ProgressLine({hasTranscript, appearance}: ProgressLineProps) {
  const {t} = useHalf();
  const {isOwn, isLarge, accentColor} = appearance;
  return (
    <Row
      role="progressbar"
      aria-label={t('turn.translating')}
      gap={8}
      style={styles.progress}>
      {hasTranscript && (
        <AppText
          variant={isLarge && !isOwn ? 'button' : 'chip'}
          color={accentColor}
          style={styles.text}>
          {t('turn.translating')}
        </AppText>
      )}
      <ProgressDots color={accentColor} size={hasTranscript ? 5 : 9} />
    </Row>
  );
}

export function FailureLine({failure}: {failure: TurnFailure}) {
  const {colors} = useTheme();
  const {t} = useHalf();
  return (
    <Row role="alert" gap={5} style={styles.failure}>
      <Icon name="alert-circle-outline" color={colors.error} size={16} />
      <AppText variant="chip" color={colors.error} style={styles.text}>
        {t(FAILURE_MESSAGES[failure])}
      </AppText>
    </Row>
  );
}

interface BackTranslationLineProps {
  backTranslation: BackTranslation;
  /** The speaker's language. */
  language: LanguageOption;
  color: string;
}

export function BackTranslationLine({
  backTranslation,
  language,
  color,
}: BackTranslationLineProps) {
  const {t} = useHalf();
  return (
    <Row aria-live="polite" gap={5} style={styles.backTranslation}>
      <Icon name="swap-horizontal" color={color} size={16} />
      {backTranslation.status === 'translating' && (
        <ProgressDots color={color} size={5} />
      )}
      {backTranslation.status === 'failed' && (
        <AppText variant="caption" color={color} style={styles.text}>
          {t('turn.failed')}
        </AppText>
      )}
      {backTranslation.status === 'done' && (
        <AppText
          variant="caption"
          color={color}
          language={language}
          style={styles.text}>
          {backTranslation.text}
        </AppText>
      )}
    </Row>
  );
}

interface WarningMarksProps {
  warnings: DoneTurn['warnings'];
  appearance: TurnAppearance;
}

/** Both people see the number warning; the tone is the owner's setting, so only they see that one. */
export function WarningMarks({warnings, appearance}: WarningMarksProps) {
  const {colors} = useTheme();
  const {side, t} = useHalf();
  return (
    <>
      {warnings.includes('numberMismatch') && (
        <Row style={styles.markRow}>
          <Row
            gap={4}
            style={[
              styles.mark,
              {backgroundColor: colors.bannerSurfaces.warning},
            ]}>
            <Icon name="alert-outline" color={colors.warning} size={14} />
            <AppText variant="tag" color={colors.warning} style={styles.text}>
              {t('turn.numberMismatch')}
            </AppText>
          </Row>
        </Row>
      )}
      {warnings.includes('formalityIgnored') && side === 'A' && (
        <AppText variant="small" color={appearance.secondaryColor}>
          {t('turn.formalityIgnored')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {minHeight: 24, marginTop: 2},
  failure: {minHeight: 22},
  backTranslation: {minHeight: 20, marginTop: 2},
  markRow: {marginVertical: 3},
  mark: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.inner,
  },
  text: {flexShrink: 1},
});
