import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {Balance} from '../../types/entitlement';
import {formatDuration} from '../../utils/duration';
import {AppText} from '../AppText';
import {BalanceBar} from '../BalanceBar';
import {Row} from '../Row';

export function EntitlementCard({balance}: {balance: Balance}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const {Gradient} = useServices().views;
  const {source, isUnlimited, passExpiresAt, planRenewsAt} = balance;
  const isFree = source === 'free';

  const details: string[] = [];
  if (planRenewsAt !== null) {
    details.push(t('balance.renewal', {date: formatDate(planRenewsAt)}));
  }
  if (passExpiresAt !== null && balance.passSeconds > 0) {
    details.push(
      t('plans.passLeft', {
        time: formatDuration(balance.passSeconds),
        date: formatDate(passExpiresAt),
      }),
    );
  }
  if (!isFree) {
    details.push(
      t('plans.freeExtra', {time: formatDuration(balance.freeSeconds)}),
    );
  }

  return (
    <Gradient colors={colors.gradient} style={styles.card}>
      <View testID="entitlement" style={styles.content}>
        <AppText variant="label" color={colors.onFill}>
          {t('plans.current', {
            name: isFree ? t('plans.free') : t(`balance.source.${source}`),
          })}
        </AppText>
        <Row style={styles.figures}>
          <AppText
            variant="display"
            color={colors.onFill}
            maxFontSizeMultiplier={1.2}>
            {isUnlimited
              ? t('conversation.bar.unlimited')
              : formatDuration(balance.seconds)}
          </AppText>
          {!isUnlimited && (
            <AppText color={colors.onFill} style={styles.unit}>
              {isFree
                ? t('plans.freeLeft', {
                    time: formatDuration(balance.totalSeconds),
                  })
                : t('balance.remaining')}
            </AppText>
          )}
        </Row>
        <BalanceBar balance={balance} color={colors.onFill} />
        {details.length > 0 && (
          <AppText
            variant="detail"
            color={colors.onFill}
            style={styles.details}>
            {details.join('\n')}
          </AppText>
        )}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card, overflow: 'hidden'},
  content: {padding: 20},
  figures: {
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    marginTop: 2,
    marginBottom: 10,
  },
  unit: {flexShrink: 1},
  details: {marginTop: 12},
});
