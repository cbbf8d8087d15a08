import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ScrollView} from 'react-native';
import {AppText} from '../components/AppText';
import {BottomInset} from '../components/BottomInset';
import {Button} from '../components/Button';
import {Footnote} from '../components/Footnote';
import {Header} from '../components/Header';
import {Page, PageContent} from '../components/Page';
import {CheckoutSheet} from '../components/plans/CheckoutSheet';
import {EntitlementCard} from '../components/plans/EntitlementCard';
import {ProductList} from '../components/plans/ProductList';
import {PurchaseBanner} from '../components/plans/PurchaseBanner';
import {RestoreCodeCard} from '../components/plans/RestoreCodeCard';
import {SectionTitle} from '../components/SectionTitle';
import {showToast} from '../components/ToastHost';
import {useTheme} from '../context/ThemeContext';
import {useFormatters} from '../hooks/useFormatters';
import {usePurchase} from '../hooks/usePurchase';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectBalance, selectProducts} from '../redux/selectors/entitlement';
import {selectIsOnline} from '../redux/selectors/status';
import {refreshEntitlement} from '../redux/thunks/entitlement';
import {loadProducts} from '../redux/thunks/purchases';
import type {ProductId} from '../types/entitlement';

export function PlansScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatPrice} = useFormatters();
  const dispatch = useAppDispatch();
  const balance = useAppSelector(selectBalance);
  const catalog = useAppSelector(selectProducts);
  const isOnline = useAppSelector(selectIsOnline);
  const {purchase, buyProduct, finishCheckout, awaitConfirmation} =
    usePurchase();
  const scrollRef = useRef<ScrollView>(null);

  const currentPlan =
    balance.source === 'monthly' || balance.source === 'annual'
      ? balance.source
      : null;
  const [selectedId, setSelectedId] = useState<ProductId>(
    currentPlan ?? 'tripPass',
  );
  const product =
    catalog.status === 'loaded' &&
    catalog.products.find(({id}) => id === selectedId);
  const isConfirming = purchase.status === 'confirming';

  useEffect(() => {
    dispatch(loadProducts());
    dispatch(refreshEntitlement());
  }, [dispatch, isOnline]);

  useEffect(() => {
    if (purchase.status === 'confirmed') {
      showToast('success', t('plans.confirmed'));
      scrollRef.current?.scrollTo({y: 0, animated: false});
    }
  }, [purchase.status, t]);

  const buyButton = product && (
    <Button
      label={
        isConfirming
          ? t('plans.confirming')
          : t(selectedId === currentPlan ? 'plans.renew' : 'plans.buy', {
              name: t(`plans.products.${selectedId}.name`),
              price: formatPrice(product),
            })
      }
      isDisabled={!isOnline}
      isLoading={isConfirming || purchase.status === 'starting'}
      maxFontScale={1.5}
      onPress={() => buyProduct(selectedId)}
    />
  );

  return (
    <Page
      header={<Header title={t('plans.title')} />}
      footer={
        product && (
          <>
            <PurchaseBanner
              status={purchase.status}
              onCheckAgain={awaitConfirmation}
            />
            {buyButton}
          </>
        )
      }
      sheet={
        purchase.status === 'paying' && (
          <CheckoutSheet
            url={purchase.checkoutUrl}
            onFinished={finishCheckout}
          />
        )
      }>
      <PageContent ref={scrollRef} style={styles.content}>
        <EntitlementCard balance={balance} />
        {balance.hasPurchase && <RestoreCodeCard />}
        <SectionTitle>{t('plans.heading')}</SectionTitle>
        <ProductList selectedId={selectedId} onSelect={setSelectedId} />
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.terms}>
          {t('plans.terms')}
        </AppText>
        {product ? (
          <Footnote icon="lock-outline" text={t('plans.secureNote')} />
        ) : (
          <BottomInset />
        )}
      </PageContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 4},
  terms: {flexGrow: 1, paddingHorizontal: 4},
});
