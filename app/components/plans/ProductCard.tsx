import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {Product} from '../../types/entitlement';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {OptionCard} from '../OptionCard';
import {Row} from '../Row';

interface ProductCardProps {
  product: Product;
  isSelected: boolean;
  onSelect(): void;
}

export function ProductCard({product, isSelected, onSelect}: ProductCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatPrice} = useFormatters();

  return (
    <Card>
      <OptionCard
        radioPosition="start"
        isSelected={isSelected}
        onPress={onSelect}>
        <View style={styles.content}>
          <Row style={styles.line}>
            <Row style={styles.name}>
              <AppText variant="heading">
                {t(`plans.products.${product.id}.name`)}
              </AppText>
              {product.id === 'annual' && (
                <Badge label={t('plans.bestValue')} color={colors.success} />
              )}
            </Row>
            <AppText variant="button">{formatPrice(product)}</AppText>
          </Row>
          <Row style={styles.line}>
            <AppText
              variant="detail"
              color={colors.textSecondary}
              style={styles.summary}>
              {t(`plans.products.${product.id}.summary`)}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {t(`plans.products.${product.id}.period`)}
            </AppText>
          </Row>
        </View>
      </OptionCard>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: 2, paddingVertical: 5},
  line: {flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8},
  summary: {flexShrink: 1},
  name: {flexWrap: 'wrap', flexShrink: 1, columnGap: 8},
});
