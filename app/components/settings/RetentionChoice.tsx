import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useSave} from '../../hooks/useSave';
import {useAppSelector} from '../../redux/hooks';
import {selectHistorySummaries} from '../../redux/selectors/history';
import {selectSettings} from '../../redux/selectors/settings';
import {setRetentionDays} from '../../redux/thunks/settings';
import type {RetentionDays} from '../../types/settings';
import {findExpiredSummaries} from '../../utils/retention';
import {AppText} from '../AppText';
import {ChoicePills} from '../ChoicePills';
import {DeleteDialog} from '../DeleteDialog';

const RETENTION_DAYS: RetentionDays[] = [1, 7, 30];

/** Asks first if a shorter retention would delete saved conversations at once. */
export function RetentionChoice() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const save = useSave();
  const {retentionDays} = useAppSelector(selectSettings);
  const summaries = useAppSelector(selectHistorySummaries);
  const [request, setRequest] = useState({
    days: retentionDays,
    expiredCount: 0,
  });
  const [isConfirming, setIsConfirming] = useState(false);

  function requestRetention(days: RetentionDays) {
    const expiredCount = findExpiredSummaries(
      summaries,
      days,
      Date.now(),
    ).length;
    if (days < retentionDays && expiredCount > 0) {
      setRequest({days, expiredCount});
      setIsConfirming(true);
    } else {
      save(setRetentionDays(days));
    }
  }

  return (
    <View style={styles.choice}>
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
        onSelect={requestRetention}
      />
      <DeleteDialog
        isVisible={isConfirming}
        title={t('settings.shortenQuestion', {count: request.expiredCount})}
        message={t('settings.shortenWarning')}
        onDelete={() => save(setRetentionDays(request.days))}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {gap: 8, padding: 16, paddingTop: 12},
});
