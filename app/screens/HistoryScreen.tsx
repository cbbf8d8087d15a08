import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {DeleteDialog} from '../components/DeleteDialog';
import {EmptyState} from '../components/EmptyState';
import {Header} from '../components/Header';
import {HistoryList} from '../components/history/HistoryList';
import {Page} from '../components/Page';
import {TITLE_MAX_FONT_SCALE} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {useHistoryDeletion} from '../hooks/useHistoryDeletion';
import {useSave} from '../hooks/useSave';
import type {ScreenProps} from '../navigation/types';
import {useAppSelector} from '../redux/hooks';
import {selectHistorySummaries} from '../redux/selectors/history';
import {selectSettings} from '../redux/selectors/settings';
import {enableHistory} from '../redux/thunks/settings';

export function HistoryScreen({navigation}: ScreenProps<'History'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const save = useSave();
  const {deleteAll} = useHistoryDeletion();
  const summaries = useAppSelector(selectHistorySummaries);
  const {historyEnabled} = useAppSelector(selectSettings);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasConversations = summaries.length > 0;

  const openTranscript = useCallback(
    (sessionId: string) => navigation.navigate('Transcript', {sessionId}),
    [navigation],
  );

  const deleteAllButton = (
    <Button
      variant="text"
      size="compact"
      color={colors.error}
      label={t('history.deleteAll')}
      maxFontScale={TITLE_MAX_FONT_SCALE}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Page
      header={
        <Header
          title={t('history.title')}
          action={hasConversations && deleteAllButton}
        />
      }
      footer={
        !historyEnabled && (
          <Button
            label={t('history.turnOn')}
            maxFontScale={1.5}
            onPress={() => save(enableHistory())}
          />
        )
      }>
      {hasConversations ? (
        <HistoryList summaries={summaries} onOpen={openTranscript} />
      ) : (
        <EmptyState
          icon="history"
          title={t(historyEnabled ? 'history.emptyTitle' : 'history.offTitle')}
          message={t(historyEnabled ? 'history.empty' : 'history.off')}
        />
      )}
      <DeleteDialog
        isVisible={isConfirming}
        title={t('history.deleteAllQuestion')}
        message={t('history.deleteWarning')}
        onDelete={deleteAll}
        onClose={() => setIsConfirming(false)}
      />
    </Page>
  );
}
