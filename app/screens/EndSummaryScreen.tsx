import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../components/Button';
import {Card, CardDivider} from '../components/Card';
import {CardRow} from '../components/CardRow';
import {StatisticsCard} from '../components/endSummary/StatisticsCard';
import {TranscriptOutcomeRow} from '../components/endSummary/TranscriptOutcomeRow';
import {Headline} from '../components/Headline';
import {LanguagePair} from '../components/LanguagePair';
import {Page, PageContent} from '../components/Page';
import {SuccessMark} from '../components/SuccessMark';
import {useTheme} from '../context/ThemeContext';
import type {ScreenProps} from '../navigation/types';
import {useAppSelector} from '../redux/hooks';
import {selectEndSummary} from '../redux/selectors/conversation';
import {selectBalance} from '../redux/selectors/entitlement';
import {selectMyVoiceProfile} from '../redux/selectors/voice';
import {formatDuration} from '../utils/duration';

export function EndSummaryScreen({navigation}: ScreenProps<'EndSummary'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const summary = useAppSelector(selectEndSummary);
  const balance = useAppSelector(selectBalance);
  const hasMyVoice = useAppSelector(selectMyVoiceProfile) !== null;

  if (!summary) {
    return null;
  }

  const {sessionId} = summary;
  const statistics = [
    {
      label: t('endSummary.duration'),
      value: formatDuration(summary.durationSeconds),
    },
    {
      label: t('endSummary.minutesUsed'),
      value: formatDuration(summary.secondsBilled),
    },
  ];
  if (!balance.isUnlimited) {
    statistics.push({
      label: t('endSummary.remaining'),
      value: formatDuration(balance.seconds),
    });
  }

  return (
    <Page
      footer={
        <Button
          label={t('endSummary.done')}
          onPress={() => navigation.popTo('Home')}
        />
      }>
      <PageContent style={styles.content}>
        <SuccessMark />
        <View style={styles.heading}>
          <Headline isCentered>{t('endSummary.title')}</Headline>
          <LanguagePair isCentered isColored pair={summary} />
        </View>
        <StatisticsCard statistics={statistics} />
        <Card>
          <TranscriptOutcomeRow
            sessionId={sessionId}
            outcome={summary.transcript}
            onOpen={() => navigation.navigate('Transcript', {sessionId})}
          />
          <CardDivider />
          <CardRow
            icon="shield-check-outline"
            color={colors.success}
            title={t(
              summary.hadTemporaryProfiles
                ? 'endSummary.profilesDeleted'
                : 'endSummary.noProfiles',
            )}
            subtitle={hasMyVoice ? t('endSummary.myVoiceUnchanged') : undefined}
          />
        </Card>
      </PageContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  heading: {gap: 8, marginTop: 8, marginBottom: 16},
});
