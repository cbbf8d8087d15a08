import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState';
import {Header} from '../components/Header';
import {Page} from '../components/Page';
import {TranscriptPage} from '../components/transcript/TranscriptPage';
import {useHistoryDeletion} from '../hooks/useHistoryDeletion';
import type {ScreenProps} from '../navigation/types';
import {useAppSelector} from '../redux/hooks';
import {selectHistorySummary} from '../redux/selectors/history';
import type {ConversationSummary} from '../types/history';

export function TranscriptScreen({
  navigation,
  route,
}: ScreenProps<'Transcript'>) {
  const {sessionId} = route.params;
  const {t} = useTranslation();
  const {deleteOne} = useHistoryDeletion();
  const storedSummary = useAppSelector(state =>
    selectHistorySummary(state, sessionId),
  );

  // Keeps a deleted conversation on display while the screen slides out.
  const [deletedSummary, setDeletedSummary] = useState<ConversationSummary>();
  const summary = storedSummary ?? deletedSummary;

  function deleteTranscript() {
    setDeletedSummary(summary);
    navigation.goBack();
    deleteOne(sessionId);
  }

  // Retention can delete the conversation while it is open.
  if (!summary) {
    return (
      <Page header={<Header title={t('history.title')} />}>
        <EmptyState
          icon="history"
          title={t('transcript.missingTitle')}
          message={t('transcript.missing')}
        />
      </Page>
    );
  }
  return <TranscriptPage summary={summary} onDelete={deleteTranscript} />;
}
