import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useLanguagePairName} from '../../hooks/useLanguageNames';
import type {ConversationSummary, SavedTurn} from '../../types/history';
import {formatTranscript} from '../../utils/transcriptText';
import {Button} from '../Button';
import {showToast} from '../ToastHost';

interface ShareButtonProps {
  summary: ConversationSummary;
  turns: SavedTurn[];
}

export function ShareButton({summary, turns}: ShareButtonProps) {
  const {t} = useTranslation();
  const {device} = useServices();
  const {formatDate, formatTimeSpan} = useFormatters();
  const pairName = useLanguagePairName(summary);

  function shareTranscript() {
    const text = formatTranscript(turns, {
      heading: `${pairName}\n${formatDate(summary.startedAt)} · ${formatTimeSpan(summary)}`,
      pair: summary,
      speakerNames: {A: t('transcript.speakerA'), B: t('transcript.speakerB')},
    });
    device
      .shareText(text)
      .catch(() => showToast('error', t('transcript.shareFailed')));
  }

  return (
    <Button
      variant="tinted"
      icon="share-variant-outline"
      label={t('transcript.share')}
      onPress={shareTranscript}
    />
  );
}
