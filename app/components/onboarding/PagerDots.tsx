import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createTint} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {Row} from '../Row';

export function PagerDots({
  index,
  pageCount,
}: {
  index: number;
  pageCount: number;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const activeStyle = [styles.activeDot, {backgroundColor: colors.primary}];
  const inactiveStyle = {backgroundColor: createTint(colors.outline, 0.45)};

  return (
    <Row
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('onboarding.step', {step: index + 1, total: pageCount})}
      gap={8}
      style={styles.dots}>
      {Array.from({length: pageCount}, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[styles.dot, dotIndex === index ? activeStyle : inactiveStyle]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: {alignSelf: 'center', paddingVertical: 8},
  dot: {width: 8, height: 8, borderRadius: 4},
  activeDot: {width: 24},
});
