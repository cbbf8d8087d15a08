import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectProducts} from '../../redux/selectors/entitlement';
import {selectIsOnline} from '../../redux/selectors/status';
import {loadProducts} from '../../redux/thunks/purchases';
import type {ProductId} from '../../types/entitlement';
import {Banner} from '../Banner';
import {OfflineBanner} from '../OfflineBanner';
import {Spinner} from '../Spinner';
import {ProductCard} from './ProductCard';

interface ProductListProps {
  selectedId: ProductId;
  onSelect(productId: ProductId): void;
}

export function ProductList({selectedId, onSelect}: ProductListProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectProducts);
  const isOnline = useAppSelector(selectIsOnline);

  switch (catalog.status) {
    case 'loading':
      return <Spinner />;
    case 'failed':
      if (!isOnline) {
        return <OfflineBanner />;
      }
      return (
        <Banner
          severity="error"
          icon="alert-circle-outline"
          message={t('plans.pricesFailed')}
          maxFontScale={1.5}
          action={{
            label: t('common.tryAgain'),
            onPress: () => dispatch(loadProducts()),
          }}
        />
      );
    case 'loaded':
      return (
        <View
          role="radiogroup"
          aria-label={t('plans.title')}
          style={styles.list}>
          {catalog.products.map(product => (
            <ProductCard
              key={product.id}
              product={product}
              isSelected={product.id === selectedId}
              onSelect={() => onSelect(product.id)}
            />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  list: {gap: 10},
});
