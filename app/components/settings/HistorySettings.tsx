import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useSave} from '../../hooks/useSave';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/selectors/settings';
import {
  disableHistory,
  enableHistory,
  setRetentionDays,
} from '../../redux/thunks/settings';
import {AppText} from '../AppText';
import {Card, CardDivider} from '../Card';
import {ChoicePills} from '../ChoicePills';
import {ConfirmDialog} from '../ConfirmDialog';
import {SwitchRow} from '../SwitchRow';

const RETENTION_DAYS = [1, 7, 30] as const;

export function HistorySettings() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const save = useSave();
  const {historyEnabled, retentionDays} = useAppSelector(selectSettings);
  const [isConfirming, setIsConfirming] = useState(false);

  function turnOffHistory(shouldDeleteHistory: boolean) {
    setIsConfirming(false);
    save(disableHistory({shouldDeleteHistory}));
  }

  return (
    <Card>
      <SwitchRow
        icon="history"
        title={t('settings.saveHistory')}
        subtitle={t('settings.saveHistoryNote')}
        isOn={historyEnabled}
        onChange={isOn =>
          isOn ? save(enableHistory()) : setIsConfirming(true)
        }
      />
      <CardDivider />
      <View style={styles.retention}>
        <AppText variant="detail" color={colors.textSecondary}>
          {t('settings.retention')}
        </AppText>
        <ChoicePills
          label={t('settings.retention')}
          choices={RETENTION_DAYS.map(days => ({
            value: days,
            label: t('common.days', {count: days}),
          }))}
          selectedValue={retentionDays}
          onSelect={days => save(setRetentionDays(days))}
        />
      </View>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        icon="history"
        title={t('settings.historyOffQuestion')}
        message={t('settings.historyOffWarning')}
        confirm={{
          label: t('common.delete'),
          onPress: () => turnOffHistory(true),
        }}
        cancel={{
          label: t('settings.keep'),
          onPress: () => turnOffHistory(false),
        }}
        onDismiss={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  retention: {gap: 8, padding: 16, paddingTop: 12},
});
