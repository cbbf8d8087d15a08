import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {createTint, RADII} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'neutral' | 'tinted' | 'outlined' | 'text';
  /** "main" is a screen's pill, "form" belongs in a sheet or dialog. */
  size?: 'main' | 'form' | 'compact';
  /** The accent. The default is the primary colour. */
  color?: string;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

const LABEL_VARIANTS = {
  main: 'button',
  form: 'heading',
  compact: 'label',
} as const;

/** A button whose label wraps, which Paper's own Button does not do at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'main',
  color,
  icon,
  isDisabled = false,
  isLoading = false,
  maxFontScale = 2,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const accent = color ?? colors.primary;
  const {labelColor, ...surface} = {
    filled: {labelColor: colors.onAccent, backgroundColor: accent},
    neutral: {labelColor: colors.text, backgroundColor: colors.neutral},
    tinted: {labelColor: accent, backgroundColor: createTint(accent)},
    outlined: {labelColor: accent, borderColor: accent, borderWidth: 1.5},
    text: {labelColor: accent},
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      rippleColor={createTint(labelColor, 0.16)}
      style={[
        styles[size],
        surface,
        variant === 'text' && styles.text,
        isDisabled && styles.disabled,
        style,
      ]}>
      <Row gap={size === 'compact' ? 6 : 8} style={styles.content}>
        {isLoading && (
          <ActivityIndicator aria-hidden color={labelColor} size={18} />
        )}
        {icon && !isLoading && (
          <Icon
            name={icon}
            color={labelColor}
            size={size === 'main' ? 24 : 19}
          />
        )}
        <AppText
          isCentered
          variant={LABEL_VARIANTS[size]}
          color={labelColor}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  main: {
    minHeight: 56,
    borderRadius: 28,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  form: {
    minHeight: 54,
    borderRadius: RADII.card,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  compact: {borderRadius: 24, paddingHorizontal: 14, paddingVertical: 4},
  text: {paddingHorizontal: 10},
  disabled: {opacity: 0.5},
  content: {justifyContent: 'center'},
  label: {flexShrink: 1},
});
