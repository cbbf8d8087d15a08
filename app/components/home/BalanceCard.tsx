import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectBalance} from '../../redux/selectors/entitlement';
import {formatDuration} from '../../utils/duration';
import {AppText} from '../AppText';
import {BalanceBar} from '../BalanceBar';
import {Card} from '../Card';
import {Row} from '../Row';

export function BalanceCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const balance = useAppSelector(selectBalance);
  const {seconds, isUnlimited, source, passExpiresAt, planRenewsAt} = balance;
  const isExhausted = seconds === 0;

  function getExpiryText(): string | null {
    if (planRenewsAt !== null) {
      return t('balance.renewal', {date: formatDate(planRenewsAt)});
    }
    return passExpiresAt === null
      ? null
      : t('balance.passExpiry', {date: formatDate(passExpiresAt)});
  }
  const expiryText = getExpiryText();

  return (
    <Card testID="balance" style={styles.card}>
      <Row style={styles.figures}>
        <AppText
          variant="turn"
          color={isExhausted ? colors.error : colors.text}
          maxFontSizeMultiplier={1.5}>
          {isUnlimited
            ? t('conversation.bar.unlimited')
            : formatDuration(seconds)}
        </AppText>
        <AppText
          variant="detail"
          color={colors.textSecondary}
          style={styles.unit}>
          {!isUnlimited && t('balance.remaining')}
        </AppText>
        <AppText variant="chip" color={colors.textSecondary}>
          {isExhausted
            ? t('conversation.banner.outOfMinutes')
            : t(`balance.source.${source}`)}
        </AppText>
      </Row>
      <BalanceBar balance={balance} color={colors.primary} />
      {expiryText && (
        <AppText variant="caption" color={colors.textSecondary}>
          {expiryText}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingHorizontal: 20, paddingTop: 16, paddingBottom: 18},
  figures: {flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6},
  unit: {flexGrow: 1},
});
