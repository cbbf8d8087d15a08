import {useTranslation} from 'react-i18next';
import type {Purchase} from '../../hooks/usePurchase';
import {useAppSelector} from '../../redux/hooks';
import {selectIsOnline} from '../../redux/selectors/status';
import {Banner} from '../Banner';
import type {BannerProps} from '../Banner';
import {OfflineBanner} from '../OfflineBanner';

interface PurchaseBannerProps {
  status: Purchase['status'];
  onCheckAgain(): void;
}

/** Says why the last purchase did not finish, or that none is possible while offline. */
export function PurchaseBanner({status, onCheckAgain}: PurchaseBannerProps) {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const error = {severity: 'error', icon: 'alert-circle-outline'} as const;

  const banners: Partial<Record<Purchase['status'], BannerProps>> = {
    pending: {
      severity: 'warning',
      icon: 'clock-outline',
      message: t('plans.pending'),
      action: {label: t('plans.checkAgain'), onPress: onCheckAgain},
    },
    cancelled: {
      severity: 'neutral',
      icon: 'information-outline',
      message: t('plans.cancelled'),
    },
    failed: {...error, message: t('plans.failed')},
    network: {...error, message: t('common.networkError')},
    unavailable: {...error, message: t('plans.unavailable')},
  };
  const banner = banners[status];

  if (!isOnline && status !== 'pending') {
    return <OfflineBanner />;
  }
  return banner && <Banner maxFontScale={1.3} {...banner} />;
}
