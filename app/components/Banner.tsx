import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {createTint, RADII} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';

export interface BannerProps {
  severity: 'neutral' | 'warning' | 'error';
  icon: IconName;
  message: string;
  action?: {label: string; onPress(): void};
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  severity,
  icon,
  message,
  action,
  maxFontScale = 2,
  style,
}: BannerProps) {
  const {colors} = useTheme();
  const isNeutral = severity === 'neutral';
  const accent = isNeutral ? colors.text : colors[severity];
  const surface = isNeutral
    ? {backgroundColor: colors.neutral, borderColor: 'transparent'}
    : {
        backgroundColor: colors.bannerSurfaces[severity],
        borderColor: createTint(accent, 0.5),
      };

  return (
    <Row role="alert" gap={10} style={[styles.banner, surface, style]}>
      <Icon name={icon} color={accent} />
      <Row style={styles.content}>
        <AppText
          variant="detail"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            size="compact"
            color={colors.primary}
            maxFontScale={maxFontScale}
            style={styles.action}
            {...action}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    borderRadius: RADII.inner,
    borderWidth: 1,
    paddingHorizontal: 12,
  },
  content: {flex: 1},
  message: {flex: 1, fontWeight: '500', paddingVertical: 6},
  action: {maxWidth: '48%', marginHorizontal: -6, marginVertical: -2},
});
