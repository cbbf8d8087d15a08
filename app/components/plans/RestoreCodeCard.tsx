import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {selectRestoreCode} from '../../redux/selectors/entitlement';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Row} from '../Row';
import {showToast} from '../ToastHost';

export function RestoreCodeCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {device} = useServices();
  const restoreCode = useAppSelector(selectRestoreCode);

  function copyCode() {
    device.copyText(restoreCode);
    showToast('success', t('restore.codeCopied'));
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <AppText variant="label" style={styles.title}>
          {t('restore.codeTitle')}
        </AppText>
        <Button
          variant="text"
          size="compact"
          icon="content-copy"
          maxFontScale={1.3}
          label={t('conversation.turn.copy')}
          onPress={copyCode}
        />
      </Row>
      <AppText
        selectable
        testID="restore-code"
        variant="detail"
        style={styles.code}>
        {restoreCode}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {t('restore.codeNote')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16},
  heading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginRight: -10,
  },
  title: {flexShrink: 1},
  code: {marginBottom: 8, fontWeight: '500', fontVariant: ['tabular-nums']},
});
