import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {PAGE_PADDING, TITLE_MAX_FONT_SCALE} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppDispatch} from '../../redux/hooks';
import {loadTranscript} from '../../redux/thunks/history';
import type {ConversationSummary, Transcript} from '../../types/history';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {DeleteDialog} from '../DeleteDialog';
import {Header} from '../Header';
import {IconButton} from '../IconButton';
import {LanguagePair} from '../LanguagePair';
import {Page} from '../Page';
import {Spinner} from '../Spinner';
import {SavedTurnBubble} from './SavedTurnBubble';
import {ShareButton} from './ShareButton';

interface TranscriptPageProps {
  summary: ConversationSummary;
  onDelete(): void;
}

export function TranscriptPage({summary, onDelete}: TranscriptPageProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDay, formatTimeSpan} = useFormatters();
  const dispatch = useAppDispatch();
  const [transcript, setTranscript] = useState<Transcript | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    dispatch(loadTranscript(summary.id)).then(setTranscript);
    // The summary changes when a turn that was in flight at End is saved.
  }, [dispatch, summary]);

  const header = (
    <Header
      title={
        <>
          <LanguagePair
            isCentered
            pair={summary}
            maxFontScale={TITLE_MAX_FONT_SCALE}
          />
          <AppText
            isCentered
            variant="caption"
            color={colors.textSecondary}
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
            {`${formatDay(summary.startedAt)} · ${formatTimeSpan(summary)}`}
          </AppText>
        </>
      }
      action={
        <IconButton
          icon="trash-can-outline"
          iconSize={24}
          color={colors.error}
          label={t('common.delete')}
          onPress={() => setIsConfirming(true)}
        />
      }
    />
  );

  return (
    <Page
      backgroundColor={colors.base}
      header={header}
      footer={
        transcript &&
        transcript.turns.length > 0 && (
          <ShareButton summary={summary} turns={transcript.turns} />
        )
      }>
      {transcript ? (
        <FlatList
          tabIndex={0}
          data={transcript.turns}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            transcript.isComplete ? null : (
              <Banner
                severity="warning"
                icon="alert-outline"
                message={t('transcript.incomplete')}
              />
            )
          }
          renderItem={({item}) => (
            <SavedTurnBubble turn={item} summary={summary} />
          )}
        />
      ) : (
        <Spinner />
      )}
      <DeleteDialog
        isVisible={isConfirming}
        title={t('history.deleteQuestion')}
        message={t('history.deleteWarning')}
        onDelete={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {gap: 12, padding: PAGE_PADDING},
});
