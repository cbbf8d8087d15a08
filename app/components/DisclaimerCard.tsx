import {useTranslation} from 'react-i18next';
import {useTheme} from '../context/ThemeContext';
import {Card, CardDivider} from './Card';
import {CardRow} from './CardRow';

export function DisclaimerCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Card>
      <CardRow
        isParagraph
        icon="text-search"
        title={t('disclaimer.accuracyTitle')}
        subtitle={t('disclaimer.accuracy')}
      />
      <CardDivider />
      <CardRow
        isParagraph
        icon="alert-outline"
        color={colors.error}
        title={t('disclaimer.safetyTitle')}
        subtitle={t('disclaimer.safety')}
      />
    </Card>
  );
}
