import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../components/AppText';
import {BottomInset} from '../components/BottomInset';
import {Card} from '../components/Card';
import {CardRow} from '../components/CardRow';
import {DisclaimerCard} from '../components/DisclaimerCard';
import {Header} from '../components/Header';
import {Page, PageContent} from '../components/Page';
import {SectionTitle} from '../components/SectionTitle';
import {HistorySettings} from '../components/settings/HistorySettings';
import {InputModeSettings} from '../components/settings/InputModeSettings';
import {RestoreForm} from '../components/settings/RestoreForm';
import {Sheet} from '../components/Sheet';
import {useTheme} from '../context/ThemeContext';

export function SettingsScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isRestoring, setIsRestoring] = useState(false);
  // Held here, so that closing the sheet does not discard a half-typed code.
  const [restoreCode, setRestoreCode] = useState('');

  usePreventRemove(isRestoring, () => setIsRestoring(false));

  const restoreSheet = (
    <Sheet
      title={t('restore.title')}
      closeLabel={t('conversation.close')}
      onClosed={() => setIsRestoring(false)}>
      {closeSheet => (
        <RestoreForm
          code={restoreCode}
          onCodeChange={setRestoreCode}
          onRestored={closeSheet}
        />
      )}
    </Sheet>
  );

  return (
    <Page
      header={<Header title={t('settings.title')} />}
      sheet={isRestoring && restoreSheet}>
      <PageContent style={styles.content}>
        <SectionTitle>{t('history.title')}</SectionTitle>
        <HistorySettings />
        <SectionTitle>{t('settings.inputMode')}</SectionTitle>
        <InputModeSettings />
        <Card style={styles.restore}>
          <CardRow
            icon="restore"
            title={t('restore.title')}
            onPress={() => setIsRestoring(true)}
          />
        </Card>
        <SectionTitle>{t('disclaimer.title')}</SectionTitle>
        <DisclaimerCard />
        <SectionTitle>{t('settings.creditsTitle')}</SectionTitle>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('settings.credits')}
        </AppText>
        <BottomInset />
      </PageContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 8},
  restore: {marginTop: 8},
});
