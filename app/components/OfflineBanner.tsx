import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

export function OfflineBanner() {
  const {t} = useTranslation();
  return (
    <Banner
      severity="warning"
      icon="wifi-off"
      message={t('common.offline')}
      maxFontScale={1.5}
    />
  );
}
