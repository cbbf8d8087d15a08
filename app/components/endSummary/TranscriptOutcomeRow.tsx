import {useTranslation} from 'react-i18next';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {selectHistorySummary} from '../../redux/selectors/history';
import {selectSettings} from '../../redux/selectors/settings';
import {CardRow} from '../CardRow';

const UNSAVED_ICONS = {
  discarded: 'trash-can-outline',
  empty: 'message-outline',
  saveFailed: 'alert-circle-outline',
} as const;

interface TranscriptOutcomeRowProps {
  sessionId: string;
  outcome: 'saved' | keyof typeof UNSAVED_ICONS;
  onOpen(): void;
}

export function TranscriptOutcomeRow({
  sessionId,
  outcome,
  onOpen,
}: TranscriptOutcomeRowProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {retentionDays} = useAppSelector(selectSettings);
  const isInHistory = useAppSelector(
    state => selectHistorySummary(state, sessionId) !== undefined,
  );

  if (outcome === 'saved' && isInHistory) {
    return (
      <CardRow
        icon="history"
        title={t('endSummary.transcript.saved')}
        subtitle={t('common.keptFor', {count: retentionDays})}
        onPress={onOpen}
      />
    );
  }

  // The owner can open a saved transcript from this row and delete it there.
  const reason = outcome === 'saved' ? 'discarded' : outcome;
  return (
    <CardRow
      icon={UNSAVED_ICONS[reason]}
      color={reason === 'saveFailed' ? colors.error : colors.primary}
      title={t(`endSummary.transcript.${reason}`)}
      subtitle={t(`endSummary.transcript.${reason}Note`)}
    />
  );
}
